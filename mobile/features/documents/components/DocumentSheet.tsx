import { useWatch } from 'react-hook-form';
import { documentRoutes, type StoredDocument } from '@contract/modules/documents/documents';
import { FormSheet } from '@/components/forms';
import { FormSwitch, FormText } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useCommonT } from '@/lib/i18n/locales';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { showSuccess } from '@/lib/toast';
import { useT } from '../locales';
import { change, changedFrom } from '../logic/change';
import { DayField } from './DayField';
import { FormAudience } from './FormAudience';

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

  return (
    <FormSheet title={t('editDocument')} submitLabel={common('save')} form={form} onClose={onClose}>
      <FormText control={control} name="name" label={common('name')} />
      <FormAudience control={control} />
      <DayField control={control} name="validUntil" label={t('validUntil')} hint={t('validUntilHint')} />
      <FormSwitch
        control={control}
        name="requiresReading"
        title={t('requiredReading')}
        subtitle={t('requiredReadingHint')}
      />
      {isRequired && <DayField control={control} name="dueOn" label={t('dueOn')} />}
      {isAdmin && (
        <FormSwitch
          control={control}
          name="alwaysOnDevice"
          title={t('alwaysOnDevice')}
          subtitle={t('alwaysOnDeviceHint')}
        />
      )}
    </FormSheet>
  );
}
