import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** While iOS allows recording it plays quietly, through the earpiece. So every recording ends by switching back. */
export const setAudioMode = (purpose: 'recording' | 'playback'): Promise<void> =>
  setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    playsInSilentMode: true,
    shouldPlayInBackground: purpose === 'playback',
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'doNotMix',
  });

/** Long enough for the next clip of a run to open. */
const handBackMs = 1_000;
let holders = 0;

/**
 * Keeps iOS's audio session until the returned function is called; after the last holder, other apps may play again.
 * expo-audio's own way ends the session just after any pause, which stops a recording that has begun meanwhile.
 */
export function holdAudioSession(): () => void {
  if (Platform.OS !== 'ios') return () => {};
  holders++;
  return () =>
    void setTimeout(() => {
      if (--holders === 0) setIsAudioActiveAsync(false).catch(() => undefined);
    }, handBackMs);
}
