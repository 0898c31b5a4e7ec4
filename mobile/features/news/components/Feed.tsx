import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { NewsPost } from '@contract/modules/news/routes';
import { ListScreen } from '@/components/layout';
import { ListRow, RowGroup, Section } from '@/components/ui';
import { formatDay } from '@/lib/i18n/format';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { space } from '@/theme';
import { useFeed, usePinned } from '../hooks/use-feed';
import { useT } from '../locales';
import { PostCard } from './PostCard';

function PinnedPost({ post }: { post: NewsPost }) {
  return (
    <RowGroup>
      <ListRow
        icon="pin-outline"
        tone="gold"
        title={post.title}
        subtitle={formatDay(post.publishedAt)}
        onPress={() => router.push(`/news/${post.id}`)}
      />
    </RowGroup>
  );
}

function PinnedStrip({ posts }: { posts: NewsPost[] }) {
  if (posts.length === 1) return <PinnedPost post={posts[0]!} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {posts.map((post) => (
        <View key={post.id} style={styles.pinned}>
          <PinnedPost post={post} />
        </View>
      ))}
    </ScrollView>
  );
}

export function Feed({ title, header }: { title: string; header: ReactElement }) {
  const t = useT();
  const feed = useFeed();
  const pinned = usePinned();
  const heading = useModuleTitle('news');
  return (
    <ListScreen
      title={title}
      list={{ ...feed, refetch: () => Promise.all([feed.refetch(), pinned.refetch()]) }}
      gap="md"
      header={
        <>
          {header}
          {Boolean(pinned.data?.length) && (
            <Section title={t('pinned')}>
              <PinnedStrip posts={pinned.data!} />
            </Section>
          )}
          <Section title={heading} />
        </>
      }
      empty={{ icon: 'newspaper-outline', title: t('noNews'), caption: t('noNewsCaption') }}
      renderItem={(post) => <PostCard post={post} />}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg },
  pinned: { width: 280 },
});
