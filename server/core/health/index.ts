import { sql } from 'kysely';
import { healthRoutes } from '@contract/core/health';
import { minutes } from '@server/platform/clock';
import { keepHouse } from '@server/platform/database/embedded/housekeeping';
import type { Part } from '../part';
import { handle } from '../route-handler';

export const health: Part = {
  id: null,
  routes: [
    handle(healthRoutes.ready, async ({ ctx }) => {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok' as const };
    }),
  ],
  chores: [
    {
      name: 'embedded-housekeeping',
      everyMs: minutes(1),
      async run({ config, db }) {
        if (!config.databaseUrl) await keepHouse(db);
      },
    },
  ],
};
