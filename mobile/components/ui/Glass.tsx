import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { radius, useTheme, type Theme } from '@/theme';

export interface GlassProps extends ViewProps {
  strength?: keyof Theme['glass'];
  corner?: number;
  /** For what hovers over scrolling content. Blur is too costly inside rows, and only iOS draws it well. */
  floating?: boolean;
}

const sheenEnds = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 }, locations: [0, 0.35, 1] } as const;

/** The frosted panel that nearly everything stands on. */
export function Glass({ strength = 'middle', corner = radius.card, floating, style, children, ...rest }: GlassProps) {
  const { glass, sheen, shadow, scheme } = useTheme();
  const { base, wash, rim, blur } = glass[strength];
  return (
    <View
      // A phone would merge this view into its parent, and the layers would sink behind both.
      collapsable={false}
      style={[
        { borderRadius: corner, borderWidth: 1, borderColor: rim, backgroundColor: base, boxShadow: shadow },
        style,
      ]}
      {...rest}
    >
      <View style={[styles.layers, { borderRadius: corner - 1 }]}>
        {floating && Platform.OS === 'ios' && (
          <BlurView intensity={blur} tint={scheme} style={StyleSheet.absoluteFill} />
        )}
        <LinearGradient colors={sheen} {...sheenEnds} style={[StyleSheet.absoluteFill, { backgroundColor: wash }]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: 0, zIndex: -1, overflow: 'hidden', pointerEvents: 'none' },
});
