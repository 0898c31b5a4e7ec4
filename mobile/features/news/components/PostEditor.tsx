import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { newsAdminRoutes, postDraftSchema, type NewsPost } from '@contract/modules/news/routes';
import { goBack, useLeaveGuard } from '@/components/layout';
import { AudienceField } from '@/components/people/AudienceField';
import { Button, confirm, FormText, Notice, RowGroup, SwitchRow } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useCommonT } from '@/lib/i18n/locales';
import { showSuccess } from '@/lib/toast';
import { newId } from '@/services/new-id';
import { useT } from '../locales';
import { PostFiles, postUpload, type PostFile } from './PostFiles';

const filesOf = (post?: NewsPost): PostFile[] => [
  ...(post?.imageKeys ?? []).map((key) => ({ role: 'image' as const, key, name: '', mimeType: '', sizeBytes: 0 })),
  ...(post?.attachments ?? []).map((file) => ({ role: 'attachment' as const, ...file })),
];

export function PostEditor({ post }: { post?: NewsPost }) {
  const t = useT();
  const common = useCommonT();
  const [clientId] = useState(newId);
  const [firstFiles] = useState(() => filesOf(post));
  const [files, setFiles] = useState(firstFiles);
  const isUploading = useIsMutating({ mutationKey: postUpload }) > 0;
  const publish = useRouteAction(newsAdminRoutes.publish);
  const edit = useRouteAction(newsAdminRoutes.edit);
  const remove = useRouteAction(newsAdminRoutes.remove);
  const keysOf = (role: PostFile['role']) => files.filter((file) => file.role === role).map(({ key }) => key);

  const blank = { title: '', body: '', targetGroupIds: [], pinned: false, allowComments: true };
  const { control, submit, isSubmitting, failure, hasUnsavedChanges } = useZodForm(
    postDraftSchema,
    post ?? blank,
    async (values): Promise<void> => {
      const body = { ...values, imageKeys: keysOf('image'), attachmentKeys: keysOf('attachment') };
      await (post
        ? edit.mutateAsync({ params: { id: post.id }, body })
        : publish.mutateAsync({ body: { ...body, clientId } }));
      finish(post ? common('saved') : t('published'));
    },
  );
  const allowLeaving = useLeaveGuard(hasUnsavedChanges || files !== firstFiles);

  function finish(message: string) {
    allowLeaving();
    showSuccess(message);
    goBack();
  }

  async function confirmRemove(id: string) {
    const isSure = await confirm({
      icon: 'trash-outline',
      title: t('deletePost'),
      message: t('deletePostMessage'),
      confirmLabel: common('delete'),
      danger: true,
    });
    if (isSure) remove.run({ params: { id } }, () => finish(t('deleted')));
  }

  return (
    <>
      <FormText control={control} name="title" label={common('title')} />
      <FormText control={control} name="body" label={t('text')} multiline style={{ minHeight: 160 }} />
      <Controller
        control={control}
        name="targetGroupIds"
        render={({ field }) => (
          <AudienceField label={common('audience')} value={field.value} onChange={field.onChange} />
        )}
      />
      <PostFiles files={files} onChange={setFiles} />
      <RowGroup>
        <Controller
          control={control}
          name="pinned"
          render={({ field }) => <SwitchRow title={t('pin')} value={Boolean(field.value)} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="allowComments"
          render={({ field }) => (
            <SwitchRow title={t('allowComments')} value={Boolean(field.value)} onChange={field.onChange} />
          )}
        />
      </RowGroup>
      <Notice tone="danger" text={failure} />
      <Button
        label={post ? common('save') : t('publish')}
        busy={isSubmitting}
        disabled={isUploading}
        onPress={submit}
      />
      {post && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={common('delete')}
          busy={remove.isPending}
          onPress={() => confirmRemove(post.id)}
        />
      )}
    </>
  );
}
