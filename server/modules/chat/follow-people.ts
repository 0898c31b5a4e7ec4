import { sql } from 'kysely';
import type { ImpactFigure } from '@contract/core/modules';
import { chatEvents } from '@contract/modules/chat/events';
import { emitTo } from '@server/core/announce';
import { hasModule } from '@server/core/caller';
import type { Context } from '@server/core/context';
import type { PersonChange } from '@server/core/part';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { lockChats } from './access';
import { ensureAdmins } from './membership';
import { raiseTicks } from './publish';
import { followGroup } from './team-chats.service';

const reachChanged = ({ before, after }: PersonChange): boolean =>
  before !== null && (before.status !== after.status || hasModule(before, 'chat') !== hasModule(after, 'chat'));

/** The groups whose team chats the person may have to join or leave. */
function groupsConcerned(change: PersonChange): string[] {
  const before = change.before?.groupIds ?? [];
  const after = change.after.groupIds;
  const all = [...before, ...after];
  return reachChanged(change) ? all : all.filter((id) => before.includes(id) !== after.includes(id));
}

/** Someone who returns does not count for what was sent while they were away. */
async function updateStates(ctx: Context, userIds: string[]): Promise<void> {
  await sql`
    update chat_members member
    set state = case when member.state = 'away' then 'active' else 'away' end::chat_member_state,
      away_seq = case when member.state = 'active' then chats.last_seq end,
      joined_seq = case when member.state = 'away' and member.away_seq is distinct from chats.last_seq
        then chats.last_seq else member.joined_seq end
    from chats, users
    where member.user_id = any(${uuidArray(userIds)}) and chats.id = member.chat_id and users.id = member.user_id
      and member.state = case when 'chat' = any(users.modules) then 'away' else 'active' end::chat_member_state`.execute(
    ctx.db,
  );

  await sql`
    update chats set rev = rev + 1, members_version = members_version + 1, closed_reason = (
      select case when bool_or(status = 'deactivated') then 'former-colleague'
        when not bool_and('chat' = any(modules)) then 'colleague-without-chat' end
      from users where id = any(chats.pair_ids))
    where id in (select chat_id from chat_members where user_id = any(${uuidArray(userIds)}) and state <> 'left')`.execute(
    ctx.db,
  );
}

/** Those whose own reach changed are left out: they catch up with everything anyway. */
async function announceChats(ctx: Context, chatIds: string[], exceptUserIds: string[]): Promise<void> {
  const chats = await ctx.db
    .selectFrom('chatMembers')
    .select(['chatId', sql<string[]>`array_agg(user_id)`.as('userIds')])
    .where(isAnyOf('chatId', chatIds))
    .where('state', '=', 'active')
    .where((eb) => eb.not(isAnyOf('userId', exceptUserIds)))
    .groupBy('chatId')
    .execute();
  for (const { chatId, userIds } of chats) emitTo(ctx, userIds, chatEvents.changed, { chatId });
}

/** Runs under the company's lock, which the core holds for every change to people. */
export async function followPeople(ctx: Context, companyId: string, changes: PersonChange[]): Promise<void> {
  const userIds = changes.filter(reachChanged).map(({ after }) => after.id);
  const groupIds = [...new Set(changes.flatMap(groupsConcerned))];
  if (userIds.length === 0 && groupIds.length === 0) return;

  const chats = await lockChats(
    ctx,
    companyId,
    sql`id in (
      select chat_id from chat_members where user_id = any(${uuidArray(userIds)}) and state <> 'left'
      union select id from chats where team_group_id = any(${uuidArray(groupIds)}))`,
  );
  if (chats.length === 0) return;
  const chatIds = chats.map(({ id }) => id);

  // First, so that someone who returns in another team gets no line of their old one.
  for (const chat of chats) if (chat.teamGroupId) await followGroup(ctx, chat);
  await updateStates(ctx, userIds);
  await ensureAdmins(ctx, chatIds);
  await raiseTicks(ctx, chatIds);
  await announceChats(ctx, chatIds, userIds);
}

export async function impactOfLosingChat(ctx: Context, companyId: string, userIds: string[]): Promise<ImpactFigure[]> {
  const { count } = await ctx.db
    .selectFrom('chatMembers')
    .select((eb) => eb.fn.count<number>('chatId').distinct().as('count'))
    .where('companyId', '=', companyId)
    .where(isAnyOf('userId', userIds))
    .where('state', '=', 'active')
    .executeTakeFirstOrThrow();
  return count > 0 ? [{ kind: 'chats', count }] : [];
}
