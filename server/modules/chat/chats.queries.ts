import { sql } from 'kysely';
import type { Person } from '@contract/core/people';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { Chat } from '@contract/modules/chat/chat';
import { chatLimits } from '@contract/modules/chat/limits';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { lookUpPeople } from '@server/core/people/people.queries';
import { uuidArray } from '@server/platform/database/conditions';
import { paginate } from '@server/platform/database/paginate';
import { readOnlyReason, rightsIn, selectOwnChats } from './access';
import { selectMessages, toMessage } from './message-view';

/** The ids of the members of `chats` that meet an SQL condition, the longest-standing first. JSON parses fastest. */
export const memberIdsWhere = (condition: string) =>
  sql<string[]>`to_json(array(
    select user_id from chat_members where chat_id = chats.id and ${sql.raw(condition)} order by joined_at, user_id))`;

/** The other person of a direct chat, for `selectOwnChats`. */
export const counterpartId = sql<string | null>`(array_remove(chats.pair_ids, me.user_id))[1]`;

const selectChatRows = (ctx: Context, caller: Caller) =>
  selectOwnChats(ctx, caller)
    .selectAll('chats')
    .select([
      'me.isAdmin',
      'me.startSeq',
      'me.playedRev',
      'me.deliveredTickSeq as deliveredSeq',
      'me.readTickSeq as readSeq',
      'me.deliveredSeq as receivedSeq',
      'me.seenSeq',
      'me.pinned',
      'me.muted',
      readOnlyReason,
      counterpartId.as('counterpartId'),
      sql<string[]>`coalesce(to_json(chats.pair_ids), ${memberIdsWhere("state = 'active'")})`.as('memberIds'),
      memberIdsWhere("chats.type = 'group' and state = 'active' and is_admin").as('adminIds'),
      memberIdsWhere("chats.type = 'direct' and hidden_seq = chats.last_seq").as('hiddenFor'),
      sql<number>`case when me.seen_seq < chats.last_seq
        then chat_unread_count(chats, me, ${sql.lit(chatLimits.unreadCount)}) else 0 end`.as('unreadCount'),
    ]);
type Row = Awaited<ReturnType<ReturnType<typeof selectChatRows>['execute']>>[number];

async function toChats(ctx: Context, caller: Caller, rows: Row[]): Promise<Chat[]> {
  const counterpartIds = rows.flatMap((row) => row.counterpartId ?? []);
  const people = counterpartIds.length > 0 ? await lookUpPeople(ctx, caller.companyId, counterpartIds) : [];
  const peopleById = new Map<string | null, Person>(people.map((person) => [person.id, person]));

  const written = rows.filter(({ lastSeq, startSeq }) => lastSeq > startSeq);
  const places = sql`select * from unnest(${uuidArray(written.map(({ id }) => id))}, ${written.map(({ lastSeq }) => lastSeq)}::integer[])`;
  const lastMessages = await selectMessages(ctx)
    .where(sql<boolean>`(m.chat_id, m.seq) in (${places})`)
    .execute();
  const lastByChat = new Map(lastMessages.map((stored) => [stored.chatId, stored]));

  return rows.map((row) => {
    const counterpart = peopleById.get(row.counterpartId) ?? null;
    const last = lastByChat.get(row.id);
    return {
      ...row,
      ...rightsIn(row),
      counterpart,
      title: counterpart?.displayName ?? row.name!,
      photoKey: counterpart?.photoKey ?? row.photoKey,
      lastMessage: last ? toMessage(last, { userId: caller.id, startSeq: row.startSeq }) : null,
    };
  });
}

export async function listChats(ctx: Context, caller: Caller, query: PageQuery): Promise<Page<Chat>> {
  const newestFirst = { by: ['chats.lastMessageAt', 'chats.id'], direction: 'desc' as const };
  const { items, nextCursor } = await paginate(selectChatRows(ctx, caller), newestFirst, query);
  return { items: await toChats(ctx, caller, items), nextCursor };
}

export async function getChat(ctx: Context, caller: Caller, chatId: string): Promise<Chat> {
  const row = found(await selectChatRows(ctx, caller).where('me.chatId', '=', chatId).executeTakeFirst());
  return (await toChats(ctx, caller, [row]))[0]!;
}
