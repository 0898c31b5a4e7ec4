import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { Login } from './api-client';

type Variables = Record<string, string | undefined>;

/** The checkout's build, unless the variable `CLI` names an installed one. */
const cliOf = (variables: Variables) => variables.CLI ?? 'dist/cli.js';
// The developer's own database must never be what a test or a benchmark writes to.
const environmentWith = (variables: Variables) => ({
  ...process.env,
  DATABASE_URL: '',
  S3_URL: '',
  S3_ACCESS_KEY_ID: '',
  S3_SECRET_ACCESS_KEY: '',
  HOST: '127.0.0.1',
  PORT: '0',
  ...variables,
});

export async function runCli(variables: Variables, ...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [cliOf(variables), ...args], {
    env: environmentWith(variables),
  });
  return stdout;
}

/** Returns the login of its admin. */
export async function createCompanyByCli(variables: Variables, code: string): Promise<Login> {
  const options = ['--code', code, '--name', code, '--admin', 'admin', '--json'];
  return JSON.parse(await runCli(variables, 'company', 'create', ...options)) as Login;
}

export interface ServerProcess {
  url: string;
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts the built server as operators do, and waits until it serves. */
export async function startServerProcess(variables: Variables, ...args: string[]): Promise<ServerProcess> {
  const child = spawn(process.execPath, [cliOf(variables), 'serve', ...args], {
    env: environmentWith(variables),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /running at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(([code]) => reject(new Error(`The server ended with code ${code}`)));
  });

  return {
    url,
    pid: child.pid!,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
