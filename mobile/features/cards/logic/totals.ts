import type { CardTotal } from '@contract/modules/cards/routes';

export type Breakdown = 'occasion' | 'value';

export interface Series {
  /** An occasion or a value; `null` for cards without a value. */
  key: string | null;
  /** One for each month. */
  counts: number[];
}

export const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

/** The largest first. */
export function toSeries(months: string[], totals: CardTotal[], by: Breakdown): Series[] {
  const countsOf = (key: string | null) =>
    months.map((month) =>
      sum(totals.filter((total) => total[by] === key && total.month === month).map(({ count }) => count)),
    );
  return [...new Set(totals.map((total) => total[by]))]
    .map((key) => ({ key, counts: countsOf(key) }))
    .sort((a, b) => sum(b.counts) - sum(a.counts));
}
