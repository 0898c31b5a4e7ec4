import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { wordPatterns } from '@contract/rules/matcher';

/** One parameter, whatever the length of the list. */
export const uuidArray = (ids: readonly string[]): RawBuilder<string[]> => sql<string[]>`${ids}::uuid[]`;

/** `column in (…)` for ids, right for an empty or a very long list too. */
export const isAnyOf = (column: string, ids: readonly string[]): Expression<SqlBool> =>
  sql<SqlBool>`${sql.ref(column)} = any(${uuidArray(ids)})`;

type Contains = (text: Expression<unknown>, spelling: string) => Expression<unknown>;

/** Plain letters are several times cheaper to find than a regular expression, also once for each spelling of a few umlauts. */
function matchesPattern(text: Expression<unknown>, pattern: string, contains: Contains): Expression<unknown> {
  const [first, ...afterOptionalE] = pattern.split('e?');
  if (/[\\%_]/.test(pattern) || afterOptionalE.length > 2) return sql`${text} ~ ${pattern}`;
  const spellings = afterOptionalE.reduce(
    (starts, rest) => starts.flatMap((start) => [start + rest, `${start}e${rest}`]),
    [first!],
  );
  return sql`(${sql.join(
    spellings.map((spelling) => contains(text, spelling)),
    sql` or `,
  )})`;
}

const matcherOf =
  (contains: Contains) =>
  (column: string | Expression<unknown>, query: string): Expression<SqlBool> => {
    const text = typeof column === 'string' ? sql.ref(column) : column;
    const tests = wordPatterns(query).map((pattern) => matchesPattern(text, pattern, contains));
    return sql<SqlBool>`(${sql.join([sql`true`, ...tests], sql` and `)})`;
  };

/** The shared matcher, on a column written with `foldText`. A `gin_trgm_ops` index serves it. */
export const matchesWords = matcherOf((text, spelling) => sql`${text} like ${`%${spelling}%`}`);

/** The same for long texts, which it skips through. No index serves it. */
export const skimsForWords = matcherOf((text, spelling) => sql`strpos(${text}, ${spelling}) > 0`);
