import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const maxScale = 6;
const doubleTapScale = 2.5;

/** Pinch or double-tap to zoom, and drag to look around. It fills its parent. */
export function Zoomable({ children }: { children: ReactNode }) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const size = useSharedValue({ width: 0, height: 0 });

  /** Keeps the content's edges from coming into view. */
  function bounded({ x, y }: { x: number; y: number }) {
    'worklet';
    const reach = (scale.get() - 1) / 2;
    const { width, height } = size.get();
    return { x: clamp(x, -width * reach, width * reach), y: clamp(y, -height * reach, height * reach) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, maxScale))),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      offset.set(bounded({ x: offset.get().x + changeX, y: offset.get().y + changeY })),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : doubleTapScale))),
  );

  const zoomed = useAnimatedStyle(() => {
    const { x, y } = bounded(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame} onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}>
        <Animated.View style={[styles.frame, zoomed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
