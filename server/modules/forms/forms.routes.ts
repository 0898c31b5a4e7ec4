import { submissionRoutes, templateRoutes } from '@contract/modules/forms/routes';
import { formSummaryRoutes } from '@contract/modules/forms/summary';
import { byName, personColumns } from '@server/core/people/people.queries';
import { handle, type RouteHandler } from '@server/core/route-handler';
import { countRows } from '@server/platform/database/count-rows';
import { paginate } from '@server/platform/database/paginate';
import { listSubmissions, pendingFor } from './submissions.queries';
import { decide, openSubmission, submit } from './submissions.service';
import { getTemplate, selectApprovers, selectTemplates } from './templates.queries';
import { createTemplate, deleteTemplate, updateTemplate } from './templates.service';

export const routes: RouteHandler[] = [
  handle(formSummaryRoutes.get, async ({ ctx, caller }) => ({ waiting: await countRows(pendingFor(ctx, caller)) })),

  handle(templateRoutes.list, ({ ctx, caller, query }) =>
    paginate(selectTemplates(ctx, caller), { by: ['title', 'id'], direction: 'asc' }, query),
  ),
  handle(templateRoutes.get, ({ ctx, caller, params }) => getTemplate(ctx, caller, params.id)),
  handle(templateRoutes.create, ({ ctx, caller, body }) => createTemplate(ctx, caller, body)),
  handle(templateRoutes.update, ({ ctx, caller, params, body }) => updateTemplate(ctx, caller, params.id, body)),
  handle(templateRoutes.remove, ({ ctx, caller, params }) => deleteTemplate(ctx, caller, params.id)),
  handle(templateRoutes.approvers, ({ ctx, caller, query }) =>
    paginate(selectApprovers(ctx, caller.companyId).select(personColumns), byName, query),
  ),

  handle(submissionRoutes.submit, ({ ctx, caller, body }) => submit(ctx, caller, body)),
  handle(submissionRoutes.list, ({ ctx, caller, query }) => listSubmissions(ctx, caller, query)),
  handle(submissionRoutes.get, ({ ctx, caller, params }) => openSubmission(ctx, caller, params.id)),
  handle(submissionRoutes.decide, ({ ctx, caller, params, body }) => decide(ctx, caller, params.id, body)),
];
