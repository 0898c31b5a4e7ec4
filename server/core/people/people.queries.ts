import { sql, type Generated, type Selectable, type SqlBool } from 'kysely';
import { mediaRoutes } from '@contract/core/media';
import type { Person, User } from '@contract/core/people';
import { refuse } from '@contract/core/refusals';
import { pathOf } from '@contract/kit/route';
import type { ModuleId } from '@contract/module-ids';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { listIds } from '@server/platform/database/list-ids';
import { found } from '../caller';
import type { Context } from '../context';

interface UsersTable {
  id: Generated<string>;
  companyId: string;
  username: string;
  displayName: string;
  department: Generated<string>;
  role: Generated<string>;
  location: Generated<string>;
  workPhone: string | null;
  photoKey: string | null;
  language: string;
  isAdmin: Generated<boolean>;
  isApprover: Generated<boolean>;
  status: Generated<User['status']>;
  groupIds: Generated<string[]>;
  modules: Generated<ModuleId[]>;
  searchText: string;
  passwordHash: string;
  passwordIssuedAt: string | null;
  hasChosenPassword: Generated<boolean>;
}

declare module '@server/platform/database/tables' {
  interface Tables {
    users: UsersTable;
  }
}

export const personColumns = [
  'users.id',
  'users.displayName',
  'users.department',
  'users.role',
  'users.photoKey',
  'users.status',
] as const;

export const userColumns = [
  ...personColumns,
  'users.companyId',
  'users.username',
  'users.workPhone',
  'users.location',
  'users.language',
  'users.isAdmin',
  'users.isApprover',
  'users.groupIds',
] as const;

export const hasNeverSignedIn = sql<boolean>`(users.password_issued_at is not null and not users.has_chosen_password)`;

/** For `paginate`. */
export const byName = { by: ['users.displayName', 'users.id'], direction: 'asc' as const };

/**
 * The same order for a search. Names that match lie together, so walking the index by name could pass everyone else
 * first. An expression rules that out wherever a word is long enough for the trigram index.
 */
export const byNameAmongHits = (q: string) =>
  /[\p{L}\d]{3}/u.test(q) ? { ...byName, by: [sql`users.display_name || ''`, 'users.id'] } : byName;

export function toUser(row: Pick<Selectable<UsersTable>, Exclude<keyof User, 'photoUrl'>>): User {
  return { ...row, photoUrl: row.photoKey && pathOf(mediaRoutes.read, { key: row.photoKey }) };
}

export const selectPeople = (ctx: Context, companyId: string) =>
  ctx.db.selectFrom('users').where('users.companyId', '=', companyId);

/** The people who can be reached through a module, or with `null`, everyone who is active. */
export function selectActivePeople(ctx: Context, companyId: string, module: ModuleId | null) {
  const active = selectPeople(ctx, companyId).where('users.status', '=', 'active');
  return module ? active.where(sql<SqlBool>`${module} = any(users.modules)`) : active;
}

export async function getUser(ctx: Context, companyId: string, userId: string): Promise<User> {
  return toUser(
    found(await selectPeople(ctx, companyId).select(userColumns).where('id', '=', userId).executeTakeFirst()),
  );
}

/** Leavers included, so that old records keep their names. */
export function lookUpPeople(ctx: Context, companyId: string, ids: readonly string[]): Promise<Person[]> {
  return selectPeople(ctx, companyId).select(personColumns).where(isAnyOf('id', ids)).execute();
}

/** Everyone in an audience who has the module: those to notify or to announce a change to. */
export function audienceIds(
  ctx: Context,
  companyId: string,
  module: ModuleId | null,
  targetGroupIds: readonly string[],
): Promise<string[]> {
  const people = selectActivePeople(ctx, companyId, module);
  return listIds(targetGroupIds.length > 0 ? people.where('groupIds', '&&', uuidArray(targetGroupIds)) : people);
}

export const adminIds = (ctx: Context, companyId: string): Promise<string[]> =>
  listIds(selectActivePeople(ctx, companyId, null).where('isAdmin', '=', true));

/** Refuses unless all of these people can be written to, sent a card or invited through the module. */
export async function requireReachable(
  ctx: Context,
  companyId: string,
  module: ModuleId,
  ids: readonly string[],
): Promise<void> {
  const { count, name } = await selectPeople(ctx, companyId)
    .select([
      sql<number>`count(*)`.as('count'),
      sql<string | null>`min(display_name) filter (where ${module} <> all(modules))`.as('name'),
    ])
    .where(isAnyOf('id', ids))
    .executeTakeFirstOrThrow();
  if (count < new Set(ids).size) throw refuse('not-found');
  if (name !== null) throw refuse('person-unreachable', { name });
}
