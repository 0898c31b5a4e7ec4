import { Button, confirm, ListRow, RowGroup, Section } from '@/components/ui';
import { formatBytes } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { useLibrary } from '../hooks/use-library';
import { useT } from '../locales';
import { createLibrary } from '../logic/library';

export function StorageSection() {
  const t = useT();
  const clearLabel = useCommonT()('clear');
  const library = useWorkspace().instance(createLibrary);
  const files = Object.values(useLibrary(({ entries }) => entries)).flatMap(({ held }) => held ?? []);
  const bytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

  async function clear() {
    const question = { title: t('clearTitle'), message: t('clearMessage'), confirmLabel: clearLabel };
    if (await confirm({ ...question, icon: 'trash-outline', danger: true })) await library.clear();
  }

  return (
    <Section title={useModuleTitle('documents')}>
      <RowGroup>
        <ListRow
          icon="phone-portrait-outline"
          tone="gold"
          title={t('spaceUsed')}
          subtitle={`${formatBytes(bytes)} · ${t('documentCount', { count: files.length })}`}
          accessory={
            <Button
              kind="text"
              label={clearLabel}
              disabled={files.length === 0}
              onPress={() => clear().catch(showError)}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}
