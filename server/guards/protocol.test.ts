import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { nextEvent, useServer } from '@test/test-server';

// What other programs rely on, spelled out with nothing from `contract/`, so that renaming any of it fails here.

const server = useServer({ LOG_LEVEL: 'error' });
const text = expect.any(String);

const clientOf = (token) => async (method, path, body) => {
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(`${server.url}/api/v1${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const answer = JSON.parse((await response.text()) || '{}');
  if (!response.ok) throw Object.assign(new Error(answer.message), answer, { status: response.status });
  return answer;
};

function formOf(content, name) {
  const form = new FormData();
  form.set('file', new File([content], name));
  return form;
}

async function company() {
  const { login, token } = (await server.company()).admin;
  const admin = clientOf(token);
  const { user, password } = await admin('POST', '/admin/users', { username: 'mreto', displayName: 'Reto Müller' });
  const session = await clientOf()('POST', '/auth/sign-in', {
    companyCode: login.companyCode,
    username: 'mreto',
    password,
  });
  expect(session).toMatchObject({ token: text, user: { id: user.id }, mustChangePassword: true });
  const reto = clientOf(session.token);
  await reto('POST', '/auth/password', { currentPassword: password, newPassword: 'a password of my own' });
  return { admin, reto, user, tokens: [token, session.token] };
}

async function connect(token) {
  const socket = io(server.url, { transports: ['websocket'], auth: { token }, forceNew: true });
  onTestFinished(() => void socket.close());
  await once(socket, 'connect');
  return socket;
}

test('people, groups and modules', async () => {
  const { admin, reto, user, tokens } = await company();
  await clientOf()('GET', '/health');
  expect(await reto('GET', '/me')).toMatchObject({ user, company: { name: 'Test AG' }, dataEpoch: text });
  for (const path of ['/people', '/directory'])
    expect(await reto('GET', `${path}?q=muller&limit=200`)).toMatchObject({
      items: [{ id: user.id }],
      nextCursor: null,
    });

  const list = 'username,displayName\nanna,Anna Keller';
  await admin('POST', '/admin/users/import?dryRun=true', formOf(list, 'staff.csv'));
  expect(await admin('POST', '/admin/users/import', formOf(list, 'staff.csv'))).toMatchObject({
    created: [{ user: { username: 'anna' }, password: text }],
    updated: [],
    problems: [],
  });

  const group = await admin('POST', '/admin/groups', { name: 'Ward 2', memberIds: [user.id] });
  await admin('DELETE', `/admin/groups/${group.id}`);
  const changed = nextEvent(await connect(tokens[1]), 'modules:changed');
  await admin('PUT', '/admin/modules/directory', { enabled: false });
  expect(await changed).toEqual({ modules: (await reto('GET', '/me')).modules });
  await expect(reto('GET', '/directory')).rejects.toMatchObject({ status: 403, code: 'module-off' });
});

test('chat', async () => {
  const { admin, reto, user, tokens } = await company();
  const [sender, recipient] = await Promise.all(tokens.map(connect));
  const { id: chatId } = await admin('POST', '/chats', { memberIds: [user.id] });
  const arrived = nextEvent(recipient, 'message:new');
  const sent = await sender.emitWithAck('message:send', {
    chatId,
    clientId: randomUUID(),
    kind: 'text',
    text: 'Hallo',
  });
  expect([sent, await arrived]).toMatchObject([
    { ok: true, message: { seq: 1 } },
    { seq: 1, text: 'Hallo' },
  ]);
  expect((await reto('GET', '/chats')).items).toMatchObject([{ lastSeq: 1, rev: 1, unreadCount: 1 }]);

  for (const name of ['message:delivered', 'message:read']) {
    recipient.emit(name, { chatId, seq: 1 });
    expect(await nextEvent(sender, name)).toEqual({ chatId, seq: 1 });
  }
  expect((await admin('GET', '/chats')).items).toMatchObject([{ deliveredSeq: 1, readSeq: 1 }]);
  for (const path of ['messages', 'messages?afterSeq=0', 'messages?beforeSeq=2', 'changes?afterRev=0'])
    expect((await reto('GET', `/chats/${chatId}/${path}`)).items).toMatchObject([{ text: 'Hallo' }]);

  await admin('POST', `/admin/users/${user.id}/deactivate`);
  await admin('DELETE', `/chats/${chatId}`);
  expect((await admin('GET', '/chats')).items).toEqual([]);
});

test('documents, search, cards, the planner and translation', async () => {
  const { admin, reto, user, tokens } = await company();
  const { mediaKey } = await admin('POST', '/media', formOf('0123456789', 'rota.txt'));
  const document = { folderPath: '/Ward/Rotas', name: 'Rota.txt', mediaKey, targetGroupIds: [] };
  const { id } = await admin('POST', '/documents', document);
  await expect(admin('POST', '/documents', document)).rejects.toMatchObject({ status: 409 });
  expect((await reto('GET', '/documents?folderPath=/Ward/Rotas')).items).toMatchObject([document]);
  const headers = { authorization: `Bearer ${tokens[1]}`, range: 'bytes=2-4' };
  expect(await (await fetch(`${server.url}/api/v1/media/${mediaKey}`, { headers })).text()).toBe('234');
  expect((await reto('GET', '/search?q=rota')).items).toMatchObject([
    { module: 'documents', id, title: text, snippet: text },
  ]);

  const design = (await admin('GET', '/cards/designs')).items[0].id;
  await admin('POST', '/cards', { clientId: randomUUID(), toIds: [user.id], design, message: 'Merci' });
  const cards = { items: [{ toId: user.id, design, message: 'Merci', readAt: null }] };
  expect([await reto('GET', '/cards?box=received'), await admin('GET', '/cards?box=sent')]).toMatchObject([
    cards,
    cards,
  ]);

  const room = await admin('POST', '/admin/resources', { name: 'Room 1', type: 'room' });
  const booking = {
    title: 'Talk',
    start: '2040-01-09T09:00:00Z',
    end: '2040-01-09T10:00:00Z',
    resourceIds: [room.id],
    inviteeIds: [],
  };
  await reto('POST', '/bookings', booking);
  await expect(admin('POST', '/bookings', booking)).rejects.toMatchObject({
    status: 409,
    message: 'Resource already booked 10:00–11:00',
  });
  await expect(reto('POST', '/translate', { text: 'Hallo', targetLang: 'pt' })).rejects.toMatchObject({ status: 503 });
});
