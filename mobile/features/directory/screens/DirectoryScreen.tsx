import { router } from 'expo-router';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { ListScreen } from '@/components/layout';
import { Avatar } from '@/components/people/Avatar';
import { jobOf } from '@/components/people/PersonRow';
import { ListRow, MarkedText, SearchPill, Section } from '@/components/ui';
import { formatPhone } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { useDirectory } from '../hooks/use-directory';
import { useT } from '../locales';
import { sectionsOf, type Colleague } from '../logic/colleagues';

const ColleagueRow = memo(function ColleagueRow({ colleague, query }: { colleague: Colleague; query: string }) {
  const detail = colleague.workPhone && /\d/.test(query) ? formatPhone(colleague.workPhone) : jobOf(colleague);
  return (
    <ListRow
      leading={<Avatar of={colleague} />}
      title={<MarkedText text={colleague.displayName} query={query} />}
      subtitle={detail && <MarkedText text={detail} query={query} />}
      trailing={null}
      onPress={() => router.push(`/directory/${colleague.id}`)}
    />
  );
});

export function DirectoryScreen() {
  const t = useT();
  const common = useCommonT();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const { data, error, refetch } = useDirectory();
  // A search waits for the whole directory, or it would miss people.
  const colleagues = query && !data?.version ? undefined : data?.colleagues;
  const rows = useMemo(() => colleagues && sectionsOf(colleagues, query), [colleagues, query]);

  return (
    <ListScreen
      title={useModuleTitle('directory')}
      list={{ data: rows, error, refetch }}
      header={<SearchPill value={typed} onChange={setTyped} label={t('searchHint')} />}
      empty={{ icon: 'people-outline', title: common('nobodyFound'), caption: common('checkSpelling') }}
      keyOf={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={(row) =>
        typeof row === 'string' ? <Section title={row} /> : <ColleagueRow colleague={row} query={query} />
      }
    />
  );
}
