import { refuse } from '@contract/core/refusals';
import { Refusal } from '@contract/kit/refusal';
import { errorCodeOf } from './database/errors';
import type { Log } from './log';

const diskFull = /^(ENOSPC|EDQUOT|53100)$/;
const passingCodes =
  /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE|E(HOST|NET)UNREACH|STORE_UNAVAILABLE|08...|57P0.|53300|25006|25P03|40001|40P01)$/;
/** `pg` gives these errors no code. */
const lostConnection = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a conn)/;

/** What to tell the caller. Anything unplanned is logged, and its details stay on the server. */
export function refusalOfError(error: unknown, log: Log, where: string): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: error, where }, 'request failed');
  const code = errorCodeOf(error);
  if (diskFull.test(code)) return refuse('storage-full');
  const mayPass = passingCodes.test(code) || (error instanceof Error && lostConnection.test(error.message));
  return refuse(mayPass ? 'server-unavailable' : 'server-error');
}
