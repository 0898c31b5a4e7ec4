import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { valueParsers } from './value-parsers';

export function createPostgresDialect(connectionString: string, log: Log): Dialect {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(valueParsers)) types.setTypeParser(Number(oid), parse);

  // JIT compilation costs more than any of our queries takes.
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 16,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    options: '-c jit=off',
  });
  // Without a listener, a connection that breaks between two queries would end the process.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
}
