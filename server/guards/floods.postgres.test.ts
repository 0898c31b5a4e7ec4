import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { constants, deflateRawSync, gzipSync } from 'node:zlib';
import JSZip from 'jszip';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, inject, test } from 'vitest';
import { accountRoutes } from '@contract/core/accounts';
import { peopleRoutes } from '@contract/core/people';
import { profileRoutes } from '@contract/core/profile';
import { importRoutes } from '@contract/core/staff-import';
import { limits } from '@contract/limits';
import { startChat } from '@test/chat-devices';
import { withPeople } from '@test/people';
import { freshStorage } from '@test/storage';
import { signIn } from '../../scripts/lib/api-client';
import { createCompanyByCli, startServerProcess } from '../../scripts/lib/server-process';

const heapMegabytes = 192;
const peakMegabytes = 700;

let server, admin, anna;
beforeAll(async () => {
  const variables = { ...(await freshStorage(inject('storage'))), LOG_LEVEL: 'warn' };
  const login = await createCompanyByCli(variables, 'floods');
  server = await startServerProcess({ ...variables, NODE_OPTIONS: `--max-old-space-size=${heapMegabytes}` });
  ({ admin, anna } = await withPeople(await signIn(server.url, login), ['Anna']));
});
afterAll(() => server.stop());

// Buffers and images lie outside the heap that the option caps.
afterEach(async () => {
  await admin.call(accountRoutes.me);
  if (process.platform !== 'linux') return;
  const kilobytes = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))[1];
  expect(kilobytes / 1024).toBeLessThan(peakMegabytes);
});

const many = (count, make) => Promise.all(Array.from({ length: count }, make));
const codeOf = (call) =>
  call.then(
    () => 'taken',
    ({ code }) => code,
  );

test('a body with too many bytes or values is refused', async () => {
  const lookUp = (ids) => codeOf(anna.call(peopleRoutes.lookUp, { body: { ids } }));
  expect(await lookUp(Array.from({ length: limits.peoplePerRequest }, () => randomUUID()))).toBe('taken');
  expect(await lookUp(['x'.repeat(limits.jsonBytes)])).toBe('request-too-large');
  expect(new Set(await many(20, () => lookUp(Array(400_000).fill(0))))).toEqual(new Set(['request-too-large']));
});

test('a packed body is never unpacked', async () => {
  const response = await fetch(`${server.url}/api/v1/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
    body: gzipSync(JSON.stringify(anna.login)),
  });
  expect(await response.json()).toMatchObject({ code: 'malformed' });
});

test('a socket that sends too large a frame is cut', async () => {
  const socket = await anna.connect();
  socket.emit('message:send', { text: 'x'.repeat(limits.socketFrameBytes) });
  expect((await once(socket, 'disconnect'))[0]).toBe('transport close');
});

test('an image bomb is refused unopened', async () => {
  const side = Buffer.from([0xfd, 0xe8]);
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  // The frame header now claims 65,000 × 65,000 pixels.
  jpeg.set([...side, ...side], jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const photoKey = await anna.upload(jpeg);
  expect(await codeOf(anna.call(profileRoutes.update, { body: { photoKey } }))).toBe('image-too-large');
});

/** A workbook whose one part unpacks to a gigabyte. Packing that for real would take many seconds. */
async function archiveBomb() {
  const megabyte = deflateRawSync(Buffer.alloc(2 ** 20, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const packed = Buffer.concat([...Array(1024).fill(megabyte), deflateRawSync('')]);
  const zip = await new JSZip()
    .file('xl/workbook.xml', packed, { createFolders: false })
    .generateAsync({ type: 'nodebuffer' });
  // Both headers of the stored part now call it deflated, and give its unpacked size.
  for (const method of [8, zip.lastIndexOf('PK\x01\x02') + 10]) {
    zip.writeUInt16LE(8, method);
    zip.writeUInt32LE(2 ** 30, method + 14);
  }
  return new File([zip], 'staff.xlsx');
}

test('an archive bomb is refused', async () => {
  expect(await codeOf(admin.call(importRoutes.run, { file: await archiveBomb() }))).toBe('import-too-big');
});

test('a flood of the largest uploads is worked off a few at a time', async () => {
  const content = new Blob([Buffer.alloc(limits.uploadBytes)]);
  expect(new Set(await many(60, () => anna.upload(content))).size).toBe(60);
});

test('a flood of messages is refused, and each gets an answer', async () => {
  const { id: chatId } = await startChat(anna, [admin]);
  const socket = await anna.connect();
  const send = () =>
    socket.emitWithAck('message:send', { chatId, clientId: randomUUID(), kind: 'text', text: 'Hallo' });
  const answers = await many(10_000, send);
  socket.close();
  expect(new Set(answers.map(({ code }) => code))).toEqual(new Set([undefined, 'too-fast']));
});
