import { router } from 'expo-router';
import type { Chat } from '@contract/modules/chat/chat';
import { chatRoutes } from '@contract/modules/chat/routes';
import { confirm, showActions } from '@/components/ui';
import { commonT } from '@/lib/i18n/locales';
import { showError } from '@/lib/toast';
import type { Workspace } from '@/services/workspace/workspace';
import { t } from '../locales';
import { chatStoreOf } from '../logic/chat-store';
import { chatSyncOf } from '../logic/chat-sync';
import { emptyDraft, textDraftsOf } from '../logic/drafts';
import { queuedIn } from '../logic/outgoing';
import { ignoreLiftingFinger } from './ignore-lifting-finger';

/** Runs a request that answers with the chat. A failure shows as a toast. */
export const changeChat = (workspace: Workspace, request: () => Promise<Chat>): void =>
  void chatSyncOf(workspace).change(request).catch(showError);

export const setPreferences = (workspace: Workspace, { id }: Chat, body: Partial<Pick<Chat, 'pinned' | 'muted'>>) =>
  changeChat(workspace, () => workspace.api.call(chatRoutes.setPreferences, { params: { id }, body }));

async function giveUp(workspace: Workspace, id: string, request: Promise<unknown>): Promise<void> {
  await request;
  chatSyncOf(workspace).drop(id);
  textDraftsOf(workspace).set(id, emptyDraft);
  for (const item of queuedIn(workspace.outbox.items.getState(), id)) await workspace.outbox.discard(item.id);
}

export async function deleteChat(workspace: Workspace, { id, title }: Pick<Chat, 'id' | 'title'>): Promise<void> {
  const question = { title: t('deleteChatTitle', { name: title }), message: t('deleteChatMessage') };
  if (await confirm({ ...question, icon: 'trash-outline', confirmLabel: commonT('delete'), danger: true }))
    await giveUp(workspace, id, workspace.api.call(chatRoutes.remove, { params: { id } })).catch(showError);
}

export async function leaveGroup(workspace: Workspace, { id, title }: Chat): Promise<void> {
  const question = { title: t('leaveTitle', { name: title }), message: t('leaveMessage') };
  if (await confirm({ ...question, icon: 'exit-outline', confirmLabel: t('leave'), danger: true }))
    await giveUp(workspace, id, workspace.api.call(chatRoutes.leave, { params: { id } })).catch(showError);
}

export function showChatMenu(workspace: Workspace, chatId: string): void {
  const chat = chatStoreOf(workspace).threadOf(chatId)?.chat;
  if (!chat) return;
  ignoreLiftingFinger();
  void showActions(chat.title, [
    {
      icon: 'pin-outline',
      label: t(chat.pinned ? 'unpin' : 'pin'),
      onPress: () => setPreferences(workspace, chat, { pinned: !chat.pinned }),
    },
    {
      icon: chat.muted ? 'notifications-outline' : 'notifications-off-outline',
      label: t(chat.muted ? 'unmute' : 'mute'),
      onPress: () => setPreferences(workspace, chat, { muted: !chat.muted }),
    },
    { icon: 'information-circle-outline', label: t('details'), onPress: () => openDetails(chat) },
    chat.canLeave && {
      icon: 'exit-outline',
      label: t('leave'),
      danger: true,
      onPress: () => leaveGroup(workspace, chat),
    },
    chat.canDelete && {
      icon: 'trash-outline',
      label: t('deleteChat'),
      danger: true,
      onPress: () => deleteChat(workspace, chat),
    },
  ]);
}

export const openDetails = ({ id }: Pick<Chat, 'id'>): void => router.push(`/chat/${id}/details`);
