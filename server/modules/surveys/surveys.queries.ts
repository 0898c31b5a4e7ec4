import { sql, type SqlBool } from 'kysely';
import type { Page } from '@contract/kit/fields';
import { surveyLimits } from '@contract/modules/surveys/limits';
import type { SurveyListQuery } from '@contract/modules/surveys/routes';
import type { Survey } from '@contract/modules/surveys/schemas';
import { found, inAudience, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { timestamp } from '@server/platform/clock';
import { paginate } from '@server/platform/database/paginate';

export const companySurveys = (ctx: Context, companyId: string) =>
  ctx.db.selectFrom('surveys').where('surveys.companyId', '=', companyId);
export type Surveys = ReturnType<typeof companySurveys>;

/** The one access rule for employees. */
export const visibleSurveys = (ctx: Context, caller: Caller): Surveys =>
  companySurveys(ctx, caller.companyId).where(inAudience('surveys.targetGroupIds', caller));

const answeredBy = (caller: Caller) =>
  sql<boolean>`exists (select from survey_participations where survey_id = surveys.id and user_id = ${caller.id})`;

export const waitingSurveys = (ctx: Context, caller: Caller): Surveys =>
  visibleSurveys(ctx, caller)
    .where('closesAt', '>', timestamp(ctx.clock))
    .where(sql<SqlBool>`not ${answeredBy(caller)}`);

function asSeenBy(ctx: Context, caller: Caller, surveys: Surveys) {
  const isClosed = sql<boolean>`closes_at <= ${timestamp(ctx.clock)}`;
  return surveys
    .select(['id', 'title', 'anonymous', 'questions', 'targetGroupIds', 'closesAt', 'responseCount'])
    .select([
      isClosed.as('isClosed'),
      answeredBy(caller).as('hasAnswered'),
      sql<boolean>`${isClosed} and response_count >= ${surveyLimits.responsesForResults}`.as('hasResults'),
    ]);
}

export function listSurveys(
  ctx: Context,
  caller: Caller,
  surveys: Surveys,
  { state, ...page }: SurveyListQuery,
): Promise<Page<Survey>> {
  const inState = surveys.where('closesAt', state === 'open' ? '>' : '<=', timestamp(ctx.clock));
  const direction = state === 'open' ? 'asc' : 'desc';
  return paginate(asSeenBy(ctx, caller, inState), { by: ['closesAt', 'id'], direction }, page);
}

export async function getSurvey(ctx: Context, caller: Caller, surveys: Surveys, surveyId: string): Promise<Survey> {
  return found(await asSeenBy(ctx, caller, surveys).where('id', '=', surveyId).executeTakeFirst());
}

/** Responses, changes and results take turns. The clock is read after the wait, so nothing is added once results show. */
export async function lockSurvey(ctx: Context, caller: Caller, surveys: Surveys, surveyId: string) {
  const { tallies } = found(await surveys.select('tallies').where('id', '=', surveyId).forUpdate().executeTakeFirst());
  return { ...(await getSurvey(ctx, caller, surveys, surveyId)), tallies };
}
