import { Migrator, sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Database } from './tables';

/** SQL scripts by name; they run in the order of their names. */
export type Migrations = Record<string, string>;

/** Runs what is missing in one transaction, under a lock that nodes starting together share. */
export async function migrate(db: Database, scripts: Migrations): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]) => [
      name,
      { up: async (trx: Database) => void (await sql.raw(script).execute(trx)) },
    ]),
  );
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new OperatorError('This data was written by a newer version of the program. Upgrade the program to open it.');
  }
  if (error) throw error;
}
