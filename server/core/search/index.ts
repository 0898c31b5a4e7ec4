import { refuse } from '@contract/core/refusals';
import { searchRoutes, type SearchHit } from '@contract/core/search';
import type { Page } from '@contract/kit/fields';
import type { QueryOf } from '@contract/kit/route';
import { moduleIdSchema } from '@contract/module-ids';
import { decodeCursor, encodeCursor } from '@server/platform/database/paginate';
import { z } from 'zod';
import { hasModule, type Caller } from '../caller';
import type { Context } from '../context';
import type { Part } from '../part';
import { handle } from '../route-handler';

/** Where each module that has more goes on; `null` is its start. */
const positionsSchema = z.partialRecord(moduleIdSchema, z.string().nullable());

/** Each page shares its `limit` among the modules that have hits left, so that no kind crowds out the others. */
async function searchModules(
  ctx: Context,
  caller: Caller,
  { q, module, limit, cursor }: QueryOf<typeof searchRoutes.search>,
): Promise<Page<SearchHit>> {
  if (module && !hasModule(caller, module)) throw refuse('module-off');
  const positions = cursor ? decodeCursor(cursor, positionsSchema) : undefined;
  const sources = ctx.modules.filter(
    ({ id, search }) => search && hasModule(caller, id) && id === (module ?? id) && (!positions || id in positions),
  );

  const share = Math.max(1, Math.floor(limit / sources.length));
  const asked = sources.slice(0, limit);
  const pages = await Promise.all(
    asked.map(({ id, search }) => search!(ctx, caller, { q, limit: share, cursor: positions?.[id] ?? undefined })),
  );

  const next = [
    ...sources.slice(limit).map(({ id }) => [id, positions?.[id] ?? null]),
    ...asked.flatMap(({ id }, index) => (pages[index]!.nextCursor ? [[id, pages[index]!.nextCursor]] : [])),
  ];
  return {
    items: asked.flatMap(({ id }, index) => pages[index]!.items.map((hit) => ({ ...hit, module: id }))),
    nextCursor: next.length > 0 ? encodeCursor(Object.fromEntries(next)) : null,
  };
}

export const search: Part = {
  id: null,
  routes: [handle(searchRoutes.search, ({ ctx, caller, query }) => searchModules(ctx, caller, query))],
};
