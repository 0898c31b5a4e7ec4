import { PostgresDialect, type Dialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';
import { connectionSettingsOf } from './postgres-connection';
import { statementNameOf } from './prepared';
import { valueParsers } from './value-parsers';

/** Kysely has no names for statements, so they are added on the way to `pg`. */
const withStatementNames = (pool: pg.Pool): PostgresPool => ({
  end: () => pool.end(),
  async connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) => client.query({ text, values, name: statementNameOf(text) });
    return { query, release: client.release } as unknown as PostgresPoolClient;
  },
});

export async function openPostgresDialect(url: string, log: Log): Promise<Dialect> {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(valueParsers)) types.setTypeParser(Number(oid), parse);

  try {
    const pool = new pg.Pool({
      ...connectionSettingsOf(url, {
        // JIT compilation costs more than any of our queries takes.
        jit: 'off',
        // Our tables are mostly in memory, where the default of 4 makes the planner scan them whole.
        random_page_cost: '1.1',
        // A frozen node must not keep its locks.
        idle_in_transaction_session_timeout: '60s',
      }),
      types,
      max: 16,
      idleTimeoutMillis: 60_000,
    });
    // Without a listener, a connection that breaks between two queries would end the process.
    pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
    pool.on('error', () => undefined);
    (await pool.connect()).release();
    return new PostgresDialect({ pool: withStatementNames(pool) });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`DATABASE_URL: cannot connect to PostgreSQL: ${message || code}`);
  }
}
