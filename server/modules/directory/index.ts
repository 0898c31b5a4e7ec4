import { phonePattern } from '@contract/modules/directory/phone-search';
import { directoryRoutes } from '@contract/modules/directory/routes';
import type { PageQuery } from '@contract/kit/fields';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import type { ServerModule } from '@server/core/part';
import { byNameAmongHits, selectActivePeople, toUser, userColumns } from '@server/core/people/people.queries';
import { handle } from '@server/core/route-handler';
import { matchesWords } from '@server/platform/database/conditions';
import { mapPage, paginate } from '@server/platform/database/paginate';

declare module '@server/platform/database/tables' {
  interface Tables {
    /** Written by a trigger on `users`. */
    directoryVersions: { companyId: string; version: string };
  }
}

/** Leavers are hidden. */
const colleagues = (ctx: Context, caller: Caller) => selectActivePeople(ctx, caller.companyId, null);

async function findColleagues(ctx: Context, caller: Caller, { q = '', ...page }: PageQuery & { q?: string }) {
  const phone = phonePattern(q);
  const matching = colleagues(ctx, caller)
    .select(userColumns)
    .where((eb) => eb.or([matchesWords('searchText', q), ...(phone ? [eb('workPhone', '~', phone)] : [])]));
  return mapPage(await paginate(matching, byNameAmongHits(q), page), toUser);
}

export const directory: ServerModule = {
  id: 'directory',
  routes: [
    handle(directoryRoutes.list, ({ ctx, caller, query }) => findColleagues(ctx, caller, query)),
    handle(directoryRoutes.version, ({ ctx, caller }) =>
      ctx.db
        .selectFrom('directoryVersions')
        .select('version')
        .where('companyId', '=', caller.companyId)
        .executeTakeFirstOrThrow(),
    ),
    handle(directoryRoutes.get, async ({ ctx, caller, params }) =>
      toUser(found(await colleagues(ctx, caller).select(userColumns).where('id', '=', params.id).executeTakeFirst())),
    ),
  ],

  async search(ctx, caller, query) {
    return mapPage(await findColleagues(ctx, caller, query), ({ id, displayName, role, department, workPhone }) => ({
      id,
      title: displayName,
      snippet: [role, department, phonePattern(query.q) && workPhone].filter(Boolean).join(' · '),
    }));
  },
};
