import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/lib/hooks/use-reduced-motion';
import type { Look } from '../designs/card';
import type { EnvelopeLayer } from '../designs/envelope';
import { CardFrame } from './CardFrame';
import { EnvelopePart } from './Picture';

export function SealedEnvelope({ look }: { look: Look }) {
  return (
    <CardFrame>
      <EnvelopePart look={look} layer="pocket" />
      <EnvelopePart look={look} layer="flap" />
    </CardFrame>
  );
}

const openingMs = 1700;

/** Shows its card coming out of an envelope, once. Under reduced motion the card is simply there. */
export function OpeningEnvelope({ look, isSealed, children }: { look: Look; isSealed: boolean; children: ReactNode }) {
  const isStill = useReducedMotion();
  const [isOpening, setOpening] = useState(isSealed && !isStill);
  const [progress] = useState(() => new Animated.Value(isOpening ? 0 : 1));
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isOpening || height === 0) return;
    const easing = Easing.inOut(Easing.sin);
    const opening = Animated.timing(progress, {
      toValue: 1,
      duration: openingMs,
      easing,
      useNativeDriver: Platform.OS !== 'web',
    });
    opening.start(({ finished }) => finished && setOpening(false));
    return () => opening.stop();
  }, [isOpening, height, progress]);

  const along = (inputRange: number[], outputRange: number[]) =>
    progress.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  const lower = (shares: number[]) => shares.map((share) => share * height);

  // The flap turns over its top edge: the front shrinks to nothing, then the lining grows upwards.
  const layer = (name: EnvelopeLayer, turn: Animated.AnimatedInterpolation<number> | 1 = 1) =>
    isOpening && (
      <Animated.View
        testID={`envelope-${name}`}
        style={[
          styles.layer,
          {
            opacity: along([0.6, 0.76], [1, 0]),
            transform: [{ translateY: along([0.3, 0.9], lower([0.12, 0.5])) }, { scale: 0.66 }],
          },
        ]}
      >
        <Animated.View style={[styles.layer, styles.hinged, { transform: [{ scaleY: turn }] }]}>
          <EnvelopePart look={look} layer={name} />
        </Animated.View>
      </Animated.View>
    );

  const cardMotion = {
    opacity: along([0.06, 0.07], [0, 1]),
    transform: [{ translateY: along([0.3, 0.65, 1], lower([0.13, -0.17, 0])) }, { scale: along([0.62, 1], [0.61, 1]) }],
  };
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {layer('back')}
      {layer('lining', along([0.17, 0.3], [0.001, -1]))}
      <Animated.View style={cardMotion}>{children}</Animated.View>
      {layer('pocket')}
      {layer('flap', along([0.06, 0.17], [1, 0.001]))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  hinged: { transformOrigin: 'top' },
});
