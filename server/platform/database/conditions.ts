import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { wordPatterns } from '@contract/rules/matcher';

/** One parameter, whatever the length of the list. */
export const uuidArray = (ids: readonly string[]): RawBuilder<string[]> => sql<string[]>`${ids}::uuid[]`;

/** `column in (…)` for ids, right for an empty or a very long list too. */
export const isAnyOf = (column: string, ids: readonly string[]): Expression<SqlBool> =>
  sql<SqlBool>`${sql.ref(column)} = any(${uuidArray(ids)})`;

/** LIKE is several times cheaper than a regular expression, also once for each spelling of a few umlauts. */
function matchesPattern(column: string, pattern: string): Expression<unknown> {
  const [first, ...afterOptionalE] = pattern.split('e?');
  if (/[\\%_]/.test(pattern) || afterOptionalE.length > 2) return sql`${sql.ref(column)} ~ ${pattern}`;
  const spellings = afterOptionalE.reduce(
    (starts, rest) => starts.flatMap((start) => [start + rest, `${start}e${rest}`]),
    [first!],
  );
  return sql`(${sql.join(
    spellings.map((spelling) => sql`${sql.ref(column)} like ${`%${spelling}%`}`),
    sql` or `,
  )})`;
}

/** The shared matcher, on a column written with `foldText`. A `gin_trgm_ops` index serves it. */
export function matchesWords(column: string, query: string): Expression<SqlBool> {
  const tests = wordPatterns(query).map((pattern) => matchesPattern(column, pattern));
  return sql<SqlBool>`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}
