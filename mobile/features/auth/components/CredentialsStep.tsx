import { signInSchema } from '@contract/core/accounts';
import type { Refusal } from '@contract/kit/refusal';
import { Button, Dialog, FormText, Notice } from '@/components/ui';
import type { Credentials } from '@/lib/access-link';
import { useDeviceSettings } from '@/lib/device-settings';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { errorText } from '@/lib/i18n/error-text';
import { commonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { signIn } from '@/lib/session/session';
import { useT } from '../locales';
import { setLetter } from '../logic/letter';
import { ScanButton } from './ScanButton';
import { WelcomeCard } from './WelcomeCard';

interface Props {
  /** From an access letter. */
  filledIn?: Credentials;
  /** Why the last session ended. */
  reason?: Refusal;
  /** Where the build has no server of its own: the one in use, and how to change it. */
  server?: { url: string; onChange(): void };
}

const typedAsIs = {
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function CredentialsStep({ filledIn, reason, server }: Props) {
  const t = useT();
  const { companyCode } = useDeviceSettings();
  const { control, submit, setFocus, isSubmitting, failure } = useZodForm(
    signInSchema,
    filledIn ?? { companyCode, username: '', password: '' },
    (credentials) => signIn(credentials).then(() => setLetter()),
  );

  const explainForgotten = () =>
    present((close) => (
      <Dialog
        icon="key-outline"
        title={t('forgotPassword')}
        message={t('askAnAdmin')}
        confirmLabel={commonT('close')}
        onClose={() => close()}
      />
    ));

  return (
    <WelcomeCard title={t('welcome')} caption={t(filledIn ? 'filledInCaption' : 'welcomeCaption')}>
      <FormText
        control={control}
        name="companyCode"
        label={t('companyCode')}
        {...typedAsIs}
        onSubmitEditing={() => setFocus('username')}
      />
      <FormText
        control={control}
        name="username"
        label={t('username')}
        autoComplete="username"
        {...typedAsIs}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormText
        control={control}
        name="password"
        label={t('password')}
        secret
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Notice tone={failure ? 'danger' : 'accent'} text={failure ?? (reason && errorText(reason))} />
      <Button label={t('signIn')} busy={isSubmitting} onPress={submit} />
      <ScanButton />
      <Button kind="text" label={t('forgotPassword')} onPress={explainForgotten} />
      {server && (
        <Button kind="outline" icon="server-outline" label={new URL(server.url).host} onPress={server.onChange} />
      )}
    </WelcomeCard>
  );
}
