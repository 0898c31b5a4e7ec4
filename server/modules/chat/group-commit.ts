import type { Context } from '@server/core/context';
import { errorCodeOf } from '@server/platform/database/errors';
import { createBatcher } from './batcher';
import { commit, type Write } from './commit';

// The database answered with an SQLSTATE, and not one for a lost connection or a shutdown. While it is away,
// trying each item would only make everyone wait for many timeouts.
const isStatementError = (error: unknown) => /^(?!08|57|E)\w{5}$/.test(errorCodeOf(error));

const createGroupCommit = (ctx: Context) => createBatcher((writes: Write[]) => commit(ctx, writes), isStatementError);

/** This node's queue for messages and receipts. */
export const groupCommit = (ctx: Context) => ctx.instance(createGroupCommit);
