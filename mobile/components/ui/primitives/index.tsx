import type { ComponentType } from 'react';
import { Text, View } from 'react-native';
import type { BoxProps, SpanProps, TextBlockProps } from './props';

export const Box: ComponentType<BoxProps> = View;
export const TextBlock: ComponentType<TextBlockProps> = Text;
export const Span = Text as ComponentType<SpanProps>;
export { PressableBox as Tappable } from './PressableBox';
