import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

type Variables = Record<string, string | undefined>;

const cli = 'dist/cli.js';
// The developer's own database must never be what a test or a benchmark writes to.
const environmentWith = (variables: Variables) => ({
  ...process.env,
  DATABASE_URL: '',
  HOST: '127.0.0.1',
  PORT: '0',
  ...variables,
});

export async function runCli(variables: Variables, ...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], { env: environmentWith(variables) });
  return stdout;
}

export interface ServerProcess {
  url: string;
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts the built server as operators do, and waits until it serves. */
export async function startServerProcess(variables: Variables, ...args: string[]): Promise<ServerProcess> {
  const child = spawn(process.execPath, [cli, 'serve', ...args], {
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
