import { once } from 'node:events';
import { parseInput } from '@contract/kit/validation';
import { startBackgroundWork } from '@server/core/jobs/runner';
import { ensureSampleCompany } from '@server/demo/sample-company';
import { openNode } from '@server/node';
import type { Config } from '@server/platform/config';
import { configOf, dataCommand } from './command';
import { createCompanyTask } from './company-create';
import { serveControlSocket, type ControlRequest } from './control-socket';
import type { Task } from './task';
import { resetPasswordTask } from './user-reset-password';

const tasks: Task[] = [createCompanyTask, resetPasswordTask];

async function serveUntilStopped(config: Config): Promise<void> {
  const node = await openNode(config);
  const { ctx } = node;
  const stopRequested = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const stoppers = [node.close];

  const runRequest = ({ task: name, input }: ControlRequest) => {
    const task = tasks.find((candidate) => candidate.name === name)!;
    return task.run(ctx, parseInput(task.input, input));
  };

  try {
    const sampleLogins = config.demo ? await ensureSampleCompany(ctx) : undefined;
    if (!config.databaseUrl) stoppers.push(await serveControlSocket(config.dataDir, runRequest));
    const port = await node.listen();
    stoppers.push(startBackgroundWork(ctx));

    for (const module of ctx.modules) {
      const missing = await module.missingSetup?.(ctx);
      if (missing) console.log(missing.message);
    }
    console.log(`Employee Communication is running at http://${config.host}:${port}`);
    if (sampleLogins) console.log(sampleLogins);
    await stopRequested;
  } finally {
    for (const stop of stoppers.reverse()) await stop();
  }
}

export const serve = dataCommand('serve', 'serve the API, the socket and the web app').action(
  (options: { demo?: boolean }) => serveUntilStopped(configOf(options)),
);
