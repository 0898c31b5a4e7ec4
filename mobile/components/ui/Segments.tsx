import { View } from 'react-native';
import { radius, space, textScale, themedStyles, touchTarget } from '@/theme';
import { CountBadge } from './CountBadge';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  badge?: number;
}

export interface ChoiceProps<Value extends string> {
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

interface Props<Value extends string> extends ChoiceProps<Value> {
  /** Separate pills that wrap, for filters, in place of one track. */
  loose?: boolean;
  /** Makes it a field with this spoken label, in place of tabs. */
  fieldLabel?: string;
}

export function Segments<Value extends string>({ choices, value, onChange, loose, fieldLabel }: Props<Value>) {
  const styles = useStyles();
  return (
    <View
      role={fieldLabel ? 'radiogroup' : 'tablist'}
      aria-label={fieldLabel}
      style={loose ? styles.looseRow : styles.track}
    >
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Tappable
            key={choice.value}
            {...(fieldLabel ? { role: 'radio', 'aria-checked': isChosen } : { role: 'tab', 'aria-selected': isChosen })}
            onPress={() => onChange(choice.value)}
            style={[styles.target, !loose && styles.shared]}
          >
            <View style={[styles.segment, loose && styles.loose, isChosen && styles.chosen]}>
              <Text
                variant={loose ? 'body' : 'button'}
                ink={isChosen ? 'text' : 'secondary'}
                centered
                style={styles.label}
              >
                {choice.label}
              </Text>
              <CountBadge count={choice.badge ?? 0} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: textScale > 1 ? 'wrap' : 'nowrap',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  looseRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { maxWidth: '100%', minHeight: touchTarget, paddingVertical: space.xs, borderRadius: radius.card },
  shared: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  loose: { paddingHorizontal: space.lg, backgroundColor: colors.fill },
  chosen: { backgroundColor: colors.selected, borderColor: tones.accent.border },
  label: { flexShrink: 1, fontWeight: '600' },
}));
