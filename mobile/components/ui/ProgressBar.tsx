import { View } from 'react-native';
import { radius, useTheme } from '@/theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 6, alignSelf: 'stretch', borderRadius: radius.pill, backgroundColor: colors.strongFill }}
    >
      <View style={{ flex: 1, width: `${percent}%`, borderRadius: radius.pill, backgroundColor: tones.accent.text }} />
    </View>
  );
}
