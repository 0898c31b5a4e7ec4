import { expect, test } from 'vitest';
import { accountRoutes } from '@contract/core/accounts';
import { groupRoutes } from '@contract/core/groups';
import { moduleRoutes } from '@contract/core/modules';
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
