/**
 * Search reads only the caller's own chats, so its cost does not grow with the company. Each full block of a chat's
 * messages gets a list of its distinct words, behind the send path, and a search skips the blocks without a hit.
 * What is not in a block yet is read directly, so a message is found at once and a crash loses nothing.
 */
import { sql } from 'kysely';
import { foldText } from '@contract/rules/matcher';
import { transact, type Context } from '@server/core/context';
import { isAnyOf } from '@server/platform/database/conditions';
import { lockChats } from './access';
import type { ChatRow } from './chat.tables';

export const indexEveryMs = 5_000;
const blockSize = 128;
// Short enough not to hold up the chat, or on the embedded database, everyone.
const blocksPerTransaction = 4;

export const searchTextOf = (text: string): string => foldText(text).replace(/[^\S ]/g, ' ');

async function writeBlocks(ctx: Context, chat: ChatRow, afterSeq: number, lastSeq: number): Promise<void> {
  const size = sql.lit(blockSize);
  await sql`
    insert into chat_search_blocks (chat_id, company_id, after_seq, last_seq, words)
    select ${chat.id}::uuid, ${chat.companyId}::uuid, after_seq, after_seq + ${size}, array_to_string(array(
      select distinct unnest(string_to_array(search_text collate "C", ' ')) from chat_messages
      where chat_id = ${chat.id} and seq > after_seq and seq <= after_seq + ${size}), ' ')
    from generate_series(${afterSeq}::integer, ${lastSeq - 1}::integer, ${size}) after_seq
    on conflict (chat_id, after_seq) do update set words = excluded.words`.execute(ctx.db);
}

/** After a text changed or went, under the chat's lock. */
export async function reindexMessage(ctx: Context, chat: ChatRow, seq: number): Promise<void> {
  if (seq <= chat.indexedSeq) await writeBlocks(ctx, chat, seq - 1 - ((seq - 1) % blockSize), seq);
}

/** Returns whether the chat has more full blocks. */
function indexNextBlocks(ctx: Context, companyId: string, chatId: string): Promise<boolean> {
  return transact(ctx, async (ctx) => {
    const chat = (await lockChats(ctx, companyId, isAnyOf('id', [chatId])))[0]!;
    const fullUpTo = chat.lastSeq - (chat.lastSeq % blockSize);
    const indexedSeq = Math.min(fullUpTo, chat.indexedSeq + blocksPerTransaction * blockSize);
    await writeBlocks(ctx, chat, chat.indexedSeq, indexedSeq);
    await ctx.db.updateTable('chats').set({ indexedSeq }).where('id', '=', chatId).execute();
    return indexedSeq < fullUpTo;
  });
}

export async function indexFullBlocks(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('chats')
    .select(['id', 'companyId'])
    .where(sql<boolean>`last_seq - indexed_seq >= ${sql.lit(blockSize)}`)
    .execute();
  for (const { id, companyId } of due) while (await indexNextBlocks(ctx, companyId, id));
}
