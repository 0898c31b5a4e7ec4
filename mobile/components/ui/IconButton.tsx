import { View } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { radius, touchTarget, useTheme } from '@/theme';
import { CountBadge } from './CountBadge';
import { Glass } from './Glass';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import type { Ink } from './Text';

interface Props {
  icon: IconName;
  /** Spoken, since the button shows no text. */
  label: string;
  onPress(): void;
  /** `glass` is the header's disc. */
  kind?: 'plain' | 'glass' | 'accent';
  size?: number;
  ink?: Ink;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'plain',
  size = kind === 'glass' ? 48 : touchTarget,
  ink,
  badge = 0,
  disabled,
}: Props) {
  const { colors, shadow } = useTheme();
  const disc = {
    width: size,
    height: size,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const glyph = <Icon name={icon} size={size > 48 ? 28 : 22} ink={kind === 'accent' ? 'onAccent' : ink} />;
  return (
    <Tappable
      aria-label={badge > 0 ? `${label}, ${badge}` : label}
      onPress={onPress}
      disabled={disabled}
      style={{ borderRadius: radius.pill }}
    >
      {kind === 'glass' ? (
        <Glass floating corner={size / 2} style={disc}>
          {glyph}
        </Glass>
      ) : (
        <View style={[disc, kind === 'accent' && { backgroundColor: colors.accent, boxShadow: shadow }]}>{glyph}</View>
      )}
      <CountBadge count={badge} urgent style={{ position: 'absolute', top: -2, right: -2 }} />
    </Tappable>
  );
}
