import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import everyday from '../../vitest.config.ts';

/** What is slow or needs more set-up. One file at a time, since the drill measures seconds. */
export default defineConfig({
  ...everyday,
  test: {
    ...everyday.test,
    projects: undefined,
    include: ['test/release/**/*.test.ts'],
    globalSetup: fileURLToPath(new URL('../global-setup.ts', import.meta.url)),
    fileParallelism: false,
    testTimeout: 30 * 60_000,
  },
});
