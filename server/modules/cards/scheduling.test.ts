import { expect, test } from 'vitest';
import { groupRoutes } from '@contract/core/groups';
import { userAdminRoutes } from '@contract/core/people';
import { cardAdminRoutes, cardRoutes, letterRoutes } from '@contract/modules/cards/routes';
import { days, timestamp } from '@server/platform/clock';
import { cardFor, cardsOf, noticesOf, searchCards, sendCard, setUpCards } from '@test/cards';
import { useServer } from '@test/test-server';
import { deliverLetter } from './delivery';

const server = useServer();
const inDays = (count) => timestamp(server.clock, days(count));

async function letDaysPass(count) {
  server.advanceClock(days(count) + 1000);
  await server.runBackgroundWork();
}

test('a scheduled card can be edited, and is delivered once across a restart and competing nodes', async () => {
  const { anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const { id } = await sendCard(anna, [marc], { deliverAt: inDays(1) });
  const body = cardFor([luca], { deliverAt: inDays(2), message: 'Corrected' });
  await anna.call(letterRoutes.update, { params: { id }, body });
  await letDaysPass(1);
  expect(await cardsOf(luca)).toEqual([]);

  await server.restart();
  server.advanceClock(days(1));
  await Promise.all([server.runBackgroundWork(), deliverLetter(server.ctx, anna.user.companyId, id)]);
  expect(await cardsOf(luca)).toMatchObject([{ message: 'Corrected' }]);
  expect(await noticesOf(server, luca)).toEqual(['received']);
  expect(await cardsOf(marc)).toEqual([]);
  for (const [route, input] of [[letterRoutes.update, { body }], [letterRoutes.cancel]])
    await expect(anna.call(route, { params: { id }, ...input })).rejects.toMatchObject({
      code: 'card-already-delivered',
    });
});

test('a cancelled card never arrives, even when the outbox sends it again', async () => {
  const { anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const body = cardFor([luca], { deliverAt: inDays(1), signerIds: [marc.id] });
  const params = { id: (await anna.call(cardRoutes.send, { body })).id };
  await expect(marc.call(letterRoutes.cancel, { params })).rejects.toMatchObject({ status: 403 });
  await anna.call(letterRoutes.cancel, { params });
  await expect(anna.call(cardRoutes.send, { body })).rejects.toMatchObject({ status: 404 });
  await letDaysPass(1);
  expect(await cardsOf(luca)).toEqual([]);
  expect(await noticesOf(server, marc)).toEqual([]);
  expect((await anna.call(letterRoutes.list)).items).toEqual([]);
});

test('a time that passed while offline means now, and one too far ahead is refused', async () => {
  const { anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  expect((await sendCard(anna, [luca], { deliverAt: inDays(-1) })).status).toBe('delivered');
  await expect(sendCard(anna, [luca], { deliverAt: inDays(400) })).rejects.toThrow('366 days');
  await expect(sendCard(anna, [luca], { deliverAt: inDays(-1), signerIds: [marc.id] })).rejects.toMatchObject({
    code: 'card-needs-time',
  });
});

test('a group card stays secret until its time, and then carries every signature', async () => {
  const { admin, anna, luca, marc, reto } = await server.company('Anna', 'Luca', 'Marc', 'Reto');
  const memberIds = [admin.id, anna.id, luca.id, marc.id];
  const team = await admin.call(groupRoutes.create, { body: { name: 'Care', memberIds } });
  const body = cardFor([admin], { deliverAt: inDays(1), signerGroupIds: [team.id] });
  const params = { id: (await anna.call(cardRoutes.send, { body })).id };

  expect(await noticesOf(server, luca)).toEqual(['invited']);
  expect((await luca.call(letterRoutes.list, { query: { box: 'to-sign' } })).items).toMatchObject([params]);
  expect(await luca.call(letterRoutes.sign, { params, body: { note: 'Auguri!' } })).toMatchObject({ awaited: [] });
  await marc.call(letterRoutes.sign, { params, body: { note: 'Rude' } });
  await expect(luca.call(letterRoutes.unsign, { params: { ...params, userId: marc.id } })).rejects.toThrow('allowed');
  await anna.call(letterRoutes.unsign, { params: { ...params, userId: marc.id } });
  await expect(reto.call(letterRoutes.sign, { params, body: {} })).rejects.toMatchObject({ status: 404 });

  expect(await anna.call(letterRoutes.update, { params, body: { ...body, signerIds: [reto.id] } })).toMatchObject({
    signatures: [{ person: { id: luca.id }, note: 'Auguri!' }],
    awaited: [{ id: marc.id }, { id: reto.id }],
  });
  await expect(anna.call(letterRoutes.update, { params, body: { ...body, toIds: [luca.id] } })).rejects.toMatchObject({
    code: 'card-recipients-fixed',
  });

  expect([
    ...(await cardsOf(admin)),
    ...(await searchCards(admin, 'merci')),
    ...(await noticesOf(server, admin)),
    ...(await admin.call(letterRoutes.list, { query: { box: 'to-sign' } })).items,
    ...(await admin.call(cardAdminRoutes.totals)).totals,
  ]).toEqual([]);
  for (const route of [cardRoutes.get, letterRoutes.get])
    await expect(admin.call(route, { params })).rejects.toMatchObject({ status: 404 });

  await letDaysPass(1);
  expect(await admin.call(cardRoutes.thank, { params, body: {} })).toMatchObject({
    signatureCount: 1,
    signatures: [{ note: 'Auguri!' }],
  });
  expect(await noticesOf(server, luca)).toEqual(['thanked']);
  expect(await noticesOf(server, marc)).toEqual([]);
  expect((await marc.call(letterRoutes.list, { query: { box: 'to-sign' } })).items).toEqual([]);
  await expect(luca.call(letterRoutes.sign, { params, body: {} })).rejects.toMatchObject({ status: 409 });
});

test('a recipient cannot be invited to sign, and a company can do without group cards', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const invite = (signer) => sendCard(anna, [luca], { deliverAt: inDays(1), signerIds: [signer.id] });
  await expect(invite(luca)).rejects.toMatchObject({ code: 'card-recipient-as-signer' });
  await setUpCards(admin, { options: { groupCards: false } });
  await expect(invite(admin)).rejects.toMatchObject({ code: 'card-group-cards-off' });
});

test('when a recipient leaves first, the sender is told and keeps the card to print', async () => {
  const { admin, anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const params = { id: (await sendCard(anna, [luca], { deliverAt: inDays(1), signerIds: [marc.id] })).id };
  const shared = await sendCard(admin, [luca, marc], { deliverAt: inDays(1) });
  await marc.call(letterRoutes.sign, { params, body: { note: 'Adieu' } });
  await admin.call(userAdminRoutes.deactivate, { params: { id: luca.id } });
  expect(await noticesOf(server, anna)).toEqual(['recipient-left']);
  expect((await anna.call(letterRoutes.get, { params })).unreachable).toMatchObject([{ id: luca.id }]);

  await letDaysPass(1);
  expect(await noticesOf(server, anna)).toEqual(['not-delivered']);
  expect(await anna.call(letterRoutes.get, { params })).toMatchObject({
    status: 'undeliverable',
    signatures: [{ note: 'Adieu' }],
  });
  expect(await cardsOf(anna, 'sent')).toEqual([]);
  expect(await cardsOf(marc)).toMatchObject([{ letterId: shared.id }]);
});

test('a scheduled card waits while the module is off', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  await sendCard(anna, [luca], { deliverAt: inDays(1) });
  await setUpCards(admin, { enabled: false });
  await letDaysPass(1);
  expect(await noticesOf(server, luca)).toEqual([]);
  await setUpCards(admin, {});
  await server.runBackgroundWork();
  expect(await cardsOf(luca)).toHaveLength(1);
});
