import { sql, type Expression, type SqlBool } from 'kysely';
import { refuse } from '@contract/core/refusals';
import type { Route } from '@contract/kit/route';
import type { ModuleId } from '@contract/module-ids';
import { uuidArray } from '@server/platform/database/conditions';

/** Who acts. Everything that access rules need is here, so they cost no further query. */
export interface Caller {
  id: string;
  companyId: string;
  displayName: string;
  isAdmin: boolean;
  isApprover: boolean;
  groupIds: string[];
  /** The modules that are on for this person. Empty for a leaver. */
  modules: ModuleId[];
}

export const callerColumns = [
  'users.id',
  'users.companyId',
  'users.displayName',
  'users.isAdmin',
  'users.isApprover',
  'users.groupIds',
  'users.modules',
] as const;

export const hasModule = (caller: Caller, module: ModuleId | null): boolean =>
  module === null || caller.modules.includes(module);

/** The gate in front of every route and event. */
export function requireAccess(caller: Caller, { access, module }: Pick<Route, 'access' | 'module'>): void {
  if (access === 'admin' && !caller.isAdmin) throw refuse('admins-only');
  const passesAsAdmin = caller.isAdmin && (access === 'admin' || access === 'person-or-admin');
  if (!passesAsAdmin && !hasModule(caller, module)) throw refuse('module-off');
}

/** Rows whose `uuid[]` audience column is empty or names one of the caller's groups. */
export const inAudience = (column: string, caller: Caller): Expression<SqlBool> =>
  sql<SqlBool>`(${sql.ref(column)} = '{}' or ${sql.ref(column)} && ${uuidArray(caller.groupIds)})`;

/** A foreign record and a missing one get the same answer. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw refuse('not-found');
  return row;
}
