import { buffer } from 'node:stream/consumers';
import { sql, type RawBuilder } from 'kysely';
import type { BlobStore } from '@server/platform/blobs/blob-store';
import { errorCodeOf } from '@server/platform/database/errors';
import { appliedMigrations } from '@server/platform/database/migrate';
import type { Database } from '@server/platform/database/tables';
import { writeArchive, type Entry } from './archive';
import { identifier, listTables, prepareTransfer, readSequences, selectBlobIds, type Table } from './catalog';
import { archiveFormat, blobName, manifestName, pageName, type Manifest, type Totals } from './format';

const storedBytesPerPage = 2 ** 21;
const mostRowsPerPage = 5_000;

interface BackupResult extends Totals {
  /** Named by a row, but not in the store. */
  missingBlobIds: string[];
}

async function* pagesOf(db: Database, query: RawBuilder<unknown>, rowsPerPage: number): AsyncGenerator<string[]> {
  await sql`declare pages no scroll cursor for select * from (${query}) as source (line)`.execute(db);
  for (;;) {
    const { rows } = await sql<{ line: string }>`fetch ${sql.lit(rowsPerPage)} from pages`.execute(db);
    if (rows.length === 0) break;
    yield rows.map(({ line }) => line);
  }
  await sql`close pages`.execute(db);
}

/** The widest row decides how many make a page, so that a table of whole documents needs no more memory. */
async function* rowsOf(db: Database, table: Table): AsyncGenerator<string[]> {
  const from = sql`from only ${identifier(table.name)}`;
  const columns = table.columns.map(({ name }) => identifier(name));
  const sizes = columns.map((column) => sql`coalesce(pg_column_size(${column}), 0)`);
  const widths = await sql<{
    widest: number | null;
  }>`select max(${sql.join(sizes, sql` + `)}) as widest ${from}`.execute(db);
  const rowsPerPage = Math.min(mostRowsPerPage, Math.ceil(storedBytesPerPage / (widths.rows[0]!.widest || 1)));
  const values = sql.join(columns.map((column) => sql`${column}::text collate "C"`));
  yield* pagesOf(db, sql`select to_json(array[${values}])::text ${from}`, rowsPerPage);
}

async function* entriesOf(db: Database, blobs: BlobStore, result: BackupResult): AsyncGenerator<Entry> {
  const tables = await listTables(db);
  const manifest: Manifest = {
    format: archiveFormat,
    createdAt: new Date().toISOString(),
    migrations: await appliedMigrations(db),
    tables: Object.fromEntries(tables.map(({ name, columns }) => [name, columns.map((column) => column.name)])),
    sequences: await readSequences(db),
  };
  yield { name: manifestName, bytes: Buffer.from(JSON.stringify(manifest)) };

  for (const table of tables) {
    let page = 0;
    for await (const lines of rowsOf(db, table)) {
      result.rows += lines.length;
      yield { name: pageName(table.name, ++page), bytes: Buffer.from(`[${lines.join(',\n')}]`) };
    }
  }

  for await (const ids of pagesOf(db, selectBlobIds(tables), mostRowsPerPage)) {
    for (const id of ids) {
      try {
        yield { name: blobName(id), bytes: await buffer(await blobs.read(id)) };
        result.files++;
      } catch (error) {
        // One lost file must not cost the company every later backup.
        if (errorCodeOf(error) !== 'ENOENT') throw error;
        result.missingBlobIds.push(id);
      }
    }
  }
}

/** Writes the data as it is at one moment. Call `holdBlobs` first, so that files deleted meanwhile are still there. */
export function writeBackup(db: Database, blobs: BlobStore, file: string, signal?: AbortSignal): Promise<BackupResult> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (db) => {
      const result: BackupResult = { rows: 0, files: 0, missingBlobIds: [] };
      await prepareTransfer(db);
      await writeArchive(file, entriesOf(db, blobs, result), signal);
      return result;
    });
}
