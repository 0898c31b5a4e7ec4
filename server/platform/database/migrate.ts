import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Database } from './tables';

/** SQL scripts by name; they run in the order of their names. */
export type Migrations = Record<string, string>;

/** The data's format version. */
export async function appliedMigrations(db: Database): Promise<string[]> {
  const rows = await db.selectFrom('migrations').select('name').orderBy('name').execute();
  return rows.map(({ name }) => name);
}

export function requireKnownFormat(applied: string[], scripts: Migrations): void {
  const unknown = applied.filter((name) => !(name in scripts));
  if (unknown.length === 0) return;
  throw new OperatorError(
    `This data was written by a newer version of the program (format ${unknown.at(-1)}). Upgrade the program to open it.`,
  );
}

/** Keeps other nodes from migrating until the transaction ends. */
export async function lockSchema(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('employee-communication:schema'))`.execute(transaction);
}

/** Runs what is missing in one transaction, or in the open one. Nodes that start together take turns. */
export async function migrate(db: Database, scripts: Migrations): Promise<void> {
  if (!db.isTransaction) return db.transaction().execute((transaction) => migrate(transaction, scripts));
  await lockSchema(db);
  // Asked first, so that a database that is read-only for want of space still opens.
  const { rows } = await sql<{ isNew: boolean }>`select to_regclass('migrations') is null as is_new`.execute(db);
  if (rows[0]!.isNew) await sql`create table migrations (name text primary key)`.execute(db);
  const applied = await appliedMigrations(db);
  requireKnownFormat(applied, scripts);
  for (const name of Object.keys(scripts).sort()) {
    if (applied.includes(name)) continue;
    await sql.raw(scripts[name]!).execute(db);
    await db.insertInto('migrations').values({ name }).execute();
  }
}
