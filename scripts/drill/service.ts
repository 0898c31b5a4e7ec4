import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { postgresAccount } from '../lib/postgres';

export const readEnvFile = (file: string) => parseEnv(readFileSync(file, 'utf8')) as Record<string, string>;

function withDescendants(pids: number[]): number[] {
  const lines = execFileSync('ps', ['-A', '-o', 'pid=,ppid='], { encoding: 'utf8' }).trim().split('\n');
  const processes = lines.map((line) => line.trim().split(/\s+/).map(Number) as [number, number]);
  const family = [...pids];
  for (const member of family) family.push(...processes.filter(([, parent]) => parent === member).map(([id]) => id));
  return family;
}

function signalIfAlive(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

/** Runs the command of a systemd unit from deploy/, and like systemd starts it again when it ends by itself. */
export class Service {
  private child?: ChildProcess;
  private restart?: NodeJS.Timeout;

  constructor(
    private readonly name: string,
    private readonly folder: string,
    private readonly path: string,
    /** Names a process that the service has detached from itself, as Patroni does with PostgreSQL. */
    private readonly pidFile?: string,
  ) {}

  start(): void {
    const unit = readFileSync(join(this.folder, 'config', `staff-${this.name}.service`), 'utf8');
    const setting = (key: string) => new RegExp(`^${key}=(.*)$`, 'm').exec(unit)?.[1];
    const [program, ...args] = setting('ExecStart')!.split(' ');
    const envFile = setting('EnvironmentFile');
    const log = openSync(join(this.folder, `${this.name}.log`), 'a');

    this.child = spawn(program!, args, {
      ...(setting('User') === 'postgres' && postgresAccount()),
      cwd: this.folder,
      env: { PATH: this.path, ...(envFile && readEnvFile(envFile)) },
      stdio: ['ignore', log, log],
      // Ctrl-C reaches only the drill, which then ends each service with its children.
      detached: true,
    });
    this.child.once('exit', () => {
      if (this.child) this.restart = setTimeout(() => this.start(), Number(setting('RestartSec')) * 1000);
    });
  }

  /** As a crash does: no process of the service gets to say goodbye. */
  async kill(): Promise<void> {
    const { child } = this;
    this.child = undefined;
    clearTimeout(this.restart);
    if (!child) return;
    const isRunning = child.pid !== undefined && child.exitCode === null && child.signalCode === null;
    const roots = isRunning ? [child.pid] : [];
    if (this.pidFile && existsSync(this.pidFile)) roots.push(parseInt(readFileSync(this.pidFile, 'utf8')));
    // Frozen first, so that none starts another or reacts to the end of one.
    for (const signal of ['SIGSTOP', 'SIGKILL'] as const)
      for (const pid of withDescendants(roots.filter((root) => root > 0))) signalIfAlive(pid, signal);
    if (isRunning) await once(child, 'exit');
  }
}
