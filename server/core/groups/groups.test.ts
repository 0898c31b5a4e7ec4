import { expect, test } from 'vitest';
import { accountRoutes } from '@contract/core/accounts';
import { groupRoutes } from '@contract/core/groups';
import { moduleRoutes } from '@contract/core/modules';
import { userAdminRoutes } from '@contract/core/people';
import { nextEvent, useServer } from '@test/test-server';

const server = useServer();

test('joining a pilot group switches its module on, live', async () => {
  const { admin, anna } = await server.company('Anna');
  const group = await admin.call(groupRoutes.create, { body: { name: 'Pilot' } });
  await admin.call(moduleRoutes.update, {
    params: { id: 'cards' },
    body: { enabled: true, targetGroupIds: [group.id] },
  });
  expect((await anna.call(accountRoutes.me)).modules).not.toContain('cards');

  const changed = nextEvent(await anna.connect(), 'modules:changed');
  await admin.call(groupRoutes.update, { params: group, body: { memberIds: [anna.id] } });
  expect((await changed).modules).toContain('cards');
});

test('a group that an audience names cannot be deleted', async () => {
  const { admin, anna } = await server.company('Anna');
  const group = await admin.call(groupRoutes.create, { body: { name: 'Pilot', memberIds: [anna.id] } });
  const target = (targetGroupIds) =>
    admin.call(moduleRoutes.update, { params: { id: 'cards' }, body: { enabled: true, targetGroupIds } });

  await target([group.id]);
  await expect(admin.call(groupRoutes.remove, { params: group })).rejects.toMatchObject({
    status: 409,
    message: 'This group is still in use: cards (module)',
  });
  await target([]);
  await admin.call(groupRoutes.remove, { params: group });
  expect((await anna.call(accountRoutes.me)).user.groupIds).toEqual([]);
});

test('names are unique whatever their case, and other companies stay out', async () => {
  const [{ admin }, other] = await Promise.all([server.company(), server.company()]);
  const group = await admin.call(groupRoutes.create, { body: { name: 'Küche' } });
  await expect(admin.call(groupRoutes.create, { body: { name: 'KÜCHE' } })).rejects.toMatchObject({
    code: 'group-name-taken',
  });
  await expect(other.admin.call(groupRoutes.get, { params: group })).rejects.toMatchObject({ status: 404 });
  await expect(
    admin.call(groupRoutes.update, { params: group, body: { memberIds: [other.admin.id] } }),
  ).rejects.toMatchObject({ status: 404 });
});

test('the head counts of groups and modules follow every kind of change', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const group = await admin.call(groupRoutes.create, { body: { name: 'Pilot', memberIds: [anna.id] } });
  const steps = [
    [groupRoutes.update, group, { addMemberIds: [luca.id, anna.id] }, 2, 3],
    [moduleRoutes.update, { id: 'cards' }, { targetGroupIds: [group.id] }, 2, 2],
    [userAdminRoutes.deactivate, luca, undefined, 1, 1],
    [groupRoutes.update, group, { memberIds: [admin.id] }, 1, 1],
    [userAdminRoutes.reactivate, luca, undefined, 2, 2],
    [userAdminRoutes.update, anna, { groupIds: [group.id] }, 3, 3],
    [userAdminRoutes.create, {}, { username: 'marc', displayName: 'Marc', groupIds: [group.id] }, 4, 4],
    [moduleRoutes.update, { id: 'cards' }, { enabled: false }, 4, 0],
    [groupRoutes.update, group, { removeMemberIds: [anna.id] }, 3, 0],
  ];
  for (const [route, { id }, body, memberCount, peopleCount] of steps) {
    await admin.call(route, { params: { id }, body });
    expect((await anna.call(groupRoutes.list)).items).toMatchObject([{ memberCount }]);
    expect((await admin.call(moduleRoutes.list)).items.find(({ id }) => id === 'cards')).toMatchObject({ peopleCount });
  }
});
