import { snippetOf } from '@contract/rules/matcher';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import type { ServerModule } from '@server/core/part';
import { isAnyOf, matchesWords, uuidArray } from '@server/platform/database/conditions';
import { listIds } from '@server/platform/database/list-ids';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { companyPosts, newestFirst, visiblePosts } from './news.queries';
import { routes } from './news.routes';
import { postFile } from './posts.service';
import { addSample } from './sample';

const visibleRecords = (ctx: Context, caller: Caller, postIds: string[]): Promise<string[]> =>
  listIds(visiblePosts(ctx, caller).where(isAnyOf('id', postIds)));

export const news: ServerModule = {
  id: 'news',
  routes,
  addSample,
  visibleRecords,
  mediaRules: {
    [postFile]: async (ctx, caller, postIds) =>
      caller.isAdmin || (await visibleRecords(ctx, caller, postIds)).length > 0,
  },
  preparedByAdmins: [postFile],

  async search(ctx, caller, query) {
    const matching = visiblePosts(ctx, caller)
      .select(['id', 'title', 'body'])
      .where(matchesWords('searchText', query.q));
    return mapPage(await paginate(matching, newestFirst, query), ({ id, title, body }) => ({
      id,
      title,
      snippet: snippetOf(body, query.q),
    }));
  },

  async groupUses(ctx, companyId, groupId) {
    const posts = await companyPosts(ctx, companyId)
      .select('title')
      .where('targetGroupIds', '@>', uuidArray([groupId]))
      .execute();
    return posts.map(({ title }) => title);
  },
};
