import { sql } from 'kysely';
import { z } from 'zod';
import type { SearchHit } from '@contract/core/search';
import type { Page, PageQuery } from '@contract/kit/fields';
import { readableFormatOf } from '@contract/modules/documents/formats';
import { createMatcher, queryWords, snippetOf, wordPatterns } from '@contract/rules/matcher';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { matchesWords, skimsForWords, uuidArray } from '@server/platform/database/conditions';
import { decodeCursor, encodeCursor, paginate } from '@server/platform/database/paginate';
import { selectDocuments } from '../access';
import { holdsEveryWord } from './word-tests';

type Hit = Omit<SearchHit, 'module'>;

const newestFirst = { by: ['candidate.uploadedAt', 'candidate.id'], direction: 'desc' as const };
const positionSchema = z.object({ stage: z.enum(['names', 'texts']), cursor: z.string().optional() });

interface Match {
  id: string;
  name: string;
  searchName: string;
  versionId: string;
  mimeType: string;
  path: string;
}

/** In the version `wanted.id`. It spares reading the pages before. */
const firstUseOf = (word: string) => sql`(
  select first_pages[cardinality(string_to_array(left(words, regexp_instr(words, ${wordPatterns(word)[0]})), ' '))]
  from document_terms where version_id = wanted.id and ${skimsForWords('words', word)}
  order by slice limit 1)`;

/** For each version the first page with all of the words or, failing that, with one that its name lacks. */
async function matchingPages(ctx: Context, matches: Match[], q: string) {
  const words = queryWords(q);
  const wordToShow = ({ searchName }: Match) => words.find((word) => !createMatcher(word)(searchName)) ?? q;
  const firstPage = (query: string) => sql`(
    select page from document_pages
    where version_id = wanted.id and page >= ${firstUseOf(queryWords(query)[0]!)} and ${skimsForWords('searchText', query)}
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
  const inName = matchesWords('candidate.searchName', q);
  // A candidate is tested in the index alone, so only a hit's row is read.
  const documents = selectDocuments(ctx, caller)
    .innerJoin('documents as candidate', 'candidate.id', 'documents.id')
    .where('candidate.companyId', '=', caller.companyId)
    .select([
      'documents.id',
      'documents.name',
      'documents.searchName',
      'documents.versionId',
      'documents.mimeType',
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

  const room = limit - named.items.length;
  const page = { limit: Math.max(room, 1), cursor: start.stage === 'texts' ? start.cursor : undefined };
  const inText = documents
    .where((eb) => eb.not(inName))
    .where(await holdsEveryWord(ctx, caller.companyId, q, page.limit));
  const { items, nextCursor } = await paginate(inText, newestFirst, page);
  if (room === 0) return finish(named.items, items.length > 0 ? { stage: 'texts' } : null);
  return finish([...named.items, ...items], nextCursor ? { stage: 'texts', cursor: nextCursor } : null);
}
