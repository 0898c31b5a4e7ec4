import { createHash, randomBytes } from 'node:crypto';
import { sql, type Generated } from 'kysely';
import { refuse } from '@contract/core/refusals';
import { limits } from '@contract/limits';
import { batched } from '@server/platform/batched';
import { days, timestamp } from '@server/platform/clock';
import { isAnyOf } from '@server/platform/database/conditions';
import { opaque, prepared } from '@server/platform/database/prepared';
import { signals } from '../announce';
import { callerColumns, type Caller } from '../caller';
import type { Context } from '../context';

declare module '@server/platform/database/tables' {
  interface Tables {
    sessions: {
      id: Generated<string>;
      companyId: string;
      userId: string;
      tokenHash: string;
      usedAt: string;
      revoked: Generated<boolean>;
    };
  }
}

export interface Session {
  id: string;
  caller: Caller;
  mustChangePassword: boolean;
  dataEpoch: string;
}

const hashToken = (token: string): string => createHash('sha256').update(token).digest('hex');

type NewSession = { id: string; passwordHash: string | null; tokenHash: string; usedAt: string };

// One statement, since a transaction would hold up chat on the embedded database.
const insertSession = prepared((ctx: Context, { id, passwordHash, tokenHash, usedAt }: NewSession) =>
  ctx.db
    .insertInto('sessions')
    .columns(['companyId', 'userId', 'tokenHash', 'usedAt'])
    .expression((eb) =>
      eb
        .selectFrom('users')
        .select(['users.companyId', 'users.id', eb.val(tokenHash).as('tokenHash'), eb.val(usedAt).as('usedAt')])
        .where('users.id', '=', id)
        .where('status', '=', 'active')
        .where('passwordHash', '=', sql<string>`coalesce(${passwordHash}, password_hash)`)
        .forShare(),
    )
    .returning('id'),
);

/** Pass the hash that a password was checked against, so that a reset meanwhile leaves no session behind. */
export async function startSession(
  ctx: Context,
  { id, passwordHash }: { id: string; passwordHash?: string },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const session = { id, passwordHash: passwordHash ?? null, tokenHash: hashToken(token), usedAt: timestamp(ctx.clock) };
  const [started] = await insertSession(ctx, session);
  if (!started) throw refuse('wrong-credentials');
  return token;
}

const selectSessions = prepared((ctx: Context, { tokenHashes }: { tokenHashes: string[] }) =>
  ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      ...callerColumns,
      'users.passwordIssuedAt',
      'sessions.id as sessionId',
      'sessions.tokenHash',
      'sessions.usedAt',
      'sessions.revoked',
    ])
    .select((eb) => eb.selectFrom('installation').select('dataEpoch').$asScalar().as('dataEpoch'))
    .where('sessions.tokenHash', '=', sql<string>`any(${opaque(tokenHashes, 'text[]')})`),
);

const createSessionLookUp = (ctx: Context) =>
  batched(async (tokenHashes: string[]) => {
    const rows = await selectSessions(ctx, { tokenHashes });
    return new Map(rows.map(({ tokenHash, ...row }) => [tokenHash, row]));
  });

/** Read afresh for every request, so that a change on one node holds on all of them at once. */
export async function authenticate(ctx: Context, token: unknown): Promise<Session> {
  if (typeof token !== 'string') throw refuse('no-session');
  const row = await ctx.instance(createSessionLookUp)(hashToken(token));
  if (!row) throw refuse('no-session');

  const { sessionId, usedAt, revoked, passwordIssuedAt, dataEpoch, ...caller } = row;
  if (revoked) throw refuse('session-revoked');
  if (usedAt < timestamp(ctx.clock, -days(limits.idleSessionDays))) throw refuse('session-expired');
  if (usedAt < timestamp(ctx.clock, -days(1))) {
    await ctx.db
      .updateTable('sessions')
      .set({ usedAt: timestamp(ctx.clock) })
      .where('id', '=', sessionId)
      .execute()
      // People can still read while the disk is full.
      .catch((err: unknown) => ctx.log.warn({ err }, 'session not renewed'));
  }
  return { id: sessionId, caller, mustChangePassword: passwordIssuedAt !== null, dataEpoch };
}

export function requireOwnPassword(session: Session): void {
  if (session.mustChangePassword) throw refuse('password-change-required');
}

/** Cuts a person's sessions and their sockets. The rows stay, so that a phone learns of it weeks later. */
export async function revokeSessions(
  ctx: Context,
  userIds: string | string[],
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  const revoked = await ctx.db
    .updateTable('sessions')
    .set({ revoked: true })
    .where(isAnyOf('userId', [userIds].flat()))
    .where('revoked', '=', false)
    .$if(only !== undefined, (query) => query.where('id', '=', only!))
    .$if(except !== undefined, (query) => query.where('id', '!=', except!))
    .returning('id')
    .execute();
  ctx.afterCommit(() =>
    ctx.realtime.signal(
      signals.sessionsRevoked,
      revoked.map(({ id }) => id),
    ),
  );
}
