import { sql } from 'kysely';
import type { SearchHit } from '@contract/core/search';
import type { Page, PageQuery } from '@contract/kit/fields';
import { snippetOf } from '@contract/rules/matcher';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { isAnyOf, matchesWords } from '@server/platform/database/conditions';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { selectAuthored, selectReceived, selectReported } from './access';

/** Finds one's own cards by their message, their value and the other person. */
export async function searchCards(
  ctx: Context,
  caller: Caller,
  { q, ...query }: PageQuery & { q: string },
): Promise<Page<Omit<SearchHit, 'module'>>> {
  const shared = ['letters.message', 'letters.searchText', 'letters.deliverAt'] as const;
  const received = selectReceived(ctx, caller)
    .select(shared)
    .select(['cards.id', 'letters.fromId as otherId', sql<string>`'received'`.as('box')]);
  const written = selectAuthored(ctx, caller)
    .select(shared)
    .select(['letters.id', sql<string>`letters.recipient_ids[1]`.as('otherId'), sql<string>`'sent'`.as('box')]);
  const candidates = ctx.db
    .selectFrom(received.unionAll(written).as('own'))
    .innerJoin('users', 'users.id', 'own.otherId')
    .select(['own.id', 'own.message', 'own.deliverAt', 'own.box', 'users.displayName'])
    .select(sql<string>`own.search_text || ' ' || users.search_text`.as('words'));

  const hits = ctx.db.selectFrom(candidates.as('hits')).selectAll().where(matchesWords('words', q));
  const page = await paginate(hits, { by: ['deliverAt', 'id'], direction: 'desc' }, query);
  return mapPage(page, ({ id, displayName, message, box }) => ({
    id,
    title: displayName,
    snippet: snippetOf(message, q),
    place: { box },
  }));
}

/** Which of these letters the caller has a part in, for the notifications about them. */
export async function visibleLetters(ctx: Context, caller: Caller, letterIds: string[]): Promise<string[]> {
  const isAsked = isAnyOf('letters.id', letterIds);
  const rows = await selectAuthored(ctx, caller)
    .select('letters.id')
    .where(isAsked)
    .union(selectReceived(ctx, caller).select('letters.id').where(isAsked))
    .union(selectReported(ctx, caller).select('letters.id').where(isAsked))
    .execute();
  return rows.map(({ id }) => id);
}
