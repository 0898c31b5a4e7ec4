import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { groupRoutes } from '@contract/core/groups';
import { mediaRoutes } from '@contract/core/media';
import { moduleRoutes } from '@contract/core/modules';
import { limits } from '@contract/limits';
import { documentRoutes } from '@contract/modules/documents/documents';
import { binRoutes, folderRoutes } from '@contract/modules/documents/folders';
import { days } from '@server/platform/clock';
import {
  addDocument,
  addFolder,
  addGroup,
  changeDocument,
  changeFolder,
  namesIn,
  replaceDocument,
} from '@test/documents';
import { useServer } from '@test/test-server';

const server = useServer();
const folderPaths = async (person) => (await person.call(folderRoutes.list)).items.map(({ path }) => path).sort();
const read = (person, key) => person.request(mediaRoutes.read, { params: { key } });
const get = (person, { id }) => person.call(documentRoutes.get, { params: { id } });
const noticesOf = async ({ id }) =>
  (await server.ctx.db.selectFrom('notifications').select('kind').where('userId', '=', id).execute()).map(
    ({ kind }) => kind,
  );

test('a path makes its folders, and lists sort and page', async () => {
  const { admin, anna } = await server.company('Anna');
  expect(await folderPaths(anna)).toEqual(['/']);
  await addDocument(admin, '/Handbuch/Zimmer.txt', '123');
  await addDocument(admin, 'handbuch//Ärzte.txt', '1');
  await addDocument(admin, '/Handbuch/Bad.txt', '12');
  expect(await folderPaths(anna)).toEqual(['/', '/Handbuch']);
  expect(await namesIn(anna, '/Handbuch/')).toEqual(['Ärzte.txt', 'Bad.txt', 'Zimmer.txt']);
  expect(await namesIn(anna, '/Handbuch', { sort: 'size' })).toEqual(['Zimmer.txt', 'Bad.txt', 'Ärzte.txt']);
  const { nextCursor } = await anna.call(documentRoutes.list, {
    query: { folderPath: '/Handbuch', sort: 'date', limit: 2 },
  });
  expect(await namesIn(anna, '/Handbuch', { sort: 'date', cursor: nextCursor })).toEqual(['Zimmer.txt']);
  await expect(addDocument(anna, '/Handbuch/Mine.txt')).rejects.toMatchObject({ status: 403 });
});

test('names keep their accents and script, and those that look the same are the same', async () => {
  const { admin } = await server.company();
  const name = 'Übersicht 名 план.txt';
  const first = await addDocument(admin, `/${name.normalize('NFD')}`);
  expect(first.name).toBe(name);
  expect((await read(admin, first.mediaKey)).headers.get('content-disposition')).toContain(encodeURIComponent(name));
  for (const twin of [name, name.toUpperCase(), name.replace(' ', '\u00a0'), `\u200b${name}`])
    await expect(addDocument(admin, `/${twin}`)).rejects.toMatchObject({
      status: 409,
      body: { params: { documentId: first.id } },
    });

  const both = await Promise.all([1, 2].map(() => addDocument(admin, `/${name}`, 'text', { keepBoth: true })));
  expect(both.map((document) => document.name).sort()).toEqual([
    'Übersicht 名 план (2).txt',
    'Übersicht 名 план (3).txt',
  ]);
  await expect(changeDocument(admin, first, { name: 'a/b' })).rejects.toMatchObject({ status: 400 });
});

test('a retry stores one document and one version', async () => {
  const { admin } = await server.company();
  const [created, replaced] = [{ clientId: randomUUID() }, { clientId: randomUUID() }];
  const [document, again] = await Promise.all([1, 2].map(() => addDocument(admin, '/Plan.txt', 'one', created)));
  expect(again.id).toBe(document.id);
  await replaceDocument(admin, document, 'two', replaced);
  expect((await replaceDocument(admin, document, 'two', replaced)).version).toBe(2);
});

test('a refusal leaves nothing half stored', async () => {
  const { admin, anna } = await server.company('Anna');
  await expect(addDocument(admin, `${'/a'.repeat(21)}/x.txt`)).rejects.toMatchObject({
    message: 'Folders can be nested at most 20 deep',
  });
  await expect(addDocument(admin, '/New/x.txt', '')).rejects.toMatchObject({ code: 'file-empty' });
  await expect(addDocument(admin, '/New/x.bin', Buffer.alloc(limits.uploadBytes + 1))).rejects.toMatchObject({
    status: 413,
  });
  await expect(addDocument(admin, '/New/x.txt', 'text', { mediaKey: await anna.upload('hers') })).rejects.toMatchObject(
    { status: 404 },
  );
  await expect(addDocument(admin, '/New/../x.txt')).rejects.toMatchObject({ status: 400 });
  expect(await folderPaths(admin)).toEqual(['/']);

  const deepest = await addDocument(admin, `${'/a'.repeat(20)}/x.bin`, Buffer.alloc(limits.uploadBytes));
  await expect(changeFolder(admin, await addFolder(admin, 'b'), { parentId: deepest.folderId })).rejects.toMatchObject({
    code: 'folder-too-deep',
  });
  expect(await folderPaths(admin)).toContain('/b');
});

