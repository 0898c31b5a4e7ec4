import type { NewsAttachment, NewsPost, NewsPostDetail, PostDraft } from '@contract/modules/news/routes';
import { foldText } from '@contract/rules/matcher';
import { announceChange } from '@server/core/announce';
import { recordAction } from '@server/core/audit/audit';
import { found, type Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { requireGroups } from '@server/core/groups/groups.queries';
import { attachMedia, detachMedia } from '@server/core/media/attachments';
import { prepareImage } from '@server/core/media/images';
import { getOwnUpload } from '@server/core/media/media.queries';
import { notify, withdrawNotifications } from '@server/core/notifications/notify';
import { audienceIds } from '@server/core/people/people.queries';
import { timestamp } from '@server/platform/clock';
import { companyPosts, getPost } from './news.queries';

export const postFile = 'news-post';

/** A draft as columns. Files that the post has already may stay, whoever uploaded them. */
async function columnsOf(ctx: Context, admin: Caller, { attachmentKeys, ...draft }: PostDraft, before?: NewsPost) {
  for (const key of draft.imageKeys) if (!before?.imageKeys.includes(key)) await prepareImage(ctx, admin, key);
  const attachments: NewsAttachment[] = [];
  for (const key of attachmentKeys) {
    const { name, mimeType, sizeBytes } =
      before?.attachments.find((file) => file.key === key) ?? (await getOwnUpload(ctx, admin, key));
    attachments.push({ key, name, mimeType, sizeBytes });
  }
  return { ...draft, attachments: JSON.stringify(attachments), searchText: foldText(`${draft.title}\n${draft.body}`) };
}

async function holdFiles(
  ctx: Context,
  companyId: string,
  postId: string,
  { imageKeys, attachmentKeys }: PostDraft,
): Promise<void> {
  const keys = [...imageKeys, ...attachmentKeys];
  for (const key of keys) await attachMedia(ctx, { key, companyId }, postFile, postId);
  await detachMedia(ctx, postFile, [postId], keys);
}

export async function publishPost(
  ctx: Context,
  admin: Caller,
  { clientId, ...draft }: PostDraft & { clientId?: string },
): Promise<NewsPostDetail> {
  const { companyId } = admin;
  const columns = await columnsOf(ctx, admin, draft);
  return transact(ctx, async (ctx) => {
    await requireGroups(ctx, companyId, draft.targetGroupIds);
    const posts = companyPosts(ctx, companyId);
    const created = await ctx.db
      .insertInto('newsPosts')
      .values({ ...columns, companyId, authorId: admin.id, clientId, publishedAt: timestamp(ctx.clock) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) {
      const first = await posts
        .select('id')
        .where('authorId', '=', admin.id)
        .where('clientId', '=', clientId!)
        .executeTakeFirstOrThrow();
      return getPost(posts, admin, first.id);
    }

    await holdFiles(ctx, companyId, created.id, draft);
    await recordAction(ctx, admin, 'news.published', draft.title);
    const readerIds = await audienceIds(ctx, companyId, 'news', draft.targetGroupIds);
    await notify(
      ctx,
      companyId,
      readerIds.filter((id) => id !== admin.id),
      { module: 'news', kind: 'published', params: { title: draft.title }, recordId: created.id },
    );
    announceChange(ctx, readerIds, 'news');
    return getPost(posts, admin, created.id);
  });
}

export async function editPost(ctx: Context, admin: Caller, postId: string, draft: PostDraft): Promise<NewsPostDetail> {
  const { companyId } = admin;
  const before = await getPost(companyPosts(ctx, companyId), admin, postId);
  const columns = await columnsOf(ctx, admin, draft, before);
  return transact(ctx, async (ctx) => {
    await requireGroups(ctx, companyId, draft.targetGroupIds);
    found(
      await ctx.db.updateTable('newsPosts').set(columns).where('id', '=', postId).returning('id').executeTakeFirst(),
    );
    await holdFiles(ctx, companyId, postId, draft);
    await recordAction(ctx, admin, 'news.edited', draft.title);
    for (const { targetGroupIds } of [before, draft])
      announceChange(ctx, await audienceIds(ctx, companyId, 'news', targetGroupIds), 'news');
    return getPost(companyPosts(ctx, companyId), admin, postId);
  });
}

export function deletePost(ctx: Context, admin: Caller, postId: string): Promise<void> {
  const { companyId } = admin;
  return transact(ctx, async (ctx) => {
    const post = found(
      await ctx.db
        .deleteFrom('newsPosts')
        .where('companyId', '=', companyId)
        .where('id', '=', postId)
        .returning(['title', 'targetGroupIds'])
        .executeTakeFirst(),
    );
    await detachMedia(ctx, postFile, [postId]);
    await withdrawNotifications(ctx, [postId]);
    await recordAction(ctx, admin, 'news.deleted', post.title);
    announceChange(ctx, await audienceIds(ctx, companyId, 'news', post.targetGroupIds), 'news');
  });
}
