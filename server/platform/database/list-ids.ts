import { sql, type SelectQueryBuilder } from 'kysely';

/** For a query that selects nothing yet. The ids come as one value, which costs far less than a row for each. */
export async function listIds<DB, Table extends keyof DB>(
  query: SelectQueryBuilder<DB, Table, object>,
  column = 'id',
): Promise<string[]> {
  const row = await query.select(sql`coalesce(json_agg(${sql.ref(column)}), '[]')`.as('ids')).executeTakeFirstOrThrow();
  return (row as { ids: string[] }).ids;
}
