import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { minutes, timestamp } from '@server/platform/clock';
import type { Context } from '../context';
import type { Chore, Job } from './job';

const pollMs = 500;
const leaseMs = minutes(2);
const longestRetryMs = minutes(60);

/** Claiming moves `run_at` past the lease, so a job whose node dies simply becomes due again. */
function claimJob(ctx: Context, exceptKinds: string[]) {
  const due = sql<string>`(
    select id from jobs
    where run_at <= ${timestamp(ctx.clock)} and kind <> all(${exceptKinds}::text[])
      and (module is null or exists (select from company_modules m where m.company_id = jobs.company_id and m.module_id = jobs.module and m.enabled))
    order by run_at limit 1 for update skip locked)`;
  return ctx.db
    .updateTable('jobs')
    .set((eb) => ({ runAt: timestamp(ctx.clock, leaseMs), attempts: eb('attempts', '+', 1) }))
    .where('id', '=', due)
    .returningAll()
    .executeTakeFirst();
}

/** Keeps a claim for as long as its job runs, so that no other node starts a slow job again. */
async function whileLeased(ctx: Context, id: string, work: () => Promise<void>): Promise<void> {
  const renewal = setInterval(() => {
    postpone(ctx, id, leaseMs).catch((err: unknown) => ctx.log.warn({ err }, 'job lease not renewed'));
  }, leaseMs / 4);
  await work().finally(() => clearInterval(renewal));
}

const postpone = (ctx: Context, id: string, ms: number) =>
  ctx.db
    .updateTable('jobs')
    .set({ runAt: timestamp(ctx.clock, ms) })
    .where('id', '=', id)
    .execute();

const jobsOf = (ctx: Context): Job[] => ctx.parts.flatMap((part) => part.jobs ?? []);

/** Runs one due job. Returns whether there was one. */
export async function runNextJob(ctx: Context, exceptKinds: string[] = []): Promise<boolean> {
  const claimed = await claimJob(ctx, exceptKinds);
  if (!claimed) return false;
  const { id, kind, companyId, payload, attempts } = claimed;
  try {
    const job = jobsOf(ctx).find((candidate) => candidate.kind === kind);
    if (!job) throw new Error('No part declares this kind of job');
    await whileLeased(ctx, id, () => job.run(ctx, companyId, payload as never));
    await ctx.db.deleteFrom('jobs').where('id', '=', id).execute();
  } catch (err) {
    ctx.log.error({ err, kind, attempts }, 'job failed');
    await postpone(ctx, id, Math.min(longestRetryMs, 1000 * 2 ** attempts));
  }
  return true;
}

export const choresOf = (ctx: Context): Chore[] => ctx.parts.flatMap((part) => part.chores ?? []);

/** Runs jobs and chores until the returned function is called, which waits for those under way. */
export function startBackgroundWork(ctx: Context): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function repeat({ name, everyMs, run }: Chore): Promise<void> {
    let hasFailed = false;
    while (!signal.aborted) {
      try {
        await run(ctx);
        hasFailed = false;
      } catch (err) {
        // A quick chore would fill the log for as long as the database is away.
        if (!hasFailed || everyMs >= minutes(1)) ctx.log.error({ err, chore: name }, 'chore failed');
        hasFailed = true;
      }
      await sleep(everyMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const dueJobs = (exceptKinds: string[]): Chore => ({
    name: 'jobs',
    everyMs: pollMs,
    async run() {
      while (!signal.aborted && (await runNextJob(ctx, exceptKinds)));
    },
  });

  const slowKinds = jobsOf(ctx).flatMap(({ kind, isSlow }) => (isSlow ? kind : []));
  const loops = [dueJobs([]), dueJobs(slowKinds), ...choresOf(ctx)].map(repeat);
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
