import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Chat } from '@contract/modules/chat/chat';
import { Screen } from '@/components/layout';
import { jobOf } from '@/components/people/PersonRow';
import { IconButton } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useActivityText } from '../hooks/use-chats';
import type { Opening } from '../hooks/use-history';
import { useT } from '../locales';
import { chatStoreOf } from '../logic/chat-store';
import { queuedIn } from '../logic/outgoing';
import { outlineOf, type ChatOutline } from '../logic/outline';
import { openDetails } from './chat-actions';
import { ChatAvatar } from './ChatAvatar';
import { ComposerBar } from './composer/ComposerBar';
import type { ComposerHandle } from './sheets/message-menu';
import { searchInChat } from './sheets/SearchSheet';
import { Timeline, type TimelineHandle, type UnreadMark } from './timeline/Timeline';
import { TimelineContext, type TimelineTools } from './timeline/timeline-context';

/** So few unread messages fit on the screen, and the chat can open at its end. */
const unreadThatFit = 3;

/** Where reading stopped: when the chat was opened, or when the app last left the front. */
function useUnreadMark({ seenSeq, unreadCount }: Chat): UnreadMark | undefined {
  const inFront = useStore(useWorkspace().inFront);
  const current = unreadCount > 0 ? { seq: seenSeq + 1, count: unreadCount } : undefined;
  const [mark, setMark] = useState(current);
  if (!inFront && current && (current.seq !== mark?.seq || current.count !== mark.count)) setMark(current);
  return mark;
}

function useReading(chatId: string): void {
  const { state } = chatStoreOf(useWorkspace());
  useFocusEffect(
    useCallback(() => {
      state.setState({ openChatId: chatId });
      return () => state.setState(({ openChatId }) => (openChatId === chatId ? { openChatId: undefined } : {}));
    }, [state, chatId]),
  );
}

interface Props {
  chat: ChatOutline;
  unread: UnreadMark | undefined;
  hitSeq: number | undefined;
}

const ConversationScreen = memo(function ConversationScreen({ chat, unread, hitSeq }: Props) {
  const [t, common] = [useT(), useCommonT()];
  const { outbox } = useWorkspace();
  const { bottom } = useSafeAreaInsets();
  const composer = useRef<ComposerHandle>(null);
  const timeline = useRef<TimelineHandle>(null);
  const activity = useActivityText(chat);
  const [opening, setOpening] = useState<Opening & { turn: number }>({
    turn: 0,
    seq: hitSeq ?? (unread && unread.count > unreadThatFit ? unread.seq : undefined),
    isHit: hitSeq !== undefined,
  });

  // Whatever one sends comes into view.
  useEffect(
    () =>
      outbox.items.subscribe((now, before) => {
        if (queuedIn(now, chat.id).length > queuedIn(before, chat.id).length) timeline.current?.goToEnd();
      }),
    [outbox, chat.id],
  );

  const tools = useMemo<TimelineTools>(
    () => ({
      chatId: chat.id,
      isGroup: chat.type === 'group',
      jumpTo(seq) {
        if (!timeline.current?.show(seq)) setOpening(({ turn }) => ({ turn: turn + 1, seq, isHit: true }));
      },
      reply: (message) => composer.current?.reply(message),
      edit: (message) => composer.current?.edit(message),
    }),
    [chat.id, chat.type],
  );

  async function search(): Promise<void> {
    const hit = await searchInChat(chat.id);
    if (hit) tools.jumpTo(hit.seq);
  }

  return (
    <Screen
      title={chat.title}
      subtitle={
        activity ?? (chat.counterpart ? jobOf(chat.counterpart) : common('people', { count: chat.memberIds.length }))
      }
      leading={<ChatAvatar chat={chat} size={34} />}
      onTitlePress={() => openDetails(chat)}
      actions={<IconButton kind="glass" icon="search-outline" label={t('searchInChat')} onPress={search} />}
    >
      {({ paddingTop }) => (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
          <TimelineContext value={tools}>
            <Timeline key={opening.turn} ref={timeline} {...{ chat, opening, unread, paddingTop }} />
          </TimelineContext>
          <ComposerBar ref={composer} chat={chat} />
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
});

export function Conversation({ chat, hitSeq }: { chat: Chat; hitSeq: number | undefined }) {
  const outline = useShallow(outlineOf)(chat);
  useReading(chat.id);
  return <ConversationScreen chat={outline} unread={useUnreadMark(chat)} hitSeq={hitSeq} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
