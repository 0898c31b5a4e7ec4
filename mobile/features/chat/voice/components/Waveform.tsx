import Svg, { Path } from 'react-native-svg';
import { chatLimits } from '@contract/modules/chat/limits';

interface Props {
  /** From 0 to `waveformPeak`. */
  bars: number[];
  /** From 0 to 1: how much of it has the first colour. */
  progress: number;
  colors: [done: string, ahead: string];
}

const height = 28;
const step = 4.5;
const barWidth = 2.8;

function pathOf(bars: number[], firstIndex: number): string {
  const lines = bars.map((bar, index) => {
    // The root lifts quiet syllables, as the ear does.
    const length = Math.max(0.4, (bar / chatLimits.waveformPeak) ** 0.75 * (height - barWidth));
    return `M${(firstIndex + index + 0.5) * step} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  return lines.join('');
}

/** Two paths and not a view for each bar, so that a list of clips scrolls lightly. */
export function Waveform({ bars, progress, colors: [done, ahead] }: Props) {
  const split = Math.round(progress * bars.length);
  const line = { strokeWidth: barWidth, strokeLinecap: 'round' } as const;
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${bars.length * step} ${height}`}
      preserveAspectRatio="none"
      pointerEvents="none"
      aria-hidden
    >
      <Path d={pathOf(bars.slice(0, split), 0)} stroke={done} {...line} />
      <Path d={pathOf(bars.slice(split), split)} stroke={ahead} {...line} />
    </Svg>
  );
}
