import { Command } from 'commander';
import { readConfig, type Config } from '@server/platform/config';

/** Every command takes `--demo`. */
export const dataCommand = (name: string, description: string): Command =>
  new Command(name).description(description).option('--demo', 'use the sample company’s data folder');

export const configOf = (options: { demo?: boolean }): Config => readConfig(process.env, options);

/** Aborts at the first Ctrl-C or SIGTERM. A second one ends the process at once. */
export function stopSignal(): AbortSignal {
  const controller = new AbortController();
  const stop = () => {
    process.off('SIGINT', stop).off('SIGTERM', stop);
    controller.abort();
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
  return controller.signal;
}

export interface Login {
  companyCode: string;
  username: string;
  password: string;
}

export function printLogin(login: Login, { json }: { json?: boolean }): void {
  if (json) return console.log(JSON.stringify(login));
  console.log(`Company code  ${login.companyCode}\nUsername      ${login.username}\nPassword      ${login.password}`);
  console.log('\nThe password is shown only now, and must be changed at the first sign-in.');
}
