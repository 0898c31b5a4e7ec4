import { expect, test } from 'vitest';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { createUsers } from '@server/core/people/people.service';
import {
  connectDevice,
  connectDevices,
  deactivate,
  fetchChat,
  fetchMessages,
  placeOf,
  refusalOf,
  startChat,
  switchChat,
} from '@test/chat-devices';
import { useServer } from '@test/test-server';
import { groupCommit } from './group-commit';

const server = useServer();

const add = (person, chat, others) =>
  person.call(chatRoutes.addMembers, { params: chat, body: { memberIds: others.map(({ id }) => id) } });
const member = (chat, { id }) => ({ id: chat.id, userId: id });

test('each change is a line, and a newcomer sees the chat from joining on', async () => {
  const { anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const [annas, marcs] = await connectDevices(anna, marc);
  const chat = await startChat(anna, [luca], 'Ward 2');
  await annas.send(chat, 'vorher');
  await add(anna, chat, [marc, luca]);
  expect(await fetchMessages(marc, chat)).toMatchObject([
    { senderId: null, system: { type: 'added', actorId: anna.id, userIds: [marc.id] } },
  ]);
  expect(await fetchChat(marc, chat)).toMatchObject({ unreadCount: 0, startSeq: 2, canManage: false, canLeave: true });

  await anna.call(chatRoutes.update, { params: chat, body: { name: 'Ward 3', onlyAdminsWrite: true } });
  await anna.call(chatRoutes.updateMember, { params: member(chat, luca), body: { isAdmin: true } });
  await luca.call(chatRoutes.removeMember, { params: member(chat, marc) });
  await annas.send(chat, 'nachher');
  await anna.call(chatRoutes.leave, { params: chat });

  expect((await fetchMessages(luca, chat)).map(({ system, text }) => system?.type ?? text)).toEqual([
    'created',
    'vorher',
    'added',
    'renamed',
    'only-admins-write',
    'admin-granted',
    'removed',
    'nachher',
    'left',
  ]);
  expect(await marcs.got('chat:removed')).toEqual([{ chatId: chat.id }]);
  expect((await marcs.got('message:new')).at(-1).system.type).toBe('admin-granted');
  expect((await marcs.trySend(chat, { text: 'x' })).code).toBe('not-found');
  expect(await fetchChat(luca, chat)).toMatchObject({ title: 'Ward 3', memberIds: [luca.id], adminIds: [luca.id] });
});

test('only a group’s admins manage it, and write where only they may', async () => {
  const { admin, anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const chat = await startChat(anna, [luca, marc]);
  expect(await refusalOf(add(luca, chat, [admin]))).toBe('chat-admins-only');
  expect(await refusalOf(luca.call(chatRoutes.update, { params: chat, body: { name: 'x' } }))).toBe('chat-admins-only');
  expect(await refusalOf(luca.call(chatRoutes.removeMember, { params: member(chat, marc) }))).toBe('chat-admins-only');
  expect(
    await refusalOf(luca.call(chatRoutes.updateMember, { params: member(chat, luca), body: { isAdmin: true } })),
  ).toBe('chat-admins-only');
  expect(
    await refusalOf(anna.call(chatRoutes.updateMember, { params: member(chat, anna), body: { isAdmin: false } })),
  ).toBe('last-chat-admin');
  expect(await refusalOf(anna.call(chatRoutes.remove, { params: chat }))).toBe('chat-not-deletable');
  expect(await refusalOf(add(anna, await startChat(anna, [luca]), [marc]))).toBe('chat-not-a-group');

  await anna.call(chatRoutes.update, { params: chat, body: { onlyAdminsWrite: true } });
  const [annas, lucas] = await connectDevices(anna, luca);
  expect((await fetchChat(luca, chat)).readOnlyReason).toBe('only-admins-write');
  for (const fields of [{}, { replyToSeq: 1 }])
    expect((await lucas.trySend(chat, { text: 'x', ...fields })).code).toBe('only-admins-write');
  const notice = await annas.send(chat, 'Info');
  expect(
    (await luca.call(messageRoutes.react, { params: placeOf(notice), body: { emoji: '👍' } })).reactions,
  ).toHaveLength(1);
});

test('who may start a chat, and with whom', async () => {
  const { admin, anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  expect(await refusalOf(startChat(anna, [anna]))).toBe('chat-needs-others');
  expect(await refusalOf(startChat(anna, [luca, marc], null))).toBe('chat-needs-name');

  await switchChat(admin, { options: { groupCreation: 'admins' } });
  expect(await refusalOf(startChat(anna, [luca, marc]))).toBe('group-creation-off');
  const chat = await startChat(admin, [anna, luca]);
  await deactivate(admin, marc);
  expect(await refusalOf(startChat(anna, [marc]))).toBe('person-unreachable');
  expect(await refusalOf(add(admin, chat, [marc]))).toBe('person-unreachable');
});

test('when the last admin goes, the longest-standing member takes over', async () => {
  const { admin, anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const chat = await startChat(anna, [luca], 'Ward 2');
  await add(anna, chat, [marc]);
  await add(anna, chat, [admin]);
  await anna.call(chatRoutes.leave, { params: chat });
  expect((await fetchChat(marc, chat)).adminIds).toEqual([luca.id]);

  await deactivate(admin, luca);
  expect(await fetchChat(marc, chat)).toMatchObject({
    canManage: true,
    memberIds: [marc.id, admin.id],
    lastMessage: { system: { type: 'admin-granted', actorId: null, userIds: [marc.id] } },
  });
});

test('in a group of 1,000 the sender gets one event, with the last receipt', async () => {
  const { anna } = await server.company('Anna');
  const profiles = Array.from({ length: 999 }, (_, n) => ({
    username: `p${n}`,
    displayName: `Person ${n}`,
    passwordHash: '',
  }));
  const [last, ...others] = await createUsers(server.ctx, anna.user.companyId, profiles);
  const chat = await startChat(anna, [last, ...others]);
  const annas = await connectDevice(anna);
  const message = await annas.send(chat, 'An alle');
  const read = ({ id }) => groupCommit(server.ctx).add({ chatId: chat.id, userId: id, seq: message.seq, isRead: true });

  await Promise.all(others.map(read));
  const { recipients } = await anna.call(messageRoutes.info, { params: placeOf(message) });
  expect(recipients).toHaveLength(999);
  expect(recipients.filter(({ state }) => state === 'missing')).toMatchObject([{ userId: last.id }]);
  expect(await annas.got('message:delivered')).toEqual([]);

  await read(last);
  expect(await annas.got('message:read')).toEqual([{ chatId: chat.id, seq: message.seq }]);
  expect(await annas.got('chat:receipts')).toEqual([]);
});

test('sending, joining and deactivating at the same time leave no gap', async () => {
  const { admin, anna, luca, marc, reto } = await server.company('Anna', 'Luca', 'Marc', 'Reto');
  const devices = await connectDevices(anna, luca);
  const chats = await Promise.all([1, 2, 3].map(() => startChat(anna, [luca, marc])));
  const chatter = async (device, order) => {
    for (let n = 0; n < 10; n++) await Promise.all(order.map((chat) => device.send(chat, 'x')));
  };
  await Promise.all([
    chatter(devices[0], chats),
    chatter(devices[1], chats.toReversed()),
    deactivate(admin, marc),
    ...chats.map((chat) => add(anna, chat, [reto])),
  ]);
  for (const chat of chats)
    expect((await fetchMessages(anna, chat)).map(({ seq }) => seq)).toEqual(
      Array.from({ length: 22 }, (_, n) => n + 1),
    );
});
