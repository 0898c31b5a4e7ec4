import { teamChatRoutes } from '@contract/modules/chat/routes';
import { ListScreen } from '@/components/layout';
import { useGroups } from '@/components/people/AudienceField';
import { chooseOne, ListRow, StatusChip, Text } from '@/components/ui';
import { useRouteList } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { showToast } from '@/lib/toast';
import { editTeamChat } from '../components/sheets/TeamChatSheet';
import { useT } from '../locales';

export function TeamChatsScreen() {
  const [t, common] = [useT(), useCommonT()];
  const chats = useRouteList(teamChatRoutes.list, { query: { limit: 200 } });
  const groups = useGroups();

  async function add(): Promise<void> {
    const free = (groups.data ?? []).filter(({ id }) => !chats.data?.some(({ groupId }) => groupId === id));
    if (free.length === 0) return void showToast({ text: t('noFreeGroup') });
    const groupId = await chooseOne(
      t('chooseGroup'),
      free.map(({ id, name }) => ({ value: id, label: name })),
    );
    const group = free.find(({ id }) => id === groupId);
    if (group)
      editTeamChat({
        groupId: group.id,
        groupName: group.name,
        name: group.name,
        historyDays: 0,
        onlyAdminsWrite: false,
        adminIds: [],
      });
  }

  return (
    <ListScreen
      title={t('teamChats')}
      mainAction={groups.data && { icon: 'add', label: t('newTeamChat'), onPress: add }}
      header={<Text ink="secondary">{t('teamChatsIntro')}</Text>}
      list={chats}
      empty={{ icon: 'briefcase-outline', title: t('noTeamChats'), caption: t('noTeamChatsHint') }}
      renderItem={(chat) => (
        <ListRow
          icon="briefcase-outline"
          title={chat.name}
          subtitle={`${chat.groupName} · ${common('people', { count: chat.memberCount })}`}
          onPress={() => editTeamChat(chat)}
        >
          <StatusChip
            icon="time-outline"
            label={chat.historyDays > 0 ? t('historyDays', { count: chat.historyDays }) : t('noHistory')}
          />
          {chat.onlyAdminsWrite && <StatusChip icon="megaphone-outline" label={t('onlyAdminsWrite')} />}
        </ListRow>
      )}
    />
  );
}
