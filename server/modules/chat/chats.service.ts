import { sql, type Insertable } from 'kysely';
import type { BodyOf } from '@contract/kit/route';
import type { Chat } from '@contract/modules/chat/chat';
import { chatEvents } from '@contract/modules/chat/events';
import { chatLimits } from '@contract/modules/chat/limits';
import { canCreateGroups } from '@contract/modules/chat/options';
import { refuseChat } from '@contract/modules/chat/refusals';
import type { chatRoutes } from '@contract/modules/chat/routes';
import { emitTo } from '@server/core/announce';
import type { Caller } from '@server/core/caller';
import { lockCompany } from '@server/core/companies/companies.queries';
import { transact, type Context } from '@server/core/context';
import { requireReachable } from '@server/core/people/people.queries';
import { timestamp } from '@server/platform/clock';
import { uuidArray } from '@server/platform/database/conditions';
import type { Tables } from '@server/platform/database/tables';
import { lockChats, lockOwnChat, rightsIn, updateMembers } from './access';
import type { ChatRow } from './chat.tables';
import { getChat } from './chats.queries';
import { addSystemLine, joinChat } from './membership';
import { readChatOptions } from './options';
import { announceChat } from './publish';

export const insertChat = (ctx: Context, chat: Omit<Insertable<Tables['chats']>, 'lastMessageAt'>): Promise<ChatRow> =>
  ctx.db
    .insertInto('chats')
    .values({ ...chat, lastMessageAt: timestamp(ctx.clock) })
    .returningAll()
    .executeTakeFirstOrThrow();

export function requireRoomFor(memberCount: number): void {
  if (memberCount > chatLimits.groupMembers) throw refuseChat('chat-too-large', { max: chatLimits.groupMembers });
}

async function openDirectChat(ctx: Context, caller: Caller, otherId: string): Promise<string> {
  const { companyId } = caller;
  const pairIds = [caller.id, otherId].sort();
  const [existing] = await lockChats(ctx, companyId, sql`pair_ids = ${uuidArray(pairIds)}`);
  if (existing) {
    // A chat that the caller has deleted comes back only with the colleague.
    const restored = await updateMembers(ctx, existing.id, [caller.id])
      .set({ hiddenSeq: null })
      .where('hiddenSeq', '=', existing.lastSeq)
      .executeTakeFirst();
    if (restored.numUpdatedRows > 0) {
      await requireReachable(ctx, companyId, 'chat', pairIds);
      await announceChat(ctx, existing.id);
    }
    return existing.id;
  }

  await requireReachable(ctx, companyId, 'chat', pairIds);
  const chat = await insertChat(ctx, { companyId, type: 'direct', pairIds });
  await joinChat(ctx, chat, pairIds);
  await announceChat(ctx, chat.id);
  return chat.id;
}

async function createGroupChat(ctx: Context, caller: Caller, name: string, otherIds: string[]): Promise<string> {
  const { companyId } = caller;
  const memberIds = [caller.id, ...otherIds];
  if (!canCreateGroups(await readChatOptions(ctx, caller), caller)) throw refuseChat('group-creation-off');
  requireRoomFor(memberIds.length);
  await requireReachable(ctx, companyId, 'chat', memberIds);

  const chat = await insertChat(ctx, { companyId, type: 'group', name });
  await joinChat(ctx, chat, memberIds);
  await updateMembers(ctx, chat.id, [caller.id]).set({ isAdmin: true }).execute();
  await addSystemLine(ctx, chat.id, { type: 'created', actorId: caller.id, name });
  await announceChat(ctx, chat.id);
  return chat.id;
}

export function createChat(
  ctx: Context,
  caller: Caller,
  { memberIds, name }: BodyOf<typeof chatRoutes.create>,
): Promise<Chat> {
  const otherIds = memberIds.filter((id) => id !== caller.id);
  if (otherIds.length === 0) throw refuseChat('chat-needs-others').onField('memberIds');
  if (otherIds.length > 1 && !name) throw refuseChat('chat-needs-name').onField('name');

  return transact(ctx, async (ctx) => {
    // Nobody is deactivated between the check and their joining, and a pair that starts at once gets one chat.
    await lockCompany(ctx, caller.companyId);
    const chatId = name
      ? await createGroupChat(ctx, caller, name, otherIds)
      : await openDirectChat(ctx, caller, otherIds[0]!);
    return getChat(ctx, caller, chatId);
  });
}

/** Should the colleague return and write, the chat comes back without its old messages. */
export function deleteChatForCaller(ctx: Context, caller: Caller, chatId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const chat = await lockOwnChat(ctx, caller, chatId);
    if (!rightsIn(chat).canDelete) throw refuseChat('chat-not-deletable');
    const { lastSeq } = chat;
    await updateMembers(ctx, chatId, [caller.id])
      .set({ hiddenSeq: lastSeq, startSeq: lastSeq, joinedSeq: lastSeq, seenSeq: lastSeq, pinned: false, muted: false })
      .execute();
    emitTo(ctx, [caller.id], chatEvents.removed, { chatId });
  });
}

export function setPreferences(
  ctx: Context,
  caller: Caller,
  chatId: string,
  { pinned, muted }: BodyOf<typeof chatRoutes.setPreferences>,
): Promise<Chat> {
  return transact(ctx, async (ctx) => {
    await lockOwnChat(ctx, caller, chatId);
    await updateMembers(ctx, chatId, [caller.id])
      .set((eb) => ({ pinned: pinned ?? eb.ref('pinned'), muted: muted ?? eb.ref('muted') }))
      .execute();
    emitTo(ctx, [caller.id], chatEvents.changed, { chatId });
    return getChat(ctx, caller, chatId);
  });
}
