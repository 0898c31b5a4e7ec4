import { randomUUID } from 'node:crypto';
import { sql, type Generated } from 'kysely';
import { notificationEvents, type StoredNotification } from '@contract/core/notifications';
import type { ModuleId } from '@contract/module-ids';
import { batchesOf } from '@server/platform/batches';
import { timestamp } from '@server/platform/clock';
import { isAnyOf } from '@server/platform/database/conditions';
import type { Json } from '@server/platform/database/tables';
import { announceChange, emitTo } from '../announce';
import type { Context } from '../context';
import { defineJob, enqueueEach } from '../jobs/job';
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

interface Mailing {
  /** With a person's id it gives their notification's, so that a repeated job tells nobody twice. */
  key: string;
  userIds: readonly string[];
  shared: Omit<StoredNotification, 'id'>;
}

/** So many take the embedded database a few milliseconds, and chat shares its one connection. */
const peoplePerSlice = 50;

async function storeSlice(ctx: Context, companyId: string, { key, userIds, shared }: Mailing): Promise<void> {
  const { module, kind, params } = shared;
  const stored = await ctx.db
    .insertInto('notifications')
    .columns(['id', 'companyId', 'userId', 'module', 'kind', 'params', 'recordId', 'createdAt'])
    .expression(
      selectActivePeople(ctx, companyId, module)
        .where(isAnyOf('users.id', userIds))
        .select([
          sql`overlay(${key}::text placing right(md5(users.id::text), 12) from 25)::uuid`.as('notificationId'),
          'users.companyId',
          'users.id',
          sql`${module}::text`.as('module'),
          sql`${kind}::text`.as('kind'),
          sql`${JSON.stringify(params)}::jsonb`.as('params'),
          sql`${shared.recordId}::uuid`.as('recordId'),
          sql`${shared.createdAt}::timestamptz`.as('createdAt'),
        ]),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of stored) emitTo(ctx, [userId], notificationEvents.created, { id, ...shared });
}

export const mailingJob = defineJob<Mailing>({ module: null, kind: 'notify', run: storeSlice });

/**
 * Stores a notification for those of these people who have its module. Call it in the transaction that causes it.
 * Of a crowd, the first get theirs at once and the others through jobs.
 */
export async function notify(
  ctx: Context,
  companyId: string,
  userIds: readonly string[],
  { recordId, ...notice }: Notice,
): Promise<void> {
  const shared = { ...notice, recordId: recordId ?? null, createdAt: timestamp(ctx.clock), readAt: null };
  const [first, ...others] = batchesOf([...new Set(userIds)], peoplePerSlice).map((slice) => ({
    key: randomUUID(),
    userIds: slice,
    shared,
  }));
  if (first) await storeSlice(ctx, companyId, first);
  await enqueueEach(ctx, mailingJob, companyId, others);
}

/** Removes the notifications about records that are gone, since their parameters can quote them. */
export async function withdrawNotifications(ctx: Context, recordIds: readonly string[]): Promise<void> {
  await ctx.db
    .deleteFrom('jobs')
    .where('kind', '=', mailingJob.kind)
    .where(sql<boolean>`payload #>> '{shared,recordId}' = any(${recordIds}::text[])`)
    .execute();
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
