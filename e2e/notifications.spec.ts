import { accountRoutes } from '@contract/core/accounts';
import { notificationRoutes } from '@contract/core/notifications';
import { userAdminRoutes } from '@contract/core/people';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { sendCard } from '@test/cards';
import { signIn } from '../scripts/lib/api-client';
import { expect, seen, tap, test } from './fixtures';

async function write(from, to, text) {
  const chat = await from.call(chatRoutes.create, { body: { memberIds: [to.id] } });
  const socket = await from.connect();
  await socket.emitWithAck('message:send', { chatId: chat.id, clientId: crypto.randomUUID(), kind: 'text', text });
  socket.close();
  return chat;
}

const bell = (page, count) =>
  page.getByRole('button', { name: count ? `Notifications, ${count}` : 'Notifications', exact: true });

const setVisibility = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('the bell is alike on two devices, and a banner opens its place', async ({ company, phone }) => {
  const { anna, luca } = await company('Anna Keller', 'Luca Rossi');
  await sendCard(luca, [anna]);
  await sendCard(luca, [anna]);
  const [first, second] = [await phone(anna), await phone(anna)];
  await expect(bell(second, 2)).toBeVisible();

  await bell(first, 2).click();
  await first
    .getByRole('button', { name: /^Unread.*Luca Rossi/ })
    .first()
    .click();
  await expect(first).toHaveURL(/\/cards/);
  await expect(bell(second, 1)).toBeVisible();
  await first.goBack();
  await tap(first, 'Mark all as read');
  await expect(bell(second, 0)).toBeVisible();
  await expect(first.getByRole('button', { name: /^Unread/ })).toHaveCount(0);

  const tapped = tap(second, /Luca Rossi.*Hallo Anna/);
  const chat = await write(luca, anna, 'Hallo Anna');
  await tapped;
  await expect(second).toHaveURL(`/chat/${chat.id}`);
});

test('in the background the system notifies, a tap opens the chat, and sign-out leaves nothing', async ({
  company,
  phone,
}) => {
  const { anna, luca } = await company('Anna Keller', 'Luca Rossi');
  const page = await phone(anna, '/', { serviceWorkers: 'allow', permissions: ['notifications'] });
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  const inTray = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title, body }) => `${title}: ${body}`),
    );

  await setVisibility(page, 'hidden');
  const chat = await write(luca, anna, 'Hallo Anna');
  await expect.poll(inTray).toEqual(['Luca Rossi: Hallo Anna']);

  await page
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      // Only a real tap may prolong the event.
      self.dispatchEvent(
        Object.assign(new Event('notificationclick'), { notification, waitUntil: (work) => work.catch(() => {}) }),
      );
    });
  await expect(page).toHaveURL(`/chat/${chat.id}`);

  await write(luca, anna, 'Bist du da?');
  await expect.poll(inTray).toEqual(['Luca Rossi (2 new): Bist du da?']);
  await luca.call(messageRoutes.edit, { params: { id: chat.id, seq: 2 }, body: { text: 'Bist du hier?' } });
  await expect.poll(inTray).toEqual(['Luca Rossi (2 new): Bist du hier?']);
  await (await signIn(anna.url, anna.login)).call(accountRoutes.signOutOthers);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(inTray).toEqual([]);
});

test('switches and quiet hours are saved, and the settings say what cannot be promised', async ({ company, phone }) => {
  const { anna } = await company('Anna Keller');
  const page = await phone(anna, '/settings');
  const saved = () => anna.call(notificationRoutes.preferences);
  await expect(seen(page, /A closed app cannot be woken/)).toBeVisible();

  await tap(page, /^Chats/, 'switch');
  await tap(page, /^Quiet hours/, 'switch');
  await page.getByLabel('Until').fill('22:00');
  await expect(seen(page, 'Quiet hours cannot start and end at the same time')).toBeVisible();
  await page.getByLabel('Until').fill('07:30');
  await expect.poll(saved).toEqual({ mutedModules: ['chat'], quietHours: { from: '22:00', until: '07:30' } });

  page.network.set('cut');
  await tap(page, /^Chats/, 'switch');
  await expect(page.getByRole('switch', { name: /^Chats/ })).not.toBeChecked();
});

test('a password reset stays on every screen until it is confirmed', async ({ company, phone }) => {
  const { admin, anna } = await company('Anna Keller');
  const { password } = await admin.call(userAdminRoutes.resetPassword, { params: { id: anna.id } });
  const page = await phone(await signIn(anna.url, { ...anna.login, password }), '/chat');
  const notice = page.getByRole('alert').filter({ hasText: 'Your password was reset' });
  await expect(notice).toContainText(`By ${admin.user.displayName}`);

  await bell(page, 1).click();
  await expect(page).toHaveURL('/notifications');
  await tap(page, 'Understood');
  await expect(notice).toBeHidden();
  await expect(page.getByRole('button', { name: /^Your password was reset/ })).toBeVisible();
});
