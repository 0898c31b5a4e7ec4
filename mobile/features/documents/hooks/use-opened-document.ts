import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { documentRoutes } from '@contract/modules/documents/documents';
import { mayPass, OfflineError } from '@/api/errors';
import { showsError, useRouteQuery } from '@/lib/hooks/use-route';
import { useIsOffline, useWorkspace } from '@/lib/session/use-workspace';
import { createLibrary } from '../logic/library';
import { useLibrary } from './use-library';

/** A document's record. What the device knows shows at once, without waiting for a server that may be gone. */
export function useDocument(id: string) {
  const fetched = useRouteQuery(documentRoutes.get, { params: { id } });
  const stored = useLibrary(({ entries }) => entries[id]?.document);
  const isOffline = useIsOffline();
  const isStoredNewer = !fetched.data || (stored && (mayPass(fetched.error) || stored.version > fetched.data.version));
  const data = isStoredNewer ? stored : fetched.data;
  const query = { data, error: fetched.error ?? (isOffline ? new OfflineError() : null), refetch: fetched.refetch };
  return { ...query, data: showsError(query) ? undefined : data };
}

/** A document with its file. Showing the file counts as opening it. */
export function useOpenedDocument(id: string) {
  const workspace = useWorkspace();
  const record = useDocument(id);
  const document = record.data;
  const [progress, onProgress] = useState(0);
  const isOffline = useIsOffline();
  const isBehind = useLibrary(({ entries }) => entries[id]?.held?.version !== document?.version);

  // Outside the module's topic, since a file never changes. A change of connection matters only while it is missing.
  const file = useQuery({
    queryKey: ['document-file', id, document?.version, isOffline && isBehind],
    queryFn: () => workspace.instance(createLibrary).open(document!, { isOffline, onProgress }),
    enabled: document !== undefined,
    gcTime: 0,
  });

  const version = file.data?.document.version;
  useEffect(() => {
    if (version && !isOffline)
      workspace.api.call(documentRoutes.markOpened, { params: { id }, body: { version } }).catch(() => undefined);
  }, [workspace, id, version, isOffline]);

  return { record, file, progress };
}
