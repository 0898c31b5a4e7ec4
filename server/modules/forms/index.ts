import { sql, type SqlBool } from 'kysely';
import type { ServerModule } from '@server/core/part';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { countRows } from '@server/platform/database/count-rows';
import { listIds } from '@server/platform/database/list-ids';
import { routes } from './forms.routes';
import { addSample } from './sample';
import { search } from './search';
import { visibleSubmissionIds, waitingSubmissions } from './submissions.queries';
import { submissionPhoto } from './submissions.service';
import { companyTemplates, needsApprover, selectApprovers } from './templates.queries';
import { warnOfLostApprovers } from './templates.service';

export const forms: ServerModule = {
  id: 'forms',
  routes,
  search,
  addSample,
  onPeopleChanged: warnOfLostApprovers,
  mediaRules: {
    [submissionPhoto]: async (ctx, caller, ids) => (await visibleSubmissionIds(ctx, caller, ids)).length > 0,
  },

  async visibleRecords(ctx, caller, ids) {
    const stranded = caller.isAdmin
      ? await listIds(companyTemplates(ctx, caller.companyId).where(isAnyOf('id', ids)).where(needsApprover))
      : [];
    return [...stranded, ...(await visibleSubmissionIds(ctx, caller, ids))];
  },

  async impactOfLosing(ctx, companyId, userIds) {
    const waiting = waitingSubmissions(ctx, companyId).where((eb) =>
      eb.or([isAnyOf('userId', userIds), eb('approverIds', '&&', uuidArray(userIds))]),
    );
    const approvers = selectApprovers(ctx, companyId)
      .where(isAnyOf('id', userIds))
      .where(sql<SqlBool>`id in (select unnest(approver_ids) from form_templates where company_id = ${companyId})`);
    return [
      { kind: 'waiting-requests', count: await countRows(waiting) },
      { kind: 'approvers', count: await countRows(approvers) },
    ];
  },
};
