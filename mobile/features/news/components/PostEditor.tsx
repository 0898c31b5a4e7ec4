import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { newsAdminRoutes, postDraftSchema, type NewsPost } from '@contract/modules/news/routes';
import { DangerButton, Form, useOnlineForm, useSaveRecord } from '@/components/forms';
import { AudienceField } from '@/components/people/AudienceField';
import { FormSwitch, FormText, RowGroup } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { useT } from '../locales';
import { PostFiles, postUpload, type PostFile } from './PostFiles';

const filesOf = (post?: NewsPost): PostFile[] => [
  ...(post?.imageKeys ?? []).map((key) => ({ role: 'image' as const, key, name: '', mimeType: '', sizeBytes: 0 })),
  ...(post?.attachments ?? []).map((file) => ({ role: 'attachment' as const, ...file })),
];

export function PostEditor({ post }: { post?: NewsPost }) {
  const t = useT();
  const common = useCommonT();
  const [firstFiles] = useState(() => filesOf(post));
  const [files, setFiles] = useState(firstFiles);
  const isUploading = useIsMutating({ mutationKey: postUpload }) > 0;
  const save = useSaveRecord({ create: newsAdminRoutes.publish, update: newsAdminRoutes.edit }, post?.id);
  const remove = useRouteAction(newsAdminRoutes.remove);
  const keysOf = (role: PostFile['role']) => files.filter((file) => file.role === role).map(({ key }) => key);

  const blank = { title: '', body: '', targetGroupIds: [], pinned: false, allowComments: true };
  const form = useOnlineForm(
    postDraftSchema,
    post ?? blank,
    async (values, attempt) => {
      await save({ ...values, imageKeys: keysOf('image'), attachmentKeys: keysOf('attachment') }, attempt);
      return { message: post ? common('saved') : t('published') };
    },
    { hasOtherChanges: files !== firstFiles },
  );
  const { control } = form;

  return (
    <>
      <Form form={form} submitLabel={post ? common('save') : t('publish')} disabled={isUploading}>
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
          <FormSwitch name="pinned" title={t('pin')} />
          <FormSwitch name="allowComments" title={t('allowComments')} />
        </RowGroup>
      </Form>
      {post && (
        <DangerButton
          label={common('delete')}
          warning={t('deletePostMessage')}
          busy={remove.isPending}
          onConfirm={() => remove.run({ params: { id: post.id } }, () => form.finish({ message: t('deleted') }))}
        />
      )}
    </>
  );
}
