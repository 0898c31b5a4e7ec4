import { useState } from 'react';
import { groupRoutes, type GroupSummary } from '@contract/core/groups';
import { useAllPages } from '@/lib/hooks/use-all-pages';
import { useRouteList, type PagedList } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { Loaded } from '../layout/Loaded';
import { Button, ChoiceRow, PickerField, Sheet, Text } from '../ui';

/** All of the company's groups. */
export function useGroups(): PagedList<GroupSummary> {
  return useAllPages(useRouteList(groupRoutes.list, { query: { limit: 200 } }, { offline: true }));
}

/** "Everyone", or the groups' names. */
export function useAudienceText(groupIds: readonly string[], emptyLabel?: string): string {
  const t = useCommonT();
  const names = useGroups().data?.flatMap(({ id, name }) => (groupIds.includes(id) ? name : []));
  return groupIds.length === 0 ? (emptyLabel ?? t('everyone')) : names?.join(', ') || '…';
}

interface Choice {
  label: string;
  value: string[];
  /** What choosing no group means. For an audience, that is everyone. */
  emptyLabel?: string;
}

function GroupsSheet({ label, value, emptyLabel, onClose }: Choice & { onClose(groupIds?: string[]): void }) {
  const t = useCommonT();
  const [ids, setIds] = useState(value);
  const groups = useGroups();
  return (
    <Sheet title={label} onClose={() => onClose()} footer={<Button label={t('done')} onPress={() => onClose(ids)} />}>
      <ChoiceRow title={emptyLabel ?? t('everyone')} checked={ids.length === 0} onPress={() => setIds([])} />
      <Loaded query={groups}>
        {(list) =>
          list.length === 0 ? (
            <Text ink="secondary">{t('noGroups')}</Text>
          ) : (
            list.map(({ id, name, memberCount }) => (
              <ChoiceRow
                key={id}
                title={name}
                subtitle={t('people', { count: memberCount })}
                checked={ids.includes(id)}
                onPress={() => setIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])}
              />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}

/** The one audience picker. */
export function AudienceField({
  onChange,
  hint,
  ...choice
}: Choice & { hint?: string; onChange(groupIds: string[]): void }) {
  const text = useAudienceText(choice.value, choice.emptyLabel);
  async function choose() {
    const groupIds = await present<string[]>((close) => <GroupsSheet {...choice} onClose={close} />);
    if (groupIds) onChange(groupIds);
  }
  return (
    <PickerField
      label={choice.label}
      hint={hint}
      value={text}
      placeholder={text}
      icon="people-outline"
      onPress={choose}
    />
  );
}
