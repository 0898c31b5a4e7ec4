import { useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { OfflineError } from '@/api/errors';
import { space } from '@/theme';
import { ErrorState } from './ui';

/**
 * A component whose code loads when it is first shown. `React.lazy` would do, but React holds a suspended
 * screen back for 300 ms however soon its code arrives, and a failed load could not be tried again.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> & { preload(): void } {
  let loaded: { Component: ComponentType<Props> } | undefined;
  const loadAndKeep = async () => (loaded ??= { Component: await load() });

  function Lazy(props: Props) {
    const [state, setState] = useState<typeof loaded | 'failed'>(loaded);
    useEffect(() => {
      if (!state) loadAndKeep().then(setState, () => setState('failed'));
    }, [state]);

    if (state !== 'failed') return state && <state.Component {...props} />;
    return (
      <View style={{ flexGrow: 1, justifyContent: 'center', padding: space.lg }}>
        <ErrorState error={new OfflineError()} onRetry={() => setState(undefined)} />
      </View>
    );
  }

  // A failure shows when the component does, which tries again.
  return Object.assign(Lazy, { preload: () => void loadAndKeep().catch(() => undefined) });
}
