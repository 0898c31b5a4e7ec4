import { router } from 'expo-router';
import { useState } from 'react';
import { searchRoutes, type SearchHit } from '@contract/core/search';
import type { ModuleId } from '@contract/module-ids';
import { ListScreen } from '@/components/layout';
import { ListRow, MarkedText, SearchPill, Section, Segments } from '@/components/ui';
import { useDebounced } from '@/lib/hooks/use-debounced';
import { useRouteList } from '@/lib/hooks/use-route';
import { i18n } from '@/lib/i18n/define-texts';
import { useCommonT } from '@/lib/i18n/locales';
import { moduleById, modulesFor, moduleTitle } from '@/lib/parts/registry';
import { useMe } from '@/lib/session/use-workspace';
import { useT } from '../locales';

function HitRow({ hit, query }: { hit: SearchHit; query: string }) {
  const { icon, tone, hrefOfHit } = moduleById(hit.module)!;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={<MarkedText text={hit.title} query={query} />}
      subtitle={hit.snippet && <MarkedText text={hit.snippet} query={query} />}
      onPress={() => router.push(hrefOfHit!(hit))}
    />
  );
}

export function SearchScreen() {
  const t = useT();
  const common = useCommonT();
  const me = useMe();
  const [typed, setTyped] = useState('');
  const [scope, setScope] = useState<ModuleId | 'all'>('all');
  const q = useDebounced(typed.trim());
  const kinds = modulesFor(me.modules).filter((module) => module.hrefOfHit);
  const titleOf = (id: ModuleId) => moduleTitle(moduleById(id)!, me.moduleViews, i18n.language);

  const isMixed = scope === 'all';
  const hits = useRouteList(
    searchRoutes.search,
    { query: { q, module: isMixed ? undefined : scope } },
    { enabled: q !== '', keepPrevious: true },
  );
  const rows =
    hits.data &&
    kinds.flatMap(({ id }): (SearchHit | ModuleId)[] => {
      const ofKind = hits.data!.filter((hit) => hit.module === id);
      return ofKind.length > 0 ? [id, ...ofKind] : [];
    });

  return (
    <ListScreen
      title={common('search')}
      // More of one kind is under its filter: loading on would push rows in above the reader.
      list={
        q === ''
          ? { ...hits, data: [], error: null, loadMore: undefined }
          : { ...hits, data: rows, loadMore: isMixed ? undefined : hits.loadMore }
      }
      header={
        <>
          <SearchPill autoFocus value={typed} onChange={setTyped} />
          {q !== '' && kinds.length > 1 && (
            <Segments
              loose
              value={scope}
              onChange={setScope}
              choices={[
                { value: 'all', label: t('all') },
                ...kinds.map(({ id }) => ({ value: id, label: titleOf(id) })),
              ]}
            />
          )}
        </>
      }
      empty={
        q === ''
          ? { icon: 'search-outline', title: t('start'), caption: kinds.map(({ id }) => titleOf(id)).join(' · ') }
          : { icon: 'search-outline', title: t('nothingFound'), caption: common('checkSpelling') }
      }
      keyOf={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={(row) =>
        typeof row === 'string' ? <Section title={titleOf(row)} /> : <HitRow hit={row} query={q} />
      }
    />
  );
}
