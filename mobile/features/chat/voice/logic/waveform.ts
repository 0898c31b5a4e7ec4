import { chatLimits } from '@contract/modules/chat/limits';

// Below this a clip is only noise, which must not be drawn as speech.
const quietestPeak = 0.02;

/** Exactly `count` values, each the mean of its share. */
export function resample(values: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const from = Math.floor((index * values.length) / count);
    const share = values.slice(from, Math.max(from + 1, Math.floor(((index + 1) * values.length) / count)));
    return share.reduce((sum, value) => sum + value / share.length, 0);
  });
}

/** Scaled to its own loudest part, since microphones differ. */
export function barsOf(amplitudes: number[], peak = Math.max(...amplitudes)): number[] {
  const scale = Math.max(quietestPeak, peak);
  return amplitudes.map((amplitude) => Math.round(Math.min(1, amplitude / scale) * chatLimits.waveformPeak));
}

export const waveformOf = (amplitudes: number[]): number[] => barsOf(resample(amplitudes, chatLimits.waveformBars));
