import { refuse } from '@contract/core/refusals';
import { refuseForm } from '@contract/modules/forms/refusals';
import type { Field, Template, TemplateDraft } from '@contract/modules/forms/schemas';
import { foldText } from '@contract/rules/matcher';
import { announceChange } from '@server/core/announce';
import { recordAction } from '@server/core/audit/audit';
import { found, type Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { notify, withdrawNotifications } from '@server/core/notifications/notify';
import type { PersonChange, PersonState } from '@server/core/part';
import { adminIds, audienceIds, selectPeople } from '@server/core/people/people.queries';
import { withPromptIds } from '@server/core/prompts';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { countRows } from '@server/platform/database/count-rows';
import { waitingSubmissions } from './submissions.queries';
import { companyTemplates, getTemplate, needsApprover } from './templates.queries';

async function columnsOf(ctx: Context, admin: Caller, { title, fields, approverIds }: TemplateDraft, before?: Field[]) {
  const listed = await selectPeople(ctx, admin.companyId)
    .select(['displayName', 'isApprover', 'status'])
    .where(isAnyOf('id', approverIds))
    .execute();
  if (listed.length < approverIds.length) throw refuse('not-found');
  const unfit = listed.find(({ isApprover, status }) => !isApprover || status !== 'active');
  if (unfit) throw refuseForm('not-an-approver', { name: unfit.displayName }).onField('approverIds');
  return { title, approverIds, fields: JSON.stringify(withPromptIds(fields, before)), searchText: foldText(title) };
}

async function publishChange(ctx: Context, admin: Caller, action: string, title: string): Promise<void> {
  await recordAction(ctx, admin, action, title);
  announceChange(ctx, await audienceIds(ctx, admin.companyId, 'forms', []), 'forms');
}

/** Waits for submissions under way, so that they are seen afterwards. */
async function lockTemplate(ctx: Context, admin: Caller, templateId: string) {
  const template = companyTemplates(ctx, admin.companyId).select(['title', 'fields']).where('id', '=', templateId);
  return found(await template.forUpdate().executeTakeFirst());
}

export function createTemplate(
  ctx: Context,
  admin: Caller,
  { clientId, ...draft }: TemplateDraft & { clientId?: string },
): Promise<Template> {
  const { companyId } = admin;
  return transact(ctx, async (ctx) => {
    const created = await ctx.db
      .insertInto('formTemplates')
      .values({ ...(await columnsOf(ctx, admin, draft)), companyId, clientId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) await publishChange(ctx, admin, 'form.created', draft.title);
    const { id } =
      created ??
      (await companyTemplates(ctx, companyId).select('id').where('clientId', '=', clientId!).executeTakeFirstOrThrow());
    return getTemplate(ctx, admin, id);
  });
}

export function updateTemplate(
  ctx: Context,
  admin: Caller,
  templateId: string,
  draft: TemplateDraft,
): Promise<Template> {
  return transact(ctx, async (ctx) => {
    const { fields } = await lockTemplate(ctx, admin, templateId);
    await ctx.db
      .updateTable('formTemplates')
      .set(await columnsOf(ctx, admin, draft, fields))
      .where('id', '=', templateId)
      .execute();
    await ctx.db
      .updateTable('formSubmissions')
      .set({ approverIds: draft.approverIds })
      .where('companyId', '=', admin.companyId)
      .where('templateId', '=', templateId)
      .where('status', '=', 'submitted')
      .execute();
    await publishChange(ctx, admin, 'form.changed', draft.title);
    return getTemplate(ctx, admin, templateId);
  });
}

export function deleteTemplate(ctx: Context, admin: Caller, templateId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { title } = await lockTemplate(ctx, admin, templateId);
    if (await countRows(waitingSubmissions(ctx, admin.companyId).where('templateId', '=', templateId)))
      throw refuseForm('template-has-requests');
    await ctx.db.deleteFrom('formTemplates').where('id', '=', templateId).execute();
    await withdrawNotifications(ctx, [templateId]);
    await publishChange(ctx, admin, 'form.deleted', title);
  });
}

const canDecide = (person: PersonState | null) => person?.isApprover && person.modules.includes('forms');

/** Tells the admins about each template whose last approver has just left, or lost the right or the module. */
export async function warnOfLostApprovers(ctx: Context, companyId: string, changes: PersonChange[]): Promise<void> {
  const lostIds = changes
    .filter(({ before, after }) => canDecide(before) && !canDecide(after))
    .map(({ after }) => after.id);
  if (lostIds.length === 0) return;
  const stranded = await companyTemplates(ctx, companyId)
    .select(['id', 'title'])
    .where('approverIds', '&&', uuidArray(lostIds))
    .where(needsApprover)
    .execute();
  const admins = await adminIds(ctx, companyId);
  for (const { id, title } of stranded)
    await notify(ctx, companyId, admins, {
      module: 'forms',
      kind: 'needs-approver',
      params: { title },
      recordId: id,
    });
  announceChange(ctx, admins, 'forms');
}
