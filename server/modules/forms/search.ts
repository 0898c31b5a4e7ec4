import { sql } from 'kysely';
import { formatFrancs } from '@contract/modules/forms/numbers';
import type { Submission } from '@contract/modules/forms/schemas';
import { snippetOf } from '@contract/rules/matcher';
import type { ServerModule } from '@server/core/part';
import { matchesWords } from '@server/platform/database/conditions';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { visibleSubmissions } from './submissions.queries';
import { companyTemplates } from './templates.queries';

/** The values that people would search for. */
export const wordsOf = (values: Submission['values']): string =>
  Object.values(values)
    .flatMap((value) => (typeof value !== 'object' ? value : 'rappen' in value ? formatFrancs(value.rappen) : []))
    .join(' · ');

/** Templates first, then the submissions that the caller may read, newest first. */
export const search: ServerModule['search'] = async (ctx, caller, query) => {
  const isMatch = matchesWords('searchText', query.q);
  const submissions = visibleSubmissions(ctx, caller)
    .select(['id', 'title', 'values', 'decisionComment', 'createdAt', sql<string>`'submission'`.as('kind')])
    .where(isMatch);
  const templates = companyTemplates(ctx, caller.companyId)
    .select(['id', 'title'])
    .select([
      sql<Submission['values']>`'{}'::jsonb`.as('values'),
      sql<string | null>`null`.as('decisionComment'),
      sql<string>`'epoch'::timestamptz`.as('createdAt'),
      sql<string>`'template'`.as('kind'),
    ])
    .where(isMatch);
  const hits = ctx.db.selectFrom(submissions.unionAll(templates).as('hits')).selectAll();
  const page = await paginate(hits, { by: ['kind', 'createdAt', 'id'], direction: 'desc' }, query);
  return mapPage(page, ({ id, title, kind, values, decisionComment }) => ({
    id,
    title,
    snippet: snippetOf([wordsOf(values), decisionComment].filter(Boolean).join(' · '), query.q),
    place: { kind },
  }));
};
