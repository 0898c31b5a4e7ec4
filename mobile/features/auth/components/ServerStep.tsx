import { z } from 'zod';
import { healthRoutes } from '@contract/core/health';
import { createApi } from '@/api/create-api';
import { parseServerUrl } from '@/api/server-url';
import { Button, FormText } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useT } from '../locales';
import { ScanButton } from './ScanButton';
import { WelcomeCard } from './WelcomeCard';

const schema = z.object({ address: z.string().trim().min(1) });

export function ServerStep({ onFound }: { onFound(serverUrl: string): void }) {
  const t = useT();
  const { control, submit, setError, isSubmitting } = useZodForm(
    schema,
    { address: '' },
    async ({ address }): Promise<void> => {
      const serverUrl = parseServerUrl(address, { allowHttp: __DEV__ });
      if (!serverUrl) return setError('address', { message: t('httpsOnly') });
      const health = await createApi(serverUrl)
        .call(healthRoutes.ready)
        .catch(() => undefined);
      if (health?.status === 'ok') onFound(serverUrl);
      else setError('address', { message: t('serverNotFound') });
    },
  );
  return (
    <WelcomeCard title={t('yourServer')} caption={t('yourServerCaption')}>
      <FormText
        control={control}
        name="address"
        label={t('serverAddress')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={t('connect')} busy={isSubmitting} onPress={submit} />
      <ScanButton />
    </WelcomeCard>
  );
}
