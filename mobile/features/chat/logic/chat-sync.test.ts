import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { chatClientEvents } from '@contract/modules/chat/events';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { openChatApp, openChatApps, sendBursts } from '@test/chat-app';
import { connectDevice, connectDevices, deactivate, placeOf, startChat, switchChat } from '@test/chat-devices';
import { diskTextOf } from '@test/test-device';
import { useServer } from '@test/test-server';
import { chatSyncOf } from './chat-sync';
import { loadMessages } from './history';

const server = useServer();

const filesOf = (app) => [...app.disk.blobs.keys()].filter((path) => path.includes('/chat/'));

async function restartOffline(app) {
  for (const id of Object.keys(app.store().state.getState().threads)) await app.store().flush(id);
  app.network.set('cut');
  app.kill();
  await app.start();
  await expect.poll(() => app.store().state.getState().source).toBe('disk');
}

test('after every action, applying events equals fetching anew, and so does catching up', async () => {
  const { admin, anna, luca, marc, reto } = await server.company('Anna', 'Luca', 'Marc', 'Reto');
  const [annas, lucas, away] = await openChatApps(anna, luca, luca);
  const [annasSocket, lucasSocket] = await connectDevices(anna, luca);
  const chat = await startChat(anna, [luca, marc]);
  const params = { id: chat.id };
  const first = await annasSocket.send(chat, 'First');
  await away.expectInStep();
  away.network.set('cut');

  const actions = [
    () => lucas.send(chat, 'A reply', { replyToSeq: first.seq, mentionIds: [anna.id] }),
    () => annas.sendClip(chat),
    () => lucasSocket.emit('message:played', { chatId: chat.id, seq: first.seq + 2 }),
    () => anna.call(messageRoutes.edit, { params: placeOf(first), body: { text: 'Edited' } }),
    () => luca.call(messageRoutes.react, { params: placeOf(first), body: { emoji: '👍' } }),
    () => anna.call(messageRoutes.remove, { params: placeOf(first) }),
    () => lucasSocket.read(first),
    () => lucas.open(chat),
    () => luca.call(chatRoutes.setPreferences, { params, body: { pinned: true, muted: true } }),
    () => anna.call(chatRoutes.update, { params, body: { name: 'Night shift', onlyAdminsWrite: true } }),
    () => anna.call(chatRoutes.addMembers, { params, body: { memberIds: [reto.id] } }),
    () => anna.call(chatRoutes.updateMember, { params: { ...params, userId: luca.id }, body: { isAdmin: true } }),
    () => deactivate(admin, marc),
    async () => away.network.set('open') ?? (await away.expectInStep()),
    () => anna.call(chatRoutes.removeMember, { params: { ...params, userId: luca.id } }),
    () => anna.call(chatRoutes.addMembers, { params, body: { memberIds: [luca.id] } }),
    () => anna.call(chatRoutes.leave, { params }),
  ];
  for (const act of actions) {
    await act();
    await expect.poll(() => [...annas.queued(), ...lucas.queued()]).toEqual([]);
    await Promise.all([annas.expectInStep(), lucas.expectInStep()]);
  }
  expect([annas.chat(chat), lucas.texts(chat)]).toEqual([undefined, []]);
  await expect.poll(() => filesOf(annas)).toEqual([]);
});

test('catching up fetches a group’s members only when they have changed, also where no message was missed', async () => {
  const { anna, luca, marc, reto } = await server.company('Anna', 'Luca', 'Marc', 'Reto');
  const chat = await startChat(anna, [luca, marc]);
  const lucas = await openChatApp(luca);
  await lucas.expectInStep();
  const { api, connection } = lucas.workspace;
  const sync = chatSyncOf(lucas.workspace);
  connection.close();

  const call = vi.spyOn(api, 'call');
  await sync.catchUp();
  expect(call.mock.settledResults).toMatchObject([{ value: { items: [{ memberIds: [] }] } }]);
  expect(lucas.chat(chat).memberIds).toHaveLength(3);

  const grown = await anna.call(chatRoutes.addMembers, { params: chat, body: { memberIds: [reto.id] } });
  sync.receive(grown.lastMessage);
  await sync.catchUp();
  expect(lucas.chat(chat).memberIds).toContain(reto.id);
});

test('a played mark that a dying connection has swallowed is fetched, though later changes were not missed', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  const chat = await startChat(anna, [luca]);
  const [annas, listener] = [await openChatApp(anna), await connectDevice(luca)];
  await annas.sendClip(chat);
  await annas.send(chat, 'Listen');
  await expect.poll(annas.queued).toEqual([]);
  await chatSyncOf(annas.workspace).refresh(chat.id);

  annas.network.set('deaf');
  await listener.emit('message:played', { chatId: chat.id, seq: 1 });
  const edit = { params: { id: chat.id, seq: 2 }, body: { text: 'Please listen' } };
  chatSyncOf(annas.workspace).receive(await anna.call(messageRoutes.edit, edit));
  annas.network.set('cut');
  annas.network.set('open');
  await expect.poll(() => annas.messages(chat)[0].played).toBe(true);
});

