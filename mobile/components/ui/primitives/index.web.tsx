// Plain elements. react-native-web prepares each view and text for being measured, touched and hovered, which is a
// large part of drawing a screen.
import { clsx } from 'clsx';
import type { CSSProperties, HTMLAttributes, MouseEvent } from 'react';
import { StyleSheet } from 'react-native';
import { PressableBox } from './PressableBox';
import './primitives.css';
import type { BoxProps, SpanProps, TappableProps, TextBlockProps } from './props';

const resolveStyle = StyleSheet as unknown as (styles: unknown[]) => [className: string, inline: CSSProperties];

function elementProps(baseClass: string, styles: unknown[], spoken: object): HTMLAttributes<HTMLElement> {
  const [className, style] = resolveStyle(styles);
  return { ...spoken, className: `${baseClass} ${className}`, style };
}

const clickOf = (onPress?: () => void) => (event: MouseEvent) => {
  event.stopPropagation();
  onPress?.();
};

export function Box({ style, testID, accessible, collapsable, ...rest }: BoxProps) {
  return <div data-testid={testID} {...elementProps('box', [style], rest)} />;
}

export function TextBlock(props: TextBlockProps) {
  const { style, numberOfLines = 0, selectable, ...others } = props;
  const { allowFontScaling, maxFontSizeMultiplier, android_hyphenationFrequency, ...rest } = others;
  const baseClass = clsx('text', numberOfLines === 1 && 'one-line', numberOfLines > 1 && 'clamped', { selectable });
  return (
    <span
      dir="auto"
      {...elementProps(baseClass, [style, numberOfLines > 1 && { WebkitLineClamp: numberOfLines }], rest)}
    />
  );
}

/** A long press reaches whatever holds the text. */
export function Span({ style, onPress, onLongPress, ...rest }: SpanProps) {
  const asLink = onPress && { tabIndex: 0, onClick: clickOf(onPress) };
  return <span {...asLink} {...elementProps(clsx(onPress && 'link'), [style], rest)} />;
}

export function Tappable(props: TappableProps) {
  if (props.onLongPress) return <PressableBox {...props} />;
  const { style, testID, onPress, onLongPress, shrinks, hitSlop, role = 'button', tabIndex = 0, ...rest } = props;
  return (
    <button
      type="button"
      role={role}
      tabIndex={tabIndex}
      data-testid={testID}
      onClick={clickOf(onPress)}
      {...elementProps(clsx('box tappable', { shrinks }), [style], rest)}
    />
  );
}
