import sharp from 'sharp';
import { expect, test } from 'vitest';
import { mediaRoutes } from '@contract/core/media';
import { cardAdminRoutes, cardRoutes, letterRoutes, wallRoutes } from '@contract/modules/cards/routes';
import { days } from '@server/platform/clock';
import { cardsOf, noticesOf, sendCard, setUpCards } from '@test/cards';
import { useServer } from '@test/test-server';

const server = useServer();
const wallOf = async (person) => (await person.call(wallRoutes.list)).items;
const agree = (person, params, agreed = true) => person.call(cardRoutes.consent, { params, body: { agreed } });
const offer = (person, params, offered = true) => person.call(letterRoutes.offer, { params, body: { offered } });

test('the wall needs both sides, names only who agreed, and either can take a card down', async () => {
  const { admin, anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const params = { id: (await sendCard(anna, [luca, marc])).id };
  await expect(agree(luca, params)).rejects.toMatchObject({ code: 'card-not-offered' });
  await offer(anna, params);
  expect(await wallOf(admin)).toEqual([]);

  await agree(marc, params);
  const clap = () => admin.call(wallRoutes.applaud, { params, body: { applauded: true } });
  await clap();
  expect(await clap()).toMatchObject({ applauseCount: 1, hasApplauded: true });
  const [shown] = await wallOf(luca);
  expect(shown).toMatchObject({ recipients: [{ id: marc.id }], hasApplauded: false, canTakeDown: false });
  expect(JSON.stringify(shown)).not.toContain(luca.id);
  expect(await wallOf((await server.company()).admin)).toEqual([]);

  for (const withdraw of [
    () => agree(marc, params, false),
    () => offer(anna, params, false).then(() => offer(anna, params)),
    () => marc.call(cardRoutes.remove, { params }),
  ]) {
    await agree(marc, params);
    expect(await wallOf(admin)).toHaveLength(1);
    await withdraw();
    expect(await wallOf(admin)).toEqual([]);
  }
  await expect(clap()).rejects.toMatchObject({ status: 404 });
});

test('an admin takes a card down for good, or switches the wall off', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const params = { id: (await sendCard(anna, [luca], { offerToWall: true })).id };
  await expect(admin.call(cardAdminRoutes.takeDown, { params })).rejects.toMatchObject({ status: 404 });
  await agree(luca, params);
  await admin.call(cardAdminRoutes.takeDown, { params });
  expect(await wallOf(anna)).toEqual([]);
  await expect(agree(luca, params)).rejects.toMatchObject({ code: 'card-taken-down' });
  await expect(offer(anna, params)).rejects.toMatchObject({ code: 'card-taken-down' });

  await setUpCards(admin, { options: { wall: false } });
  await expect(wallOf(anna)).rejects.toMatchObject({ code: 'card-wall-off' });
  await expect(sendCard(anna, [luca], { offerToWall: true })).rejects.toMatchObject({ code: 'card-wall-off' });
});

test('a report shows a card to the admins, but never to one who wrote it', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const report = (params) => luca.call(cardRoutes.report, { params, body: { reason: 'Hurtful' } });
  const reportsOf = async (person) => (await person.call(cardAdminRoutes.reports)).items;
  const params = { id: (await sendCard(anna, [luca])).id };
  expect((await report(params)).isReported).toBe(true);
  expect(await reportsOf(admin)).toMatchObject([{ message: 'Merci vielmal', reason: 'Hurtful', to: { id: luca.id } }]);
  expect(await cardsOf(anna, 'sent')).toMatchObject([{ isReported: false }]);
  expect(await noticesOf(server, admin)).toEqual(['reported']);
  await admin.call(cardAdminRoutes.closeReport, { params, body: { removeCard: true } });
  expect([...(await reportsOf(admin)), ...(await cardsOf(luca))]).toEqual([]);

  const fromAdmin = { id: (await sendCard(admin, [luca])).id };
  await expect(report(fromAdmin)).rejects.toMatchObject({ code: 'card-nobody-to-review' });
  const second = await admin.addPerson({ username: 'sandra', displayName: 'Sandra', isAdmin: true });
  await report(fromAdmin);
  expect(await reportsOf(admin)).toEqual([]);
  await second.call(cardAdminRoutes.closeReport, { params: fromAdmin, body: { removeCard: false } });
  expect(await cardsOf(luca)).toHaveLength(1);
});

test('a company’s own design can go, and sent cards keep their look', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const picture = sharp({ create: { width: 50, height: 70, channels: 3, background: 'teal' } });
  const imageKey = await admin.upload(await picture.png().toBuffer(), 'house.png');
  const artwork = { imageKey, textArea: { x: 0.1, y: 0.5, width: 0.8, height: 0.45 }, ink: 'light' };
  const add = (changes) =>
    admin.call(cardAdminRoutes.addDesign, { body: { name: 'Our house', occasion: 'welcome', ...artwork, ...changes } });
  await expect(add({ textArea: { ...artwork.textArea, y: 0.9 } })).rejects.toThrow('inside the card');
  const { id } = await add();
  await sendCard(anna, [luca], { design: id });
  await admin.call(cardAdminRoutes.removeDesign, { params: { id } });
  await server.runBackgroundWork();

  expect(await cardsOf(luca)).toMatchObject([{ occasion: 'welcome', artwork }]);
  expect((await luca.request(mediaRoutes.read, { params: { key: imageKey } })).status).toBe(200);
  await expect(sendCard(anna, [luca], { design: id })).rejects.toMatchObject({ code: 'card-design-unavailable' });
});

test('designs can be switched off, but not the last one', async () => {
  const { admin } = await server.company();
  const [last, ...others] = (await admin.call(cardRoutes.designs)).items;
  const switchOff = ({ id }) => admin.call(cardAdminRoutes.switchDesign, { params: { id }, body: { enabled: false } });
  await Promise.all(others.map(switchOff));
  await expect(switchOff(last)).rejects.toMatchObject({ code: 'card-last-design' });
  expect((await admin.call(cardRoutes.designs)).items).toEqual([last]);
  expect((await admin.call(cardAdminRoutes.designs)).items).toHaveLength(12);
});

test('totals go by the company’s months, occasion and value, and name nobody', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const { values } = await admin.call(cardAdminRoutes.setValues, { body: { values: ['Respect', ' respect', 'Mut'] } });
  expect(values).toEqual(['Respect', 'Mut']);
  await expect(sendCard(anna, [luca], { value: 'Speed' })).rejects.toMatchObject({ code: 'card-value-unavailable' });

  const now = server.clock.now();
  const nextMonth = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 2));
  // Ten minutes before midnight in UTC, Zurich is in the next month already.
  server.advanceClock(nextMonth - now - days(1));
  await sendCard(anna, [luca, admin], { value: 'Mut' });
  server.advanceClock(days(1) - 600_000);
  await sendCard(anna, [luca], { design: 'cake' });
  await sendCard(luca, [anna], { design: 'balloons' });

  const { months, totals } = await admin.call(cardAdminRoutes.totals);
  expect(months).toHaveLength(12);
  expect(months[11]).toBe(nextMonth.toISOString().slice(0, 7));
  expect(totals.sort((a, b) => a.count - b.count)).toEqual([
    { month: months[10], occasion: 'thanks', value: 'Mut', count: 1 },
    { month: months[11], occasion: 'birthday', value: null, count: 2 },
  ]);
});
