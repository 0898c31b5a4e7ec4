import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { chatEvents } from '@contract/modules/chat/events';
import { chatLimits } from '@contract/modules/chat/limits';
import type { SystemLine } from '@contract/modules/chat/message';
import { emitTo } from '@server/core/announce';
import type { Context } from '@server/core/context';
import { days, timestamp } from '@server/platform/clock';
import { uuidArray } from '@server/platform/database/conditions';
import { updateMembers } from './access';
import type { ChatRow } from './chat.tables';
import { announceChat, publishMessages, raiseTicks } from './publish';

// Everything here runs in a transaction that holds the chat's lock.

type Line = Pick<SystemLine, 'type' | 'actorId' | 'name'> & { userIds?: readonly string[] };

export async function addSystemLine(ctx: Context, chatId: string, { userIds = [], ...line }: Line): Promise<void> {
  const { companyId, seq, rev, createdAt } = await ctx.db
    .updateTable('chats')
    .set({
      lastSeq: sql`last_seq + 1`,
      rev: sql`rev + 1`,
      lastMessageAt: sql`greatest(last_message_at, ${timestamp(ctx.clock)})`,
    })
    .where('id', '=', chatId)
    .returning(['companyId', 'lastSeq as seq', 'rev', 'lastMessageAt as createdAt'])
    .executeTakeFirstOrThrow();

  const id = randomUUID();
  const system = { ...line, userIds: userIds.slice(0, chatLimits.namesInSystemLine), userCount: userIds.length };
  const details = JSON.stringify({ system });
  await ctx.db
    .insertInto('chatMessages')
    .values({ id, clientId: id, companyId, chatId, seq, rev, createdAt, kind: 'system', details })
    .execute();
  await publishMessages(ctx, chatEvents.messageNew, { chatId, afterRev: rev - 1 });
}

const raiseMembersVersion = (ctx: Context, chatId: string) =>
  sql`update chats set members_version = members_version + 1 where id = ${chatId}`.execute(ctx.db);

/** Newcomers count from the next message on, and see from there, or a team chat's last days too. */
export async function joinChat(ctx: Context, chat: ChatRow, userIds: readonly string[]): Promise<void> {
  const startSeq =
    chat.historyDays === 0
      ? sql`chats.last_seq`
      : sql`coalesce((
          select seq from chat_messages
          where chat_id = ${chat.id} and created_at < ${timestamp(ctx.clock, -days(chat.historyDays))}
          order by seq desc limit 1), 0)`;
  await sql`
    insert into chat_members (chat_id, user_id, company_id, joined_at, start_seq, joined_seq, seen_seq)
    select chats.id, user_id, chats.company_id, ${timestamp(ctx.clock)}::timestamptz, ${startSeq}, last_seq, last_seq
    from chats, unnest(${uuidArray(userIds)}) user_id
    where chats.id = ${chat.id}
    on conflict (chat_id, user_id) do update
    set state = 'active', joined_at = excluded.joined_at, start_seq = excluded.start_seq,
      joined_seq = excluded.joined_seq, seen_seq = excluded.seen_seq`.execute(ctx.db);
  await raiseMembersVersion(ctx, chat.id);
}

export async function leaveChat(ctx: Context, chatId: string, userIds: readonly string[]): Promise<void> {
  const left = await updateMembers(ctx, chatId, userIds)
    .set({ state: 'left', isAdmin: false, pinned: false, muted: false })
    .returning('userId')
    .execute();
  await raiseMembersVersion(ctx, chatId);
  emitTo(
    ctx,
    left.map(({ userId }) => userId),
    chatEvents.removed,
    { chatId },
  );
}

/** In each of these groups that has no admin left, the longest-standing member takes over. */
export async function ensureAdmins(ctx: Context, chatIds: readonly string[]): Promise<void> {
  const { rows } = await sql<{ chatId: string; userId: string }>`
    update chat_members member set is_admin = true
    from chats, lateral (
      select user_id, is_admin from chat_members where chat_id = chats.id and state = 'active'
      order by is_admin desc, joined_at, user_id limit 1) heir
    where chats.id = any(${uuidArray(chatIds)}) and chats.type = 'group' and chats.team_group_id is null
      and not heir.is_admin and member.chat_id = chats.id and member.user_id = heir.user_id
    returning member.chat_id, member.user_id`.execute(ctx.db);
  for (const { chatId, userId } of rows)
    await addSystemLine(ctx, chatId, { type: 'admin-granted', actorId: null, userIds: [userId] });
}

/** What follows when members have gone. */
export async function settleChat(ctx: Context, chatId: string): Promise<void> {
  await ensureAdmins(ctx, [chatId]);
  await raiseTicks(ctx, [chatId]);
  await announceChat(ctx, chatId);
}

export async function setAdmins(
  ctx: Context,
  chatId: string,
  userIds: readonly string[],
  { isAdmin, actorId }: { isAdmin: boolean; actorId: string | null },
): Promise<void> {
  const changed = await updateMembers(ctx, chatId, userIds)
    .set({ isAdmin })
    .where('isAdmin', '!=', isAdmin)
    .returning('userId')
    .execute();
  if (changed.length === 0) return;
  const type = isAdmin ? 'admin-granted' : 'admin-revoked';
  await addSystemLine(ctx, chatId, { type, actorId, userIds: changed.map(({ userId }) => userId) });
}

/** Writes what differs from `chat`, each change with its line. */
export async function changeSettings(
  ctx: Context,
  chat: ChatRow,
  actorId: string | null,
  changes: Partial<Pick<ChatRow, 'name' | 'photoKey' | 'onlyAdminsWrite'>>,
): Promise<void> {
  const { name = chat.name, photoKey = chat.photoKey, onlyAdminsWrite = chat.onlyAdminsWrite } = changes;
  await ctx.db.updateTable('chats').set({ name, photoKey, onlyAdminsWrite }).where('id', '=', chat.id).execute();
  if (name !== chat.name) await addSystemLine(ctx, chat.id, { type: 'renamed', actorId, name: name! });
  if (photoKey !== chat.photoKey)
    await addSystemLine(ctx, chat.id, { type: photoKey ? 'photo-changed' : 'photo-removed', actorId });
  if (onlyAdminsWrite !== chat.onlyAdminsWrite)
    await addSystemLine(ctx, chat.id, { type: onlyAdminsWrite ? 'only-admins-write' : 'everyone-writes', actorId });
}
