import { moduleIds } from '@contract/module-ids';
import { createCompany, newCompanySchema } from '@server/core/companies/companies.service';
import { configOf, dataCommand, printLogin, type Login } from './command';
import { defineTask, runTask } from './task';

export const createCompanyTask = defineTask({
  name: 'create-company',
  input: newCompanySchema,
  async run(ctx, input): Promise<Login> {
    const { user, password } = await createCompany(ctx, input);
    return { companyCode: input.code, username: user.username, password };
  },
});

export const companyCreate = dataCommand('create', 'create a company and its first admin')
  .requiredOption('--code <code>', 'what its people type at sign-in')
  .requiredOption('--name <name>', 'the company’s name')
  .requiredOption('--admin <username>', 'the first admin’s username')
  .option('--admin-name <name>', 'the name that colleagues see (default: the username)')
  .option('--language <code>', 'the default language, such as de')
  .option('--modules <ids>', `the modules to switch on (default: ${moduleIds.join(',')})`, (list) =>
    list.split(/[\s,]+/).filter(Boolean),
  )
  .option('--json', 'print only JSON')
  .action(async (options: { demo?: boolean; json?: boolean }) =>
    printLogin(await runTask(configOf(options), createCompanyTask, options), options),
  );
