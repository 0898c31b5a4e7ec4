import { randomUUID } from 'node:crypto';
import type { Company } from '@contract/core/companies';
import type { IssuedLogin, NewUser, User, UserChanges } from '@contract/core/people';
import { refuse } from '@contract/core/refusals';
import { foldText } from '@contract/rules/matcher';
import { toE164 } from '@contract/rules/phone';
import { timestamp } from '@server/platform/clock';
import { issuePassword } from '../accounts/passwords';
import { revokeSessions } from '../accounts/sessions';
import { announceToCompany } from '../announce';
import { recordAction } from '../audit/audit';
import type { Caller } from '../caller';
import { getCompany } from '../companies/companies.queries';
import { transact, type Context } from '../context';
import { requireGroups } from '../groups/groups.queries';
import { changePeople } from './change-people';
import { getUser, toUser, userColumns } from './people.queries';

// Keeps an insert below the database's limit on parameters.
const rowsPerInsert = 1_000;

const searchTextOf = ({ displayName, department = '', role = '' }: UserChanges): string =>
  foldText([displayName, department, role].join('\n'));

function storedPhone(typed: string | null | undefined, company: Company): string | null {
  if (!typed) return null;
  const number = toE164(typed, company.country);
  if (!number) throw refuse('invalid-phone').onField('workPhone');
  return number;
}

export function createUsers(
  ctx: Context,
  companyId: string,
  newUsers: (NewUser & { passwordHash: string })[],
): Promise<User[]> {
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
      for (let start = 0; start < rows.length; start += rowsPerInsert) {
        const insert = ctx.db.insertInto('users').values(rows.slice(start, start + rowsPerInsert));
        for (const row of await insert
          .onConflict((conflict) => conflict.doNothing())
          .returning(userColumns)
          .execute())
          created.set(row.id, toUser(row));
      }
      announceToCompany(ctx, companyId, 'people');
      return rows.map(({ id, username }) => {
        const user = created.get(id);
        if (!user) throw refuse('username-taken', { username }).onField('username');
        return user;
      });
    },
  );
}

export async function createUser(ctx: Context, admin: Caller, newUser: NewUser): Promise<IssuedLogin> {
  const { password, passwordHash } = await issuePassword();
  return transact(ctx, async (ctx) => {
    const [user] = await createUsers(ctx, admin.companyId, [{ ...newUser, passwordHash }]);
    await recordAction(ctx, admin, 'user.created', newUser.displayName);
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
    await recordAction(ctx, admin, 'user.changed', user.displayName);
    announceToCompany(ctx, companyId, 'people');
    return getUser(ctx, companyId, userId);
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
