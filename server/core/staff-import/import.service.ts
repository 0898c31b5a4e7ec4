import type { Company } from '@contract/core/companies';
import {
  importEvents,
  importLimits,
  refuseImport,
  type ImportResult,
  type importRoutes,
} from '@contract/core/staff-import';
import { Refusal } from '@contract/kit/refusal';
import type { QueryOf } from '@contract/kit/route';
import { batchesOf } from '@server/platform/batches';
import { createFileReader } from '@server/platform/file-reader/file-reader';
import { announceToCompany, emitTo } from '../announce';
import { recordAction } from '../audit/audit';
import type { Caller } from '../caller';
import { getCompany } from '../companies/companies.queries';
import type { Context } from '../context';
import { planRows, problemsWithAccounts, type NamedGroups, type Plan } from './plan';
import type { StaffEntry } from './read-entries';
import type { ListAnswer, ListRequest } from './read-staff-list.worker';
import { writeRows } from './write-rows';

// Short transactions, because chat shares the embedded database's one connection.
const rowsPerWrite = 50;
const rowsPerPreview = 500;

export const createListReader = () => createFileReader<ListRequest, ListAnswer>('read-staff-list', importLimits);

async function readGroups(ctx: Context, companyId: string): Promise<NamedGroups> {
  const groups = await ctx.db.selectFrom('groups').select(['id', 'name']).where('companyId', '=', companyId).execute();
  return new Map(groups.map((group) => [group.name.toLowerCase(), group]));
}

function groupsNamedIn(entries: StaffEntry[], existing: NamedGroups): NamedGroups {
  const named: NamedGroups = new Map();
  for (const name of entries.flatMap(({ groups = [] }) => groups)) {
    const key = name.toLowerCase();
    if (!named.has(key)) named.set(key, existing.get(key) ?? { name });
  }
  if (named.size > importLimits.groups) throw refuseImport('import-too-many-groups', { max: importLimits.groups });
  return named;
}

function addTo(total: Plan, { created, updated }: Plan): void {
  total.created.push(...created);
  total.updated.push(...updated);
}

async function write(
  ctx: Context,
  admin: Caller,
  company: Company,
  entries: StaffEntry[],
  preview: ImportResult,
): Promise<ImportResult> {
  if (preview.newGroups.length > 0) {
    const groups = preview.newGroups.map((name) => ({ companyId: company.id, name }));
    await ctx.db
      .insertInto('groups')
      .values(groups)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const groups = groupsNamedIn(entries, await readGroups(ctx, company.id));
  const newRows = new Set(preview.created.map(({ row }) => row));
  const changedRows = new Set(preview.updated.map(({ row }) => row));
  const pending = entries.filter(({ row }) => newRows.has(row) || changedRows.has(row));
  const result: ImportResult = { ...preview, written: true, created: [], updated: [] };

  let done = 0;
  for (const batch of batchesOf(pending, rowsPerWrite)) {
    try {
      addTo(result, await writeRows(ctx, company, batch, groups, batch.filter(({ row }) => newRows.has(row)).length));
    } catch (err) {
      // The passwords issued so far exist only in this answer, so it must go out.
      ctx.log.error({ err }, 'import interrupted');
      result.problems.unshift({ ...refuseImport('import-interrupted').body, row: batch[0]!.row });
      break;
    }
    done += batch.length;
    emitTo(ctx, [admin.id], importEvents.progress, { done, total: pending.length });
  }
  announceToCompany(ctx, company.id, 'people');
  return result;
}

export async function importStaff(
  ctx: Context,
  admin: Caller,
  file: { name: string; bytes: Buffer },
  { dryRun, skipProblems }: QueryOf<typeof importRoutes.run>,
): Promise<ImportResult> {
  const company = await getCompany(ctx, admin.companyId);
  const existingGroups = await readGroups(ctx, company.id);
  const request = { bytes: file.bytes, country: company.country, groupNames: [...existingGroups.keys()] };
  const list = await ctx.instance(createListReader).read(request);
  if (!list) throw refuseImport('import-too-big');
  if ('status' in list) throw new Refusal(list.status, list.body);

  const problems = [...list.problems, ...(await problemsWithAccounts(ctx, company.id, list))].sort(
    (a, b) => a.row - b.row,
  );
  const badRows = new Set(problems.map(({ row }) => row));
  const entries = list.entries.filter(({ row }) => !badRows.has(row));
  const groups = groupsNamedIn(entries, existingGroups);

  const plan: Plan = { created: [], updated: [] };
  for (const batch of batchesOf(entries, rowsPerPreview)) addTo(plan, await planRows(ctx, company, batch, groups));
  const changedCount = plan.created.length + plan.updated.length;
  const preview: ImportResult = {
    ...plan,
    written: false,
    problems,
    unchanged: entries.length - changedCount,
    newGroups: [...groups.values()].flatMap(({ id, name }) => (id ? [] : name)),
    ignoredColumns: list.ignoredColumns,
  };
  if (dryRun) return preview;
  if (problems.length > 0 && !skipProblems) return { ...preview, created: [], updated: [], newGroups: [] };

  // Recorded first, so that nothing can fail between issuing the passwords and answering.
  if (changedCount > 0) {
    const counts = { created: plan.created.length, updated: plan.updated.length };
    await recordAction(ctx, admin, 'user.imported', file.name.replaceAll('\0', ''), {
      changes: Object.entries(counts).map(([field, count]) => ({ field, before: null, after: String(count) })),
    });
  }
  return write(ctx, admin, company, entries, preview);
}
