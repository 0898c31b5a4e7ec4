import { router } from 'expo-router';
import { plannerSummaryRoutes } from '@contract/modules/planner/summary';
import { ActionTile } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { useT } from '../locales';

export const useWaiting = (): number => useRouteQuery(plannerSummaryRoutes.get, {}).data?.waiting ?? 0;

export function WaitingTile() {
  const t = useT();
  const count = useWaiting();
  if (count === 0) return null;
  return (
    <ActionTile
      icon="calendar-outline"
      tone="cyan"
      title={t('invitations')}
      caption={t('waiting')}
      badge={count}
      onPress={() => router.push('/planner/invitations')}
    />
  );
}
