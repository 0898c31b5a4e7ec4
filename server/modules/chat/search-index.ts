/**
 * Search reads only the caller's own chats, so its cost does not grow with the company. A chat's messages lie scattered
 * on the disk, so each full block of them is copied into one row, behind the send path, with a signature by which a
 * search skips it. What is not in a block yet is read directly, so a message is found at once and a crash loses nothing.
 */
import { sql, type RawBuilder } from 'kysely';
import { foldText } from '@contract/rules/matcher';
import type { Context } from '@server/core/context';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { listIds } from '@server/platform/database/list-ids';
import { restAfter } from '@server/platform/database/rest-after';
import type { ChatRow } from './chat.tables';
import { signatureOf } from './search-signature';

export const indexEveryMs = 5_000;
export const blockSize = 32;
// Few enough not to hold up everyone on the embedded database.
const blocksPerStep = 16;

export const searchTextOf = (text: string): string => foldText(text).replace(/[^\S ]/g, ' ');

const hasFullBlock = sql<boolean>`last_seq - indexed_seq >= ${sql.lit(blockSize)}`;

/** Rises with an edit or a deletion, and stays when a message is added. */
const changeCount = sql<number>`rev - last_seq`;

const linesAfter = (seq: RawBuilder<number>) => sql<string>`array_to_string(array(
  select search_text from chat_messages
  where chat_id = chats.id and seq > ${seq} and seq <= ${seq} + ${sql.lit(blockSize)}
  order by seq), chr(10), '')`;

/** After a text changed or went, under the chat's lock. */
export async function reindexMessage(ctx: Context, { id, indexedSeq }: ChatRow, seq: number): Promise<void> {
  if (seq > indexedSeq) return;
  const afterSeq = seq - 1 - ((seq - 1) % blockSize);
  const { lines } = await ctx.db
    .selectFrom('chats')
    .select(linesAfter(sql`${afterSeq}::integer`).as('lines'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await ctx.db
    .updateTable('chatSearchBlocks')
    .set({ lines, signature: signatureOf(lines) })
    .where('chatId', '=', id)
    .where('afterSeq', '=', afterSeq)
    .execute();
}

type Block = Pick<ChatRow, 'id' | 'indexedSeq'> & { changeCount: number; lines: string };

/** Takes no lock: while this thread is busy, one that is held across statements stops the group commit for long. */
export const readNextBlocks = (ctx: Context, chatIds: string[]): Promise<Block[]> =>
  ctx.db
    .selectFrom('chats')
    .select(['id', 'indexedSeq', changeCount.as('changeCount'), linesAfter(sql`indexed_seq`).as('lines')])
    .where(isAnyOf('id', chatIds))
    .where(hasFullBlock)
    .execute();

/** Leaves out the blocks whose chat has changed since they were read. Returns the chats that have another full one. */
export async function storeBlocks(ctx: Context, blocks: Block[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with unchanged as materialized (
      select block.*, company_id
      from unnest(
        ${uuidArray(blocks.map((block) => block.id))},
        ${blocks.map((block) => block.indexedSeq)}::integer[],
        ${blocks.map((block) => block.changeCount)}::integer[],
        ${blocks.map((block) => block.lines)}::text[],
        ${blocks.map((block) => signatureOf(block.lines))}::bytea[]
      ) block (chat_id, after_seq, change_count, lines, signature)
      join chats on id = chat_id and indexed_seq = after_seq and ${changeCount} = change_count
      order by id for no key update of chats
    ), stored as (
      insert into chat_search_blocks (chat_id, company_id, after_seq, lines, signature)
      select chat_id, company_id, after_seq, lines, signature from unchanged
    ), moved as (
      update chats set indexed_seq = after_seq + ${sql.lit(blockSize)} from unchanged where id = chat_id
      returning id, ${hasFullBlock} as has_more
    )
    select id from moved where has_more`.execute(ctx.db);
  return rows.map(({ id }) => id);
}

export async function indexFullBlocks(ctx: Context): Promise<void> {
  const dueIds = await listIds(ctx.db.selectFrom('chats').where(hasFullBlock));
  while (dueIds.length > 0) {
    const chatIds = dueIds.splice(0, blocksPerStep);
    dueIds.push(...(await restAfter(async () => storeBlocks(ctx, await readNextBlocks(ctx, chatIds)))));
  }
}
