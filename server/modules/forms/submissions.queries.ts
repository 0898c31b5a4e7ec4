import { sql } from 'kysely';
import type { Page } from '@contract/kit/fields';
import type { SubmissionQuery } from '@contract/modules/forms/routes';
import type { Submission } from '@contract/modules/forms/schemas';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { listIds } from '@server/platform/database/list-ids';
import { paginate } from '@server/platform/database/paginate';

const companySubmissions = (ctx: Context, companyId: string) =>
  ctx.db.selectFrom('formSubmissions').where('formSubmissions.companyId', '=', companyId);

export const waitingSubmissions = (ctx: Context, companyId: string) =>
  companySubmissions(ctx, companyId).where('status', '=', sql.lit('submitted'));

const approvedBy = ({ id, isApprover }: Caller) =>
  isApprover ? sql<boolean>`(approver_ids @> ${uuidArray([id])} and user_id <> ${id})` : sql<boolean>`false`;

/** The one access rule: the submitter and the listed approvers. Being an admin opens nothing. */
export const visibleSubmissions = (ctx: Context, caller: Caller) =>
  companySubmissions(ctx, caller.companyId).where((eb) => eb.or([eb('userId', '=', caller.id), approvedBy(caller)]));

export const pendingFor = (ctx: Context, caller: Caller) =>
  waitingSubmissions(ctx, caller.companyId).where(approvedBy(caller));

export const visibleSubmissionIds = (ctx: Context, caller: Caller, ids: string[]): Promise<string[]> =>
  listIds(visibleSubmissions(ctx, caller).where(isAnyOf('id', ids)));

export const selectSubmissions = (ctx: Context, caller: Caller) =>
  visibleSubmissions(ctx, caller)
    .select(['id', 'templateId', 'userId', 'title', 'fields', 'values', 'attachmentKeys', 'createdAt'])
    .select(['status', 'decidedBy', 'decisionComment', 'decidedAt'])
    .select(sql<boolean>`status = 'submitted' and ${approvedBy(caller)}`.as('canDecide'));

export async function getSubmission(ctx: Context, caller: Caller, submissionId: string): Promise<Submission> {
  return found(await selectSubmissions(ctx, caller).where('id', '=', submissionId).executeTakeFirst());
}

export function listSubmissions(
  ctx: Context,
  caller: Caller,
  { box, ...page }: SubmissionQuery,
): Promise<Page<Submission>> {
  const inBox = selectSubmissions(ctx, caller).where((eb) =>
    box === 'mine'
      ? eb('userId', '=', caller.id)
      : eb.and([approvedBy(caller), eb('status', box === 'pending' ? '=' : '<>', sql.lit('submitted'))]),
  );
  const time = box === 'decided' ? 'decidedAt' : 'createdAt';
  return paginate(inBox, { by: [time, 'id'], direction: box === 'pending' ? 'asc' : 'desc' }, page);
}
