import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import type { Page } from '@contract/kit/fields';
import type { InputOf, ResponseOf, Route } from '@contract/kit/route';
import type { InputArgument } from '@/api/create-api';
import { mayPass } from '@/api/errors';
import { queryKeyOf, topicOf } from '@/services/server-data';
import { useWorkspace } from '../session/use-workspace';
import { showError } from '../toast';

interface ReadOptions {
  enabled?: boolean;
  /** Keeps the answer on the device, to be read offline and on a cold start. Not for searches. */
  offline?: boolean;
  /** Shows the last answer while the next loads, as a search field should. */
  keepPrevious?: boolean;
  /** Never starts from an earlier answer, as an editor that copies it into a form must not. */
  fresh?: boolean;
}

export function useReadOptions({ enabled, offline, keepPrevious, fresh }: ReadOptions) {
  const { persister } = useWorkspace();
  return {
    enabled,
    ...(offline && { persister }),
    ...(fresh && { gcTime: 0 }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  } as {
    enabled?: boolean;
  };
}

/** Reads a route. It is fetched again after a reconnect, a `data:changed` for its topic, and an action in that topic. */
export function useRouteQuery<R extends Route>(
  route: R,
  input: InputOf<R>,
  options: ReadOptions = {},
): UseQueryResult<ResponseOf<R>> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: queryKeyOf(route, input),
    queryFn: () => api.call(route, ...([input] as InputArgument<R>)),
    ...useReadOptions(options),
  });
}

type ItemOf<R extends Route> = ResponseOf<R> extends Page<infer Item> ? Item : never;

/** What `ListScreen` draws. `data` is `undefined` until the first page is there. */
export interface PagedList<Item> {
  data: Item[] | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
  /** Set while there is a next page. */
  loadMore?(): void;
}

/** Reads a list route page by page. */
export function useRouteList<R extends Route>(
  route: R,
  input: InputOf<R>,
  options: ReadOptions = {},
): PagedList<ItemOf<R>> {
  const { api } = useWorkspace();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...queryKeyOf(route, input), 'pages'],
    initialPageParam: null as string | null,
    async queryFn({ pageParam }) {
      const paged = {
        ...(input as object),
        query: { ...(input as { query?: object }).query, cursor: pageParam ?? undefined },
      };
      return (await api.call(route, ...([paged] as unknown as InputArgument<R>))) as Page<ItemOf<R>>;
    },
    getNextPageParam: (page) => page.nextCursor,
    ...useReadOptions(options),
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  /** While the list is being refreshed, the first call only waits for that. */
  async function loadMore(): Promise<void> {
    const next = await fetchNextPage({ cancelRefetch: false });
    if (!next.error && next.data?.pages.length === data?.pages.length) await fetchNextPage({ cancelRefetch: false });
  }
  return { data: items, error, refetch, loadMore: hasNextPage ? loadMore : undefined };
}

/** Whether to show an error in place of content: old content beats a passing failure, but not a refusal. */
export const showsError = ({ data, error }: { data: unknown; error: unknown }): boolean =>
  Boolean(error) && (data === undefined || !mayPass(error));

type RouteAction<R extends Route> = UseMutationResult<ResponseOf<R>, Error, InputOf<R>> & {
  /** For a button: a second tap while busy does nothing, and a failure shows as a toast. */
  run(input: InputOf<R>, onDone?: (answer: ResponseOf<R>) => void): void;
};

/** Calls a route that changes something, and then refreshes the lists of its topic. A form uses `mutateAsync`. */
export function useRouteAction<R extends Route>(route: R): RouteAction<R> {
  const { api, queries } = useWorkspace();
  const isBusy = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: InputOf<R>) => api.call(route, ...([input] as InputArgument<R>)),
    onSettled: () => void queries.invalidateQueries({ queryKey: [topicOf(route)] }),
  });

  return {
    ...mutation,
    run(input, onDone) {
      if (isBusy.current) return;
      isBusy.current = true;
      void mutation
        .mutateAsync(input)
        .then(onDone, showError)
        .finally(() => (isBusy.current = false));
    },
  };
}
