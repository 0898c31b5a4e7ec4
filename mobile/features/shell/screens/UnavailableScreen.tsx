import { router } from 'expo-router';
import { ScrollScreen } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { useT } from '../locales';

export function UnavailableScreen() {
  const t = useT();
  return (
    <ScrollScreen title={t('notAvailable')}>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t('notAvailableTitle')}
        caption={t('notAvailableCaption')}
        action={<Button kind="tinted" label={t('goHome')} onPress={() => router.dismissTo('/')} />}
      />
    </ScrollScreen>
  );
}
