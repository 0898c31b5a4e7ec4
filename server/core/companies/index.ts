import { companyRoutes } from '@contract/core/companies';
import type { Part } from '../part';
import { handle } from '../route-handler';
import { listChoices, logoKind, updateCompany } from './settings.service';

export const companies: Part = {
  id: null,
  routes: [
    handle(companyRoutes.update, ({ ctx, caller, body }) => updateCompany(ctx, caller, body)),
    handle(companyRoutes.choices, ({ ctx, query }) => listChoices(ctx, query.language)),
  ],
  mediaRules: { [logoKind]: async () => true },
};
