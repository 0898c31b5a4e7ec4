import { useState } from 'react';
import { createMatcher, foldText } from '@contract/rules/matcher';
import type { PagedList } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { DataList } from '../layout';
import { ChoiceRow, SearchPill, Sheet } from '../ui';

interface Props {
  title: string;
  choices: PagedList<{ value: string; label: string; caption?: string }>;
  current: string;
  /** Said when the search finds nothing. */
  noMatch: string;
  onClose(value?: string): void;
}

/** A choice among hundreds, with a search. The current one comes first. */
export function LongChoiceSheet({ title, choices, current, noMatch, onClose }: Props) {
  const t = useCommonT();
  const [typed, setTyped] = useState('');
  const matches = createMatcher(typed);
  const data = choices.data
    ?.filter(({ label, caption = '' }) => matches(foldText(`${label} ${caption}`)))
    .sort((a, b) => Number(b.value === current) - Number(a.value === current));
  return (
    <Sheet tall title={title} onClose={() => onClose()}>
      <SearchPill value={typed} onChange={setTyped} autoFocus />
      <DataList
        list={{ ...choices, data }}
        keyOf={({ value }) => value}
        renderItem={({ value, label, caption }) => (
          <ChoiceRow
            single
            title={label}
            subtitle={caption}
            checked={value === current}
            onPress={() => onClose(value)}
          />
        )}
        empty={{ icon: 'search-outline', title: noMatch, caption: t('checkSpelling') }}
      />
    </Sheet>
  );
}
