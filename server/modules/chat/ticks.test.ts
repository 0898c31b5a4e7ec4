import { expect, test } from 'vitest';
import { groupRoutes } from '@contract/core/groups';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { tickOf } from '@contract/modules/chat/rules';
import {
  connectDevice,
  connectDevices,
  deactivate,
  fetchChat,
  fetchMessages,
  placeOf,
  reactivate,
  startChat,
  switchChat,
} from '@test/chat-devices';
import { useServer } from '@test/test-server';

const server = useServer();

async function trio() {
  const people = await server.company('Anna', 'Luca', 'Marc');
  const { anna, luca, marc } = people;
  const [annas, lucas, marcs] = await connectDevices(anna, luca, marc);
  const chat = await startChat(anna, [luca, marc]);
  const message = await annas.send(chat, 'Hallo');
  const tick = async (of = message) => tickOf(of, await fetchChat(anna, chat));
  return { ...people, annas, lucas, marcs, chat, message, tick, mark: { chatId: chat.id, seq: message.seq } };
}

test('one tick until the last recipient has it, and the info names who is missing, live', async () => {
  const { anna, luca, marc, annas, lucas, marcs, chat, message, tick, mark } = await trio();
  await annas.emit('chat:watch', { chatId: chat.id });
  await lucas.read(message);

  expect(await tick()).toBe('sent');
  expect(await annas.got('chat:receipts')).toEqual([{ chatId: chat.id }]);
  const { recipients } = await anna.call(messageRoutes.info, { params: placeOf(message) });
  expect(Object.fromEntries(recipients.map(({ userId, state }) => [userId, state]))).toEqual({
    [luca.id]: 'read',
    [marc.id]: 'missing',
  });
  expect((await luca.call(messageRoutes.info, { params: placeOf(message) })).recipients).toEqual([]);
  expect((await fetchMessages(anna, chat)).at(-1)).toMatchObject({ deliveredTo: [luca.id], readBy: [luca.id] });

  await marcs.receive(message);
  expect(await annas.got('message:delivered')).toEqual([mark]);
  expect(await annas.got('message:read')).toEqual([]);
  expect((await fetchChat(marc, chat)).unreadCount).toBe(1);

  await marcs.read(message);
  expect(await annas.got('message:read')).toEqual([mark]);
  expect(await lucas.got('message:delivered')).toEqual([]);
});

test.each([
  ['is deactivated', ({ admin, marc }) => deactivate(admin, marc)],
  ['leaves', ({ marc, chat }) => marc.call(chatRoutes.leave, { params: chat })],
  [
    'is removed',
    ({ anna, marc, chat }) => anna.call(chatRoutes.removeMember, { params: { id: chat.id, userId: marc.id } }),
  ],
  [
    'loses the module',
    async ({ admin, anna, luca }) => {
      const pilot = await admin.call(groupRoutes.create, { body: { name: 'Pilot', memberIds: [anna.id, luca.id] } });
      await switchChat(admin, { targetGroupIds: [pilot.id] });
    },
  ],
])('ticks advance live when the one who is missing %s', async (_, go) => {
  const scene = await trio();
  const { anna, luca, annas, lucas, message, mark } = scene;
  await lucas.read(message);
  await go(scene);

  expect(await annas.got('message:delivered')).toEqual([mark]);
  expect(await annas.got('message:read')).toEqual([mark]);
  expect((await anna.call(messageRoutes.info, { params: placeOf(message) })).deliveredTo).toEqual([luca.id]);
});

test('a message that nobody received keeps one tick, whoever goes or comes', async () => {
  const { admin, anna, luca, marc, chat, tick } = await trio();
  await luca.call(chatRoutes.leave, { params: chat });
  await deactivate(admin, marc);
  const { lastSeq } = await anna.call(chatRoutes.addMembers, { params: chat, body: { memberIds: [admin.id] } });
  await (await connectDevice(admin)).read({ chatId: chat.id, seq: lastSeq });
  expect(await tick()).toBe('sent');
});

test('someone who returns does not count for what was sent while they were away', async () => {
  const { admin, marc, annas, lucas, chat, tick } = await trio();
  await deactivate(admin, marc);
  const meanwhile = await annas.send(chat, 'ohne Marc');
  await reactivate(admin, marc);
  const later = await annas.send(chat, 'mit Marc');
  await lucas.receive(later);
  expect([await tick(meanwhile), await tick(later)]).toEqual(['delivered', 'sent']);
});

test('switching the module off and on for everyone changes no tick', async () => {
  const { admin, lucas, message, tick } = await trio();
  await lucas.read(message);
  await switchChat(admin, { enabled: false });
  await switchChat(admin, { enabled: true });
  expect(await tick()).toBe('sent');
});

test('repeated, late and impossible receipts change nothing, and an offline sender catches up', async () => {
  const { annas, lucas, marcs, chat, message, tick } = await trio();
  const second = await annas.send(chat, 'zwei');
  for (const device of [lucas, marcs]) await device.read({ chatId: chat.id, seq: 99 });
  expect(await tick()).toBe('sent');

  for (const receipt of [second, second, message]) for (const device of [lucas, marcs]) await device.receive(receipt);
  expect(await annas.got('message:delivered')).toEqual([{ chatId: chat.id, seq: second.seq }]);

  annas.socket.close();
  for (const device of [lucas, marcs]) await device.read(message);
  expect([await tick(message), await tick(second)]).toEqual(['read', 'delivered']);
});

test('with read receipts off, reading moves only the reader’s own badge', async () => {
  const { admin, anna, luca, lucas, marcs, chat, message, tick } = await trio();
  await switchChat(admin, { options: { readReceipts: false } });
  for (const device of [lucas, marcs]) await device.read(message);

  expect(await tick()).toBe('delivered');
  expect((await anna.call(messageRoutes.info, { params: placeOf(message) })).readBy).toEqual([]);
  expect(await fetchChat(luca, chat)).toMatchObject({ unreadCount: 0, seenSeq: message.seq });
});
