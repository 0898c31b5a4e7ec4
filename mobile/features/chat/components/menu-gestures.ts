import type { GestureResponderEvent } from 'react-native';

/** Props that open a menu by a long press, a right click, or a screen reader's action. */
export const menuGestures = (open: () => void, label: string) => ({
  onLongPress: open,
  delayLongPress: 350,
  accessibilityActions: [{ name: 'longpress', label }],
  onAccessibilityAction: open,
  onContextMenu(event: GestureResponderEvent & { nativeEvent: { pointerType?: string } }) {
    event.preventDefault();
    // Android's browsers also raise it for a long press.
    if (event.nativeEvent.pointerType !== 'touch') open();
  },
});
