import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import {
  hasLargeText,
  mostScaleOf,
  typeScale,
  typeStyle,
  useTheme,
  type Theme,
  type Tone,
  type TypeVariant,
} from '@/theme';

export type Ink = 'text' | 'secondary' | 'onAccent' | Tone;

export const inkOf = ({ colors, tones }: Theme, ink: Ink): string =>
  ink === 'text' || ink === 'secondary' || ink === 'onAccent' ? colors[ink] : tones[ink].text;

interface Props extends TextProps {
  variant?: TypeVariant;
  ink?: Ink;
  centered?: boolean;
  bold?: boolean;
  /** Takes the rest of a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', ink = 'text', centered, bold, grow, style, ...rest }: Props) {
  const color = inkOf(useTheme(), ink);
  return (
    <NativeText
      maxFontSizeMultiplier={mostScaleOf(variant)}
      android_hyphenationFrequency={hasLargeText ? 'normal' : 'none'}
      style={[
        rest.maxFontSizeMultiplier ? typeStyle(variant, rest.maxFontSizeMultiplier) : variants[variant],
        { color },
        centered && styles.centered,
        bold && styles.bold,
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

// On the web a sheet's styles are compiled once, and plain objects at each render.
const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ centered: { textAlign: 'center', maxWidth: '100%' }, bold: { fontWeight: '700' } });
