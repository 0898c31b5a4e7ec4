import { setStringAsync } from 'expo-clipboard';
import type { Message } from '@contract/modules/chat/message';
import { messageRoutes } from '@contract/modules/chat/routes';
import { messageRights } from '@contract/modules/chat/rules';
import { confirm, Row, showActions, Tappable, Text, type MenuAction } from '@/components/ui';
import { commonT } from '@/lib/i18n/locales';
import { textActionsFor } from '@/lib/parts/use-parts';
import { showError, showSuccess } from '@/lib/toast';
import type { Workspace } from '@/services/workspace/workspace';
import { radius, space, themedStyles, touchTarget } from '@/theme';
import { t } from '../../locales';
import { chatStoreOf } from '../../logic/chat-store';
import { chatSyncOf } from '../../logic/chat-sync';
import type { QueuedMessage } from '../../logic/outgoing';
import { contentPreviewOf } from '../../logic/preview';
import { ignoreLiftingFinger } from '../ignore-lifting-finger';
import { showMessageInfo } from './MessageInfoSheet';

export interface ComposerHandle {
  reply(message: Message): void;
  edit(message: Message): void;
}

const quickReactions = ['👍', '❤️', '😂', '😮', '😢', '🙏', '✅'];

const placeOf = ({ chatId, seq }: Message) => ({ id: chatId, seq });
const ownReactionTo = (message: Message) => message.reactions?.find(({ mine }) => mine)?.emoji;

/** Choosing one's own reaction again takes it back. */
function toggleReaction(workspace: Workspace, message: Message, emoji: string): void {
  const body = { emoji: emoji === ownReactionTo(message) ? null : emoji };
  workspace.api
    .call(messageRoutes.react, { params: placeOf(message), body })
    .then(chatSyncOf(workspace).receive, showError);
}

async function deleteMessage(workspace: Workspace, message: Message): Promise<void> {
  const question = { title: t('deleteMessageTitle'), message: t('deleteMessageText'), confirmLabel: commonT('delete') };
  if (await confirm({ ...question, icon: 'trash-outline', danger: true }))
    await workspace.api
      .call(messageRoutes.remove, { params: placeOf(message) })
      .then(chatSyncOf(workspace).receive, showError);
}

function ReactionBar({ chosen, onChoose }: { chosen?: string; onChoose(emoji: string): void }) {
  const styles = useStyles();
  return (
    <Row gap="none" justify="space-between" wrap style={styles.bar}>
      {quickReactions.map((emoji) => (
        <Tappable
          key={emoji}
          aria-label={t(emoji === chosen ? 'takeBackReaction' : 'reactWith', { emoji })}
          onPress={() => onChoose(emoji)}
          style={[styles.reaction, emoji === chosen && styles.chosen]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const copyAction = (text: string | null | undefined): MenuAction | undefined =>
  text
    ? {
        icon: 'copy-outline',
        label: commonT('copy'),
        onPress: () => setStringAsync(text).then(() => showSuccess(commonT('copied')), showError),
      }
    : undefined;

export function showMessageMenu(workspace: Workspace, message: Message, composer: ComposerHandle): void {
  const chat = chatStoreOf(workspace).threadOf(message.chatId)?.chat;
  if (!chat || message.deleted) return;
  const rights = messageRights(message, chat, workspace.userId, new Date());
  const hasInfo = message.senderId === workspace.userId || Boolean(message.reactions);
  ignoreLiftingFinger();
  void showActions(
    contentPreviewOf(message),
    [
      rights.canReply && { icon: 'arrow-undo-outline', label: t('reply'), onPress: () => composer.reply(message) },
      copyAction(message.text),
      ...textActionsFor(workspace, message.text ?? '', message.senderId ?? undefined),
      rights.canEdit && { icon: 'pencil-outline', label: commonT('edit'), onPress: () => composer.edit(message) },
      hasInfo && {
        icon: 'information-circle-outline',
        label: t('messageInfo'),
        onPress: () => showMessageInfo(message),
      },
      rights.canDelete && {
        icon: 'trash-outline',
        label: t('deleteForEveryone'),
        danger: true,
        onPress: () => deleteMessage(workspace, message),
      },
    ],
    (close) =>
      rights.canReact && (
        <ReactionBar
          chosen={ownReactionTo(message)}
          onChoose={(emoji) => {
            close();
            toggleReaction(workspace, message, emoji);
          }}
        />
      ),
  );
}

export function showQueuedMenu({ outbox }: Workspace, { id, payload }: QueuedMessage): void {
  ignoreLiftingFinger();
  void showActions(contentPreviewOf(payload), [
    copyAction(payload.text),
    {
      icon: 'trash-outline',
      label: commonT('discard'),
      danger: true,
      onPress: () => outbox.discard(id).catch(showError),
    },
  ]);
}

const useStyles = themedStyles(({ colors, tones }) => ({
  bar: { padding: space.xs, marginBottom: space.sm, borderRadius: radius.pill, backgroundColor: colors.fill },
  reaction: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: tones.accent.border },
  emoji: { fontSize: 26, lineHeight: 34 },
}));
