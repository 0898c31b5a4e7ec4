import { useIsMutating } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { submissionRoutes, templateRoutes } from '@contract/modules/forms/routes';
import type { Template } from '@contract/modules/forms/schemas';
import { valuesSchemaOf } from '@contract/modules/forms/values';
import { Form, useOnlineForm } from '@/components/forms';
import { Loaded, ScrollScreen } from '@/components/layout';
import { Notice } from '@/components/ui';
import { useRouteAction, useRouteQuery } from '@/lib/hooks/use-route';
import { FieldInput, photoUpload } from '../components/FieldInput';
import { useT } from '../locales';
import { readAlike } from '../logic/format-value';

function FillInForm({ template: { id: templateId, fields, canSubmit } }: { template: Template }) {
  const t = useT();
  const submit = useRouteAction(submissionRoutes.submit);
  const isUploading = useIsMutating({ mutationKey: photoUpload }) > 0;
  const form = useOnlineForm(valuesSchemaOf(fields), {}, async (meant, { clientId, mayBeStored }) => {
    // As typed: the server reads them by the same rules.
    const typed: Record<string, unknown> = form.getValues();
    const values = Object.fromEntries(fields.map(({ id }) => [id, typed[id]]));
    const { id, values: stored } = await submit.mutateAsync({ body: { templateId, clientId, values } });
    const isEarlierTry = mayBeStored && !fields.every((field) => readAlike(field, stored[field.id], meant[field.id]));
    const href = `/forms/submissions/${id}${isEarlierTry ? '?earlierTry=1' : ''}`;
    return { message: t('sentForApproval'), leave: () => router.replace(href) };
  });
  return (
    <Form form={form} submitLabel={t('submit')} disabled={isUploading}>
      <Notice tone="warning" text={canSubmit ? undefined : t('refusal.nobody-to-decide')} />
      {fields.map((field) => (
        <FieldInput key={field.id} field={field} fields={fields} />
      ))}
    </Form>
  );
}

export function FillInScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRouteQuery(templateRoutes.get, { params: { id } }, { fresh: true });
  return (
    <ScrollScreen title={query.data?.title ?? t('form')}>
      <Loaded query={query}>{(template) => <FillInForm template={template} />}</Loaded>
    </ScrollScreen>
  );
}
