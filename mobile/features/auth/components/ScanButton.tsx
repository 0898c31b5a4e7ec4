import { CameraView as Viewfinder } from 'expo-camera';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { builtInServerUrl } from '@/api/built-in-server';
import { parseServerUrl } from '@/api/server-url';
import { CameraFrame } from '@/components/media/CameraFrame';
import { Button, Column, Text } from '@/components/ui';
import { parseAccessLink } from '@/lib/access-link';
import { useDeviceSettings } from '@/lib/device-settings';
import { commonT } from '@/lib/i18n/locales';
import { space } from '@/theme';
import { useT } from '../locales';
import { setLetter } from '../logic/letter';

function Scanner({ onClose }: { onClose(): void }) {
  const t = useT();
  const { bottom } = useSafeAreaInsets();
  const [hint, setHint] = useState<'scanHint' | 'notALetter' | 'otherServer' | 'letterNotSecure'>('scanHint');

  function take({ data }: { data: string }) {
    const link = parseAccessLink(data);
    if (!link) return setHint('notALetter');
    const serverUrl = parseServerUrl(link.address, { allowHttp: __DEV__ });
    if (!serverUrl) return setHint('letterNotSecure');
    if (builtInServerUrl && new URL(builtInServerUrl).origin !== serverUrl) return setHint('otherServer');
    onClose();
    useDeviceSettings.setState({ serverUrl });
    setLetter(link.credentials);
  }

  return (
    <CameraFrame label={t('scanLetter')} onClose={onClose}>
      <Viewfinder barcodeScannerSettings={{ barcodeTypes: ['qr'] }} onBarcodeScanned={take} style={{ flex: 1 }} />
      <Column style={{ padding: space.xl, paddingBottom: bottom + space.xl }}>
        <Text variant="message" aria-live="polite" centered>
          {t(hint)}
        </Text>
        <Button kind="outline" label={commonT('cancel')} onPress={onClose} />
      </Column>
    </CameraFrame>
  );
}

export function ScanButton() {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="tinted" icon="qr-code-outline" label={t('scanLetter')} onPress={() => setOpen(true)} />
      {isOpen && <Scanner onClose={() => setOpen(false)} />}
    </>
  );
}
