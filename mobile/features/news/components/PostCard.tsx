import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import type { NewsPost } from '@contract/modules/news/routes';
import { MediaImage } from '@/components/media/MediaImage';
import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { formatDay } from '@/lib/i18n/format';
import type { IconName } from '@/lib/icon-name';
import { radius } from '@/theme';
import { useT } from '../locales';

function Count({ icon, count, label }: { icon: IconName; count: number; label: string }) {
  return (
    <Row gap="xs" role="img" aria-label={label}>
      <Icon name={icon} size={16} ink={icon === 'heart' ? 'pink' : 'secondary'} />
      <Text variant="caption" ink="secondary">
        {count}
      </Text>
    </Row>
  );
}

export function PostCard({ post }: { post: NewsPost }) {
  const t = useT();
  const [coverKey] = post.imageKeys;
  return (
    <Card onPress={() => router.push(`/news/${post.id}`)}>
      {coverKey && <MediaImage media={{ key: coverKey, owner: 'news' }} style={styles.cover} />}
      <Column gap="xs">
        <Text variant="title">{post.title}</Text>
        <Text ink="secondary" numberOfLines={2}>
          {post.body.slice(0, 300).replace(/\s+/g, ' ')}
        </Text>
      </Column>
      <Row>
        <Text variant="caption" ink="secondary" grow>
          {formatDay(post.publishedAt)}
        </Text>
        {post.commentCount > 0 && (
          <Count
            icon="chatbubble-outline"
            count={post.commentCount}
            label={t('commentCount', { count: post.commentCount })}
          />
        )}
        <Count
          icon={post.liked ? 'heart' : 'heart-outline'}
          count={post.likeCount}
          label={t('likeCount', { count: post.likeCount })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 16 / 9, borderRadius: radius.row } });
