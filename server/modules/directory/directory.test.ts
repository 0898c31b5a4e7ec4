import { expect, test } from 'vitest';
import { userAdminRoutes } from '@contract/core/people';
import { directoryRoutes } from '@contract/modules/directory/routes';
import { useServer } from '@test/test-server';

const server = useServer();
const find = async (person, q) =>
  (await person.call(directoryRoutes.list, { query: { q } })).items.map((user) => user.displayName);

test('a number is found in any usual spelling, and no other is', async () => {
  const { admin } = await server.company(
    { displayName: 'Anna', workPhone: '+41 79 123 45 67', role: 'Pflegefachfrau' },
    { displayName: 'Urs', workPhone: '027 912 34 00' },
    { displayName: 'Joana', workPhone: '+351 912 000 111' },
  );
  for (const q of [
    '0791234',
    '079 123',
    '079/123.45-67',
    '+41 79 123',
    '0041 79 123',
    '+41 (0)79 123',
    '\u202a+41 79 123 45 67\u202c',
    '45 67',
    'fachfrau',
  ]) {
    expect(await find(admin, q), q).toEqual(['Anna']);
  }
  expect(await find(admin, '0912 000')).toEqual(['Joana']);
});

test('leavers are hidden, and the version tells of each change', async () => {
  const { admin, anna } = await server.company('Anna');
  const version = async () => (await admin.call(directoryRoutes.version)).version;
  const params = { id: anna.id };
  const versions = [await version()];
  await admin.call(userAdminRoutes.resetPassword, { params });
  expect(await version()).toBe(versions[0]);
  await admin.call(userAdminRoutes.update, { params, body: { location: 'Bern' } });
  versions.push(await version());
  await admin.call(userAdminRoutes.deactivate, { params });
  versions.push(await version());

  expect(new Set(versions).size).toBe(3);
  expect(await find(admin)).toEqual(['admin']);
  await expect(admin.call(directoryRoutes.get, { params })).rejects.toMatchObject({ status: 404 });
});
