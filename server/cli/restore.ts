import { checkBackup, restoreBackup } from '@server/backup/restore-backup';
import { migrations } from '@server/migrations';
import { openNode } from '@server/node';
import type { Config } from '@server/platform/config';
import { configOf, dataCommand } from './command';

async function restoreFrom(config: Config, file: string): Promise<void> {
  const backup = await checkBackup(file, migrations);
  const { ctx, close } = await openNode(config);
  const { rows, files } = await restoreBackup(ctx.db, ctx.blobs, backup, migrations).finally(close);
  console.log(`Restored the backup of ${backup.manifest.createdAt}: ${rows} rows and ${files} files.`);
}

export const restore = dataCommand('restore', 'fill an empty installation from a backup')
  .argument('<file>', 'an archive written by backup')
  .action((file: string, options: { demo?: boolean }) => restoreFrom(configOf(options), file));
