import { wallRoutes } from '@contract/modules/cards/routes';
import { DataList } from '@/components/layout';
import { useRouteList } from '@/lib/hooks/use-route';
import { useT } from '../locales';
import type { TabProps } from './CardGrid';
import { WallEntry } from './WallEntry';

export function WallTab(tab: TabProps) {
  const t = useT();
  return (
    <DataList
      {...tab}
      list={useRouteList(wallRoutes.list, { query: { limit: 20 } }, { offline: true })}
      gap="lg"
      empty={{ icon: 'images-outline', tone: 'pink', title: t('wallEmpty'), caption: t('wallEmptyHint') }}
      renderItem={(card) => <WallEntry card={card} />}
    />
  );
}
