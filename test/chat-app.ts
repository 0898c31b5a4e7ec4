import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { tickOf } from '@contract/modules/chat/rules';
import { chatLogic } from '@/features/chat/logic/chat-logic';
import { chatStoreOf } from '@/features/chat/logic/chat-store';
import { loadMessages } from '@/features/chat/logic/history';
import { queueMessage } from '@/features/chat/logic/outgoing';
import { connectDevice } from './chat-devices';
import { localFile, openDevice } from './test-device';

const clip = readFileSync('server/modules/chat/fixtures/two-seconds.m4a');

/** No event renews these two, and the app does not use them. */
const comparable = ({ deliveredTo: _delivered, readBy: _read, ...message }) => message;

const snapshotOf = (chat, messages) => ({
  ...chat,
  playedRev: undefined,
  lastMessage: chat.lastMessage && comparable(chat.lastMessage),
  messages: messages.map(comparable),
});

/** Every chat of a person with all its messages, as the server has them now. */
export async function fetchEverything(person) {
  const chats = {};
  for (const chat of (await person.call(chatRoutes.list, { query: { limit: 200 } })).items) {
    const messages = [];
    for (let afterSeq = chat.startSeq; afterSeq < chat.lastSeq; afterSeq += 200) {
      const query = { afterSeq, limit: 200 };
      messages.push(...(await person.call(messageRoutes.list, { params: { id: chat.id }, query })).items);
    }
    chats[chat.id] = snapshotOf(chat, messages);
  }
  return chats;
}

/** The app's real chat logic on a device of its own. */
export async function openChatApp(person, options) {
  const device = await openDevice(person, [chatLogic], options);
  const store = () => chatStoreOf(device.workspace);
  const messages = ({ id }) => [...(store().threadOf(id)?.messages.values() ?? [])].sort((a, b) => a.seq - b.seq);

  const app = Object.assign(device, {
    person,
    store,
    messages,
    chat: ({ id }) => store().threadOf(id)?.chat,
    texts: (chat) => messages(chat).flatMap(({ kind, text }) => (kind === 'system' ? [] : (text ?? kind))),
    ticks: (chat) =>
      messages(chat).flatMap((message) => (message.senderId === person.id ? tickOf(message, app.chat(chat)) : [])),
    queued: () => device.workspace.outbox.items.getState(),
    send: ({ id }, text, fields, file) =>
      queueMessage(device.workspace, { chatId: id, kind: 'text', text, ...fields }, file),
    sendClip: (chat) => app.send(chat, undefined, { kind: 'voice' }, localFile(clip, 'voice.m4a', 'audio/mp4')),
    open: (chat) => store().state.setState({ openChatId: chat?.id }),

    /** All that the device has, with the history that it would load on scrolling up. */
    async everything() {
      const chats = {};
      for (const id of Object.keys(store().state.getState().threads)) {
        await loadMessages(device.workspace, id, 0, Infinity);
        if (app.chat({ id })) chats[id] = snapshotOf(app.chat({ id }), messages({ id }));
      }
      return chats;
    },

    /** Applying events equals fetching anew. */
    expectInStep: (timeout = 15_000) =>
      expect
        .poll(async () => expect(await app.everything()).toEqual(await fetchEverything(person)) ?? true, { timeout })
        .toBeTruthy(),
  });
  await expect.poll(() => store().state.getState().source).toBe('server');
  return app;
}

export const openChatApps = (...people) => Promise.all(people.map((person) => openChatApp(person)));

/** Each person in turn sends a burst, within the flood limit. Returns the texts in order. */
export async function sendBursts(people, chat, countEach) {
  const texts = [];
  for (const person of people) {
    const sender = await connectDevice(person);
    const burst = Array.from({ length: countEach }, (_, index) => `No. ${texts.length + index + 1}`);
    await Promise.all(burst.map((text) => sender.send(chat, text)));
    texts.push(...burst);
  }
  return texts;
}
