import { use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { nextOverlayId, useOverlays } from '@/lib/overlays';
import { useTheme } from '@/theme';
import { GestureRoot } from '../gestures/GestureRoot';
import { FadeIn } from './FadeIn';
import { IsHostedContext, OverlayHost } from './OverlayHost';

interface Props {
  label: string;
  onClose(): void;
  justify?: ViewStyle['justifyContent'];
  children: ReactNode;
}

/**
 * iOS cannot close two modals at once, or open a modal, a picker or a share sheet while one is closing. It then
 * shows nothing, or leaves an invisible modal that takes every touch. A plain view has no such rules.
 */
function Cover({ onClose, children }: Props) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function SystemModal({ label, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

// Even at -1, a browser's dialog would give the scrim its first focus.
const neverFocused: object = Platform.OS === 'web' ? { tabIndex: null } : { focusable: false };

/** The layer under every dialog, sheet and viewer. It is open while mounted; Back, Escape and the scrim close it. */
export function Overlay({ label, onClose, justify = 'center', children }: Props) {
  const { colors } = useTheme();
  const Frame = use(IsHostedContext) && Platform.OS === 'ios' ? Cover : SystemModal;
  const [layer] = useState(nextOverlayId);
  useEffect(() => {
    useOverlays.setState(({ layers }) => ({ layers: [...layers, layer].sort((a, b) => a - b) }));
    return () => useOverlays.setState(({ layers }) => ({ layers: layers.filter((id) => id !== layer) }));
  }, [layer]);

  return (
    <Frame label={label} onClose={onClose}>
      <GestureRoot>
        <FadeIn style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
          <Pressable aria-hidden {...neverFocused} onPress={onClose} style={styles.fill} />
        </FadeIn>
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, { justifyContent: justify }]}>
          <IsHostedContext value={false}>{children}</IsHostedContext>
        </KeyboardAvoidingView>
        <OverlayHost layer={layer} />
      </GestureRoot>
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
