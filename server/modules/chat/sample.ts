import { randomUUID } from 'node:crypto';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import type { SampleCompany } from '@server/core/part';
import { minutes } from '@server/platform/clock';
import { activeMemberIds } from './access';
import { createChat } from './chats.service';
import { commit } from './commit';
import { reactToMessage } from './messages.service';
import { sendAlone } from './send.service';
import { createTeamChat } from './team-chats.service';

type Line = [
  minutesAgo: number,
  sender: Caller,
  text: string,
  extras?: { answersLast?: true; mentions?: Caller; reactions?: [Caller, string][]; isUnread?: true },
];

function earlier(ctx: Context, minutesAgo: number): Context {
  return { ...ctx, clock: { now: () => new Date(ctx.clock.now().getTime() - minutes(minutesAgo)) } };
}

async function converse(ctx: Context, { id: chatId }: { id: string }, lines: Line[]): Promise<void> {
  const memberIds = await activeMemberIds(ctx, chatId);
  let lastSeq: number | undefined;
  for (const [minutesAgo, sender, text, { answersLast, mentions, reactions = [], isUnread } = {}] of lines) {
    const { seq } = await sendAlone(earlier(ctx, minutesAgo), sender, {
      chatId,
      clientId: randomUUID(),
      kind: 'text',
      text,
      replyToSeq: answersLast && lastSeq,
      mentionIds: mentions && [mentions.id],
    });
    await commit(
      ctx,
      memberIds.map((userId) => ({ chatId, userId, seq, isRead: !isUnread })),
    );
    for (const [person, emoji] of reactions) await reactToMessage(ctx, person, { id: chatId, seq }, emoji);
    lastSeq = seq;
  }
}

export async function addSampleChats(ctx: Context, { people, groupIds }: SampleCompany): Promise<void> {
  const { admin, anna, luca, joana, marc, fatlinda, reto, priya } = people;
  const day = 24 * 60;
  const lastWeek = earlier(ctx, 6 * day);
  const between = (one: Caller, other: Caller) => createChat(lastWeek, one, { memberIds: [other.id] });

  await converse(ctx, await between(anna, luca), [
    [day + 95, anna, 'Hi Luca, are you doing the pharmacy run tomorrow?'],
    [day + 88, luca, 'Yes, leaving at half past eight. What do you need?'],
    [day + 85, anna, 'Two boxes for ward 2. One has to stay cool.'],
    [day + 80, luca, 'I’ll take the cool box along 👍', { answersLast: true }],
    [42, luca, 'Got both. I’m at the delivery entrance in ten minutes.'],
    [39, anna, 'Perfect, thank you! I’ll come down.', { reactions: [[luca, '👍']] }],
  ]);

  await converse(ctx, await between(marc, anna), [
    [2 * day + 30, anna, 'Could I swap my late shift on Friday with Fatlinda? She is fine with it.'],
    [2 * day + 12, marc, 'Of course. I’ve changed the plan.', { reactions: [[anna, '🙏']] }],
  ]);

  await converse(ctx, await between(admin, joana), [
    [3 * day, admin, 'Welcome to Sonnhalde, Joana! Write to me here whenever you need something.'],
    [3 * day - 25, joana, 'Obrigada! Estou muito contente por fazer parte da equipa.'],
  ]);

  const care = { groupId: groupIds.care, historyDays: 3, adminIds: [marc.id] };
  await converse(ctx, await createTeamChat(lastWeek, admin, care), [
    [day + 200, marc, 'From Monday, the handover starts at 06:45 in the small meeting room.'],
    [day + 190, fatlinda, 'At the weekend too?', { answersLast: true }],
    [
      day + 185,
      marc,
      'Only on weekdays.',
      {
        reactions: [
          [anna, '👍'],
          [fatlinda, '👍'],
        ],
      },
    ],
    [150, anna, 'The lift in the east wing is working again.'],
    [
      18,
      fatlinda,
      '@Anna Keller we are low on gloves in size M. Can you add them to the order?',
      { mentions: anna, isUnread: true },
    ],
  ]);

  await converse(ctx, await createTeamChat(lastWeek, admin, { groupId: groupIds.logistics, adminIds: [reto.id] }), [
    [310, reto, 'Roadworks on Zürcherstrasse until Friday. Please go round by the station.'],
    [295, luca, 'Thanks, it adds about five minutes.'],
  ]);

  const memberIds = [admin, anna, luca, joana, reto].map(({ id }) => id);
  await converse(ctx, await createChat(lastWeek, priya, { name: 'Staff party', memberIds }), [
    [
      day + 400,
      priya,
      'The date is fixed: last Friday of the month, from 17:00 🎉',
      {
        reactions: [
          [anna, '🎉'],
          [joana, '🎉'],
          [reto, '❤️'],
        ],
      },
    ],
    [day + 380, reto, 'I can bring tables and benches with the van.'],
    [day + 350, anna, 'I’ll bake two cakes. Any allergies?'],
    [75, joana, 'No nuts for me, please. I’ll bring pastéis de nata!', { answersLast: true, isUnread: true }],
    [70, priya, 'Wonderful. Who takes care of the music?', { isUnread: true }],
  ]);
}
