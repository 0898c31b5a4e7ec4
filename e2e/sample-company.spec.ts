import { AxeBuilder } from '@axe-core/playwright';
import { sourceFiles } from '../scripts/lib/files';
import { expect, seen, tap } from './fixtures';
import { test } from './sample-company';
import { spiltTexts } from './spilt-text';

// To look at every screen:
// SCREENSHOTS=folder THEME=dark APP_LANGUAGE=fr WIDTH=1280 TEXT_SIZE=100 npx playwright test sample-company
const { SCREENSHOTS, THEME = 'light', APP_LANGUAGE = 'de', WIDTH = '360', TEXT_SIZE = '200' } = process.env;

const routeFolder = 'mobile/app/(staff)/(screens)';
const routes = sourceFiles(routeFolder)
  .map((file) => file.slice(routeFolder.length).replace(/(\/index)?\.tsx$/, '') || '/')
  .filter((route) => route !== '/_layout');

/** For each screen of one record: who opens it, and the list whose first item it shows. */
const records = {
  '/admin/documents/[id]': ['admin', '/search?module=documents&q=fire'],
  '/admin/documents/folder/[id]': ['admin', '/document-folders'],
  '/admin/documents/reports/[id]': ['admin', '/reading-reports'],
  '/admin/forms/[id]': ['admin', '/forms/templates'],
  '/admin/groups/[id]': ['admin', '/groups'],
  '/admin/modules/[id]': ['admin', '/admin/modules'],
  '/admin/news/[id]': ['admin', '/admin/news'],
  '/admin/preview/[id]': ['admin', '/people'],
  '/admin/surveys/[id]': ['admin', '/admin/surveys'],
  '/admin/users/[id]': ['admin', '/people'],
  '/cards/[id]': ['admin', '/cards'],
  '/cards/edit/[id]': ['admin', '/cards/letters'],
  '/cards/sent/[id]': ['admin', '/cards/letters'],
  '/chat/[id]': ['anna', '/chats'],
  '/chat/[id]/details': ['anna', '/chats'],
  '/directory/[id]': ['admin', '/directory'],
  '/documents/[id]': ['anna', '/search?module=documents&q=fire'],
  '/documents/folder/[id]': ['admin', '/document-folders'],
  '/documents/reports/[id]': ['admin', '/reading-reports'],
  '/forms/[id]': ['anna', '/forms/templates'],
  '/forms/submissions/[id]': ['anna', '/forms/submissions'],
  '/news/[id]': ['anna', '/news'],
  '/planner/[id]': ['marc', '/bookings'],
  '/planner/edit/[id]': ['marc', '/bookings'],
  '/surveys/[id]': ['anna', '/surveys'],
};

const viewerOf = (route) => records[route]?.[0] ?? (/^\/admin|bin|reports|approvals/.test(route) ? 'admin' : 'anna');

async function pathOf(route, person) {
  if (!route.includes('[id]')) return route;
  const answer = await fetch(`${person.url}/api/v1${records[route][1]}`, {
    headers: { authorization: `Bearer ${person.token}` },
  });
  return route.replace('[id]', (await answer.json()).items[0].id);
}

test.describe.configure({ mode: 'default' });

test('every screen opens, fits a small phone at twice the text size, and has no serious fault in axe', async ({
  server,
  phone,
}) => {
  test.setTimeout(600_000);
  for (const username of new Set(routes.map(viewerOf))) {
    const person = await server.as(username);
    const page = await phone(person, '/', {
      theme: THEME,
      language: APP_LANGUAGE,
      viewport: { width: Number(WIDTH), height: 780 },
    });
    const browserSettings = await page.context().newCDPSession(page);
    await browserSettings.send('Page.setFontSizes', { fontSizes: { standard: Math.round(0.16 * Number(TEXT_SIZE)) } });
    for (const route of routes.filter((candidate) => viewerOf(candidate) === username)) {
      await page.goto(await pathOf(route, person));
      await expect(page.getByRole('heading', { level: 1 }), route).toBeVisible();
      await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible'), route).toHaveCount(0);
      if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${route.replace(/\W+/g, '-')}.png` });

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(
            ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
          ),
          route,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), route).toBe(Number(WIDTH));
      expect.soft(await page.evaluate(spiltTexts), route).toEqual([]);
    }
    const titleSize = await page
      .getByRole('heading', { level: 1 })
      .evaluate((title) => getComputedStyle(title).fontSize);
    expect(titleSize === '17px', 'the title has its usual size').toBe(TEXT_SIZE === '100');
    await page.close();
  }
});

test('one search finds people, news, chats and documents, and opens the very item', async ({ server, phone }) => {
  const page = await phone(await server.as('anna'));
  await tap(page, 'Search');
  const search = (words) => page.getByRole('searchbox').fill(words);

  await search('a');
  for (const kind of ['News', 'Chats', 'Directory']) await expect(page.getByRole('tab', { name: kind })).toBeVisible();
  await search('handover');
  for (const kind of ['News', 'Chats']) await expect(page.getByRole('heading', { name: kind })).toBeVisible();
  await tap(page, /^New handover time on ward 2/);
  await expect(seen(page, /so that the early shift can leave on time/)).toBeVisible();

  await tap(page, 'Back');
  await search('mueller');
  await tap(page, /^Reto Müller/);
  await expect(seen(page, '+41 44 555 01 45')).toBeVisible();

  await tap(page, 'Back');
  await search('assembly');
  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
});
