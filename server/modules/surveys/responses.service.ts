import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import type { Page, PageQuery } from '@contract/kit/fields';
import { parseInput } from '@contract/kit/validation';
import { surveyLimits } from '@contract/modules/surveys/limits';
import { refuseSurvey } from '@contract/modules/surveys/refusals';
import type { Tally, TextAnswer } from '@contract/modules/surveys/routes';
import { answersSchemaOf, choicesOf, type Answer, type Question } from '@contract/modules/surveys/schemas';
import { announceChange } from '@server/core/announce';
import type { Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { requireCurrentPrompts } from '@server/core/prompts';
import { timestamp } from '@server/platform/clock';
import { paginate } from '@server/platform/database/paginate';
import { companySurveys, lockSurvey, visibleSurveys } from './surveys.queries';
import type { StoredResponse } from './tables';

const sealedBoxSize = 100;

/**
 * Puts a response at a random place in the survey's open box. When that holds two hundred, a random half is
 * sealed in a row of its own, so that a response costs the same in any company and never lies alone.
 */
async function dropInBox(ctx: Context, companyId: string, surveyId: string, response: StoredResponse): Promise<void> {
  const open = await ctx.db
    .deleteFrom('surveyBoxes')
    .where('surveyId', '=', surveyId)
    .where('isSealed', '=', false)
    .returning('responses')
    .executeTakeFirst();
  const responses = open?.responses ?? [];
  responses.splice(randomInt(responses.length + 1), 0, response);
  const boxes = responses.length < 2 * sealedBoxSize ? [responses] : [responses, responses.splice(sealedBoxSize)];
  await ctx.db
    .insertInto('surveyBoxes')
    .values(boxes.map((box, index) => ({ companyId, surveyId, isSealed: index > 0, responses: JSON.stringify(box) })))
    .execute();
}

const addToTallies = (tallies: Tally[], questions: Question[], answers: Answer[]): Tally[] =>
  questions.map((question, index) => {
    const picked = answers
      .filter(({ questionId }) => questionId === question.id)
      .flatMap(({ value }) => [value].flat());
    const { answered = 0, counts = [] } = tallies[index] ?? {};
    return {
      questionId: question.id,
      answered: answered + Number(picked.length > 0),
      counts: choicesOf(question).map((choice, place) => (counts[place] ?? 0) + Number(picked.includes(choice))),
    };
  });

export function respond(ctx: Context, caller: Caller, surveyId: string, given: Answer[]): Promise<void> {
  const { companyId, id: userId } = caller;
  return transact(ctx, async (ctx) => {
    const survey = await lockSurvey(ctx, caller, visibleSurveys(ctx, caller), surveyId);
    if (survey.hasAnswered) throw refuseSurvey('already-answered');
    if (survey.isClosed) throw refuseSurvey('survey-closed');
    const values = Object.fromEntries(given.map(({ questionId, value }) => [questionId, value]));
    requireCurrentPrompts(survey.questions, Object.keys(values));
    const { answers } = parseInput(answersSchemaOf(survey.questions), values);
    if (answers.length === 0) throw refuseSurvey('no-answers');

    await ctx.db.insertInto('surveyParticipations').values({ companyId, surveyId, userId }).execute();
    const author = survey.anonymous ? { userId: null } : { userId, submittedAt: timestamp(ctx.clock) };
    await dropInBox(ctx, companyId, surveyId, { ...author, answers });
    const tallies = JSON.stringify(addToTallies(survey.tallies, survey.questions, answers));
    await ctx.db
      .updateTable('surveys')
      .set({ responseCount: survey.responseCount + 1, tallies })
      .where('id', '=', surveyId)
      .execute();
    // The invitation is hidden from now on. It is not marked as read, which would store the time of the answer.
    for (const topic of ['surveys', 'notifications'] as const) announceChange(ctx, [userId], topic);
  });
}

export function readResults(ctx: Context, caller: Caller, surveyId: string): Promise<{ tallies: Tally[] }> {
  return transact(ctx, async (ctx) => {
    const surveys = caller.isAdmin ? companySurveys(ctx, caller.companyId) : visibleSurveys(ctx, caller);
    const { hasResults, tallies } = await lockSurvey(ctx, caller, surveys, surveyId);
    if (!hasResults) throw refuseSurvey('no-results-yet', { min: surveyLimits.responsesForResults });
    return { tallies };
  });
}

/** Alphabetical, so that one person's answers to two questions cannot be matched by their place. */
async function sortTexts(ctx: Context, surveyId: string, questionId: string): Promise<void> {
  await sql`
    insert into survey_texts (company_id, survey_id, question_id, text, user_id, position)
    select company_id, survey_id, ${questionId}::uuid, answer ->> 'value', (response ->> 'userId')::uuid,
      row_number() over (order by (answer ->> 'value') collate "und-x-icu", response ->> 'userId')
    from survey_boxes, jsonb_array_elements(responses) as response, jsonb_array_elements(response -> 'answers') as answer
    where survey_id = ${surveyId} and answer ->> 'questionId' = ${questionId}
      and jsonb_typeof(answer -> 'value') = 'string'
    order by 6`.execute(ctx.db);
}

/** Answers are final once results show, so the first reader sorts them for all later pages. */
export function listTexts(
  ctx: Context,
  admin: Caller,
  { id, questionId }: { id: string; questionId: string },
  page: PageQuery,
): Promise<Page<TextAnswer>> {
  return transact(ctx, async (ctx) => {
    await readResults(ctx, admin, id);
    const texts = ctx.db
      .selectFrom('surveyTexts')
      .select(['position', 'text', 'userId'])
      .where('surveyId', '=', id)
      .where('questionId', '=', questionId);
    if (!(await texts.where('position', '=', 1).executeTakeFirst())) await sortTexts(ctx, id, questionId);
    return paginate(texts, { by: ['position'], direction: 'asc' }, page);
  });
}
