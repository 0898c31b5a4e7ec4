import { z } from 'zod';
import { fieldChangeSchema, type FieldChange, type HistoryEntry, type historyRoutes } from '@contract/core/history';
import { refuse } from '@contract/core/refusals';
import type { Page } from '@contract/kit/fields';
import type { QueryOf } from '@contract/kit/route';
import type { ModuleId } from '@contract/module-ids';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { found, type Caller } from '../caller';
import { getCompany, lockCompany } from '../companies/companies.queries';
import { writeCompanySettings } from '../companies/settings.service';
import { transact, type Context } from '../context';
import { listModuleSettings } from '../modules/modules.queries';
import { orderModules, updateModule } from '../modules/modules.service';
import { fieldsOf, isSameValue } from './changes';

const detailsSchema = z.object({ changes: z.array(fieldChangeSchema).catch([]), isUndo: z.boolean().catch(false) });

interface Entry {
  action: string;
  subject: string;
  changes: FieldChange[];
}

async function readPresent(ctx: Context, companyId: string) {
  const groups = await ctx.db.selectFrom('groups').select('id').where('companyId', '=', companyId).execute();
  return {
    company: await getCompany(ctx, companyId),
    modules: await listModuleSettings(ctx, companyId),
    groupIds: new Set(groups.map(({ id }) => id)),
  };
}
type Present = Awaited<ReturnType<typeof readPresent>>;

/** The earlier values of the fields that begin with `prefix`. */
const earlier = (changes: FieldChange[], prefix = '', absent: string | null = null) =>
  Object.fromEntries(
    changes
      .filter(({ field }) => field.startsWith(prefix))
      .map(({ field, before }) => [field.slice(prefix.length), before ?? absent]),
  );

interface Undoable {
  recordIn(present: Present, subject: string): object;
  putBack(ctx: Context, admin: Caller, entry: Entry): Promise<unknown>;
}

const asUndo = { isUndo: true };

const undoables: Record<string, Undoable> = {
  'module.changed': {
    recordIn: ({ modules }, subject) => modules.find(({ id }) => id === subject) ?? {},
    putBack(ctx, admin, { subject, changes }) {
      const own = earlier(changes.filter(({ field }) => !field.includes('.')));
      const labels = earlier(changes, 'labels.', '') as Record<string, string>;
      return updateModule(
        ctx,
        admin,
        subject as ModuleId,
        { ...own, labels, options: earlier(changes, 'options.') },
        asUndo,
      );
    },
  },
  'module.ordered': {
    recordIn: ({ modules }) => ({ order: modules.map(({ id }) => id) }),
    putBack: (ctx, admin, { changes }) => orderModules(ctx, admin, earlier(changes).order as ModuleId[], asUndo),
  },
  'company.changed': {
    recordIn: ({ company }) => company,
    putBack: (ctx, admin, { changes }) => writeCompanySettings(ctx, admin, earlier(changes), asUndo),
  },
};

/** Only while all that it changed still stands, so that an undo never overwrites a later decision. */
function canUndo({ action, subject, changes }: Entry, present: Present): boolean {
  const record = undoables[action]?.recordIn(present, subject);
  if (!record || changes.length === 0) return false;
  const fields = fieldsOf(record);
  return changes.every(
    ({ field, before, after }) =>
      isSameValue(field, fields[field], after) &&
      (field !== 'targetGroupIds' || (before as string[]).every((id) => present.groupIds.has(id))),
  );
}

const selectEntries = (ctx: Context, companyId: string) =>
  ctx.db
    .selectFrom('auditEntries')
    .leftJoin('users', 'users.id', 'actorId')
    .select(['auditEntries.id', 'action', 'subject', 'details', 'createdAt', 'users.displayName as actorName'])
    .where('auditEntries.companyId', '=', companyId);

export async function listHistory(
  ctx: Context,
  companyId: string,
  { kind, ...page }: QueryOf<typeof historyRoutes.list>,
): Promise<Page<HistoryEntry>> {
  const present = await readPresent(ctx, companyId);
  const entries = selectEntries(ctx, companyId).$if(kind === 'undoable', (query) =>
    query.where('action', 'in', Object.keys(undoables)),
  );
  return mapPage(await paginate(entries, { by: ['position'], direction: 'desc' }, page), (row) => {
    const entry = { ...row, ...detailsSchema.parse(row.details) };
    return { ...entry, canUndo: canUndo(entry, present) };
  });
}

export function undoEntry(ctx: Context, admin: Caller, entryId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockCompany(ctx, admin.companyId);
    const row = found(
      await selectEntries(ctx, admin.companyId).where('auditEntries.id', '=', entryId).executeTakeFirst(),
    );
    const entry = { ...row, ...detailsSchema.parse(row.details) };
    if (!canUndo(entry, await readPresent(ctx, admin.companyId))) throw refuse('cannot-undo');
    await undoables[entry.action]!.putBack(ctx, admin, entry);
  });
}
