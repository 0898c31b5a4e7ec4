import { plannerSummaryRoutes } from '@contract/modules/planner/summary';
import { CountTile } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { useT } from '../locales';

export const useWaiting = (): number => useRouteQuery(plannerSummaryRoutes.get, {}).data?.waiting ?? 0;

export function WaitingTile() {
  const t = useT();
  return (
    <CountTile
      icon="calendar-outline"
      tone="cyan"
      title={t('invitations')}
      caption={t('waiting')}
      count={useWaiting()}
      href="/planner/invitations"
    />
  );
}
