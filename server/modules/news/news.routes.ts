import { newsAdminRoutes, newsRoutes } from '@contract/modules/news/routes';
import { settleNotifications } from '@server/core/notifications/notify';
import { handle } from '@server/core/route-handler';
import { companyPosts, getPost, listPosts, visiblePosts } from './news.queries';
import { deletePost, editPost, publishPost } from './posts.service';
import { addComment, deleteComment, listComments, requirePost, setLike } from './reactions.service';

export const routes = [
  handle(newsRoutes.feed, ({ ctx, caller, query }) => {
    const posts = visiblePosts(ctx, caller);
    return listPosts(query.only ? posts.where('pinned', '=', true) : posts, caller, query);
  }),
  handle(newsRoutes.get, ({ ctx, caller, params }) => getPost(visiblePosts(ctx, caller), caller, params.id)),
  handle(newsRoutes.markRead, async ({ ctx, caller, params }) => {
    await requirePost(ctx, caller, params.id);
    await settleNotifications(ctx, caller.id, params.id);
  }),
  handle(newsRoutes.like, ({ ctx, caller, params, body }) => setLike(ctx, caller, params.id, body.liked)),
  handle(newsRoutes.comments, ({ ctx, caller, params, query }) => listComments(ctx, caller, params.id, query)),
  handle(newsRoutes.comment, ({ ctx, caller, params, body }) => addComment(ctx, caller, params.id, body)),
  handle(newsRoutes.removeComment, ({ ctx, caller, params }) =>
    deleteComment(ctx, caller, params.id, params.commentId),
  ),

  handle(newsAdminRoutes.list, ({ ctx, caller, query }) =>
    listPosts(companyPosts(ctx, caller.companyId), caller, query),
  ),
  handle(newsAdminRoutes.get, ({ ctx, caller, params }) =>
    getPost(companyPosts(ctx, caller.companyId), caller, params.id),
  ),
  handle(newsAdminRoutes.publish, ({ ctx, caller, body }) => publishPost(ctx, caller, body)),
  handle(newsAdminRoutes.edit, ({ ctx, caller, params, body }) => editPost(ctx, caller, params.id, body)),
  handle(newsAdminRoutes.remove, ({ ctx, caller, params }) => deletePost(ctx, caller, params.id)),
];
