import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { memo, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { searchRoutes, type SearchHit } from '@contract/core/search';
import type { Chat } from '@contract/modules/chat/chat';
import { chatHitPlaceSchema } from '@contract/modules/chat/routes';
import { OfflineError } from '@/api/errors';
import { ListScreen } from '@/components/layout';
import { Column, ListRow, MarkedText, SearchPill, Section, Segments, Text } from '@/components/ui';
import { useDebounced } from '@/lib/hooks/use-debounced';
import { useRouteList } from '@/lib/hooks/use-route';
import { formatWhen } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { useIsOffline, useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { ChatAvatar } from '../components/ChatAvatar';
import { ChatRow } from '../components/list/ChatRow';
import { startChat } from '../components/start-chat';
import { useChatState, useThread } from '../hooks/use-chats';
import { useT } from '../locales';
import { chatFilters, chatsNamed, listedChats, type ChatFilter } from '../logic/chat-list';
import { chatPath } from '../logic/chat-path';
import type { ChatState } from '../logic/chat-store';
import { chatSyncOf } from '../logic/chat-sync';
import { textDraftsOf } from '../logic/drafts';
import { queuedIn } from '../logic/outgoing';

const quietMs = 700;

function HitRow({ hit, query, isFirst }: { hit: SearchHit; query: string; isFirst: boolean }) {
  const t = useT();
  const { chatId, seq, createdAt } = chatHitPlaceSchema.parse(hit.place);
  const chat = useThread(chatId, (thread) => thread.chat);
  return (
    <>
      {isFirst && <Section title={t('messages')} />}
      <ListRow
        leading={chat && <ChatAvatar chat={chat} />}
        title={hit.title}
        subtitle={<MarkedText text={hit.snippet} query={query} />}
        trailing={
          <Text variant="caption" ink="secondary">
            {formatWhen(createdAt)}
          </Text>
        }
        onPress={() => router.push(chatPath(chatId, seq))}
      />
    </>
  );
}

interface ListProps {
  /** All that the list can show, in its order. */
  listed: Chat[];
  source: ChatState['source'];
}

function useListedChats(): Chat[] {
  const workspace = useWorkspace();
  const queued = useStore(workspace.outbox.items);
  // As one string, so that not every letter typed in a chat counts.
  const withDraft = useStore(textDraftsOf(workspace).byChat, (drafts) =>
    Object.keys(drafts)
      .filter((id) => drafts[id]?.text)
      .join(),
  );
  const hasUnsent = (id: string) => withDraft.includes(id) || queuedIn(queued, id).length > 0;
  return useChatState(useShallow(({ threads }) => listedChats(threads, '', hasUnsent)));
}

const ChatList = memo(function ChatList({ listed, source }: ListProps) {
  const [t, common] = [useT(), useCommonT()];
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const [filter, setFilter] = useState<ChatFilter>('all');
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const q = useDebounced(query);
  const all = chatsNamed(listed, query);
  const searches = query !== '' && q !== '' && !isOffline;
  const hits = useRouteList(
    searchRoutes.search,
    { query: { q, module: 'chat' } },
    { enabled: searches, keepPrevious: true, fresh: true },
  );

  const chats = query ? all : all.filter(chatFilters[filter]);
  const isUnknown = all.length === 0 && (query ? searches && !hits.data && !hits.error : source !== 'server');
  const list = {
    data: isUnknown ? undefined : [...chats, ...((searches && hits.data) || [])],
    error: isUnknown && isOffline && source === 'disk' ? new OfflineError() : null,
    refetch: () => chatSyncOf(workspace).catchUp().catch(showError),
    loadMore: searches ? hits.loadMore : undefined,
  };

  const choices = (['all', 'unread', 'groups'] as const).map((value) => ({
    value,
    label: t(`filter.${value}`),
    badge: value === 'unread' ? all.filter(chatFilters.unread).length : 0,
  }));
  const empty = query
    ? { icon: 'search-outline' as const, title: t('nothingFound'), caption: common('checkSpelling') }
    : {
        icon: 'chatbubbles-outline' as const,
        title: t(filter === 'all' ? 'noChats' : `none.${filter}`),
        caption: filter === 'unread' ? undefined : t('noChatsHint'),
      };

  return (
    <ListScreen<Chat | SearchHit>
      title={useModuleTitle('chat')}
      mainAction={{ icon: 'add', label: t('newChat'), onPress: () => startChat(workspace).catch(showError) }}
      header={
        <Column gap="xs">
          <SearchPill value={typed} onChange={setTyped} label={t('searchChats')} />
          {!query && <Segments loose choices={choices} value={filter} onChange={setFilter} />}
        </Column>
      }
      list={list}
      empty={empty}
      getItemType={(item) => ('snippet' in item ? 'hit' : 'chat')}
      renderItem={(item, index) =>
        'snippet' in item ? <HitRow hit={item} query={q} isFirst={index === chats.length} /> : <ChatRow chat={item} />
      }
    />
  );
});

/** Under an open chat, whose bubbles and ticks must not wait for it, the list follows only in quiet moments. */
export function ChatsScreen() {
  const listed = useListedChats();
  const source = useChatState((state) => state.source);
  const current = useMemo(() => ({ listed, source }), [listed, source]);
  const [shown, setShown] = useState(current);
  if (useIsFocused() && shown !== current) setShown(current);
  useEffect(() => {
    const timer = setTimeout(() => setShown(current), quietMs);
    return () => clearTimeout(timer);
  }, [current]);
  return <ChatList {...shown} />;
}
