import { PixelRatio, type TextStyle } from 'react-native';
import { browserTextScale } from './browser-text-scale';

/** How much larger than usual the person had set text when the app started, in their phone or their browser. */
export const textScale = PixelRatio.getFontScale() * browserTextScale;
/** From here on, words get the room that decoration and second columns would take. */
export const hasLargeText = textScale > 1.35;

/** How many lines hold what `usualLines` do at the usual size. */
export const linesFor = (usualLines: number): number => Math.ceil(usualLines * textScale);

const usualSizes = {
  heading: { fontSize: 23, lineHeight: 28, fontWeight: '700' },
  subheading: { fontSize: 20, lineHeight: 26, fontWeight: '500' },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  message: { fontSize: 16, lineHeight: 22 },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  chip: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  eyebrow: { fontSize: 11, lineHeight: 14, fontWeight: '700', letterSpacing: 0.9, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof usualSizes;

const largestFontSize = 34;
/** Large type grows less than small, or a heading's words would not fit a phone. */
export const mostScaleOf = (variant: TypeVariant): number => largestFontSize / usualSizes[variant].fontSize;

/** `mostScale` does in a browser what `maxFontSizeMultiplier` does on a phone. */
export function typeStyle(variant: TypeVariant, mostScale = mostScaleOf(variant)): TextStyle {
  const usual = usualSizes[variant];
  const scale = Math.min(browserTextScale, mostScale);
  return { ...usual, fontSize: usual.fontSize * scale, lineHeight: usual.lineHeight * scale };
}

export const typeScale = Object.fromEntries(
  Object.keys(usualSizes).map((variant) => [variant, typeStyle(variant as TypeVariant)]),
) as Record<TypeVariant, TextStyle>;
