import { once } from 'node:events';
import { mkdtempSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, inject, onTestFinished, test } from 'vitest';
import { limits } from '@contract/limits';
import { useServer } from '@test/test-server';
import { makeCertificates } from '../../../scripts/lib/certificates';
import { readConfig } from '../config';
import { createLog } from '../log';
import { createHttpServer } from './create-http-server';

const server = useServer();

async function bareServer(variables) {
  const config = readConfig(variables);
  const http = await createHttpServer(config, createLog(config));
  onTestFinished(() => http.close());
  return http;
}

test('it serves TLS with the given certificate', async () => {
  const { ca, cert, key } = makeCertificates(mkdtempSync(join(inject('storage').scratchFolder, 'tls-')), ['127.0.0.1']);
  const http = await bareServer({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  const [response] = await once(get(`${url}/api/v1/openapi.json`, { ca: readFileSync(ca) }), 'response');
  expect([response.socket.authorized, response.resume().statusCode]).toEqual([true, 200]);
});

test.each([
  ['10.0.0.0/30', '10.0.0.1', '192.0.2.7'],
  ['10.0.0.0/30', '10.0.0.9', '10.0.0.9'],
  ['', '127.0.0.1', '127.0.0.1'],
])('with TLS_PROXY=%s, a forwarded request from %s counts as from %s', async (TLS_PROXY, remoteAddress, expected) => {
  const http = await bareServer({ TLS_PROXY });
  http.get('/address', ({ ip }) => ip);
  const headers = { 'x-forwarded-for': '198.51.100.1, 192.0.2.7' };
  expect((await http.inject({ url: '/address', remoteAddress, headers })).body).toBe(expected);
});

const opening = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n';

function startUpload({ token }, headers = {}) {
  const upload = request(`${server.url}/api/v1/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=edge', ...headers },
  });
  upload.on('error', () => undefined).write(opening);
  return upload;
}

test.each([
  ['declared', { 'content-length': 2 ** 30 }, 1],
  ['undeclared', {}, limits.uploadBytes + 2 ** 16],
])('an upload of %s length past the limit is refused before it ends', async (_, headers, bytes) => {
  const upload = startUpload((await server.company()).admin, headers);
  upload.write(Buffer.alloc(bytes));
  const [response] = await once(upload, 'response');
  expect(await json(response)).toMatchObject({ code: 'file-too-large' });
  upload.destroy();
});

test('an upload that breaks off halfway stores nothing', async () => {
  const { admin } = await server.company();
  const upload = startUpload(admin);
  // More than the sockets' buffers hold, so the server is reading when it is cut.
  await new Promise((resolve) => upload.write(Buffer.alloc(limits.uploadBytes - 2 ** 16), resolve));
  upload.destroy();

  const key = await admin.upload(Buffer.alloc(limits.uploadBytes));
  const stored = await server.ctx.db.selectFrom('media').select('key').where('uploaderId', '=', admin.id).execute();
  expect(stored).toEqual([{ key }]);
});

test('a stop cuts sockets, but finishes the upload under way', async () => {
  const { admin } = await server.company();
  const socket = await admin.connect();
  const upload = startUpload(admin, { expect: '100-continue' });
  await once(upload, 'continue');

  const restarted = server.restart();
  expect((await once(socket, 'disconnect'))[0]).toBe('transport close');
  const [response] = await once(upload.end('late\r\n--edge--\r\n'), 'response');
  expect(await json(response)).toMatchObject({ sizeBytes: 4 });
  await restarted;
});
