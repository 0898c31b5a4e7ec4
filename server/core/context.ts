import type { BlobStore } from '@server/platform/blobs/blob-store';
import type { Clock } from '@server/platform/clock';
import type { Config } from '@server/platform/config';
import type { Database } from '@server/platform/database/tables';
import type { Log } from '@server/platform/log';
import type { Realtime } from '@server/platform/realtime/realtime';
import type { Part, ServerModule } from './part';

/** What every service gets as its first argument. */
export interface Context {
  /** The open transaction inside `transact`, else the database. */
  db: Database;
  clock: Clock;
  blobs: BlobStore;
  realtime: Realtime;
  log: Log;
  config: Config;
  modules: ServerModule[];
  /** The core's parts and the modules. */
  parts: Part[];
  /** Runs once the open transaction has committed, or at once outside of one. */
  afterCommit(effect: () => void): void;
  /** This node's one instance of something, such as a queue. `create` gets a context outside any transaction. */
  instance<Thing>(create: (ctx: Context) => Thing): Thing;
}

/**
 * Runs `work` in a transaction, or joins the open one. Name the inner context `ctx` too: the embedded
 * database has one connection, so a query on the outer one would wait for ever.
 */
export async function transact<Result>(ctx: Context, work: (ctx: Context) => Promise<Result>): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);
  const effects: (() => void)[] = [];
  const result = await ctx.db
    .transaction()
    .execute((db) => work({ ...ctx, db, afterCommit: (effect) => void effects.push(effect) }));
  for (const effect of effects) effect();
  return result;
}
