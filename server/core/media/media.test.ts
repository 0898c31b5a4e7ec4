import sharp from 'sharp';
import { expect, test } from 'vitest';
import { mediaRoutes } from '@contract/core/media';
import { limits } from '@contract/limits';
import { days } from '@server/platform/clock';
import { useServer } from '@test/test-server';
import { prepareImage } from './images';

const server = useServer();
const read = (person, key, input) => person.request(mediaRoutes.read, { params: { key }, ...input });

test('a key alone gives no access, and ranges work', async () => {
  const { anna, admin } = await server.company('Anna');
  const key = await anna.upload('0123456789', 'Übersicht 名.txt');
  expect((await read(admin, key)).status).toBe(404);

  const part = await read(anna, key, { headers: { range: 'bytes=2-4' } });
  expect([part.status, part.headers.get('content-range'), await part.text()]).toEqual([206, 'bytes 2-4/10', '234']);
  expect(part.headers.get('content-disposition')).toContain(encodeURIComponent('Übersicht 名.txt'));
  expect((await read(anna, key, { headers: { range: 'bytes=50-' } })).status).toBe(416);
});

test('exactly the limit passes; one byte more, or none, does not', async () => {
  const { admin } = await server.company();
  await expect(admin.upload(Buffer.alloc(limits.uploadBytes))).resolves.toBeDefined();
  await expect(admin.upload(Buffer.alloc(limits.uploadBytes + 1))).rejects.toMatchObject({
    status: 413,
    message: 'The file is larger than 10 MB',
  });
  await expect(admin.upload('')).rejects.toMatchObject({ code: 'file-empty' });
});

test('an uploaded page is never served as one', async () => {
  const { admin } = await server.company();
  const response = await read(admin, await admin.upload('<script>alert(1)</script>', 'a.html', 'text/html'));
  expect(response.headers.get('content-type')).toBe('application/octet-stream');
  expect(response.headers.get('content-security-policy')).toContain('sandbox');
});

test('a picture is turned upright, shrunk and stripped', async () => {
  const { admin } = await server.company();
  const photo = sharp({ create: { width: 3000, height: 1500, channels: 3, background: 'red' } }).withMetadata({
    orientation: 6,
  });
  const key = await admin.upload(
    await photo
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
      .jpeg()
      .toBuffer(),
  );
  await prepareImage(server.ctx, admin.user, key);

  const inspect = async (size) => sharp(await (await read(admin, key, { query: { size } })).arrayBuffer()).metadata();
  const full = await inspect('full');
  expect([full.width, full.height, full.exif]).toEqual([1024, 2048, undefined]);
  expect((await inspect('thumbnail')).height).toBe(480);
  await expect(prepareImage(server.ctx, admin.user, await admin.upload('text'))).rejects.toMatchObject({
    code: 'not-an-image',
  });
});

test('an upload that is never attached really goes', async () => {
  const { admin } = await server.company();
  const key = await admin.upload('draft');
  const { blobId } = await server.ctx.db
    .selectFrom('media')
    .select('blobId')
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  server.advanceClock(days(2));
  await server.runBackgroundWork();
  expect((await read(admin, key)).status).toBe(404);
  await expect(server.ctx.blobs.read(blobId)).rejects.toMatchObject({ code: 'ENOENT' });
});
