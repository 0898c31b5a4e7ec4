import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useReadOptions } from '@/lib/hooks/use-route';
import { useWorkspace } from '@/lib/session/use-workspace';
import { fetchDirectory, type DirectoryCopy } from '../logic/colleagues';

const queryKey = ['directory', 'copy'];

export function useDirectory(): UseQueryResult<DirectoryCopy> {
  const { api, queries } = useWorkspace();
  return useQuery({
    queryKey,
    queryFn: () =>
      fetchDirectory(api, queries.getQueryData(queryKey), (beginning) => queries.setQueryData(queryKey, beginning)),
    structuralSharing: false,
    ...useReadOptions({ offline: true }),
  });
}
