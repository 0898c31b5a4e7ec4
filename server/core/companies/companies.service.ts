import { z } from 'zod';
import { newLoginNameSchema, type IssuedLogin } from '@contract/core/people';
import { refuse } from '@contract/core/refusals';
import { languageSchema, nameSchema } from '@contract/kit/fields';
import { moduleIds, moduleIdSchema } from '@contract/module-ids';
import { issuePassword } from '../accounts/passwords';
import { transact, type Context } from '../context';
import { createUsers } from '../people/people.service';

export const newCompanySchema = z.object({
  code: newLoginNameSchema,
  name: nameSchema,
  admin: newLoginNameSchema,
  adminName: nameSchema.optional(),
  language: languageSchema.optional(),
  modules: z.array(moduleIdSchema).default([...moduleIds]),
});

/** Creates a company and returns the login of its first admin. */
export async function createCompany(
  ctx: Context,
  { code, name, admin, adminName = admin, language, modules }: z.output<typeof newCompanySchema>,
): Promise<IssuedLogin> {
  const { password, passwordHash } = await issuePassword();
  return transact(ctx, async (ctx) => {
    const company = await ctx.db
      .insertInto('companies')
      .values({ code, name, defaultLanguage: language })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!company) throw refuse('company-code-taken', { code });

    const companyId = company.id;
    await ctx.db
      .insertInto('companyModules')
      .values(
        moduleIds.map((moduleId, position) => ({ companyId, moduleId, position, enabled: modules.includes(moduleId) })),
      )
      .execute();
    const [user] = await createUsers(ctx, companyId, [
      { username: admin, displayName: adminName, isAdmin: true, passwordHash },
    ]);
    return { user: user!, password };
  });
}
