import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { v5 } from 'uuid';
import { Refusal } from '@contract/kit/refusal';
import type { Route } from '@contract/kit/route';
import { mayPass } from '@/api/errors';
import type { PersonStorage } from './storage/person-storage';

/** What `data:changed` names to refresh a route: its module, or for the core the first word of its path. */
export const topicOf = (route: Route): string => route.module ?? route.path.replace('/admin', '').split('/')[1]!;

export const queryKeyOf = (route: Route, input: unknown = {}): QueryKey => [topicOf(route), route.path, input];

const keyPrefix = 'query';

/** The query cache of one session. Queries that use `persister` are also kept on the device, each in a file. */
export function createServerData(storage: PersonStorage) {
  const { files } = storage;

  function pathOf(storageKey: string): string {
    const [topic] = JSON.parse(storageKey.slice(keyPrefix.length + 1)) as [string];
    return `${storage.folderOf('data', topic)}queries/${v5(storageKey, v5.URL)}`;
  }

  const { persisterFn, persistQuery } = experimental_createQueryPersister({
    prefix: keyPrefix,
    maxAge: Infinity,
    refetchOnRestore: false,
    storage: {
      getItem: (key) => files.readText(pathOf(key)),
      setItem: (key, value) => files.write(pathOf(key), value),
      removeItem: (key) => files.remove(pathOf(key)),
    },
  });

  // The socket says when to fetch again, and a request that cannot be answered should fail at once.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 30_000, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });

  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || !event.query.options.persister) return;
    const { action, query } = event;
    if (action.type === 'success' && action.manual) void persistQuery(query);
    // What the person may no longer see leaves the device.
    if (action.type === 'error' && action.error instanceof Refusal && !mayPass(action.error))
      void files.remove(pathOf(`${keyPrefix}-${query.queryHash}`));
  });

  // The library's own refetch after a restore leaves a failure unhandled, and offline it always fails.
  const persister: typeof persisterFn = async (queryFn, context, query) => {
    let isRestored = true;
    const fetchAnew: typeof queryFn = (fetchContext) => {
      isRestored = false;
      return queryFn(fetchContext);
    };
    const data = await persisterFn(fetchAnew, context, query);
    if (isRestored) setTimeout(() => void queries.refetchQueries({ queryKey: query.queryKey, exact: true }));
    return data;
  };

  return { queries, persister };
}
