import { memo } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Message, SystemLine } from '@contract/modules/chat/message';
import { messageRights, tickOf } from '@contract/modules/chat/rules';
import { Avatar } from '@/components/people/Avatar';
import { Button, Row, Text } from '@/components/ui';
import { refusalText } from '@/lib/i18n/error-text';
import { useCommonT } from '@/lib/i18n/locales';
import { usePerson, useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { radius, space, themedStyles } from '@/theme';
import { useChatState, useNames, useQueued, useThread } from '../../hooks/use-chats';
import { useT } from '../../locales';
import { chatStoreOf } from '../../logic/chat-store';
import type { QueuedMessage } from '../../logic/outgoing';
import { peopleIn, systemLineText } from '../../logic/preview';
import { areOneRun, startsDay } from '../../logic/runs';
import { VoiceMessage } from '../../voice';
import { showMessageMenu, showQueuedMenu } from '../sheets/message-menu';
import { Bubble } from './Bubble';
import { DayDivider, Pill, UnreadDivider } from './Dividers';
import { QueuedPhoto, StoredPhoto } from './Photos';
import { Reactions } from './Reactions';
import { SwipeToReply } from './SwipeToReply';
import { useTimeline } from './timeline-context';

const avatarSize = 28;
const avatarGap = 6;

function SystemRow({ line }: { line: SystemLine }) {
  const names = useNames(peopleIn(line));
  return <Pill text={systemLineText(line, (id) => names[id] ?? '…')} />;
}

interface StoredProps {
  message: Message;
  joinsPrevious: boolean;
  joinsNext: boolean;
  isLit: boolean;
}

function StoredBubble({ message, joinsPrevious, joinsNext, isLit }: StoredProps) {
  const t = useT();
  const styles = useStyles();
  const workspace = useWorkspace();
  const tools = useTimeline();
  const isOwn = message.senderId === workspace.userId;
  const tick = useThread(message.chatId, ({ chat }) => (isOwn ? tickOf(message, chat) : undefined));
  const sender = usePerson(isOwn ? undefined : message.senderId);
  const hasAvatar = tools.isGroup && !isOwn;
  const onMenu = () => showMessageMenu(workspace, message, tools);

  function canReply(): boolean {
    const chat = chatStoreOf(workspace).threadOf(message.chatId)?.chat;
    return chat !== undefined && messageRights(message, chat, workspace.userId, new Date()).canReply;
  }

  return (
    <SwipeToReply
      testID={`message-${message.seq}`}
      canReply={canReply}
      onReply={() => tools.reply(message)}
      style={[styles.gutter, styles.row, joinsPrevious && styles.joined, isLit && styles.lit]}
    >
      <View style={[styles.line, isOwn && styles.ownLine, hasAvatar && joinsNext && styles.besideAvatar]}>
        {hasAvatar && !joinsNext && <Avatar of={sender} size={avatarSize} />}
        <Bubble
          content={message}
          quoted={message.quote}
          state={tick}
          senderName={isOwn ? t('you') : (sender?.displayName ?? '…')}
          {...{ joinsPrevious, joinsNext, onMenu }}
        >
          {!message.mediaKey ? null : message.kind === 'image' ? (
            <StoredPhoto message={message} onLongPress={onMenu} />
          ) : (
            <VoiceMessage key={message.id} message={message} />
          )}
        </Bubble>
      </View>
      {message.reactions && (
        <View style={[styles.line, isOwn && styles.ownLine, hasAvatar && styles.besideAvatar]}>
          <Reactions message={message} />
        </View>
      )}
    </SwipeToReply>
  );
}

interface RowProps {
  seq: number;
  unreadCount: number;
  isLit: boolean;
  /** Whatever its neighbours are. */
  startsRun: boolean;
  endsRun: boolean;
}

/** Of the neighbours, only what never changes. */
function useMessageAndNeighbours(chatId: string, seq: number) {
  const [message, previousTime, previousSender = null, nextTime, nextSender = null] = useChatState(
    useShallow(({ threads }) => {
      const [previous, own, next] = [seq - 1, seq, seq + 1].map((place) => threads[chatId]?.messages.get(place));
      return [own, previous?.createdAt, previous?.senderId, next?.createdAt, next?.senderId] as const;
    }),
  );
  return {
    message,
    previous: previousTime ? { createdAt: previousTime, senderId: previousSender } : undefined,
    next: nextTime ? { createdAt: nextTime, senderId: nextSender } : undefined,
  };
}

/**
 * Each row follows its own message, so a tick or a reaction renders no other row. A date belongs to the row before it,
 * and the oldest floats above its row, so that no row changes its height when older ones arrive.
 */
export const MessageRow = memo(function MessageRow({ seq, unreadCount, isLit, startsRun, endsRun }: RowProps) {
  const styles = useStyles();
  const { chatId } = useTimeline();
  const { message, previous, next } = useMessageAndNeighbours(chatId, seq);

  if (!message) return <View style={styles.placeholder} />;
  return (
    <>
      {!previous && (
        <View style={styles.above}>
          <DayDivider time={message.createdAt} />
        </View>
      )}
      {unreadCount > 0 && <UnreadDivider count={unreadCount} />}
      {message.system ? (
        <View testID={`message-${seq}`} style={styles.gutter}>
          <SystemRow line={message.system} />
        </View>
      ) : (
        <StoredBubble
          message={message}
          isLit={isLit}
          joinsPrevious={!startsRun && areOneRun(previous, message)}
          joinsNext={!endsRun && areOneRun(message, next)}
        />
      )}
      {next && startsDay(message, next) && <DayDivider time={next.createdAt} />}
    </>
  );
});

export const QueuedRow = memo(function QueuedRow({ item }: { item: QueuedMessage }) {
  const [t, common] = [useT(), useCommonT()];
  const styles = useStyles();
  const workspace = useWorkspace();
  const { id, payload, failure, createdAt } = item;
  const isFirst = useQueued(payload.chatId)[0]?.id === id;
  const quoted = useThread(payload.chatId, ({ messages }) => messages.get(payload.replyToSeq ?? 0));
  const previous = useThread(payload.chatId, ({ chat }) => chat.lastMessage ?? undefined);
  const self = { senderId: workspace.userId, createdAt };
  const joinsPrevious = !isFirst || areOneRun(previous, self);

  return (
    <View testID={`queued-${id}`} style={styles.gutter}>
      {isFirst && startsDay(previous, self) && <DayDivider time={createdAt} />}
      <View style={[styles.row, joinsPrevious && styles.joined, styles.line, styles.ownLine]}>
        <Bubble
          content={{ ...payload, createdAt, replyToSeq: quoted?.seq }}
          quoted={quoted}
          state={failure ? 'failed' : 'queued'}
          senderName={t('you')}
          joinsPrevious={joinsPrevious}
          joinsNext={false}
          onMenu={() => showQueuedMenu(workspace, item)}
        >
          {payload.kind === 'text' ? null : payload.kind === 'image' ? (
            <QueuedPhoto item={item} />
          ) : (
            <VoiceMessage key={id} queued={item} />
          )}
        </Bubble>
      </View>
      {failure && (
        <View style={styles.failure}>
          <Text role="alert" variant="caption" ink="danger" style={styles.reason}>
            {t('notSent', { reason: refusalText(failure) })}
          </Text>
          <Row gap="none">
            <Button
              kind="text"
              label={common('discard')}
              onPress={() => workspace.outbox.discard(id).catch(showError)}
            />
            <Button kind="text" label={common('retry')} onPress={() => workspace.outbox.retry(id).catch(showError)} />
          </Row>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  gutter: { paddingHorizontal: space.md },
  above: { position: 'absolute', left: 0, right: 0, bottom: '100%' },
  row: { marginTop: space.sm + 2 },
  joined: { marginTop: 2 },
  lit: { backgroundColor: colors.selected },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: avatarGap },
  ownLine: { justifyContent: 'flex-end' },
  besideAvatar: { paddingLeft: avatarSize + avatarGap },
  placeholder: {
    width: '55%',
    height: 40,
    margin: space.xs,
    marginLeft: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.fill,
  },
  failure: { alignItems: 'flex-end', marginTop: space.xs },
  reason: { textAlign: 'right' },
}));
