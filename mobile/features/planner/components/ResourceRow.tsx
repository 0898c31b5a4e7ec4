import type { Availability, Resource } from '@contract/modules/planner/schemas';
import { ListRow, StatusChip } from '@/components/ui';
import type { ListRowProps } from '@/components/ui/ListRow';
import { usePlannerClock } from '../hooks/use-planner-clock';
import { useT } from '../locales';

const icons = { room: 'business-outline', vehicle: 'car-outline', equipment: 'construct-outline' } as const;
const busyTimesShown = 12;

export const lookOf = ({ name, type }: Resource) => ({ icon: icons[type], tone: 'cyan', title: name }) as const;

export function ResourceRow({ resource, ...row }: { resource: Resource } & Partial<ListRowProps>) {
  return <ListRow {...lookOf(resource)} subtitle={useT()(`type.${resource.type}`)} {...row} />;
}

export function BusyChips({ busy, shownDate }: Pick<Availability, 'busy'> & { shownDate: string }) {
  const t = useT();
  const clock = usePlannerClock();
  if (busy.length === 0) return <StatusChip tone="success" label={t('free')} />;
  return (
    <>
      {busy.slice(0, busyTimesShown).map((period) => (
        <StatusChip
          key={period.start}
          tone="warning"
          label={t('busy', { period: clock.formatPeriod(period, shownDate) })}
        />
      ))}
      {busy.length > busyTimesShown && <StatusChip tone="warning" label={`+${busy.length - busyTimesShown}`} />}
    </>
  );
}
