import { refuse } from '@contract/core/refusals';
import type { BodyOf } from '@contract/kit/route';
import type { Chat } from '@contract/modules/chat/chat';
import { refuseChat } from '@contract/modules/chat/refusals';
import type { chatRoutes } from '@contract/modules/chat/routes';
import type { Caller } from '@server/core/caller';
import { lockCompany } from '@server/core/companies/companies.queries';
import { transact, type Context } from '@server/core/context';
import { attachMedia, detachMedia } from '@server/core/media/attachments';
import { prepareImage } from '@server/core/media/images';
import { requireReachable } from '@server/core/people/people.queries';
import {
  activeMemberIds,
  lockOwnChat,
  mediaKinds,
  openChat,
  rightsIn,
  selectActiveMembers,
  type OpenChat,
} from './access';
import { getChat } from './chats.queries';
import { requireRoomFor } from './chats.service';
import { addSystemLine, changeSettings, joinChat, leaveChat, setAdmins, settleChat } from './membership';
import { readChatOptions } from './options';
import { announceChat } from './publish';

type Right = 'canManage' | 'canChangeMembers' | 'canLeave';

function requireRight(chat: OpenChat, right: Right): OpenChat {
  if (rightsIn(chat)[right]) return chat;
  if (chat.type !== 'group') throw refuseChat('chat-not-a-group');
  throw refuseChat(chat.teamGroupId && right !== 'canManage' ? 'team-chat-follows-group' : 'chat-admins-only');
}

const lockGroup = async (ctx: Context, caller: Caller, chatId: string, right: Right): Promise<OpenChat> =>
  requireRight(await lockOwnChat(ctx, caller, chatId), right);

async function requireMember(ctx: Context, chatId: string, userId: string): Promise<void> {
  if (!(await activeMemberIds(ctx, chatId)).includes(userId)) throw refuse('not-found');
}

export async function updateGroupChat(
  ctx: Context,
  caller: Caller,
  chatId: string,
  changes: BodyOf<typeof chatRoutes.update>,
): Promise<Chat> {
  const before = requireRight(await openChat(ctx, caller, chatId), 'canManage');
  const newPhotoKey = changes.photoKey !== before.photoKey && changes.photoKey;
  if (newPhotoKey && !(await readChatOptions(ctx, caller)).photos) throw refuseChat('photos-off');
  const photo = newPhotoKey && (await prepareImage(ctx, caller, newPhotoKey));

  return transact(ctx, async (ctx) => {
    const chat = await lockGroup(ctx, caller, chatId, 'canManage');
    const photoKey = photo ? photo.key : changes.photoKey === null ? null : chat.photoKey;
    if (photo) await attachMedia(ctx, photo, mediaKinds.photo, chatId);
    await detachMedia(ctx, mediaKinds.photo, [chatId], photoKey ? [photoKey] : []);
    await changeSettings(ctx, chat, caller.id, { ...changes, photoKey });
    await announceChat(ctx, chatId);
    return getChat(ctx, caller, chatId);
  });
}

export function addMembers(ctx: Context, caller: Caller, chatId: string, memberIds: string[]): Promise<Chat> {
  return transact(ctx, async (ctx) => {
    await lockCompany(ctx, caller.companyId);
    const chat = await lockGroup(ctx, caller, chatId, 'canChangeMembers');
    await requireReachable(ctx, caller.companyId, 'chat', memberIds);
    const present = new Set(await activeMemberIds(ctx, chatId));
    const userIds = memberIds.filter((id) => !present.has(id));
    if (userIds.length > 0) {
      requireRoomFor(present.size + userIds.length);
      await joinChat(ctx, chat, userIds);
      await addSystemLine(ctx, chatId, { type: 'added', actorId: caller.id, userIds });
      await announceChat(ctx, chatId);
    }
    return getChat(ctx, caller, chatId);
  });
}

export function setMemberIsAdmin(
  ctx: Context,
  caller: Caller,
  { id: chatId, userId }: { id: string; userId: string },
  isAdmin: boolean,
): Promise<Chat> {
  return transact(ctx, async (ctx) => {
    await lockGroup(ctx, caller, chatId, 'canManage');
    await requireMember(ctx, chatId, userId);
    await setAdmins(ctx, chatId, [userId], { isAdmin, actorId: caller.id });
    const admins = selectActiveMembers(ctx, chatId).select('userId').where('isAdmin', '=', true);
    if (!(await admins.executeTakeFirst())) throw refuseChat('last-chat-admin');
    await announceChat(ctx, chatId);
    return getChat(ctx, caller, chatId);
  });
}

export function removeMember(
  ctx: Context,
  caller: Caller,
  { id: chatId, userId }: { id: string; userId: string },
): Promise<Chat> {
  return transact(ctx, async (ctx) => {
    await lockGroup(ctx, caller, chatId, 'canChangeMembers');
    if (userId === caller.id) throw refuse('not-allowed');
    await requireMember(ctx, chatId, userId);
    await leaveChat(ctx, chatId, [userId]);
    await addSystemLine(ctx, chatId, { type: 'removed', actorId: caller.id, userIds: [userId] });
    await settleChat(ctx, chatId);
    return getChat(ctx, caller, chatId);
  });
}

export function leaveGroupChat(ctx: Context, caller: Caller, chatId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockGroup(ctx, caller, chatId, 'canLeave');
    await leaveChat(ctx, chatId, [caller.id]);
    await addSystemLine(ctx, chatId, { type: 'left', actorId: caller.id, userIds: [caller.id] });
    await settleChat(ctx, chatId);
  });
}
