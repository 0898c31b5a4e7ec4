import { sql, type Generated } from 'kysely';
import { notificationEvents, type StoredNotification } from '@contract/core/notifications';
import type { ModuleId } from '@contract/module-ids';
import { timestamp } from '@server/platform/clock';
import { isAnyOf } from '@server/platform/database/conditions';
import type { Json } from '@server/platform/database/tables';
import { announceChange, emitTo } from '../announce';
import type { Context } from '../context';
import { selectActivePeople } from '../people/people.queries';

declare module '@server/platform/database/tables' {
  interface Tables {
    notifications: {
      id: Generated<string>;
      companyId: string;
      userId: string;
      module: ModuleId | null;
      kind: string;
      params: Json<StoredNotification['params']>;
      recordId: string | null;
      createdAt: string;
      readAt: string | null;
    };
  }
}

type Notice = Pick<StoredNotification, 'module' | 'kind' | 'params'> & { recordId?: string };

/** Stores a notification for those of these people who have its module. Call it in the transaction that causes it. */
export async function notify(
  ctx: Context,
  companyId: string,
  userIds: readonly string[],
  { module, kind, params, recordId }: Notice,
): Promise<void> {
  const shared = { module, kind, params, recordId: recordId ?? null, createdAt: timestamp(ctx.clock), readAt: null };
  const stored = await ctx.db
    .insertInto('notifications')
    .columns(['companyId', 'userId', 'module', 'kind', 'params', 'recordId', 'createdAt'])
    .expression(
      selectActivePeople(ctx, companyId, module)
        .where(isAnyOf('users.id', userIds))
        .select([
          'users.companyId',
          'users.id',
          sql`${module}::text`.as('module'),
          sql`${kind}::text`.as('kind'),
          sql`${JSON.stringify(params)}::jsonb`.as('params'),
          sql`${shared.recordId}::uuid`.as('recordId'),
          sql`${shared.createdAt}::timestamptz`.as('createdAt'),
        ]),
    )
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of stored) emitTo(ctx, [userId], notificationEvents.created, { id, ...shared });
}

/** Removes the notifications about records that are gone, since their parameters can quote them. */
export async function withdrawNotifications(ctx: Context, recordIds: readonly string[]): Promise<void> {
  const removed = await ctx.db
    .deleteFrom('notifications')
    .where(isAnyOf('recordId', recordIds))
    .returning('userId')
    .execute();
  announceChange(
    ctx,
    removed.map(({ userId }) => userId),
    'notifications',
  );
}

/** Marks a person's notifications about a record as read, when they have opened the record itself. */
export async function settleNotifications(ctx: Context, userId: string, recordId: string): Promise<void> {
  const settled = await ctx.db
    .updateTable('notifications')
    .set({ readAt: timestamp(ctx.clock) })
    .where('userId', '=', userId)
    .where('recordId', '=', recordId)
    .where('readAt', 'is', null)
    .returning('id')
    .execute();
  if (settled.length > 0) announceChange(ctx, [userId], 'notifications');
}
