import { fork, type ChildProcess } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import pLimit from 'p-limit';
import type { Context } from '@server/core/context';
import { workerFile } from '@server/platform/built-files';
import type { ExtractionRequest } from './extract-text.worker';
import { extractionLimits, type SearchableText } from './searchable-text';

const idleMs = 10_000;
const noText: SearchableText = { pages: [], slices: [] };

/** Reads files in a process of their own, one at a time. It stays for the next file, and ends when idle. */
export function createExtractor({ log }: Pick<Context, 'log'>) {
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
    const started = fork(workerFile('extract-text'), {
      env: {},
      execArgv: [`--max-old-space-size=${extractionLimits.memoryMegabytes * 0.75}`],
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      serialization: 'advanced',
    });
    started.once('spawn', () => setPriority(started.pid!, constants.priority.PRIORITY_BELOW_NORMAL));
    return started;
  }

  function ask(request: ExtractionRequest): Promise<SearchableText | undefined> {
    if (!child?.connected) child = start();
    const asked = child;
    const deadline = setTimeout(() => asked.kill('SIGKILL'), extractionLimits.seconds * 1000);
    return new Promise<SearchableText | undefined>((resolve, reject) => {
      asked.once('message', (text) => resolve(text as SearchableText)).once('error', reject);
      // Any other end, such as a shutdown, is not the file's fault, so the job runs again.
      asked.once('exit', (code, signal) =>
        signal === 'SIGKILL' || signal === 'SIGABRT'
          ? resolve(undefined)
          : reject(new Error(`The text extractor ended with ${signal ?? code}`)),
      );
      asked.send(request, () => undefined);
    }).finally(() => {
      clearTimeout(deadline);
      for (const event of ['message', 'exit', 'error']) asked.removeAllListeners(event);
    });
  }

  return {
    /** A file that is scanned, encrypted, broken or past a limit has no text. */
    extract: (request: ExtractionRequest): Promise<SearchableText> =>
      oneAtATime(async () => {
        clearTimeout(idleTimer);
        const text = await ask(request).finally(() => (idleTimer = setTimeout(stop, idleMs)));
        if (!text) log.warn({ format: request.format }, 'a file passed the limits of text extraction');
        return text ?? noText;
      }),
    stop,
  };
}
