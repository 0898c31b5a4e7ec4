// Loading the model once fetches exactly the files that it needs, and proves that they work.
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { env, pipeline, type ProgressInfo } from '@huggingface/transformers';
import { modelOptions } from './model-facts';

const [modelName, folder, hub] = process.argv.slice(2) as [string, string, string?];
const partial = `${folder}.part`;
const barWidth = 30;
const files = new Map<string, { loaded: number; total: number }>();

function showProgress(event: ProgressInfo): void {
  if (event.status !== 'progress' || !process.stderr.isTTY) return;
  files.set(event.file, event);
  const megabytes = (part: 'loaded' | 'total') =>
    [...files.values()].reduce((sum, file) => sum + file[part], 0) / 2 ** 20;
  const bar = '█'.repeat(Math.floor((barWidth * megabytes('loaded')) / megabytes('total'))).padEnd(barWidth, '░');
  process.stderr.write(`\r${bar} ${megabytes('loaded').toFixed()} of ${megabytes('total').toFixed()} MB`);
}

env.allowLocalModels = false;
env.cacheDir = partial;
if (hub) env.remoteHost = hub;

try {
  await mkdir(dirname(folder), { recursive: true, mode: 0o700 });
  await pipeline('translation', modelName, { ...modelOptions, progress_callback: showProgress });
  await rename(join(partial, modelName), folder);
  await rm(partial, { recursive: true });
} catch (error) {
  console.error(`\n${(error as Error).message}`);
  process.exitCode = 1;
}
