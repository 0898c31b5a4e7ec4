import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface Props extends ViewProps {
  onDrag(offset: number): void;
  onDrop(offset: number): void;
  /** After a drop, and also when the system takes the touch away. */
  onEnd(): void;
}

/** Reports how far it is dragged downwards. */
export function DragHandle({ onDrag, onDrop, onEnd, ...rest }: Props) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY }, isDropped) => isDropped && onDrop(translationY))
    .onFinalize(() => onEnd());
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} {...rest} />
    </GestureDetector>
  );
}
