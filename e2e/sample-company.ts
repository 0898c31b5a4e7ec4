import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signIn } from '../scripts/lib/api-client';
import { startServerProcess } from '../scripts/lib/server-process';
import { test as base } from './fixtures';

/** Tests on the demo, as `npm start` serves it. `server.as('anna')` signs a sample person in. */
export const test = base.extend({
  server: [
    async ({}, use) => {
      const DATA_DIR = mkdtempSync(join(tmpdir(), 'sample-company-'));
      const server = await startServerProcess({ DATA_DIR, LOG_LEVEL: 'warn' }, '--demo');
      const logins = readFileSync(join(DATA_DIR, 'sample-logins.txt'), 'utf8');
      const as = (username) =>
        signIn(server.url, {
          companyCode: 'demo',
          username,
          password: logins.match(new RegExp(`  ${username} +(\\S+)`))[1],
        });
      await use({ ...server, as });
      await server.stop();
      rmSync(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});
