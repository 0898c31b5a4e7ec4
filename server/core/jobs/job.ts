import { sql, type Generated } from 'kysely';
import type { ModuleId } from '@contract/module-ids';
import { timestamp } from '@server/platform/clock';
import type { Json } from '@server/platform/database/tables';
import type { Context } from '../context';

declare module '@server/platform/database/tables' {
  interface Tables {
    jobs: {
      id: Generated<string>;
      companyId: string;
      module: ModuleId | null;
      kind: string;
      payload: Json<unknown>;
      runAt: string;
      attempts: Generated<number>;
    };
  }
}

/**
 * Stored work that one node claims. It is tried again after a failure or a crash, so `run` must be safe to
 * repeat. It waits while its `module` is off for the company.
 */
export interface Job<Payload = never> {
  module: ModuleId | null;
  kind: string;
  /** One can take seconds. A pile of them then holds up no other kind. */
  isSlow?: true;
  run(ctx: Context, companyId: string, payload: Payload): Promise<void>;
}

/** Upkeep that every node does now and then, so `run` must be safe to run twice at once. */
export interface Chore {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<void>;
}

export const defineJob = <Payload>(job: Job<Payload>): Job<Payload> => job;

/** Stores jobs, in the open transaction if there is one, to run at `runAt` or as soon as possible. Returns their ids. */
export async function enqueueEach<Payload>(
  ctx: Context,
  { module, kind }: Job<Payload>,
  companyId: string,
  payloads: Payload[],
  runAt = timestamp(ctx.clock),
): Promise<string[]> {
  if (payloads.length === 0) return [];
  const { rows } = await sql<{ id: string }>`
    insert into jobs (company_id, module, kind, run_at, payload)
    select ${companyId}, ${module}, ${kind}, ${runAt}, jsonb_array_elements(${JSON.stringify(payloads)}::text::jsonb)
    returning id`.execute(ctx.db);
  return rows.map(({ id }) => id);
}

export const enqueue = async <Payload>(
  ctx: Context,
  job: Job<Payload>,
  companyId: string,
  payload: Payload,
  runAt?: string,
): Promise<string> => (await enqueueEach(ctx, job, companyId, [payload], runAt))[0]!;
