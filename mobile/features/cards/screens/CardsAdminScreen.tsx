import { router } from 'expo-router';
import { cardAdminRoutes } from '@contract/modules/cards/routes';
import { Loaded, ScrollScreen } from '@/components/layout';
import { CountBadge, ListRow, RowGroup, Section } from '@/components/ui';
import { useRouteList, useRouteQuery } from '@/lib/hooks/use-route';
import { TotalsChart } from '../components/TotalsChart';
import { useCardOptions } from '../hooks/use-card-options';
import { useT } from '../locales';

const open = (screen: string) => () => router.push(`/admin/cards/${screen}`);

export function CardsAdminScreen() {
  const t = useT();
  const { wall } = useCardOptions();
  const reportCount = useRouteList(cardAdminRoutes.reports, {}).data?.length;
  const totals = useRouteQuery(cardAdminRoutes.totals, {});
  return (
    <ScrollScreen title={t('title')}>
      <RowGroup>
        <ListRow icon="color-palette-outline" tone="pink" title={t('designs')} onPress={open('designs')} />
        <ListRow icon="ribbon-outline" tone="gold" title={t('values')} onPress={open('values')} />
        <ListRow
          icon="flag-outline"
          tone="warning"
          title={t('reports')}
          trailing={reportCount ? <CountBadge count={reportCount} urgent /> : undefined}
          onPress={open('reports')}
        />
        {wall && <ListRow icon="images-outline" tone="cyan" title={t('option.wall')} onPress={open('wall')} />}
      </RowGroup>
      <Section title={t('totals')}>
        <Loaded query={totals}>{(data) => <TotalsChart {...data} />}</Loaded>
      </Section>
    </ScrollScreen>
  );
}
