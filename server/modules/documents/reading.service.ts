import { refuse } from '@contract/core/refusals';
import { refuseDocument } from '@contract/modules/documents/refusals';
import { announceChange } from '@server/core/announce';
import { recordAction } from '@server/core/audit/audit';
import { found, type Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { settleNotifications } from '@server/core/notifications/notify';
import { timestamp } from '@server/platform/clock';
import { listIds } from '@server/platform/database/list-ids';
import { getEditableDocument, selectAnyDocuments } from './access';
import { editorsOf } from './audiences';
import { notifyAbout } from './notices';
import { recountReader } from './reader-counts';
import { readersOf } from './reading.queries';
import type { DocumentRow } from './tables';

const missingIds = async (ctx: Context, document: DocumentRow): Promise<string[]> =>
  listIds((await readersOf(ctx, document)).missing);

export async function askToRead(ctx: Context, asker: Caller, document: DocumentRow): Promise<void> {
  const others = (await missingIds(ctx, document)).filter((id) => id !== asker.id);
  await notifyAbout(ctx, document, 'reading-required', others);
}

export function remindMissing(ctx: Context, caller: Caller, id: string): Promise<{ reminded: number }> {
  return transact(ctx, async (ctx) => {
    const document = await getEditableDocument(ctx, caller, id);
    if (!document.requiresReading) throw refuseDocument('reading-not-required');
    const userIds = await missingIds(ctx, document);
    await notifyAbout(ctx, document, 'reading-reminder', userIds);
    await recordAction(ctx, caller, 'document.reminded', document.name, { people: userIds.length });
    return { reminded: userIds.length };
  });
}

/**
 * Stores the version that was really read, at the server's time. One made offline may arrive after a new
 * version, the end of the duty or a move to the bin, and is evidence all the same.
 */
export function confirmReading(ctx: Context, caller: Caller, id: string, version: number): Promise<void> {
  return transact(ctx, async (ctx) => {
    const documents = selectAnyDocuments(ctx, caller).selectAll('documents').where('isPurged', '=', false);
    const document = found(await documents.where('documents.id', '=', id).forShare('documents').executeTakeFirst());
    if (version > document.version) throw refuse('not-found');
    if (document.confirmFromVersion === null) throw refuseDocument('reading-not-required');
    const confirmation = ctx.db
      .insertInto('documentConfirmations')
      .values({
        companyId: caller.companyId,
        documentId: id,
        userId: caller.id,
        version,
        documentName: document.name,
        confirmedAt: timestamp(ctx.clock),
      })
      .onConflict((conflict) => conflict.doNothing());
    await recountReader(ctx, caller, id, () => confirmation.execute());
    if (version >= document.confirmFromVersion) await settleNotifications(ctx, caller.id, id);
    const { named, admins } = await editorsOf(ctx, document);
    announceChange(ctx, [caller.id, ...named, ...admins], 'documents');
  });
}
