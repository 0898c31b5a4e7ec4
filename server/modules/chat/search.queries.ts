import { sql } from 'kysely';
import { z } from 'zod';
import type { SearchHit } from '@contract/core/search';
import { idSchema, type Page, type PageQuery } from '@contract/kit/fields';
import { instantSchema } from '@contract/kit/instant';
import { seqSchema, type Message } from '@contract/modules/chat/message';
import { snippetOf } from '@contract/rules/matcher';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { matchesWords } from '@server/platform/database/conditions';
import { decodeCursor, encodeCursor, mapPage } from '@server/platform/database/paginate';
import { openChat, selectOwnChats } from './access';
import { counterpartId } from './chats.queries';
import { toMessage } from './message-view';
import { selectVisibleMessages, viewerIn } from './messages.queries';

type SearchQuery = PageQuery & { q: string };

interface Hit {
  id: string;
  chatId: string;
  seq: number;
  createdAt: string;
  text: string;
}

const positionSchema = z.tuple([instantSchema, idSchema, seqSchema]);

/** The newest hits of each chat, merged. Within a chat, time never falls as `seq` rises. */
async function findHits(ctx: Context, caller: Caller, { q, limit, cursor }: SearchQuery, chatId?: string) {
  const position = cursor && decodeCursor(cursor, positionSchema);
  const isOlder = position ? sql`(m.created_at, m.chat_id, m.seq) < (${sql.join(position)})` : sql`true`;
  // Without `offset 0`, the planner may match the words of every chat's blocks before it looks whose they are.
  const hitsOfChat = sql<Hit>`(
    select hit.* from (
      select after_seq, last_seq
      from (select * from chat_search_blocks where chat_id = chats.id and last_seq > me.start_seq offset 0) own
      where ${matchesWords('words', q)}
      union all select chats.indexed_seq, chats.last_seq
      order by 1 desc) block
    cross join lateral (
      select m.id, m.chat_id, m.seq, m.created_at, m.text from chat_messages m
      where m.chat_id = chats.id and m.seq > greatest(block.after_seq, me.start_seq) and m.seq <= block.last_seq
        and m.search_text is not null and ${matchesWords('m.searchText', q)} and ${isOlder}
      order by m.seq desc limit ${limit + 1}) hit
    order by block.after_seq desc, hit.seq desc limit ${limit + 1})`;

  const rows = await selectOwnChats(ctx, caller)
    .crossJoinLateral(hitsOfChat.as('hit'))
    .selectAll('hit')
    .select(sql<string>`coalesce(chats.name, (select display_name from users where id = ${counterpartId}))`.as('title'))
    .$if(chatId !== undefined, (query) => query.where('me.chatId', '=', chatId!))
    .orderBy(sql`hit.created_at desc, hit.chat_id desc, hit.seq desc`)
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? encodeCursor([last.createdAt, last.chatId, last.seq]) : null,
  };
}

export async function searchAllChats(
  ctx: Context,
  caller: Caller,
  query: SearchQuery,
): Promise<Page<Omit<SearchHit, 'module'>>> {
  return mapPage(await findHits(ctx, caller, query), ({ id, title, text, chatId, seq, createdAt }) => ({
    id,
    title,
    snippet: snippetOf(text, query.q),
    place: { chatId, seq, createdAt },
  }));
}

export async function searchChat(
  ctx: Context,
  caller: Caller,
  chatId: string,
  query: SearchQuery,
): Promise<Page<Message>> {
  const chat = await openChat(ctx, caller, chatId);
  const { items, nextCursor } = await findHits(ctx, caller, query, chatId);
  const rows = await selectVisibleMessages(ctx, chat)
    .where(sql<boolean>`m.seq = any(${items.map(({ seq }) => seq)}::integer[])`)
    .orderBy('m.seq', 'desc')
    .execute();
  return { items: rows.map((stored) => toMessage(stored, viewerIn(chat, caller))), nextCursor };
}
