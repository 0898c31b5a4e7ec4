import { copyFile, mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { days } from '../../clock';
import { errorCodeOf } from '../errors';
import type { Database } from '../tables';
import { databaseFolderOf } from './embedded-dialect';

const prefix = 'snapshot-';
/** Some file systems keep times to the second. */
const timeResolutionMs = 1_000;

/** Returns a function that brings `target` up to date, copying only what has changed since its last call. */
function mirror(source: string, target: string): () => Promise<void> {
  let copied = new Set<string>();
  let copiedAt = 0;

  return async () => {
    const startedAt = Date.now();
    const present = new Set<string>();
    const copy = async (entry: string) => {
      const [from, to] = [join(source, entry), join(target, entry)];
      const status = await stat(from);
      const isKnown = copied.has(entry);
      if (status.isDirectory()) {
        if (!isKnown) await mkdir(to, { recursive: true, mode: 0o700 });
        await Promise.all((await readdir(from)).map((name) => copy(join(entry, name)).catch(unlessRemovedMeanwhile)));
      } else if (!isKnown || status.ctimeMs >= copiedAt - timeResolutionMs) await copyFile(from, to);
      present.add(entry);
    };
    await copy('.');
    for (const entry of copied)
      if (!present.has(entry)) await rm(join(target, entry), { recursive: true, force: true });
    copied = present;
    copiedAt = startedAt;
  };
}

function unlessRemovedMeanwhile(error: unknown): void {
  if (errorCodeOf(error) !== 'ENOENT') throw error;
}

/**
 * A copy of the embedded database at one moment, as a data folder that another process can open. Only
 * the last round, which has little left to copy, holds up queries.
 */
export async function snapshotDatabase(db: Database, dataDir: string): Promise<string> {
  const folder = await mkdtemp(join(dataDir, prefix));
  const catchUp = mirror(databaseFolderOf(dataDir), databaseFolderOf(folder));
  try {
    await catchUp();
    await catchUp();
    await db.connection().execute(catchUp);
    return folder;
  } catch (error) {
    await rm(folder, { recursive: true, force: true });
    throw error;
  }
}

/** What a killed backup has left behind. */
export async function removeStaleSnapshots(dataDir: string): Promise<void> {
  for (const name of await readdir(dataDir)) {
    const folder = join(dataDir, name);
    if (name.startsWith(prefix) && (await stat(folder)).mtimeMs < Date.now() - days(1))
      await rm(folder, { recursive: true, force: true });
  }
}
