import { sql } from 'kysely';
import type { BlobStore } from '@server/platform/blobs/blob-store';
import { lockSchema, migrate, requireKnownFormat, type Migrations } from '@server/platform/database/migrate';
import type { Database } from '@server/platform/database/tables';
import { OperatorError } from '@server/platform/operator-error';
import { readArchive } from './archive';
import { identifier, listForeignKeys, listTables, prepareTransfer, type Table } from './catalog';
import {
  archiveFormat,
  blobIdOf,
  manifestName,
  manifestSchema,
  tableOfPage,
  type Manifest,
  type Totals,
} from './format';

export interface CheckedBackup {
  file: string;
  manifest: Manifest;
}

/** Reads the whole archive once, so that a bad one is refused before anything is touched. */
export async function checkBackup(file: string, migrations: Migrations): Promise<CheckedBackup> {
  let content: unknown;
  for await (const { name, bytes } of readArchive(file)) if (name === manifestName) content = JSON.parse(String(bytes));
  const { format } = manifestSchema.pick({ format: true }).parse(content);
  if (format > archiveFormat)
    throw new OperatorError(
      `${file} was written by a newer version of the program. Upgrade the program to restore it.`,
    );
  const manifest = manifestSchema.parse(content);
  requireKnownFormat(manifest.migrations, migrations);
  return { file, manifest };
}

async function requireEmpty(db: Database): Promise<void> {
  const refuseIfUsed = async () => {
    if (await db.selectFrom('companies').select('id').executeTakeFirst())
      throw new OperatorError('The target already holds data. Restore into an empty DATA_DIR or database.');
  };
  // First without the lock, which would hold up a database that is in use.
  await refuseIfUsed();
  await lockSchema(db);
  await sql`lock table companies`.execute(db);
  await refuseIfUsed();
}

/** Takes the empty target back to the tables that the backup was made from. */
async function rewindSchema(db: Database, { migrations: names }: Manifest, migrations: Migrations): Promise<void> {
  if (names.length === Object.keys(migrations).length) return;
  const { rows } = await sql<{ name: string }>`select current_schema()::text as name`.execute(db);
  const schema = identifier(rows[0]!.name);
  await sql`drop schema ${schema} cascade; create schema ${schema}`.execute(db);
  await migrate(db, Object.fromEntries(names.map((name) => [name, migrations[name]!])));
}

function requireSameTables(tables: Table[], manifest: Manifest): void {
  for (const [name, columns] of Object.entries(manifest.tables)) {
    const known = tables.find((table) => table.name === name)?.columns.map((column) => column.name);
    if (known?.toSorted().join() !== columns.toSorted().join())
      throw new OperatorError(`The backup’s table "${name}" is not one that this program knows.`);
  }
}

/** Rows load in any order without foreign keys and triggers. Adding the keys again checks every reference. */
async function withoutRules(db: Database, tables: Table[], load: () => Promise<void>): Promise<void> {
  const foreignKeys = await listForeignKeys(db);
  const alter = (table: string) => sql`alter table ${identifier(table)}`;
  for (const { table, name } of foreignKeys) await sql`${alter(table)} drop constraint ${identifier(name)}`.execute(db);
  for (const { name } of tables) await sql`${alter(name)} disable trigger user`.execute(db);
  await load();
  await sql`set constraints all immediate`.execute(db);
  for (const { name } of tables) await sql`${alter(name)} enable trigger user`.execute(db);
  for (const { table, name, definition } of foreignKeys)
    await sql`${alter(table)} add constraint ${identifier(name)} ${sql.raw(definition)}`.execute(db);
}

async function insertPage(db: Database, table: Table, order: string[], page: string): Promise<number> {
  const values = table.columns.map(
    ({ name, type }) => sql`(line ->> ${sql.lit(order.indexOf(name))})::${sql.raw(type)}`,
  );
  const { numAffectedRows } = await sql`
    insert into ${identifier(table.name)} (${sql.join(table.columns.map(({ name }) => identifier(name)))})
    overriding system value
    select ${sql.join(values)} from jsonb_array_elements(${page}::text::jsonb) as page (line)`.execute(db);
  return Number(numAffectedRows);
}

/** Fills an empty, migrated database in one transaction, and brings an older backup up to date. */
export function restoreBackup(
  db: Database,
  blobs: BlobStore,
  { file, manifest }: CheckedBackup,
  migrations: Migrations,
): Promise<Totals> {
  return db.transaction().execute(async (db) => {
    await prepareTransfer(db);
    await requireEmpty(db);
    await rewindSchema(db, manifest, migrations);
    const tables = (await listTables(db)).filter(({ name }) => name in manifest.tables);
    requireSameTables(tables, manifest);
    const names = sql.join(tables.map(({ name }) => identifier(name)));

    const totals = { rows: 0, files: 0 };
    await withoutRules(db, tables, async () => {
      await sql`truncate ${names}`.execute(db);
      for await (const { name, bytes } of readArchive(file)) {
        const table = tables.find((candidate) => candidate.name === tableOfPage(name));
        if (table) totals.rows += await insertPage(db, table, manifest.tables[table.name]!, bytes.toString());
        const blobId = blobIdOf(name);
        if (!blobId) continue;
        await blobs.write(blobId, bytes);
        totals.files++;
      }
    });
    for (const [name, value] of Object.entries(manifest.sequences))
      await sql`select setval(quote_ident(${name})::regclass, ${value}::text::bigint)`.execute(db);
    await sql`analyze ${names}`.execute(db);

    await migrate(db, migrations);
    // Tells phones that what they have cached may be ahead of the server.
    await sql`update installation set data_epoch = gen_random_uuid()`.execute(db);
    return totals;
  });
}
