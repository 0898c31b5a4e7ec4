import { sql, type SqlBool } from 'kysely';
import { snippetOf } from '@contract/rules/matcher';
import type { ServerModule } from '@server/core/part';
import { timestamp } from '@server/platform/clock';
import { isAnyOf, matchesWords, uuidArray } from '@server/platform/database/conditions';
import { countRows } from '@server/platform/database/count-rows';
import { listIds } from '@server/platform/database/list-ids';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { addSample } from './sample';
import { companySurveys, visibleSurveys, waitingSurveys } from './surveys.queries';
import { routes } from './surveys.routes';
import { closingJob } from './surveys.service';

export const surveys: ServerModule = {
  id: 'surveys',
  routes,
  jobs: [closingJob],
  addSample,

  // The only notification is the invitation, which is of no use once the survey is answered or closed.
  visibleRecords: (ctx, caller, ids) => listIds(waitingSurveys(ctx, caller).where(isAnyOf('id', ids))),

  async search(ctx, caller, query) {
    const matching = visibleSurveys(ctx, caller)
      .select(['id', 'title', 'questions'])
      .where(matchesWords('searchText', query.q));
    const page = await paginate(matching, { by: ['closesAt', 'id'], direction: 'desc' }, query);
    return mapPage(page, ({ id, title, questions }) => ({
      id,
      title,
      snippet: snippetOf(questions.map(({ label }) => label).join(' '), query.q),
    }));
  },

  async groupUses(ctx, companyId, groupId) {
    const using = companySurveys(ctx, companyId).where('targetGroupIds', '@>', uuidArray([groupId]));
    return (await using.select('title').execute()).map(({ title }) => title);
  },

  async impactOfLosing(ctx, companyId, userIds) {
    const asksThem = sql<SqlBool>`exists (
      select from users where ${isAnyOf('users.id', userIds)}
        and (surveys.target_group_ids = '{}' or surveys.target_group_ids && users.group_ids))`;
    const count = await countRows(
      companySurveys(ctx, companyId).where('closesAt', '>', timestamp(ctx.clock)).where(asksThem),
    );
    return [{ kind: 'open-surveys', count }];
  },
};
