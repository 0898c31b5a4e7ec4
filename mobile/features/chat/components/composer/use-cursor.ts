import { useState } from 'react';
import type { TextInputProps } from 'react-native';

/** Follows a text field's cursor. It steers it only after `moveTo`, since a steered cursor fights a fast typist. */
export function useCursor(text: string) {
  const [{ at, isSteered }, setCursor] = useState({ at: Infinity, isSteered: false });
  const position = Math.min(at, text.length);
  const input: TextInputProps = {
    selection: isSteered ? { start: position, end: position } : undefined,
    onSelectionChange: ({ nativeEvent }) => setCursor({ at: nativeEvent.selection.end, isSteered: false }),
    onChange: () => setCursor((cursor) => ({ ...cursor, isSteered: false })),
  };
  return { position, input, moveTo: (to: number) => setCursor({ at: to, isSteered: true }) };
}
