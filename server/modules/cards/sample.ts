import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { letterInputSchema } from '@contract/modules/cards/schemas';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import type { SampleCompany } from '@server/core/part';
import { days, timestamp } from '@server/platform/clock';
import { consentToWall, thankForCard } from './cards.service';
import { setValues } from './designs.service';
import { sendLetter, signLetter } from './letters.service';
import { applaud } from './wall.service';

export async function addSampleCards(ctx: Context, { people, groupIds }: SampleCompany): Promise<void> {
  const { admin, anna, luca, joana, marc, fatlinda, reto, priya } = people;
  const send = async (from: Caller, input: z.input<typeof letterInputSchema>) =>
    (await sendLetter(ctx, from, { ...letterInputSchema.parse(input), clientId: randomUUID() })).id;
  await setValues(ctx, admin, ['Kindness', 'Reliability', 'Team spirit']);

  const flowers = await send(anna, {
    toIds: [joana.id],
    design: 'bouquet',
    message: 'You noticed that Mrs Huber was sad, and stayed for a chat. She talked about it all evening. Thank you!',
    value: 'Kindness',
    offerToWall: true,
  });
  await thankForCard(ctx, joana, flowers, 'That made my day.');
  await consentToWall(ctx, joana, flowers, true);

  const summit = await send(reto, {
    toIds: [luca.id],
    design: 'summit',
    message: 'Snow on every road, and still each delivery on time. Hats off!',
    value: 'Reliability',
    offerToWall: true,
  });
  await thankForCard(ctx, luca, summit, '');
  await consentToWall(ctx, luca, summit, true);
  for (const colleague of [marc, priya, fatlinda]) await applaud(ctx, colleague, flowers, true);
  await applaud(ctx, marc, summit, true);

  await send(marc, {
    toIds: [admin.id],
    toGroupIds: [groupIds.care],
    design: 'bees',
    message: 'Three people off sick, and not one resident felt it. I am proud to work with you.',
    value: 'Team spirit',
  });
  await send(fatlinda, {
    toIds: [anna.id],
    design: 'coffee',
    message: 'Thanks for swapping Sunday with me. The next coffee is mine ☕',
    offerToWall: true,
  });

  const birthday = await send(admin, {
    toIds: [priya.id],
    design: 'cake',
    message: 'Happy birthday from all of us at Sonnhalde!',
    deliverAt: timestamp(ctx.clock, days(5)),
    signerGroupIds: Object.values(groupIds),
  });
  await signLetter(ctx, joana, birthday, 'Parabéns, querida Priya! 🎂');
  await signLetter(ctx, reto, birthday, 'Alles Gueti zum Geburtstag!');
}
