import { Command } from 'commander';
import { Refusal } from '@contract/kit/refusal';
import { OperatorError } from '@server/platform/operator-error';
import packageJson from '../../package.json';
import { backup } from './backup';
import { companyCreate } from './company-create';
import { restore } from './restore';
import { serve } from './serve';
import { translationInstall } from './translation-install';
import { userResetPassword } from './user-reset-password';

const program = new Command(packageJson.name)
  .description(packageJson.description)
  .version(packageJson.version)
  .addCommand(serve)
  .addCommand(backup)
  .addCommand(restore)
  .addCommand(new Command('company').description('manage companies').addCommand(companyCreate))
  .addCommand(new Command('user').description('manage accounts').addCommand(userResetPassword))
  .addCommand(new Command('translation').description('manage the translation engine').addCommand(translationInstall));

try {
  await program.parseAsync();
} catch (error) {
  const explainsItself =
    error instanceof OperatorError || error instanceof Refusal || (error instanceof Error && 'syscall' in error);
  console.error(explainsItself ? error.message : error);
  process.exitCode = 1;
}
