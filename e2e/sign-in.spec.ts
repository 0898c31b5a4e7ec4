import { userAdminRoutes } from '@contract/core/people';
import { expect, seen, signInOnScreen, tap, test } from './fixtures';

test('acceptance check 2: five wrong passwords lock the account', async ({ company, phone }) => {
  const { anna } = await company('Anna Keller');
  const page = await phone();
  const attempt = (password) =>
    Promise.all([page.waitForResponse('**/auth/sign-in'), signInOnScreen(page, { ...anna.login, password })]);

  for (let failures = 1; failures < 5; failures++) {
    await attempt('not the password');
    await expect(page.getByRole('alert')).toContainText('Username or password incorrect');
  }
  await attempt('not the password');
  await expect(page.getByRole('alert')).toContainText('Account locked for 15 minutes');

  const [response] = await attempt(anna.login.password);
  expect(response.status()).toBe(423);
  await expect(page.getByRole('alert')).toContainText('Account locked for 15 minutes');
});

test('signing out leaves nothing of the person on the device', async ({ company, phone }) => {
  const { anna } = await company('Anna Keller');
  const page = await phone();
  await signInOnScreen(page, anna.login);
  await expect(seen(page, /Good \w+, Anna/)).toBeVisible();

  await tap(page, 'Open menu');
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await expect(seen(page, 'Welcome')).toBeVisible();

  const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect(stored).not.toMatch(new RegExp(`${anna.id}|Keller|session-token`));
});

test('a deactivated person is back at sign-in at once', async ({ company, phone }) => {
  const { admin, anna } = await company('Anna Keller');
  const page = await phone(anna);
  await expect(seen(page, /Good \w+, Anna/)).toBeVisible();
  await admin.call(userAdminRoutes.deactivate, { params: { id: anna.id } });
  await expect(seen(page, 'You were signed out. Please sign in again')).toBeVisible();
});

test('the language can be changed before signing in, refusals included', async ({ phone }) => {
  const page = await phone();
  await signInOnScreen(page, { companyCode: 'nobody', username: 'nobody', password: 'not a password' });
  await tap(page, 'English');
  await tap(page, 'Deutsch', 'radio');
  await tap(page, 'Anmelden');
  await expect(page.getByRole('alert')).toContainText('Benutzername oder Passwort falsch');
});
