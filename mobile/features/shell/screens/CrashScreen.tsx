import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Button, EmptyState } from '@/components/ui';
import { dismissOverlays } from '@/lib/overlays';
import { reportCrash } from '@/services/crash-reports';
import { space, useTheme } from '@/theme';
import { useT } from '../locales';

/** Stands in for a screen that threw while drawing. It needs no provider, since one may be what threw. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const t = useT();
  const { colors } = useTheme();
  useEffect(() => reportCrash(error), [error]);

  async function startOver() {
    dismissOverlays();
    await retry();
    router.replace('/');
  }

  return (
    <View style={{ flex: 1, justifyContent: 'center', padding: space.lg, backgroundColor: colors.screen[0] }}>
      <EmptyState
        icon="bandage-outline"
        tone="warning"
        title={t('crashTitle')}
        caption={t('crashCaption')}
        action={<Button label={t('goHome')} onPress={startOver} />}
      />
    </View>
  );
}
