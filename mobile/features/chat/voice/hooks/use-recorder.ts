import { useFocusEffect } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useEffect } from 'react';
import { useWorkspace } from '@/lib/session/use-workspace';
import { recorderOf, type Recorder } from '../logic/recorder';
import { gripOf, type Clip, type RecorderState } from '../logic/recorder-state';

/** The thumb covers the button, so each step is felt. The first comes before iOS mutes haptics for recording. */
function feel(now: RecorderState, before: RecorderState): Promise<void> | undefined {
  if (gripOf(now) && gripOf(now) !== gripOf(before)) return impactAsync(ImpactFeedbackStyle.Medium);
  if (before.phase !== 'finishing' || now.phase === 'finishing') return undefined;
  return before.outcome === 'send' && now.phase === 'idle' && !now.hint
    ? impactAsync(ImpactFeedbackStyle.Light)
    : notificationAsync(NotificationFeedbackType.Warning);
}

export function useRecorder(chatId: string, onSend: (clip: Clip) => Promise<void>): Recorder {
  const recorder = recorderOf(useWorkspace(), chatId);
  useEffect(() => recorder.deliverTo(onSend), [recorder, onSend]);
  useEffect(
    () => recorder.state.subscribe((now, before) => void feel(now, before)?.catch(() => undefined)),
    [recorder],
  );
  useFocusEffect(useCallback(() => recorder.attach(), [recorder]));
  return recorder;
}
