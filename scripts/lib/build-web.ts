import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { runExpo } from './expo';
import { buildIfChanged, sourceFiles } from './files';

const output = 'dist/web';
const partial = 'dist/web.part';

/** Precaches the whole app, lazy parts included, so that it starts offline. Never the API. */
async function addServiceWorker(): Promise<void> {
  await generateSW({
    globDirectory: partial,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    swDest: `${partial}/service-worker.js`,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
    importScripts: ['/notification-taps.js'],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    sourcemap: false,
  });
}

async function precompress(): Promise<void> {
  const files = sourceFiles(partial).filter((file) => /\.(m?js|css|html|wasm)$/.test(file));
  await Promise.all(
    files.map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file), { level: 9 }))),
  );
}

export function buildWeb(): Promise<void> {
  const sources = [...sourceFiles('mobile'), ...sourceFiles('contract')].filter(
    (file) => !/\.(test|stories)\.tsx?$/.test(file),
  );

  return buildIfChanged(output, [...sources, 'package-lock.json'], async () => {
    runExpo(['export', '--platform', 'web', '--output-dir', resolve(partial)]);
    await addServiceWorker();
    await precompress();
    await rm(output, { recursive: true, force: true });
    await rename(partial, output);
  });
}
