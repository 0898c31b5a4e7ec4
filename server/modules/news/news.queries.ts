import { sql, type Generated } from 'kysely';
import { mediaRoutes } from '@contract/core/media';
import type { Page, PageQuery } from '@contract/kit/fields';
import { pathOf } from '@contract/kit/route';
import type { NewsAttachment, NewsPost, NewsPostDetail } from '@contract/modules/news/routes';
import { found, inAudience, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { mapPage, paginate } from '@server/platform/database/paginate';
import type { Json } from '@server/platform/database/tables';

declare module '@server/platform/database/tables' {
  interface Tables {
    newsPosts: {
      id: Generated<string>;
      companyId: string;
      authorId: string;
      clientId: string | null;
      title: string;
      body: string;
      imageKeys: string[];
      attachments: Json<NewsAttachment[]>;
      targetGroupIds: string[];
      pinned: boolean;
      allowComments: boolean;
      publishedAt: string;
      searchText: string;
    };
    newsLikes: { companyId: string; postId: string; userId: string };
    newsComments: {
      id: Generated<string>;
      companyId: string;
      postId: string;
      authorId: string;
      clientId: string | null;
      text: string;
      createdAt: string;
    };
  }
}

export const newestFirst = { by: ['newsPosts.publishedAt', 'newsPosts.id'], direction: 'desc' as const };

/** For admin routes. */
export const companyPosts = (ctx: Context, companyId: string) =>
  ctx.db.selectFrom('newsPosts').where('newsPosts.companyId', '=', companyId);

/** The one rule for who sees a post. */
export const visiblePosts = (ctx: Context, caller: Caller) =>
  companyPosts(ctx, caller.companyId).where(inAudience('newsPosts.targetGroupIds', caller));

type Posts = ReturnType<typeof companyPosts>;

const asSeenBy = (posts: Posts, caller: Caller) =>
  posts.select([
    'id',
    'authorId',
    'title',
    'body',
    'imageKeys',
    'attachments',
    'targetGroupIds',
    'pinned',
    'allowComments',
    'publishedAt',
    sql<number>`(select count(*) from news_likes where post_id = news_posts.id)`.as('likeCount'),
    // Without `offset 0`, the planner may read all likes to find the caller's.
    sql<boolean>`exists (select from news_likes where post_id = news_posts.id and user_id = ${caller.id} offset 0)`.as(
      'liked',
    ),
    sql<number>`(select count(*) from news_comments where post_id = news_posts.id and news_posts.allow_comments)`.as(
      'commentCount',
    ),
  ]);

const withImageUrls = <Row extends { imageKeys: string[] }>(row: Row) => ({
  ...row,
  imageUrls: row.imageKeys.map((key) => pathOf(mediaRoutes.read, { key })),
});

export async function listPosts(posts: Posts, caller: Caller, page: PageQuery): Promise<Page<NewsPost>> {
  return mapPage(await paginate(asSeenBy(posts, caller), newestFirst, page), withImageUrls);
}

export async function getPost(posts: Posts, caller: Caller, postId: string): Promise<NewsPostDetail> {
  const likeUserIds = sql<string[]>`array(select user_id from news_likes where post_id = news_posts.id)`.as(
    'likeUserIds',
  );
  return withImageUrls(
    found(await asSeenBy(posts, caller).select(likeUserIds).where('id', '=', postId).executeTakeFirst()),
  );
}
