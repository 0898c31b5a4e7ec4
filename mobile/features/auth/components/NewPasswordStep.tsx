import { passwordChangeSchema } from '@contract/core/accounts';
import { limits } from '@contract/limits';
import { Button, FormText, Notice } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { commonT } from '@/lib/i18n/locales';
import { choosePassword, signOut } from '@/lib/session/session';
import { useT } from '../locales';
import { WelcomeCard } from './WelcomeCard';

const schema = passwordChangeSchema.pick({ newPassword: true });

export function NewPasswordStep() {
  const t = useT();
  const { control, submit, isSubmitting, failure } = useZodForm(schema, { newPassword: '' }, ({ newPassword }) =>
    choosePassword(newPassword),
  );
  return (
    <WelcomeCard title={t('choosePassword')} caption={t('choosePasswordCaption')}>
      <FormText
        control={control}
        name="newPassword"
        label={t('newPassword')}
        hint={commonT('refusal.text-too-short', { min: limits.passwordMinLength })}
        secret
        autoFocus
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <Notice tone="danger" text={failure} />
      <Button label={t('savePassword')} busy={isSubmitting} onPress={submit} />
      <Button kind="text" label={commonT('cancel')} onPress={signOut} />
    </WelcomeCard>
  );
}
