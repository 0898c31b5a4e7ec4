import { formSummaryRoutes } from '@contract/modules/forms/summary';
import { CountTile } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { useT } from '../locales';

export const useWaiting = (): number => useRouteQuery(formSummaryRoutes.get, {}).data?.waiting ?? 0;

export function WaitingTile() {
  const t = useT();
  return (
    <CountTile
      icon="checkmark-done-outline"
      tone="success"
      title={t('approvals')}
      caption={t('waiting')}
      count={useWaiting()}
      href="/forms/approvals"
    />
  );
}
