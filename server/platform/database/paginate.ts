import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { refuse } from '@contract/core/refusals';
import type { Page, PageQuery } from '@contract/kit/fields';
import { parseInput } from '@contract/kit/validation';
import { errorCodeOf } from './errors';

interface Order {
  /** Columns or expressions that are never null and together unique, such as `['posts.publishedAt', 'posts.id']`. */
  by: (string | Expression<unknown>)[];
  direction: 'asc' | 'desc';
}

export const encodeCursor = (position: unknown): string => Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodeCursor<Schema extends z.ZodType>(cursor: string, schema: Schema): z.output<Schema> {
  try {
    return parseInput(schema, JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw refuse('invalid-cursor');
  }
}

/** `rows` are fetched with one more than `limit`, which shows whether there is a next page. */
export const pageOf = <Row>(rows: Row[], limit: number, positionOf: (last: Row) => unknown): Page<Row> => ({
  items: rows.slice(0, limit),
  nextCursor: rows.length > limit ? encodeCursor(positionOf(rows[limit - 1]!)) : null,
});

/** One page by keyset, so that the last page costs as little as the first. */
export async function paginate<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { by, direction }: Order,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const keys = by.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  let page = keys.reduce<typeof query>((ordered, key) => ordered.orderBy(key, direction), query).limit(limit + 1);
  if (cursor) {
    const after = decodeCursor(cursor, z.array(z.string()).length(keys.length));
    page = page.where(
      sql<SqlBool>`(${sql.join(keys)}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(after)})`,
    );
  }

  const position = sql<string[]>`array[${sql.join(keys.map((key) => sql`(${key})::text`))}]`;
  try {
    const rows = (await page.select(position.as('pagePosition')).execute()) as unknown as (Row & {
      pagePosition: string[];
    })[];
    return pageOf(rows, limit, (last) => last.pagePosition);
  } catch (error) {
    const isBadValue = errorCodeOf(error).startsWith('22');
    throw cursor && isBadValue ? refuse('invalid-cursor') : error;
  }
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  ...page,
  items: page.items.map(toItem),
});
