import { isDeepStrictEqual } from 'node:util';
import { refuseSurvey } from '@contract/modules/surveys/refusals';
import type { Question, Survey, SurveyDraft } from '@contract/modules/surveys/schemas';
import { foldText } from '@contract/rules/matcher';
import { announceChange } from '@server/core/announce';
import { recordAction } from '@server/core/audit/audit';
import type { Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { requireGroups } from '@server/core/groups/groups.queries';
import { defineJob, enqueue } from '@server/core/jobs/job';
import { notify, withdrawNotifications } from '@server/core/notifications/notify';
import { audienceIds } from '@server/core/people/people.queries';
import { withPromptIds } from '@server/core/prompts';
import { timestamp } from '@server/platform/clock';
import { companySurveys, getSurvey, lockSurvey } from './surveys.queries';

const participantIds = (ctx: Context, admin: Caller, { targetGroupIds }: Pick<Survey, 'targetGroupIds'>) =>
  audienceIds(ctx, admin.companyId, 'surveys', targetGroupIds);

async function columnsOf(ctx: Context, admin: Caller, draft: SurveyDraft, questions: Question[]) {
  if (draft.closesAt <= timestamp(ctx.clock)) throw refuseSurvey('closing-time-past').onField('closesAt');
  await requireGroups(ctx, admin.companyId, draft.targetGroupIds);
  const searchText = foldText([draft.title, ...questions.map(({ label }) => label)].join('\n'));
  return { ...draft, questions: JSON.stringify(questions), searchText };
}

/** A survey closes by the clock alone. This only lets open apps and their badges follow. */
export const closingJob = defineJob<{ targetGroupIds: string[] }>({
  module: 'surveys',
  kind: 'announce-survey-closing',
  async run(ctx, companyId, { targetGroupIds }) {
    const ids = await audienceIds(ctx, companyId, 'surveys', targetGroupIds);
    for (const topic of ['surveys', 'notifications'] as const) announceChange(ctx, ids, topic);
  },
});

/** Tells the survey's audience, and notifies those who were not in it before. */
async function invite(ctx: Context, admin: Caller, survey: Survey, earlierIds: string[] = []): Promise<void> {
  const ids = await participantIds(ctx, admin, survey);
  const told = new Set([admin.id, ...earlierIds]);
  await notify(
    ctx,
    admin.companyId,
    ids.filter((id) => !told.has(id)),
    { module: 'surveys', kind: 'opened', params: { title: survey.title }, recordId: survey.id },
  );
  announceChange(ctx, [...new Set([...ids, ...earlierIds])], 'surveys');
  await enqueue(ctx, closingJob, admin.companyId, { targetGroupIds: survey.targetGroupIds }, survey.closesAt);
}

export function createSurvey(
  ctx: Context,
  admin: Caller,
  { clientId, ...draft }: SurveyDraft & { clientId?: string },
): Promise<Survey> {
  const { companyId } = admin;
  return transact(ctx, async (ctx) => {
    const surveys = companySurveys(ctx, companyId);
    const created = await ctx.db
      .insertInto('surveys')
      .values({ ...(await columnsOf(ctx, admin, draft, withPromptIds(draft.questions))), companyId, clientId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    const { id } = created ?? (await surveys.select('id').where('clientId', '=', clientId!).executeTakeFirstOrThrow());
    const survey = await getSurvey(ctx, admin, surveys, id);
    if (created) {
      await recordAction(ctx, admin, 'survey.created', survey.title);
      await invite(ctx, admin, survey);
    }
    return survey;
  });
}

export function updateSurvey(ctx: Context, admin: Caller, surveyId: string, draft: SurveyDraft): Promise<Survey> {
  return transact(ctx, async (ctx) => {
    const surveys = companySurveys(ctx, admin.companyId);
    const before = await lockSurvey(ctx, admin, surveys, surveyId);
    // Reopening would show a late answer as the difference between two results.
    if (before.isClosed) throw refuseSurvey('survey-closed');
    // New ids turn away whoever is still answering under the other promise of anonymity.
    const questions = withPromptIds(draft.questions, draft.anonymous === before.anonymous ? before.questions : []);
    if (before.responseCount > 0 && !isDeepStrictEqual(questions, before.questions)) throw refuseSurvey('survey-fixed');

    const columns = await columnsOf(ctx, admin, draft, questions);
    await ctx.db.updateTable('surveys').set(columns).where('id', '=', surveyId).execute();
    const survey = await getSurvey(ctx, admin, surveys, surveyId);
    await recordAction(ctx, admin, 'survey.changed', survey.title);
    await invite(ctx, admin, survey, await participantIds(ctx, admin, before));
    return survey;
  });
}

async function announceEnd(ctx: Context, admin: Caller, survey: Survey, action: string): Promise<void> {
  await recordAction(ctx, admin, action, survey.title);
  await withdrawNotifications(ctx, [survey.id]);
  announceChange(ctx, await participantIds(ctx, admin, survey), 'surveys');
}

export function closeSurvey(ctx: Context, admin: Caller, surveyId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const survey = await lockSurvey(ctx, admin, companySurveys(ctx, admin.companyId), surveyId);
    if (survey.isClosed) return;
    await ctx.db
      .updateTable('surveys')
      .set({ closesAt: timestamp(ctx.clock) })
      .where('id', '=', surveyId)
      .execute();
    await announceEnd(ctx, admin, survey, 'survey.closed');
  });
}

export function deleteSurvey(ctx: Context, admin: Caller, surveyId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const survey = await lockSurvey(ctx, admin, companySurveys(ctx, admin.companyId), surveyId);
    await ctx.db.deleteFrom('surveys').where('id', '=', surveyId).execute();
    await announceEnd(ctx, admin, survey, 'survey.deleted');
  });
}
