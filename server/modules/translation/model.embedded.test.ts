import { once } from 'node:events';
import { mkdtempSync, readFileSync, renameSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { translationRoutes } from '@contract/modules/translation/routes';
import { days } from '@server/platform/clock';
import { useServer } from '@test/test-server';
import { writeTestModel } from '@test/tiny-model';
import { runCli } from '../../../scripts/lib/server-process';
import { chooseEngine } from './translation.service';

const scratch = mkdtempSync(join(inject('storage').scratchFolder, 'model-'));
const TRANSLATION_MODEL_DIR = join(scratch, 'installed');
const server = useServer({ TRANSLATION_MODEL_DIR, LOG_LEVEL: 'error' });

const text =
  'Guten Morgen\n\nDer neue Dienstplan ist da. Bitte lesen: https://firma.ch/plan\nWir beginnen um 14:30 Uhr.';
const translate = (person) => person.call(translationRoutes.translate, { body: { text, targetLang: 'pt' } });
const unavailable = { status: 503, message: 'Translation unavailable' };

/** Serves a folder as the model hub would. */
async function startHub(folder) {
  const hub = createServer((request, response) => {
    try {
      const bytes = readFileSync(join(folder, request.url.replace('/Xenova/m2m100_418M/resolve/main/', '')));
      response.setHeader('content-length', bytes.length).end(bytes);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(hub.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => hub.close());
  return `http://127.0.0.1:${hub.address().port}/`;
}

test('without a model it refuses; once installed it translates, and caches for each company for a week', async () => {
  const [{ admin }, other] = await Promise.all([server.company(), server.company()]);
  await expect(translate(admin)).rejects.toMatchObject(unavailable);

  await runCli(
    { TRANSLATION_MODEL_DIR, HF_ENDPOINT: await startHub(writeTestModel(join(scratch, 'hub'))) },
    'translation',
    'install',
  );
  const expected = {
    text: 'Bom dia\n\nO novo horário está aqui. Favor ler: https://firma.ch/plan\nNós começamos às 14:30 horas.',
  };
  expect(await translate(admin)).toEqual(expected);

  renameSync(TRANSLATION_MODEL_DIR, join(scratch, 'away'));
  server.ctx.instance(chooseEngine).stop();
  expect(await translate(admin)).toEqual(expected);
  await expect(translate(other.admin)).rejects.toMatchObject(unavailable);
  server.advanceClock(days(8));
  await server.runBackgroundWork();
  await expect(translate(admin)).rejects.toMatchObject(unavailable);

  renameSync(join(scratch, 'away'), TRANSLATION_MODEL_DIR);
  expect(await translate(admin), 'a killed engine starts again').toEqual(expected);
});

test('languages come with their own names', async () => {
  const { items } = await (await server.company()).admin.call(translationRoutes.languages);
  expect(items).toContainEqual({ code: 'sq', name: 'Shqip', englishName: 'Albanian' });
});
