import { moduleLabelsSchema, moduleRoutes } from '@contract/core/modules';
import { FormSheet } from '@/components/forms';
import { FormText, Text } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { i18n } from '@/lib/i18n/define-texts';
import { languageChoices } from '@/lib/i18n/languages';
import { commonT } from '@/lib/i18n/locales';
import type { ShownModule } from '../hooks/use-modules';
import { useT } from '../locales';

export function RenameSheet({
  module: { id, labels, declaration },
  onClose,
}: {
  module: ShownModule;
  onClose(): void;
}) {
  const t = useT();
  const { mutateAsync } = useRouteAction(moduleRoutes.update);
  const form = useZodForm(
    moduleLabelsSchema,
    Object.fromEntries(languageChoices.map(({ value }) => [value, labels[value] ?? ''])),
    (names) => mutateAsync({ params: { id }, body: { labels: names } }).then(onClose),
  );
  return (
    <FormSheet title={t('rename')} submitLabel={commonT('save')} form={form} onClose={onClose}>
      <Text ink="secondary">{t('renameHint')}</Text>
      {languageChoices.map(({ value, label }) => (
        <FormText
          key={value}
          control={form.control}
          name={value}
          label={label}
          placeholder={value === i18n.language ? declaration.title() : undefined}
          onSubmitEditing={form.submit}
        />
      ))}
    </FormSheet>
  );
}
