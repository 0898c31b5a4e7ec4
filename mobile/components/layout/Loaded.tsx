import type { ReactNode } from 'react';
import { showsError } from '@/lib/hooks/use-route';
import { ErrorState, Skeleton } from '../ui';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** The loading, error and offline states of a query, and then its content. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (showsError(query)) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return query.data === undefined ? <Skeleton /> : children(query.data);
}
