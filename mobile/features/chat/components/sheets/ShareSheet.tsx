import { router } from 'expo-router';
import { useState } from 'react';
import type { Chat } from '@contract/modules/chat/chat';
import { DataList } from '@/components/layout';
import { pickPeople } from '@/components/people/PeoplePicker';
import { Button, ListRow, SearchPill, Sheet } from '@/components/ui';
import { present } from '@/lib/overlays';
import { showToast } from '@/lib/toast';
import type { Workspace } from '@/services/workspace/workspace';
import { useChatState } from '../../hooks/use-chats';
import { t, useT } from '../../locales';
import { listedChats } from '../../logic/chat-list';
import { chatPath } from '../../logic/chat-path';
import { queueMessage } from '../../logic/outgoing';
import { ChatAvatar } from '../ChatAvatar';
import { directChatWith } from '../start-chat';

type Choice = Chat | 'someone-else';

function ShareSheet({ onClose }: { onClose(choice?: Choice): void }) {
  const t = useT();
  const [query, setQuery] = useState('');
  const threads = useChatState((state) => state.threads);
  const data = listedChats(threads, query.trim()).filter((chat) => !chat.readOnlyReason);
  const footer = <Button kind="tinted" label={t('someoneElse')} onPress={() => onClose('someone-else')} />;
  return (
    <Sheet tall title={t('sendInChat')} onClose={() => onClose()} footer={footer}>
      <SearchPill value={query} onChange={setQuery} label={t('searchChats')} />
      <DataList
        list={{ data, error: null, refetch: async () => undefined }}
        empty={{ icon: 'chatbubbles-outline', title: t(query ? 'nothingFound' : 'noChats') }}
        renderItem={(chat) => (
          <ListRow
            leading={<ChatAvatar chat={chat} />}
            title={chat.title}
            trailing={null}
            onPress={() => onClose(chat)}
          />
        )}
      />
    </Sheet>
  );
}

async function chooseChat(workspace: Workspace): Promise<Chat | undefined> {
  const choice = await present<Choice>((close) => <ShareSheet onClose={close} />);
  if (choice !== 'someone-else') return choice;
  const people = await pickPeople({
    title: t('sendInChat'),
    module: 'chat',
    single: true,
    excludeIds: [workspace.userId],
  });
  return people && directChatWith(workspace, people[0]!);
}

export async function shareInChat(workspace: Workspace, { link }: { link: string }): Promise<void> {
  const chat = await chooseChat(workspace);
  if (!chat) return;
  await queueMessage(workspace, { chatId: chat.id, kind: 'text', text: link });
  showToast({
    text: t('sharedWith', { name: chat.title }),
    tone: 'success',
    onPress: () => router.push(chatPath(chat.id)),
  });
}
