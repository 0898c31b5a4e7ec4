import { setStringAsync } from 'expo-clipboard';
import { useStore } from 'zustand';
import { ListRow, RowGroup, Section, showActions } from '@/components/ui';
import { commonT } from '@/lib/i18n/locales';
import { moduleById } from '@/lib/parts/registry';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { showSuccess } from '@/lib/toast';
import { useT } from '../locales';

/** What was queued for a module that is now off. Its own screens are gone, and it must not just vanish. */
export function NotSent() {
  const t = useT();
  const { outbox } = useWorkspace();
  const { modules } = useMe();
  const stranded = useStore(outbox.items).filter((item) => !modules.includes(item.module));
  if (stranded.length === 0) return null;

  return (
    <Section title={t('notSent')}>
      <RowGroup>
        {stranded.map(({ id, module: moduleId, kind, payload }) => {
          const module = moduleById(moduleId)!;
          const text = module.outboxKinds!.find((candidate) => candidate.kind === kind)!.describe(payload);
          const offerActions = () =>
            showActions(t('notSent'), [
              {
                icon: 'copy-outline',
                label: commonT('copy'),
                onPress: () => setStringAsync(text).then(() => showSuccess(commonT('copied'))),
              },
              { icon: 'trash-outline', label: commonT('discard'), danger: true, onPress: () => outbox.discard(id) },
            ]);
          return (
            <ListRow
              key={id}
              icon={module.icon}
              tone="warning"
              title={text}
              subtitle={t('notSentBecause', { module: module.title() })}
              onPress={offerActions}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
