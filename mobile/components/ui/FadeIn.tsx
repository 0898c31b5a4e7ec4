import { useEffect, useState } from 'react';
import { Animated, Platform, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/lib/hooks/use-reduced-motion';
import { fadeMs } from '@/theme';

/** Fades in, moving by `rise` points, unless the person prefers reduced motion. */
export function FadeIn({ rise = 0, style, ...rest }: ViewProps & { rise?: number }) {
  const isStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isStill ? 1 : 0));
  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration: fadeMs, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...rest} />;
}
