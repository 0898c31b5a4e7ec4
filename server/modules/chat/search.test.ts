import { expect, test } from 'vitest';
import { searchRoutes } from '@contract/core/search';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { connectDevices, placeOf, startChat } from '@test/chat-devices';
import { useServer } from '@test/test-server';
import { blockSize, readNextBlocks, storeBlocks } from './search-index';

const server = useServer();

const searchIn = async (person, chat, q) =>
  (await person.call(messageRoutes.search, { params: chat, query: { q } })).items.map(({ text }) => text);

test('search finds the same before and after indexing, and follows edits and deletions', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  const [annas, lucas] = await connectDevices(anna, luca);
  const chat = await startChat(anna, [luca]);
  const old = await annas.send(chat, 'Der Frühdienstplan\nhängt im Büro (Ehre?)');
  await Promise.all(Array.from({ length: 300 }, (_, n) => (n % 2 ? annas : lucas).send(chat, `Strasse ${n}`)));
  await lucas.send(chat, 'Neuer Dienstplan, 100% fertig');

  for (const moment of ['before', 'after']) {
    expect(await searchIn(luca, chat, 'DIENSTPLAN'), moment).toEqual(['Neuer Dienstplan, 100% fertig', old.text]);
    expect(await searchIn(luca, chat, 'buero frueh')).toEqual([old.text]);
    expect(await searchIn(luca, chat, 'büro straße')).toEqual([]);
    expect(await searchIn(luca, chat, '0%')).toHaveLength(1);
    expect(await searchIn(luca, chat, '(ehre?)')).toEqual([old.text]);
    await server.runBackgroundWork();
  }
  const blocks = () =>
    server.ctx.db.selectFrom('chatSearchBlocks').select('lines').where('chatId', '=', chat.id).execute();
  expect(await blocks()).toHaveLength(9);

  await anna.call(messageRoutes.edit, { params: placeOf(old), body: { text: 'Im Stationszimmer' } });
  expect([await searchIn(luca, chat, 'büro'), await searchIn(luca, chat, 'zimmer')]).toEqual([
    [],
    ['Im Stationszimmer'],
  ]);
  await anna.call(messageRoutes.remove, { params: placeOf(old) });
  expect(JSON.stringify(await blocks())).not.toContain('zimmer');

  const seqs = [];
  let cursor;
  do {
    const page = await luca.call(messageRoutes.search, { params: chat, query: { q: 'straße', limit: 70, cursor } });
    seqs.push(...page.items.map(({ seq }) => seq));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seqs).toEqual(Array.from({ length: 300 }, (_, n) => 301 - n));
});

test('a message that is deleted while its block is being indexed stays out of the index', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  const [annas] = await connectDevices(anna);
  const chat = await startChat(anna, [luca]);
  const secret = await annas.send(chat, 'Geheim');
  await Promise.all(Array.from({ length: blockSize }, () => annas.send(chat, 'Offen')));
  const stored = () =>
    server.ctx.db.selectFrom('chatSearchBlocks').select('lines').where('chatId', '=', chat.id).execute();

  const outdated = await readNextBlocks(server.ctx, [chat.id]);
  await anna.call(messageRoutes.remove, { params: placeOf(secret) });
  await storeBlocks(server.ctx, outdated);
  expect(await stored()).toEqual([]);

  const current = await readNextBlocks(server.ctx, [chat.id]);
  await annas.send(chat, 'Später');
  await Promise.all([storeBlocks(server.ctx, current), storeBlocks(server.ctx, current)]);
  expect(await stored()).toEqual([{ lines: '\noffen'.repeat(blockSize - 1) }]);
});

test('the search over everything finds only what the person may see', async () => {
  const { admin, anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const [annas] = await connectDevices(anna);
  const [direct, group] = [await startChat(anna, [luca]), await startChat(anna, [luca], 'Ward 2')];
  const first = await annas.send(direct, 'Schlüssel ist weg');
  await annas.send(group, 'Wer hat den Schlüssel?');
  await anna.call(chatRoutes.addMembers, { params: group, body: { memberIds: [marc.id] } });
  const hitsFor = async (person) =>
    (await person.call(searchRoutes.search, { query: { q: 'schluessel', module: 'chat' } })).items;

  expect(await hitsFor(luca)).toMatchObject([
    { title: 'Ward 2' },
    { id: first.id, title: 'Anna', snippet: 'Schlüssel ist weg', place: { chatId: direct.id, seq: 1 } },
  ]);
  await luca.call(chatRoutes.leave, { params: group });
  expect([await hitsFor(luca), await hitsFor(marc), await hitsFor(admin)].map(({ length }) => length)).toEqual([
    1, 0, 0,
  ]);
});
