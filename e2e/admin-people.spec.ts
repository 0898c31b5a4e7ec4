import jsQR from 'jsqr';
import sharp from 'sharp';
import { accountRoutes } from '@contract/core/accounts';
import { groupRoutes } from '@contract/core/groups';
import { moduleRoutes } from '@contract/core/modules';
import { expect, fill, seen, signInOnScreen, tap, test } from './fixtures';

const shownPassword = (page) => seen(page, /^\w{4}-\w{4}-\w{4}$/).textContent();

async function choosePassword(page) {
  await expect(seen(page, 'Choose your password')).toBeVisible();
  await page.getByLabel('New password', { exact: true }).fill('my very own password');
  await tap(page, 'Save password');
}

/** What a phone's camera would read. */
async function linkOn(letter) {
  const svg = await letter.locator('svg').evaluate((element) => element.outerHTML);
  const { data, info } = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

const lettersOn = (page) => page.frameLocator('iframe').locator('section');

test('acceptance check 1: someone whom an admin created must choose a password, and then sees Home', async ({
  company,
  phone,
}) => {
  const { admin } = await company();
  const [admins, page] = await Promise.all([phone(admin, '/admin'), phone()]);
  await tap(admins, /^People/);
  await tap(admins, 'New person');
  await fill(admins, 'Full name', 'Reto Marti');
  await fill(admins, 'Username', 'Admin');
  await tap(admins, 'Create account');
  await expect(admins.getByRole('alert')).toHaveText('The username admin is taken');
  await fill(admins, 'Username', 'mreto');
  await tap(admins, 'Create account');
  const password = await shownPassword(admins);
  await tap(admins, 'Done');
  await expect(admins.getByRole('button', { name: /Reto Marti.*Never signed in/ })).toBeVisible();

  await signInOnScreen(page, { ...admin.login, username: 'mreto', password });
  await choosePassword(page);
  await expect(seen(page, 'No news yet')).toBeVisible();
});

test('an imported person signs in from the QR code on her letter', async ({ company, phone }) => {
  const { admin } = await company();
  const admins = await phone(admin, '/admin/users');
  const list =
    'Personalnummer;Vorname;Name;Telefon;Sprache\n1042;Zoé;<b>Müller</b>;079 123 45 67;F\n1043;Beat;Frei;12;D\n1044;Arta;Gashi;;Albanisch';
  await tap(admins, 'Import list');
  const [chooser] = await Promise.all([admins.waitForEvent('filechooser'), tap(admins, 'Choose file')]);
  await chooser.setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(list, 'latin1') });
  await expect(seen(admins, 'Row 3 · Telefon: 12')).toBeVisible();
  await expect(admins.getByRole('button', { name: 'Import 2 people' })).toBeDisabled();
  await tap(admins, /Leave out 1 row/, 'switch');
  await tap(admins, 'Import 2 people');

  await tap(admins, 'Done');
  await expect(seen(admins, 'Leave without printing?')).toBeVisible();
  await tap(admins, 'Cancel');
  await tap(admins, 'Print 2 access letters');
  await expect(lettersOn(admins)).toHaveText([/Bonjour Zoé <b>Müller<\/b>/, /Hello Arta Gashi/]);
  const [zoes, artas] = [await linkOn(lettersOn(admins).first()), await linkOn(lettersOn(admins).last())];

  const page = await phone(undefined, zoes);
  await expect(page.getByRole('textbox', { name: 'Username' })).toHaveValue('1042');
  const entries = await page.evaluate(() => navigation.entries().map(({ url }) => url));
  expect(entries).toEqual([zoes.split('#')[0]]);
  await tap(page, 'Sign in');
  await choosePassword(page);
  await expect(seen(page, /Zoé/).first()).toBeVisible();

  await tap(admins, 'Done');
  await tap(admins, 'Reissue letters');
  await tap(admins, 'Reissue 1 letter');
  await tap(admins, 'Reissue');
  const password = await shownPassword(admins);
  expect(artas).not.toContain(password);

  // The same details on the start page, which redirects to sign-in, and then a link opened in that same tab.
  const other = await phone(undefined, artas.replace('/sign-in', '/').replace(/p=.*/, 'p=old'));
  await expect(other.getByLabel('Password', { exact: true })).toHaveValue('old');
  await other.goto(artas.replace(/p=.*/, `p=${password}`));
  await expect(other.getByLabel('Password', { exact: true })).toHaveValue(password);
  await expect(other).toHaveURL(/\/sign-in$/);
  await tap(other, 'Sign in');
  await expect(seen(other, 'Choose your password')).toBeVisible();
});

test('an admin edits, resets, deactivates and reactivates a colleague', async ({ company, phone }) => {
  const { admin, anna } = await company('Anna Keller');
  const page = await phone(admin, '/admin/users');
  await tap(page, /^Anna Keller/);
  await fill(page, 'Work phone', '079 123 45 67');
  await tap(page, /^Approver/, 'switch');
  await tap(page, 'Save');
  await tap(page, /^Anna Keller.*Approver/);
  expect((await anna.call(accountRoutes.me)).user).toMatchObject({ workPhone: '+41791234567', isApprover: true });

  await tap(page, /^Deactivate For/);
  await tap(page.getByRole('dialog'), 'Deactivate');
  await tap(page, /^Reactivate/);
  await expect(anna.call(accountRoutes.me)).rejects.toMatchObject({ code: 'session-revoked' });
  await tap(page, /^Reset password/);
  await tap(page, 'Reset');
  const body = { ...anna.login, password: await shownPassword(page) };
  expect(await admin.call(accountRoutes.signIn, { body })).toMatchObject({ mustChangePassword: true });
});

test('an admin builds a group, learns where it is in use, and changes the company’s settings', async ({
  company,
  phone,
}) => {
  const { admin, anna } = await company('Anna Keller');
  const page = await phone(admin, '/admin/groups');
  await tap(page, 'New group');
  await fill(page, 'Name', 'Night shift');
  await tap(page, 'Save');
  await tap(page, 'Add members');
  await tap(page, /Anna Keller/, 'checkbox');
  await tap(page, 'Add');
  await expect(page.getByRole('button', { name: 'Remove Anna Keller' })).toBeVisible();

  const [group] = (await admin.call(groupRoutes.list)).items;
  const target = (targetGroupIds) =>
    admin.call(moduleRoutes.update, { params: { id: 'cards' }, body: { targetGroupIds } });
  await target([group.id]);
  await tap(page, 'Delete group');
  await expect(page.getByRole('dialog')).toContainText(/Night shift is still in use.*Cards.*The module itself/);
  await tap(page, 'Close');
  await target([]);
  await tap(page, 'Delete group');
  await tap(page, 'Delete');
  await expect(seen(page, 'No groups')).toBeVisible();

  await page.goto('/admin/company');
  await fill(page, 'Name', 'Sonnhalde AG');
  await tap(page, /^Time zone/);
  await page.getByRole('searchbox').fill('lisb');
  await tap(page, 'Europe/Lisbon', 'radio');
  await tap(page, 'Save');
  await expect(seen(page, 'Saved')).toBeVisible();
  expect((await anna.call(accountRoutes.me)).company).toMatchObject({
    name: 'Sonnhalde AG',
    timeZone: 'Europe/Lisbon',
  });
});
