import { router } from 'expo-router';
import { newsAdminRoutes, type NewsPost } from '@contract/modules/news/routes';
import { ListScreen } from '@/components/layout';
import { useAudienceText } from '@/components/people/AudienceField';
import { ListRow, RowGroup } from '@/components/ui';
import { useRouteList } from '@/lib/hooks/use-route';
import { formatDay } from '@/lib/i18n/format';
import { useT } from '../locales';

function PostRow({ post }: { post: NewsPost }) {
  const audience = useAudienceText(post.targetGroupIds);
  return (
    <RowGroup>
      <ListRow
        {...(post.pinned ? { icon: 'pin-outline', tone: 'gold' } : { icon: 'newspaper-outline', tone: 'indigo' })}
        title={post.title}
        subtitle={`${formatDay(post.publishedAt)} · ${audience}`}
        onPress={() => router.push(`/admin/news/${post.id}`)}
      />
    </RowGroup>
  );
}

export function NewsAdminScreen() {
  const t = useT();
  return (
    <ListScreen
      title={t('news')}
      mainAction={{ icon: 'add', label: t('writePost'), onPress: () => router.push('/admin/news/new') }}
      list={useRouteList(newsAdminRoutes.list, {})}
      gap="sm"
      empty={{ icon: 'newspaper-outline', title: t('noNews'), caption: t('writeFirst') }}
      renderItem={(post) => <PostRow post={post} />}
    />
  );
}
