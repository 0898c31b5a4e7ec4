import type { Context } from '@server/core/context';
import type { SampleCompany } from '@server/core/part';
import { days, timestamp } from '@server/platform/clock';
import { respond } from './responses.service';
import { closeSurvey, createSurvey } from './surveys.service';

export async function addSample(ctx: Context, { people }: SampleCompany): Promise<void> {
  const { admin, anna, luca, joana, marc, priya } = people;
  const forEveryone = { targetGroupIds: [], closesAt: timestamp(ctx.clock, days(14)) };

  const party = await createSurvey(ctx, admin, {
    ...forEveryone,
    title: 'Staff party',
    anonymous: false,
    questions: [
      {
        type: 'single',
        label: 'Where shall we celebrate?',
        options: ['On the lake', 'In a forest hut', 'In our garden'],
      },
      { type: 'scale', label: 'How did you like last year’s party?', options: [] },
      { type: 'text', label: 'Any wishes?', options: [] },
    ],
  });
  const responses = [
    [anna, 'On the lake', 4, 'Please pick a date when the night shift can come too.'],
    [luca, 'In a forest hut', 5, 'I can bring the grill.'],
    [joana, 'On the lake', 4, ''],
    [marc, 'In our garden', 3, ''],
    [priya, 'On the lake', 5, 'More vegetarian food, please.'],
  ] as const;
  for (const [person, ...values] of responses) {
    const answers = party.questions.map(({ id }, index) => ({ questionId: id, value: values[index]! }));
    await respond(ctx, person, party.id, answers);
  }
  await closeSurvey(ctx, admin, party.id);

  await createSurvey(ctx, admin, {
    ...forEveryone,
    title: 'How is work going?',
    anonymous: true,
    questions: [
      { type: 'scale', label: 'How happy are you with your shift plan?', options: [] },
      { type: 'single', label: 'Can you take your breaks?', options: ['Always', 'Mostly', 'Rarely'] },
      {
        type: 'multi',
        label: 'What would help you most?',
        options: ['Earlier shift plans', 'More training', 'A quiet room'],
      },
      { type: 'text', label: 'What else should we know?', options: [] },
    ],
  });
}
