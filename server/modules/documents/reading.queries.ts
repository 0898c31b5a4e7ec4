import { sql, type SqlBool } from 'kysely';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { QueryOf } from '@contract/kit/route';
import type { Reader, ReadingReport, readingRoutes, ReportSummary } from '@contract/modules/documents/reading';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { byName, selectPeople } from '@server/core/people/people.queries';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { editsIn, getEditableDocument, selectAnyDocuments } from './access';
import { isAddressee } from './audiences';
import type { DocumentRow } from './tables';

export function stateOf({ binId, requiresReading }: DocumentRow): ReportSummary['state'] {
  if (binId) return 'deleted';
  return requiresReading ? 'open' : 'ended';
}

/** A report outlasts its document. */
export const getReportedDocument = (ctx: Context, caller: Caller, id: string): Promise<DocumentRow> =>
  getEditableDocument(ctx, caller, id, selectAnyDocuments);

/**
 * The people in a document's report: today's audience, so later joiners too, and whoever has confirmed,
 * even if they have left since. Once reading is no longer required, only the latter.
 */
export async function readersOf(ctx: Context, document: DocumentRow) {
  const isOpen = stateOf(document) === 'open';
  const hasConfirmed = sql<boolean>`coalesce(latest.version >= ${isOpen ? document.confirmFromVersion : 1}, false)`;
  const isAsked = isOpen ? (await isAddressee(ctx, document)).condition : sql<SqlBool>`false`;
  // Unlike `distinct on`, this lets a page of people look up only their own confirmations.
  const latest = ctx.db
    .selectFrom('documentConfirmations as own')
    .select(['userId', 'version', 'confirmedAt'])
    .where('documentId', '=', document.id).where(sql<SqlBool>`not exists (
      select from document_confirmations later
      where later.document_id = own.document_id and later.user_id = own.user_id and later.version > own.version)`);
  const readers = selectPeople(ctx, document.companyId)
    .leftJoin(latest.as('latest'), 'latest.userId', 'users.id')
    .where(sql<SqlBool>`(${isAsked} or ${hasConfirmed})`);
  return { readers, hasConfirmed, missing: readers.where(sql<SqlBool>`not ${hasConfirmed}`) };
}

/** One row for each combination of groups, of which even a large company has few. */
async function tallyByGroups(ctx: Context, document: DocumentRow) {
  const { readers, hasConfirmed } = await readersOf(ctx, document);
  return readers
    .select(['users.groupIds', sql<number>`count(*)`.as('total')])
    .select(sql<number>`count(*) filter (where ${hasConfirmed})`.as('confirmed'))
    .groupBy('users.groupIds')
    .execute();
}

const sumOf = (tallies: { total: number; confirmed: number }[]) => ({
  total: tallies.reduce((sum, { total }) => sum + total, 0),
  confirmed: tallies.reduce((sum, { confirmed }) => sum + confirmed, 0),
});

export async function getReport(ctx: Context, caller: Caller, id: string): Promise<ReadingReport> {
  const document = await getReportedDocument(ctx, caller, id);
  const tallies = await tallyByGroups(ctx, document);
  const groups = await ctx.db
    .selectFrom('groups')
    .select(['id', 'name'])
    .where('companyId', '=', caller.companyId)
    .orderBy('name')
    .execute();
  return {
    ...document,
    state: stateOf(document),
    ...sumOf(tallies),
    groups: groups
      .map((group) => ({ ...group, ...sumOf(tallies.filter(({ groupIds }) => groupIds.includes(group.id))) }))
      .filter(({ total }) => total > 0),
  };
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
  const { readers, hasConfirmed } = await readersOf(ctx, await getReportedDocument(ctx, caller, id));
  const chosen = readers
    .select(['users.id', 'users.displayName', 'users.department', 'users.photoKey'])
    .select(['latest.version as confirmedVersion', 'latest.confirmedAt', hasConfirmed.as('hasConfirmed')])
    .select(sql<boolean>`users.status <> 'active'`.as('hasLeft'))
    .$if(status !== undefined, (query) => query.where(hasConfirmed, '=', status === 'confirmed'))
    .$if(groupId !== undefined, (query) => query.where(sql<SqlBool>`${groupId}::uuid = any(users.group_ids)`));
  return paginate(chosen, byName, page);
}
