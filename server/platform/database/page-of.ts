import type { Page } from '@contract/kit/fields';
import { encodeCursor } from './paginate';

/** `rows` are fetched with one more than `limit`, which shows whether there is a next page. */
export const pageOf = <Row>(rows: Row[], limit: number, positionOf: (last: Row) => unknown): Page<Row> => ({
  items: rows.slice(0, limit),
  nextCursor: rows.length > limit ? encodeCursor(positionOf(rows[limit - 1]!)) : null,
});
