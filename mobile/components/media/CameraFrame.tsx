import { useCameraPermissions } from 'expo-camera';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useCommonT } from '@/lib/i18n/locales';
import { useTheme } from '@/theme';
import { Dialog, Overlay } from '../ui';

/** Asks for the camera, and then shows a viewfinder and its controls on the whole screen. */
export function CameraFrame({ label, onClose, children }: { label: string; onClose(): void; children: ReactNode }) {
  const t = useCommonT();
  const { colors } = useTheme();
  const [permission] = useCameraPermissions({ request: true, get: false });

  if (!permission) return null;
  if (!permission.granted) {
    return (
      <Dialog
        icon="camera-outline"
        title={t('allowCamera')}
        confirmLabel={t('openSettings')}
        onConfirm={() => Linking.openSettings().then(onClose)}
        onClose={onClose}
      />
    );
  }
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.photoBackdrop }]}>{children}</View>
    </Overlay>
  );
}
