import { router } from 'expo-router';
import { useState } from 'react';
import { groupRoutes } from '@contract/core/groups';
import { createMatcher, foldText } from '@contract/rules/matcher';
import { ListScreen } from '@/components/layout';
import { useGroups } from '@/components/people/AudienceField';
import { ListRow, SearchPill } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { commonT } from '@/lib/i18n/locales';
import { askGroupName } from '../components/GroupNameDialog';
import { useT } from '../locales';

export function GroupsScreen() {
  const t = useT();
  const groups = useGroups();
  const create = useRouteAction(groupRoutes.create);
  const [typed, setTyped] = useState('');
  const matches = createMatcher(typed);
  const open = ({ id }: { id: string }) => router.push(`/admin/groups/${id}`);
  const add = () =>
    askGroupName({ title: t('newGroup'), name: '', save: (body) => create.mutateAsync({ body }).then(open) });

  return (
    <ListScreen
      title={t('field.groups')}
      mainAction={{ icon: 'add', label: t('newGroup'), onPress: add }}
      header={Boolean(groups.data?.length) && <SearchPill value={typed} onChange={setTyped} />}
      list={{ ...groups, data: groups.data?.filter(({ name }) => matches(foldText(name))) }}
      renderItem={(group) => (
        <ListRow
          icon="people-outline"
          tone="cyan"
          title={group.name}
          subtitle={commonT('people', { count: group.memberCount })}
          onPress={() => open(group)}
        />
      )}
      empty={{
        icon: 'people-outline',
        title: t('noGroups'),
        caption: typed ? commonT('checkSpelling') : t('noGroupsCaption'),
      }}
    />
  );
}
