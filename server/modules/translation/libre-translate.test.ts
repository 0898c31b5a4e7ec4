import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { translationLimits, translationRoutes } from '@contract/modules/translation/routes';
import { readConfig } from '@server/platform/config';
import { useServer } from '@test/test-server';
import { translationSettings } from './settings';

let answer;
const standIn = createServer(async (request, response) => {
  const [status, body] = await answer(request.url, request.method === 'POST' ? await json(request) : undefined);
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
});
await once(standIn.listen(0, '127.0.0.1'), 'listening');
afterAll(() => standIn.close());

const server = useServer({
  LIBRETRANSLATE_URL: `http://127.0.0.1:${standIn.address().port}/`,
  LIBRETRANSLATE_API_KEY: 'key',
  LOG_LEVEL: 'error',
});
const translate = (person, text) => person.call(translationRoutes.translate, { body: { text, targetLang: 'pt' } });

test('it speaks LibreTranslate’s protocol, once for each text', async () => {
  const { admin } = await server.company();
  const requests = [];
  answer = (url, body) => (requests.push({ url, body }), [200, { translatedText: 'Bom dia' }]);
  expect([await translate(admin, 'Guten Tag'), await translate(admin, 'Guten Tag')]).toEqual([
    { text: 'Bom dia' },
    { text: 'Bom dia' },
  ]);
  expect(requests).toEqual([
    { url: '/translate', body: { q: 'Guten Tag', source: 'auto', target: 'pt', format: 'text', api_key: 'key' } },
  ]);
});

test('the cache holds no readable translation, which would outlast a deleted message', async () => {
  const { admin } = await server.company();
  answer = () => [200, { translatedText: 'Quarto 12: febre à noite' }];
  const first = await translate(admin, 'Zimmer 12: nachts Fieber');
  answer = () => [500, {}];
  expect(await translate(admin, 'Zimmer 12: nachts Fieber')).toEqual(first);

  const ofCompany = server.ctx.db.selectFrom('translations').selectAll().where('companyId', '=', admin.user.companyId);
  const stored = Object.values(await ofCompany.executeTakeFirstOrThrow()).map((value) => Buffer.from(value));
  expect(Buffer.concat(stored).toString()).not.toMatch(/febre|Fieber/);
});

test.each([
  [429, { error: 'Slow down' }],
  [200, { unexpected: true }],
])('its answer %i becomes "Translation unavailable"', async (...failure) => {
  answer = () => failure;
  await expect(translate((await server.company()).admin, 'Hallo')).rejects.toMatchObject({
    status: 503,
    message: 'Translation unavailable',
  });
});

test('one person can fill only their share of the queue', async () => {
  const { admin, anna } = await server.company('Anna');
  let release;
  const released = new Promise((resolve) => (release = resolve));
  answer = () => released.then(() => [200, { translatedText: 'Olá' }]);

  const own = Array.from({ length: translationLimits.waitingTextsPerPerson + 1 }, (_, index) =>
    translate(admin, `Text ${index}`),
  );
  await expect(Promise.race(own)).rejects.toMatchObject({ status: 503 });
  const annas = translate(anna, 'Hallo');
  release();
  expect(await annas).toEqual({ text: 'Olá' });
  expect((await Promise.allSettled(own)).filter(({ status }) => status === 'rejected')).toHaveLength(1);
});

test('text goes to another machine only over https', () => {
  const read = (LIBRETRANSLATE_URL) => translationSettings(readConfig({ LIBRETRANSLATE_URL })).libreTranslateUrl;
  expect(() => read('http://translate.example')).toThrow(
    'LIBRETRANSLATE_URL: a service on another machine needs https',
  );
  expect(read('https://translate.example')).toBe('https://translate.example');
});
