import { sql } from 'kysely';
import type { Company } from '@contract/core/companies';
import type { User } from '@contract/core/people';
import { refuse } from '@contract/core/refusals';
import { refuseImport, type ImportProblem, type ImportResult } from '@contract/core/staff-import';
import { limits } from '@contract/limits';
import { changesBetween } from '../audit/changes';
import type { Context } from '../context';
import { selectPeople, toUser, userColumns } from '../people/people.queries';
import type { StaffEntry, StaffList } from './read-entries';

/** The groups that the file names, by their names in lower case. One that is not created yet has no id. */
export type NamedGroups = Map<string, { id?: string; name: string }>;

export type Plan = Pick<ImportResult, 'created' | 'updated'>;

const asNumber = (username: string) =>
  /^\d+(\.\d{3})*$/.test(username) ? username.replace(/^0+\B|\./g, '') : username;

/** What is wrong with rows only in view of the accounts that exist. */
export async function problemsWithAccounts(ctx: Context, companyId: string, list: StaffList): Promise<ImportProblem[]> {
  const usernames = (await selectPeople(ctx, companyId).select('username').execute()).map(({ username }) => username);
  const known = new Set(usernames);
  // A spreadsheet turns the staff number 0042 into 42, or 1042 into 1.042, which would give the person a second account.
  const byNumber = new Map(usernames.map((username) => [asNumber(username), username]));

  return list.entries.flatMap(({ row, username, details: { displayName }, groups = [] }) => {
    if (groups.length > limits.groupsPerAudience)
      return { ...refuse('too-many', { max: limits.groupsPerAudience }).body, row };
    const problem = { row, column: list.nameHeader };
    if (displayName && displayName.length > limits.nameLength)
      return { ...refuse('text-too-long', { max: limits.nameLength }).body, ...problem };
    if (known.has(username)) return [];
    const twin = byNumber.get(asNumber(username));
    if (twin) return { ...refuseImport('import-same-number', { username: twin }).body, row, value: username };
    return displayName ? [] : { ...refuse('required').body, ...problem };
  });
}

/** What these rows do to the accounts as they are now. The preview and the import both come from here. */
export async function planRows(
  ctx: Context,
  company: Company,
  entries: StaffEntry[],
  named: NamedGroups,
): Promise<Plan> {
  const rows = await selectPeople(ctx, company.id)
    .select(userColumns)
    .where('username', '=', sql<string>`any(${entries.map(({ username }) => username)}::text[])`)
    .execute();
  const users = new Map(rows.map((row) => [row.username, toUser(row)]));
  const namesById = new Map([...named.values()].map(({ id, name }) => [id, name]));
  const blank = { companyId: company.id, language: company.defaultLanguage, ...blankUser };
  const plan: Plan = { created: [], updated: [] };

  for (const { row, username, details, hasPartialName, groups: cell } of entries) {
    const wanted = [...new Set(cell?.map((name) => named.get(name.toLowerCase())!))];
    const groups = wanted.map(({ name }) => name);
    const wantedIds = wanted.flatMap(({ id }) => id ?? []);
    const before = users.get(username);
    if (!before) {
      plan.created.push({ row, groups, password: null, user: { ...blank, ...details, username, groupIds: wantedIds } });
      continue;
    }

    const user = { ...before, ...details, ...(hasPartialName && { displayName: before.displayName }) };
    const changes = changesBetween(before, user);
    if (cell) {
      changes.push(...changesBetween({ groups: before.groupIds.flatMap((id) => namesById.get(id) ?? []) }, { groups }));
      user.groupIds = [...before.groupIds.filter((id) => !namesById.has(id)), ...wantedIds];
    }
    if (changes.length > 0) plan.updated.push({ row, user, changes });
  }
  return plan;
}

const blankUser = {
  displayName: '',
  department: '',
  role: '',
  location: '',
  workPhone: null,
  photoKey: null,
  photoUrl: null,
  isAdmin: false,
  isApprover: false,
  status: 'active',
} satisfies Partial<User>;