test('a folder takes its content along, and a move that widens access asks first', async () => {
  const { admin, anna } = await server.company('Anna');
  const leads = await addGroup(admin, 'Leads');
  const closed = await addFolder(admin, 'Leads', { targetGroupIds: [leads.id] });
  const document = await addDocument(admin, '/Leads/Pay 😀/2027/List.txt');
  const pay = (await admin.call(folderRoutes.list)).items.find(({ name }) => name === 'Pay 😀');
  const top = admin.user.companyId;

  await expect(changeFolder(admin, closed, { parentId: pay.id })).rejects.toMatchObject({ code: 'folder-into-itself' });
  await expect(changeFolder(admin, pay, { parentId: top })).rejects.toMatchObject({ code: 'move-widens-access' });
  await expect(changeDocument(admin, document, { folderId: top })).rejects.toMatchObject({
    code: 'move-widens-access',
  });
  await expect(admin.call(groupRoutes.remove, { params: leads })).rejects.toMatchObject({
    message: expect.stringContaining('Leads'),
  });
  expect(await folderPaths(anna)).toEqual(['/']);

  await changeFolder(admin, pay, { parentId: top, name: 'Wages', allowWidening: true });
  expect((await get(anna, document)).folderPath).toBe('/Wages/2027');
});

test('an editor changes what they see in their folder, and nothing else', async () => {
  const { admin, marc, anna } = await server.company('Marc', 'Anna');
  const office = await addGroup(admin, 'Office');
  const rotas = await addFolder(admin, 'Rotas');
  await changeFolder(admin, rotas, { editorIds: [marc.id] });
  const document = await addDocument(marc, '/Rotas/May/Ward.txt');
  await addDocument(admin, '/Rotas/May/Secret.txt', 'text', { targetGroupIds: [office.id] });
  const hidden = await addFolder(admin, 'Hidden', { targetGroupIds: [office.id] });

  const refusals = [
    [() => addDocument(marc, '/Elsewhere/x.txt'), 'not-allowed'],
    [() => addDocument(marc, '/Hidden/x.txt'), 'not-allowed'],
    [() => changeFolder(marc, rotas, { name: 'Mine' }), 'not-allowed'],
    [() => changeFolder(marc, rotas, { editorIds: [anna.id] }), 'admins-only'],
    [() => changeFolder(admin, hidden, { editorIds: [anna.id] }), 'editor-outside-audience'],
    [() => changeDocument(marc, document, { alwaysOnDevice: true }), 'admins-only'],
    [() => changeDocument(marc, document, { targetGroupIds: [office.id] }), 'audience-excludes-you'],
    [() => changeDocument(marc, document, { folderId: hidden.id }), 'not-found'],
    [() => changeDocument(anna, document, { name: 'Hers.txt' }), 'not-allowed'],
    [() => marc.call(folderRoutes.remove, { params: { id: document.folderId } }), 'folder-holds-hidden-items'],
  ];
  for (const [act, code] of refusals) await expect(act()).rejects.toMatchObject({ code });
  const clash = await addDocument(marc, '/Rotas/May/Secret.txt').catch(({ body }) => body);
  expect(clash.params).toEqual({ name: 'Secret.txt' });
});

test('versions share one link, and marks follow what a person has opened', async () => {
  const { admin, anna } = await server.company('Anna');
  const first = await addDocument(admin, '/Plan.txt', 'one');
  const params = { id: first.id };
  expect((await get(anna, first)).mark).toBe('new');
  await anna.call(documentRoutes.markOpened, { params, body: { version: 1 } });
  await anna.call(documentRoutes.setFavourite, { params, body: { isFavourite: true } });
  expect((await get(anna, first)).mark).toBeNull();
  for (const shelf of ['recent', 'favourites'])
    expect([await namesIn(anna, '/', { shelf }), await namesIn(admin, '/', { shelf })]).toEqual([['Plan.txt'], []]);

  await replaceDocument(admin, first, 'two', { note: 'New exits' });
  expect(await get(anna, first)).toMatchObject({ version: 2, versionNote: 'New exits', mark: 'changed' });
  expect((await read(anna, first.mediaKey)).status).toBe(404);

  const { items } = await admin.call(documentRoutes.versions, { params });
  const restored = await admin.call(documentRoutes.restoreVersion, {
    params: { ...params, versionId: items[1].id },
    body: {},
  });
  expect([restored.version, await (await read(anna, restored.mediaKey)).text()]).toEqual([3, 'one']);
});

