/**
 * Search reads only the caller's own chats, so its cost does not grow with the company. A chat's messages lie scattered
 * on the disk, so each full block of them is copied into one row, behind the send path, with a signature by which a
 * search skips it. What is not in a block yet is read directly, so a message is found at once and a crash loses nothing.
 */
import { sql } from 'kysely';
import { foldText } from '@contract/rules/matcher';
import { transact, type Context } from '@server/core/context';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { restAfter } from '@server/platform/database/rest-after';
import type { Tables } from '@server/platform/database/tables';
import { lockChats } from './access';
import type { ChatRow } from './chat.tables';
import { signatureOf } from './search-signature';

export const indexEveryMs = 5_000;
export const blockSize = 32;
// Short enough not to hold up these chats, or on the embedded database, everyone.
const blocksPerTransaction = 16;

export const searchTextOf = (text: string): string => foldText(text).replace(/[^\S ]/g, ' ');

async function writeBlocks(ctx: Context, chatIds: string[], afterSeqs: number[]): Promise<void> {
  const { rows } = await sql<Omit<Tables['chatSearchBlocks'], 'signature'>>`
    select block.*, (select company_id from chats where id = block.chat_id), array_to_string(array(
      select search_text from chat_messages
      where chat_id = block.chat_id and seq > after_seq and seq <= after_seq + ${sql.lit(blockSize)}
      order by seq), chr(10), '') as lines
    from unnest(${uuidArray(chatIds)}, ${afterSeqs}::integer[]) block (chat_id, after_seq)`.execute(ctx.db);
  await ctx.db
    .insertInto('chatSearchBlocks')
    .values(rows.map((block) => ({ ...block, signature: signatureOf(block.lines) })))
    .onConflict((conflict) =>
      conflict
        .columns(['chatId', 'afterSeq'])
        .doUpdateSet(({ ref }) => ({ lines: ref('excluded.lines'), signature: ref('excluded.signature') })),
    )
    .execute();
}

/** After a text changed or went, under the chat's lock. */
export async function reindexMessage(ctx: Context, { id, indexedSeq }: ChatRow, seq: number): Promise<void> {
  if (seq <= indexedSeq) await writeBlocks(ctx, [id], [seq - 1 - ((seq - 1) % blockSize)]);
}

const hasFullBlock = sql<boolean>`last_seq - indexed_seq >= ${sql.lit(blockSize)}`;

/** Returns those of the chats that have another full block. */
function indexNextBlocks(ctx: Context, companyId: string, chatIds: string[]): Promise<string[]> {
  const due = sql<boolean>`${isAnyOf('id', chatIds)} and ${hasFullBlock}`;
  return transact(ctx, async (ctx) => {
    const chats = await lockChats(ctx, companyId, due);
    if (chats.length === 0) return [];
    const lockedIds = chats.map(({ id }) => id);
    const afterSeqs = chats.map(({ indexedSeq }) => indexedSeq);
    await writeBlocks(ctx, lockedIds, afterSeqs);
    await ctx.db
      .updateTable('chats')
      .set((eb) => ({ indexedSeq: eb('indexedSeq', '+', blockSize) }))
      .where(isAnyOf('id', lockedIds))
      .execute();
    return chats.filter(({ lastSeq, indexedSeq }) => lastSeq - indexedSeq >= 2 * blockSize).map(({ id }) => id);
  });
}

export async function indexFullBlocks(ctx: Context): Promise<void> {
  const companies = await ctx.db
    .selectFrom('chats')
    .select(['companyId', sql<string[]>`array_agg(id)`.as('dueIds')])
    .where(hasFullBlock)
    .groupBy('companyId')
    .execute();
  for (const { companyId, dueIds } of companies)
    while (dueIds.length > 0) {
      const chatIds = dueIds.splice(0, blocksPerTransaction);
      dueIds.push(...(await restAfter(() => indexNextBlocks(ctx, companyId, chatIds))));
    }
}
