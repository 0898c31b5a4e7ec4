import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { SearchHit } from '@contract/core/search';
import type { Page, PageQuery } from '@contract/kit/fields';
import { readableFormatOf } from '@contract/modules/documents/formats';
import { createMatcher, queryWords, snippetOf } from '@contract/rules/matcher';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { matchesWords, uuidArray } from '@server/platform/database/conditions';
import { decodeCursor, encodeCursor, paginate } from '@server/platform/database/paginate';
import { selectDocuments } from '../access';

type Hit = Omit<SearchHit, 'module'>;

/** A word with more uses than this is so common that reading the newest documents finds a page of hits sooner. */
const rareUses = 4_000;

const newestFirst = { by: ['documents.uploadedAt', 'documents.id'], direction: 'desc' as const };
const positionSchema = z.object({ stage: z.enum(['names', 'texts']), cursor: z.string().optional() });

/**
 * The versions whose name or text holds a word, unless it is common. A trigram index over whole documents
 * would pass almost every long one, so the word is looked up in the company's vocabulary first.
 */
async function versionsHolding(ctx: Context, companyId: string, word: string): Promise<string[] | undefined> {
  const { rows } = await sql<{ versionIds: string[] }>`
    with known as materialized (
      select word, uses from document_words
      where company_id = ${companyId} and ${matchesWords('word', word)} limit ${rareUses + 1})
    select array(
      select holder.version_id from known, lateral (
        select version_id from document_terms where string_to_array(words, ' ') @> array[known.word] offset 0) holder
      union
      select version_id from documents where company_id = ${companyId} and ${matchesWords('searchName', word)}
    ) as version_ids
    where (select coalesce(sum(uses), 0) from known) <= ${rareUses}`.execute(ctx.db);
  return rows[0]?.versionIds;
}

async function holdsEveryWord(ctx: Context, companyId: string, q: string): Promise<Expression<SqlBool>> {
  const tests: Expression<unknown>[] = [];
  let candidates: string[] | undefined;
  for (const word of queryWords(q)) {
    const versionIds = await versionsHolding(ctx, companyId, word);
    if (versionIds) {
      const holders = new Set(versionIds);
      candidates = candidates?.filter((id) => holders.has(id)) ?? versionIds;
    } else {
      // As a value, not `exists`, which the planner may answer by reading the words of every document.
      tests.push(sql`(${matchesWords('documents.searchName', word)} or (
        select true from document_terms terms
        where terms.version_id = documents.version_id and ${matchesWords('terms.words', word)} limit 1))`);
    }
  }
  if (candidates) tests.push(sql`documents.version_id = any(${uuidArray(candidates)})`);
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

interface Match {
  id: string;
  name: string;
  searchName: string;
  versionId: string;
  mimeType: string;
  path: string;
}

/** For each version the first page with all of the words or, failing that, with one that its name lacks. */
async function matchingPages(ctx: Context, matches: Match[], q: string) {
  const words = queryWords(q);
  const wordToShow = ({ searchName }: Match) => words.find((word) => !createMatcher(word)(searchName)) ?? q;
  const firstPage = (query: string) => sql`(
    select page from document_pages where version_id = wanted.id and ${matchesWords('searchText', query)}
    order by page limit 1)`;

  const pages = new Map<string, { page: number; text: string }>();
  for (const word of new Set(matches.map(wordToShow))) {
    const versionIds = matches.filter((match) => wordToShow(match) === word).map(({ versionId }) => versionId);
    const best = word === q ? firstPage(q) : sql`coalesce(${firstPage(q)}, ${firstPage(word)})`;
    const { rows } = await sql<{ id: string; page: number; text: string }>`
      with best as materialized (select id, ${best} as page from unnest(${uuidArray(versionIds)}) wanted(id))
      select best.id, best.page, (select text from document_pages where version_id = best.id and page = best.page)
      from best where best.page is not null`.execute(ctx.db);
    for (const row of rows) pages.set(row.id, row);
  }
  return pages;
}

async function toHits(ctx: Context, matches: Match[], q: string): Promise<Hit[]> {
  const pages = await matchingPages(ctx, matches, q);
  return matches.map(({ id, name, versionId, mimeType, path }) => {
    const found = pages.get(versionId);
    const hasPages = found && readableFormatOf(mimeType) === 'pdf';
    return {
      id,
      title: name,
      snippet: found ? snippetOf(found.text, q) : path,
      place: { mimeType, ...(hasPages && { page: found.page, q }) },
    };
  });
}

/** Documents whose name holds every word come first, then those that need their text; each newest first. */
export async function searchDocuments(
  ctx: Context,
  caller: Caller,
  { q, limit, cursor }: PageQuery & { q: string },
): Promise<Page<Hit>> {
  if (queryWords(q).length === 0) return { items: [], nextCursor: null };
  const start = cursor ? decodeCursor(cursor, positionSchema) : { stage: 'names', cursor: undefined };
  const inName = matchesWords('documents.searchName', q);
  const documents = selectDocuments(ctx, caller).select([
    'documents.id',
    'documents.name',
    'searchName',
    'versionId',
    'mimeType',
    'folder.path',
  ]);
  const finish = async (matches: Match[], next: z.infer<typeof positionSchema> | null) => ({
    items: await toHits(ctx, matches, q),
    nextCursor: next && encodeCursor(next),
  });

  const named =
    start.stage === 'names'
      ? await paginate(documents.where(inName), newestFirst, { limit, cursor: start.cursor })
      : { items: [], nextCursor: null };
  if (named.nextCursor) return finish(named.items, { stage: 'names', cursor: named.nextCursor });

  const inText = documents.where((eb) => eb.not(inName)).where(await holdsEveryWord(ctx, caller.companyId, q));
  const room = limit - named.items.length;
  const page = { limit: Math.max(room, 1), cursor: start.stage === 'texts' ? start.cursor : undefined };
  const { items, nextCursor } = await paginate(inText, newestFirst, page);
  if (room === 0) return finish(named.items, items.length > 0 ? { stage: 'texts' } : null);
  return finish([...named.items, ...items], nextCursor ? { stage: 'texts', cursor: nextCursor } : null);
}
