import { sql } from 'kysely';
import { limits } from '@contract/limits';
import { nameKeyOf, numberedName } from '@contract/modules/documents/names';
import { foldText } from '@contract/rules/matcher';
import { transact, type Context } from '@server/core/context';
import type { FolderRow } from './tables';

export const folderNameColumns = (name: string) => ({ name, nameKey: nameKeyOf(name) });
export const documentNameColumns = (name: string) => ({ ...folderNameColumns(name), searchName: foldText(name) });

export const topFolderOf = (companyId: string): FolderRow => ({
  id: companyId,
  companyId,
  parentId: null,
  ...folderNameColumns(''),
  path: '/',
  lineage: [companyId],
  targetGroupIds: [],
  editorIds: [],
  binId: null,
  binnedAt: null,
});

/**
 * Wraps every write to a company's folders and documents. Writers take turns on the top folder's row, on
 * all nodes, so names, depths and audiences cannot change between a check and its write.
 */
export function changeTree<Result>(
  ctx: Context,
  companyId: string,
  write: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (ctx) => {
    await ctx.db
      .insertInto('documentFolders')
      .values(topFolderOf(companyId))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await ctx.db.selectFrom('documentFolders').select('id').where('id', '=', companyId).forNoKeyUpdate().execute();
    return write(ctx);
  });
}

const itemKinds = {
  folder: { table: 'documentFolders', parent: 'parentId', nameLength: limits.nameLength },
  document: { table: 'documents', parent: 'folderId', nameLength: limits.fileNameLength },
} as const;
type ItemKind = keyof typeof itemKinds;

function selectNamed(ctx: Context, kind: ItemKind, folderId: string, names: string[]) {
  const { table, parent } = itemKinds[kind];
  return ctx.db
    .selectFrom(table)
    .select(['id', 'nameKey'])
    .where(sql.ref(parent), '=', folderId)
    .where('nameKey', 'in', names.map(nameKeyOf))
    .where('binId', 'is', null);
}

/** The id of the item that has this name in a folder, whoever may see it. */
export async function holderOfName(ctx: Context, kind: ItemKind, folderId: string, name: string) {
  return (await selectNamed(ctx, kind, folderId, [name]).executeTakeFirst())?.id;
}

const namesPerTry = 100;

/** The name itself or, where it is taken, its first free numbered form. */
export async function freeName(ctx: Context, kind: ItemKind, folderId: string, name: string): Promise<string> {
  for (let first = 1; ; first += namesPerTry) {
    const names = Array.from({ length: namesPerTry }, (_, index) =>
      first + index === 1 ? name : numberedName(name, first + index, itemKinds[kind].nameLength),
    );
    const taken = new Set((await selectNamed(ctx, kind, folderId, names).execute()).map(({ nameKey }) => nameKey));
    const free = names.find((candidate) => !taken.has(nameKeyOf(candidate)));
    if (free) return free;
  }
}

/** How far a path exists, whoever may see it: its deepest folder, and how many of the names lead there. */
export async function followPath(ctx: Context, companyId: string, names: string[]) {
  const { rows } = await sql<{ id: string; depth: number }>`
    with recursive walk(id, depth) as (
      select ${companyId}::uuid, 0
      union all
      select child.id, walk.depth + 1 from walk join document_folders child
        on child.parent_id = walk.id and child.bin_id is null
        and child.name_key = (${names.map(nameKeyOf)}::text[])[walk.depth + 1])
    select id, depth from walk order by depth desc limit 1`.execute(ctx.db);
  return rows[0]!;
}

export const selectSubtree = (ctx: Context, { id, companyId }: Pick<FolderRow, 'id' | 'companyId'>) =>
  ctx.db
    .selectFrom('documentFolders')
    .select('documentFolders.id')
    .where('documentFolders.companyId', '=', companyId)
    .where(sql<boolean>`${id}::uuid = any(document_folders.lineage)`);