test('a device gets what it holds and may still see, kept folders, and what is always on it', async () => {
  const { admin, anna } = await server.company('Anna');
  const office = await addGroup(admin, 'Office');
  const kept = await addFolder(admin, 'Kept');
  await addDocument(admin, '/Kept/Inner/Deep.txt');
  await addDocument(admin, '/Other.txt');
  await changeDocument(admin, await addDocument(admin, '/Emergency.txt'), { alwaysOnDevice: true });
  const held = await addDocument(admin, '/Held.txt');
  const lost = await addDocument(admin, '/Lost.txt', 'text', { targetGroupIds: [office.id] });
  const { items } = await anna.call(documentRoutes.forDevice, {
    body: { documentIds: [held.id, lost.id], folderIds: [kept.id] },
  });
  expect(items.map(({ name, isInKeptFolder }) => [name, isInKeptFolder]).sort()).toEqual([
    ['Deep.txt', true],
    ['Emergency.txt', false],
    ['Held.txt', false],
  ]);
});

test('new documents notify only where the company has chosen that', async () => {
  const { admin, anna } = await server.company('Anna');
  await addDocument(admin, '/Quiet.txt');
  await admin.call(moduleRoutes.update, {
    params: { id: 'documents' },
    body: { enabled: true, options: { notifyOnNew: true } },
  });
  await addDocument(admin, '/Loud.txt');
  await addDocument(admin, '/Hidden.txt', 'text', { targetGroupIds: [(await addGroup(admin, 'Office')).id] });
  expect([await noticesOf(anna), await noticesOf(admin)]).toEqual([['document-added'], []]);
});

test('an expired document is marked, and its editors are told once', async () => {
  const { admin, marc } = await server.company('Marc');
  await changeFolder(admin, await addFolder(admin, 'Rotas'), { editorIds: [marc.id] });
  const document = await addDocument(admin, '/Rotas/May.txt');
  const today = server.clock.now().toLocaleDateString('sv', { timeZone: 'Europe/Zurich' });
  for (const validUntil of [today, '9999-12-31', today])
    expect((await changeDocument(admin, document, { validUntil })).isExpired).toBe(false);
  server.advanceClock(days(1.1));
  await server.runBackgroundWork();
  expect((await get(marc, document)).isExpired).toBe(true);
  expect([await noticesOf(marc), await noticesOf(admin)]).toEqual([['document-expired'], []]);
});

test('the bin restores for 30 days, and then the files really go', async () => {
  const { admin, anna } = await server.company('Anna');
  const bin = async (person) => (await person.call(binRoutes.list)).items.map(({ name }) => name);
  const restore = (id) => admin.call(binRoutes.restore, { params: { id } });
  const early = await addDocument(admin, '/Old/Early.txt');
  const late = await addDocument(admin, '/Old/Inner/Late.txt', 'Zugspitze');
  await admin.call(documentRoutes.remove, { params: early });
  await admin.call(folderRoutes.remove, { params: { id: early.folderId } });
  expect([await bin(admin), await bin(anna)]).toEqual([['Old', 'Early.txt'], []]);
  expect((await read(anna, late.mediaKey)).status).toBe(404);
  await expect(restore(early.id)).rejects.toMatchObject({ message: 'Restore the folder Old first' });

  await addFolder(admin, 'Old');
  server.advanceClock(days(29));
  await server.runBackgroundWork();
  await restore(early.folderId);
  expect([(await get(anna, late)).folderPath, await bin(admin)]).toEqual(['/Old (2)/Inner', ['Early.txt']]);

  await admin.call(folderRoutes.remove, { params: { id: early.folderId } });
  server.advanceClock(days(2));
  await server.runBackgroundWork();
  expect(await bin(admin)).toEqual(['Old (2)']);

  const { db, blobs } = server.ctx;
  const { blobId } = await db
    .selectFrom('media')
    .select('blobId')
    .where('key', '=', late.mediaKey)
    .executeTakeFirstOrThrow();
  server.advanceClock(days(29));
  await server.runBackgroundWork();
  await expect(blobs.read(blobId)).rejects.toMatchObject({ code: 'ENOENT' });
  for (const table of ['documents', 'documentPages', 'documentTerms', 'documentWords', 'media'])
    expect(await db.selectFrom(table).selectAll().where('companyId', '=', admin.user.companyId).execute()).toEqual([]);
});
