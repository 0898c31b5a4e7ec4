import { router, useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout';
import { Segments } from '@/components/ui';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { ReceivedTab } from '../components/ReceivedTab';
import { SentTab } from '../components/SentTab';
import { WallTab } from '../components/WallTab';
import { useCardOptions } from '../hooks/use-card-options';
import { useUnsentCount, useWaitingCount } from '../hooks/use-waiting';
import { useT } from '../locales';

const tabs = { received: ReceivedTab, sent: SentTab, wall: WallTab };

export function CardsScreen() {
  const t = useT();
  const params = useLocalSearchParams<{ tab?: string }>();
  const badges = { received: useWaitingCount(), sent: useUnsentCount(), wall: 0 };
  const names = (['received', 'sent', 'wall'] as const).slice(0, useCardOptions().wall ? 3 : 2);
  const tab = names.find((name) => name === params.tab) ?? 'received';
  const Tab = tabs[tab];

  const header = (
    <Segments
      choices={names.map((value) => ({ value, label: t(`tab.${value}`), badge: badges[value] }))}
      value={tab}
      onChange={(name) => router.setParams({ tab: name })}
    />
  );
  return (
    <Screen
      title={useModuleTitle('cards')}
      mainAction={{ icon: 'add', label: t('newCard'), onPress: () => router.push('/cards/new') }}
    >
      {(padding) => <Tab header={header} padding={padding} />}
    </Screen>
  );
}
