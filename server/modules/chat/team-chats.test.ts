import { expect, test } from 'vitest';
import { groupRoutes } from '@contract/core/groups';
import { chatRoutes, teamChatRoutes } from '@contract/modules/chat/routes';
import { days } from '@server/platform/clock';
import { connectDevice, connectDevices, fetchChat, fetchMessages, refusalOf, switchChat } from '@test/chat-devices';
import { useServer } from '@test/test-server';

const server = useServer();

async function team() {
  const people = await server.company('Anna', 'Luca', 'Marc');
  const { admin, anna, luca } = people;
  const group = await admin.call(groupRoutes.create, { body: { name: 'Care', memberIds: [anna.id, luca.id] } });
  return {
    ...people,
    group,
    create: (settings) => admin.call(teamChatRoutes.create, { body: { groupId: group.id, ...settings } }),
  };
}

test('a team chat follows its group, and shows a newcomer its last days', async () => {
  const { admin, anna, luca, marc, group, create } = await team();
  const chat = await create({ historyDays: 2 });
  const [annas, lucas] = await connectDevices(anna, luca);
  await annas.send(chat, 'alt');
  server.advanceClock(days(3));
  await annas.send(chat, 'Übergabe');
  await admin.call(groupRoutes.update, { params: group, body: { memberIds: [anna.id, marc.id] } });

  expect((await fetchMessages(marc, chat)).map(({ text, system }) => text ?? system.type)).toEqual([
    'Übergabe',
    'removed',
    'added',
  ]);
  expect(await fetchChat(marc, chat)).toMatchObject({
    title: 'Care',
    unreadCount: 0,
    canLeave: false,
    teamGroupId: group.id,
  });
  expect(await lucas.got('chat:removed')).toEqual([{ chatId: chat.id }]);

  const hired = await admin.addPerson({ username: 'reto', displayName: 'Reto', groupIds: [group.id] });
  expect((await fetchChat(hired, chat)).memberIds).toEqual([anna.id, marc.id, hired.id]);
  expect(await refusalOf(fetchChat(admin, chat))).toBe('not-found');
});

test('it cannot be left, nor its group deleted, until it is released', async () => {
  const { admin, anna, luca, marc, group, create } = await team();
  expect(await refusalOf(create({ adminIds: [marc.id] }))).toBe('chat-admin-not-member');
  const chat = await create({ adminIds: [anna.id] });
  expect(await refusalOf(create())).toBe('team-chat-exists');
  expect(await refusalOf(luca.call(chatRoutes.leave, { params: chat }))).toBe('team-chat-follows-group');
  expect(await refusalOf(anna.call(chatRoutes.addMembers, { params: chat, body: { memberIds: [marc.id] } }))).toBe(
    'team-chat-follows-group',
  );
  expect(await refusalOf(admin.call(groupRoutes.remove, { params: group }))).toBe('group-in-use');

  const body = { name: 'Pflege', adminIds: [luca.id], historyDays: 7 };
  await admin.call(teamChatRoutes.update, { params: chat, body });
  expect((await admin.call(teamChatRoutes.list)).items).toMatchObject([{ ...body, groupName: 'Care', memberCount: 2 }]);
  const { admin: foreigner } = await server.company();
  expect(await refusalOf(foreigner.call(teamChatRoutes.release, { params: chat }))).toBe('not-found');

  await admin.call(teamChatRoutes.release, { params: chat });
  await admin.call(groupRoutes.remove, { params: group });
  await luca.call(chatRoutes.leave, { params: chat });
  expect(await fetchChat(anna, chat)).toMatchObject({ teamGroupId: null, canChangeMembers: true });
});

test('it can be prepared while chat is off', async () => {
  const { admin, anna, luca, create } = await team();
  await switchChat(admin, { enabled: false });
  const chat = await create({ adminIds: [anna.id], onlyAdminsWrite: true });
  await switchChat(admin, { enabled: true });

  await (await connectDevice(anna)).send(chat, 'Willkommen');
  expect(await fetchChat(luca, chat)).toMatchObject({
    adminIds: [anna.id],
    unreadCount: 1,
    readOnlyReason: 'only-admins-write',
  });
});
