import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} {...row} />;
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  on: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onAccent },
}));
