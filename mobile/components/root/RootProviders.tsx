import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useDeviceSettings } from '@/lib/device-settings';
import { useSession } from '@/lib/session/session';
import { WorkspaceContext } from '@/lib/session/use-workspace';
import type { Workspace } from '@/services/workspace/workspace';
import { buildTheme, ThemeContext, type Theme } from '@/theme';
import { GestureRoot } from '../gestures/GestureRoot';
import { OverlayHost } from '../ui/OverlayHost';

const signedOutQueries = new QueryClient();
const neverChanges = () => () => {};

/** Sign-in is dark in both themes. */
function useChosenTheme(workspace: Workspace | null): Theme {
  const preference = useDeviceSettings((settings) => settings.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const accent = useSyncExternalStore(
    workspace?.me.subscribe ?? neverChanges,
    () => workspace?.me.getState().company.accentColor ?? undefined,
  );
  const scheme = !workspace ? 'dark' : preference === 'system' ? system : preference;
  return useMemo(() => buildTheme(scheme, accent), [scheme, accent]);
}

export function RootProviders({ children }: { children: ReactNode }) {
  const workspace = useSession((session) => (session.phase === 'signed-in' ? session.workspace : null));
  const theme = useChosenTheme(workspace);
  return (
    <GestureRoot>
      <KeyboardProvider>
        <ThemeContext value={theme}>
          <QueryClientProvider client={workspace?.queries ?? signedOutQueries}>
            <WorkspaceContext value={workspace}>
              <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
              {children}
              <OverlayHost layer={0} />
            </WorkspaceContext>
          </QueryClientProvider>
        </ThemeContext>
      </KeyboardProvider>
    </GestureRoot>
  );
}
