import { useLocalSearchParams } from 'expo-router';
import { newsAdminRoutes } from '@contract/modules/news/routes';
import { Loaded, ScrollScreen } from '@/components/layout';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { PostEditor } from '../components/PostEditor';
import { useT } from '../locales';

export function PostEditorScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isNew = id === 'new';
  const post = useRouteQuery(newsAdminRoutes.get, { params: { id } }, { enabled: !isNew, fresh: true });
  return (
    <ScrollScreen title={t(isNew ? 'writePost' : 'editPost')}>
      {isNew ? <PostEditor /> : <Loaded query={post}>{(loaded) => <PostEditor post={loaded} />}</Loaded>}
    </ScrollScreen>
  );
}
