import { submissionRoutes } from '@contract/modules/forms/routes';
import { decisionSchema, type Decision } from '@contract/modules/forms/schemas';
import { useOnlineForm } from '@/components/forms';
import { Button, ButtonRow, FormText, Notice } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useT } from '../locales';

export function DecisionForm({ id }: { id: string }) {
  const t = useT();
  const decide = useRouteAction(submissionRoutes.decide);
  const form = useOnlineForm(decisionSchema, { status: 'approved', comment: '' }, async (body) => {
    await decide.mutateAsync({ params: { id }, body });
    return { message: t(`notice.${body.status}`) };
  });

  const buttonFor = (status: Decision['status']) => ({
    grow: true,
    busy: form.isSubmitting,
    onPress() {
      form.setValue('status', status);
      form.submit();
    },
  });

  return (
    <>
      <FormText
        control={form.control}
        name="comment"
        label={t('optional', { label: t('comment') })}
        multiline
        style={{ minHeight: 64 }}
      />
      <Notice tone="danger" text={form.failure} />
      <ButtonRow>
        <Button kind="danger" icon="close" label={t('reject')} {...buttonFor('rejected')} />
        <Button icon="checkmark" label={t('approve')} {...buttonFor('approved')} />
      </ButtonRow>
    </>
  );
}
