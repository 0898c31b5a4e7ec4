import { CamelCasePlugin, Kysely } from 'kysely';
import type { Config } from '../config';
import type { Log } from '../log';
import { openEmbeddedDialect } from './embedded/embedded-dialect';
import { openPostgresDialect } from './postgres-dialect';
import type { Database, Tables } from './tables';

export async function openDatabase(config: Config, log: Log): Promise<Database> {
  const dialect = config.databaseUrl
    ? await openPostgresDialect(config.databaseUrl, log)
    : await openEmbeddedDialect(config);
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] });
}
