import { historyRoutes } from '@contract/core/history';
import type { Part } from '../part';
import { handle } from '../route-handler';
import { listHistory, undoEntry } from './history.service';

export const audit: Part = {
  id: null,
  routes: [
    handle(historyRoutes.list, ({ ctx, caller, query }) => listHistory(ctx, caller.companyId, query)),
    handle(historyRoutes.undo, ({ ctx, caller, params }) => undoEntry(ctx, caller, params.id)),
  ],
};
