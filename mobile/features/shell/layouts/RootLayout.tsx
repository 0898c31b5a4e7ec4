import Ionicons from '@expo/vector-icons/Ionicons';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { RootProviders } from '@/components/root/RootProviders';
import { startSession, useSession } from '@/lib/session/session';
import { enableOfflineStart } from '@/services/offline-start';
import { useTheme } from '@/theme';

void SplashScreen.preventAutoHideAsync();

function RootStack({ isSignedIn }: { isSignedIn: boolean }) {
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.screen[0] } }}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(staff)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

export function RootLayout() {
  const phase = useSession((session) => session.phase);
  const [hasIcons, iconError] = useFonts(Ionicons.font);
  const isReady = phase !== 'starting' && (hasIcons || iconError !== null);

  useEffect(() => void startSession(), []);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    enableOfflineStart();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RootProviders>
      <RootStack isSignedIn={phase === 'signed-in'} />
    </RootProviders>
  );
}
