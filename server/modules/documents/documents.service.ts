import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { refuse } from '@contract/core/refusals';
import type { BodyOf } from '@contract/kit/route';
import type { documentRoutes, StoredDocument } from '@contract/modules/documents/documents';
import { refuseDocument } from '@contract/modules/documents/refusals';
import { announceChange } from '@server/core/announce';
import { recordAction } from '@server/core/audit/audit';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { settleNotifications } from '@server/core/notifications/notify';
import { timestamp } from '@server/platform/clock';
import { getEditableDocument, getEditableFolder, visibleDocumentIds } from './access';
import { announceAt, refuseWidening, requireUsableAudience } from './audiences';
import { viewDocument } from './documents.queries';
import { ensureFolder } from './folders.service';
import { notifyOfUpload, scheduleExpiry } from './notices';
import { askToRead } from './reading.service';
import { changeTree, documentNameColumns, freeName, holderOfName } from './tree';
import { findRetried, getUploadedFile, storeVersion } from './versions.service';

/** The refusal names the other document where the caller sees it, so that the app can offer to replace it. */
async function requireFreeName(ctx: Context, caller: Caller, folderId: string, name: string, ownId?: string) {
  const holder = await holderOfName(ctx, 'document', folderId, name);
  if (!holder || holder === ownId) return;
  const [documentId] = await visibleDocumentIds(ctx, caller, [holder]);
  throw refuseDocument('item-name-taken', { name, ...(documentId && { documentId }) }).onField('name');
}

export function createDocument(
  ctx: Context,
  caller: Caller,
  { folderPath, folderId, name, mediaKey, targetGroupIds, keepBoth, clientId }: BodyOf<typeof documentRoutes.create>,
): Promise<StoredDocument> {
  const { companyId } = caller;
  return changeTree(ctx, companyId, async (ctx) => {
    const retried = await findRetried(ctx, caller, clientId);
    if (retried) return retried;

    const folder = await (folderId ? getEditableFolder(ctx, caller, folderId) : ensureFolder(ctx, caller, folderPath));
    await requireUsableAudience(ctx, caller, targetGroupIds);
    const file = await getUploadedFile(ctx, caller, mediaKey);
    if (keepBoth) name = await freeName(ctx, 'document', folder.id, name);
    else await requireFreeName(ctx, caller, folder.id, name);

    const id = randomUUID();
    const current = await storeVersion(ctx, caller, { documentId: id, version: 1, ...file, note: '', clientId });
    const document = await ctx.db
      .insertInto('documents')
      .values({ id, companyId, folderId: folder.id, ...documentNameColumns(name), targetGroupIds, ...current })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordAction(ctx, caller, 'document.created', name);
    await notifyOfUpload(ctx, caller, document);
    await announceAt(ctx, document);
    return viewDocument(ctx, caller, id);
  });
}

export function updateDocument(
  ctx: Context,
  caller: Caller,
  id: string,
  { allowWidening, ...changes }: BodyOf<typeof documentRoutes.update>,
): Promise<StoredDocument> {
  return changeTree(ctx, caller.companyId, async (ctx) => {
    const before = await getEditableDocument(ctx, caller, id);
    const next = { ...before, ...changes };
    if (next.alwaysOnDevice !== before.alwaysOnDevice && !caller.isAdmin) throw refuse('admins-only');
    await getEditableFolder(ctx, caller, next.folderId);
    await requireUsableAudience(ctx, caller, next.targetGroupIds);
    await requireFreeName(ctx, caller, next.folderId, next.name, id);
    if (next.folderId !== before.folderId && !allowWidening) await refuseWidening(ctx, before.name, before, next);

    const startsReading = next.requiresReading && !before.requiresReading;
    const hasNewExpiry = next.validUntil !== before.validUntil;
    const after = await ctx.db
      .updateTable('documents')
      .set({
        ...changes,
        ...documentNameColumns(next.name),
        ...(hasNewExpiry && { expiryTold: false }),
        ...(startsReading && { confirmFromVersion: before.version }),
        ...(!next.requiresReading && { dueOn: null }),
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();

    if (hasNewExpiry) await scheduleExpiry(ctx, after);
    if (startsReading) await askToRead(ctx, caller, after);
    await recordAction(ctx, caller, 'document.changed', after.name, changes);
    await announceAt(ctx, before, after);
    return viewDocument(ctx, caller, id);
  });
}

const insertMark = (ctx: Context, caller: Caller, documentId: string, values: object) =>
  ctx.db.insertInto('documentMarks').values({ companyId: caller.companyId, userId: caller.id, documentId, ...values });

export async function setFavourite(ctx: Context, caller: Caller, id: string, isFavourite: boolean): Promise<void> {
  await viewDocument(ctx, caller, id);
  await insertMark(ctx, caller, id, { isFavourite })
    .onConflict((conflict) => conflict.columns(['userId', 'documentId']).doUpdateSet({ isFavourite }))
    .execute();
  announceChange(ctx, [caller.id], 'documents');
}

export async function markOpened(ctx: Context, caller: Caller, id: string, version: number): Promise<void> {
  const document = await viewDocument(ctx, caller, id);
  if (version > document.version) throw refuse('not-found');
  const openedAt = timestamp(ctx.clock);
  await insertMark(ctx, caller, id, { openedAt, openedVersion: version })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'documentId']).doUpdateSet({
        openedAt,
        openedVersion: sql`greatest(document_marks.opened_version, excluded.opened_version)`,
      }),
    )
    .execute();
  await settleNotifications(ctx, caller.id, id);
  announceChange(ctx, [caller.id], 'documents');
}
