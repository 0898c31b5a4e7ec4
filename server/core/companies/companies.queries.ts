import { sql, type Generated } from 'kysely';
import type { Company } from '@contract/core/companies';
import type { ModuleId } from '@contract/module-ids';
import type { Context } from '../context';

declare module '@server/platform/database/tables' {
  interface Tables {
    companies: {
      id: Generated<string>;
      code: string;
      name: string;
      defaultLanguage: Generated<string>;
      timeZone: Generated<string>;
      country: Generated<string>;
      accentColor: string | null;
      logoKey: string | null;
    };
  }
}

export function getCompany(ctx: Context, companyId: string): Promise<Company> {
  return ctx.db
    .selectFrom('companies')
    .selectAll()
    .select(
      sql<
        ModuleId[]
      >`array(select module_id from company_modules where company_id = companies.id and enabled order by position)`.as(
        'enabledModules',
      ),
    )
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}

/** Makes changes to a company's people, groups and modules take turns, on all nodes. */
export async function lockCompany(ctx: Context, companyId: string): Promise<void> {
  await ctx.db.selectFrom('companies').select('id').where('id', '=', companyId).forNoKeyUpdate().execute();
}
