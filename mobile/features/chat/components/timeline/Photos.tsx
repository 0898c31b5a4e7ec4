import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Message } from '@contract/modules/chat/message';
import { MediaImage } from '@/components/media/MediaImage';
import { showPhoto } from '@/components/media/PhotoViewer';
import { ProgressBar, Tappable } from '@/components/ui';
import { useWorkspace } from '@/lib/session/use-workspace';
import { radius, space, useTheme } from '@/theme';
import { useT } from '../../locales';
import type { QueuedMessage } from '../../logic/outgoing';

/** Known before the picture is, so that nothing moves when it loads. */
export function usePhotoSize({ width = 4, height = 3 }: Pick<Message, 'width' | 'height'>) {
  const shownWidth = Math.min(300, Math.round(useWindowDimensions().width * 0.64));
  return { width: shownWidth, height: Math.round(shownWidth * Math.min(1.3, Math.max(0.5, height / width))) };
}

export function StoredPhoto({ message, onLongPress }: { message: Message; onLongPress(): void }) {
  const t = useT();
  const media = { key: message.mediaKey!, owner: 'chat' };
  return (
    <Tappable
      aria-label={t('openPhoto')}
      onPress={() => showPhoto(media, message.text ?? undefined)}
      onLongPress={onLongPress}
    >
      <MediaImage media={{ ...media, size: 'thumbnail' }} style={[styles.photo, usePhotoSize(message)]} />
    </Tappable>
  );
}

export function QueuedPhoto({ item }: { item: QueuedMessage }) {
  const t = useT();
  const { outbox } = useWorkspace();
  const { colors } = useTheme();
  const progress = useStore(outbox.uploadProgress, (byId) => byId[item.id]);
  const { data: uri } = useQuery({
    queryKey: ['chat', 'queued-file', item.id],
    queryFn: async () => (await outbox.fileUriOf(item)) ?? null,
  });
  return (
    <View>
      <Image
        source={uri}
        accessibilityLabel={t('photo')}
        recyclingKey={item.id}
        cachePolicy="memory"
        style={[styles.photo, usePhotoSize(item.payload)]}
      />
      {progress !== undefined && (
        <View style={[styles.progress, { backgroundColor: colors.surface }]}>
          <ProgressBar fraction={progress} label={t('uploading')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.row },
  progress: {
    position: 'absolute',
    top: '46%',
    left: space.xl,
    right: space.xl,
    padding: space.xs,
    borderRadius: radius.pill,
  },
});
