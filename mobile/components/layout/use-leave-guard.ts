import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { undoOfBrowserBack } from '@/lib/browser-back';
import { guardUnload } from '@/lib/guard-unload';
import { confirmDiscard } from '../ui';

/** Asks before a screen with unsaved input is left. Call the returned function once it is saved, before leaving. */
export function useLeaveGuard(hasUnsavedChanges: boolean, ask = confirmDiscard): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const before = new Set(navigation.getState()!.routes.map((route) => route.key));
    const restoreAddress = undoOfBrowserBack();
    const mayLeave = isSaved.current || (await ask());
    // The menu goes Home and then opens its screen, and only the first of the two has been held back.
    const { routes } = navigation.getState()!;
    const covering = routes.slice(routes.findIndex((route) => route.key === key) + 1);
    if (!mayLeave)
      return covering.length > 0 ? navigation.dispatch(StackActions.pop(covering.length)) : restoreAddress?.();
    navigation.dispatch(data.action);
    for (const { name, params } of covering.filter((route) => !before.has(route.key)))
      navigation.dispatch(StackActions.push(name, params));
  });
  useEffect(() => guardUnload(() => hasUnsavedChanges && !isSaved.current), [hasUnsavedChanges]);
  return () => {
    isSaved.current = true;
  };
}
