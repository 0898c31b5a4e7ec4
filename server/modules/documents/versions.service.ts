import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { BodyOf } from '@contract/kit/route';
import type { documentRoutes, DocumentVersion, StoredDocument } from '@contract/modules/documents/documents';
import { recordAction } from '@server/core/audit/audit';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { enqueue } from '@server/core/jobs/job';
import { attachMedia } from '@server/core/media/attachments';
import { getOwnUpload } from '@server/core/media/media.queries';
import { timestamp } from '@server/platform/clock';
import { paginate } from '@server/platform/database/paginate';
import { getEditableDocument } from './access';
import { announceAt } from './audiences';
import { viewDocument } from './documents.queries';
import { notifyOfUpload, scheduleExpiry } from './notices';
import { askToRead } from './reading.service';
import { indexJob } from './search/index-job';
import { versionMediaKind, type FileColumns } from './tables';
import { changeTree } from './tree';

type VersionFile = FileColumns & { restoredFrom?: number };
type VersionDetails = BodyOf<typeof documentRoutes.restoreVersion>;

export async function getUploadedFile(ctx: Context, caller: Caller, mediaKey: string): Promise<FileColumns> {
  const { sizeBytes, mimeType } = await getOwnUpload(ctx, caller, mediaKey);
  return { mediaKey, sizeBytes, mimeType };
}

/** The document that an earlier request with this `clientId` stored. */
export async function findRetried(ctx: Context, caller: Caller, clientId?: string) {
  if (!clientId) return undefined;
  const stored = await ctx.db
    .selectFrom('documentVersions')
    .select('documentId')
    .where('uploaderId', '=', caller.id)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  return stored && viewDocument(ctx, caller, stored.documentId);
}

/** Adds a version to the history. Returns the columns that make it its document's current one. */
export async function storeVersion(
  ctx: Context,
  { id: uploaderId, companyId }: Caller,
  values: VersionFile & { documentId: string; version: number; note: string; clientId?: string },
) {
  const versionId = randomUUID();
  const uploadedAt = timestamp(ctx.clock);
  const { version, note, mediaKey, sizeBytes, mimeType } = values;
  await ctx.db
    .insertInto('documentVersions')
    .values({ id: versionId, companyId, uploaderId, uploadedAt, ...values })
    .execute();
  await attachMedia(ctx, { key: mediaKey, companyId }, versionMediaKind, versionId);
  await enqueue(ctx, indexJob, companyId, versionId);
  return { versionId, version, versionNote: note, mediaKey, sizeBytes, mimeType, uploadedAt };
}

function publishVersion(
  ctx: Context,
  caller: Caller,
  id: string,
  { note, askAgain, validUntil, dueOn, clientId }: VersionDetails,
  getFile: (ctx: Context) => Promise<VersionFile>,
): Promise<StoredDocument> {
  return changeTree(ctx, caller.companyId, async (ctx) => {
    const retried = await findRetried(ctx, caller, clientId);
    if (retried) return retried;

    const before = await getEditableDocument(ctx, caller, id);
    const version = before.version + 1;
    const current = await storeVersion(ctx, caller, {
      documentId: id,
      version,
      ...(await getFile(ctx)),
      note,
      clientId,
    });
    const asksAgain = askAgain && before.requiresReading;
    const hasNewExpiry = validUntil !== undefined && validUntil !== before.validUntil;
    const after = await ctx.db
      .updateTable('documents')
      .set({
        ...current,
        ...(hasNewExpiry && { validUntil, expiryTold: false }),
        ...(asksAgain && { confirmFromVersion: version, dueOn }),
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();

    await enqueue(ctx, indexJob, caller.companyId, before.versionId);
    if (hasNewExpiry) await scheduleExpiry(ctx, after);
    await (asksAgain ? askToRead : notifyOfUpload)(ctx, caller, after);
    await recordAction(ctx, caller, 'document.replaced', after.name, { version });
    await announceAt(ctx, after);
    return viewDocument(ctx, caller, id);
  });
}

export const replaceDocument = (
  ctx: Context,
  caller: Caller,
  id: string,
  { mediaKey, ...details }: BodyOf<typeof documentRoutes.replace>,
) => publishVersion(ctx, caller, id, details, (ctx) => getUploadedFile(ctx, caller, mediaKey));

export const restoreVersion = (ctx: Context, caller: Caller, id: string, versionId: string, details: VersionDetails) =>
  publishVersion(ctx, caller, id, details, async (ctx) =>
    found(
      await ctx.db
        .selectFrom('documentVersions')
        .select(['mediaKey', 'sizeBytes', 'mimeType', 'version as restoredFrom'])
        .where('documentId', '=', id)
        .where('id', '=', versionId)
        .executeTakeFirst(),
    ),
  );

export async function listVersions(
  ctx: Context,
  caller: Caller,
  id: string,
  page: PageQuery,
): Promise<Page<DocumentVersion>> {
  await getEditableDocument(ctx, caller, id);
  const versions = ctx.db
    .selectFrom('documentVersions')
    .innerJoin('users', 'users.id', 'uploaderId')
    .selectAll('documentVersions')
    .select('users.displayName as uploaderName')
    .where('documentId', '=', id);
  return paginate(versions, { by: ['version'], direction: 'desc' }, page);
}