test('one fetch closes a gap, however much arrives while its answer is on its way', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  const chat = await startChat(anna, [luca]);
  const [sender, lucas] = [await connectDevice(anna), await openChatApp(luca)];
  await lucas.expectInStep();
  const { api, connection } = lucas.workspace;
  const { call } = api;
  const calls = vi.spyOn(api, 'call').mockImplementationOnce(async (...input) => {
    const answer = await call(...input);
    for (const text of ['Three', 'Four']) await sender.send(chat, text);
    await expect.poll(() => lucas.texts(chat)).toEqual(['Two', 'Three', 'Four']);
    return answer;
  });

  // The socket that sends a message gets no event for it.
  await connection.ask(chatClientEvents.send, {
    chatId: chat.id,
    clientId: crypto.randomUUID(),
    kind: 'text',
    text: 'One',
  });
  await sender.send(chat, 'Two');
  await expect.poll(() => lucas.chat(chat).receivedSeq).toBe(4);
  await lucas.expectInStep();
  expect(calls).toHaveBeenCalledTimes(1);
});

test('chats open offline on a cold start, and a new message rewrites one page and its chat', async () => {
  const { anna, luca, marc, reto } = await server.company('Anna', 'Luca', 'Marc', 'Reto');
  const chat = await startChat(anna, [luca, marc, reto]);
  const sender = await connectDevice(anna);
  await sendBursts([marc, reto], chat, 160);
  const lucas = await openChatApp(luca);
  await loadMessages(lucas.workspace, chat.id, 150, 321);
  await lucas.store().flush(chat.id);

  const before = new Map(lucas.disk.blobs);
  await sender.send(chat, 'The latest');
  await expect.poll(() => lucas.chat(chat).receivedSeq).toBe(322);
  const written = filesOf(lucas).filter((path) => lucas.disk.blobs.get(path) !== before.get(path));
  expect(written.map((path) => path.split('/chat/')[1]).sort()).toEqual([`chats/${chat.id}`, `messages/${chat.id}/3`]);

  await restartOffline(lucas);
  expect(lucas.chat(chat)).toMatchObject({ unreadCount: 321, lastMessage: { text: 'The latest' } });
  const reached = [];
  const { error } = await loadMessages(lucas.workspace, chat.id, 100, 322, (seq) => reached.push(seq));
  expect([lucas.texts(chat).length, reached, error.message]).toEqual([173, [150], 'You are offline']);
});

test('a deleted message leaves the disk with its file, also from a page that is not in memory', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  const chat = await startChat(anna, [luca]);
  const annas = await openChatApp(anna);
  await annas.send(chat, 'The door code is 4711x');
  await annas.sendClip(chat);
  await expect.poll(annas.queued).toEqual([]);
  await restartOffline(annas);
  const leftovers = async () => [
    (await diskTextOf(annas)).includes('4711x'),
    filesOf(annas).some((path) => path.includes('media/')),
  ];
  expect(await leftovers()).toEqual([true, true]);

  for (const seq of [1, 2]) await anna.call(messageRoutes.remove, { params: { id: chat.id, seq } });
  annas.network.set('open');
  await expect.poll(leftovers).toEqual([false, false]);
});

test('a deleted photo leaves a device that has only seen it in a quote', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  const chat = await startChat(anna, [luca]);
  const sender = await connectDevice(anna);
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } }).jpeg();
  const mediaKey = await anna.upload(await picture.toBuffer(), 'door.jpg');
  const photo = await sender.send(chat, undefined, { kind: 'image', mediaKey });
  await sendBursts([anna], chat, 50);
  await sender.send(chat, 'This one', { replyToSeq: photo.seq });
  const lucas = await openChatApp(luca);
  await expect.poll(() => lucas.texts(chat)).toHaveLength(50);
  const thumbnail = { key: mediaKey, owner: 'chat', size: 'thumbnail' };
  await lucas.workspace.media.open(thumbnail);

  await anna.call(messageRoutes.remove, { params: placeOf(photo) });
  await expect.poll(() => lucas.workspace.media.find(thumbnail)).toBeUndefined();
});

test('after more than a thousand changes, the newest page replaces what was stored', async () => {
  const { anna, luca, ...others } = await server.company('Anna', 'Luca', 'Marc', 'Reto', 'Priya', 'Joana', 'Urs');
  const chat = await startChat(anna, [luca, ...Object.values(others)]);
  const sender = await connectDevice(anna);
  const old = await sender.send(chat, 'Outdated');
  const lucas = await openChatApp(luca);
  await lucas.expectInStep();
  await restartOffline(lucas);
  await anna.call(messageRoutes.edit, { params: placeOf(old), body: { text: 'Corrected' } });
  await sendBursts(Object.values(others), chat, 170);

  lucas.network.set('open');
  await expect.poll(() => lucas.texts(chat)).toHaveLength(50);
  await lucas.expectInStep();
  expect(lucas.texts(chat)[0]).toBe('Corrected');
});

test('when chat is switched off its content leaves the device, and is back whole with it', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const chat = await startChat(anna, [luca]);
  const annas = await openChatApp(anna);
  await annas.send(chat, 'Hallo');
  await expect.poll(annas.queued).toEqual([]);

  await switchChat(admin, { enabled: false });
  await expect.poll(() => [annas.chat(chat), filesOf(annas)]).toEqual([undefined, []]);
  await annas.send(chat, 'Too late');
  await expect.poll(annas.queued).toMatchObject([{ failure: { code: 'module-off' } }]);

  await switchChat(admin, {});
  await annas.expectInStep();
  expect(annas.texts(chat)).toEqual(['Hallo']);
});
