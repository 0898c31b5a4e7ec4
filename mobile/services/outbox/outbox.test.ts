import { expect, test } from 'vitest';
import { mediaRoutes } from '@contract/core/media';
import { refuse } from '@contract/core/refusals';
import { localFile, openDevice } from '@test/test-device';
import { useServer } from '@test/test-server';
import { OfflineError } from '@/api/errors';

const server = useServer();

/** A device with one kind of item, whose delivery `refusalFor` can spoil. */
async function setUp(refusalFor = () => undefined) {
  const { admin } = await server.company();
  const sent = [];
  const kind = {
    module: 'chat',
    kind: 'note',
    async send({ connection }, item) {
      const error = connection.status.getState() === 'online' ? refusalFor(item) : new OfflineError();
      if (error) throw error;
      sent.push(item);
    },
  };
  const device = await openDevice(admin, [{ id: null, outboxKinds: [kind] }]);
  const add = (payload, more) => device.workspace.outbox.add(kind, { lane: 'one', payload, ...more });
  return {
    admin,
    device,
    sent,
    add,
    payloads: () => sent.map((item) => item.payload),
    waiting: () => device.workspace.outbox.items.getState(),
  };
}

test('items and their files survive a killed app, and go out in order', async () => {
  const { admin, device, sent, add, payloads, waiting } = await setUp();
  device.network.set('cut');
  await device.until('offline');
  await Promise.all([add('first'), add('file', { file: localFile('bytes', 'a.txt', 'text/plain') }), add('last')]);

  device.kill();
  device.network.set('open');
  await device.start();
  await expect.poll(waiting).toEqual([]);
  expect(payloads()).toEqual(['first', 'file', 'last']);
  expect(await (await admin.request(mediaRoutes.read, { params: { key: sent[1].mediaKey } })).text()).toBe('bytes');
  expect([...device.disk.blobs.keys(), ...device.disk.values.keys()].filter((key) => key.includes('unsent'))).toEqual(
    [],
  );
});

test('a final refusal marks the item, holds up no other, and can be retried', async () => {
  let isAllowed = false;
  const { device, add, payloads, waiting } = await setUp(
    (item) => item.payload === 'refused' && !isAllowed && refuse('not-allowed'),
  );
  const id = await add('refused');
  await add('next');
  await expect.poll(waiting).toMatchObject([{ id, failure: { code: 'not-allowed' } }]);

  isAllowed = true;
  await device.workspace.outbox.retry(id);
  await expect.poll(payloads).toEqual(['next', 'refused']);
});

test('a failure that may pass keeps the order, and a lost upload is made again', async () => {
  const failures = [refuse('too-fast'), refuse('upload-not-found'), refuse('server-error')];
  const keys = new Set();
  const { add, payloads } = await setUp((item) => {
    if (item.file) keys.add(item.mediaKey);
    return failures.shift();
  });
  await Promise.all([add('file', { file: localFile('bytes', 'a.txt', 'text/plain') }), add('next')]);
  await expect.poll(payloads).toEqual(['file', 'next']);
  expect(keys.size).toBe(2);
});

test('a file over the limit fails before any upload, naming the limit', async () => {
  const { device, add, waiting } = await setUp();
  device.network.set('cut');
  await add('large', { file: localFile(new Uint8Array(10 * 2 ** 20 + 1), 'a.bin', '') });
  await expect.poll(waiting).toMatchObject([{ failure: { message: 'The file is larger than 10 MB' } }]);
});
