import { Image } from 'expo-image';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { messageEditSchema } from '@contract/modules/chat/message';
import { z } from 'zod';
import { choosePhotos } from '@/components/media/choose-photos';
import { Button, Column, confirmDiscard, FormText, Notice, Sheet } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { useWorkspace } from '@/lib/session/use-workspace';
import type { Photo } from '@/services/files/photos';
import { radius, space } from '@/theme';
import { useT } from '../../locales';
import { sendFile } from '../../logic/send-draft';

const photosAtOnce = 10;
const previewHeight = 240;
const schema = z.object({
  caption: z
    .string()
    .trim()
    .transform((text) => text || undefined)
    .pipe(messageEditSchema.shape.text.optional()),
});

function PhotoSheet({ chatId, photos, onClose }: { chatId: string; photos: Photo[]; onClose(): void }) {
  const [t, common] = [useT(), useCommonT()];
  const workspace = useWorkspace();
  // After a failure, a second try goes on where the first one stopped.
  const queuedCount = useRef(0);

  async function send({ caption }: z.output<typeof schema>): Promise<void> {
    for (const { width, height, ...file } of photos.slice(queuedCount.current)) {
      const text = queuedCount.current === 0 ? caption : undefined;
      await sendFile(workspace, { chatId, kind: 'image', text, width, height }, file);
      queuedCount.current++;
    }
    onClose();
  }
  const form = useZodForm(schema, { caption: '' }, send);

  return (
    <Sheet
      title={t('sendPhotos', { count: photos.length })}
      onClose={async () => (!form.hasUnsavedChanges || (await confirmDiscard())) && onClose()}
      footer={<Button icon="send" label={common('send')} busy={form.isSubmitting} onPress={form.submit} />}
    >
      <Column>
        <ScrollView horizontal contentContainerStyle={styles.strip}>
          {photos.map(({ uri, width, height }) => (
            <Image
              key={uri}
              source={uri}
              accessibilityLabel={common('photo')}
              cachePolicy="memory"
              style={[styles.photo, { width: Math.min(320, (previewHeight * width) / height) }]}
            />
          ))}
        </ScrollView>
        <FormText control={form.control} name="caption" label={t('caption')} onSubmitEditing={form.submit} />
        <Notice tone="danger" text={form.failure} />
      </Column>
    </Sheet>
  );
}

export async function sendPhotos(chatId: string): Promise<void> {
  const photos = await choosePhotos({ limit: photosAtOnce });
  if (photos.length > 0)
    await present((close) => <PhotoSheet chatId={chatId} photos={photos} onClose={() => close()} />);
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  photo: { height: previewHeight, borderRadius: radius.row },
});
