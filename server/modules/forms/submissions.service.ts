import { sql } from 'kysely';
import { parseInput } from '@contract/kit/validation';
import { refuseForm } from '@contract/modules/forms/refusals';
import type { NewSubmission } from '@contract/modules/forms/routes';
import type { Decision, Submission, Template } from '@contract/modules/forms/schemas';
import { photoKeysOf, valuesSchemaOf } from '@contract/modules/forms/values';
import { foldText } from '@contract/rules/matcher';
import { announceChange } from '@server/core/announce';
import { found, type Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { attachMedia } from '@server/core/media/attachments';
import { prepareImage } from '@server/core/media/images';
import { notify, settleNotifications, withdrawNotifications } from '@server/core/notifications/notify';
import { requireCurrentPrompts } from '@server/core/prompts';
import { timestamp } from '@server/platform/clock';
import { isAnyOf } from '@server/platform/database/conditions';
import { listIds } from '@server/platform/database/list-ids';
import { wordsOf } from './search';
import { getSubmission, selectSubmissions } from './submissions.queries';
import { getTemplate, selectApprovers, selectTemplates } from './templates.queries';

export const submissionPhoto = 'form-submission';

function readValues({ fields, canSubmit }: Template, typed: NewSubmission['values']) {
  if (!canSubmit) throw refuseForm('nobody-to-decide');
  requireCurrentPrompts(fields, Object.keys(typed));
  const values = parseInput(valuesSchemaOf(fields), typed);
  return { values, attachmentKeys: [...new Set(photoKeysOf(fields, values))] };
}

const findEarlierTry = async (ctx: Context, caller: Caller, clientId?: string) =>
  clientId === undefined
    ? undefined
    : selectSubmissions(ctx, caller)
        .where('userId', '=', caller.id)
        .where('clientId', '=', clientId)
        .executeTakeFirst();

export async function submit(
  ctx: Context,
  caller: Caller,
  { templateId, clientId, values: typed }: NewSubmission,
): Promise<Submission> {
  const { companyId, id: userId, displayName: name } = caller;
  const earlier = await findEarlierTry(ctx, caller, clientId);
  if (earlier) return earlier;
  for (const key of readValues(await getTemplate(ctx, caller, templateId), typed).attachmentKeys)
    await prepareImage(ctx, caller, key);

  return transact(ctx, async (ctx) => {
    // Read again, since preparing photos takes long enough for the template to change.
    const template = found(
      await selectTemplates(ctx, caller).where('id', '=', templateId).forShare().executeTakeFirst(),
    );
    const { title, fields, approverIds } = template;
    const { values, attachmentKeys } = readValues(template, typed);
    const created = await ctx.db
      .insertInto('formSubmissions')
      .values({
        companyId,
        templateId,
        userId,
        clientId,
        title,
        approverIds,
        attachmentKeys,
        fields: JSON.stringify(fields),
        values: JSON.stringify(values),
        searchText: foldText(`${title} ${name} ${wordsOf(values)}`),
        createdAt: timestamp(ctx.clock),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) return found(await findEarlierTry(ctx, caller, clientId));

    for (const key of attachmentKeys) await attachMedia(ctx, { key, companyId }, submissionPhoto, created.id);
    const ids = await listIds(
      selectApprovers(ctx, companyId).where(isAnyOf('id', approverIds)).where('id', '<>', userId),
    );
    await notify(ctx, companyId, ids, {
      module: 'forms',
      kind: 'submitted',
      params: { name, title },
      recordId: created.id,
    });
    announceChange(ctx, [userId, ...ids], 'forms');
    return getSubmission(ctx, caller, created.id);
  });
}

export async function openSubmission(ctx: Context, caller: Caller, submissionId: string): Promise<Submission> {
  const submission = await getSubmission(ctx, caller, submissionId);
  await settleNotifications(ctx, caller.id, submissionId);
  return submission;
}

export function decide(
  ctx: Context,
  caller: Caller,
  submissionId: string,
  { status, comment }: Decision,
): Promise<Submission> {
  return transact(ctx, async (ctx) => {
    const submission = found(
      await selectSubmissions(ctx, caller)
        .select('approverIds')
        .where('id', '=', submissionId)
        .forUpdate()
        .executeTakeFirst(),
    );
    const { userId, title, approverIds } = submission;
    const decisionComment = comment || null;
    if (userId === caller.id) throw refuseForm('own-request');
    if (!submission.canDecide) {
      const isRetry =
        submission.decidedBy === caller.id &&
        submission.status === status &&
        submission.decisionComment === decisionComment;
      if (isRetry) return submission;
      throw refuseForm('already-decided');
    }

    await ctx.db
      .updateTable('formSubmissions')
      .set({
        status,
        decisionComment,
        decidedBy: caller.id,
        decidedAt: timestamp(ctx.clock),
        searchText: sql`search_text || ${` ${foldText(comment)}`}`,
      })
      .where('id', '=', submissionId)
      .execute();
    await withdrawNotifications(ctx, [submissionId]);
    await notify(ctx, caller.companyId, [userId], {
      module: 'forms',
      kind: status,
      params: { title },
      recordId: submissionId,
    });
    announceChange(ctx, [userId, ...approverIds], 'forms');
    return getSubmission(ctx, caller, submissionId);
  });
}
