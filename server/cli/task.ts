import { setTimeout as sleep } from 'node:timers/promises';
import type { z } from 'zod';
import { parseInput } from '@contract/kit/validation';
import type { Context } from '@server/core/context';
import { openNode } from '@server/node';
import type { Config } from '@server/platform/config';
import { FolderInUseError } from '@server/platform/database/embedded/folder-lock';
import { askRunningServer } from './control-socket';

/** A command's work on the data. Its input and output are JSON, since it may run in the server's process. */
export interface Task<Schema extends z.ZodType = z.ZodType, Output = unknown> {
  name: string;
  input: Schema;
  run(ctx: Context, input: z.output<Schema>): Promise<Output>;
}

export const defineTask = <Schema extends z.ZodType, Output>(task: Task<Schema, Output>): Task<Schema, Output> => task;

const folderWaitMs = 30_000;

/** Runs a task here, or in the server that holds the embedded database. */
export async function runTask<Schema extends z.ZodType, Output>(
  config: Config,
  task: Task<Schema, Output>,
  rawInput: unknown,
): Promise<Output> {
  const input = parseInput(task.input, rawInput);
  const deadline = Date.now() + folderWaitMs;
  for (;;) {
    try {
      const node = await openNode(config);
      return await task.run(node.ctx, input).finally(() => node.close());
    } catch (error) {
      if (!(error instanceof FolderInUseError) || Date.now() > deadline) throw error;
    }
    const answer = await askRunningServer(config.dataDir, { task: task.name, input });
    if (answer) return answer.output as Output;
    // Another command, or a server that is still starting, holds the folder.
    await sleep(200);
  }
}
