import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import {
  hasLargeText,
  mostScaleOf,
  themedStyles,
  typeScale,
  typeStyle,
  type Theme,
  type Tone,
  type TypeVariant,
} from '@/theme';

const plainInks = ['text', 'secondary', 'onAccent'] as const;
type PlainInk = (typeof plainInks)[number];
export type Ink = PlainInk | Tone;

export const inkOf = ({ colors, tones }: Theme, ink: Ink): string =>
  tones[ink as Tone]?.text ?? colors[ink as PlainInk];

interface Props extends TextProps {
  variant?: TypeVariant;
  ink?: Ink;
  centered?: boolean;
  bold?: boolean;
  /** Takes the rest of a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', ink = 'text', centered, bold, grow, style, ...rest }: Props) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={mostScaleOf(variant)}
      android_hyphenationFrequency={hasLargeText ? 'normal' : 'none'}
      style={[
        rest.maxFontSizeMultiplier ? typeStyle(variant, rest.maxFontSizeMultiplier) : variants[variant],
        inks[ink],
        centered && styles.centered,
        bold && styles.bold,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

// On the web a sheet's styles are compiled once, and plain objects at each render.
const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  centered: { textAlign: 'center', maxWidth: '100%' },
  bold: { fontWeight: '700' },
  grow: { flex: 1 },
});
const useInks = themedStyles((theme) => {
  const inks = [...plainInks, ...Object.keys(theme.tones)] as Ink[];
  return Object.fromEntries(inks.map((ink) => [ink, { color: inkOf(theme, ink) }]));
});
