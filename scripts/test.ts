import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Argument, program } from 'commander';
import pLimit from 'p-limit';
import { forCompilers } from './lib/for-compilers';

const cores = availableParallelism();

/** Each keeps about one core busy. The longest come first, so that all end at about the same time. */
const sideBySide = {
  bundles: 'tsx scripts/bundle-phones.ts',
  build: 'tsx scripts/build.ts',
  phone: 'npm exec -w mobile -- jest',
  lint: 'eslint --max-warnings 0 . && prettier --check --log-level warn .',
  types: 'tsc && tsc -p mobile',
  structure: 'depcruise contract server mobile && knip',
};

/** These need the build, and have time limits, so each gets the machine to itself. */
const alone = {
  programs: 'tsx scripts/check-programs.ts',
  // Vitest would leave one core free, which on two is half.
  server: `vitest run --maxWorkers ${Math.max(2, cores - 1)}`,
  browser: 'playwright test',
};

const { args } = program
  .name('npm test --')
  .addArgument(new Argument('[steps...]', 'all by default').choices(Object.keys({ ...sideBySide, ...alone })))
  .parse();
const chosenOf = (steps: Record<string, string>) =>
  Object.entries(steps).filter(([name]) => args.length === 0 || args.includes(name));

const failed: string[] = [];

/** A piped step's output is shown only if it fails, and then in one piece. */
async function runStep(name: string, command: string, stdio: 'pipe' | 'inherit'): Promise<void> {
  const startedAt = Date.now();
  console.log(`▶ ${name}`);
  const env = { ...process.env, ...(name in sideBySide && forCompilers) };
  const step = spawn(command, { shell: true, env, stdio: ['ignore', stdio, stdio] });
  const chunks: Buffer[] = [];
  for (const stream of [step.stdout, step.stderr]) stream?.on('data', (chunk: Buffer) => chunks.push(chunk));
  const [code] = await once(step, 'close');
  if (code !== 0) {
    process.stdout.write(Buffer.concat(chunks));
    failed.push(name);
  }
  console.log(`${code === 0 ? '✓' : '✗'} ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
}

const onFreeCore = pLimit(Math.ceil((cores * 2) / 3));
await Promise.all(chosenOf(sideBySide).map((step) => onFreeCore(() => runStep(...step, 'pipe'))));
for (const step of chosenOf(alone)) await runStep(...step, 'inherit');

console.log(failed.length > 0 ? `\nFailed steps: ${failed.join(', ')}` : '\nAll steps passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
