import { StyleSheet } from 'react-native';
import { newsRoutes, type NewsAttachment, type NewsPost } from '@contract/modules/news/routes';
import { MediaImage } from '@/components/media/MediaImage';
import { showPhoto } from '@/components/media/PhotoViewer';
import { PersonRow } from '@/components/people/PersonRow';
import { Button, Column, ListRow, Row, RowGroup, Tappable, Text } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { formatBytes, formatDateTime } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { textActionsFor } from '@/lib/parts/use-parts';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { shareFile } from '@/services/files/share-file';
import { radius } from '@/theme';
import { useT } from '../locales';
import { LinkedText } from './LinkedText';

function LikeButton({ post }: { post: NewsPost }) {
  const t = useT();
  const like = useRouteAction(newsRoutes.like);
  // The tap shows at once; the fetched post catches up.
  const liked = like.isError ? post.liked : (like.variables?.body.liked ?? post.liked);
  const count = post.likeCount + Number(liked) - Number(post.liked);
  return (
    <Button
      kind={liked ? 'tinted' : 'outline'}
      icon={liked ? 'heart' : 'heart-outline'}
      label={`${t(liked ? 'liked' : 'like')}${count > 0 ? ` · ${count}` : ''}`}
      onPress={() => like.run({ params: { id: post.id }, body: { liked: !liked } })}
    />
  );
}

export function PostBody({ post }: { post: NewsPost }) {
  const common = useCommonT();
  const workspace = useWorkspace();
  const open = async ({ key, name, mimeType }: NewsAttachment) =>
    shareFile({ name, mimeType, uri: await workspace.media.open({ key, owner: 'news' }) });

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text variant="heading" role="heading" aria-level={2} selectable>
          {post.title}
        </Text>
        <PersonRow id={post.authorId} subtitle={formatDateTime(post.publishedAt)} />
      </Column>
      <LinkedText text={post.body} />
      {post.imageKeys.map((key) => (
        <Tappable key={key} aria-label={common('photo')} onPress={() => showPhoto({ key, owner: 'news' })}>
          <MediaImage media={{ key, owner: 'news' }} style={styles.image} />
        </Tappable>
      ))}
      {post.attachments.length > 0 && (
        <RowGroup>
          {post.attachments.map((file) => (
            <ListRow
              key={file.key}
              icon="attach"
              title={file.name}
              subtitle={formatBytes(file.sizeBytes)}
              onPress={() => open(file).catch(showError)}
            />
          ))}
        </RowGroup>
      )}
      <Row wrap>
        <LikeButton post={post} />
        {textActionsFor(workspace, `${post.title}\n\n${post.body}`, post.authorId).map((action) => (
          <Button key={action.label} kind="outline" {...action} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ image: { aspectRatio: 3 / 2, borderRadius: radius.row } });
