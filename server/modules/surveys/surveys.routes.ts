import { surveyAdminRoutes, surveyRoutes } from '@contract/modules/surveys/routes';
import { surveySummaryRoutes } from '@contract/modules/surveys/summary';
import { handle, type RouteHandler } from '@server/core/route-handler';
import { countRows } from '@server/platform/database/count-rows';
import { listTexts, readResults, respond } from './responses.service';
import { companySurveys, getSurvey, listSurveys, visibleSurveys, waitingSurveys } from './surveys.queries';
import { closeSurvey, createSurvey, deleteSurvey, updateSurvey } from './surveys.service';

export const routes: RouteHandler[] = [
  handle(surveySummaryRoutes.get, async ({ ctx, caller }) => ({
    waiting: await countRows(waitingSurveys(ctx, caller)),
  })),
  handle(surveyRoutes.list, ({ ctx, caller, query }) => listSurveys(ctx, caller, visibleSurveys(ctx, caller), query)),
  handle(surveyRoutes.get, ({ ctx, caller, params }) => getSurvey(ctx, caller, visibleSurveys(ctx, caller), params.id)),
  handle(surveyRoutes.respond, ({ ctx, caller, params, body }) => respond(ctx, caller, params.id, body.answers)),
  handle(surveyRoutes.results, ({ ctx, caller, params }) => readResults(ctx, caller, params.id)),

  handle(surveyAdminRoutes.list, ({ ctx, caller, query }) =>
    listSurveys(ctx, caller, companySurveys(ctx, caller.companyId), query),
  ),
  handle(surveyAdminRoutes.get, ({ ctx, caller, params }) =>
    getSurvey(ctx, caller, companySurveys(ctx, caller.companyId), params.id),
  ),
  handle(surveyAdminRoutes.create, ({ ctx, caller, body }) => createSurvey(ctx, caller, body)),
  handle(surveyAdminRoutes.update, ({ ctx, caller, params, body }) => updateSurvey(ctx, caller, params.id, body)),
  handle(surveyAdminRoutes.close, ({ ctx, caller, params }) => closeSurvey(ctx, caller, params.id)),
  handle(surveyAdminRoutes.remove, ({ ctx, caller, params }) => deleteSurvey(ctx, caller, params.id)),
  handle(surveyAdminRoutes.texts, ({ ctx, caller, params, query }) => listTexts(ctx, caller, params, query)),
];
