/** What a calendar and a clock on the wall show: `2027-01-31` and `14:30`. */
export interface WallClock {
  date: string;
  time: string;
}

const dayMs = 24 * 60 * 60_000;
const formats = new Map<string, Intl.DateTimeFormat>();

// Not dayjs's time zone plugin, whose results depend on the device's own zone near a clock change.
export function wallClockOf(instant: string | number, timeZone: string): WallClock {
  if (!formats.has(timeZone)) {
    const digits = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' } as const;
    formats.set(timeZone, new Intl.DateTimeFormat('en-GB', { timeZone, year: 'numeric', hourCycle: 'h23', ...digits }));
  }
  const [day, month, year, hour, minute] = formats.get(timeZone)!.format(new Date(instant)).match(/\d+/g)!;
  // Hermes on Android counts the hours from 1 to 24, whatever `hourCycle` says.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

const asIfUtc = ({ date, time }: WallClock) => Date.parse(`${date}T${time}:00Z`);

/** A time that a clock change skips moves forward with the clock; one that it repeats is the first. */
export function instantOf(wall: WallClock, timeZone: string): string {
  const shown = asIfUtc(wall);
  const byOffsetAt = (probe: number) => shown - (asIfUtc(wallClockOf(probe, timeZone)) - probe);
  const candidates = [byOffsetAt(shown - dayMs), byOffsetAt(shown + dayMs)];
  const exact = candidates.find((instant) => asIfUtc(wallClockOf(instant, timeZone)) === shown);
  return new Date(exact ?? candidates[0]!).toISOString();
}

export const addDays = (date: string, count: number): string =>
  new Date(Date.parse(date) + count * dayMs).toISOString().slice(0, 10);
