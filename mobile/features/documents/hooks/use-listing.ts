import { useMemo } from 'react';
import { searchRoutes, type SearchHit } from '@contract/core/search';
import { documentRoutes, type SortOrder, type StoredDocument } from '@contract/modules/documents/documents';
import { createMatcher, foldText } from '@contract/rules/matcher';
import { mayPass } from '@/api/errors';
import { useRouteList, type PagedList } from '@/lib/hooks/use-route';
import { currentLocale } from '@/lib/i18n/format';
import { useIsOffline } from '@/lib/session/use-workspace';
import { useLibrary, useToRead } from './use-library';

export const browserViews = ['all', 'to-read', 'favourites', 'recent', 'offline'] as const;
export type BrowserView = (typeof browserViews)[number];

const comparers: Record<SortOrder, (a: StoredDocument, b: StoredDocument) => number> = {
  name: (a, b) => a.name.localeCompare(b.name, currentLocale()),
  date: (a, b) => b.uploadedAt.localeCompare(a.uploadedAt),
  size: (a, b) => b.sizeBytes - a.sizeBytes,
};

function useDocumentsOnDevice(): StoredDocument[] {
  const entries = useLibrary((state) => state.entries);
  return useMemo(() => Object.values(entries).flatMap(({ document, held }) => (held ? document : [])), [entries]);
}

/** A folder's documents or a shelf. Without the server, the last list is joined by what is on the device. */
export function useDocumentList(folderId: string, view: BrowserView, sort: SortOrder): PagedList<StoredDocument> {
  const shelf = view === 'favourites' || view === 'recent' ? view : undefined;
  const list = useRouteList(
    documentRoutes.list,
    { query: shelf ? { shelf, sort } : { folderId, sort } },
    { offline: true, enabled: view === 'all' || shelf !== undefined },
  );
  const onDevice = useDocumentsOnDevice();
  const toRead = useToRead();
  const isCutOff = useIsOffline() || mayPass(list.error);
  const local = (data: StoredDocument[]) => ({ data, error: null, refetch: list.refetch });

  if (view === 'to-read') return local(toRead);
  if (view === 'offline') return local([...onDevice].sort(comparers[sort]));
  if (view !== 'all' || (list.data && !isCutOff)) return list;
  const here = onDevice.filter((document) => document.folderId === folderId);
  if (here.length === 0) return list;
  const joined = new Map([...(list.data ?? []), ...here].map((document) => [document.id, document]));
  return local([...joined.values()].sort(comparers[sort]));
}

/** The server searches names and text. Offline, the names of the documents on the device are searched here. */
export function useDocumentSearch(q: string): PagedList<SearchHit> {
  const isOffline = useIsOffline();
  const onDevice = useDocumentsOnDevice();
  const hits = useRouteList(
    searchRoutes.search,
    { query: { q, module: 'documents' } },
    { enabled: q !== '' && !isOffline, keepPrevious: true },
  );
  if (!isOffline || q === '') return hits;
  const matches = createMatcher(q);
  const data = onDevice
    .filter(({ name }) => matches(foldText(name)))
    .map(({ id, name, folderPath, mimeType }): SearchHit => ({
      module: 'documents',
      id,
      title: name,
      snippet: folderPath,
      place: { mimeType },
    }));
  return { data, error: null, refetch: hits.refetch };
}
