import { View, type ViewStyle } from 'react-native';
import { radius, themedStyles, type Theme } from '@/theme';
import type { GlassProps } from './Glass';

/** A browser paints all layers as the background of one element. */
export function Glass({ strength = 'middle', corner, floating, style, ...rest }: GlassProps) {
  return <View style={[useStyles()[strength], corner !== undefined && { borderRadius: corner }, style]} {...rest} />;
}

const useStyles = themedStyles(({ glass, sheen: [bright, faint, clear], shadow }) => {
  const panel = ({ base, wash, rim }: Theme['glass']['low']) =>
    ({
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: rim,
      boxShadow: shadow,
      backgroundColor: base,
      backgroundImage: `linear-gradient(115deg, ${bright}, ${faint} 35%, ${clear}), linear-gradient(${wash}, ${wash}), none`,
      backgroundClip: 'padding-box, padding-box, border-box',
    }) as ViewStyle;
  return { low: panel(glass.low), middle: panel(glass.middle), high: panel(glass.high) };
});
