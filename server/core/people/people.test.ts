import { expect, test } from 'vitest';
import { peopleRoutes, userAdminRoutes } from '@contract/core/people';
import { useServer } from '@test/test-server';

const server = useServer();
const namesOf = (page) => page.items.map((person) => person.displayName);

test('people come in pages, in the order of a phone book', async () => {
  const { zoe } = await server.company('Zoe', 'Émile', 'beat');
  const first = await zoe.call(peopleRoutes.list, { query: { limit: 3 } });
  const second = await zoe.call(peopleRoutes.list, { query: { limit: 3, cursor: first.nextCursor } });
  expect([namesOf(first), namesOf(second), second.nextCursor]).toEqual([['admin', 'beat', 'Émile'], ['Zoe'], null]);
  await expect(zoe.call(peopleRoutes.list, { query: { cursor: 'WyJhIiwiYiJd' } })).rejects.toMatchObject({
    code: 'invalid-cursor',
  });
});

test('search uses the shared matcher and stays inside the company', async () => {
  const [{ reto }] = await Promise.all([server.company('Reto Müller', 'Anna'), server.company('Urs Müller')]);
  expect(namesOf(await reto.call(peopleRoutes.list, { query: { q: 'MUELL' } }))).toEqual(['Reto Müller']);
  expect(namesOf(await reto.call(peopleRoutes.list, { query: { q: '%' } }))).toEqual([]);
});

test('an account gets a clean phone number, or a refusal that names the cause', async () => {
  const { admin } = await server.company();
  const create = (body) =>
    admin.call(userAdminRoutes.create, { body: { username: 'anna', displayName: 'Anna', ...body } });
  await expect(create({ workPhone: '12' })).rejects.toMatchObject({ code: 'invalid-phone' });
  await expect(create({ displayName: 'A\u0000' })).rejects.toMatchObject({ code: 'broken-text' });
  await expect(create({ displayName: ' ' })).rejects.toMatchObject({ message: 'displayName: Required' });
  expect((await create({ workPhone: '079 123 45 67' })).user.workPhone).toBe('+41791234567');
  await expect(create({ username: 'ANNA' })).rejects.toMatchObject({ status: 409, code: 'username-taken' });
});
