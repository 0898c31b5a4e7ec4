import { sql } from 'kysely';
import { readableFormatOf } from '@contract/modules/documents/formats';
import { transact, type Context } from '@server/core/context';
import { defineJob } from '@server/core/jobs/job';
import { selectMedia } from '@server/core/media/media.queries';
import { readMediaBytes } from '@server/core/media/media.service';
import { batchesOf } from '@server/platform/batches';
import { restAfter } from '@server/platform/database/rest-after';
import { createExtractor } from './extractor';
import type { SearchableText } from './searchable-text';

const pagesPerStatement = 20;

/**
 * Counts a slice's words up or down. Locking them in order keeps two nodes from a deadlock, and because the
 * slice is stored or deleted by the same statement, a repeated job counts nothing twice.
 */
const countWords = (companyId: string, step: 1 | -1) => sql`
  insert into document_words (company_id, word, uses)
  select ${companyId}::uuid, word, ${step}::int from slice, unnest(string_to_array(slice.words, ' ')) word order by word
  on conflict (word, company_id) do update set uses = document_words.uses + excluded.uses`;

async function stepByStep<Step>(steps: Iterable<Step>, run: (step: Step) => Promise<unknown>): Promise<void> {
  for (const step of steps) await restAfter(() => run(step));
}

async function storeText(ctx: Context, companyId: string, versionId: string, text: SearchableText): Promise<void> {
  await stepByStep(batchesOf(text.pages, pagesPerStatement), (pages) =>
    ctx.db
      .insertInto('documentPages')
      .values(pages.map((page) => ({ companyId, versionId, ...page })))
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  await stepByStep(text.slices.entries(), ([slice, { words, firstPages }]) =>
    sql`
      with slice as (
        insert into document_terms values (${companyId}, ${versionId}, ${slice}, ${words}, ${firstPages})
        on conflict do nothing returning words)
      ${countWords(companyId, 1)}`.execute(ctx.db),
  );
}

async function forgetText(ctx: Context, companyId: string, versionId: string): Promise<void> {
  const slices = await ctx.db.selectFrom('documentTerms').select('slice').where('versionId', '=', versionId).execute();
  await stepByStep(slices, ({ slice }) =>
    transact(ctx, async (ctx) => {
      const { rows } = await sql<{ word: string; uses: number }>`
        with slice as (delete from document_terms where version_id = ${versionId} and slice = ${slice} returning words)
        ${countWords(companyId, -1)} returning word, uses`.execute(ctx.db);
      const unused = rows.filter(({ uses }) => uses === 0).map(({ word }) => word);
      if (unused.length > 0)
        await ctx.db
          .deleteFrom('documentWords')
          .where('companyId', '=', companyId)
          .where('word', 'in', unused)
          .execute();
    }),
  );
  await ctx.db.deleteFrom('documentPages').where('versionId', '=', versionId).execute();
}

const findCurrent = (ctx: Context, versionId: string) =>
  ctx.db
    .selectFrom('documents')
    .select(['mediaKey', 'mimeType'])
    .where('versionId', '=', versionId)
    .where('isPurged', '=', false)
    .executeTakeFirst();

/** Brings the index in line with one version: its text is there while it is current, and gone afterwards. */
export const indexJob = defineJob<string>({
  module: 'documents',
  kind: 'index-document-version',
  isSlow: true,
  async run(ctx, companyId, versionId) {
    const current = await findCurrent(ctx, versionId);
    const format = current && readableFormatOf(current.mimeType);
    if (format && format !== 'image') {
      const bytes = await readMediaBytes(
        ctx,
        await selectMedia(ctx, companyId, current.mediaKey).executeTakeFirstOrThrow(),
      );
      await storeText(ctx, companyId, versionId, await ctx.instance(createExtractor).extract({ format, bytes }));
    }
    // Asked again, since it may have been replaced while it was read.
    if (!(await findCurrent(ctx, versionId))) await forgetText(ctx, companyId, versionId);
  },
});
