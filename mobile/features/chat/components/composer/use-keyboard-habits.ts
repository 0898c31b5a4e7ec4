import type { RefObject } from 'react';
import type { TextInput, TextInputProps, ViewProps } from 'react-native';

export interface KeyboardHabits {
  input: TextInputProps;
  /** For the view around the send button. */
  keepsFocus: ViewProps;
}

/** A phone's own text field already grows with its text, and keeps the keyboard when a button is tapped. */
export const useKeyboardHabits: (
  input: RefObject<TextInput | null>,
  text: string,
  onEnter: () => void,
) => KeyboardHabits = () => ({ input: {}, keepsFocus: {} });
