import type { Period } from '@contract/modules/planner/schemas';
import { addDays } from '@contract/rules/wall-clock';

export const hourMs = 60 * 60_000;

export const overlaps = (one: Period, other: Period): boolean => one.start < other.end && other.start < one.end;

/** Monday to Sunday. */
export function weekOf(date: string): string[] {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(date, index - daysSinceMonday));
}

/** The part of a period that lies in a day, in hours since the day began. A clock change makes a day of 23 or 25. */
export function hoursWithin(day: Period, { start, end }: Period): { from: number; to: number } {
  const hoursAt = (time: string) => (Date.parse(time) - Date.parse(day.start)) / hourMs;
  return { from: Math.max(0, hoursAt(start)), to: Math.min(hoursAt(day.end), hoursAt(end)) };
}

/** Puts blocks that overlap side by side. They must be sorted by `from`. */
export function inLanes<Block extends { from: number; to: number }>(
  blocks: Block[],
): (Block & { lane: number; lanes: number })[] {
  let laneEnds: number[] = [];
  const placed = blocks.map((block) => {
    if (laneEnds.every((end) => end <= block.from)) laneEnds = [];
    const free = laneEnds.findIndex((end) => end <= block.from);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = block.to;
    return { block, lane, cluster: laneEnds };
  });
  return placed.map(({ block, lane, cluster }) => ({ ...block, lane, lanes: cluster.length }));
}
