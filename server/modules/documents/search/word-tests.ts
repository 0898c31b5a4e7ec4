/**
 * A word can be tested in two ways. Reading the newest documents until a page is full is quick for a common word,
 * and listing its holders from the index is quick for a rare one. The company's vocabulary tells which is cheaper.
 */
import { sql, type Expression, type SqlBool } from 'kysely';
import { queryWords } from '@contract/rules/matcher';
import type { Context } from '@server/core/context';
import { isAnyOf, matchesWords, skimsForWords } from '@server/platform/database/conditions';

/** Reading one document's words takes as long as listing this many holders. */
const holdersPerRead = 3;
/** A word that is part of more words than this is common. */
const mostForms = 4_000;

/** The planner's figure is good enough for choosing, and counting would take as long as a search. */
const estimatedDocuments = sql`(select greatest(reltuples::bigint, 100) from pg_class where oid = 'documents'::regclass)`;

interface Usage {
  word: string;
  /** The words of the vocabulary that contain it, separated by spaces. */
  forms: string;
  uses: number;
}

/** The rarest first. A trigram index over whole documents would pass almost every long one, hence the vocabulary. */
async function readUsage(ctx: Context, companyId: string, words: string[]) {
  const usageOf = (word: string) => sql`
    select ${word}::text as word, coalesce(string_agg(word, ' '), '') as forms, coalesce(sum(uses), 0) as uses
    from (select word, uses from document_words
      where company_id = ${companyId} and ${matchesWords('word', word)} limit ${mostForms + 1}) known
    having count(*) <= ${mostForms}`;
  const { rows } = await sql<{ documentCount: number; usages: Usage[] }>`
    select ${estimatedDocuments} as document_count,
      coalesce(json_agg(usage order by uses), '[]') as usages
    from (${sql.join(words.map(usageOf), sql` union all `)}) usage`.execute(ctx.db);
  return rows[0]!;
}

/** The words whose holders cost less to list than the documents that would have to be read without them. */
function chooseRare(usages: Usage[], documentCount: number, wantedHits: number): Usage[] {
  const shareOf = (some: Usage[]) => some.reduce((share, { uses }) => share * Math.min(1, uses / documentCount), 1);
  const firstCommon = usages.findIndex(({ uses }, index) => {
    const candidates = documentCount * shareOf(usages.slice(0, index));
    return uses > holdersPerRead * Math.min(candidates, wantedHits / shareOf(usages.slice(index)));
  });
  return firstCommon < 0 ? usages : usages.slice(0, firstCommon);
}

/** A query of its own, so that the planner knows how many there are. JSON is parsed faster than an array. */
async function isAmongHolders(ctx: Context, companyId: string, { forms }: Usage) {
  if (forms === '') return sql`false`;
  const { rows } = await sql<{ ids: string[] }>`
    select to_json(array(
      select distinct holder.version_id from string_to_table(${forms}, ' ') form, lateral (
        select company_id, version_id from document_terms
        where string_to_array(words, ' ') @> array[form] offset 0) holder
      where holder.company_id = ${companyId})) as ids`.execute(ctx.db);
  return isAnyOf('candidate.versionId', rows[0]!.ids);
}

// As a value, not `exists`, which the planner may answer by reading the words of every document.
const isInText = (word: string) => sql`(
  select true from document_terms terms
  where terms.version_id = candidate.version_id and ${skimsForWords('terms.words', word)} limit 1)`;

/** A condition on the document `candidate`: each word is in the name or in the text. */
export async function holdsEveryWord(
  ctx: Context,
  companyId: string,
  q: string,
  wantedHits: number,
): Promise<Expression<SqlBool>> {
  const words = queryWords(q);
  const { usages, documentCount } = await readUsage(ctx, companyId, words);
  const rare = chooseRare(usages, documentCount, wantedHits);
  const tests: Expression<unknown>[] = [];
  for (const word of words) {
    const usage = rare.find((candidate) => candidate.word === word);
    const inText = usage ? await isAmongHolders(ctx, companyId, usage) : isInText(word);
    tests.push(sql`(${matchesWords('candidate.searchName', word)} or ${inText})`);
  }
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}
