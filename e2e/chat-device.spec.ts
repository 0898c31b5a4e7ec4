import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { fetchMessages, startChat } from '@test/chat-calls';
import { withPeople } from '@test/people';
import { signIn } from '../scripts/lib/api-client';
import { chromiumOptions, phoneScreen } from '../scripts/lib/chromium';
import { createCompanyByCli, startServerProcess } from '../scripts/lib/server-process';
import { bubble, field, listRow, ticksOf, write } from './chat-helpers';
import { expect, openFromMenu, seen, signInOnScreen, tap, test } from './fixtures';

test('with the browser closed and the server stopped, a chat’s link still opens, and takes a message', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'offline-start-'));
  const variables = { DATA_DIR: join(folder, 'data'), LOG_LEVEL: 'warn' };
  let server = await startServerProcess(variables);
  const launch = () =>
    chromium.launchPersistentContext(join(folder, 'profile'), {
      ...chromiumOptions,
      ...phoneScreen,
      baseURL: server.url,
    });
  let browser = await launch();
  try {
    const admin = await signIn(server.url, await createCompanyByCli(variables, 'offline'));
    const { anna, luca } = await withPeople(admin, ['Anna Keller', 'Luca Rossi']);
    const chat = await startChat(anna, [luca]);
    let page = await browser.newPage();
    await page.goto('/');
    await signInOnScreen(page, anna.login);
    await openFromMenu(page, 'Chats');
    await page.goto(`/chat/${chat.id}`);
    await write(page, 'Before the outage');
    await expect(ticksOf(page, 'Before the outage', 'Sent')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await browser.close();
    await server.stop();

    browser = await launch();
    page = await browser.newPage();
    await page.goto(`/chat/${chat.id}`);
    await expect(bubble(page, 'Before the outage')).toBeVisible();
    await write(page, 'During the outage');
    await expect(ticksOf(page, 'During the outage', 'Waiting to send')).toBeVisible();

    server = await startServerProcess({ ...variables, PORT: new URL(server.url).port });
    await expect(ticksOf(page, 'During the outage', 'Sent')).toBeVisible();
    expect((await fetchMessages(luca, chat)).map(({ text }) => text)).toEqual([
      'Before the outage',
      'During the outage',
    ]);
  } finally {
    await browser.close();
    await server.stop();
    rmSync(folder, { recursive: true, force: true });
  }
});

/** Every key and value in the browser's two stores. */
const storedText = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const parts = [JSON.stringify(localStorage)];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
        parts.push(...keys, ...(await Promise.all(values.map(({ content }) => new Blob([content]).text()))));
      }
      database.close();
    }
    return parts.join();
  });

test('the next person on a phone reaches nothing of the first, and sends nothing of theirs', async ({
  company,
  phone,
}) => {
  const { anna, luca, marc } = await company('Anna Keller', 'Luca Rossi', 'Marc Dubois');
  const chat = await startChat(anna, [luca]);
  const page = await phone(anna, `/chat/${chat.id}`);
  await write(page, 'Private, sent');
  await expect(ticksOf(page, 'Private, sent', 'Sent')).toBeVisible();
  page.network.set('cut');
  await write(page, 'Private, queued');
  await expect(bubble(page, 'Private, queued')).toBeVisible();
  await field(page).fill('Private, draft');
  await expect.poll(async () => new Set((await storedText(page)).match(/Private, \w+/g)).size).toBe(3);

  await tap(page, 'Back');
  await tap(page, 'Open menu');
  await tap(page, 'Sign out');
  await expect(seen(page, '2 items have not been sent yet')).toBeVisible();
  await tap(page.getByRole('dialog'), 'Sign out');
  page.network.set('open');
  await signInOnScreen(page, marc.login);
  await openFromMenu(page, 'Chats');
  await expect(seen(page, 'No chats yet')).toBeVisible();
  await expect(listRow(page, 'Luca')).toHaveCount(0);
  expect(await storedText(page)).not.toMatch(new RegExp(`Private|${anna.id}/|${chat.id}`));

  await page.goto(`/chat/${chat.id}`);
  await expect(seen(page, 'This could not be loaded')).toBeVisible();
  expect((await fetchMessages(luca, chat)).map(({ text }) => text)).toEqual(['Private, sent']);
});
