import { groupRoutes } from '@contract/core/groups';
import { expect, test } from './fixtures';

test('the menu, lists, dialogs and switches work by keyboard alone', async ({ company, phone }) => {
  const { admin } = await company();
  const names = Array.from({ length: 40 }, (_, index) => `Ward ${index + 10}`);
  await Promise.all(names.map((name) => admin.call(groupRoutes.create, { body: { name } })));
  const page = await phone(admin);
  const { keyboard } = page;
  const control = (role, name) => page.getByRole(role, { name });
  async function tabTo(target) {
    await expect(target).toBeVisible();
    for (let left = 30; left > 0 && !(await target.evaluate((element) => element.matches(':focus'))); left--)
      await keyboard.press('Tab');
    await expect(target).toHaveCSS('outline-style', 'auto');
  }
  async function press(key, focusedThen) {
    await keyboard.press(key);
    await expect(focusedThen).toBeFocused();
  }

  await tabTo(control('button', 'Open menu'));
  await press('Enter', control('link', 'Home'));
  await press('Escape', control('heading', 'Home'));
  await press('Shift+Tab', control('button', 'Open menu'));
  await press('Space', control('link', 'Home'));
  await tabTo(control('link', 'Admin'));
  await press('Enter', control('heading', 'Admin'));

  await tabTo(control('button', /^Modules/));
  await press('Enter', control('heading', 'Modules'));
  await tabTo(control('switch', 'News'));
  await press('Space', control('button', 'Cancel'));
  await press('Escape', control('switch', 'News'));
  await press('Space', control('button', 'Cancel'));
  await press('Tab', control('button', 'Switch off'));
  await press('Enter', control('switch', 'News'));
  await expect(control('switch', 'News')).not.toBeChecked();
  await tabTo(control('button', /^Back$/));
  await press('Enter', control('button', /^Modules/));

  await tabTo(control('button', /^Groups/));
  await press('Enter', control('heading', 'Groups'));
  await tabTo(control('button', names[0]));
  for (const name of [...names.slice(1), 'New group']) {
    await expect(control('button', name)).toBeAttached();
    await press('Tab', control('button', name));
  }
  await press('Enter', control('textbox', 'Name'));
  await press('Escape', control('button', 'New group'));
});
