/** The visibility rule from the other side: the people whom a folder or a document is for. */
import { sql, type Expression, type SqlBool } from 'kysely';
import { refuseDocument } from '@contract/modules/documents/refusals';
import { isInAudience } from '@contract/rules/audience';
import { announceChange } from '@server/core/announce';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { requireGroups } from '@server/core/groups/groups.queries';
import { selectActivePeople } from '@server/core/people/people.queries';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';

/** A folder's content, or with `targetGroupIds`, one item in it. */
export interface Place {
  companyId: string;
  folderId: string;
  targetGroupIds?: string[];
}

const foldersAbove = (ctx: Context, { folderId }: Place) =>
  ctx.db
    .selectFrom('documentFolders')
    .select(['targetGroupIds', 'editorIds'])
    .where(sql<SqlBool>`id = any((select lineage from document_folders where id = ${folderId})::uuid[])`)
    .execute();

/** The audiences on the way to a place. A person needs a group from each. */
async function gatesOf(ctx: Context, place: Place): Promise<string[][]> {
  const audiences = (await foldersAbove(ctx, place)).map(({ targetGroupIds }) => targetGroupIds);
  return [...audiences, place.targetGroupIds ?? []].filter((groupIds) => groupIds.length > 0);
}

/** A condition on `users`: active, with the module, and in every audience on the way. */
export async function isAddressee(ctx: Context, place: Place): Promise<{ condition: Expression<SqlBool> }> {
  const tests = (await gatesOf(ctx, place)).map((groupIds) => sql`users.group_ids && ${uuidArray(groupIds)}`);
  return { condition: sql<SqlBool>`(${sql.join([sql`'documents' = any(users.modules)`, ...tests], sql` and `)})` };
}

async function idsWhere(ctx: Context, { companyId }: Place, condition: Expression<SqlBool>): Promise<string[]> {
  const people = await selectActivePeople(ctx, companyId, null).select('id').where(condition).execute();
  return people.map(({ id }) => id);
}

export const addresseeIds = async (ctx: Context, place: Place): Promise<string[]> =>
  idsWhere(ctx, place, (await isAddressee(ctx, place)).condition);

const viewerIds = async (ctx: Context, place: Place, among: Expression<SqlBool> = sql`true`): Promise<string[]> =>
  idsWhere(ctx, place, sql`(${among} and (users.is_admin or ${(await isAddressee(ctx, place)).condition}))`);

/** Those who may change a place. */
export async function editorsOf(ctx: Context, place: Place): Promise<{ named: string[]; admins: string[] }> {
  const editorIds = (await foldersAbove(ctx, place)).flatMap((folder) => folder.editorIds);
  return {
    named: await viewerIds(ctx, place, isAnyOf('users.id', editorIds)),
    admins: await idsWhere(ctx, place, sql`users.is_admin`),
  };
}

/** Makes the open apps of all who see any of these places fetch again. */
export async function announceAt(ctx: Context, ...places: Place[]): Promise<void> {
  const viewers: string[][] = [];
  for (const place of places) viewers.push(await viewerIds(ctx, place));
  announceChange(ctx, [...new Set(viewers.flat())], 'documents');
}

/** Judged by groups, not by today's members, since people join groups later. */
export async function refuseWidening(ctx: Context, name: string, from: Place, to: Place): Promise<void> {
  const before = await gatesOf(ctx, from);
  const after = await gatesOf(ctx, to);
  const staysShut = (gate: string[]) => after.some((next) => next.every((groupId) => gate.includes(groupId)));
  if (!before.every(staysShut)) throw refuseDocument('move-widens-access', { name });
}

export async function requireUsableAudience(ctx: Context, caller: Caller, groupIds: string[]): Promise<void> {
  await requireGroups(ctx, caller.companyId, groupIds);
  if (!caller.isAdmin && !isInAudience(groupIds, caller.groupIds))
    throw refuseDocument('audience-excludes-you').onField('targetGroupIds');
}
