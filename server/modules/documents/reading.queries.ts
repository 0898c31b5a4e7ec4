import { sql, type Expression, type SqlBool } from 'kysely';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { QueryOf } from '@contract/kit/route';
import type { Reader, ReadingReport, readingRoutes, ReportSummary } from '@contract/modules/documents/reading';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { byName, selectPeople } from '@server/core/people/people.queries';
import { uuidArray } from '@server/platform/database/conditions';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { editsIn, getEditableDocument, selectAnyDocuments } from './access';
import { lookUpIsAddressee } from './audiences';
import { tallyReaders } from './reader-counts';
import type { DocumentRow } from './tables';

function stateOf({ binId, requiresReading }: DocumentRow): ReportSummary['state'] {
  if (binId) return 'deleted';
  return requiresReading ? 'open' : 'ended';
}

/** A report outlasts its document. */
export const getReportedDocument = (ctx: Context, caller: Caller, id: string): Promise<DocumentRow> =>
  getEditableDocument(ctx, caller, id, selectAnyDocuments);

/** A condition on `users`. */
export const hasConfirmedFrom = (documentId: string | Expression<unknown>, version: number | Expression<unknown>) =>
  sql<boolean>`exists (
    select from document_confirmations own
    where own.document_id = ${documentId} and own.user_id = users.id and own.version >= ${version})`;

/** Once reading is no longer required, a confirmation of any version counts. */
export const firstCountingVersion = (document: DocumentRow): number =>
  stateOf(document) === 'open' ? document.confirmFromVersion! : 1;

/**
 * The people in a document's report: today's audience, so later joiners too, and whoever has confirmed,
 * even if they have left since. Once reading is no longer required, only the latter.
 */
export async function readersOf(ctx: Context, document: DocumentRow) {
  const hasConfirmed = hasConfirmedFrom(document.id, firstCountingVersion(document));
  const isAsked = stateOf(document) === 'open' ? await lookUpIsAddressee(ctx, document) : sql<SqlBool>`false`;
  const people = selectPeople(ctx, document.companyId);
  return {
    isAsked,
    all: people.where(sql<SqlBool>`(${isAsked} or ${hasConfirmed})`),
    confirmed: people.where(hasConfirmed),
    missing: people.where(isAsked).where(sql<SqlBool>`not ${hasConfirmed}`),
  };
}

export async function getReport(ctx: Context, caller: Caller, id: string, allGroups: boolean): Promise<ReadingReport> {
  const document = await getReportedDocument(ctx, caller, id);
  const { isAsked } = await readersOf(ctx, document);
  const tally = await tallyReaders(ctx, document, firstCountingVersion(document), isAsked, allGroups);
  return { ...document, state: stateOf(document), ...tally };
}

export async function listReports(ctx: Context, caller: Caller, query: PageQuery): Promise<Page<ReportSummary>> {
  const documents = selectAnyDocuments(ctx, caller)
    .selectAll('documents')
    .where('confirmFromVersion', 'is not', null)
    .where(editsIn(caller));
  const isOver = sql`(documents.bin_id is not null or not documents.requires_reading)`;
  const page = await paginate(documents, { by: [isOver, 'documents.name', 'documents.id'], direction: 'asc' }, query);
  return mapPage(page, (document) => ({ ...document, state: stateOf(document) }));
}

export async function listReaders(
  ctx: Context,
  caller: Caller,
  id: string,
  { status, groupId, ...page }: QueryOf<typeof readingRoutes.readers>,
): Promise<Page<Reader>> {
  const document = await getReportedDocument(ctx, caller, id);
  const latest = <Value>(column: string) => sql<Value | null>`(
    select ${sql.ref(column)} from document_confirmations where document_id = ${id} and user_id = users.id
    order by version desc limit 1)`;
  const readers = await readersOf(ctx, document);
  const chosen = readers[status ?? 'all']
    .select(['users.id', 'users.displayName', 'users.department', 'users.photoKey'])
    .select([latest<number>('version').as('confirmedVersion'), latest<string>('confirmedAt').as('confirmedAt')])
    .select(sql<boolean>`users.status <> 'active'`.as('hasLeft'))
    .$if(groupId !== undefined, (query) => query.where('users.groupIds', '@>', uuidArray([groupId!])));
  return mapPage(await paginate(chosen, byName, page), (reader) => ({
    ...reader,
    hasConfirmed: (reader.confirmedVersion ?? 0) >= firstCountingVersion(document),
  }));
}
