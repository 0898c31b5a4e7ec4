import { expect, test, vi } from 'vitest';
import { moduleRoutes } from '@contract/core/modules';
import { limits } from '@contract/limits';
import { documentRoutes } from '@contract/modules/documents/documents';
import { readingRoutes } from '@contract/modules/documents/reading';
import {
  addDocument,
  addFolder,
  addGroup,
  changeDocument,
  changeFolder,
  namesIn,
  replaceDocument,
} from '@test/documents';
import { localFile, openDevice } from '@test/test-device';
import { useServer } from '@test/test-server';
import { OfflineError } from '@/api/errors';
import { confirmationKind, documentsLogic } from './documents-logic';
import { createLibrary } from './library';
import { createUploads } from './uploads';

const server = useServer();

async function setUp() {
  const { admin, anna } = await server.company('Anna');
  const device = await openDevice(anna, [documentsLogic]);
  const library = () => device.workspace.instance(createLibrary);
  const textAt = async (uri) => (await fetch(uri)).text();
  return {
    admin,
    anna,
    device,
    library,
    read: async (document, options) => textAt((await library().open(document, options)).uri),
    /** The content of every document file on the device. */
    async files() {
      const media = [...device.disk.blobs].filter(([path]) => path.includes('/documents/media/'));
      return (await Promise.all(media.map(([, { content }]) => content.text()))).sort();
    },
    async restartWith(mode) {
      device.kill();
      device.network.set(mode);
      await device.start();
    },
  };
}

test('with Wi-Fi up but no server, an opened document opens at once and an unopened one needs a connection', async () => {
  const { admin, device, read, restartWith } = await setUp();
  const [opened, unopened] = [await addDocument(admin, '/A.txt', 'a'), await addDocument(admin, '/B.txt', 'b')];
  await read(opened);
  await restartWith('swallow');
  expect(await read(opened)).toBe('a');
  device.network.set('cut');
  await expect(read(unopened)).rejects.toBeInstanceOf(OfflineError);
});

test('a replaced document opens new online; offline, or after a broken download, the old one stays', async () => {
  const { admin, device, library, read, files } = await setUp();
  const first = await addDocument(admin, '/Plan.txt', 'old');
  await read(first);
  const second = await replaceDocument(admin, first, 'new');
  expect((await library().open(second, { isOffline: true })).document).toMatchObject({
    version: 1,
    uploadedAt: first.uploadedAt,
  });

  device.network.set('deaf');
  const download = vi.spyOn(device.workspace.api, 'download');
  const broken = read(second);
  await expect.poll(() => download.mock.calls.length).toBe(1);
  device.network.set('cut');
  expect([await broken, await files()]).toEqual(['old', ['old']]);

  await device.until('offline');
  device.network.set('open');
  await device.until('online');
  expect([await read(second), await files()]).toEqual(['new', ['new']]);
});

test('kept folders and what is always on the device follow new versions, and clearing keeps the latter', async () => {
  const { admin, library, read, files, restartWith } = await setUp();
  await library().keepFolder((await addFolder(admin, 'Rotas')).id, true);
  const rota = await addDocument(admin, '/Rotas/May/Ward.txt', 'rota 1');
  const single = await addDocument(admin, '/Single.txt', 'single');
  await library().keepDocument(single.id, true);
  await addDocument(admin, '/Other.txt', 'other');
  const plan = await changeDocument(admin, await addDocument(admin, '/Emergency.txt', 'plan'), {
    alwaysOnDevice: true,
  });
  await expect.poll(files).toEqual(['plan', 'rota 1', 'single']);
  await replaceDocument(admin, rota, 'rota 2');
  await expect.poll(files).toEqual(['plan', 'rota 2', 'single']);

  await restartWith('cut');
  await library().clear();
  expect([await files(), await read(plan)]).toEqual([['plan'], 'plan']);
});

test('losing access, or the module, removes the copy at the next contact', async () => {
  const { admin, device, read, files, restartWith } = await setUp();
  const folder = await addFolder(admin, 'Pay');
  await read(await addDocument(admin, '/Pay/List.txt', 'secret'));
  await read(await addDocument(admin, '/Menu.txt', 'menu'));
  await restartWith('cut');
  await changeFolder(admin, folder, { targetGroupIds: [(await addGroup(admin, 'Office')).id] });
  device.network.set('open');
  await expect.poll(files).toEqual(['menu']);

  await admin.call(moduleRoutes.update, { params: { id: 'documents' }, body: { enabled: false } });
  await expect.poll(() => [...device.disk.blobs.keys()].filter((path) => path.includes('/documents/'))).toEqual([]);
});

test('a confirmation made offline survives a killed app, and arrives once', async () => {
  const { admin, device, restartWith } = await setUp();
  const { id, name } = await changeDocument(admin, await addDocument(admin, '/Rules.txt'), { requiresReading: true });
  await restartWith('cut');
  await device.workspace.outbox.add(confirmationKind, {
    lane: 'confirmations',
    payload: { documentId: id, version: 1, name },
  });
  await restartWith('open');
  await expect.poll(() => device.workspace.outbox.items.getState()).toEqual([]);
  expect(await admin.call(readingRoutes.get, { params: { id } })).toMatchObject({ confirmed: 1 });
});

test('uploads go on past a refusal, and a taken name can replace or be kept beside', async () => {
  const { admin } = await server.company();
  const { workspace, network } = await openDevice(admin, [documentsLogic]);
  const uploads = workspace.instance(createUploads);
  const existing = await addDocument(admin, '/Plan.txt');
  const target = { folderId: existing.folderId, targetGroupIds: [] };
  const outcomes = () => uploads.items.getState().map(({ error, status }) => error?.message ?? status);

  network.set('cut');
  uploads.add(
    [
      localFile(Buffer.alloc(limits.uploadBytes + 1), 'Big.bin'),
      localFile('', 'Empty.txt'),
      localFile('x', 'Late.txt'),
    ],
    target,
  );
  await expect.poll(outcomes).toEqual(['The file is larger than 10 MB', 'The file is empty', 'You are offline']);
  network.set('open');
  const [big, empty, late] = uploads.items.getState();
  for (const { id } of [big, empty]) uploads.cancel(id);
  uploads.retry(late);

  uploads.add([localFile('beside', 'plan.txt'), localFile('over', 'Plan.txt')], target);
  await expect
    .poll(outcomes)
    .toEqual(['The name plan.txt is taken in this folder', 'The name Plan.txt is taken in this folder']);
  const [beside, over] = uploads.items.getState();
  uploads.retry(beside, { ...target, keepBoth: true });
  uploads.retry(over, { ...target, replaces: existing.id, details: { note: 'Over', askAgain: false } });
  await expect.poll(outcomes).toEqual([]);
  expect(await namesIn(admin, '/')).toEqual(['Late.txt', 'plan (2).txt', 'Plan.txt']);
  expect(await admin.call(documentRoutes.get, { params: existing })).toMatchObject({ version: 2, versionNote: 'Over' });
});
