import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { parseInput } from '@contract/kit/validation';
import { startBackgroundWork } from '@server/core/jobs/runner';
import { ensureSampleCompany } from '@server/demo/sample-company';
import { openNode } from '@server/node';
import type { Config } from '@server/platform/config';
import { transportSecurityOf } from '@server/platform/http/transport-security';
import { beginBackupTask, endBackupTask } from './backup';
import { configOf, dataCommand, stopSignal } from './command';
import { createCompanyTask } from './company-create';
import { serveControlSocket, type ControlRequest } from './control-socket';
import type { Task } from './task';
import { resetPasswordTask } from './user-reset-password';

const tasks: Task[] = [createCompanyTask, resetPasswordTask, beginBackupTask, endBackupTask];

const stopDeadlineMs = 25_000;

async function serveUntilStopped(config: Config): Promise<void> {
  // Before any data is created or migrated.
  const scheme = transportSecurityOf(config) ? 'https' : 'http';
  const node = await openNode(config);
  const { ctx } = node;
  const stopRequested = once(stopSignal(), 'abort');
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
    const host = isIPv6(config.host) ? `[${config.host}]` : config.host;
    console.log(`Employee Communication is running at ${scheme}://${host}:${port}`);
    if (sampleLogins) console.log(sampleLogins);
    await stopRequested;
    ctx.log.info('stopping');
  } finally {
    setTimeout(() => {
      // Nothing is lost: what was acknowledged is committed, and a job that is cut off runs again.
      ctx.log.error('stop took too long');
      process.exit(1);
    }, stopDeadlineMs).unref();
    for (const stop of stoppers.reverse()) await stop();
  }
}

export const serve = dataCommand('serve', 'serve the API, the socket and the web app').action(
  (options: { demo?: boolean }) => serveUntilStopped(configOf(options)),
);
