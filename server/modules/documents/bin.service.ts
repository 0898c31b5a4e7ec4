import { sql, type SqlBool } from 'kysely';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { BinItem } from '@contract/modules/documents/folders';
import { documentLimits } from '@contract/modules/documents/limits';
import { refuseDocument } from '@contract/modules/documents/refusals';
import { recordAction } from '@server/core/audit/audit';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { defineJob, enqueue, enqueueEach } from '@server/core/jobs/job';
import { detachMedia } from '@server/core/media/attachments';
import { withdrawNotifications } from '@server/core/notifications/notify';
import { days, timestamp } from '@server/platform/clock';
import { isAnyOf } from '@server/platform/database/conditions';
import { paginate } from '@server/platform/database/paginate';
import { editsIn, getEditableDocument, selectAnyDocuments, selectAnyFolders } from './access';
import { announceAt } from './audiences';
import { getManagedFolder, placeFolder, placeOfFolder, requireSeesAllIn } from './folders.service';
import { scheduleExpiry } from './notices';
import { indexJob } from './search/index-job';
import { versionMediaKind } from './tables';
import { changeTree, documentNameColumns, freeName, selectSubtree } from './tree';

const keptMs = days(documentLimits.binDays);

async function purge(ctx: Context, companyId: string, id: string): Promise<void> {
  const subtree = selectSubtree(ctx, { id, companyId });
  const documents = await ctx.db
    .updateTable('documents')
    .set({ isPurged: true, folderId: companyId, targetGroupIds: [], versionNote: '' })
    .where('companyId', '=', companyId)
    .where('binId', 'is not', null)
    .where((eb) => eb.or([eb('id', '=', id), eb('folderId', 'in', subtree)]))
    .returning(['id', 'versionId'])
    .execute();
  const ids = documents.map((document) => document.id);

  const versions = await ctx.db
    .deleteFrom('documentVersions')
    .where(isAnyOf('documentId', ids))
    .returning('id')
    .execute();
  await detachMedia(
    ctx,
    versionMediaKind,
    versions.map((version) => version.id),
  );
  await enqueueEach(
    ctx,
    indexJob,
    companyId,
    documents.map(({ versionId }) => versionId),
  );
  await withdrawNotifications(ctx, ids);
  await ctx.db.deleteFrom('documentMarks').where(isAnyOf('documentId', ids)).execute();
  await ctx.db
    .deleteFrom('documents')
    .where(isAnyOf('id', ids))
    .where(sql<SqlBool>`not exists (select from document_confirmations where document_id = documents.id)`)
    .execute();
  await ctx.db.deleteFrom('documentFolders').where('id', 'in', subtree).execute();
}

export const purgeJob = defineJob<string>({
  module: 'documents',
  kind: 'purge-document-bin',
  run: (ctx, companyId, id) =>
    changeTree(ctx, companyId, async (ctx) => {
      // It may have been restored meanwhile, and even deleted again.
      const due = (table: 'documents' | 'documentFolders') =>
        ctx.db
          .selectFrom(table)
          .select('id')
          .where('id', '=', id)
          .where('binnedAt', '<=', timestamp(ctx.clock, -keptMs));
      if (await due('documents').unionAll(due('documentFolders')).executeTakeFirst()) await purge(ctx, companyId, id);
    }),
});

/** The columns that put something in the bin now. It also schedules the day when it goes for good. */
async function startBinPeriod(ctx: Context, companyId: string, binId: string) {
  const binnedAt = timestamp(ctx.clock);
  await enqueue(ctx, purgeJob, companyId, binId, timestamp(ctx.clock, keptMs));
  return { binId, binnedAt };
}

export function binDocument(ctx: Context, caller: Caller, id: string): Promise<void> {
  return changeTree(ctx, caller.companyId, async (ctx) => {
    const document = await getEditableDocument(ctx, caller, id);
    const binned = await startBinPeriod(ctx, caller.companyId, id);
    await ctx.db.updateTable('documents').set(binned).where('id', '=', id).execute();
    await recordAction(ctx, caller, 'document.deleted', document.name);
    await announceAt(ctx, document);
  });
}

