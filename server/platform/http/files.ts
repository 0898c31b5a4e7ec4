import type { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { refuseLargeFile } from '@contract/core/media';
import { refuse } from '@contract/core/refusals';
import { Refusal } from '@contract/kit/refusal';
import { limits } from '@contract/limits';
import type { ByteRange } from '../blobs/blob-store';
import { errorCodeOf } from '../database/errors';

export interface UploadedFile {
  name: string;
  /** What the sender says it is. */
  claimedType: string;
  bytes: Buffer;
}

/** Bytes at hand, such as an export, or a stored file that is read as far as asked. */
export type Download = { name: string; mimeType: string } & (
  { bytes: Buffer } | { sizeBytes: number; open(range?: ByteRange): Promise<Readable> }
);

const multipartOverheadBytes = 64 * 1024;

/** A chunk in each turn of the event loop. From a fast sender, megabytes at once would hold up chat. */
async function readContent(file: Readable & { truncated: boolean }, mostBytes: number): Promise<Buffer> {
  const content = Buffer.alloc(mostBytes);
  let length = 0;
  // The parser cuts a file off at the limit. The refusal must not wait for the rest of the body.
  file.once('limit', () => file.destroy(refuseLargeFile()));
  for await (const chunk of file as AsyncIterable<Buffer>) {
    content.set(chunk, length);
    length += chunk.length;
    await nextTurn();
  }
  if (file.truncated) throw refuseLargeFile();
  return content.subarray(0, length);
}

export async function receiveFile(request: FastifyRequest): Promise<UploadedFile> {
  const bodyBytes = Number(request.headers['content-length'] ?? limits.uploadBytes);
  if (bodyBytes > limits.uploadBytes + multipartOverheadBytes) throw refuseLargeFile();
  try {
    const part = request.isMultipart() ? await request.file() : undefined;
    if (part?.fieldname !== 'file') throw refuse('file-missing');
    const bytes = await readContent(part.file, Math.min(bodyBytes, limits.uploadBytes));
    if (bytes.length === 0) throw refuse('file-empty');
    return { name: part.filename ?? '', claimedType: part.mimetype, bytes };
  } catch (error) {
    // The multipart parser's own errors carry no status.
    if (error instanceof Refusal || errorCodeOf(error).startsWith('FST_')) throw error;
    throw refuse('malformed', { cause: (error as Error).message });
  }
}

export async function sendFile(request: FastifyRequest, reply: FastifyReply, file: Download): Promise<FastifyReply> {
  const send = (content: Buffer | Readable) =>
    reply
      .type(file.mimeType)
      .header('content-disposition', contentDisposition(file.name))
      // An uploaded page or SVG must never run, even if someone opens its address.
      .header('content-security-policy', "sandbox; default-src 'none'")
      .send(content);
  if ('bytes' in file) return send(file.bytes);

  const ranges = parseRange(file.sizeBytes, request.headers.range ?? '', { combine: true });
  if (ranges === -1) {
    reply.header('content-range', `bytes */${file.sizeBytes}`);
    throw refuse('range-not-satisfiable');
  }
  const range = ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
  const content = await file.open(range);
  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  reply.header('accept-ranges', 'bytes').header('content-length', range ? range.end - range.start + 1 : file.sizeBytes);
  return send(content);
}
