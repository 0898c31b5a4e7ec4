import { expect, onTestFinished, test, vi } from 'vitest';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { openChatApp, openChatApps, sendBursts } from '@test/chat-app';
import { deactivate, fetchChat, fetchMessages, startChat } from '@test/chat-devices';
import { useServer } from '@test/test-server';
import { totalUnread } from './chat-store';
import { textDraftsOf } from './drafts';
import { sendDraft } from './send-draft';

const server = useServer();

const storedTexts = async (person, chat) => (await fetchMessages(person, chat)).map(({ text, kind }) => text ?? kind);
const badgeOf = (app) => totalUnread(app.store().state.getState());

async function pair(options) {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const chat = await startChat(anna, [luca]);
  return { admin, anna, luca, chat, annas: await openChatApp(anna, options), lucas: await openChatApp(luca) };
}

async function goOffline(app) {
  app.network.set('cut');
  await app.until('offline');
}

test('group ticks wait for everyone, advance when the missing one goes, and stay when someone joins', async () => {
  const { admin, anna, luca, marc, reto } = await server.company('Anna', 'Luca', 'Marc', 'Reto');
  const chat = await startChat(anna, [luca, marc]);
  const [annas, lucas] = await openChatApps(anna, luca);
  await annas.send(chat, 'Handover at two');
  await expect.poll(async () => (await fetchChat(luca, chat)).receivedSeq).toBe(2);
  expect(annas.ticks(chat)).toEqual(['sent']);
  const { recipients } = await anna.call(messageRoutes.info, { params: { id: chat.id, seq: 2 } });
  expect(recipients.filter(({ state }) => state === 'missing')).toMatchObject([{ userId: marc.id }]);

  await deactivate(admin, marc);
  await expect.poll(() => annas.ticks(chat)).toEqual(['delivered']);
  lucas.open(chat);
  await expect.poll(() => annas.ticks(chat)).toEqual(['read']);

  await anna.call(chatRoutes.addMembers, { params: { id: chat.id }, body: { memberIds: [reto.id] } });
  await annas.expectInStep();
  expect(annas.ticks(chat)).toEqual(['read']);
});

test('a receipt that was lost, or came while the sender was offline, is right after reconnecting', async () => {
  const { chat, annas, lucas } = await pair();
  await annas.send(chat, 'Hallo');
  await expect.poll(() => annas.ticks(chat)).toEqual(['delivered']);
  await Promise.all([goOffline(annas), goOffline(lucas)]);

  lucas.open(chat);
  expect(badgeOf(lucas)).toBe(0);
  await lucas.store().flush(chat.id);
  lucas.kill();
  lucas.network.set('open');
  await lucas.start();
  await lucas.expectInStep();

  expect(annas.ticks(chat)).toEqual(['delivered']);
  annas.network.set('open');
  await expect.poll(() => annas.ticks(chat)).toEqual(['read']);
});

test('a chat on screen while the app is in the background is delivered at most, and counts for the badge', async () => {
  const { chat, annas, lucas } = await pair();
  lucas.workspace.inFront.setState(false);
  lucas.open(chat);
  await annas.send(chat, 'Hallo');
  await expect.poll(() => annas.ticks(chat)).toEqual(['delivered']);
  await lucas.expectInStep();
  expect([badgeOf(lucas), annas.ticks(chat)]).toEqual([1, ['delivered']]);

  lucas.workspace.inFront.setState(true);
  await expect.poll(() => annas.ticks(chat)).toEqual(['read']);
  expect(badgeOf(lucas)).toBe(0);
});

test('a lost acknowledgement and a server restart make one row and one bubble', async () => {
  const { anna, chat, annas, lucas } = await pair();
  annas.network.set('deaf');
  await annas.send(chat, 'Once');
  await expect.poll(() => lucas.texts(chat)).toEqual(['Once']);
  annas.network.set('cut');
  await server.restart();
  expect(annas.queued()).toHaveLength(1);

  annas.network.set('open');
  await expect.poll(annas.queued).toEqual([]);
  expect([annas.texts(chat), await storedTexts(anna, chat)]).toEqual([['Once'], ['Once']]);
});

test('a double tap is one message, the same text again is a second, and a text that is too long is kept', async () => {
  const { anna, chat, annas } = await pair();
  const drafts = textDraftsOf(annas.workspace);
  for (let round = 0; round < 2; round++) {
    drafts.set(chat.id, { text: 'OK ' });
    await Promise.all([sendDraft(annas.workspace, chat.id), sendDraft(annas.workspace, chat.id)]);
  }
  await expect.poll(annas.queued).toEqual([]);
  expect(await storedTexts(anna, chat)).toEqual(['OK', 'OK']);

  drafts.set(chat.id, { text: 'x'.repeat(10_001) });
  await expect(sendDraft(annas.workspace, chat.id)).rejects.toMatchObject({ code: 'message-too-long' });
  expect(drafts.of(chat.id).text).toHaveLength(10_001);
});

test('text, voice and text that were queued offline keep their order, with a slow upload and a wrong clock', async () => {
  const { luca, chat, annas, lucas } = await pair();
  await goOffline(annas);
  const now = Date.now();
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime(now + 3_600_000);
  await annas.send(chat, 'First');
  vi.setSystemTime(now - 3_600_000);
  const clipId = await annas.sendClip(chat);
  await annas.send(chat, 'Third');
  vi.useRealTimers();

  const finishUpload = annas.network.holdUploads();
  const progress = () => annas.workspace.outbox.uploadProgress.getState();
  annas.network.set('open');
  await expect.poll(progress).toEqual({ [clipId]: 1 });
  await lucas.send(chat, 'Meanwhile');
  await expect.poll(() => lucas.ticks(chat)).toEqual(['delivered']);
  expect(await storedTexts(luca, chat)).toEqual(['First', 'Meanwhile']);

  finishUpload();
  for (const app of [annas, lucas])
    await expect.poll(() => app.texts(chat)).toEqual(['First', 'Meanwhile', 'voice', 'Third']);
  expect(progress()).toEqual({});
});

