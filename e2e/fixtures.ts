import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { accountRoutes } from '@contract/core/accounts';
import { askRunningServer } from '@server/cli/control-socket';
import { withPeople } from '@test/people';
import { signIn } from '../scripts/lib/api-client';
import { phoneScreen } from '../scripts/lib/chromium';
import { startServerProcess } from '../scripts/lib/server-process';
import { startProxy } from '../test/tcp-proxy';

export { expect };

/** What the app stores at sign-in, so that a test can begin where it gets interesting. */
async function storedSession(person, settings) {
  return {
    'device-settings': JSON.stringify({ state: settings, version: 0 }),
    ...(person && {
      'session-token': person.token,
      'session/current': JSON.stringify({ me: await person.call(accountRoutes.me), fetchedAt: Date.now() }),
    }),
  };
}

export const test = base.extend({
  /** The built server, as operators start it. */
  server: [
    async ({}, use) => {
      const variables = {
        DATA_DIR: mkdtempSync(join(tmpdir(), 'browser-tests-')),
        LOG_LEVEL: 'warn',
      };
      const server = await startServerProcess(variables);
      await use({ ...server, variables });
      await server.stop();
      rmSync(variables.DATA_DIR, { recursive: true, force: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** `company('Anna Keller', 'Luca')` gives API clients `{admin, anna, luca}` in a new company. */
  async company({ server }, use) {
    await use(async (...people) => {
      // What `company create` sends, without the seconds that starting it takes.
      const input = { code: randomUUID().slice(0, 8), name: 'Sonnhalde Care', admin: 'admin' };
      const { output: login } = await askRunningServer(server.variables.DATA_DIR, { task: 'create-company', input });
      return withPeople(await signIn(server.url, login), people);
    });
  },

  /** `phone(anna, '/chat')` is a page on a phone of her own; `phone()` is signed out. It also has a `network`. */
  async phone({ browser, server }, use) {
    const closers = [];
    const problems = [];

    await use(async (person, path = '/', { theme = 'dark', language = null, ...contextOptions } = {}) => {
      const network = await startProxy(server.url);
      const localStorage = Object.entries(await storedSession(person, { theme, language })).map(([name, value]) => ({
        name,
        value,
      }));
      const context = await browser.newContext({
        ...phoneScreen,
        baseURL: network.url,
        reducedMotion: 'reduce',
        serviceWorkers: 'block',
        storageState: { cookies: [], origins: [{ origin: network.url, localStorage }] },
        ...contextOptions,
      });
      closers.push(() => context.close(), network.close);

      const page = await context.newPage();
      const noteOtherHost = (request) => {
        const { hostname, href } = new URL(request.url());
        if (hostname && hostname !== new URL(network.url).hostname) problems.push(`Contacted ${href}`);
      };
      page.on('request', noteOtherHost).on('websocket', noteOtherHost);
      page.on('pageerror', (error) => problems.push(error.stack));
      page.on(
        'console',
        (message) => message.text().includes('Content Security Policy') && problems.push(message.text()),
      );
      await page.goto(path);
      return Object.assign(page, { network });
    });

    for (const close of closers) await close();
    expect(problems, 'uncaught errors, policy violations and other hosts').toEqual([]);
  },
});

/** Text on the screen in front. Screens lower in the stack stay in the page, hidden. */
export const seen = (page, text, options) => page.getByText(text, options).filter({ visible: true });

export const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: typeof name === 'string' }).click();

export const fill = (page, label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text);

export async function openFromMenu(page, name) {
  await tap(page, 'Open menu');
  await page.getByRole('navigation').getByRole('link', { name }).click();
}

export async function signInOnScreen(page, { companyCode, username, password }) {
  await fill(page, 'Company code', companyCode);
  await fill(page, 'Username', username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tap(page, 'Sign in');
}

/** The next POST to this route reaches the server, and its answer never comes back. */
export async function loseNextAnswer(page, { path }) {
  let isLost = false;
  await page.route(`**${path}*`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}
