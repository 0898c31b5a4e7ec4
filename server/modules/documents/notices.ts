import { sql } from 'kysely';
import { documentOptionsSchema } from '@contract/modules/documents/options';
import type { Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { defineJob, enqueue } from '@server/core/jobs/job';
import { readOptions } from '@server/core/modules/modules.queries';
import { notify } from '@server/core/notifications/notify';
import { addresseeIds, announceAt, editorsOf } from './audiences';
import { isExpired } from './documents.queries';
import type { DocumentRow } from './tables';

type NoticeKind = 'document-added' | 'document-replaced' | 'reading-required' | 'reading-reminder' | 'document-expired';

export const notifyAbout = (ctx: Context, document: DocumentRow, kind: NoticeKind, userIds: string[]) =>
  notify(ctx, document.companyId, userIds, {
    module: 'documents',
    kind,
    params: { name: document.name, ...(document.dueOn && { dueOn: document.dueOn }) },
    recordId: document.id,
  });

/** Tells a document's audience of a new file, where the company has chosen that. */
export async function notifyOfUpload(ctx: Context, uploader: Caller, document: DocumentRow): Promise<void> {
  const { notifyOnNew } = await readOptions(ctx, document.companyId, 'documents', documentOptionsSchema);
  if (!notifyOnNew) return;
  const others = (await addresseeIds(ctx, document)).filter((id) => id !== uploader.id);
  await notifyAbout(ctx, document, document.version === 1 ? 'document-added' : 'document-replaced', others);
}

export const expiryJob = defineJob<string>({
  module: 'documents',
  kind: 'tell-document-expiry',
  run: (ctx, companyId, documentId) =>
    transact(ctx, async (ctx) => {
      const document = await ctx.db
        .updateTable('documents')
        .set({ expiryTold: true })
        .where('id', '=', documentId)
        .where('binId', 'is', null)
        .where('expiryTold', '=', false)
        .where(isExpired(ctx, companyId))
        .returningAll()
        .executeTakeFirst();
      if (!document) return;
      const { named, admins } = await editorsOf(ctx, document);
      await notifyAbout(ctx, document, 'document-expired', named.length > 0 ? named : admins);
      await announceAt(ctx, document);
    }),
});

/** For the midnight that ends a document's last valid day. A job for a date that was changed does nothing. */
export async function scheduleExpiry(ctx: Context, { id, companyId, validUntil }: DocumentRow): Promise<void> {
  if (!validUntil) return;
  const { midnight } = await ctx.db
    .selectFrom('companies')
    .select(sql<string>`least(${validUntil}::date + 1, '9999-01-01')::timestamp at time zone time_zone`.as('midnight'))
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  await enqueue(ctx, expiryJob, companyId, id, midnight);
}
