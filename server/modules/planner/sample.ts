import type { Resource } from '@contract/modules/planner/schemas';
import { addDays, instantOf, wallClockOf } from '@contract/rules/wall-clock';
import type { Caller } from '@server/core/caller';
import { getCompany } from '@server/core/companies/companies.queries';
import type { Context } from '@server/core/context';
import type { SampleCompany } from '@server/core/part';
import { timestamp } from '@server/platform/clock';
import { createBooking, reply } from './bookings.service';
import { saveResource } from './resources.service';

export async function addSample(ctx: Context, { id, people }: SampleCompany): Promise<void> {
  const { admin, anna, luca, marc, fatlinda, reto } = people;
  const { timeZone } = await getCompany(ctx, id);
  const today = wallClockOf(timestamp(ctx.clock), timeZone).date;
  const on = (day: number, from: string, to: string) => {
    const date = addDays(today, day);
    return { start: instantOf({ date, time: from }, timeZone), end: instantOf({ date, time: to }, timeZone) };
  };
  const book = (
    organizer: Caller,
    title: string,
    period: ReturnType<typeof on>,
    resources: Resource[],
    invitees: Caller[],
  ) =>
    createBooking(ctx, organizer, {
      title,
      ...period,
      resourceIds: resources.map(({ id }) => id),
      inviteeIds: invitees.map(({ id }) => id),
    });

  const room = await saveResource(ctx, admin, { name: 'Room 1', type: 'room' });
  const hall = await saveResource(ctx, admin, { name: 'Garden hall', type: 'room' });
  const van = await saveResource(ctx, admin, { name: 'Van ZH 4711', type: 'vehicle' });
  const projector = await saveResource(ctx, admin, { name: 'Projector', type: 'equipment' });

  const meeting = await book(marc, 'Ward meeting', on(0, '10:00', '11:00'), [room], [anna, fatlinda, admin]);
  for (const person of [anna, admin]) await reply(ctx, person, meeting.id, 'accepted');
  await book(luca, 'Pharmacy run', on(0, '13:30', '15:30'), [van], [reto]);
  await book(anna, 'Talk with Mrs Huber’s family', on(0, '14:00', '15:30'), [room], [marc]);
  await book(admin, 'First aid refresher', on(2, '09:00', '12:00'), [hall, projector], [anna, luca, marc]);
}
