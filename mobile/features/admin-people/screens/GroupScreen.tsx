import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { groupRoutes, type GroupUse } from '@contract/core/groups';
import { userAdminRoutes, type Account } from '@contract/core/people';
import { goBack, ListScreen } from '@/components/layout';
import { pickPeople } from '@/components/people/PeoplePicker';
import { confirm, Dialog, IconButton, ListRow, RowGroup, SearchPill } from '@/components/ui';
import { useDebounced } from '@/lib/hooks/use-debounced';
import { useRouteAction, useRouteList, useRouteQuery } from '@/lib/hooks/use-route';
import { commonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { moduleById } from '@/lib/parts/registry';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError, showSuccess } from '@/lib/toast';
import { AccountRow } from '../components/AccountRow';
import { askGroupName } from '../components/GroupNameDialog';
import { t, useT } from '../locales';

const explainUses = (name: string, uses: GroupUse[]) =>
  present((close) => (
    <Dialog
      icon="link-outline"
      title={t('inUseTitle', { name })}
      message={t('inUseMessage')}
      confirmLabel={commonT('close')}
      onClose={() => close()}
    >
      <RowGroup>
        {uses.map(({ module: id, isAudience, titles }) => {
          const module = moduleById(id);
          const where = [...(isAudience ? [t('wholeModule')] : []), ...titles].join(', ');
          return (
            <ListRow key={id} icon={module?.icon} tone={module?.tone} title={module?.title() ?? id} subtitle={where} />
          );
        })}
      </RowGroup>
    </Dialog>
  ));

export function GroupScreen() {
  const t = useT();
  const { api } = useWorkspace();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const { data: group, error, refetch } = useRouteQuery(groupRoutes.get, { params });
  const members = useRouteList(
    userAdminRoutes.list,
    { query: { groupId: params.id, status: 'active', q } },
    { keepPrevious: true },
  );
  const update = useRouteAction(groupRoutes.update);
  const remove = useRouteAction(groupRoutes.remove);
  const name = group?.name ?? '';

  async function addMembers() {
    const people = await pickPeople({
      title: t('addMembers'),
      excludeIds: group?.memberIds,
      confirmLabel: commonT('add'),
    });
    if (people) update.run({ params, body: { addMemberIds: people.map(({ id }) => id) } });
  }

  async function askRemoveMember({ id, displayName }: Account) {
    const question = {
      title: t('removeMember', { name: displayName }),
      message: t('removeMemberMessage'),
      confirmLabel: commonT('remove'),
    };
    if (await confirm({ icon: 'person-remove-outline', ...question }))
      update.run({ params, body: { removeMemberIds: [id] } });
  }

  async function askDelete() {
    const { items } = await api.call(groupRoutes.uses, { params });
    if (items.length > 0) return explainUses(name, items);
    const question = {
      title: t('deleteGroupTitle', { name }),
      message: t('deleteGroupMessage'),
      confirmLabel: commonT('delete'),
    };
    if (!(await confirm({ icon: 'trash-outline', danger: true, ...question }))) return;
    remove.run({ params }, () => {
      showSuccess(t('groupDeleted'));
      goBack();
    });
  }

  const rename = () =>
    askGroupName({ title: t('renameGroup'), name, save: (body) => update.mutateAsync({ params, body }) });

  return (
    <ListScreen
      title={name || t('field.groups')}
      subtitle={group && commonT('people', { count: group.memberIds.length })}
      actions={
        group && (
          <>
            <IconButton kind="glass" icon="create-outline" label={t('renameGroup')} onPress={rename} />
            <IconButton
              kind="glass"
              icon="trash-outline"
              label={t('deleteGroup')}
              onPress={() => askDelete().catch(showError)}
            />
          </>
        )
      }
      mainAction={group && { icon: 'person-add', label: t('addMembers'), onPress: addMembers }}
      header={
        Boolean(group?.memberIds.length || typed) && (
          <SearchPill value={typed} onChange={setTyped} label={t('searchAccounts')} />
        )
      }
      list={error ? { data: undefined, error, refetch } : members}
      renderItem={(account) => (
        <AccountRow
          account={account}
          accessory={
            <IconButton
              icon="remove-circle-outline"
              ink="secondary"
              label={t('removeMember', { name: account.displayName })}
              onPress={() => askRemoveMember(account)}
            />
          }
        />
      )}
      empty={{
        icon: 'people-outline',
        title: q ? commonT('nobodyFound') : t('noMembers'),
        caption: q ? commonT('checkSpelling') : t('noMembersCaption'),
      }}
    />
  );
}
