import { afterEach, describe, expect, test, vi } from 'vitest';
import { accountRoutes } from '@contract/core/accounts';
import { userAdminRoutes } from '@contract/core/people';
import { limits } from '@contract/limits';
import { days, minutes } from '@server/platform/clock';
import { nextEvent, useServer } from '@test/test-server';
import { ApiClient, signIn } from '../../../scripts/lib/api-client';
import * as passwords from './passwords';

const server = useServer();
afterEach(() => vi.restoreAllMocks());

const attempt = (login) =>
  server.stranger.call(accountRoutes.signIn, { body: login }).then(
    () => 'signed-in',
    (refusal) => refusal.code,
  );

async function failTimes(login, count) {
  const codes = [];
  while (codes.length < count) codes.push(await attempt({ ...login, password: 'wrong' }));
  return codes;
}

async function issuedLogin(admin) {
  const { password } = await admin.call(userAdminRoutes.create, { body: { username: 'mreto', displayName: 'Reto' } });
  return { companyCode: admin.login.companyCode, username: 'mreto', password };
}

describe('first sign-in', () => {
  test('allows nothing but the password change, and keeps the token', async () => {
    const login = await issuedLogin((await server.company()).admin);
    const { token, mustChangePassword } = await server.stranger.call(accountRoutes.signIn, {
      body: { ...login, username: ' MReto ' },
    });
    const client = new ApiClient(server.url, token);
    const change = (currentPassword, newPassword) =>
      client.call(accountRoutes.changePassword, { body: { currentPassword, newPassword } });

    expect(mustChangePassword).toBe(true);
    await expect(client.call(accountRoutes.me)).rejects.toMatchObject({
      status: 403,
      code: 'password-change-required',
    });
    await expect(client.connect()).rejects.toMatchObject({ data: { code: 'password-change-required' } });
    await expect(change(login.password, 'short')).rejects.toMatchObject({
      status: 400,
      body: { fields: { newPassword: 'At least 10 characters' } },
    });
    await expect(change('wrong', 'long enough now')).rejects.toMatchObject({
      status: 400,
      code: 'wrong-current-password',
    });
    await expect(change(login.password, login.password)).rejects.toMatchObject({ code: 'password-unchanged' });

    await change(login.password, 'long enough now');
    expect((await client.call(accountRoutes.me)).user).toMatchObject({ username: 'mreto' });
    expect(await attempt(login)).toBe('wrong-credentials');
  });

  test('an issued password expires after 30 days', async () => {
    const login = await issuedLogin((await server.company()).admin);
    server.advanceClock(days(31));
    expect(await attempt(login)).toBe('password-expired');
  });
});

describe('the lock', () => {
  const fourWrongThenLocked = [...Array(4).fill('wrong-credentials'), 'account-locked'];

  test('lasts 15 minutes from the fifth failure, across a restart, and leaves devices alone', async () => {
    const { anna } = await server.company('Anna');
    expect(await failTimes(anna.login, 5)).toEqual(fourWrongThenLocked);
    await server.restart();
    server.advanceClock(minutes(14));
    expect(await failTimes(anna.login, 1)).toEqual(['account-locked']);
    expect(await attempt(anna.login)).toBe('account-locked');
    await expect(anna.call(accountRoutes.me)).resolves.toBeDefined();
    server.advanceClock(minutes(1));
    expect(await failTimes(anna.login, 1)).toEqual(['wrong-credentials']);
    expect(await attempt(anna.login)).toBe('signed-in');
  });

  test('counts anew after a right password', async () => {
    const { login } = (await server.company()).admin;
    await failTimes(login, 4);
    expect(await attempt(login)).toBe('signed-in');
    expect(await failTimes(login, 5)).toEqual(fourWrongThenLocked);
  });

  test('treats unknown names like real ones', async () => {
    expect(await failTimes({ companyCode: 'nobody', username: 'nobody' }, 5)).toEqual(fourWrongThenLocked);
  });

  test('gives parallel guesses no more tries', async () => {
    const { anna } = await server.company('Anna');
    const codes = await Promise.all(Array.from({ length: 12 }, () => attempt({ ...anna.login, password: 'wrong' })));
    expect(codes.filter((code) => code === 'wrong-credentials')).toHaveLength(4);
  });

  test('is lifted by a reset', async () => {
    const { admin, anna } = await server.company('Anna');
    await failTimes(anna.login, 5);
    const { password } = await admin.call(userAdminRoutes.resetPassword, { params: { id: anna.id } });
    expect(await attempt({ ...anna.login, password })).toBe('signed-in');
  });
});

