import { accountRoutes, passwordChangeSchema } from '@contract/core/accounts';
import { limits } from '@contract/limits';
import { Dialog, FormText, Notice } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showSuccess } from '@/lib/toast';
import { useT } from '../locales';

export function PasswordDialog({ onClose }: { onClose(): void }) {
  const t = useT();
  const common = useCommonT();
  const { api } = useWorkspace();
  const { control, submit, isSubmitting, failure } = useZodForm(
    passwordChangeSchema,
    { currentPassword: '', newPassword: '' },
    async (body) => {
      await api.call(accountRoutes.changePassword, { body });
      showSuccess(t('passwordChanged'));
      onClose();
    },
  );
  return (
    <Dialog
      title={t('changePassword')}
      message={t('changePasswordMessage')}
      confirmLabel={common('save')}
      busy={isSubmitting}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="currentPassword"
        label={t('currentPassword')}
        secret
        autoComplete="current-password"
      />
      <FormText
        control={control}
        name="newPassword"
        label={t('newPassword')}
        hint={common('refusal.text-too-short', { min: limits.passwordMinLength })}
        secret
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <Notice tone="danger" text={failure} />
    </Dialog>
  );
}
