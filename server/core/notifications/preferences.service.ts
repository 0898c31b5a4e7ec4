import { sql, type Generated } from 'kysely';
import type { NotificationPreferences, notificationRoutes, QuietHours } from '@contract/core/notifications';
import type { BodyOf } from '@contract/kit/route';
import { moduleIds, type ModuleId } from '@contract/module-ids';
import type { Json } from '@server/platform/database/tables';
import { announceChange } from '../announce';
import type { Caller } from '../caller';
import type { Context } from '../context';

declare module '@server/platform/database/tables' {
  interface Tables {
    notificationPreferences: {
      userId: string;
      companyId: string;
      mutedModules: Generated<ModuleId[]>;
      quietHours: Json<QuietHours | null>;
    };
  }
}

const columns = ['mutedModules', 'quietHours'] as const;

export async function getPreferences(ctx: Context, caller: Caller): Promise<NotificationPreferences> {
  const stored = await ctx.db
    .selectFrom('notificationPreferences')
    .select(columns)
    .where('userId', '=', caller.id)
    .executeTakeFirst();
  return stored ?? { mutedModules: [], quietHours: null };
}

/** One statement, so that two switches flipped at once both hold. */
export async function changePreferences(
  ctx: Context,
  caller: Caller,
  { modules = {}, quietHours }: BodyOf<typeof notificationRoutes.changePreferences>,
): Promise<NotificationPreferences> {
  const muted = moduleIds.filter((id) => modules[id] === false);
  const hours = JSON.stringify(quietHours ?? null);
  const preferences = await ctx.db
    .insertInto('notificationPreferences')
    .values({ userId: caller.id, companyId: caller.companyId, mutedModules: muted, quietHours: hours })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({
        mutedModules: sql`excluded.muted_modules || array(
          select unnest(notification_preferences.muted_modules) except select unnest(${Object.keys(modules)}::text[]))`,
        ...(quietHours !== undefined && { quietHours: hours }),
      }),
    )
    .returning(columns)
    .executeTakeFirstOrThrow();
  announceChange(ctx, [caller.id], 'notifications');
  return preferences;
}
