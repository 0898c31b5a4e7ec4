import { useState } from 'react';
import { createMatcher, foldText } from '@contract/rules/matcher';
import { DataList } from '@/components/layout';
import { ChoiceRow, PickerField, SearchPill, Sheet } from '@/components/ui';
import type { Choice } from '@/components/ui/Segments';
import { commonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { t } from '../locales';

interface Props {
  label: string;
  choices: Choice<string>[];
  value: string;
}

function ChoiceSheet({ label, choices, value, onClose }: Props & { onClose(value?: string): void }) {
  const [typed, setTyped] = useState('');
  const matches = createMatcher(typed);
  return (
    <Sheet tall title={label} onClose={() => onClose()}>
      <SearchPill value={typed} onChange={setTyped} autoFocus />
      <DataList
        list={{
          data: choices.filter((choice) => matches(foldText(choice.label))),
          error: null,
          refetch: async () => {},
        }}
        keyOf={(choice) => choice.value}
        renderItem={(choice) => (
          <ChoiceRow
            single
            title={choice.label}
            checked={choice.value === value}
            onPress={() => onClose(choice.value)}
          />
        )}
        empty={{ icon: 'search-outline', title: t('noMatch'), caption: commonT('checkSpelling') }}
      />
    </Sheet>
  );
}

/** A choice among hundreds, with a search. */
export function LongSelect({ hint, onChange, ...choice }: Props & { hint: string; onChange(value: string): void }) {
  async function choose() {
    const chosen = await present<string>((close) => <ChoiceSheet {...choice} onClose={close} />);
    if (chosen) onChange(chosen);
  }
  const text = choice.choices.find(({ value }) => value === choice.value)?.label;
  return (
    <PickerField
      label={choice.label}
      hint={hint}
      value={text ?? choice.value}
      placeholder={commonT('choose')}
      onPress={choose}
    />
  );
}
