import { newsRoutes } from '@contract/modules/news/routes';
import { useRouteList } from '@/lib/hooks/use-route';

export const useFeed = () => useRouteList(newsRoutes.feed, { query: { limit: 20 } }, { offline: true });

export const usePinned = () =>
  useRouteList(newsRoutes.feed, { query: { only: 'pinned', limit: 20 } }, { offline: true });