test('250 messages that arrive while an open chat is offline appear once and in order', async () => {
  const { anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const chat = await startChat(anna, [luca, marc]);
  const lucas = await openChatApp(luca);
  await lucas.expectInStep();
  const announced = [];
  lucas.store().onIncoming((messages) => announced.push(...messages.map(({ text }) => text)));
  await goOffline(lucas);
  lucas.open(chat);
  const texts = await sendBursts([anna, marc], chat, 125);

  lucas.network.set('open');
  await expect.poll(() => lucas.texts(chat)).toEqual(texts);
  expect(announced).toEqual(texts);
  await expect.poll(async () => (await fetchChat(luca, chat)).unreadCount).toBe(0);
});

test.each([
  ['before sending', 'cut', () => true],
  ['in mid-upload', 'swallow', (app) => Object.keys(app.workspace.outbox.uploadProgress.getState()).length > 0],
])('an app that is killed %s sends each message once on its next start', async (_when, mode, hasBegun) => {
  const { anna, chat, annas } = await pair();
  annas.network.set(mode);
  await annas.sendClip(chat);
  await annas.send(chat, 'After the clip');
  await expect.poll(() => hasBegun(annas)).toBe(true);
  annas.kill();

  annas.network.set('open');
  await annas.start();
  await expect.poll(annas.queued).toEqual([]);
  expect(await storedTexts(anna, chat)).toEqual(['voice', 'After the clip']);
});

test('an app that is killed before the acknowledgement does not send the message twice', async () => {
  const { anna, chat, annas, lucas } = await pair();
  annas.network.set('deaf');
  await annas.send(chat, 'Once');
  await expect.poll(() => lucas.texts(chat)).toEqual(['Once']);
  annas.kill();

  annas.network.set('open');
  await annas.start();
  await expect.poll(annas.queued).toEqual([]);
  expect(await storedTexts(anna, chat)).toEqual(['Once']);
});

test('two browser tabs share one outbox: each message goes out once and in order, and a discarded one never', async () => {
  const { anna, chat, annas } = await pair();
  const tabs = [annas, await openChatApp(anna, { disk: annas.disk })];
  await Promise.all(tabs.map(goOffline));
  await tabs[0].sendClip(chat);
  const mistakeId = await tabs[0].send(chat, 'A mistake');
  await tabs[1].send(chat, 'From the other tab');
  await expect.poll(() => tabs.map((tab) => tab.queued().length)).toEqual([3, 3]);
  await tabs[1].workspace.outbox.discard(mistakeId);

  tabs.forEach((tab) => tab.network.set('open'));
  await expect.poll(() => tabs.flatMap((tab) => tab.queued())).toEqual([]);
  expect(await storedTexts(anna, chat)).toEqual(['voice', 'From the other tab']);
});

test('when the network swallows traffic, the clock stays until a timeout, and the retry succeeds', async () => {
  const { chat, annas, lucas } = await pair({ timeoutMs: 1_000 });
  annas.network.set('swallow');
  await annas.send(chat, 'Hallo');
  await annas.until('offline');
  expect(annas.queued().map(({ failure }) => failure)).toEqual([undefined]);

  annas.network.set('open');
  await expect.poll(() => annas.ticks(chat)).toEqual(['delivered']);
  expect(lucas.texts(chat)).toEqual(['Hallo']);
});

test.each([
  ['reading', (app, chat) => app.open(chat)],
  ['deleting', (app, chat) => app.person.call(chatRoutes.remove, { params: { id: chat.id } })],
])('%s the unread chat of a former colleague clears the badge on every device', async (_how, clear) => {
  const { admin, anna, luca, chat, annas, lucas } = await pair();
  const tablet = await openChatApp(luca);
  await annas.send(chat, 'Goodbye');
  await expect.poll(() => [lucas, tablet].map(badgeOf)).toEqual([1, 1]);
  await deactivate(admin, anna);
  await expect.poll(() => lucas.chat(chat)).toMatchObject({ readOnlyReason: 'former-colleague', canDelete: true });

  await clear(lucas, chat);
  await expect.poll(() => [lucas, tablet].map(badgeOf)).toEqual([0, 0]);
});

test('a drafted reply is sent without its quote when its writer has joined the group anew', async () => {
  const { anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const chat = await startChat(anna, [luca, marc]);
  const lucas = await openChatApp(luca);
  await lucas.send(chat, 'Who has the key?');
  await expect.poll(lucas.queued).toEqual([]);
  textDraftsOf(lucas.workspace).set(chat.id, { text: 'Found it', replyToSeq: 2 });
  await anna.call(chatRoutes.removeMember, { params: { id: chat.id, userId: luca.id } });
  await anna.call(chatRoutes.addMembers, { params: { id: chat.id }, body: { memberIds: [luca.id] } });
  await lucas.expectInStep();

  await sendDraft(lucas.workspace, chat.id);
  await expect.poll(() => lucas.texts(chat)).toEqual(['Found it']);
});

test('a message that was queued for someone who has left fails with the reason', async () => {
  const { admin, luca, chat, annas } = await pair();
  await goOffline(annas);
  await annas.send(chat, 'Are you there?');
  await deactivate(admin, luca);

  annas.network.set('open');
  await expect.poll(annas.queued).toMatchObject([{ failure: { code: 'former-colleague' } }]);
  await expect.poll(() => annas.chat(chat).readOnlyReason).toBe('former-colleague');
});
