import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { newsLimits } from '@contract/modules/news/limits';
import type { NewsAttachment } from '@contract/modules/news/routes';
import { choosePhotos } from '@/components/media/choose-photos';
import { MediaImage } from '@/components/media/MediaImage';
import { Button, ButtonRow, IconButton, ListRow, RowGroup, Section } from '@/components/ui';
import { formatBytes } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { pickFiles } from '@/services/files/pick-files';
import { radius } from '@/theme';
import { useT } from '../locales';

export interface PostFile extends NewsAttachment {
  role: 'image' | 'attachment';
}

export const postUpload = ['news', 'upload'];

interface Props {
  files: PostFile[];
  onChange(update: (files: PostFile[]) => PostFile[]): void;
}

/** A post's pictures and attachments. Each is uploaded as it is chosen. */
export function PostFiles({ files, onChange }: Props) {
  const t = useT();
  const common = useCommonT();
  const { media } = useWorkspace();
  const roomFor = (role: PostFile['role']) =>
    newsLimits[`${role}s`] - files.filter((file) => file.role === role).length;

  const upload = useMutation({
    mutationKey: postUpload,
    async mutationFn(role: PostFile['role']) {
      const chosen =
        role === 'image' ? await choosePhotos({ limit: roomFor(role) }) : await pickFiles({ multiple: true });
      for (const file of chosen) {
        const key = await media.upload(file);
        onChange((before) => [
          ...before,
          { role, key, name: file.name, mimeType: file.mimeType, sizeBytes: file.size },
        ]);
      }
    },
    onError: showError,
  });

  const addButton = (role: PostFile['role']) => ({
    kind: 'tinted' as const,
    grow: true,
    disabled: roomFor(role) <= 0,
    busy: upload.isPending && upload.variables === role,
    onPress: () => upload.mutate(role),
  });

  return (
    <Section title={t('files')}>
      {files.length > 0 && (
        <RowGroup>
          {files.map(({ key, role, name, sizeBytes }) => (
            <ListRow
              key={key}
              icon="attach"
              leading={
                role === 'image' ? (
                  <MediaImage media={{ key, owner: 'news', size: 'thumbnail' }} style={styles.thumbnail} />
                ) : undefined
              }
              title={role === 'image' ? common('photo') : name}
              subtitle={role === 'attachment' && formatBytes(sizeBytes)}
              accessory={
                <IconButton
                  icon="close"
                  ink="secondary"
                  label={common('remove')}
                  onPress={() => onChange((before) => before.filter((file) => file.key !== key))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <ButtonRow>
        <Button icon="image-outline" label={common('photo')} {...addButton('image')} />
        <Button icon="attach" label={t('attachment')} {...addButton('attachment')} />
      </ButtonRow>
    </Section>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 40, height: 40, borderRadius: radius.tile } });
