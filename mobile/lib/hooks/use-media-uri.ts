import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { MediaRef } from '@/services/media-cache';
import { useWorkspace } from '../session/use-workspace';

/** A server file's address on this device. One that failed offline is fetched when the connection is back. */
export function useMediaUri(ref: MediaRef | undefined): UseQueryResult<string> {
  const { media } = useWorkspace();
  return useQuery({
    queryKey: [ref?.owner, 'media', ref],
    queryFn: () => media.open(ref!),
    enabled: ref !== undefined,
  });
}
