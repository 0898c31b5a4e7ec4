import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { mediaRoutes } from '@contract/core/media';
import { days } from '@server/platform/clock';
import { useServer } from '@test/test-server';

// A stand-in, which shows how answers are handled. The drill runs against a real store.
const objects = new Map();
let failure;
const store = createServer(async (request, response) => {
  const { method, url, headers } = request;
  const body = await buffer(request);
  if (failure) return response.writeHead(failure.status).end(`<Error><Code>${failure.code}</Code></Error>`);
  if (method === 'PUT') objects.set(url, body);
  if (method === 'DELETE') objects.delete(url);
  if (method !== 'GET') return response.end();
  if (!objects.has(url)) return response.writeHead(404).end('<Error><Code>NoSuchKey</Code></Error>');
  const [start = 0, end = Infinity] = headers.range?.match(/\d+/g).map(Number) ?? [];
  response.end(objects.get(url).subarray(start, end + 1));
});
await once(store.listen(0, '127.0.0.1'), 'listening');
afterAll(() => store.close());

const server = useServer({
  S3_URL: `http://127.0.0.1:${store.address().port}/media/`,
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
  LOG_LEVEL: 'silent',
});

test('a file is stored in the bucket, read in ranges, and removed', async () => {
  const { admin } = await server.company();
  const key = await admin.upload('0123456789');
  const [path] = objects.keys();
  const part = await admin.request(mediaRoutes.read, { params: { key }, headers: { range: 'bytes=2-4' } });
  expect([path, await part.text()]).toEqual([expect.stringMatching(/^\/media\/[\w-]{36}$/), '234']);

  server.advanceClock(days(2));
  await server.runBackgroundWork();
  await expect(server.ctx.blobs.read(path.slice(-36))).rejects.toMatchObject({ code: 'ENOENT' });
});

test.each([
  [{ status: 500, code: 'InternalError' }, 'server-unavailable'],
  [{ status: 404, code: 'NoSuchBucket' }, 'server-unavailable'],
  [{ status: 507, code: 'InsufficientStorage' }, 'storage-full'],
])('an upload that the store answers with %j is refused as %s', async (answer, code) => {
  const { admin } = await server.company();
  failure = answer;
  await expect(admin.upload('text')).rejects.toMatchObject({ code });
});
