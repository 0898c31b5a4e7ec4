import { useWatch } from 'react-hook-form';
import { documentRoutes, type StoredDocument } from '@contract/modules/documents/documents';
import { FormSheet } from '@/components/forms';
import { FormSwitch, FormText, ListRow } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { formatBytes } from '@/lib/i18n/format';
import { useT } from '../locales';
import type { VersionDetails } from '../logic/uploads';
import { DayField } from './DayField';
import { FileIcon } from './FileIcon';

interface Props {
  document: StoredDocument;
  file: { name: string; mimeType: string; size: number };
  publish(details: VersionDetails): Promise<unknown> | void;
  onClose(): void;
}

/** What goes with a new version, whether its file is uploaded or restored. */
export function VersionSheet({ document, file, publish, onClose }: Props) {
  const t = useT();
  const { version, requiresReading, isExpired, validUntil } = document;
  // Asking again is the default, since a confirmation of the old text proves nothing about the new one.
  const defaults = { note: '', askAgain: requiresReading, validUntil: isExpired ? null : validUntil, dueOn: null };
  const form = useZodForm(documentRoutes.restoreVersion.body, defaults, async (details) => {
    await publish(details);
    onClose();
  });
  const { control } = form;
  const asksAgain = useWatch({ control, name: 'askAgain' });

  return (
    <FormSheet
      title={t('versionOf', { version: version + 1, name: document.name })}
      submitLabel={t('publish')}
      form={form}
      onClose={onClose}
    >
      <ListRow leading={<FileIcon mimeType={file.mimeType} />} title={file.name} subtitle={formatBytes(file.size)} />
      <FormText control={control} name="note" label={t('whatChanged')} multiline />
      <DayField control={control} name="validUntil" label={t('validUntil')} />
      {requiresReading && (
        <FormSwitch control={control} name="askAgain" title={t('askAgain')} subtitle={t('askAgainHint')} />
      )}
      {asksAgain && <DayField control={control} name="dueOn" label={t('dueOn')} />}
    </FormSheet>
  );
}
