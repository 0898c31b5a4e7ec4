import { z } from 'zod';
import { loginNameSchema } from '@contract/core/people';
import { resetPassword } from '@server/core/accounts/accounts.service';
import { OperatorError } from '@server/platform/operator-error';
import { configOf, dataCommand, printLogin, type Login } from './command';
import { defineTask, runTask } from './task';

export const resetPasswordTask = defineTask({
  name: 'reset-password',
  input: z.object({ company: loginNameSchema, username: loginNameSchema }),
  async run(ctx, { company, username }): Promise<Login> {
    const user = await ctx.db
      .selectFrom('users')
      .innerJoin('companies', 'companies.id', 'users.companyId')
      .select(['users.id', 'users.companyId', 'users.status'])
      .where('companies.code', '=', company)
      .where('users.username', '=', username)
      .executeTakeFirst();
    if (!user) throw new OperatorError(`There is no user "${username}" in a company with the code "${company}".`);
    if (user.status !== 'active')
      throw new OperatorError(
        `"${username}" is deactivated, so no password would work. An admin can reactivate the account.`,
      );
    const { password } = await resetPassword(ctx, { companyId: user.companyId }, user.id);
    return { companyCode: company, username, password };
  },
});

export const userResetPassword = dataCommand('reset-password', 'issue a new password and lift a lock')
  .requiredOption('--company <code>', 'the company’s code')
  .requiredOption('--username <username>', 'the person’s username')
  .option('--json', 'print only JSON')
  .action(async (options: { demo?: boolean; json?: boolean }) =>
    printLogin(await runTask(configOf(options), resetPasswordTask, options), options),
  );
