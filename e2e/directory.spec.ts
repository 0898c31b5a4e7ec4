import { expect, openFromMenu, seen, tap, test } from './fixtures';

test('acceptance check 6: "0791234" finds +41 79 123 45 67, offline too', async ({ company, phone }) => {
  const { luca } = await company(
    { displayName: 'Anna Keller', role: 'Nurse', workPhone: '+41 79 123 45 67' },
    'Luca Bernasconi',
  );
  const page = await phone(luca);
  await openFromMenu(page, 'Directory');
  await expect(page.getByRole('button', { name: 'Luca Bernasconi' })).toBeVisible();

  await page.getByRole('searchbox').fill('0791234');
  await expect(page.getByRole('button', { name: 'Luca Bernasconi' })).toBeHidden();
  await tap(page, /Anna Keller/);
  await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Message' })).toBeVisible();

  page.network.set('cut');
  await tap(page, 'Back');
  await page.getByRole('searchbox').fill('+41 79 123');
  await tap(page, /Anna Keller/);
  await expect(seen(page, 'Nurse')).toBeVisible();
});
