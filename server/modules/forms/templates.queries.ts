import { sql, type Expression } from 'kysely';
import type { Template } from '@contract/modules/forms/schemas';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { selectActivePeople } from '@server/core/people/people.queries';

export const companyTemplates = (ctx: Context, companyId: string) =>
  ctx.db.selectFrom('formTemplates').where('formTemplates.companyId', '=', companyId);

/** With or without the module, so that templates can be prepared while it is off. */
export const selectApprovers = (ctx: Context, companyId: string) =>
  selectActivePeople(ctx, companyId, null).where('users.isApprover', '=', true);

/** Whether one of a template's approvers, other than this person, can decide today. */
const hasApproverBesides = (person: Expression<unknown>) => sql<boolean>`exists (
  select from users where users.id = any(form_templates.approver_ids) and users.id is distinct from ${person}
    and users.is_approver and 'forms' = any(users.modules))`;

export const needsApprover = sql<boolean>`(not ${hasApproverBesides(sql`null`)} or exists (
  select from form_submissions waiting
  where waiting.company_id = form_templates.company_id and waiting.template_id = form_templates.id
    and waiting.status = 'submitted' and waiting.user_id = any(form_templates.approver_ids)
    and not ${hasApproverBesides(sql.ref('waiting.userId'))}))`;

export const selectTemplates = (ctx: Context, caller: Caller) =>
  companyTemplates(ctx, caller.companyId)
    .select(['id', 'title', 'fields', 'approverIds'])
    .select([
      hasApproverBesides(sql.val(caller.id)).as('canSubmit'),
      (caller.isAdmin ? needsApprover : sql<boolean>`false`).as('needsApprover'),
    ]);

export async function getTemplate(ctx: Context, caller: Caller, templateId: string): Promise<Template> {
  return found(await selectTemplates(ctx, caller).where('id', '=', templateId).executeTakeFirst());
}
