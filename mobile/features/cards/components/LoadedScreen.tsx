import type { ComponentProps, ReactNode } from 'react';
import { Loaded, ScrollScreen } from '@/components/layout';
import { showsError } from '@/lib/hooks/use-route';

/** For a screen whose header depends on its data: stands in for it while that is loading or has failed. */
export function LoadedScreen<Data>({
  title,
  query,
  children,
}: ComponentProps<typeof Loaded<Data>> & { title: string }): ReactNode {
  if (query.data !== undefined && !showsError(query)) return children(query.data);
  return (
    <ScrollScreen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </ScrollScreen>
  );
}
