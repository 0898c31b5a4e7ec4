import { expect, test } from 'vitest';
import { moduleRoutes } from '@contract/core/modules';
import { groupRoutes } from '@contract/core/groups';
import { userAdminRoutes } from '@contract/core/people';
import { searchRoutes } from '@contract/core/search';
import { bookingRoutes, resourceRoutes } from '@contract/modules/planner/routes';
import { plannerSummaryRoutes } from '@contract/modules/planner/summary';
import { days, timestamp } from '@server/platform/clock';
import { nextEvent, useServer } from '@test/test-server';

const server = useServer();

const define = (admin, name) => admin.call(resourceRoutes.create, { body: { name, type: 'room' } });
const between = (from, to) => ({ start: `2090-01-10T${from}:00+01:00`, end: `2090-01-10T${to}:00+01:00` });
const ids = (records) => records.map(({ id }) => id);
const draft = (period, resources = [], invitees = []) => ({
  title: 'Handover',
  ...period,
  resourceIds: ids(resources),
  inviteeIds: ids(invitees),
});
const book = (person, ...input) => person.call(bookingRoutes.create, { body: draft(...input) });
const bookingsOf = async (person, query) => (await person.call(bookingRoutes.list, { query })).items;
const refusedWith = (promise, code) => expect(promise).rejects.toMatchObject({ code });

test('a clash names the time in the company’s zone and saves nothing, also when one of several resources is taken', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const [room, hall] = [await define(admin, 'Room 1'), await define(admin, 'Hall')];
  await refusedWith(define(admin, ' room 1'), 'resource-name-taken');
  const first = await book(anna, between('10:00', '11:00'), [room]);
  await expect(book(luca, between('10:30', '11:30'), [hall, room], [anna])).rejects.toMatchObject({
    status: 409,
    message: 'Resource already booked 10:00–11:00',
  });
  await expect(book(luca, between('10:00', '10:00'))).rejects.toThrow('after the start');
  await refusedWith(book((await server.company()).admin, between('08:00', '09:00'), [room]), 'not-found');
  expect(await bookingsOf(luca)).toEqual([]);

  const next = await book(luca, between('11:00', '12:00'), [room]);
  await refusedWith(
    luca.call(bookingRoutes.update, { params: next, body: draft(between('10:59', '12:00'), [room]) }),
    'resource-booked',
  );
  const { items } = await luca.call(resourceRoutes.list, { query: between('00:00', '23:00') });
  expect(items.map(({ busy }) => busy)).toEqual([
    [],
    [
      { start: first.start, end: first.end, bookingId: null },
      { start: next.start, end: next.end, bookingId: next.id },
    ],
  ]);
  for (const person of [luca, admin]) await refusedWith(person.call(bookingRoutes.get, { params: first }), 'not-found');
  expect(ids((await luca.call(searchRoutes.search, { query: { q: 'handover' } })).items)).toEqual([next.id]);
});

test('of twenty bookings of one slot exactly one is saved, and a retry is no clash', async () => {
  const { admin, anna } = await server.company('Anna');
  const rooms = [await define(admin, 'A'), await define(admin, 'B')];
  const tries = Array.from({ length: 20 }, (_, turn) =>
    book(anna, between('10:00', '11:00'), turn % 2 ? rooms : [...rooms].reverse()),
  );
  expect((await Promise.allSettled(tries)).flatMap(({ reason }) => reason?.status ?? [])).toEqual(Array(19).fill(409));

  const retried = { ...between('12:00', '13:00'), clientId: crypto.randomUUID() };
  await Promise.all([1, 2, 3].map(() => book(anna, retried, rooms)));
  const saved = await bookingsOf(anna);
  expect(saved).toHaveLength(2);
  const pastTheService = server.ctx.db
    .updateTable('bookingResources')
    .set({ start: saved[0].start })
    .where('bookingId', '=', saved[1].id);
  await expect(pastTheService.execute()).rejects.toMatchObject({ constraint: 'booking_resources_no_clash' });
});

