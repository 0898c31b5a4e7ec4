import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { refuse } from '@contract/core/refusals';
import { limits } from '@contract/limits';
import { days, minutes, timestamp } from '@server/platform/clock';
import { prepared } from '@server/platform/database/prepared';
import type { Context } from '../context';

declare module '@server/platform/database/tables' {
  interface Tables {
    passwordFailures: { key: string; failures: number; failedAt: string };
  }
}

// Hashed, because people type their password into the wrong field.
export const lockKey = (...names: string[]): string => createHash('sha256').update(JSON.stringify(names)).digest('hex');

const refuseLocked = () => refuse('account-locked', { minutes: limits.lockMinutes });

const isLocked = (since: string) =>
  sql<boolean>`(password_failures.failures >= ${limits.signInFailures} and password_failures.failed_at > ${since})`;

const clearUnlessLocked = prepared((ctx: Context, { key, since }: { key: string; since: string }) =>
  ctx.db
    .updateTable('passwordFailures')
    .set({ failures: sql`case when ${isLocked(since)} then failures else 0 end` })
    .where('key', '=', key)
    .returning('failures'),
);

/**
 * Counts an attempt after its password was checked, and throws while the key is locked. Attempts made
 * at once are counted in turn, so past the fifth failure even a right guess learns nothing.
 */
export async function countAttempt(ctx: Context, key: string, succeeded: boolean): Promise<void> {
  const since = timestamp(ctx.clock, -minutes(limits.lockMinutes));
  if (succeeded) {
    const [kept] = await clearUnlessLocked(ctx, { key, since });
    if (kept?.failures) throw refuseLocked();
    return;
  }

  const failedAt = timestamp(ctx.clock);
  const counted = await ctx.db
    .insertInto('passwordFailures')
    .values({ key, failures: 1, failedAt })
    .onConflict((conflict) =>
      conflict
        .column('key')
        // The remainder starts a fresh count after a lock has run out.
        .doUpdateSet({ failures: sql`password_failures.failures % ${limits.signInFailures} + 1`, failedAt })
        .where((eb) => eb.not(isLocked(since))),
    )
    .returning('failures')
    .executeTakeFirst();
  if (!counted || counted.failures >= limits.signInFailures) throw refuseLocked();
}

export async function liftLocks(ctx: Context, keys: string[]): Promise<void> {
  await ctx.db
    .deleteFrom('passwordFailures')
    .where('key', '=', sql<string>`any(${keys}::text[])`)
    .execute();
}

export async function forgetOldFailures(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('passwordFailures')
    .where('failedAt', '<', timestamp(ctx.clock, -days(1)))
    .execute();
}
