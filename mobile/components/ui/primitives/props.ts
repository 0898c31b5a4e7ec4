import type { AccessibilityProps, PressableProps, StyleProp, TextProps, ViewProps, ViewStyle } from 'react-native';

type Spoken = Pick<AccessibilityProps, 'role' | Extract<keyof AccessibilityProps, `aria-${string}`>>;

/** A view that is neither measured nor touched. */
export type BoxProps = Spoken & Pick<ViewProps, 'children' | 'style' | 'testID' | 'accessible' | 'collapsable'>;

export type TextBlockProps = Spoken &
  Pick<TextProps, 'children' | 'style' | 'numberOfLines' | 'selectable'> &
  Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'android_hyphenationFrequency'>;

/** Part of a text, whose look it inherits. */
export interface SpanProps extends Pick<TextProps, 'children' | 'style' | 'role' | 'onLongPress'> {
  onPress?(): void;
}

/** Anything that can be tapped, showing that it was. */
export interface TappableProps
  extends
    Spoken,
    Pick<ViewProps, 'children' | 'testID' | 'tabIndex'>,
    Pick<PressableProps, 'disabled' | 'hitSlop' | 'onLongPress'> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  /** Tiles also shrink a little. */
  shrinks?: boolean;
}
