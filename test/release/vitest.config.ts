import { defineConfig } from 'vitest/config';
import everyday from '../../vitest.config.ts';

/** What is slow or needs more set-up. One file at a time, since the drill measures seconds. */
export default defineConfig({
  ...everyday,
  test: {
    ...everyday.test,
    projects: undefined,
    include: ['test/release/**/*.test.ts'],
    globalSetup: 'test/global-setup.ts',
    fileParallelism: false,
    testTimeout: 30 * 60_000,
  },
});
