import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import type { Chat } from '@contract/modules/chat/chat';
import { SwipeToDelete } from '@/components/gestures';
import { Column, CountBadge, Icon, Row, StatusChip, Tappable, Text } from '@/components/ui';
import { formatWhen } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import type { IconName } from '@/lib/icon-name';
import { useWorkspace } from '@/lib/session/use-workspace';
import { hasLargeText, space, themedStyles } from '@/theme';
import { useReadyToOpen } from '../../hooks/use-history';
import { useT } from '../../locales';
import { deleteChat, showChatMenu } from '../chat-actions';
import { ChatAvatar } from '../ChatAvatar';
import { menuGestures } from '../menu-gestures';
import { LastLine } from './LastLine';

function Mark({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View role="img" aria-label={label}>
      <Icon name={icon} size={16} ink="secondary" />
    </View>
  );
}

export const ChatRow = memo(function ChatRow({ chat }: { chat: Chat }) {
  const [t, common] = [useT(), useCommonT()];
  const styles = useStyles();
  const workspace = useWorkspace();
  const isUnread = chat.unreadCount > 0;
  const isFormer = chat.readOnlyReason === 'former-colleague';
  useReadyToOpen(chat);

  // The router would first match the path against every route, and render once more.
  const stack = useNavigation();
  const open = () => stack.dispatch(StackActions.push('chat/[id]/index', { id: chat.id }));

  const row = (isSwiped = false) => (
    <Tappable
      testID="chat-row"
      onPress={() => isSwiped || open()}
      {...menuGestures(() => isSwiped || showChatMenu(workspace, chat.id), common('more'))}
      style={styles.row}
    >
      <View style={isFormer && styles.faded}>
        <ChatAvatar chat={chat} size={54} />
      </View>
      <Column gap="xs" grow>
        <View style={!hasLargeText && styles.head}>
          <Text variant="rowTitle" bold={isUnread} numberOfLines={hasLargeText ? 2 : 1} grow={!hasLargeText}>
            {chat.title}
          </Text>
          <Text variant="caption" ink={isUnread && !chat.muted ? 'accent' : 'secondary'} bold={isUnread}>
            {formatWhen(chat.lastMessageAt)}
          </Text>
        </View>
        <Row gap="sm">
          <LastLine chat={chat} />
          {isFormer && <StatusChip label={common('formerColleague')} />}
          {isUnread && chat.lastMessage?.mentionIds?.includes(workspace.userId) && (
            <Mark icon="at" label={t('mentionsYou')} />
          )}
          {chat.muted && <Mark icon="notifications-off" label={t('muted')} />}
          {chat.pinned && <Mark icon="pin" label={t('pinned')} />}
          {isUnread && (
            <View role="img" aria-label={t('unreadMessages', { count: chat.unreadCount })}>
              <CountBadge count={chat.unreadCount} style={chat.muted && styles.quietBadge} />
            </View>
          )}
        </Row>
      </Column>
    </Tappable>
  );

  if (!chat.canDelete) return row();
  return (
    <SwipeToDelete key={chat.id} onDelete={() => deleteChat(workspace, chat)}>
      {row}
    </SwipeToDelete>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm + 1, userSelect: 'none' },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  faded: { opacity: 0.5 },
  quietBadge: { backgroundColor: colors.quietBadge },
}));
