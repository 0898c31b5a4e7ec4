import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { newsRoutes, type NewsPost } from '@contract/modules/news/routes';
import { Loaded, ScrollScreen } from '@/components/layout';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { useWorkspace } from '@/lib/session/use-workspace';
import { Comments } from '../components/Comments';
import { PostBody } from '../components/PostBody';
import { useFeed, usePinned } from '../hooks/use-feed';

export function PostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api } = useWorkspace();
  const detail = useRouteQuery(newsRoutes.get, { params: { id } });
  // The feed holds whole posts, so one opens at once, and offline.
  const listed = [...(useFeed().data ?? []), ...(usePinned().data ?? [])].find((post) => post.id === id);

  useEffect(() => {
    // Offline, the notification just stays unread.
    api.call(newsRoutes.markRead, { params: { id } }).catch(() => undefined);
  }, [api, id]);

  return (
    <ScrollScreen title={useModuleTitle('news')}>
      <Loaded<NewsPost> query={{ ...detail, data: detail.data ?? listed }}>
        {(post) => (
          <>
            <PostBody post={post} />
            {post.allowComments && <Comments postId={id} />}
          </>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
