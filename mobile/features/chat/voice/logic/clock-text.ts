/** Such as `0:20`. */
export function clockText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

/** A clip's length, rounded as the server rounds it. */
export const lengthText = (durationMs: number): string => clockText(Math.round(durationMs / 1000));
