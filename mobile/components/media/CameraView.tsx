import { CameraView as Viewfinder, type CameraType } from 'expo-camera';
import { useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonT } from '@/lib/i18n/locales';
import { showError } from '@/lib/toast';
import { space } from '@/theme';
import { IconButton, Row } from '../ui';
import { CameraFrame } from './CameraFrame';

interface Props {
  /** With the picture's address, or with nothing when cancelled. */
  onClose(uri?: string): void;
}

export function CameraView({ onClose }: Props) {
  const t = useCommonT();
  const { bottom } = useSafeAreaInsets();
  const [facing, setFacing] = useState<CameraType>('back');
  const [isReady, setReady] = useState(false);
  const viewfinder = useRef<Viewfinder>(null);

  function shoot() {
    setReady(false);
    viewfinder.current
      ?.takePictureAsync()
      .then(({ uri }) => onClose(uri), showError)
      .finally(() => setReady(true));
  }

  return (
    <CameraFrame label={t('takePhoto')} onClose={() => onClose()}>
      <Viewfinder ref={viewfinder} facing={facing} onCameraReady={() => setReady(true)} style={{ flex: 1 }} />
      <Row justify="space-around" style={{ paddingTop: space.xl, paddingBottom: bottom + space.xl }}>
        <IconButton kind="glass" icon="close" label={t('cancel')} onPress={() => onClose()} />
        <IconButton kind="accent" size={72} icon="camera" label={t('takePhoto')} disabled={!isReady} onPress={shoot} />
        <IconButton
          kind="glass"
          icon="camera-reverse-outline"
          label={t('switchCamera')}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </Row>
    </CameraFrame>
  );
}
