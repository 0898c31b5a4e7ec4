import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { v5 } from 'uuid';
import { Refusal } from '@contract/kit/refusal';
import type { Route } from '@contract/kit/route';
import { mayPass } from '@/api/errors';
import type { Connection } from './connection';
import type { PersonStorage } from './storage/person-storage';

/** What `data:changed` names to refresh a route: its module, or for the core the first word of its path. */
export const topicOf = (route: Route): string => route.module ?? route.path.replace('/admin', '').split('/')[1]!;

export const queryKeyOf = (route: Route, input: unknown = {}): QueryKey => [topicOf(route), route.path, input];

const keyPrefix = 'query';
const pagesOnDevice = 10;

/** A list's file is rewritten with each page, so only its beginning is kept. */
function keptOf(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, pagesOnDevice), pageParams: pageParams.slice(0, pagesOnDevice) }
    : data;
}

/** react-query lets a first load that is under way answer an invalidation, though it may have read before the change. */
function repeatOutdatedFetches(queries: QueryClient): void {
  const outdated = new WeakSet<object>();
  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (action.type === 'invalidate' && query.state.fetchStatus === 'fetching') outdated.add(query);
    if (action.type === 'fetch') outdated.delete(query);
    if (action.type === 'success' && !action.manual && outdated.delete(query))
      setTimeout(() => void queries.invalidateQueries({ queryKey: query.queryKey, exact: true }));
  });
}

/** The query cache of one session. Queries that use `persister` are also kept on the device, each in a file. */
export function createServerData(storage: PersonStorage, connection: Connection) {
  const { files } = storage;
  const onDisk = new WeakMap<object, unknown>();
  /** Fetches are numbered as they begin. */
  const lastFetches = new WeakMap<object, number>();
  let fetchCount = 0;

  function pathOf(storageKey: string): string {
    const [topic] = JSON.parse(storageKey.slice(keyPrefix.length + 1)) as [string];
    return `${storage.folderOf('data', topic)}queries/${v5(storageKey, v5.URL)}`;
  }

  const stored = experimental_createQueryPersister({
    prefix: keyPrefix,
    maxAge: Infinity,
    serialize: ({ state, ...rest }) => JSON.stringify({ ...rest, state: { ...state, data: keptOf(state.data) } }),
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
  repeatOutdatedFetches(queries);

  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (action.type === 'fetch' && !action.meta?.fetchMore) lastFetches.set(query, ++fetchCount);
    if (!query.options.persister) return;
    if (action.type === 'success' && query.state.data !== onDisk.get(query)) {
      onDisk.set(query, query.state.data);
      void stored.persistQuery(query);
    }
    // What the person may no longer see leaves the device.
    if (action.type === 'error' && action.error instanceof Refusal && !mayPass(action.error)) {
      onDisk.delete(query);
      void files.remove(pathOf(`${keyPrefix}-${query.queryHash}`));
    }
  });

  /** Answers from the device first. The server is asked once the socket can tell of later changes, or has failed. */
  const persister: typeof stored.persisterFn = async (queryFn, context, query) => {
    const restored = query.state.data === undefined ? await stored.retrieveQuery<never>(query.queryHash) : undefined;
    if (restored === undefined) return queryFn(context);
    onDisk.set(query, restored);
    const refetch = () => queries.refetchQueries({ queryKey: query.queryKey, exact: true });
    setTimeout(() => void connection.firstAttempt.then(refetch));
    return restored;
  };

  /** Call it when changes may have been missed. Its result outdates all that has not been asked for since. */
  function noteGap(): () => void {
    const countAtGap = fetchCount;
    return () => void queries.invalidateQueries({ predicate: (query) => (lastFetches.get(query) ?? 0) <= countAtGap });
  }

  return { queries, persister, noteGap };
}
