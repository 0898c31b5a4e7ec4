import { z } from 'zod';
import { audienceSchema } from '@contract/kit/fields';
import type { LocalFile } from '@/api/local-file';
import { FormSheet } from '@/components/forms';
import { Column, ListRow, Text } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { formatBytes } from '@/lib/i18n/format';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { createUploads } from '../logic/uploads';
import { FileIcon } from './FileIcon';
import { FormAudience } from './FormAudience';

const filesShown = 4;
const schema = z.object({ targetGroupIds: audienceSchema });

/** The audience is asked for first, so that a file for a few is not public for a moment. */
export function UploadSheet({ files, folderId, onClose }: { files: LocalFile[]; folderId: string; onClose(): void }) {
  const t = useT();
  const uploads = useWorkspace().instance(createUploads);
  const form = useZodForm(schema, { targetGroupIds: [] }, async ({ targetGroupIds }) => {
    uploads.add(files, { folderId, targetGroupIds });
    onClose();
  });
  return (
    <FormSheet
      title={t('uploadCount', { count: files.length })}
      submitLabel={t('upload')}
      form={form}
      onClose={onClose}
    >
      <Column gap="none">
        {files.slice(0, filesShown).map(({ uri, name, mimeType, size }) => (
          <ListRow key={uri} leading={<FileIcon mimeType={mimeType} />} title={name} subtitle={formatBytes(size)} />
        ))}
        {files.length > filesShown && <Text ink="secondary">{t('andMore', { count: files.length - filesShown })}</Text>}
      </Column>
      <FormAudience control={form.control} />
    </FormSheet>
  );
}
