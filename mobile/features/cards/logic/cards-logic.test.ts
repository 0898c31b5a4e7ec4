import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { letterInputSchema } from '@contract/modules/cards/schemas';
import { cardFor, cardsOf, sendCard } from '@test/cards';
import { diskTextOf, openDevice } from '@test/test-device';
import { useServer } from '@test/test-server';
import { cardsLogic, queuedCard } from './cards-logic';
import { markOpened, receivedCardsQuery } from './received-cards';

const server = useServer();
const keptOn = ({ workspace }) => workspace.queries.getQueryData(receivedCardsQuery(workspace).queryKey);

const isOnDisk = async (device, pattern) => pattern.test(await diskTextOf(device));

test('a card that was never looked at opens after an offline start, and its sender learns of it later', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  const device = await openDevice(luca, [cardsLogic]);
  await sendCard(anna, [luca]);
  await expect.poll(() => isOnDisk(device, /Merci vielmal/)).toBe(true);

  async function restartOffline() {
    device.kill();
    device.network.set('cut');
    await device.start();
    await expect.poll(() => keptOn(device)).toMatchObject([{ message: 'Merci vielmal' }]);
  }
  await restartOffline();
  markOpened(device.workspace, keptOn(device)[0]);
  await expect.poll(() => isOnDisk(device, /"readAt":"/)).toBe(true);
  await restartOffline();
  expect((await cardsOf(anna, 'sent'))[0].readAt).toBeNull();

  device.network.set('open');
  device.workspace.connection.wake();
  await expect.poll(async () => (await cardsOf(anna, 'sent'))[0].readAt).not.toBeNull();
});

test('a card whose answer was lost is sent once, also when the app is killed meanwhile', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  const device = await openDevice(anna, [cardsLogic]);
  device.network.set('deaf');
  const payload = { input: letterInputSchema.parse(cardFor([luca])), look: { occasion: 'thanks', artwork: null } };
  await device.workspace.outbox.add(queuedCard, { id: randomUUID(), lane: 'all', payload });
  await expect.poll(() => cardsOf(luca)).toHaveLength(1);

  device.kill();
  device.network.set('open');
  await device.start();
  expect(device.workspace.outbox.items.getState()).toHaveLength(1);
  await expect.poll(() => device.workspace.outbox.items.getState()).toEqual([]);
  expect(await cardsOf(luca)).toHaveLength(1);
});