export function binFolder(ctx: Context, caller: Caller, id: string): Promise<void> {
  return changeTree(ctx, caller.companyId, async (ctx) => {
    const folder = await getManagedFolder(ctx, caller, id);
    await requireSeesAllIn(ctx, caller, folder);
    const binned = await startBinPeriod(ctx, caller.companyId, id);
    const subtree = selectSubtree(ctx, folder);
    await ctx.db
      .updateTable('documents')
      .set(binned)
      .where('folderId', 'in', subtree)
      .where('binId', 'is', null)
      .execute();
    await ctx.db
      .updateTable('documentFolders')
      .set(binned)
      .where('id', 'in', subtree)
      .where('binId', 'is', null)
      .execute();
    await recordAction(ctx, caller, 'folder.deleted', folder.path);
    await announceAt(ctx, placeOfFolder(folder));
  });
}

function selectBin(ctx: Context, caller: Caller) {
  const documents = selectAnyDocuments(ctx, caller)
    .select([
      'documents.id',
      'documents.name',
      'documents.binnedAt',
      'mimeType',
      'folderId',
      'folder.path as folderPath',
    ])
    .select(sql<BinItem['kind']>`'document'`.as('kind'))
    .whereRef('documents.binId', '=', 'documents.id')
    .where('isPurged', '=', false)
    .where(editsIn(caller));
  const folders = selectAnyFolders(ctx, caller)
    .innerJoin('documentFolders as parent', 'parent.id', 'folder.parentId')
    .select(['folder.id', 'folder.name', 'folder.binnedAt', sql<string>`''`.as('mimeType')])
    .select(['parent.id as folderId', 'parent.path as folderPath', sql<BinItem['kind']>`'folder'`.as('kind')])
    .whereRef('folder.binId', '=', 'folder.id')
    .where(editsIn(caller, sql`parent.lineage`));
  return ctx.db.selectFrom(documents.unionAll(folders).as('item')).selectAll().$narrowType<{ binnedAt: string }>();
}

export const listBin = (ctx: Context, caller: Caller, page: PageQuery): Promise<Page<BinItem>> =>
  paginate(selectBin(ctx, caller), { by: ['item.binnedAt', 'item.id'], direction: 'desc' }, page);

const getBinItem = async (ctx: Context, caller: Caller, id: string) =>
  found(await selectBin(ctx, caller).where('id', '=', id).executeTakeFirst());

const getFolder = (ctx: Context, id: string) =>
  ctx.db.selectFrom('documentFolders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** Only into the folder that it came from, so that it keeps every audience that it had. */
export function restoreFromBin(ctx: Context, caller: Caller, id: string): Promise<void> {
  const { companyId } = caller;
  return changeTree(ctx, companyId, async (ctx) => {
    const item = await getBinItem(ctx, caller, id);
    const parent = await getFolder(ctx, item.folderId);
    if (parent.binId) throw refuseDocument('restore-folder-first', { name: (await getFolder(ctx, parent.binId)).name });

    const name = await freeName(ctx, item.kind, parent.id, item.name);
    if (item.kind === 'folder') await placeFolder(ctx, await getFolder(ctx, id), parent, name);
    else await ctx.db.updateTable('documents').set(documentNameColumns(name)).where('id', '=', id).execute();

    const restored = { binId: null, binnedAt: null };
    await ctx.db
      .updateTable('documentFolders')
      .set(restored)
      .where('companyId', '=', companyId)
      .where('binId', '=', id)
      .execute();
    const documents = await ctx.db
      .updateTable('documents')
      .set(restored)
      .where('companyId', '=', companyId)
      .where('binId', '=', id)
      .returningAll()
      .execute();
    for (const document of documents) await scheduleExpiry(ctx, document);
    await recordAction(ctx, caller, `${item.kind}.restored`, name);
    await announceAt(ctx, { companyId, folderId: parent.id });
  });
}

export function purgeFromBin(ctx: Context, admin: Caller, id: string): Promise<void> {
  const { companyId } = admin;
  return changeTree(ctx, companyId, async (ctx) => {
    const { kind, name, folderId } = await getBinItem(ctx, admin, id);
    await purge(ctx, companyId, id);
    await recordAction(ctx, admin, `${kind}.purged`, name);
    await announceAt(ctx, { companyId, folderId });
  });
}
