import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';

export async function runSql(connectionString, statement) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** The variables for a server on a database of its own. Pass `inject('storage')`. */
export async function freshStorage({ scratchFolder, postgresUrl }, { migrated = true } = {}) {
  const DATA_DIR = mkdtempSync(join(scratchFolder, 'data-'));
  if (!postgresUrl) {
    if (migrated) cpSync(join(scratchFolder, 'migrated'), DATA_DIR, { recursive: true });
    return { DATA_DIR };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(`${postgresUrl}postgres`, `create database ${name} ${migrated ? 'template migrated' : ''}`);
  return { DATA_DIR, DATABASE_URL: postgresUrl + name };
}
