import { router } from 'expo-router';
import { ScrollScreen } from '@/components/layout';
import { ListRow, RowGroup, Section } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import type { AppPart } from '@/lib/parts/app-part';
import { allParts } from '@/lib/parts/registry';
import { useT } from '../locales';

function Entries({ title, parts }: { title: string; parts: AppPart[] }) {
  return (
    <Section title={title}>
      <RowGroup>
        {parts
          .flatMap((part) => part.adminEntries ?? [])
          .map((entry) => (
            <ListRow
              key={entry.href}
              icon={entry.icon}
              tone={entry.tone}
              title={entry.title()}
              subtitle={entry.description()}
              onPress={() => router.push(entry.href)}
            />
          ))}
      </RowGroup>
    </Section>
  );
}

/** Modules that are off are listed too, so that their content can be prepared. */
export function AdminScreen() {
  const t = useT();
  const common = useCommonT();
  return (
    <ScrollScreen title={common('admin')}>
      <Entries title={t('company')} parts={allParts().filter(({ id }) => id === null)} />
      <Entries title={t('content')} parts={allParts().filter(({ id }) => id !== null)} />
    </ScrollScreen>
  );
}
