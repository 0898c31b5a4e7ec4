import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { syncToDisk } from '@server/platform/durable-files';
import { OperatorError } from '@server/platform/operator-error';

// A .tar.gz whose last entry is the SHA-256 of all the others. Each entry is small enough for memory.

export interface Entry {
  name: string;
  bytes: Buffer;
}

const checksumName = 'checksum';
const largestEntryBytes = 2 ** 28;
const chunkSize = 2 ** 18;

/** The file appears only once it is whole and on disk. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>, signal?: AbortSignal): Promise<void> {
  const partial = `${file}.${process.pid}.part`;
  const tar = pack();
  const written = pipeline(
    Readable.from(tar),
    // Most of the bytes are media, which no effort shrinks.
    createGzip({ level: 1, chunkSize }),
    createWriteStream(partial, { mode: 0o600 }),
    { signal },
  );
  const add = ({ name, bytes }: Entry) =>
    new Promise<void>((resolve, reject) => {
      tar.entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve())).on('error', reject);
    });
  // The entries may read from a transaction, so they are always ended before this returns.
  const failed = written.catch((error: Error) => void tar.destroy(error));

  try {
    const hash = createHash('sha256');
    for await (const entry of entries) {
      hash.update(entry.name).update(entry.bytes);
      await add(entry);
    }
    await add({ name: checksumName, bytes: Buffer.from(hash.digest('hex')) });
    tar.finalize();
    await written;
    await syncToDisk(partial);
    await rename(partial, file);
    await syncToDisk(dirname(file));
  } catch (error) {
    const isWriteError = tar.destroyed;
    tar.destroy();
    await failed;
    await rm(partial, { force: true });
    if (isWriteError) await written;
    throw error;
  }
}

/** Throws, after the last entry at the latest, unless the archive is whole. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const tar = extract();
  const read = pipeline(createReadStream(file), createGunzip({ chunkSize }), tar as unknown as NodeJS.WritableStream);
  // Its error also ends the loop below.
  read.catch(() => undefined);
  const hash = createHash('sha256');
  let checksum: string | undefined;

  try {
    for await (const entry of tar) {
      const { name, size = 0 } = entry.header;
      if (size > largestEntryBytes) throw new Error(`${name} is too large`);
      const bytes = await buffer(entry as AsyncIterable<Buffer>);
      if (name === checksumName) checksum = bytes.toString();
      else {
        hash.update(name).update(bytes);
        yield { name, bytes };
      }
    }
    await read;
    if (checksum !== hash.digest('hex')) throw new Error('its checksum is missing or wrong');
  } catch (error) {
    if ('syscall' in (error as Error)) throw error;
    throw new OperatorError(`${file} is cut off, damaged or not a backup: ${(error as Error).message}.`);
  }
}
