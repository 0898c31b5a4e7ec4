import { OfflineError } from '@/api/errors';
import { errorText } from '@/lib/i18n/error-text';
import { useCommonT } from '@/lib/i18n/locales';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const t = useCommonT();
  const retry = <Button kind="tinted" label={t('retry')} onPress={onRetry} />;
  return error instanceof OfflineError ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('needsConnection')}
      caption={t('loadsWhenBack')}
      action={retry}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadFailed')}
      caption={errorText(error)}
      action={retry}
    />
  );
}
