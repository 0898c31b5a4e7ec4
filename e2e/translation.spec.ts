import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { newsAdminRoutes } from '@contract/modules/news/routes';
import { writeTestModel } from '@test/tiny-model';
import { expect, seen, tap, test } from './fixtures';

test('acceptance check 11: a German post is shown in Portuguese, with the original at hand', async ({
  server,
  company,
  phone,
}) => {
  const { admin, joana } = await company({ displayName: 'Joana Ferreira', language: 'pt' });
  const body = { title: 'Guten Morgen', body: 'Der neue Dienstplan ist da.', targetGroupIds: [] };
  const post = await admin.call(newsAdminRoutes.publish, { body });
  const page = await phone(joana, `/news/${post.id}`);
  const sheet = page.getByRole('dialog');

  await tap(page, 'Translate');
  await expect(sheet).toContainText('Translation unavailable');
  await expect(sheet).toContainText(body.body);

  const modelFolder = writeTestModel(join(server.variables.DATA_DIR, 'translation-model'));
  await tap(sheet, 'Try again');
  await expect(sheet).toContainText('O novo horário está aqui.');
  await expect(sheet).toContainText('Machine translation');
  await tap(sheet, 'Original', 'tab');
  await expect(sheet).toContainText(body.body);

  // Without a model, only the cache can answer.
  rmSync(modelFolder, { recursive: true });
  await page.reload();
  await tap(page, 'Translate');
  await expect(seen(page, 'O novo horário está aqui.')).toBeVisible();
});
