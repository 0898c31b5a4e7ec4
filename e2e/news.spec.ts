import { groupRoutes } from '@contract/core/groups';
import { newsAdminRoutes } from '@contract/modules/news/routes';
import { expect, fill, loseNextAnswer, seen, tap, test } from './fixtures';

test('a post reaches only its target group, live, and reads offline', async ({ company, phone }) => {
  const { admin, anna, luca } = await company('Anna Keller', 'Luca');
  await admin.call(groupRoutes.create, { body: { name: 'Care', memberIds: [anna.id] } });
  const [annas, editor] = [await phone(anna), await phone(admin, '/admin/news')];
  await expect(seen(annas, 'No news yet')).toBeVisible();

  await tap(editor, 'Write a post');
  await fill(editor, 'Title', 'Handover at <b>13:45</b>');
  await fill(editor, 'Text', 'From Sunday on.');
  await tap(editor, /Who sees it/);
  await tap(editor, /Care/, 'checkbox');
  await tap(editor, 'Done');
  await loseNextAnswer(editor, newsAdminRoutes.publish);
  await tap(editor, 'Publish');
  await expect(editor.getByRole('alert')).toContainText('You are offline');
  await fill(editor, 'Text', `From Monday on (${annas.network.url}/planner).`);
  await tap(editor, 'Publish');

  await tap(annas, /Handover at <b>13:45<\/b> From Monday/);
  await tap(annas, 'Like');
  await fill(annas, 'Your comment', 'Thank you');
  await tap(annas, 'Send');
  await expect(annas.getByRole('textbox', { name: 'Your comment' })).toHaveValue('');
  await expect(seen(annas, 'Thank you')).toBeVisible();
  expect((await admin.call(newsAdminRoutes.list)).items).toMatchObject([{ likeCount: 1, commentCount: 1 }]);
  await tap(annas, /\/planner$/, 'link');
  await expect(annas.getByRole('heading', { name: 'Planner' })).toBeVisible();
  await expect(seen(await phone(luca), 'No news yet')).toBeVisible();

  await annas.route('**/api/**', (route) => route.abort());
  await annas.goto('/');
  await tap(annas, /Handover at/);
  await expect(seen(annas, 'Thank you')).toBeVisible();
});

test('leaving the editor asks before typed text is lost', async ({ company, phone }) => {
  const page = await phone((await company()).admin, '/admin/news', { viewport: { width: 1000, height: 800 } });
  await tap(page, 'Write a post');
  await fill(page, 'Title', 'Half a thought');
  await tap(page, 'Publish');
  await expect(page.getByRole('alert').first()).toHaveText('Required');
  for (const [name, role] of [
    ['Back', 'button'],
    ['Planner', 'link'],
  ]) {
    await tap(page, name, role);
    await tap(page, 'Cancel');
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Half a thought');
  }
  const address = page.url();
  await page.goBack();
  await tap(page, 'Cancel');
  await expect(page).toHaveURL(address);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Half a thought');
  const question = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await question).dismiss();

  await tap(page, 'Planner', 'link');
  await tap(page, 'Discard');
  await expect(page.locator('textarea')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Planner' })).toBeVisible();
});
