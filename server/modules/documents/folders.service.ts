import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { z } from 'zod';
import { refuse } from '@contract/core/refusals';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { BodyOf } from '@contract/kit/route';
import { parseInput } from '@contract/kit/validation';
import type { Folder, folderRoutes } from '@contract/modules/documents/folders';
import { documentLimits } from '@contract/modules/documents/limits';
import { folderNameSchema, folderNamesOf, joinPath } from '@contract/modules/documents/names';
import { refuseDocument } from '@contract/modules/documents/refusals';
import { recordAction } from '@server/core/audit/audit';
import { callerColumns, found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { selectPeople } from '@server/core/people/people.queries';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { paginate } from '@server/platform/database/paginate';
import { editsIn, getEditableFolder, selectAnyDocuments, selectAnyFolders, selectFolders } from './access';
import { announceAt, refuseWidening, requireUsableAudience, type Place } from './audiences';
import type { FolderRow } from './tables';
import { changeTree, folderNameColumns, followPath, holderOfName, selectSubtree, topFolderOf } from './tree';

const selectFolderViews = (ctx: Context, caller: Caller) =>
  selectFolders(ctx, caller)
    .select(['id', 'parentId', 'name', 'path', 'targetGroupIds', 'editorIds'])
    .select(editsIn(caller).as('canEdit'));

const viewFolder = async (ctx: Context, caller: Caller, id: string): Promise<Folder> =>
  found(await selectFolderViews(ctx, caller).where('id', '=', id).executeTakeFirst());

export async function listFolders(ctx: Context, caller: Caller, query: PageQuery): Promise<Page<Folder>> {
  const order = { by: ['folder.name', 'folder.id'], direction: 'asc' as const };
  const page = await paginate(selectFolderViews(ctx, caller), order, query);
  // The top folder's row is made by the first write.
  const isUntouched = page.items.length === 0 && !query.cursor;
  return isUntouched ? { ...page, items: [{ ...topFolderOf(caller.companyId), canEdit: caller.isAdmin }] } : page;
}

/** Where a folder stands, as an item in its parent. */
export const placeOfFolder = (folder: FolderRow): Place => ({ ...folder, folderId: folder.parentId ?? folder.id });

function requireDepth(depth: number): void {
  if (depth > documentLimits.folderDepth) throw refuseDocument('folder-too-deep', { max: documentLimits.folderDepth });
}

async function requireFreeName(ctx: Context, parentId: string, name: string, ownId?: string): Promise<void> {
  const holder = await holderOfName(ctx, 'folder', parentId, name);
  if (holder && holder !== ownId) throw refuseDocument('item-name-taken', { name }).onField('name');
}

function insertFolder(ctx: Context, parent: FolderRow, name: string, targetGroupIds: string[] = []) {
  requireDepth(parent.lineage.length);
  const id = randomUUID();
  return ctx.db
    .insertInto('documentFolders')
    .values({
      id,
      companyId: parent.companyId,
      parentId: parent.id,
      ...folderNameColumns(name),
      path: joinPath(parent.path, name),
      lineage: [...parent.lineage, id],
      targetGroupIds,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The folder at a path, for the caller to put something in. What is missing of the path is made. */
export async function ensureFolder(ctx: Context, caller: Caller, path: string): Promise<FolderRow> {
  const given = folderNamesOf(path);
  requireDepth(given.length);
  const { folderPath: names } = parseInput(z.object({ folderPath: z.array(folderNameSchema) }), { folderPath: given });
  const { id, depth } = await followPath(ctx, caller.companyId, names);

  // The same answer for a hidden folder as for a missing one where the caller may not create it.
  const editable = selectFolders(ctx, caller).selectAll().where(editsIn(caller));
  let folder = await editable.where('id', '=', id).executeTakeFirst();
  if (!folder) throw refuse('not-allowed');

  if (depth < names.length) await announceAt(ctx, { companyId: caller.companyId, folderId: id });
  for (const name of names.slice(depth)) folder = await insertFolder(ctx, folder, name);
  return folder;
}

export function createFolder(
  ctx: Context,
  caller: Caller,
  { parentId = caller.companyId, name, targetGroupIds }: BodyOf<typeof folderRoutes.create>,
): Promise<Folder> {
  return changeTree(ctx, caller.companyId, async (ctx) => {
    const parent = await getEditableFolder(ctx, caller, parentId);
    await requireUsableAudience(ctx, caller, targetGroupIds);
    await requireFreeName(ctx, parentId, name);
    const folder = await insertFolder(ctx, parent, name, targetGroupIds);
    await recordAction(ctx, caller, 'folder.created', folder.path);
    await announceAt(ctx, placeOfFolder(folder));
    return viewFolder(ctx, caller, folder.id);
  });
}

/** A folder that the caller may rename, move or delete, which is a right on its parent. */
export async function getManagedFolder(ctx: Context, caller: Caller, id: string): Promise<FolderRow> {
  const folder = await getEditableFolder(ctx, caller, id);
  if (!folder.parentId) throw refuse('not-allowed');
  await getEditableFolder(ctx, caller, folder.parentId);
  return folder;
}

/** Nobody moves or deletes what they cannot see. */
export async function requireSeesAllIn(ctx: Context, caller: Caller, folder: FolderRow): Promise<void> {
  if (caller.isAdmin) return;
  const subtree = selectSubtree(ctx, folder);
  const hiddenFolder = subtree
    .where('binId', 'is', null)
    .where('id', 'not in', selectAnyFolders(ctx, caller).select('folder.id'));
  const hiddenDocument = ctx.db
    .selectFrom('documents')
    .select('id')
    .where('folderId', 'in', subtree)
    .where('binId', 'is', null)
    .where('id', 'not in', selectAnyDocuments(ctx, caller).select('documents.id').where('folderId', 'in', subtree));
  if (await hiddenFolder.unionAll(hiddenDocument).limit(1).executeTakeFirst())
    throw refuseDocument('folder-holds-hidden-items');
}

/** Gives a folder its name and parent, and derives the path and lineage of everything below it anew. */
export async function placeFolder(ctx: Context, folder: FolderRow, parent: FolderRow, name: string): Promise<void> {
  await ctx.db
    .updateTable('documentFolders')
    .set({ parentId: parent.id, ...folderNameColumns(name) })
    .where('id', '=', folder.id)
    .execute();
  const moved = await ctx.db
    .updateTable('documentFolders')
    .set({
      path: sql`${joinPath(parent.path, name)} || substr(path, length(${folder.path}::text) + 1)`,
      lineage: sql`${uuidArray(parent.lineage)} || lineage[${folder.lineage.length}::int:]`,
    })
    .where('id', 'in', selectSubtree(ctx, folder))
    .returning(sql<number>`cardinality(lineage) - 1`.as('depth'))
    .execute();
  for (const { depth } of moved) requireDepth(depth);
}

async function setEditors(ctx: Context, caller: Caller, folder: FolderRow, editorIds: string[]): Promise<void> {
  if (!caller.isAdmin) throw refuse('admins-only');
  const added = editorIds.filter((id) => !folder.editorIds.includes(id));
  const people = await selectPeople(ctx, folder.companyId).select(callerColumns).where(isAnyOf('id', added)).execute();
  if (people.length < added.length) throw refuse('not-found');
  for (const person of people) {
    if (!(await selectFolders(ctx, person).select('id').where('id', '=', folder.id).executeTakeFirst()))
      throw refuseDocument('editor-outside-audience', { name: person.displayName }).onField('editorIds');
  }
  await ctx.db.updateTable('documentFolders').set({ editorIds }).where('id', '=', folder.id).execute();
}

export function updateFolder(
  ctx: Context,
  caller: Caller,
  id: string,
  { editorIds, allowWidening, ...changes }: BodyOf<typeof folderRoutes.update>,
): Promise<Folder> {
  return changeTree(ctx, caller.companyId, async (ctx) => {
    const changesItself = Object.keys(changes).length > 0;
    const folder = await (changesItself ? getManagedFolder : getEditableFolder)(ctx, caller, id);
    const next = { ...folder, ...changes };

    if (changesItself) {
      const parent = await getEditableFolder(ctx, caller, next.parentId!);
      if (parent.lineage.includes(id)) throw refuseDocument('folder-into-itself');
      await requireUsableAudience(ctx, caller, next.targetGroupIds);
      await requireFreeName(ctx, parent.id, next.name, id);
      if (parent.id !== folder.parentId) {
        await requireSeesAllIn(ctx, caller, folder);
        if (!allowWidening) await refuseWidening(ctx, folder.name, placeOfFolder(folder), placeOfFolder(next));
      }
      await placeFolder(ctx, folder, parent, next.name);
      const { targetGroupIds } = next;
      await ctx.db.updateTable('documentFolders').set({ targetGroupIds }).where('id', '=', id).execute();
    }
    if (editorIds) await setEditors(ctx, caller, folder, editorIds);

    await recordAction(ctx, caller, 'folder.changed', folder.path, { ...changes, editorIds });
    await announceAt(ctx, placeOfFolder(folder), placeOfFolder(next));
    return viewFolder(ctx, caller, id);
  });
}
