import { sql } from 'kysely';
import { notificationLimits, type StoredNotification } from '@contract/core/notifications';
import type { Page, PageQuery } from '@contract/kit/fields';
import { batchesOf } from '@server/platform/batches';
import { days, timestamp } from '@server/platform/clock';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { paginate } from '@server/platform/database/paginate';
import { announceChange } from '../announce';
import type { Caller } from '../caller';
import type { Context } from '../context';

const columns = ['id', 'module', 'kind', 'params', 'recordId', 'createdAt', 'readAt'] as const;
const peoplePerSweep = 20;

const selectOwn = (ctx: Context, caller: Caller) =>
  ctx.db
    .selectFrom('notifications')
    .where('userId', '=', caller.id)
    .where(sql<boolean>`(module is null or module = any(${caller.modules}::text[]))`);

/** Of these notifications, the records that their modules no longer show to the caller. */
async function hiddenRecords(ctx: Context, caller: Caller, among: ReturnType<typeof selectOwn>): Promise<string[]> {
  const rows = await among.select(['module', 'recordId']).distinct().where('recordId', 'is not', null).execute();
  const hidden = await Promise.all(
    ctx.modules.map(async (module) => {
      const ids = rows.filter((row) => row.module === module.id).map((row) => row.recordId!);
      if (ids.length === 0 || !module.visibleRecords) return [];
      const visible = new Set(await module.visibleRecords(ctx, caller, ids));
      return ids.filter((id) => !visible.has(id));
    }),
  );
  return hidden.flat();
}

const isNotAbout = (recordIds: string[]) => sql<boolean>`(${isAnyOf('recordId', recordIds)}) is not true`;

export async function listNotifications(
  ctx: Context,
  caller: Caller,
  page: PageQuery,
): Promise<Page<StoredNotification>> {
  const own = selectOwn(ctx, caller);
  const visible = own.where(isNotAbout(await hiddenRecords(ctx, caller, own)));
  return paginate(visible.select(columns), { by: ['createdAt', 'id'], direction: 'desc' }, page);
}

export async function listUnread(ctx: Context, caller: Caller) {
  const unread = selectOwn(ctx, caller).where('readAt', 'is', null);
  const items = await unread
    .where(isNotAbout(await hiddenRecords(ctx, caller, unread)))
    .select(columns)
    .orderBy(sql`module is null`, 'desc')
    .orderBy('createdAt', 'desc')
    .limit(notificationLimits.unread)
    .execute();
  return { count: items.length, items };
}

export async function markRead(ctx: Context, caller: Caller, ids?: string[]): Promise<void> {
  const marked = await ctx.db
    .updateTable('notifications')
    .set({ readAt: timestamp(ctx.clock) })
    .where('userId', '=', caller.id)
    .where('readAt', 'is', null)
    .where((eb) => (ids ? isAnyOf('id', ids) : eb('module', 'is not', null)))
    .returning('id')
    .execute();
  if (marked.length > 0) announceChange(ctx, [caller.id], 'notifications');
}

export async function removeOldNotifications(ctx: Context): Promise<void> {
  const { keptDays, keptPerPerson, accountNoticeDays } = notificationLimits;
  const before = (count: number) => timestamp(ctx.clock, -days(count));

  // A few people at a time, since chat shares the embedded database's one connection.
  const people = await ctx.db.selectFrom('users').select('id').execute();
  for (const userIds of batchesOf(
    people.map(({ id }) => id),
    peoplePerSweep,
  ))
    await sql`
      delete from notifications where id = any(array(
        select gone.id from unnest(${uuidArray(userIds)}) person, lateral (
          select id from notifications
          where user_id = person and created_at < ${before(keptDays)}
            and (module is not null or created_at < ${before(accountNoticeDays)})
          union all (
            select id from notifications where user_id = person and module is not null
            order by created_at desc offset ${keptPerPerson})) gone))`.execute(ctx.db);
}
