import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { space, textScale, touchTarget, useTheme, type Theme } from '@/theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { inkOf, Text, type Ink } from './Text';

const looks = {
  accent: ({ colors }) => ({ ink: 'onAccent', backgroundColor: colors.accent }),
  tinted: ({ tones }) => ({ ink: 'accent', backgroundColor: tones.accent.fill, borderColor: tones.accent.border }),
  outline: ({ colors }) => ({ ink: 'text', borderColor: colors.inputBorder }),
  danger: ({ tones }) => ({ ink: 'danger', backgroundColor: tones.danger.fill, borderColor: tones.danger.border }),
  text: () => ({ ink: 'accent' }),
} satisfies Record<string, (theme: Theme) => ViewStyle & { ink: Ink }>;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof looks;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a `ButtonRow` equally with its neighbours. */
  grow?: boolean;
}

export function Button({ label, onPress, kind = 'accent', icon, busy, disabled, grow }: Props) {
  const theme = useTheme();
  const { ink, ...look } = looks[kind](theme);
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[styles.button, look, grow && styles.growing]}
    >
      {icon && !busy && <Icon name={icon} size={18} ink={ink} />}
      <Text variant="button" ink={ink} centered style={[styles.label, busy && { opacity: 0 }]}>
        {label}
      </Text>
      {busy && <ActivityIndicator aria-hidden color={inkOf(theme, ink)} style={StyleSheet.absoluteFill} />}
    </Tappable>
  );
}

/** Growing buttons side by side, or one below the other where their words need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget + 2,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    // A pill for two lines too, but no oval that would cut into a third.
    borderRadius: 30,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  growing: { flexGrow: 1, flexShrink: 1, flexBasis: 124 * textScale },
  label: { flexShrink: 1 },
});
