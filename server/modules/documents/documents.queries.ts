import { sql, type SqlBool } from 'kysely';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { BodyOf, QueryOf } from '@contract/kit/route';
import type { documentRoutes, Shelf, SortOrder, StoredDocument } from '@contract/modules/documents/documents';
import { documentLimits } from '@contract/modules/documents/limits';
import { folderNamesOf } from '@contract/modules/documents/names';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { days, timestamp } from '@server/platform/clock';
import { uuidArray } from '@server/platform/database/conditions';
import { paginate } from '@server/platform/database/paginate';
import { editsIn, isAddressedTo, selectDocuments } from './access';
import { followPath } from './tree';

const todayAt = (ctx: Context, companyId: string) =>
  sql`(select (${timestamp(ctx.clock)}::timestamptz at time zone time_zone)::date from companies where id = ${companyId})`;

export const isExpired = (ctx: Context, companyId: string) =>
  sql<boolean>`coalesce(documents.valid_until < ${todayAt(ctx, companyId)}, false)`;

const confirmedAt = (caller: Caller) => sql<string | null>`(
  select max(confirmed_at) from document_confirmations c
  where c.document_id = documents.id and c.user_id = ${caller.id} and c.version >= documents.confirm_from_version)`;

const mustConfirm = (caller: Caller) =>
  sql<boolean>`(documents.requires_reading and ${isAddressedTo(caller)} and ${confirmedAt(caller)} is null)`;

function selectViews(ctx: Context, caller: Caller) {
  const mark = sql<StoredDocument['mark']>`case
    when marks.opened_version < documents.version then 'changed'
    when marks.opened_version is null and documents.uploaded_at > ${timestamp(ctx.clock, -days(documentLimits.newForDays))} then 'new'
    end`;
  return selectDocuments(ctx, caller)
    .leftJoin('documentMarks as marks', (join) =>
      join.onRef('marks.documentId', '=', 'documents.id').on('marks.userId', '=', caller.id),
    )
    .select([
      'documents.id',
      'documents.name',
      'documents.targetGroupIds',
      'folderId',
      'folder.path as folderPath',
      'mediaKey',
      'sizeBytes',
      'mimeType',
      'uploadedAt',
      'version',
      'versionNote',
      'validUntil',
      'alwaysOnDevice',
      'requiresReading',
      'dueOn',
      isExpired(ctx, caller.companyId).as('isExpired'),
      mustConfirm(caller).as('mustConfirm'),
      confirmedAt(caller).as('confirmedAt'),
      sql<boolean>`coalesce(marks.is_favourite, false)`.as('isFavourite'),
      mark.as('mark'),
      editsIn(caller).as('canEdit'),
    ]);
}

export const viewDocument = async (ctx: Context, caller: Caller, id: string): Promise<StoredDocument> =>
  found(await selectViews(ctx, caller).where('documents.id', '=', id).executeTakeFirst());

const orders = {
  name: { by: ['documents.name', 'documents.id'], direction: 'asc' as const },
  date: { by: ['documents.uploadedAt', 'documents.id'], direction: 'desc' as const },
  size: { by: ['documents.sizeBytes', 'documents.id'], direction: 'desc' as const },
};

function listShelf(ctx: Context, caller: Caller, shelf: Shelf, sort: SortOrder, page: PageQuery) {
  const views = selectViews(ctx, caller);
  switch (shelf) {
    case 'favourites':
      return paginate(views.where('marks.isFavourite', '=', true), orders[sort], page);
    case 'recent': {
      const opened = views.where('marks.openedAt', 'is not', null);
      return paginate(opened, { by: ['marks.openedAt', 'documents.id'], direction: 'desc' }, page);
    }
    case 'to-read': {
      const by = [sql`coalesce(documents.due_on, 'infinity')`, ...orders.name.by];
      return paginate(views.where(mustConfirm(caller)), { by, direction: 'asc' }, page);
    }
  }
}

export async function listDocuments(
  ctx: Context,
  caller: Caller,
  { folderPath, folderId, shelf, sort, ...page }: QueryOf<typeof documentRoutes.list>,
): Promise<Page<StoredDocument>> {
  if (shelf) return listShelf(ctx, caller, shelf, sort, page);
  if (!folderId) {
    const names = folderNamesOf(folderPath);
    const { id, depth } = await followPath(ctx, caller.companyId, names);
    if (depth < names.length) return { items: [], nextCursor: null };
    folderId = id;
  }
  return paginate(selectViews(ctx, caller).where('documents.folderId', '=', folderId), orders[sort], page);
}

export function listForDevice(
  ctx: Context,
  caller: Caller,
  { documentIds, folderIds }: BodyOf<typeof documentRoutes.forDevice>,
  page: PageQuery,
) {
  const isInKeptFolder = sql<boolean>`folder.lineage && ${uuidArray(folderIds)}`;
  // Three index look-ups, where one condition with "or" would read every document of the company.
  const candidates = sql<SqlBool>`documents.id = any(${uuidArray(documentIds)}
    || array(select id from documents where company_id = ${caller.companyId} and (always_on_device or requires_reading))
    || array(select id from documents where folder_id = any(array(
         select id from document_folders where company_id = ${caller.companyId} and lineage && ${uuidArray(folderIds)}))))`;
  const views = selectViews(ctx, caller)
    .select(isInKeptFolder.as('isInKeptFolder'))
    .where(candidates)
    .where(
      sql<SqlBool>`(documents.id = any(${uuidArray(documentIds)}) or ${isInKeptFolder} or ${mustConfirm(caller)}
        or (documents.always_on_device and ${isAddressedTo(caller)}))`,
    );
  return paginate(views, { by: ['documents.id'], direction: 'asc' }, page);
}
