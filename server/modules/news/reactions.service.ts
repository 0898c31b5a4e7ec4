import { refuse } from '@contract/core/refusals';
import type { Page, PageQuery } from '@contract/kit/fields';
import { refuseNews } from '@contract/modules/news/refusals';
import type { NewsComment, NewsPostDetail } from '@contract/modules/news/routes';
import { announceChange } from '@server/core/announce';
import { found, type Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { timestamp } from '@server/platform/clock';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { getPost, visiblePosts } from './news.queries';

/** In a transaction, it also keeps the post from being deleted meanwhile. */
export async function requirePost(ctx: Context, caller: Caller, postId: string) {
  const post = visiblePosts(ctx, caller).select(['authorId', 'allowComments']).where('id', '=', postId);
  return found(await post.$if(ctx.db.isTransaction, (query) => query.forKeyShare()).executeTakeFirst());
}

const commentsOf = (ctx: Context, postId: string) => ctx.db.selectFrom('newsComments').where('postId', '=', postId);

const withRights = (caller: Caller) => (comment: Omit<NewsComment, 'canDelete'>) => ({
  ...comment,
  canDelete: caller.isAdmin || comment.authorId === caller.id,
});

/** Only those in the conversation: telling a whole company would make every phone fetch its feed. */
async function announceComments(ctx: Context, postId: string, postAuthorId: string): Promise<void> {
  const commenters = await commentsOf(ctx, postId).select('authorId').distinct().execute();
  announceChange(ctx, [postAuthorId, ...commenters.map(({ authorId }) => authorId)], 'news');
}

export function setLike(ctx: Context, caller: Caller, postId: string, liked: boolean): Promise<NewsPostDetail> {
  return transact(ctx, async (ctx) => {
    await requirePost(ctx, caller, postId);
    if (liked)
      await ctx.db
        .insertInto('newsLikes')
        .values({ companyId: caller.companyId, postId, userId: caller.id })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    else await ctx.db.deleteFrom('newsLikes').where('postId', '=', postId).where('userId', '=', caller.id).execute();
    return getPost(visiblePosts(ctx, caller), caller, postId);
  });
}

/** Switching comments off hides them; they are back when it is switched on. */
export async function listComments(
  ctx: Context,
  caller: Caller,
  postId: string,
  page: PageQuery,
): Promise<Page<NewsComment>> {
  if (!(await requirePost(ctx, caller, postId)).allowComments) return { items: [], nextCursor: null };
  return mapPage(
    await paginate(commentsOf(ctx, postId).selectAll(), { by: ['createdAt', 'id'], direction: 'asc' }, page),
    withRights(caller),
  );
}

export function addComment(
  ctx: Context,
  caller: Caller,
  postId: string,
  { text, clientId }: { text: string; clientId?: string },
): Promise<NewsComment> {
  return transact(ctx, async (ctx) => {
    const post = await requirePost(ctx, caller, postId);
    if (!post.allowComments) throw refuseNews('comments-off');
    const comment = await ctx.db
      .insertInto('newsComments')
      .values({
        companyId: caller.companyId,
        postId,
        authorId: caller.id,
        clientId,
        text,
        createdAt: timestamp(ctx.clock),
      })
      .onConflict((conflict) => conflict.columns(['postId', 'authorId', 'clientId']).doUpdateSet({ text }))
      .returningAll()
      .executeTakeFirstOrThrow();
    await announceComments(ctx, postId, post.authorId);
    return withRights(caller)(comment);
  });
}

export async function deleteComment(ctx: Context, caller: Caller, postId: string, commentId: string): Promise<void> {
  const post = await requirePost(ctx, caller, postId);
  const comment = found(await commentsOf(ctx, postId).selectAll().where('id', '=', commentId).executeTakeFirst());
  if (!withRights(caller)(comment).canDelete) throw refuse('not-allowed');
  await ctx.db.deleteFrom('newsComments').where('id', '=', commentId).execute();
  await announceComments(ctx, postId, post.authorId);
}
