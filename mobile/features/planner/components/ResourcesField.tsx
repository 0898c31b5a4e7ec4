import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { resourceRoutes } from '@contract/modules/planner/routes';
import { periodSchema, type Period, type Resource } from '@contract/modules/planner/schemas';
import { useField } from '@/components/forms';
import { DataList } from '@/components/layout';
import { Button, ChoiceRow, PickerField, SearchPill, Sheet } from '@/components/ui';
import { useDebounced } from '@/lib/hooks/use-debounced';
import { useRouteList } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { usePlannerClock } from '../hooks/use-planner-clock';
import { useT } from '../locales';
import { BusyChips, lookOf } from './ResourceRow';

interface SheetProps {
  chosen: Resource[];
  /** Missing while the form has no valid one. */
  period?: Period;
  /** The booking being changed, which is not in its own way. */
  bookingId?: string;
  onClose(resources?: Resource[]): void;
}

function ResourcesSheet({ chosen, period, bookingId, onClose }: SheetProps) {
  const t = useT();
  const common = useCommonT();
  const clock = usePlannerClock();
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState(chosen);
  const q = useDebounced(typed.trim());
  const list = useRouteList(resourceRoutes.list, { query: { ...period, q } }, { fresh: true, keepPrevious: true });
  // A chosen resource that was removed meanwhile is no longer listed, but must be there to be unticked.
  const isWhole = list.data && q === '' && !list.loadMore;
  const removed = isWhole ? chosen.filter(({ id }) => !list.data!.some((listed) => listed.id === id)) : [];

  const choiceOf = (resource: Resource) => {
    const others = picked.filter(({ id }) => id !== resource.id);
    const checked = others.length < picked.length;
    return { ...lookOf(resource), checked, onPress: () => setPicked(checked ? others : [...picked, resource]) };
  };

  return (
    <Sheet
      tall
      title={t('view.resources')}
      onClose={() => onClose()}
      footer={<Button label={common('done')} onPress={() => onClose(picked)} />}
    >
      <SearchPill value={typed} onChange={setTyped} label={common('search')} />
      {removed.map((resource) => (
        <ChoiceRow
          key={resource.id}
          {...choiceOf(resource)}
          subtitle={t('refusal.resource-removed', { name: resource.name })}
        />
      ))}
      <DataList
        list={list}
        empty={{
          icon: 'business-outline',
          tone: 'cyan',
          title: t('noResources'),
          caption: q ? common('checkSpelling') : t('noResourcesHint'),
        }}
        renderItem={(resource) => (
          <ChoiceRow {...choiceOf(resource)}>
            {period && (
              <BusyChips
                busy={resource.busy.filter((hold) => hold.bookingId !== bookingId)}
                shownDate={clock.read(period.start).date}
              />
            )}
          </ChoiceRow>
        )}
      />
    </Sheet>
  );
}

export function ResourcesField({ initial, bookingId }: { initial: Resource[]; bookingId?: string }) {
  const t = useT();
  const { getValues } = useFormContext();
  const { onChange, error } = useField<string[]>('resourceIds', []);
  const [chosen, setChosen] = useState(initial);

  async function choose() {
    const period = periodSchema.safeParse(getValues()).data;
    const resources = await present<Resource[]>((close) => (
      <ResourcesSheet chosen={chosen} period={period} bookingId={bookingId} onClose={close} />
    ));
    if (!resources) return;
    setChosen(resources);
    onChange(resources.map(({ id }) => id));
  }

  return (
    <PickerField
      label={t('view.resources')}
      value={chosen.map(({ name }) => name).join(', ')}
      placeholder={t('noneChosen')}
      icon="business-outline"
      error={error}
      onPress={choose}
    />
  );
}
