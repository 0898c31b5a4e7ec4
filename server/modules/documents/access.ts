/**
 * The one visibility rule: a person sees a document when they match its audience and that of every folder
 * above it. Admins see everything. A folder's editors change what they see in it and below it.
 */
import { sql, type Expression, type SqlBool } from 'kysely';
import { refuse } from '@contract/core/refusals';
import { found, inAudience, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { isAnyOf } from '@server/platform/database/conditions';
import { listIds } from '@server/platform/database/list-ids';
import type { DocumentRow, FolderRow } from './tables';

const always = sql<SqlBool>`true`;

const inFolderAudience = (caller: Caller) => sql<SqlBool>`not (folder.lineage && array(
  select gate.id from document_folders gate
  where gate.company_id = ${caller.companyId} and gate.target_group_ids <> '{}'
    and not ${inAudience('gate.targetGroupIds', caller)}))`;

/** Whether a document is meant for the caller. Duties follow this, also for admins. */
export const isAddressedTo = (caller: Caller): Expression<SqlBool> =>
  sql<SqlBool>`(${inAudience('documents.targetGroupIds', caller)} and ${inFolderAudience(caller)})`;

/** Whether the caller may change what is in a folder that they see. */
export const editsIn = (caller: Caller, lineage: Expression<unknown> = sql`folder.lineage`) =>
  caller.isAdmin
    ? sql<boolean>`true`
    : sql<boolean>`(${lineage} && array(
        select edited.id from document_folders edited
        where edited.company_id = ${caller.companyId} and edited.editor_ids <> '{}'
          and ${caller.id}::uuid = any(edited.editor_ids)))`;

/** Binned ones included. */
export const selectAnyFolders = (ctx: Context, caller: Caller) =>
  ctx.db
    .selectFrom('documentFolders as folder')
    .where('folder.companyId', '=', caller.companyId)
    .where(caller.isAdmin ? always : inFolderAudience(caller));

export const selectFolders = (ctx: Context, caller: Caller) =>
  selectAnyFolders(ctx, caller).where('folder.binId', 'is', null);

/** Binned ones included, and for admins the purged ones that have confirmations. */
export const selectAnyDocuments = (ctx: Context, caller: Caller) =>
  ctx.db
    .selectFrom('documents')
    .innerJoin('documentFolders as folder', 'folder.id', 'documents.folderId')
    .where('documents.companyId', '=', caller.companyId)
    .where(caller.isAdmin ? always : sql<SqlBool>`(not documents.is_purged and ${isAddressedTo(caller)})`);

export const selectDocuments = (ctx: Context, caller: Caller) =>
  selectAnyDocuments(ctx, caller).where('documents.binId', 'is', null);

function requireEditable<Row extends { canEdit: boolean }>(row: Row | undefined): Row {
  if (!found(row).canEdit) throw refuse('not-allowed');
  return row!;
}

/** A folder whose content the caller may change. */
export async function getEditableFolder(ctx: Context, caller: Caller, id: string): Promise<FolderRow> {
  const folders = selectFolders(ctx, caller).selectAll('folder').select(editsIn(caller).as('canEdit'));
  return requireEditable(await folders.where('folder.id', '=', id).executeTakeFirst());
}

export async function getEditableDocument(
  ctx: Context,
  caller: Caller,
  id: string,
  among = selectDocuments,
): Promise<DocumentRow> {
  const documents = among(ctx, caller).selectAll('documents').select(editsIn(caller).as('canEdit'));
  return requireEditable(await documents.where('documents.id', '=', id).executeTakeFirst());
}

export const visibleDocumentIds = (ctx: Context, caller: Caller, ids: string[]): Promise<string[]> =>
  listIds(selectDocuments(ctx, caller).where(isAnyOf('documents.id', ids)), 'documents.id');

/** Earlier versions are for editors, so that replacing a wrong file takes it away from everyone else. */
export async function mayReadVersion(ctx: Context, caller: Caller, versionIds: string[]): Promise<boolean> {
  const readable = await selectDocuments(ctx, caller)
    .innerJoin('documentVersions as version', 'version.documentId', 'documents.id')
    .select('version.id')
    .where(isAnyOf('version.id', versionIds))
    .where(sql<SqlBool>`(version.id = documents.version_id or ${editsIn(caller)})`)
    .executeTakeFirst();
  return readable !== undefined;
}
