import { useEffect } from 'react';
import type { PagedList } from './use-route';

/** Keeps loading a list until it is whole. */
export function useAllPages<Item>(list: PagedList<Item>): PagedList<Item> {
  const { loadMore, error } = list;
  useEffect(() => {
    if (!error) loadMore?.();
  }, [loadMore, error]);
  return list;
}
