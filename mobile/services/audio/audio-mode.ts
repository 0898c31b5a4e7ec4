import { setAudioModeAsync } from 'expo-audio';

/** While iOS allows recording it plays quietly, through the earpiece. So every recording ends by switching back. */
export const setAudioMode = (purpose: 'recording' | 'playback'): Promise<void> =>
  setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    playsInSilentMode: true,
    shouldPlayInBackground: purpose === 'playback',
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'doNotMix',
  });
