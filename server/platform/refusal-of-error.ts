import { refuse } from '@contract/core/refusals';
import { Refusal } from '@contract/kit/refusal';
import { errorCodeOf } from './database/errors';
import type { Log } from './log';

const diskFull = /^(ENOSPC|EDQUOT|53100)$/;
const databaseAway = /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|08...|57P0.|25006|40001|40P01)$/;

/** What to tell the caller. Anything unplanned is logged, and its details stay on the server. */
export function refusalOfError(error: unknown, log: Log, where: string): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: error, where }, 'request failed');
  const code = errorCodeOf(error);
  if (diskFull.test(code)) return refuse('storage-full');
  return refuse(databaseAway.test(code) ? 'server-unavailable' : 'server-error');
}
