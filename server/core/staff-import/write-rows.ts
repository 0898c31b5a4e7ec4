import { sql } from 'kysely';
import type { Company } from '@contract/core/companies';
import type { User } from '@contract/core/people';
import { issuePasswords } from '../accounts/passwords';
import { lockCompany } from '../companies/companies.queries';
import { transact, type Context } from '../context';
import { requireGroups } from '../groups/groups.queries';
import { changePeople } from '../people/change-people';
import { insertUsers, searchTextOf } from '../people/people.service';
import { planRows, type NamedGroups, type Plan } from './plan';
import type { StaffEntry } from './read-entries';

async function updateUsers(ctx: Context, companyId: string, users: User[]): Promise<void> {
  const records = JSON.stringify(users.map((user) => ({ ...user, searchText: searchTextOf(user) })));
  await changePeople(
    ctx,
    companyId,
    users.map(({ id }) => id),
    async (ctx) => {
      await requireGroups(
        ctx,
        companyId,
        users.flatMap(({ groupIds }) => groupIds),
      );
      await sql`
      update users set display_name = fresh."displayName", department = fresh.department, role = fresh.role,
        location = fresh.location, work_phone = fresh."workPhone", language = fresh.language,
        group_ids = fresh."groupIds", search_text = fresh."searchText"
      from jsonb_to_recordset(${records}::text::jsonb) as fresh (id uuid, "displayName" text, department text, role text,
        location text, "workPhone" text, language text, "groupIds" uuid[], "searchText" text)
      where users.id = fresh.id`.execute(ctx.db);
    },
  );
}

/** Plans the rows again under the company's lock, so that no edit since the preview is overwritten unseen. */
export async function writeRows(
  ctx: Context,
  company: Company,
  entries: StaffEntry[],
  groups: NamedGroups,
  newAccounts: number,
): Promise<Plan> {
  const passwords = await issuePasswords(newAccounts);
  return transact(ctx, async (ctx) => {
    await lockCompany(ctx, company.id);
    const { created, updated } = await planRows(ctx, company, entries, groups);
    if (updated.length > 0)
      await updateUsers(
        ctx,
        company.id,
        updated.map(({ user }) => user),
      );
    if (created.length === 0) return { created, updated };

    const accounts = created.map(({ user: { photoUrl: _derived, ...user } }, index) => ({
      ...user,
      passwordHash: passwords[index]!.passwordHash,
    }));
    const users = await insertUsers(ctx, company.id, accounts);
    return {
      created: created.map((entry, index) => ({ ...entry, user: users[index]!, password: passwords[index]!.password })),
      updated,
    };
  });
}
