import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, renameSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { mediaRoutes } from '@contract/core/media';
import { profileRoutes } from '@contract/core/profile';
import { limits } from '@contract/limits';
import { documentRoutes } from '@contract/modules/documents/documents';
import { storeUpload } from '@server/core/media/media.service';
import { days } from '@server/platform/clock';
import { useServer } from '@test/test-server';

const server = useServer({ STORAGE_PER_PERSON_GB: String(1 / 1024) });
afterEach(() => vi.restoreAllMocks());

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();
const setPhoto = (person, photoKey) => person.call(profileRoutes.update, { body: { photoKey } });
const file = (person, mediaKey) =>
  person.call(documentRoutes.create, { body: { folderPath: '/', name: 'Plan.png', mediaKey } });

async function readLater(person, key) {
  server.advanceClock(days(2));
  await server.runBackgroundWork();
  return Buffer.from(await (await person.request(mediaRoutes.read, { params: { key } })).arrayBuffer());
}

test('bytes whose row is not stored go again', async () => {
  const { admin } = await server.company();
  const write = vi.spyOn(server.ctx.blobs, 'write');
  const nobody = { ...admin.user, id: crypto.randomUUID() };
  await expect(storeUpload(server.ctx, nobody, { name: 'a.png', bytes: picture })).rejects.toThrow('foreign key');
  const { mediaKey } = await file(admin, await admin.upload(picture));

  expect(await readLater(admin, mediaKey)).toEqual(picture);
  await expect(server.ctx.blobs.read(write.mock.calls[0][0])).rejects.toMatchObject({ code: 'ENOENT' });
});

test('the half file that a crash leaves goes with its blob', async () => {
  const id = crypto.randomUUID();
  const stored = join(server.variables.DATA_DIR, 'media', id.slice(0, 2), id);
  await server.ctx.blobs.write(id, picture);
  renameSync(stored, `${stored}.part`);
  await server.ctx.blobs.remove(id);
  expect(existsSync(`${stored}.part`)).toBe(false);
});

const usedUp = { status: 413, code: 'storage-used-up' };
const allowance = 2 ** 20;

test('a person stores up to the allowance, an admin more, and a removed file makes room', async () => {
  const { admin, anna, marc } = await server.company('Anna', 'Marc');
  await anna.upload(Buffer.alloc(allowance));
  const write = vi.spyOn(server.ctx.blobs, 'write');
  await expect(anna.upload('x')).rejects.toMatchObject(usedUp);
  expect(write).not.toHaveBeenCalled();

  for (let count = 0; count < allowance / limits.leastCountedFileBytes; count++) await marc.upload('x');
  await expect(marc.upload('x')).rejects.toMatchObject(usedUp);

  const large = randomBytes(2.5 * allowance);
  const { mediaKey } = await file(admin, await admin.upload(large));
  expect((await readLater(admin, mediaKey)).equals(large)).toBe(true);
  await expect(anna.upload('x')).resolves.toBeDefined();
});

test('a small picture that grows when it is encoded counts at its new size', async () => {
  const { anna } = await server.company('Anna');
  const noise = sharp(randomBytes(800 * 800), { raw: { width: 800, height: 800, channels: 1 } });
  const key = await anna.upload(await noise.threshold().png({ colours: 2, effort: 1 }).toBuffer());
  await anna.upload(Buffer.alloc(allowance - limits.leastCountedFileBytes));
  await expect(setPhoto(anna, key)).rejects.toMatchObject(usedUp);
});

test('a document’s file is not made into a photo, even by a request that began first', async () => {
  const { admin } = await server.company();
  const key = await admin.upload(picture);
  const { read } = server.ctx.blobs;
  vi.spyOn(server.ctx.blobs, 'read').mockImplementationOnce(async (id) => (await file(admin, key), read(id)));

  await expect(setPhoto(admin, key)).rejects.toMatchObject({ code: 'not-an-image' });
  expect(await readLater(admin, key)).toEqual(picture);
});

test('a file that two records hold stays when one lets go', async () => {
  const { admin } = await server.company();
  const key = await admin.upload(picture);
  await setPhoto(admin, key);
  const { sizeBytes } = await file(admin, key);
  await setPhoto(admin, null);
  expect(await readLater(admin, key)).toHaveLength(sizeBytes);
});

test('uploads that are cut off give up their turn, also while they wait for it', async () => {
  const { admin, anna } = await server.company('Anna');
  const headers = {
    authorization: `Bearer ${anna.token}`,
    'content-type': 'multipart/form-data; boundary=edge',
    expect: '100-continue',
  };
  const stalled = Array.from({ length: 2 * limits.uploadsAtOnce }, () =>
    request(`${server.url}/api/v1/media`, { method: 'POST', headers }).on('error', () => undefined),
  );
  await Promise.all(stalled.map((upload) => once(upload, 'continue')));
  await expect(admin.upload('others do not wait')).resolves.toBeDefined();

  const waiting = anna.upload('next');
  for (const upload of stalled.reverse()) upload.destroy();
  await expect(waiting).resolves.toBeDefined();
});
