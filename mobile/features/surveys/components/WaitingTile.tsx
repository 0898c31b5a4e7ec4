import { surveySummaryRoutes } from '@contract/modules/surveys/summary';
import { CountTile } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { useT } from '../locales';

export const useWaiting = (): number => useRouteQuery(surveySummaryRoutes.get, {}).data?.waiting ?? 0;

export function WaitingTile() {
  const t = useT();
  const title = useModuleTitle('surveys');
  return (
    <CountTile
      icon="stats-chart-outline"
      tone="purple"
      title={title}
      caption={t('waiting')}
      count={useWaiting()}
      href="/surveys"
    />
  );
}
