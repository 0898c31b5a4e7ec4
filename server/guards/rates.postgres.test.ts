import { afterEach, expect, test, vi } from 'vitest';
import { userAdminRoutes } from '@contract/core/people';
import { limits } from '@contract/limits';
import { useServer } from '@test/test-server';

const server = useServer({ TLS_PROXY: '127.0.0.1' });
afterEach(() => vi.restoreAllMocks());

const lower = (limit, value) => vi.spyOn(limits, limit, 'get').mockReturnValue(value);

/** The refusal's code, or `ok`, for a request that the proxy says came from `address`. */
async function ask(address, token, path = '/me') {
  const headers = { 'x-forwarded-for': address, ...(token && { authorization: `Bearer ${token}` }) };
  return (await (await fetch(`${server.url}/api/v1${path}`, { headers })).json()).code ?? 'ok';
}

test('bad tokens are limited for an address, where sessions go on and a cut one still learns of it', async () => {
  const { admin, anna, marc } = await server.company('Anna', 'Marc');
  await admin.call(userAdminRoutes.deactivate, { params: { id: marc.id } });
  lower('badTokensPerMinute', 3);
  const wifi = '192.0.2.1';

  for (const token of ['one', 'two', undefined]) expect(await ask(wifi, token)).toBe('no-session');
  expect(await Promise.all(['four', anna.token, marc.token].map((token) => ask(wifi, token)))).toEqual([
    'too-fast',
    'ok',
    'session-revoked',
  ]);
  expect([await ask(wifi, undefined, '/health'), await ask('192.0.2.2', 'five')]).toEqual(['ok', 'no-session']);
});

test('a person’s refused requests count too, and a colleague’s do not', async () => {
  const { anna, marc } = await server.company('Anna', 'Marc');
  lower('requestsPerMinute', 10);
  const codes = await Promise.all(Array.from({ length: 11 }, () => ask('192.0.2.3', anna.token, '/admin/users')));
  expect(new Set(codes)).toEqual(new Set(['admins-only', 'too-fast']));
  expect(await ask('192.0.2.3', marc.token)).toBe('ok');
});

test('on public routes, the addresses of one IPv6 network count as one', async () => {
  lower('signInsPerMinute', 1);
  const codes = [];
  for (const address of ['2001:db8::1', '2001:db8::2', '2001:db8:1::1']) codes.push(await ask(address, '', '/health'));
  expect(codes).toEqual(['ok', 'too-fast', 'ok']);
});

test('past the limit, a person’s oldest socket makes way', async () => {
  const { anna, marc } = await server.company('Anna', 'Marc');
  lower('socketsPerPerson', 2);
  const sockets = [];
  for (const person of [marc, anna, anna, anna]) sockets.push(await person.connect());
  await expect.poll(() => sockets.map(({ connected }) => connected)).toEqual([true, false, true, true]);
});
