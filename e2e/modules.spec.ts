import { existsSync } from 'node:fs';
import { groupRoutes } from '@contract/core/groups';
import { moduleRoutes } from '@contract/core/modules';
import { moduleIds } from '@contract/module-ids';
import { chatRoutes } from '@contract/modules/chat/routes';
import { expect, fill, seen, tap, test } from './fixtures';

// From this width on the menu stays open, so it can be watched.
const desktop = { viewport: { width: 1100, height: 900 }, isMobile: false, hasTouch: false, deviceScaleFactor: 1 };

const menuOf = (page) => page.getByRole('navigation').getByRole('link');
const hasMainScreen = (id) => existsSync(`mobile/app/(staff)/(screens)/${id}/index.tsx`);
const change = (admin, id, body) => admin.call(moduleRoutes.update, { params: { id }, body });
const greeting = (page) => seen(page, /Good \w+, Anna/);
const untilAppHas = (page, modules) =>
  expect.poll(() => page.evaluate(() => JSON.parse(localStorage['session/current']).me.modules)).toEqual(modules);

test('with all modules off, and with each one alone, the app holds together', async ({ company, phone }) => {
  const { admin, anna } = await company('Anna Keller');
  for (const id of moduleIds) await change(admin, id, { enabled: false, labels: { en: `Our ${id}` } });
  const page = await phone(anna, '/', desktop);
  const refusals = [];
  page.on('response', (response) => response.status() >= 400 && refusals.push(response.url()));
  await expect(greeting(page)).toBeVisible();
  await expect(menuOf(page)).toHaveText([/Home/, /Settings/]);

  for (const id of moduleIds) {
    await test.step(id, async () => {
      await change(admin, id, { enabled: true });
      await untilAppHas(page, [id]);
      await expect(menuOf(page)).toHaveText([
        /Home/,
        ...(hasMainScreen(id) ? [new RegExp(`Our ${id}`)] : []),
        /Settings/,
      ]);
      await expect(greeting(page)).toBeVisible();
      if (hasMainScreen(id)) {
        await tap(page, `Our ${id}`, 'link');
        await expect(page.getByRole('heading', { name: `Our ${id}`, level: 1 })).toBeVisible();
      }
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      expect(refusals, 'a module alone needs no other').toEqual([]);

      await change(admin, id, { enabled: false });
      await untilAppHas(page, []);
      await expect(menuOf(page)).toHaveText([/Home/, /Settings/]);
      await expect(greeting(page)).toBeVisible();
      // A request that was under way at the switch is rightly refused. Reloading ends all of those.
      await page.reload();
      await expect(greeting(page)).toBeVisible();
      refusals.length = 0;
    });
  }

  for (const id of moduleIds.filter(hasMainScreen)) {
    await page.goto(`/${id}`);
    await expect(seen(page, 'This page is not available to you')).toBeVisible();
  }
});

test('a live switch takes a colleague Home, empties her cache, keeps what she queued, and can be undone', async ({
  company,
  phone,
}) => {
  const { admin, anna, luca } = await company('Anna Keller', 'Luca Rossi');
  const chat = await anna.call(chatRoutes.create, { body: { memberIds: [luca.id] } });
  const [page, admins] = await Promise.all([phone(anna, `/chat/${chat.id}`), phone(admin, '/admin/modules')]);
  const send = async (text) => {
    await fill(page, 'Message', text);
    await tap(page, 'Send');
    await expect(page.getByRole('textbox', { name: 'Message', exact: true })).toHaveValue('');
  };
  const hasCachedChats = async () =>
    new RegExp(`${anna.id}/(data|cache)/chat/`).test(
      JSON.stringify(await page.context().storageState({ indexedDB: true })),
    );

  await send('Arrived in time');
  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await expect.poll(hasCachedChats).toBe(true);
  page.network.set('cut');
  await send('Written in the cellar');

  await tap(admins, 'Chats', 'switch');
  await expect(admins.getByRole('dialog')).toContainText(/3 people, 1 /);
  await tap(admins, 'Switch off');
  await expect(admins.getByRole('switch', { name: 'Chats' })).not.toBeChecked();

  page.network.set('open');
  await expect(seen(page, 'This function is no longer available to you.')).toBeVisible();
  await expect(greeting(page)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Written in the cellar.*switched off before this could be sent/ }),
  ).toBeVisible();
  await expect.poll(hasCachedChats).toBe(false);
  await page.goto(`/chat/${chat.id}`);
  await expect(seen(page, 'This page is not available to you')).toBeVisible();

  await admins.goto('/admin/history');
  await expect(seen(admins, 'Module: On → Off')).toBeVisible();
  await tap(admins, 'Undo');
  await expect(seen(page, 'Arrived in time')).toBeVisible();
});

test('an admin pilots, renames, orders and previews modules, and a colleague’s menu follows', async ({
  company,
  phone,
}) => {
  const { admin, anna } = await company('Anna Keller', 'Luca Rossi');
  await admin.call(groupRoutes.create, { body: { name: 'Office', memberIds: [admin.id] } });
  const [annas, page] = await Promise.all([phone(anna, '/', desktop), phone(admin, '/admin/modules', desktop)]);

  await tap(page, /^Documents/);
  await tap(page, /^Rename/);
  await fill(page, 'English', 'Handbook');
  await tap(page, 'Save');
  await expect(menuOf(annas).nth(3)).toHaveText(/Handbook/);
  await tap(page, 'Back');

  await tap(page, /^Chats One/);
  await tap(page, /^Photos/, 'switch');
  await expect(page.getByRole('switch', { name: /^Photos/ })).not.toBeChecked();
  await tap(page, /^Who gets it/);
  await tap(page, /Office/, 'checkbox');
  await tap(page, 'Done');
  await expect(seen(page, 'Outside these groups: 2 people')).toBeVisible();
  await tap(page, 'Apply');
  await expect(menuOf(annas).nth(1)).toHaveText(/Directory/);
  await tap(page, 'Back');

  await tap(page, 'Order');
  await tap(page, 'Move Handbook up');
  await page.getByTestId('drag-cards').hover();
  await page.mouse.down();
  const top = await page.getByTestId('drag-news').boundingBox();
  await page.mouse.move(top.x + 20, top.y, { steps: 20 });
  await page.mouse.up();
  await tap(page, 'Save');
  await expect(menuOf(annas)).toContainText(['Home', 'Cards', 'Handbook', 'Directory']);

  await tap(page, 'Preview as');
  await tap(page, /Anna Keller/);
  await expect(page.getByRole('button', { name: 'Chats Only for Office' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Handbook On for everyone' }).first()).toBeVisible();
});

test('the accent colour and the logo reach a colleague’s open app', async ({ company, phone }) => {
  const { admin, anna } = await company('Anna Keller');
  const [annas, page] = await Promise.all([phone(anna, '/', desktop), phone(admin, '/admin/appearance')]);
  await fill(page, 'Your own colour', '047857');
  await tap(page, 'Use this colour');
  await expect(menuOf(annas).first().locator('div').first()).toHaveCSS('background-color', 'rgb(4, 120, 87)');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a logo')]);
  await chooser.setFiles('mobile/assets/mark.png');
  await expect(annas.locator('img[src^="blob:"]')).toBeVisible();
});
