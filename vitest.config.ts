import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { findPostgres } from './scripts/lib/postgres.ts';

const folder = (name: string) => fileURLToPath(new URL(name, import.meta.url));

const onServer = (name: string, include: string[], exclude: string[] = []) => ({
  extends: true as const,
  test: { name, include, exclude: ['**/node_modules/**', ...exclude], globalSetup: 'test/global-setup.ts' },
});

export default defineConfig({
  resolve: {
    // The app's logic runs here with its web twins, which need no device.
    extensions: ['.web.ts', '.ts', '.mjs', '.js', '.json'],
    alias: {
      '@contract': folder('contract'),
      '@server': folder('server'),
      '@test': folder('test'),
      '@': folder('mobile'),
    },
  },
  test: {
    isolate: false,
    setupFiles: 'test/before-each-file.ts',
    testTimeout: 60_000,
    hookTimeout: 90_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    projects: [
      { extends: true, test: { name: 'contract', include: ['contract/**/*.test.ts'] } },
      { extends: true, test: { name: 'package', include: ['test/package/*.test.ts'] } },
      onServer('embedded', ['server/**/*.test.ts', 'mobile/**/*.test.ts'], ['**/*.postgres.test.ts']),
      ...(findPostgres() ? [onServer('postgres', ['server/**/*.test.ts'], ['**/*.embedded.test.ts'])] : []),
    ],
  },
});
