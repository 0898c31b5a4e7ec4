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
import { decodeCursor, mapPage, pageOf } from '@server/platform/database/paginate';
import { openChat, selectOwnChats } from './access';
import { counterpartId } from './chats.queries';
import { toMessage } from './message-view';
import { selectVisibleMessages, viewerIn } from './messages.queries';
import { blockSize } from './search-index';
import { bitsNeededFor } from './search-signature';

type SearchQuery = PageQuery & { q: string };

interface Hit {
  id: string;
  chatId: string;
  seq: number;
  createdAt: string;
  text: string;
}

const hitColumns = sql`m.id, m.chat_id, m.seq, m.created_at, m.text`;

const positionSchema = z.tuple([instantSchema, idSchema, seqSchema]);

/** The newest hits of each chat, merged. Within a chat, time never falls as `seq` rises. */
async function findHits(ctx: Context, caller: Caller, { q, limit, cursor }: SearchQuery, chatId?: string) {
  const position = cursor && decodeCursor(cursor, positionSchema);
  const isOlder = position ? sql`(m.created_at, m.chat_id, m.seq) < (${sql.join(position)})` : sql`true`;
  const mayHaveHit = sql.join(
    [sql`true`, ...bitsNeededFor(q).map((bit) => sql`get_bit(signature, ${sql.lit(bit)}) = 1`)],
    sql` and `,
  );
  // Each `offset 0` keeps the planner to this order, in which it stops reading once it has enough.
  const hitsOfChat = sql<Hit>`((
      select ${hitColumns} from chat_messages m
      where m.chat_id = chats.id and m.seq > greatest(chats.indexed_seq, me.start_seq)
        and m.search_text <> '' and ${matchesWords('m.searchText', q)} and ${isOlder}
      order by m.seq desc limit ${limit + 1}
    ) union all (
      select m.* from (
        select after_seq, lines from chat_search_blocks
        where chat_id = chats.id and after_seq > me.start_seq - ${sql.lit(blockSize)} and ${mayHaveHit}
        order by after_seq desc offset 0) block
      cross join lateral string_to_table(block.lines, chr(10)) with ordinality line (text, number)
      cross join lateral (
        select ${hitColumns} from chat_messages m
        where m.chat_id = chats.id and m.seq = block.after_seq + line.number::integer offset 0) m
      where line.text <> '' and ${matchesWords('line.text', q)} and m.seq > me.start_seq and ${isOlder}
      order by block.after_seq desc fetch first ${sql.lit(limit + 1)} rows with ties))`;

  const rows = await selectOwnChats(ctx, caller)
    .crossJoinLateral(hitsOfChat.as('hit'))
    .selectAll('hit')
    .select(sql<string>`coalesce(chats.name, (select display_name from users where id = ${counterpartId}))`.as('title'))
    .$if(chatId !== undefined, (query) => query.where('me.chatId', '=', chatId!))
    .orderBy(sql`hit.created_at desc, hit.chat_id desc, hit.seq desc`)
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, (last) => [last.createdAt, last.chatId, last.seq]);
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
