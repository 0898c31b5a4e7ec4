import { router } from 'expo-router';
import { formSummaryRoutes } from '@contract/modules/forms/summary';
import { ActionTile } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { useT } from '../locales';

export const useWaiting = (): number => useRouteQuery(formSummaryRoutes.get, {}).data?.waiting ?? 0;

export function WaitingTile() {
  const t = useT();
  const count = useWaiting();
  if (count === 0) return null;
  return (
    <ActionTile
      icon="checkmark-done-outline"
      tone="success"
      title={t('approvals')}
      caption={t('waiting')}
      badge={count}
      onPress={() => router.push('/forms/approvals')}
    />
  );
}
