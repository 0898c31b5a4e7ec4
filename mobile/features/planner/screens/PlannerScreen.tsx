import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { bookingRoutes, resourceRoutes } from '@contract/modules/planner/routes';
import { ListScreen, Loaded, ScrollScreen } from '@/components/layout';
import type { ScreenProps } from '@/components/layout/Screen';
import { Column, CountBadge, ListRow, RowGroup, Segments } from '@/components/ui';
import { useAllPages } from '@/lib/hooks/use-all-pages';
import { useRouteList } from '@/lib/hooks/use-route';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { DateBar } from '../components/DateBar';
import { DayView } from '../components/DayView';
import { BusyChips, ResourceRow } from '../components/ResourceRow';
import { useWaiting } from '../components/WaitingTile';
import { WeekView } from '../components/WeekView';
import { usePlannerClock } from '../hooks/use-planner-clock';
import { useT } from '../locales';
import { overlaps, weekOf } from '../logic/calendar';

const views = ['day', 'week', 'resources'] as const;

interface ViewProps extends ScreenProps {
  date: string;
  header: ReactNode;
}

function Calendar({ date, header, showsWeek, ...screen }: ViewProps & { showsWeek: boolean }) {
  const clock = usePlannerClock();
  const dates = weekOf(date);
  const day = clock.days(date);
  const query = { ...clock.days(dates[0]!, dates[6]), limit: 200 };
  const week = useAllPages(useRouteList(bookingRoutes.list, { query }));
  return (
    <ScrollScreen {...screen}>
      <Column>
        {header}
        <Loaded query={week}>
          {(bookings) =>
            showsWeek ? (
              <WeekView dates={dates} bookings={bookings} />
            ) : (
              <DayView date={date} bookings={bookings.filter((booking) => overlaps(booking, day))} />
            )
          }
        </Loaded>
      </Column>
    </ScrollScreen>
  );
}

function Resources({ date, ...screen }: ViewProps) {
  const t = useT();
  return (
    <ListScreen
      {...screen}
      list={useRouteList(resourceRoutes.list, { query: usePlannerClock().days(date) }, { fresh: true })}
      gap="sm"
      empty={{ icon: 'business-outline', tone: 'cyan', title: t('noResources'), caption: t('noResourcesHint') }}
      renderItem={({ busy, ...resource }) => (
        <RowGroup>
          <ResourceRow
            resource={resource}
            onPress={() => router.push({ pathname: '/planner/new', params: { date, ...resource } })}
          >
            <BusyChips busy={busy} shownDate={date} />
          </ResourceRow>
        </RowGroup>
      )}
    />
  );
}

export function PlannerScreen() {
  const t = useT();
  const title = useModuleTitle('planner');
  const waiting = useWaiting();
  const [view, setView] = useState<(typeof views)[number]>('day');
  const [date, setDate] = useState(usePlannerClock().today);
  const header = (
    <>
      {waiting > 0 && (
        <RowGroup>
          <ListRow
            icon="mail-outline"
            title={t('invitations')}
            subtitle={t('waiting')}
            trailing={<CountBadge count={waiting} />}
            onPress={() => router.push('/planner/invitations')}
          />
        </RowGroup>
      )}
      <Segments
        choices={views.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={(value) => setView(value)}
      />
      <DateBar date={date} showsDays={view !== 'week'} onChange={setDate} />
    </>
  );
  const mainAction = {
    icon: 'add' as const,
    label: t('newBooking'),
    onPress: () => router.push(`/planner/new?date=${date}`),
  };
  const screen = { title, mainAction, header, date };
  return view === 'resources' ? <Resources {...screen} /> : <Calendar {...screen} showsWeek={view === 'week'} />;
}
