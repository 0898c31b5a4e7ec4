import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { nextOverlayId, useOverlays } from '@/lib/overlays';
import { useTheme } from '@/theme';
import { FadeIn } from './FadeIn';
import { OverlayHost } from './OverlayHost';

interface Props {
  label: string;
  onClose(): void;
  justify?: ViewStyle['justifyContent'];
  children: ReactNode;
}

/** The layer under every dialog, sheet and viewer. It is open while mounted; Back, Escape and the scrim close it. */
export function Overlay({ label, onClose, justify = 'center', children }: Props) {
  const { colors } = useTheme();
  const [layer] = useState(nextOverlayId);
  useEffect(() => {
    useOverlays.setState(({ layers }) => ({ layers: [...layers, layer].sort((a, b) => a - b) }));
    return () => useOverlays.setState(({ layers }) => ({ layers: layers.filter((id) => id !== layer) }));
  }, [layer]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <GestureHandlerRootView>
        <FadeIn style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
        </FadeIn>
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, { justifyContent: justify }]}>
          {children}
        </KeyboardAvoidingView>
        <OverlayHost layer={layer} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
