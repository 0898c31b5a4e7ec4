import type { ColumnType, Kysely } from 'kysely';

/** Every table, by its camelCase name. Each part adds its own with `declare module`. */
export interface Tables {
  installation: { dataEpoch: string };
  migrations: { name: string };
}

export type Database = Kysely<Tables>;

/** A `jsonb` column: read as a value, written with `JSON.stringify`. */
export type Json<Value> = ColumnType<Value, string, string>;
export type JsonWithDefault<Value> = ColumnType<Value, string | undefined, string>;
