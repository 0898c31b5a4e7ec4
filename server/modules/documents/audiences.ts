/** The visibility rule from the other side: the people whom a folder or a document is for. */
import { sql, type Expression, type SqlBool } from 'kysely';
import { refuseDocument } from '@contract/modules/documents/refusals';
import { isInAudience } from '@contract/rules/audience';
import { announceChange } from '@server/core/announce';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { requireGroups } from '@server/core/groups/groups.queries';
import { adminIds, selectActivePeople } from '@server/core/people/people.queries';
import { uuidArray } from '@server/platform/database/conditions';
import { listIds } from '@server/platform/database/list-ids';

/** A folder's content, or with `targetGroupIds`, one item in it. */
export interface Place {
  companyId: string;
  folderId: string;
  targetGroupIds?: string[];
}

type PlaceInSql = Place | { folderId: Expression<unknown>; targetGroupIds: Expression<unknown> };

const foldersAbove = ({ folderId }: PlaceInSql) => sql`document_folders above
  where above.id = any((select lineage from document_folders where id = ${folderId})::uuid[])`;

/** The audiences on the way to a place. A person needs a group from each. */
const gatesOf = (place: PlaceInSql) => sql<{ groupIds: string[] }>`
  select gate.group_ids
  from (select above.target_group_ids from ${foldersAbove(place)}
    union all select ${place.targetGroupIds ?? []}::uuid[]) gate (group_ids)
  where gate.group_ids <> '{}'`;

const readGates = async (ctx: Context, place: Place): Promise<string[][]> =>
  (await gatesOf(place).execute(ctx.db)).rows.map(({ groupIds }) => groupIds);

function passes(gates: Expression<unknown>[]): Expression<SqlBool> {
  const tests = gates.map((gate) => sql`users.group_ids && ${gate}`);
  return sql<SqlBool>`(${sql.join([sql`'documents' = any(users.modules)`, ...tests], sql` and `)})`;
}

/** A condition on `users`: active, with the module, and in every audience on the way. */
export const isAddressee = (place: PlaceInSql): Expression<SqlBool> => passes([sql`all(${gatesOf(place)})`]);

/** The same with the groups spelled out, so that an index can find a small audience. */
export const lookUpIsAddressee = async (ctx: Context, place: Place): Promise<Expression<SqlBool>> =>
  passes((await readGates(ctx, place)).map(uuidArray));

const idsWhere = (ctx: Context, { companyId }: Place, condition: Expression<SqlBool>): Promise<string[]> =>
  listIds(selectActivePeople(ctx, companyId, null).where(condition));

export const addresseeIds = (ctx: Context, place: Place): Promise<string[]> => idsWhere(ctx, place, isAddressee(place));

const isViewer = (...places: Place[]) =>
  sql<SqlBool>`(users.is_admin or ${sql.join(places.map(isAddressee), sql` or `)})`;

/** Those who may change a place. */
export async function editorsOf(ctx: Context, place: Place): Promise<{ named: string[]; admins: string[] }> {
  const isNamed = sql`users.id = any(array(select unnest(above.editor_ids) from ${foldersAbove(place)}))`;
  return {
    named: await idsWhere(ctx, place, sql`(${isNamed} and ${isViewer(place)})`),
    admins: await adminIds(ctx, place.companyId),
  };
}

/** Makes the open apps of all who see any of these places fetch again. */
export async function announceAt(ctx: Context, ...places: [Place, ...Place[]]): Promise<void> {
  announceChange(ctx, await idsWhere(ctx, places[0], isViewer(...places)), 'documents');
}

/** Judged by groups, not by today's members, since people join groups later. */
export async function refuseWidening(ctx: Context, name: string, from: Place, to: Place): Promise<void> {
  const before = await readGates(ctx, from);
  const after = await readGates(ctx, to);
  const staysShut = (gate: string[]) => after.some((next) => next.every((groupId) => gate.includes(groupId)));
  if (!before.every(staysShut)) throw refuseDocument('move-widens-access', { name });
}

export async function requireUsableAudience(ctx: Context, caller: Caller, groupIds: string[]): Promise<void> {
  await requireGroups(ctx, caller.companyId, groupIds);
  if (!caller.isAdmin && !isInAudience(groupIds, caller.groupIds))
    throw refuseDocument('audience-excludes-you').onField('targetGroupIds');
}