test('sign-ins beyond those that may wait are refused at once', async () => {
  vi.spyOn(limits, 'signInsWaiting', 'get').mockReturnValue(2);
  let finishHashing;
  vi.spyOn(passwords, 'verifyPassword').mockReturnValue(new Promise((resolve) => (finishHashing = resolve)));
  const codes = Array.from({ length: 20 }, (_, n) => attempt({ companyCode: 'x', username: `p${n}`, password: 'x' }));
  expect(await Promise.race(codes)).toBe('too-fast');
  finishHashing(false);
  expect(await Promise.all(codes)).toContain('wrong-credentials');
});

describe('sessions', () => {
  test.each(['deactivate', 'resetPassword'])('%s refuses a sign-in whose password is being checked', async (action) => {
    const { admin, anna } = await server.company('Anna');
    vi.spyOn(passwords, 'verifyPassword').mockImplementationOnce(async () => {
      await admin.call(userAdminRoutes[action], { params: { id: anna.id } });
      return true;
    });
    expect(await attempt(anna.login)).toBe('wrong-credentials');
  });

  test.each(['deactivate', 'resetPassword', 'signOut'])('%s cuts a session and its socket at once', async (action) => {
    const { admin, anna } = await server.company('Anna');
    const cut = nextEvent(await anna.connect(), 'disconnect');
    await admin.call(userAdminRoutes[action], { params: { id: anna.id } });
    await cut;
    await expect(anna.call(accountRoutes.me)).rejects.toMatchObject({ status: 401, code: 'session-revoked' });
  });

  test('a password change cuts only the other devices', async () => {
    const { anna } = await server.company('Anna');
    const tablet = await signIn(server.url, anna.login);
    await anna.call(accountRoutes.changePassword, {
      body: { currentPassword: anna.login.password, newPassword: 'another long one' },
    });
    await expect(tablet.call(accountRoutes.me)).rejects.toMatchObject({ code: 'session-revoked' });
    await expect(anna.call(accountRoutes.me)).resolves.toBeDefined();
  });

  test('end after 90 days without use', async () => {
    const { admin, anna } = await server.company('Anna');
    server.advanceClock(days(60));
    await admin.call(accountRoutes.me);
    server.advanceClock(days(31));
    await expect(admin.call(accountRoutes.me)).resolves.toBeDefined();
    await expect(anna.call(accountRoutes.me)).rejects.toMatchObject({ code: 'session-expired' });
  });

  test('a leaver cannot sign in until reactivated, and the last admin cannot leave', async () => {
    const { admin, anna } = await server.company('Anna');
    await admin.call(userAdminRoutes.deactivate, { params: { id: anna.id } });
    expect(await attempt(anna.login)).toBe('wrong-credentials');
    await admin.call(userAdminRoutes.reactivate, { params: { id: anna.id } });
    expect(await attempt(anna.login)).toBe('signed-in');

    const params = { id: admin.id };
    await expect(admin.call(userAdminRoutes.deactivate, { params })).rejects.toMatchObject({ code: 'last-admin' });
    await expect(admin.call(userAdminRoutes.update, { params, body: { isAdmin: false } })).rejects.toMatchObject({
      code: 'last-admin',
    });
  });
});
