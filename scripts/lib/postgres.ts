import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const debianVersions = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if they are installed. */
export function findPostgres(): string | undefined {
  const debian = existsSync(debianVersions)
    ? readdirSync(debianVersions).map((version) => join(debianVersions, version, 'bin'))
    : [];
  return [...debian, ...(process.env.PATH ?? '').split(delimiter)].find((folder) => existsSync(join(folder, 'initdb')));
}

export async function freePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
export function postgresAccount(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export interface ScratchPostgres {
  /** Append a database's name. */
  baseUrl: string;
  folder: string;
  stop(): void;
}

/** A throwaway server on loopback, with PostgreSQL's default settings but for those given. */
export async function startScratchPostgres(settings: Record<string, string | number> = {}): Promise<ScratchPostgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed');
  const folder = mkdtempSync(join(tmpdir(), 'scratch-postgres-'));
  const account = postgresAccount();
  if (account) chownSync(folder, account.uid, account.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), ['-D', folder, ...args], { ...account, cwd: folder, stdio: 'pipe' });

  const port = await freePort();
  const options = Object.entries({ port, listen_addresses: '127.0.0.1', unix_socket_directories: folder, ...settings });
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync');
  run(
    'pg_ctl',
    '--wait',
    '--log',
    join(folder, 'log'),
    '-o',
    options.map(([name, value]) => `-c ${name}=${value}`).join(' '),
    'start',
  );

  return {
    baseUrl: `postgres://postgres@127.0.0.1:${port}/`,
    folder,
    stop() {
      run('pg_ctl', '--wait', '--mode=immediate', 'stop');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
