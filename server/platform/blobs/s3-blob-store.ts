import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import type { Config } from '../config';
import type { BlobStore } from './blob-store';
import { piecesOf } from './pieces';

const answerTimeoutMs = 30_000;
const codeByStatus: Record<number, string> = { 404: 'ENOENT', 507: 'ENOSPC' };

const storeError = (cause: string, code = 'STORE_UNAVAILABLE') =>
  Object.assign(new Error(`The media store at S3_URL failed: ${cause}`), { code });

async function checksumOf(bytes: Uint8Array): Promise<string> {
  const hash = createHash('md5');
  for (const piece of piecesOf(bytes)) {
    hash.update(piece);
    await nextTurn();
  }
  return hash.digest('base64');
}

export function createS3BlobStore({ url, ...credentials }: NonNullable<Config['s3']>): BlobStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 3 });

  async function request(id: string, init: RequestInit): Promise<Response> {
    // Only the wait for an answer is limited: a phone may take long to read the body.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), answerTimeoutMs);
    const response = await client
      .fetch(`${url.replace(/\/$/, '')}/${id}`, { ...init, signal: timeout.signal, redirect: 'error' })
      .catch((error: Error) => {
        throw storeError(String(error.cause ?? error));
      })
      .finally(() => clearTimeout(timer));
    if (response.ok) return response;

    const reason = /<Code>(\w+)/.exec(await response.text())?.[1];
    const code = reason === 'NoSuchBucket' ? undefined : codeByStatus[response.status];
    throw storeError(`${response.status} ${reason ?? response.statusText}`, code);
  }

  return {
    async write(id, bytes) {
      // The store refuses bytes that do not match.
      const headers = { 'content-md5': await checksumOf(bytes) };
      await (await request(id, { method: 'PUT', headers, body: bytes as Uint8Array<ArrayBuffer> })).arrayBuffer();
    },
    async read(id, range) {
      const { body } = await request(id, { headers: range && { range: `bytes=${range.start}-${range.end}` } });
      return Readable.fromWeb(body as ReadableStream);
    },
    remove: async (id) => void (await request(id, { method: 'DELETE' })),
  };
}
