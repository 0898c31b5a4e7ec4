import { useRef } from 'react';
import { commentDraftSchema, newsRoutes, type NewsComment } from '@contract/modules/news/routes';
import { Loaded, useLeaveGuard } from '@/components/layout';
import { Avatar } from '@/components/people/Avatar';
import {
  Button,
  Column,
  confirm,
  FormText,
  IconButton,
  Notice,
  Row,
  Section,
  showActions,
  Text,
} from '@/components/ui';
import { useRouteAction, useRouteList } from '@/lib/hooks/use-route';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { formatWhen } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { textActionsFor } from '@/lib/parts/use-parts';
import { usePerson, useWorkspace } from '@/lib/session/use-workspace';
import { newId } from '@/services/new-id';
import { useT } from '../locales';
import { LinkedText } from './LinkedText';

function Comment({ comment }: { comment: NewsComment }) {
  const t = useT();
  const common = useCommonT();
  const author = usePerson(comment.authorId);
  const remove = useRouteAction(newsRoutes.removeComment);

  async function confirmRemove() {
    if (
      await confirm({ icon: 'trash-outline', title: t('deleteComment'), confirmLabel: common('delete'), danger: true })
    )
      remove.run({ params: { id: comment.postId, commentId: comment.id } });
  }

  const actions = [
    ...textActionsFor(useWorkspace(), comment.text, comment.authorId),
    ...(comment.canDelete
      ? [{ icon: 'trash-outline' as const, label: common('delete'), danger: true, onPress: confirmRemove }]
      : []),
  ];

  return (
    <Row align="flex-start">
      <Avatar of={author} size={36} />
      <Column gap="none" grow>
        <Text bold>
          {author?.displayName}{' '}
          <Text variant="caption" ink="secondary" style={{ fontWeight: '400' }}>
            {formatWhen(comment.createdAt)}
          </Text>
        </Text>
        <LinkedText text={comment.text} />
      </Column>
      {actions.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          ink="secondary"
          label={common('more')}
          onPress={() => showActions(t('comment'), actions)}
        />
      )}
    </Row>
  );
}

function CommentForm({ postId }: { postId: string }) {
  const t = useT();
  const common = useCommonT();
  const comment = useRouteAction(newsRoutes.comment);
  const clientId = useRef(newId());
  const { control, submit, setValue, watch, isSubmitting, failure } = useZodForm(
    commentDraftSchema,
    { text: '' },
    async ({ text }): Promise<void> => {
      await comment.mutateAsync({ params: { id: postId }, body: { text, clientId: clientId.current } });
      clientId.current = newId();
      setValue('text', '');
    },
  );
  const hasText = watch('text').trim() !== '';
  useLeaveGuard(hasText);

  return (
    <Column>
      <FormText control={control} name="text" label={t('yourComment')} multiline style={{ minHeight: 56 }} />
      <Notice tone="danger" text={failure} />
      <Button label={common('send')} icon="send" disabled={!hasText} busy={isSubmitting} onPress={submit} />
    </Column>
  );
}

export function Comments({ postId }: { postId: string }) {
  const t = useT();
  const comments = useRouteList(
    newsRoutes.comments,
    { params: { id: postId }, query: { limit: 100 } },
    { offline: true },
  );
  return (
    <Section title={t('comments')}>
      <Column gap="lg">
        <Loaded query={comments}>
          {(items) =>
            items.length === 0 ? (
              <Text ink="secondary">{t('noComments')}</Text>
            ) : (
              items.map((comment) => <Comment key={comment.id} comment={comment} />)
            )
          }
        </Loaded>
        {comments.loadMore && <Button kind="text" label={t('moreComments')} onPress={comments.loadMore} />}
        <CommentForm postId={postId} />
      </Column>
    </Section>
  );
}
