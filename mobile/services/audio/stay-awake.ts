import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lastTag = 0;

/** Keeps the screen on until the returned function is called. A device that refuses, to save power, still records. */
export function stayAwake(): () => void {
  const tag = `recording-${++lastTag}`;
  const granted = activateKeepAwakeAsync(tag).then(
    () => true,
    () => false,
  );
  // In turn: a lock that is released before it was granted would be held for ever.
  return () => void granted.then((isHeld) => (isHeld ? deactivateKeepAwake(tag) : undefined)).catch(() => undefined);
}
