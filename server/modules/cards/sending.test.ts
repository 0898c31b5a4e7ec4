import { expect, test } from 'vitest';
import { groupRoutes } from '@contract/core/groups';
import { userAdminRoutes } from '@contract/core/people';
import { cardRoutes, letterRoutes } from '@contract/modules/cards/routes';
import { createUsers } from '@server/core/people/people.service';
import { cardFor, cardsOf, noticesOf, searchCards, sendCard, setUpCards } from '@test/cards';
import { nextEvent, useServer } from '@test/test-server';

const server = useServer();

test('a card arrives live, and its sender sees it opened and thanked for', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  const [annaSocket, lucaSocket] = await Promise.all([anna.connect(), luca.connect()]);
  const arrival = nextEvent(lucaSocket, 'notification:new');
  const { id } = await sendCard(anna, [luca]);
  expect(await arrival).toMatchObject({ module: 'cards', kind: 'received', params: { name: 'Anna' }, recordId: id });
  expect(await cardsOf(luca)).toMatchObject([
    { id, fromId: anna.id, toId: luca.id, design: 'bouquet', message: 'Merci vielmal', readAt: null },
  ]);

  const params = { id };
  const change = nextEvent(annaSocket, 'data:changed');
  await Promise.all([luca.call(cardRoutes.open, { params }), luca.call(cardRoutes.open, { params })]);
  expect(await change).toEqual({ topic: 'cards' });
  expect(await anna.call(letterRoutes.get, { params })).toMatchObject({ openedCount: 1, readAt: expect.any(String) });

  for (const text of ['', 'Gern geschehen', '']) await luca.call(cardRoutes.thank, { params, body: { text } });
  expect((await anna.call(letterRoutes.copies, { params })).items).toMatchObject([{ thanks: 'Gern geschehen' }]);
  expect(await noticesOf(server, anna)).toEqual(['thanked']);
});

test('the same clientId makes one card, also at once and after the recipient has left', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const body = cardFor([luca]);
  const letters = await Promise.all([1, 2, 3].map(() => anna.call(cardRoutes.send, { body })));
  await admin.call(userAdminRoutes.deactivate, { params: { id: luca.id } });
  letters.push(await anna.call(cardRoutes.send, { body }));
  await server.runBackgroundWork();
  expect(new Set(letters.map(({ id }) => id)).size).toBe(1);
  expect(await cardsOf(anna, 'sent')).toHaveLength(1);
  expect(await noticesOf(server, luca)).toEqual(['received']);
});

test('characters count as a person sees them', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  for (const character of ['a', '👨‍👩‍👧‍👦', '🇨🇭', 'e\u0301', '👍🏽']) {
    const message = character.repeat(300);
    expect((await sendCard(anna, [luca], { message })).message).toBe(message);
    await expect(sendCard(anna, [luca], { message: message + character })).rejects.toMatchObject({
      status: 400,
      body: { fields: { message: 'At most 300 characters' } },
    });
  }
  await expect(sendCard(anna, [luca], { message: `a${'\u0301'.repeat(9000)}` })).rejects.toThrow('16 KB');
  await expect(sendCard(anna, [luca], { message: ' \n' })).rejects.toThrow('Required');
});

test('nobody gets a card from themselves, as a leaver, without the module or in another company', async () => {
  const { admin, anna, luca, reto, marc } = await server.company('Anna', 'Luca', 'Reto', 'Marc');
  const other = await server.company();
  const pilot = await admin.call(groupRoutes.create, { body: { name: 'Pilot', memberIds: [anna.id, luca.id] } });
  await admin.call(userAdminRoutes.deactivate, { params: { id: reto.id } });
  await setUpCards(admin, { targetGroupIds: [pilot.id] });

  for (const [recipients, code] of [
    [[], 'invalid'],
    [[luca, anna], 'card-to-self'],
    [[luca, reto], 'person-unreachable'],
    [[luca, marc], 'person-unreachable'],
    [[luca, other.admin], 'not-found'],
  ])
    await expect(sendCard(anna, recipients)).rejects.toMatchObject({ code });
  await expect(sendCard(anna, [luca], { design: 'toString' })).rejects.toMatchObject({
    code: 'card-design-unavailable',
  });
  expect(await cardsOf(luca)).toEqual([]);
});

test('a card to a group reaches each member once, and leaves its sender out', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const { id, companyId } = await admin.call(groupRoutes.create, {
    body: { name: 'Care', memberIds: [anna.id, luca.id] },
  });
  const crowd = Array.from({ length: 249 }, (_, n) => ({ username: `p${n}`, displayName: `P ${n}`, groupIds: [id] }));
  await createUsers(
    server.ctx,
    companyId,
    crowd.map((person) => ({ ...person, passwordHash: '-' })),
  );

  const letter = await sendCard(anna, [luca], { toGroupIds: [id] });
  await server.runBackgroundWork();
  expect(letter).toMatchObject({ recipientCount: 250, toGroups: [{ name: 'Care' }], status: 'delivered' });
  const first = await anna.call(cardRoutes.list, { query: { box: 'sent', limit: 200 } });
  const rest = await anna.call(cardRoutes.list, { query: { box: 'sent', limit: 200, cursor: first.nextCursor } });
  expect(new Set([...first.items, ...rest.items].map(({ toId }) => toId)).size).toBe(250);
  expect((await anna.call(letterRoutes.list)).items).toHaveLength(1);
  expect(await cardsOf(anna)).toEqual([]);
  expect(await cardsOf(luca)).toHaveLength(1);

  const params = { id: letter.id };
  await luca.call(cardRoutes.thank, { params, body: {} });
  const copies = await anna.call(letterRoutes.copies, { params, query: { limit: 200 } });
  expect(copies.items[0].to.id).toBe(luca.id);
  const more = await anna.call(letterRoutes.copies, { params, query: { limit: 200, cursor: copies.nextCursor } });
  expect(more.items).toHaveLength(50);

  await setUpCards(admin, { options: { wholeGroups: false } });
  await expect(sendCard(anna, [], { toGroupIds: [id] })).rejects.toMatchObject({ code: 'card-whole-groups-off' });
});

test('a private card is closed to everyone else, admins too', async () => {
  const { admin, anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const params = { id: (await sendCard(anna, [luca], { message: 'Grüße fürs Einspringen' })).id };
  for (const outsider of [admin, marc]) {
    for (const route of [cardRoutes.get, cardRoutes.open, cardRoutes.remove, letterRoutes.get, letterRoutes.copies])
      await expect(outsider.call(route, { params })).rejects.toMatchObject({ status: 404 });
    expect(await searchCards(outsider, 'springen')).toEqual([]);
  }
  await expect(luca.call(letterRoutes.get, { params })).rejects.toMatchObject({ status: 404 });
  expect(await searchCards(luca, 'anna gruesse')).toMatchObject([{ ...params, place: { box: 'received' } }]);
  expect(await searchCards(anna, 'springen')).toMatchObject([{ title: 'Luca', place: { box: 'sent' } }]);
});

test('a card outlasts its sender, and its removal is the recipient’s own affair', async () => {
  const { admin, anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const params = { id: (await sendCard(anna, [luca, marc])).id };
  await marc.call(cardRoutes.remove, { params });
  expect(await cardsOf(marc)).toEqual([]);
  expect(await searchCards(marc, 'merci')).toEqual([]);
  expect(await cardsOf(anna, 'sent')).toHaveLength(2);

  await admin.call(userAdminRoutes.deactivate, { params: { id: anna.id } });
  expect((await luca.call(cardRoutes.get, { params })).from).toMatchObject({ displayName: 'Anna' });
});