test('bookings across midnight and a clock change', async () => {
  const { admin } = await server.company();
  const van = await define(admin, 'Van');
  const night = await book(admin, { start: '2027-10-30T22:00:00+02:00', end: '2027-10-31T02:30:00+02:00' }, [van]);
  await book(admin, { start: '2027-10-31T02:00:00+01:00', end: '2027-11-02T06:00:00+01:00' }, [van]);
  await expect(book(admin, { start: '2027-10-31T00:00:00Z', end: '2027-10-31T00:10:00Z' }, [van])).rejects.toThrow(
    'booked 22:00–02:30',
  );
  await expect(book(admin, { start: '2027-11-01T00:00:00Z', end: '2027-11-01T01:00:00Z' }, [van])).rejects.toThrow(
    '31.10. 02:00–02.11. 06:00',
  );
  const midnight = '2027-10-31T00:00:00+02:00';
  expect(await bookingsOf(admin, { end: midnight })).toEqual([night]);
  expect(await bookingsOf(admin, { start: midnight })).toHaveLength(2);
});

test('invitees reply, are asked again at a new time, and hear of a cancellation', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const room = await define(admin, 'Room 1');
  const [annaSocket, lucaSocket] = await Promise.all([anna.connect(), luca.connect()]);
  const notice = async (socket, action) => (await Promise.all([nextEvent(socket, 'notification:new'), action()]))[0];
  const { kind, recordId } = await notice(lucaSocket, () =>
    book(anna, between('10:00', '11:00'), [room], [luca, anna]),
  );
  expect([kind, await luca.call(plannerSummaryRoutes.get)]).toEqual(['invited', { waiting: 1 }]);

  const params = { id: recordId };
  const accept = () => luca.call(bookingRoutes.reply, { params, body: { response: 'accepted' } });
  expect(await notice(annaSocket, accept)).toMatchObject({ kind: 'accepted', params: { name: 'Luca' } });
  await refusedWith(luca.call(bookingRoutes.cancel, { params }), 'not-allowed');
  const change = (period) => anna.call(bookingRoutes.update, { params, body: draft(period, [room], [luca]) });
  expect((await change(between('10:00', '11:00'))).invitees).toEqual([{ userId: luca.id, response: 'accepted' }]);
  expect((await notice(lucaSocket, () => change(between('10:30', '11:30')))).kind).toBe('changed');
  expect((await luca.call(bookingRoutes.invitations)).items).toMatchObject([{ response: 'pending', canChange: false }]);
  expect((await notice(annaSocket, () => admin.call(resourceRoutes.remove, { params: room }))).kind).toBe(
    'resource-removed',
  );
  await refusedWith(change(between('10:30', '11:30')), 'resource-removed');
  expect((await notice(lucaSocket, () => anna.call(bookingRoutes.cancel, { params }))).kind).toBe('cancelled');
  expect(await bookingsOf(luca)).toEqual([]);

  const pilot = await admin.call(groupRoutes.create, { body: { name: 'Pilot', memberIds: [anna.id] } });
  await admin.call(moduleRoutes.update, {
    params: { id: 'planner' },
    body: { enabled: true, targetGroupIds: [pilot.id] },
  });
  await refusedWith(book(anna, between('10:00', '11:00'), [], [luca]), 'person-unreachable');
});

test('a leaver’s running and future bookings free their resources, and past ones stay', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const van = await define(admin, 'Van');
  const inDays = (from, to) => ({ start: timestamp(server.clock, days(from)), end: timestamp(server.clock, days(to)) });
  const past = await book(anna, inDays(-5, -4), [van], [luca]);
  const running = await book(anna, inDays(-1, 2), [van], [luca]);
  await book(anna, inDays(3, 4), [van], [luca]);
  const invited = await book(luca, inDays(6, 7), [], [anna]);

  await admin.call(userAdminRoutes.deactivate, { params: anna });
  expect(await bookingsOf(luca)).toMatchObject([
    { id: past.id, end: past.end },
    { id: running.id },
    { id: invited.id, invitees: [] },
  ]);
  expect((await book(luca, inDays(0, 5), [van])).resourceIds).toEqual([van.id]);
});
