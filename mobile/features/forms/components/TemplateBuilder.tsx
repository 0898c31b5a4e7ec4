import { templateRoutes } from '@contract/modules/forms/routes';
import { choiceFieldTypes, fieldTypes, templateDraftSchema, type TemplateDraft } from '@contract/modules/forms/schemas';
import { DangerButton, Form, PromptsEditor, useOnlineForm, useSaveRecord } from '@/components/forms';
import { FormSwitch, FormText } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { useT } from '../locales';
import { blankField } from '../logic/starting-points';
import { ApproversField } from './ApproversField';

/** Without an `id` it creates a template. */
export function TemplateBuilder({ id, draft }: { id?: string; draft: TemplateDraft }) {
  const t = useT();
  const common = useCommonT();
  const save = useSaveRecord(templateRoutes, id);
  const remove = useRouteAction(templateRoutes.remove);
  const form = useOnlineForm(templateDraftSchema, draft, async (body, attempt) => {
    await save(body, attempt);
    return { message: common('saved') };
  });

  return (
    <>
      <Form form={form} submitLabel={common('save')}>
        <FormText control={form.control} name="title" label={common('title')} />
        <ApproversField />
        <PromptsEditor
          name="fields"
          blank={blankField}
          types={fieldTypes.map((value) => ({ value, label: t(`type.${value}`) }))}
          choiceTypes={choiceFieldTypes}
          addLabel={t('addField')}
          labelOf={(number) => t('field', { number })}
          renderExtra={(path) => <FormSwitch name={`${path}.required`} title={t('mustBeFilled')} />}
        />
      </Form>
      {id && (
        <DangerButton
          label={common('delete')}
          warning={t('deleteWarning')}
          busy={remove.isPending}
          onConfirm={() => remove.run({ params: { id } }, () => form.finish({ message: t('deleted') }))}
        />
      )}
    </>
  );
}
