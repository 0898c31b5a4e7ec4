import { randomUUID } from 'node:crypto';
import type { Company } from '@contract/core/companies';
import type { IssuedLogin, NewUser, User, UserChanges } from '@contract/core/people';
import { refuse } from '@contract/core/refusals';
import { foldText } from '@contract/rules/matcher';
import { toE164 } from '@contract/rules/phone';
import { batchesOf } from '@server/platform/batches';
import { timestamp } from '@server/platform/clock';
import { issuePassword } from '../accounts/passwords';
import { revokeSessions } from '../accounts/sessions';
import { announceToCompany } from '../announce';
import { recordAction } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import type { Caller } from '../caller';
import { getCompany } from '../companies/companies.queries';
import { transact, type Context } from '../context';
import { requireGroups } from '../groups/groups.queries';
import { changePeople } from './change-people';
import { getUser, toUser, userColumns } from './people.queries';

// Keeps an insert below the database's limit on parameters.
const rowsPerInsert = 1_000;

export const searchTextOf = ({ displayName, department = '', role = '' }: UserChanges): string =>
  foldText([displayName, department, role].join('\n'));

function storedPhone(typed: string | null | undefined, company: Company): string | null {
  if (!typed) return null;
  const number = toE164(typed, company.country);
  if (!number) throw refuse('invalid-phone').onField('workPhone');
  return number;
}

type NewAccount = NewUser & { passwordHash: string };

/** Tells no open app, so that an import can do that once at its end. */
export function insertUsers(ctx: Context, companyId: string, newUsers: NewAccount[]): Promise<User[]> {
  const withIds = newUsers.map((user) => ({ ...user, id: randomUUID() }));
  return changePeople(
    ctx,
    companyId,
    withIds.map(({ id }) => id),
    async (ctx) => {
      const company = await getCompany(ctx, companyId);
      await requireGroups(
        ctx,
        companyId,
        newUsers.flatMap((user) => user.groupIds ?? []),
      );
      const rows = withIds.map((user) => ({
        ...user,
        companyId,
        language: user.language ?? company.defaultLanguage,
        workPhone: storedPhone(user.workPhone, company),
        searchText: searchTextOf(user),
        passwordIssuedAt: timestamp(ctx.clock),
      }));

      const created = new Map<string, User>();
      for (const batch of batchesOf(rows, rowsPerInsert)) {
        const insert = ctx.db.insertInto('users').values(batch);
        for (const row of await insert
          .onConflict((conflict) => conflict.doNothing())
          .returning(userColumns)
          .execute())
          created.set(row.id, toUser(row));
      }
      return rows.map(({ id, username }) => {
        const user = created.get(id);
        if (!user) throw refuse('username-taken', { username }).onField('username');
        return user;
      });
    },
  );
}

export async function createUsers(ctx: Context, companyId: string, newUsers: NewAccount[]): Promise<User[]> {
  const users = await insertUsers(ctx, companyId, newUsers);
  announceToCompany(ctx, companyId, 'people');
  return users;
}

export async function createUser(ctx: Context, admin: Caller, newUser: NewUser): Promise<IssuedLogin> {
  const { password, passwordHash } = await issuePassword();
  return transact(ctx, async (ctx) => {
    const [user] = await createUsers(ctx, admin.companyId, [{ ...newUser, passwordHash }]);
    const { isAdmin, isApprover } = user!;
    await recordAction(ctx, admin, 'user.created', newUser.displayName, {
      changes: changesBetween({ isAdmin: false, isApprover: false }, { isAdmin, isApprover }),
    });
    return { user: user!, password };
  });
}

export function updateUser(ctx: Context, admin: Caller, userId: string, changes: UserChanges): Promise<User> {
  const { companyId } = admin;
  return changePeople(ctx, companyId, [userId], async (ctx) => {
    const user = await getUser(ctx, companyId, userId);
    await requireGroups(ctx, companyId, changes.groupIds ?? []);
    const workPhone =
      changes.workPhone === undefined ? undefined : storedPhone(changes.workPhone, await getCompany(ctx, companyId));
    await ctx.db
      .updateTable('users')
      .set({ ...changes, workPhone, searchText: searchTextOf({ ...user, ...changes }) })
      .where('id', '=', userId)
      .execute();
    const after = await getUser(ctx, companyId, userId);
    const changed = changesBetween(user, after);
    if (changed.length > 0) await recordAction(ctx, admin, 'user.changed', user.displayName, { changes: changed });
    announceToCompany(ctx, companyId, 'people');
    return after;
  });
}

export function setUserStatus(ctx: Context, admin: Caller, userId: string, status: User['status']): Promise<User> {
  return changePeople(ctx, admin.companyId, [userId], async (ctx) => {
    const user = await getUser(ctx, admin.companyId, userId);
    if (user.status === status) return user;
    await ctx.db.updateTable('users').set({ status }).where('id', '=', userId).execute();
    if (status === 'deactivated') await revokeSessions(ctx, userId);
    await recordAction(ctx, admin, status === 'active' ? 'user.reactivated' : 'user.deactivated', user.displayName);
    announceToCompany(ctx, admin.companyId, 'people');
    return { ...user, status };
  });
}

export function signOutUser(ctx: Context, admin: Caller, userId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const user = await getUser(ctx, admin.companyId, userId);
    await revokeSessions(ctx, userId);
    await recordAction(ctx, admin, 'user.signed-out', user.displayName);
  });
}
