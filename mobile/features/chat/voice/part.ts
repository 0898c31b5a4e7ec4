// What chat's declaration needs of voice. It is part of the first bundle, unlike `./index`.
export { PlayerBar } from './components/PlayerBar';
export { startVoice } from './logic/start-voice';
