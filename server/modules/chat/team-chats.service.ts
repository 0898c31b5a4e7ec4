import { sql } from 'kysely';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { BodyOf } from '@contract/kit/route';
import type { TeamChat } from '@contract/modules/chat/chat';
import { refuseChat } from '@contract/modules/chat/refusals';
import type { teamChatRoutes } from '@contract/modules/chat/routes';
import { recordAction } from '@server/core/audit/audit';
import { found, type Caller } from '@server/core/caller';
import { lockCompany } from '@server/core/companies/companies.queries';
import { transact, type Context } from '@server/core/context';
import { getGroup } from '@server/core/groups/groups.queries';
import { audienceIds } from '@server/core/people/people.queries';
import { timestamp } from '@server/platform/clock';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { paginate } from '@server/platform/database/paginate';
import { lockChats } from './access';
import type { ChatRow } from './chat.tables';
import { memberIdsWhere } from './chats.queries';
import { insertChat } from './chats.service';
import { addSystemLine, changeSettings, joinChat, leaveChat, setAdmins, settleChat } from './membership';
import { announceChat } from './publish';

export const selectTeamChats = (ctx: Context, companyId: string) =>
  ctx.db
    .selectFrom('groups')
    .innerJoin('chats', 'chats.teamGroupId', 'groups.id')
    .where('groups.companyId', '=', companyId)
    .select([
      'chats.id',
      'groups.id as groupId',
      'groups.name as groupName',
      'chats.name',
      'chats.historyDays',
      'chats.onlyAdminsWrite',
      memberIdsWhere("state <> 'left' and is_admin").as('adminIds'),
      sql<number>`(select count(*) from users where group_ids @> array[groups.id] and status = 'active')`.as(
        'memberCount',
      ),
    ])
    .$narrowType<{ name: string }>();

export const listTeamChats = (ctx: Context, companyId: string, query: PageQuery): Promise<Page<TeamChat>> =>
  paginate(selectTeamChats(ctx, companyId), { by: ['chats.name', 'chats.id'], direction: 'asc' }, query);

const getTeamChat = async (ctx: Context, { companyId, id }: ChatRow): Promise<TeamChat> =>
  found(await selectTeamChats(ctx, companyId).where('chats.id', '=', id).executeTakeFirst());

async function lockTeamChat(ctx: Context, companyId: string, chatId: string): Promise<ChatRow> {
  await lockCompany(ctx, companyId);
  const chats = await lockChats(ctx, companyId, isAnyOf('id', [chatId]));
  return found(chats.find(({ teamGroupId }) => teamGroupId !== null));
}

/** Brings a locked team chat in step with its group. People join it once they have chat. */
export async function followGroup(ctx: Context, chat: ChatRow): Promise<void> {
  const groupIds = [chat.teamGroupId!];
  const members = await ctx.db
    .selectFrom('chatMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', sql<boolean>`users.group_ids @> ${uuidArray(groupIds)}`.as('isInGroup')])
    .where('chatId', '=', chat.id)
    .where('state', '!=', 'left')
    .execute();
  const memberIds = new Set(members.map(({ userId }) => userId));
  const leaving = members.filter(({ isInGroup }) => !isInGroup).map(({ userId }) => userId);
  const joining = (await audienceIds(ctx, chat.companyId, 'chat', groupIds)).filter((id) => !memberIds.has(id));

  if (leaving.length > 0) {
    await leaveChat(ctx, chat.id, leaving);
    await addSystemLine(ctx, chat.id, { type: 'removed', actorId: null, userIds: leaving });
  }
  if (joining.length > 0) {
    await joinChat(ctx, chat, joining);
    await addSystemLine(ctx, chat.id, { type: 'added', actorId: null, userIds: joining });
  }
}

/** An admin may be chosen before they have chat, as while the module is still being prepared. */
async function chooseAdmins(ctx: Context, chat: ChatRow, adminIds: string[]): Promise<void> {
  const { id: chatId, companyId, lastSeq } = chat;
  const current = (await getTeamChat(ctx, chat)).adminIds;
  const granted = adminIds.filter((id) => !current.includes(id));
  const inGroup = new Set(await audienceIds(ctx, companyId, null, [chat.teamGroupId!]));
  if (!granted.every((id) => inGroup.has(id))) throw refuseChat('chat-admin-not-member').onField('adminIds');

  const withChat = new Set(await audienceIds(ctx, companyId, 'chat', [chat.teamGroupId!]));
  for (const userId of granted.filter((id) => !withChat.has(id))) {
    const waiting = { state: 'away' as const, joinedAt: timestamp(ctx.clock), startSeq: lastSeq, seenSeq: lastSeq };
    await ctx.db
      .insertInto('chatMembers')
      .values({ chatId, companyId, userId, ...waiting })
      .onConflict((conflict) =>
        conflict.columns(['chatId', 'userId']).doUpdateSet(waiting).where('chatMembers.state', '=', 'left'),
      )
      .execute();
  }

  await setAdmins(ctx, chatId, granted, { isAdmin: true, actorId: null });
  const revoked = current.filter((id) => !adminIds.includes(id));
  await setAdmins(ctx, chatId, revoked, { isAdmin: false, actorId: null });
}

export function createTeamChat(
  ctx: Context,
  admin: Caller,
  { groupId, adminIds = [], ...settings }: BodyOf<typeof teamChatRoutes.create>,
): Promise<TeamChat> {
  const { companyId } = admin;
  return transact(ctx, async (ctx) => {
    await lockCompany(ctx, companyId);
    const group = await getGroup(ctx, companyId, groupId);
    if (await selectTeamChats(ctx, companyId).where('groups.id', '=', groupId).executeTakeFirst())
      throw refuseChat('team-chat-exists').onField('groupId');

    const name = settings.name ?? group.name;
    const chat = await insertChat(ctx, { ...settings, companyId, type: 'group', name, teamGroupId: groupId });
    await joinChat(ctx, chat, await audienceIds(ctx, companyId, 'chat', [groupId]));
    await addSystemLine(ctx, chat.id, { type: 'created', actorId: null, name });
    await chooseAdmins(ctx, chat, adminIds);
    await recordAction(ctx, admin, 'team-chat.created', name);
    await announceChat(ctx, chat.id);
    return getTeamChat(ctx, chat);
  });
}

export function updateTeamChat(
  ctx: Context,
  admin: Caller,
  chatId: string,
  { historyDays, adminIds, ...settings }: BodyOf<typeof teamChatRoutes.update>,
): Promise<TeamChat> {
  return transact(ctx, async (ctx) => {
    const chat = await lockTeamChat(ctx, admin.companyId, chatId);
    if (historyDays !== undefined)
      await ctx.db.updateTable('chats').set({ historyDays }).where('id', '=', chatId).execute();
    await changeSettings(ctx, chat, null, settings);
    if (adminIds) await chooseAdmins(ctx, chat, adminIds);
    await recordAction(ctx, admin, 'team-chat.changed', settings.name ?? chat.name!);
    await announceChat(ctx, chatId);
    return getTeamChat(ctx, chat);
  });
}

export function releaseTeamChat(ctx: Context, admin: Caller, chatId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const chat = await lockTeamChat(ctx, admin.companyId, chatId);
    await ctx.db.updateTable('chats').set({ teamGroupId: null, historyDays: 0 }).where('id', '=', chatId).execute();
    await recordAction(ctx, admin, 'team-chat.released', chat.name!);
    await settleChat(ctx, chatId);
  });
}
