import { sql } from 'kysely';
import type { Database } from '@server/platform/database/tables';

// Read from the database itself, so that a backup holds every module's tables without knowing them.

export interface Table {
  name: string;
  /** Without generated columns, which the database works out again. */
  columns: { name: string; type: string }[];
}

/** These describe the installation's own state, not its data. */
const ownTables = ['migrations', 'blob_holds'];

/** Kysely would turn a name with a capital letter into snake case. */
export const identifier = (name: string) => sql.raw(`"${name.replaceAll('"', '""')}"`);

export async function listTables(db: Database): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname::text as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows.filter(({ name }) => !ownTables.includes(name));
}

export async function listForeignKeys(db: Database) {
  const { rows } = await sql<{ table: string; name: string; definition: string }>`
    select relname::text as table, conname::text as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  return rows;
}

/** The last value of each sequence that was ever used. */
export async function readSequences(db: Database): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; value: string }>`
    select sequencename::text as name, last_value::text as value
    from pg_sequences where schemaname = current_schema() and last_value is not null`.execute(db);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Every blob that a row names, in a column whose name ends in `blob_id`. */
export function selectBlobIds(tables: Table[]) {
  const sources = tables.flatMap((table) =>
    table.columns
      .filter(({ name }) => name.endsWith('blob_id'))
      .map(({ name }) => sql`select ${identifier(name)} as id from ${identifier(table.name)}`),
  );
  return sql`select distinct id::text from (${sql.join(sources, sql` union all `)}) blobs where id is not null`;
}

/** Values travel as text, so both ends must spell them alike. Either end may also wait long for a disk. */
export async function prepareTransfer(transaction: Database): Promise<void> {
  await sql`
    set local timezone = 'UTC'; set local datestyle = 'ISO'; set local intervalstyle = 'postgres';
    set local extra_float_digits = 3; set local bytea_output = 'hex';
    set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`.execute(transaction);
}
