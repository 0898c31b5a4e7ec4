import { Controller } from 'react-hook-form';
import { templateRoutes } from '@contract/modules/forms/routes';
import { choiceFieldTypes, fieldTypes, templateDraftSchema, type TemplateDraft } from '@contract/modules/forms/schemas';
import { DangerButton, Form, PromptsEditor, useOnlineForm } from '@/components/forms';
import { FormText, SwitchRow } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { useT } from '../locales';
import { blankField } from '../logic/starting-points';
import { ApproversField } from './ApproversField';

/** Without an `id` it creates a template. */
export function TemplateBuilder({ id, draft }: { id?: string; draft: TemplateDraft }) {
  const t = useT();
  const common = useCommonT();
  const create = useRouteAction(templateRoutes.create);
  const update = useRouteAction(templateRoutes.update);
  const remove = useRouteAction(templateRoutes.remove);
  const form = useOnlineForm(templateDraftSchema, draft, async (body, clientId) => {
    await (id ? update.mutateAsync({ params: { id }, body }) : create.mutateAsync({ body: { ...body, clientId } }));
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
          renderExtra={(path) => (
            <Controller
              name={`${path}.required`}
              render={({ field }) => (
                <SwitchRow title={t('mustBeFilled')} value={field.value} onChange={field.onChange} />
              )}
            />
          )}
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
