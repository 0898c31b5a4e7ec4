import dayjs from 'dayjs';
import type { QuietHours } from '@contract/core/notifications';

export function isQuiet(hours: QuietHours | null, now: Date): boolean {
  if (!hours) return false;
  const time = dayjs(now).format('HH:mm');
  const [hasBegun, hasEnded] = [time >= hours.from, time >= hours.until];
  return hours.from < hours.until ? hasBegun && !hasEnded : hasBegun || !hasEnded;
}
