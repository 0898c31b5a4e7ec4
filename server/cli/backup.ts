import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { z } from 'zod';
import { writeBackup } from '@server/backup/write-backup';
import { holdBlobs, releaseBlobs } from '@server/core/media/discard-blobs';
import { openBlobStore } from '@server/platform/blobs/open-blob-store';
import type { Config } from '@server/platform/config';
import { snapshotDatabase } from '@server/platform/database/embedded/snapshot';
import { openDatabase } from '@server/platform/database/open-database';
import { createLog } from '@server/platform/log';
import { OperatorError } from '@server/platform/operator-error';
import { configOf, dataCommand, stopSignal } from './command';
import { defineTask, runTask } from './task';

/** The embedded database is read from a copy, so that the running server spends no time on the archive. */
export const beginBackupTask = defineTask({
  name: 'begin-backup',
  input: z.object({}),
  async run(ctx) {
    const { databaseUrl, dataDir } = ctx.config;
    const isEmpty = !(await ctx.db.selectFrom('companies').select('id').executeTakeFirst());
    const holdId = await holdBlobs(ctx);
    try {
      return { isEmpty, holdId, snapshotDir: databaseUrl ? undefined : await snapshotDatabase(ctx.db, dataDir) };
    } catch (error) {
      await releaseBlobs(ctx, holdId);
      throw error;
    }
  },
});

export const endBackupTask = defineTask({
  name: 'end-backup',
  input: z.object({ holdId: z.uuid() }),
  run: (ctx, { holdId }) => releaseBlobs(ctx, holdId),
});

async function backUp(config: Config, file: string): Promise<void> {
  const { isEmpty, holdId, snapshotDir } = await runTask(config, beginBackupTask, {});
  const signal = stopSignal();
  try {
    // A timer that lacks the server's variables must not put an empty archive in place of a good one.
    const hint = 'There is no company to back up. Check DATA_DIR and DATABASE_URL.';
    if (isEmpty && existsSync(file)) throw new OperatorError(`${hint} ${file} stays as it is.`);
    if (isEmpty) console.error(hint);
    const db = await openDatabase({ ...config, dataDir: snapshotDir ?? config.dataDir }, createLog(config));
    const { rows, files, missingBlobIds } = await writeBackup(db, openBlobStore(config), file, signal).finally(() =>
      db.destroy(),
    );
    console.log(`Wrote ${file}: ${rows} rows and ${files} files.`);
    if (missingBlobIds.length > 0) {
      throw new OperatorError(
        `${missingBlobIds.length} files are missing from the media store and from this backup, such as ` +
          `${missingBlobIds[0]}. Check DATA_DIR and S3_URL.`,
      );
    }
  } catch (error) {
    throw signal.aborted ? new OperatorError('The backup was interrupted.') : error;
  } finally {
    if (snapshotDir) await rm(snapshotDir, { recursive: true, force: true });
    await runTask(config, endBackupTask, { holdId });
  }
}

export const backup = dataCommand('backup', 'write all data and media to one archive')
  .argument('<file>', 'the archive to write, a .tar.gz')
  .action((file: string, options: { demo?: boolean }) => backUp(configOf(options), file));
