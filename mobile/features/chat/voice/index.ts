export { VoiceComposer } from './components/VoiceComposer';
export { VoiceMessage } from './components/VoiceMessage';
