import { Controller, useWatch } from 'react-hook-form';
import { documentRoutes, type StoredDocument } from '@contract/modules/documents/documents';
import { FormText, SwitchRow } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useCommonT } from '@/lib/i18n/locales';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { showSuccess } from '@/lib/toast';
import { useT } from '../locales';
import { change, changedFrom } from '../logic/change';
import { DayField } from './DayField';
import { FormAudience } from './FormAudience';
import { FormSheet } from './FormSheet';

export function DocumentSheet({ document, onClose }: { document: StoredDocument; onClose(): void }) {
  const t = useT();
  const common = useCommonT();
  const workspace = useWorkspace();
  const { isAdmin } = useMe().user;
  const { id, name, targetGroupIds, validUntil, alwaysOnDevice, requiresReading, dueOn } = document;
  const before = { name, targetGroupIds, validUntil, alwaysOnDevice, requiresReading, dueOn };
  const form = useZodForm(documentRoutes.update.body, before, async (values) => {
    await change(workspace, documentRoutes.update, { params: { id }, body: changedFrom(before, values) });
    showSuccess(common('saved'));
    onClose();
  });
  const { control } = form;
  const isRequired = useWatch({ control, name: 'requiresReading' });

  const switchFor = (field: 'requiresReading' | 'alwaysOnDevice', title: string, subtitle: string) => (
    <Controller
      control={control}
      name={field}
      render={({ field: { value, onChange } }) => (
        <SwitchRow {...{ title, subtitle, onChange }} value={Boolean(value)} />
      )}
    />
  );

  return (
    <FormSheet title={t('editDocument')} submitLabel={common('save')} form={form} onClose={onClose}>
      <FormText control={control} name="name" label={common('name')} />
      <FormAudience control={control} />
      <DayField control={control} name="validUntil" label={t('validUntil')} hint={t('validUntilHint')} />
      {switchFor('requiresReading', t('requiredReading'), t('requiredReadingHint'))}
      {isRequired && <DayField control={control} name="dueOn" label={t('dueOn')} />}
      {isAdmin && switchFor('alwaysOnDevice', t('alwaysOnDevice'), t('alwaysOnDeviceHint'))}
    </FormSheet>
  );
}
