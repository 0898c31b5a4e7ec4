import { fork, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { workerFile } from '@server/platform/built-files';
import type { Engine } from '../engine';
import type { ModelAnswer } from './model.worker';
import { modelEnvironment, modelLanguages } from './model-facts';

/** For loading, and then for each sentence. */
const silenceLimitMs = 90_000;

/** The neural model in a child process, which starts at the first request and again after a crash. */
export function createModelEngine(folder: string): Engine {
  let child: ChildProcess | undefined;

  function start(): ChildProcess {
    // Its output could quote the text, so it goes nowhere.
    const started = fork(workerFile('model'), [folder], {
      env: modelEnvironment,
      execArgv: [],
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    started.on('error', () => started.kill('SIGKILL')).once('exit', () => (child = undefined));
    return started;
  }

  const isInstalled = () => existsSync(join(folder, 'config.json'));

  return {
    name: `m2m100 ${folder}`,
    isInstalled,
    languages: async () => modelLanguages,
    stop: () => void child?.kill('SIGKILL'),

    /** One request at a time. */
    translate: (request) =>
      new Promise((resolve, reject) => {
        if (!isInstalled()) throw new Error('No translation model is installed');
        const model = (child ??= start());
        const watchdog = setTimeout(() => model.kill('SIGKILL'), silenceLimitMs);
        const onExit = () => onAnswer({ failure: `The model’s process ended. Check the model in ${folder}` });

        function onAnswer(answer: ModelAnswer): void {
          if (answer === 'working') return void watchdog.refresh();
          clearTimeout(watchdog);
          model.off('message', onAnswer).off('exit', onExit);
          if ('text' in answer) resolve(answer.text);
          else reject(new Error(answer.failure));
        }

        model.on('message', onAnswer).once('exit', onExit).send(request);
      }),
  };
}
