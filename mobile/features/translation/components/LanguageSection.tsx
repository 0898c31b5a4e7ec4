import { RowGroup, Section } from '@/components/ui';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { LanguageRow } from './LanguageRow';

export function LanguageSection() {
  return (
    <Section title={useModuleTitle('translation')}>
      <RowGroup>
        <LanguageRow />
      </RowGroup>
    </Section>
  );
}
