import { sql } from 'kysely';
import { z } from 'zod';
import type { Person } from '@contract/core/people';
import { idSchema, type Page, type PageQuery } from '@contract/kit/fields';
import { instantSchema } from '@contract/kit/instant';
import type { Chat } from '@contract/modules/chat/chat';
import { chatLimits } from '@contract/modules/chat/limits';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { personColumns } from '@server/core/people/people.queries';
import { decodeCursor, pageOf } from '@server/platform/database/paginate';
import { opaque, prepared } from '@server/platform/database/prepared';
import { chatColumns, readOnlyReason, rightsIn, selectOwnChats, type Member } from './access';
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

const selectChatRows = (ctx: Context, caller: Member) =>
  selectOwnChats(ctx, caller).select([
    ...chatColumns,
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
    sql<string[]>`coalesce(to_json(chats.pair_ids), ${memberIdsWhere("state = 'active'")})`.as('memberIds'),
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

async function toChats(ctx: Context, caller: Caller, rows: Row[]): Promise<Chat[]> {
  const written = rows.filter(({ lastSeq, startSeq }) => lastSeq > startSeq);
  const lastMessages = await selectLastMessages(ctx, {
    chatIds: written.map(({ id }) => id),
    seqs: written.map(({ lastSeq }) => lastSeq),
  });
  const lastByChat = new Map(lastMessages.map((stored) => [stored.chatId, stored]));

  return rows.map((row) => {
    const last = lastByChat.get(row.id);
    return Object.assign(row, rightsIn(row), {
      title: row.counterpart?.displayName ?? row.name!,
      photoKey: row.counterpart?.photoKey ?? row.photoKey,
      lastMessage: last ? toMessage(last, { userId: caller.id, startSeq: row.startSeq }) : null,
    });
  });
}

const selectChatsBefore = prepared(
  (ctx: Context, { time, chatId, count, ...caller }: Member & { time: string; chatId: string; count: number }) =>
    selectChatRows(ctx, caller)
      .where(sql<boolean>`(chats.last_message_at, chats.id) < (${opaque(time, 'timestamptz')}, ${chatId})`)
      .orderBy(sql`chats.last_message_at desc, chats.id desc`)
      .limit(opaque(count, 'integer')),
);

const positionSchema = z.tuple([instantSchema, idSchema]);

export async function listChats(ctx: Context, caller: Caller, { limit, cursor }: PageQuery): Promise<Page<Chat>> {
  const { id, companyId } = caller;
  const [time, chatId] = cursor ? decodeCursor(cursor, positionSchema) : ['infinity', id];
  const rows = await selectChatsBefore(ctx, { id, companyId, time, chatId, count: limit + 1 });
  const { items, nextCursor } = pageOf(rows, limit, (last) => [last.lastMessageAt, last.id]);
  return { items: await toChats(ctx, caller, items), nextCursor };
}

const selectChat = prepared((ctx: Context, { chatId, ...caller }: Member & { chatId: string }) =>
  selectChatRows(ctx, caller).where('me.chatId', '=', chatId),
);

export async function getChat(ctx: Context, caller: Caller, chatId: string): Promise<Chat> {
  const [row] = await selectChat(ctx, { id: caller.id, companyId: caller.companyId, chatId });
  return (await toChats(ctx, caller, [found(row)]))[0]!;
}
