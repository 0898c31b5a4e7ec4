import { sql, type Expression, type SqlBool } from 'kysely';
import type { Chat } from '@contract/modules/chat/chat';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { isAnyOf } from '@server/platform/database/conditions';
import { prepared } from '@server/platform/database/prepared';
import type { ChatRow } from './chat.tables';

export const mediaKinds = { message: 'chat-message', photo: 'chat-photo' };

export type Member = Pick<Caller, 'id' | 'companyId'>;
export type MemberInSql = Record<keyof Member, string | Expression<string>>;

/** The one access rule: the caller's `chats`, each with their membership as `me`. */
export const selectOwnChats = (ctx: Context, caller: MemberInSql) =>
  ctx.db
    .selectFrom('chatMembers as me')
    .innerJoin('chats', 'chats.id', 'me.chatId')
    .where('me.companyId', '=', caller.companyId)
    .where('me.userId', '=', caller.id)
    .where('me.state', '=', 'active')
    .where(sql<SqlBool>`me.hidden_seq is distinct from chats.last_seq`);

/** By name, since a prepared `*` would fail on a running node once a migration adds a column. */
export const chatColumns = [
  'chats.id',
  'chats.type',
  'chats.name',
  'chats.photoKey',
  'chats.closedReason',
  'chats.onlyAdminsWrite',
  'chats.teamGroupId',
  'chats.lastSeq',
  'chats.rev',
  'chats.membersVersion',
  'chats.lastMessageAt',
] as const;

export const readOnlyReason = sql<Chat['readOnlyReason']>`chat_read_only_reason(chats, me)`.as('readOnlyReason');

const selectOpenChat = prepared((ctx: Context, { chatId, ...caller }: Member & { chatId: string }) =>
  selectOwnChats(ctx, caller)
    .select([...chatColumns, 'chats.companyId', 'chats.pairIds', 'chats.historyDays', 'chats.indexedSeq'])
    .select(['me.isAdmin', 'me.startSeq', readOnlyReason])
    .where('me.chatId', '=', chatId),
);

/** A chat with the caller's standing in it. */
export const openChat = async (ctx: Context, { id, companyId }: Caller, chatId: string) =>
  found((await selectOpenChat(ctx, { id, companyId, chatId }))[0]);
export type OpenChat = Awaited<ReturnType<typeof openChat>>;

/**
 * Every write to a chat holds its lock. Against deadlocks, a transaction takes the company's lock first if it
 * needs that too, and all of its chats at once.
 */
export function lockChats(ctx: Context, companyId: string, which: Expression<SqlBool>): Promise<ChatRow[]> {
  return ctx.db
    .selectFrom('chats')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(which)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Reads after locking, so that the caller's standing cannot change before the transaction ends. */
export async function lockOwnChat(ctx: Context, caller: Caller, chatId: string): Promise<OpenChat> {
  await lockChats(ctx, caller.companyId, isAnyOf('id', [chatId]));
  return openChat(ctx, caller, chatId);
}

export function rightsIn(chat: Pick<OpenChat, 'type' | 'closedReason' | 'teamGroupId' | 'isAdmin'>) {
  const isFreeGroup = chat.type === 'group' && chat.teamGroupId === null;
  return {
    canDelete: chat.closedReason === 'former-colleague',
    canLeave: isFreeGroup,
    canManage: chat.isAdmin,
    canChangeMembers: chat.isAdmin && isFreeGroup,
  };
}

export const selectActiveMembers = (ctx: Context, chatId: string) =>
  ctx.db.selectFrom('chatMembers').where('chatId', '=', chatId).where('state', '=', 'active');

export async function activeMemberIds(ctx: Context, chatId: string): Promise<string[]> {
  return (await selectActiveMembers(ctx, chatId).select('userId').execute()).map(({ userId }) => userId);
}

export const updateMembers = (ctx: Context, chatId: string, userIds: readonly string[]) =>
  ctx.db.updateTable('chatMembers').where('chatId', '=', chatId).where(isAnyOf('userId', userIds));

export async function maySeeAnyChat(ctx: Context, caller: Caller, chatIds: string[]): Promise<boolean> {
  const chats = selectOwnChats(ctx, caller).select('chats.id').where(isAnyOf('me.chatId', chatIds));
  return (await chats.executeTakeFirst()) !== undefined;
}

export async function maySeeAnyMessageFile(ctx: Context, caller: Caller, messageIds: string[]): Promise<boolean> {
  const messages = selectOwnChats(ctx, caller)
    .innerJoin('chatMessages as m', (join) =>
      join.onRef('m.chatId', '=', 'me.chatId').onRef('m.seq', '>', 'me.startSeq'),
    )
    .select('m.id')
    .where(isAnyOf('m.id', messageIds))
    .where('m.mediaKey', 'is not', null);
  return (await messages.executeTakeFirst()) !== undefined;
}
