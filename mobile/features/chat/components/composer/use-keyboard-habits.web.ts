import { useLayoutEffect, type RefObject } from 'react';
import type { TextInput, ViewProps } from 'react-native';
import type { KeyboardHabits } from './use-keyboard-habits';

const hasDesktopKeyboard = () => matchMedia('(hover: hover) and (pointer: fine)').matches;

function fitToText(area: HTMLTextAreaElement): void {
  area.style.height = 'auto';
  // Measuring lays out the whole page, which an empty field can do without.
  if (area.value && area.scrollHeight > 0) area.style.height = `${area.scrollHeight}px`;
}

/** Makes a text area behave as a messenger's field does. */
export function useKeyboardHabits(
  input: RefObject<TextInput | null>,
  text: string,
  onEnter: () => void,
): KeyboardHabits {
  useLayoutEffect(() => {
    if (input.current) fitToText(input.current as unknown as HTMLTextAreaElement);
  }, [input, text]);

  return {
    input: {
      numberOfLines: 1,
      autoFocus: hasDesktopKeyboard(),
      onKeyPress(event) {
        const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
        if (key !== 'Enter' || shiftKey || isComposing || !hasDesktopKeyboard()) return;
        event.preventDefault();
        onEnter();
      },
    },
    keepsFocus: { onMouseDown: (event: MouseEvent) => event.preventDefault() } as ViewProps,
  };
}
