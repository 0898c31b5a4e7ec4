import { useState } from 'react';
import { peopleRoutes, type Person } from '@contract/core/people';
import type { ModuleId } from '@contract/module-ids';
import { createMatcher, foldText } from '@contract/rules/matcher';
import { useDebounced } from '@/lib/hooks/use-debounced';
import { useRouteList } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { useIsOffline } from '@/lib/session/use-workspace';
import { DataList } from '../layout/DataList';
import { Button, ChoiceRow, ListRow, SearchPill, Sheet, Text } from '../ui';
import { Avatar } from './Avatar';
import { jobOf } from './PersonRow';

interface Options {
  title: string;
  /** Only people who have this module. */
  module?: ModuleId;
  /** One tap picks one person and closes. */
  single?: boolean;
  chosen?: Person[];
  /** Such as oneself, or those who are members already. */
  excludeIds?: string[];
  /** Such as a group's members. */
  onlyIds?: string[];
  confirmLabel?: string;
}

/** The server searches. Offline, the colleagues who were listed before are searched here. */
function useColleagues(typed: string, module?: ModuleId) {
  const q = useDebounced(typed.trim());
  const isOffline = useIsOffline();
  const asksServer = q !== '' && !isOffline;
  const all = useRouteList(peopleRoutes.list, { query: { module, limit: 200 } }, { offline: true });
  const hits = useRouteList(peopleRoutes.list, { query: { module, q } }, { enabled: asksServer });
  if (asksServer && hits.data) return hits;
  const matches = createMatcher(q);
  return { ...all, data: all.data?.filter((person) => matches(foldText(`${person.displayName} ${jobOf(person)}`))) };
}

function PeoplePicker({
  title,
  module,
  single,
  chosen = [],
  excludeIds = [],
  onlyIds,
  confirmLabel,
  onClose,
}: Options & { onClose(people?: Person[]): void }) {
  const t = useCommonT();
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState(chosen);
  const colleagues = useColleagues(typed, module);
  const isPicked = ({ id }: Person) => picked.some((person) => person.id === id);
  const toggle = (person: Person) =>
    setPicked(isPicked(person) ? picked.filter(({ id }) => id !== person.id) : [...picked, person]);

  const footer = !single && (
    <>
      {picked.length > 0 && (
        <Text variant="caption" ink="secondary" numberOfLines={2}>
          {t('chosenPeople', {
            count: picked.length,
            names: picked
              .slice(-12)
              .map(({ displayName }) => displayName)
              .join(', '),
          })}
        </Text>
      )}
      <Button
        label={confirmLabel ?? t('done')}
        disabled={picked.length + chosen.length === 0}
        onPress={() => onClose(picked)}
      />
    </>
  );

  return (
    <Sheet tall title={title} onClose={() => onClose()} footer={footer}>
      <SearchPill value={typed} onChange={setTyped} label={t('searchPeople')} />
      <DataList
        list={{
          ...colleagues,
          data: colleagues.data?.filter(({ id }) => !excludeIds.includes(id) && (onlyIds?.includes(id) ?? true)),
        }}
        empty={{ icon: 'people-outline', title: t('nobodyFound'), caption: t('checkSpelling') }}
        renderItem={(person) => {
          const row = { leading: <Avatar of={person} />, title: person.displayName, subtitle: jobOf(person) };
          return single ? (
            <ListRow {...row} onPress={() => onClose([person])} />
          ) : (
            <ChoiceRow {...row} checked={isPicked(person)} onPress={() => toggle(person)} />
          );
        }}
      />
    </Sheet>
  );
}

/** The one people picker. It works without the directory, and resolves to `undefined` when cancelled. */
export const pickPeople = (options: Options): Promise<Person[] | undefined> =>
  present<Person[]>((close) => <PeoplePicker {...options} onClose={close} />);
