import { CamelCasePlugin, Kysely } from 'kysely';
import type { Config } from '../config';
import type { Log } from '../log';
import { openEmbeddedDialect } from './embedded/embedded-dialect';
import { createPostgresDialect } from './postgres-dialect';
import type { Database, Tables } from './tables';

export async function openDatabase(config: Config, log: Log): Promise<Database> {
  const dialect = config.databaseUrl
    ? createPostgresDialect(config.databaseUrl, log)
    : await openEmbeddedDialect(config.dataDir);
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] });
}
