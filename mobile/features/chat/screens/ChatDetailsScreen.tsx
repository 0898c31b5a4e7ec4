import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Chat } from '@contract/modules/chat/chat';
import { chatOptionsSchema } from '@contract/modules/chat/options';
import { createMatcher, foldText } from '@contract/rules/matcher';
import { ListScreen, ScrollScreen } from '@/components/layout';
import { jobOf, PersonRow } from '@/components/people/PersonRow';
import { Column, ListRow, Notice, RowGroup, SearchPill, Section, StatusChip, SwitchRow, Text } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { personActionsFor } from '@/lib/parts/use-parts';
import { useModuleOptions, useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { deleteChat, leaveGroup, setPreferences } from '../components/chat-actions';
import { ChatAvatar } from '../components/ChatAvatar';
import { groupActions } from '../components/group-admin';
import { WithChat } from '../components/WithChat';
import { useNames } from '../hooks/use-chats';
import { useT } from '../locales';
import { chatSyncOf } from '../logic/chat-sync';

const membersWithoutSearch = 12;

function Overview({ chat }: { chat: Chat }) {
  const [t, common] = [useT(), useCommonT()];
  const workspace = useWorkspace();
  return (
    <>
      <Column gap="xs" align="center">
        <ChatAvatar chat={chat} size={96} />
        <Text variant="heading" centered>
          {chat.title}
        </Text>
        <Text ink="secondary" centered>
          {chat.counterpart ? jobOf(chat.counterpart) : common('people', { count: chat.memberIds.length })}
        </Text>
      </Column>
      {chat.teamGroupId && <Notice icon="briefcase-outline" text={`${t('refusal.team-chat-follows-group')}.`} />}
      <RowGroup>
        <SwitchRow
          icon="pin-outline"
          title={t('pin')}
          value={chat.pinned}
          onChange={(pinned) => setPreferences(workspace, chat, { pinned })}
        />
        <SwitchRow
          icon="notifications-off-outline"
          title={t('mute')}
          value={chat.muted}
          onChange={(muted) => setPreferences(workspace, chat, { muted })}
        />
        {chat.canLeave && (
          <ListRow
            icon="exit-outline"
            tone="danger"
            title={t('leave')}
            trailing={null}
            onPress={() => leaveGroup(workspace, chat)}
          />
        )}
        {chat.canDelete && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('deleteChat')}
            trailing={null}
            onPress={() => deleteChat(workspace, chat)}
          />
        )}
      </RowGroup>
    </>
  );
}

function DirectDetails({ chat }: { chat: Chat }) {
  const t = useT();
  const actions = personActionsFor(useWorkspace(), chat.counterpart!);
  return (
    <ScrollScreen title={t('details')}>
      <Overview chat={chat} />
      {actions.length > 0 && (
        <RowGroup>
          {actions.map(({ icon, label, onPress }) => (
            <ListRow key={label} icon={icon} title={label} onPress={onPress} />
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

function GroupDetails({ chat }: { chat: Chat }) {
  const [t, common] = [useT(), useCommonT()];
  const workspace = useWorkspace();
  const { photos } = useModuleOptions('chat', chatOptionsSchema);
  const actions = groupActions(workspace, chat);
  const names = useNames(chat.memberIds);
  const [query, setQuery] = useState('');

  const matches = createMatcher(query);
  const admins = new Set(chat.adminIds);
  const members = chat.memberIds
    .map((id) => ({ id, name: foldText(names[id] ?? ''), isAdmin: admins.has(id) }))
    .filter(({ name }) => matches(name))
    .sort((a, b) => Number(b.isAdmin) - Number(a.isAdmin) || (a.name < b.name ? -1 : 1));

  const header = (
    <>
      <Overview chat={chat} />
      {chat.canManage && (
        <RowGroup>
          <ListRow icon="pencil-outline" title={t('rename')} onPress={actions.rename} />
          {photos && <ListRow icon="image-outline" title={t('changePhoto')} onPress={actions.choosePhoto} />}
          {chat.photoKey && (
            <ListRow
              icon="close-circle-outline"
              title={t('removePhoto')}
              trailing={null}
              onPress={actions.removePhoto}
            />
          )}
          <SwitchRow
            icon="megaphone-outline"
            title={t('onlyAdminsWrite')}
            value={chat.onlyAdminsWrite}
            onChange={actions.setOnlyAdminsWrite}
          />
        </RowGroup>
      )}
      <Section title={t('members')}>
        {chat.memberIds.length > membersWithoutSearch && (
          <SearchPill value={query} onChange={setQuery} label={common('searchPeople')} />
        )}
        {chat.canChangeMembers && (
          <RowGroup>
            <ListRow icon="person-add-outline" title={t('addPeople')} onPress={actions.addMembers} />
          </RowGroup>
        )}
      </Section>
    </>
  );

  return (
    <ListScreen
      title={t('details')}
      header={header}
      list={{ data: members, error: null, refetch: () => chatSyncOf(workspace).refresh(chat.id).catch(showError) }}
      empty={{ icon: 'people-outline', title: common('nobodyFound'), caption: common('checkSpelling') }}
      renderItem={({ id, isAdmin }) => (
        <PersonRow
          id={id}
          trailing={isAdmin ? <StatusChip tone="accent" label={t('groupAdmin')} /> : null}
          onPress={id === workspace.userId && !chat.canManage ? undefined : () => actions.showMember(id)}
        />
      )}
    />
  );
}

export function ChatDetailsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithChat key={id} id={id}>
      {(chat) => (chat.counterpart ? <DirectDetails chat={chat} /> : <GroupDetails chat={chat} />)}
    </WithChat>
  );
}
