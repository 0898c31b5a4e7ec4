import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { wordPatterns } from '@contract/rules/matcher';

/** One parameter, whatever the length of the list. */
export const uuidArray = (ids: readonly string[]): RawBuilder<string[]> => sql<string[]>`${ids}::uuid[]`;

/** `column in (…)` for ids, right for an empty or a very long list too. */
export const isAnyOf = (column: string, ids: readonly string[]): Expression<SqlBool> =>
  sql<SqlBool>`${sql.ref(column)} = any(${uuidArray(ids)})`;

/** The shared matcher, on a column written with `foldText`. A `gin_trgm_ops` index serves it. */
export function matchesWords(column: string, query: string): Expression<SqlBool> {
  const tests = wordPatterns(query).map((pattern) =>
    // LIKE is several times cheaper, and most words need no regular expression.
    /[\\?%_]/.test(pattern) ? sql`${sql.ref(column)} ~ ${pattern}` : sql`${sql.ref(column)} like ${`%${pattern}%`}`,
  );
  return sql<SqlBool>`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}
