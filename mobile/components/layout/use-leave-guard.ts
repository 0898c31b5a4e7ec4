import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../ui';

/** Asks before a screen with unsaved input is left. Call the returned function once it is saved, before leaving. */
export function useLeaveGuard(hasUnsavedChanges: boolean, ask = confirmDiscard): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaved.current || (await ask())) navigation.dispatch(data.action);
  });
  return () => {
    isSaved.current = true;
  };
}
