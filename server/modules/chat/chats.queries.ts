import { sql } from 'kysely';
import { z } from 'zod';
import type { Person } from '@contract/core/people';
import { idSchema, type Page } from '@contract/kit/fields';
import { instantSchema } from '@contract/kit/instant';
import type { QueryOf } from '@contract/kit/route';
import type { Chat } from '@contract/modules/chat/chat';
import { chatLimits } from '@contract/modules/chat/limits';
import type { chatRoutes } from '@contract/modules/chat/routes';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { personColumns } from '@server/core/people/people.queries';
import { batched } from '@server/platform/batched';
import { decodeCursor, pageOf } from '@server/platform/database/paginate';
import { opaque, prepared } from '@server/platform/database/prepared';
import { chatColumns, readOnlyReason, rightsIn, selectOwnChats, type Member, type MemberInSql } from './access';
import { selectMessages, toMessage } from './message-view';

/** The ids of the members of `chats` that meet an SQL condition, the longest-standing first. JSON parses fastest. */
export const memberIdsWhere = (condition: string) =>
  sql<string[]>`to_json(array(
    select user_id from chat_members where chat_id = chats.id and ${sql.raw(condition)} order by joined_at, user_id))`;

/** The other person of a direct chat, for `selectOwnChats`. */
export const counterpartId = sql<string | null>`(array_remove(chats.pair_ids, me.user_id))[1]`;

const counterpart = sql<Person | null>`(
  select json_build_object(${sql.join(personColumns.flatMap((column) => [sql.lit(column.split('.')[1]), sql.ref(column)]))})
  from users where id = ${counterpartId})`;

const selectChatRows = (ctx: Context, caller: MemberInSql) =>
  selectOwnChats(ctx, caller).select([
    ...chatColumns,
    'me.userId',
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
    counterpart.as('counterpart'),
    sql<string[] | null>`to_json(chats.pair_ids)`.as('pairIds'),
    memberIdsWhere("chats.type = 'group' and state = 'active' and is_admin").as('adminIds'),
    memberIdsWhere("chats.type = 'direct' and hidden_seq = chats.last_seq").as('hiddenFor'),
    sql<number>`case when me.seen_seq < chats.last_seq
        then chat_unread_count(chats, me, ${sql.lit(chatLimits.unreadCount)}) else 0 end`.as('unreadCount'),
  ]);
type Row = Awaited<ReturnType<ReturnType<typeof selectChatRows>['execute']>>[number];

const selectLastMessages = prepared((ctx: Context, { chatIds, seqs }: { chatIds: string[]; seqs: number[] }) =>
  selectMessages(ctx).where(
    sql<boolean>`(m.chat_id, m.seq) in (select * from unnest(${opaque(chatIds, 'uuid[]')}, ${opaque(seqs, 'integer[]')}))`,
  ),
);

const selectMemberIds = prepared((ctx: Context, { chatIds }: { chatIds: string[] }) =>
  ctx.db
    .selectFrom('chats')
    .select(['id', memberIdsWhere("state = 'active'").as('memberIds')])
    .where(sql<boolean>`id = any(${opaque(chatIds, 'uuid[]')})`),
);

/** Reads what members share once. Their rows can be of different moments, so each gets its own last message. */
async function toChats(ctx: Context, rows: Row[], withMembers = true): Promise<Chat[]> {
  const distinct = [...new Map(rows.map((row) => [row.id + row.lastSeq, row])).values()];
  const groupIds = distinct.filter(({ pairIds }) => !pairIds).map(({ id }) => id);
  const [lastMessages, groups] = await Promise.all([
    selectLastMessages(ctx, { chatIds: distinct.map(({ id }) => id), seqs: distinct.map(({ lastSeq }) => lastSeq) }),
    withMembers && groupIds.length > 0 ? selectMemberIds(ctx, { chatIds: groupIds }) : [],
  ]);
  const messagesByPlace = new Map(lastMessages.map((stored) => [stored.chatId + stored.seq, stored]));
  const membersByChat = new Map(groups.map(({ id, memberIds }) => [id, memberIds]));

  return rows.map((row) => {
    const last = row.lastSeq > row.startSeq && messagesByPlace.get(row.id + row.lastSeq);
    return Object.assign(row, rightsIn(row), {
      title: row.counterpart?.displayName ?? row.name!,
      photoKey: row.counterpart?.photoKey ?? row.photoKey,
      memberIds: row.pairIds ?? membersByChat.get(row.id) ?? [],
      lastMessage: last ? toMessage(last, row) : null,
    });
  });
}

/** A member's `count` chats before a position. */
type Wish = Member & { time: string; chatId: string; count: number };

const selectWishedChats = prepared((ctx: Context, { wishes }: { wishes: string }) => {
  const chats = selectChatRows(ctx, { id: sql.ref('wish.id'), companyId: sql.raw('wish."companyId"') })
    .where(sql<boolean>`(chats.last_message_at, chats.id) < (wish.time, wish."chatId")`)
    .orderBy(sql`chats.last_message_at desc, chats.id desc`)
    .limit(sql<number>`wish.count`);
  return sql<Row & { turn: number }>`
    select wish.ordinality::integer as turn, listed.*
    from rows from (json_to_recordset(${wishes}::text::json)
      as (id uuid, "companyId" uuid, time timestamptz, "chatId" uuid, count integer)) with ordinality wish
    cross join lateral ${chats} listed
    order by turn, listed.last_message_at desc, listed.id desc`;
});

// Everyone asks at once after a restart.
const listLookUp = (withMembers: boolean) => (ctx: Context) =>
  batched(async (wishes: Wish[]) => {
    const rows = await selectWishedChats(ctx, { wishes: JSON.stringify(wishes) });
    const lists = new Map(wishes.map((wish) => [wish, [] as Chat[]]));
    for (const [index, chat] of (await toChats(ctx, rows, withMembers)).entries())
      lists.get(wishes[rows[index]!.turn - 1]!)!.push(chat);
    return lists;
  });
const [createFullLookUp, createBriefLookUp] = [listLookUp(true), listLookUp(false)];

const positionSchema = z.tuple([instantSchema, idSchema]);

export async function listChats(
  ctx: Context,
  caller: Caller,
  { limit, cursor, members }: QueryOf<typeof chatRoutes.list>,
): Promise<Page<Chat>> {
  const { id, companyId } = caller;
  const [time, chatId] = cursor ? decodeCursor(cursor, positionSchema) : ['infinity', id];
  const lookUp = ctx.instance(members ? createFullLookUp : createBriefLookUp);
  const chats = await lookUp({ id, companyId, time, chatId, count: limit + 1 });
  return pageOf(chats!, limit, (last) => [last.lastMessageAt, last.id]);
}

const selectChat = prepared((ctx: Context, { chatId, ...caller }: Member & { chatId: string }) =>
  selectChatRows(ctx, caller).where('me.chatId', '=', chatId),
);

// All members of a group ask for it at once when it changes.
const createChatLookUp = (ctx: Context) =>
  batched(async (rows: Row[]) => new Map((await toChats(ctx, rows)).map((chat, index) => [rows[index]!, chat])));

export async function getChat(ctx: Context, caller: Caller, chatId: string): Promise<Chat> {
  const row = found((await selectChat(ctx, { id: caller.id, companyId: caller.companyId, chatId }))[0]);
  return (ctx.db.isTransaction ? (await toChats(ctx, [row]))[0] : await ctx.instance(createChatLookUp)(row))!;
}
