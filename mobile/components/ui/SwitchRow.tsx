import { View } from 'react-native';
import { radius, themedStyles, touchTarget } from '@/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Tappable } from './Tappable';

interface Props extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
}

function Track({ value }: { value: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const track = <Track value={value} />;
  return <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} {...row} />;
}

/** The `accessory` of a row that also opens something. */
export function Switch({ label, value, onChange }: Pick<Props, 'value' | 'onChange'> & { label: string }) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Track value={value} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: touchTarget, justifyContent: 'center' },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  on: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onAccent },
}));
