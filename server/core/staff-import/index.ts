import { importRoutes } from '@contract/core/staff-import';
import type { Part } from '../part';
import { handle } from '../route-handler';
import { createListReader, importStaff } from './import.service';

export const staffImport: Part = {
  id: null,
  routes: [handle(importRoutes.run, ({ ctx, caller, file, query }) => importStaff(ctx, caller, file, query))],
  stop: async (ctx) => ctx.instance(createListReader).stop(),
};
