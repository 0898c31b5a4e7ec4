import { router } from 'expo-router';
import { ActionTile } from '@/components/ui';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { useToRead } from '../hooks/use-library';
import { useT } from '../locales';

export function DocumentTiles() {
  const t = useT();
  const title = useModuleTitle('documents');
  const [first, ...others] = useToRead();
  if (!first)
    return (
      <ActionTile
        icon="folder-open-outline"
        tone="gold"
        title={title}
        caption={t('alwaysToHand')}
        onPress={() => router.navigate('/documents')}
      />
    );
  const count = others.length + 1;
  return (
    <ActionTile
      icon="eye-outline"
      tone="warning"
      title={t('requiredReading')}
      caption={count === 1 ? first.name : t('documentCount', { count })}
      badge={count}
      onPress={() => router.navigate(count === 1 ? `/documents/${first.id}` : '/documents?view=to-read')}
    />
  );
}
