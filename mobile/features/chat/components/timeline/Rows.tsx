import { memo, useCallback } from 'react';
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
import { useChatState, useNames, useThread } from '../../hooks/use-chats';
import { useT } from '../../locales';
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
  const canReply = useThread(
    message.chatId,
    ({ chat }) => messageRights(message, chat, workspace.userId, new Date()).canReply,
  );
  const reply = useCallback(() => tools.reply(message), [tools, message]);
  const onMenu = () => showMessageMenu(workspace, message, tools);

  return (
    <SwipeToReply
      onReply={canReply ? reply : undefined}
      style={[styles.row, joinsPrevious && styles.joined, isLit && styles.lit]}
    >
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {hasAvatar && <View style={styles.avatar}>{!joinsNext && <Avatar of={sender} size={avatarSize} />}</View>}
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

/** Each row follows its own message, so a tick or a reaction renders no other row. */
export const MessageRow = memo(function MessageRow(props: { seq: number; unreadCount: number; isLit: boolean }) {
  const { seq, unreadCount, isLit } = props;
  const styles = useStyles();
  const { chatId } = useTimeline();
  const { message, isNewDay, ...joins } = useChatState(
    useShallow(({ threads }) => {
      const [previous, message, next] = [seq - 1, seq, seq + 1].map((each) => threads[chatId]?.messages.get(each));
      return {
        message,
        isNewDay: message && startsDay(previous, message),
        joinsPrevious: areOneRun(previous, message),
        joinsNext: areOneRun(message, next),
      };
    }),
  );

  if (!message) return <View style={styles.placeholder} />;
  return (
    <View testID={`message-${seq}`} style={styles.gutter}>
      {isNewDay && <DayDivider time={message.createdAt} />}
      {unreadCount > 0 && <UnreadDivider count={unreadCount} />}
      {message.system ? (
        <SystemRow line={message.system} />
      ) : (
        <StoredBubble message={message} isLit={isLit} {...joins} />
      )}
    </View>
  );
});

export const QueuedRow = memo(function QueuedRow({ item, isFirst }: { item: QueuedMessage; isFirst: boolean }) {
  const [t, common] = [useT(), useCommonT()];
  const styles = useStyles();
  const workspace = useWorkspace();
  const { id, payload, failure, createdAt } = item;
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
  row: { marginTop: space.sm + 2 },
  joined: { marginTop: 2 },
  lit: { marginHorizontal: -space.md, paddingHorizontal: space.md, backgroundColor: colors.selected },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  ownLine: { justifyContent: 'flex-end' },
  avatar: { width: avatarSize + 6 },
  besideAvatar: { paddingLeft: avatarSize + 6 },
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
