import { basename } from 'node:path';
import { build } from 'esbuild';
import { buildIfChanged, sourceFiles } from './files';

export function buildServer(): Promise<void> {
  const sources = [...sourceFiles('server'), ...sourceFiles('contract')].filter((file) => !file.endsWith('.test.ts'));
  const workers = sources.filter((file) => file.endsWith('.worker.ts'));

  return buildIfChanged('dist/cli.js', [...sources, 'package.json'], async () => {
    await build({
      entryPoints: [
        { in: 'server/cli/main.ts', out: 'cli' },
        ...workers.map((file) => ({ in: file, out: basename(file, '.ts') })),
      ],
      outdir: 'dist',
      bundle: true,
      packages: 'external',
      platform: 'node',
      format: 'esm',
      target: 'node20',
      banner: { js: '#!/usr/bin/env node' },
      logLevel: 'warning',
    });
  });
}
