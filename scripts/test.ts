import { spawnSync } from 'node:child_process';
import { buildServer } from './lib/build-server';
import { buildWeb } from './lib/build-web';
import { findChromium } from './lib/chromium';
import { runExpo } from './lib/expo';
import { findPostgres } from './lib/postgres';
import { missingSpeechPrograms } from './lib/speech-programs';

function run(command: string): void {
  if (spawnSync(command, { shell: true, stdio: 'inherit' }).status !== 0) throw new Error(`Failed: ${command}`);
}

/** On a developer's machine a missing program skips its tests. In CI nothing may be skipped. */
function checkPrograms(): void {
  const missing = [...(findPostgres() ? [] : ['PostgreSQL']), ...missingSpeechPrograms()].join(', ');
  if (missing && process.env.CI) throw new Error(`Not installed: ${missing}`);
  if (missing) console.warn(`Not installed, so their tests are skipped: ${missing}`);
  if (!findChromium()) run('playwright install chromium');
}

const steps: Record<string, () => unknown> = {
  programs: checkPrograms,
  lint: () => run('eslint --max-warnings 0 . && prettier --check --log-level warn .'),
  types: () => run('tsc && tsc -p mobile'),
  structure: () => run('depcruise contract server mobile && knip'),
  build: () => buildServer().then(buildWeb),
  server: () => run('vitest run'),
  phone: () => run('npm exec -w mobile -- jest'),
  // Bytecode would only repeat what the bundler has proved, and its compiler is missing on Arm.
  bundles: () =>
    runExpo([
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      '../.cache/phone-bundles',
    ]),
  browser: () => run('playwright test'),
};

// `npm test -- lint types` runs only those steps.
const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(steps);
const failed: string[] = [];
for (const name of chosen) {
  const startedAt = Date.now();
  console.log(`\n▶ ${name}`);
  try {
    if (!steps[name]) throw new Error(`The steps are: ${Object.keys(steps).join(', ')}`);
    await steps[name]();
  } catch (error) {
    console.error((error as Error).message);
    failed.push(name);
  }
  console.log(`${failed.includes(name) ? '✗' : '✓'} ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
}

console.log(failed.length > 0 ? `\nFailed steps: ${failed.join(', ')}` : '\nAll steps passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
