import { fork, type ChildProcess } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import pLimit from 'p-limit';
import { workerFile } from '../built-files';

const idleMs = 10_000;

/**
 * Reads users' files in a process of their own, one at a time. It stays for the next file, and ends when idle.
 * The worker calls `serveReader`.
 */
export function createFileReader<Request extends object, Answer>(
  worker: string,
  limits: { seconds: number; memoryMegabytes: number },
) {
  const oneAtATime = pLimit(1);
  let child: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  function stop(): void {
    clearTimeout(idleTimer);
    child?.kill('SIGKILL');
    child = undefined;
  }

  function start(): ChildProcess {
    // No environment and no output: a parser that a file fools finds no secret, and logs no content.
    const started = fork(workerFile(worker), [String(limits.memoryMegabytes)], {
      env: {},
      execArgv: [`--max-old-space-size=${limits.memoryMegabytes * 0.75}`],
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      serialization: 'advanced',
    });
    started.once('spawn', () => setPriority(started.pid!, constants.priority.PRIORITY_BELOW_NORMAL));
    return started;
  }

  function ask(request: Request): Promise<Answer | undefined> {
    if (!child?.connected || child.signalCode) child = start();
    const asked = child;
    const deadline = setTimeout(() => asked.kill('SIGKILL'), limits.seconds * 1000);
    return new Promise<Answer | undefined>((resolve, reject) => {
      asked.once('message', (answer) => resolve(answer as Answer)).once('error', reject);
      // Any other end, such as a shutdown, is not the file's fault.
      asked.once('exit', (code, signal) =>
        signal === 'SIGKILL' || signal === 'SIGABRT'
          ? resolve(undefined)
          : reject(new Error(`The reader ${worker} ended with ${signal ?? code}`)),
      );
      asked.send(request, () => undefined);
    }).finally(() => {
      clearTimeout(deadline);
      for (const event of ['message', 'exit', 'error']) asked.removeAllListeners(event);
    });
  }

  return {
    /** `undefined` when the file passes the limit of time or memory. */
    read: (request: Request): Promise<Answer | undefined> =>
      oneAtATime(() => {
        clearTimeout(idleTimer);
        // A process that has read other files may die of their leftovers, so then a new one tries too.
        const wasInUse = child?.connected;
        return ask(request)
          .then((answer) => answer ?? (wasInUse ? ask(request) : undefined))
          .finally(() => (idleTimer = setTimeout(stop, idleMs)));
      }),
    stop,
  };
}
