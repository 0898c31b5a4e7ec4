import { sql } from 'kysely';
import type { accountRoutes } from '@contract/core/accounts';
import type { IssuedLogin, User } from '@contract/core/people';
import { refuse } from '@contract/core/refusals';
import type { BodyOf, ResponseOf } from '@contract/kit/route';
import { limits } from '@contract/limits';
import { days, timestamp } from '@server/platform/clock';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { prepared } from '@server/platform/database/prepared';
import { recordAction, type Actor } from '../audit/audit';
import { found } from '../caller';
import { getCompany } from '../companies/companies.queries';
import { transact, type Context } from '../context';
import { notify } from '../notifications/notify';
import { getUser, hasNeverSignedIn, selectActivePeople, toUser, userColumns } from '../people/people.queries';
import { countAttempt, liftLocks, lockKey } from './lock';
import { hashPassword, issuePassword, issuePasswords, verifyPassword, type IssuedPassword } from './passwords';
import { revokeSessions, startSession, type Session } from './sessions';

type SignIn = typeof accountRoutes.signIn;

const selectCredentials = (ctx: Context) =>
  ctx.db
    .selectFrom('users')
    .select(['users.id', 'users.companyId', 'users.passwordHash', 'users.passwordIssuedAt'])
    .where('users.status', '=', 'active');

const selectAccount = prepared((ctx: Context, { companyCode, username }: { companyCode: string; username: string }) =>
  selectCredentials(ctx)
    .clearSelect()
    .select([...userColumns, 'passwordHash', 'passwordIssuedAt'])
    .where('companyId', '=', (eb) => eb.selectFrom('companies').select('companies.id').where('code', '=', companyCode))
    .where('username', '=', username),
);

export async function signIn(
  ctx: Context,
  { companyCode, username, password }: BodyOf<SignIn>,
): Promise<ResponseOf<SignIn>> {
  const [account] = await selectAccount(ctx, { companyCode, username });
  const isRight = await verifyPassword(account?.passwordHash, password);
  await countAttempt(ctx, lockKey(companyCode, username), isRight);
  if (!account || !isRight) throw refuse('wrong-credentials');

  const { passwordHash, passwordIssuedAt: issuedAt, ...user } = account;
  if (issuedAt && issuedAt < timestamp(ctx.clock, -days(limits.issuedPasswordDays))) throw refuse('password-expired');

  const token = await startSession(ctx, { id: user.id, passwordHash });
  return { token, user: toUser(user), mustChangePassword: issuedAt !== null };
}

export async function changePassword(
  ctx: Context,
  session: Session,
  { currentPassword, newPassword }: BodyOf<typeof accountRoutes.changePassword>,
): Promise<void> {
  const { id } = session.caller;
  const account = found(await selectCredentials(ctx).where('id', '=', id).executeTakeFirst());
  const isRight = await verifyPassword(account.passwordHash, currentPassword);
  // Its own counter: someone else's guessing at sign-in leaves a signed-in device alone.
  await countAttempt(ctx, lockKey(id), isRight);
  if (!isRight) throw refuse('wrong-current-password').onField('currentPassword');
  if (newPassword === currentPassword) throw refuse('password-unchanged').onField('newPassword');

  const passwordHash = await hashPassword(newPassword);
  await transact(ctx, async (ctx) => {
    const changed = await ctx.db
      .updateTable('users')
      .set({ passwordHash, passwordIssuedAt: null, hasChosenPassword: true })
      .where('id', '=', id)
      .where('passwordHash', '=', account.passwordHash)
      .returning('id')
      .executeTakeFirst();
    if (!changed) throw refuse('wrong-current-password').onField('currentPassword');
    await revokeSessions(ctx, id, { except: session.id });
  });
}

/** Also lifts these people's locks and cuts their sessions. */
async function storeIssued(ctx: Context, companyId: string, logins: (IssuedPassword & { user: User })[]) {
  const ids = logins.map(({ user }) => user.id);
  const hashes = logins.map(({ passwordHash }) => passwordHash);
  await sql`
    update users set password_hash = issued.hash, password_issued_at = ${timestamp(ctx.clock)}
    from unnest(${uuidArray(ids)}, ${hashes}::text[]) as issued (id, hash) where users.id = issued.id`.execute(ctx.db);
  const { code } = await getCompany(ctx, companyId);
  await liftLocks(
    ctx,
    logins.flatMap(({ user }) => [lockKey(code, user.username), lockKey(user.id)]),
  );
  await revokeSessions(ctx, ids);
}

/** Someone who has chosen a password meanwhile is left alone. */
export async function reissuePasswords(ctx: Context, admin: Actor, userIds: string[]): Promise<IssuedLogin[]> {
  const issued = await issuePasswords(userIds.length);
  return transact(ctx, async (ctx) => {
    const rows = await selectActivePeople(ctx, admin.companyId, null)
      .select(userColumns)
      .where(isAnyOf('id', userIds))
      .where(hasNeverSignedIn)
      .orderBy(sql`array_position(${uuidArray(userIds)}, id)`)
      .forNoKeyUpdate()
      .execute();
    if (rows.length === 0) return [];
    const logins = rows.map((row, index) => ({ user: toUser(row), ...issued[index]! }));
    await storeIssued(ctx, admin.companyId, logins);
    await recordAction(ctx, admin, 'user.letters-reissued', rows.map(({ displayName }) => displayName).join(', '));
    return logins.map(({ user, password }) => ({ user, password }));
  });
}

export async function resetPassword(ctx: Context, actor: Actor, userId: string): Promise<IssuedLogin> {
  const { companyId } = actor;
  const { password, passwordHash } = await issuePassword();
  return transact(ctx, async (ctx) => {
    const user = await getUser(ctx, companyId, userId);
    await storeIssued(ctx, companyId, [{ user, password, passwordHash }]);
    // Whoever holds the new password could sign in as this person, so the person is told.
    await recordAction(ctx, actor, 'user.password-reset', user.displayName);
    await notify(ctx, companyId, [userId], {
      module: null,
      kind: 'password-reset',
      params: { by: actor.displayName ?? '' },
    });
    return { user, password };
  });
}
