import sharp from 'sharp';
import { accountRoutes } from '@contract/core/accounts';
import { mediaRoutes } from '@contract/core/media';
import { signIn } from '../scripts/lib/api-client';
import { expect, seen, tap, test } from './fixtures';

test('a person sets their photo, language and password, and signs a lost phone out', async ({
  server,
  company,
  phone,
}) => {
  const { admin, anna } = await company('Anna Keller');
  const lostPhone = await signIn(server.url, anna.login);
  const page = await phone(anna);
  await tap(page, 'Profile and settings');

  await tap(page, 'Change photo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose from library')]);
  const buffer = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await chooser.setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();

  await tap(page, /Translate into/);
  await page.getByRole('searchbox').fill('alban');
  await tap(page, /Shqip/, 'radio');
  await expect(page.getByRole('button', { name: 'Translate into Shqip' })).toBeVisible();
  const { user } = await anna.call(accountRoutes.me);
  expect((await admin.request(mediaRoutes.read, { params: { key: user.photoKey } })).status).toBe(200);

  await tap(page, 'Sign out all other devices');
  await tap(page.getByRole('dialog'), 'Sign out');
  await expect(seen(page, 'Your other devices are signed out')).toBeVisible();
  await expect(lostPhone.call(accountRoutes.me)).rejects.toMatchObject({ code: 'session-revoked' });

  await tap(page, 'Change password');
  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password').fill('a long new password');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('The current password is incorrect');
  await page.getByLabel('Current password').fill(anna.login.password);
  await tap(page, 'Save');
  await expect(seen(page, 'Password changed')).toBeVisible();
});
