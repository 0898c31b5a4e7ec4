import { sql } from 'kysely';
import { healthRoutes } from '@contract/core/health';
import { refuse } from '@contract/core/refusals';
import { minutes } from '@server/platform/clock';
import { keepHouse } from '@server/platform/database/embedded/housekeeping';
import { removeStaleSnapshots } from '@server/platform/database/embedded/snapshot';
import type { Part } from '../part';
import { handle } from '../route-handler';

export const health: Part = {
  id: null,
  routes: [
    handle(healthRoutes.ready, async ({ ctx }) => {
      if (!ctx.realtime.isInStep()) throw refuse('server-unavailable');
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok' as const };
    }),
    handle(healthRoutes.live, async () => ({ status: 'ok' as const })),
  ],
  chores: [
    {
      name: 'embedded-housekeeping',
      everyMs: minutes(1),
      async run({ config, db }) {
        if (config.databaseUrl) return;
        await removeStaleSnapshots(config.dataDir);
        await keepHouse(db);
      },
    },
  ],
};
