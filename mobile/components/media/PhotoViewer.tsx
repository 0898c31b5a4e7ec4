import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMediaUri } from '@/lib/hooks/use-media-uri';
import { errorText } from '@/lib/i18n/error-text';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { showError } from '@/lib/toast';
import { shareFile } from '@/services/files/share-file';
import type { MediaRef } from '@/services/media-cache';
import { space, useTheme } from '@/theme';
import { Zoomable } from '../gestures';
import { IconButton, Overlay, Row, Text } from '../ui';

function PhotoViewer({ media, caption, onClose }: { media: MediaRef; caption?: string; onClose(): void }) {
  const t = useCommonT();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const full = useMediaUri({ ...media, size: 'full' });
  const thumbnail = useMediaUri({ ...media, size: 'thumbnail' });
  const note = full.error ? errorText(full.error) : caption;
  return (
    <Overlay label={t('photo')} onClose={onClose}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.photoBackdrop }]}>
        <Zoomable>
          <Image
            source={full.data ?? thumbnail.data}
            accessibilityLabel={caption || t('photo')}
            cachePolicy="memory"
            contentFit="contain"
            style={styles.photo}
          />
        </Zoomable>
        <Row justify="space-between" style={[styles.bar, { top: top + space.sm }]}>
          <IconButton kind="glass" icon="close" label={t('close')} onPress={onClose} />
          {full.isPending && <ActivityIndicator aria-label={t('loading')} color={colors.onAccent} />}
          <IconButton
            kind="glass"
            icon="share-outline"
            label={t('share')}
            disabled={!full.data}
            onPress={() => shareFile({ uri: full.data!, name: 'photo.jpg', mimeType: 'image/jpeg' }).catch(showError)}
          />
        </Row>
        {Boolean(note) && (
          <Text
            variant="message"
            ink="onAccent"
            centered
            numberOfLines={4}
            style={{ padding: space.lg, paddingBottom: bottom + space.lg }}
          >
            {note}
          </Text>
        )}
      </View>
    </Overlay>
  );
}

export const showPhoto = (media: MediaRef, caption?: string): void =>
  void present((close) => <PhotoViewer media={media} caption={caption} onClose={() => close()} />);

const styles = StyleSheet.create({
  photo: { flex: 1, pointerEvents: 'none' },
  bar: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
});
