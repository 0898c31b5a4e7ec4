import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import {
  connectDevice,
  connectDevices,
  deactivate,
  fetchChat,
  fetchMessages,
  placeOf,
  reactivate,
  refusalOf,
  startChat,
  switchChat,
} from '@test/chat-devices';
import { useServer } from '@test/test-server';
import { groupCommit } from './group-commit';

const server = useServer();

async function pair() {
  const people = await server.company('Anna', 'Luca');
  const [annas, lucas] = await connectDevices(people.anna, people.luca);
  return { ...people, annas, lucas, chat: await startChat(people.anna, [people.luca]) };
}

const seqsOf = (messages) => messages.map(({ seq }) => seq);
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

test('a message reaches every other device as a fetch would show it', async () => {
  const { anna, luca, annas, lucas, chat } = await pair();
  const tablet = await connectDevice(anna);
  const message = await annas.send(chat, 'Hallo');

  expect(message).toMatchObject({ seq: 1, rev: 1, senderId: anna.id, text: 'Hallo', kind: 'text' });
  expect(await fetchMessages(luca, chat)).toEqual([message]);
  expect(await lucas.got('message:new')).toEqual([message]);
  expect(await tablet.got('message:new')).toEqual([message]);
  expect(await annas.got('message:new')).toEqual([]);
  expect((await luca.call(chatRoutes.list)).items).toMatchObject([
    { title: 'Anna', counterpart: { id: anna.id }, lastMessage: message, unreadCount: 1, readOnlyReason: null },
  ]);
});

test('two people who start at once get one chat', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  const [one, other] = await Promise.all([startChat(anna, [luca]), startChat(luca, [anna])]);
  expect(one.id).toBe(other.id);
});

test('a double tap is one message, and the same text typed again a second', async () => {
  const { luca, annas, lucas, chat } = await pair();
  const tap = { clientId: randomUUID() };
  const [first, second] = await Promise.all([annas.send(chat, 'Ja', tap), annas.send(chat, 'Ja', tap)]);
  await annas.send(chat, 'Ja');

  expect(second).toEqual(first);
  expect(seqsOf(await fetchMessages(luca, chat))).toEqual([1, 2]);
  expect(seqsOf(await lucas.got('message:new'))).toEqual([1, 2]);
});

test('a resend after a lost acknowledgement and a restart makes one row, even in a chat that has closed', async () => {
  const { admin, anna, luca, annas, chat } = await pair();
  const message = await annas.send(chat, 'Hallo');
  await server.restart();
  await deactivate(admin, luca);

  expect(await (await connectDevice(anna)).send(chat, 'Hallo', { clientId: message.clientId })).toEqual(message);
  expect(await fetchMessages(anna, chat)).toHaveLength(1);
});

test('a bad message gets its cause, and those sent with it are stored', async () => {
  const { annas, chat } = await pair();
  const answers = await Promise.all(
    [
      { text: 'a' },
      { text: 'nul\0' },
      { text: ' \n' },
      { text: 'x'.repeat(10_001) },
      { kind: 'image' },
      { text: '😀'.repeat(10_000) },
    ].map((fields) => annas.trySend(chat, fields)),
  );
  expect(answers.map((answer) => (answer.ok ? answer.message.seq : answer.message))).toEqual([
    1,
    'The text holds a character that cannot be stored',
    'text: The message is empty',
    'text: A message holds at most 10000 characters',
    'mediaKey: A photo or voice message needs a file, and a text message takes none',
    2,
  ]);
});

test('an item that fails in the database fails alone', async () => {
  const { luca, annas, chat } = await pair();
  await annas.send(chat, 'Hallo');
  const receipt = (seq) => groupCommit(server.ctx).add({ chatId: chat.id, userId: luca.id, seq, isRead: false });

  const results = await Promise.allSettled([receipt(2 ** 40), receipt(1)]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await annas.got('message:delivered')).toEqual([{ chatId: chat.id, seq: 1 }]);
});

test('a flood is slowed down, and what is accepted stays in order', async () => {
  const { annas, chat } = await pair();
  const answers = await Promise.all(range(1, 1_500).map((n) => annas.trySend(chat, { text: `${n}` })));
  const accepted = answers.filter(({ ok }) => ok).map(({ message }) => message);

  expect(answers.slice(0, 200).every(({ ok }) => ok)).toBe(true);
  expect(new Set(answers.map(({ code }) => code))).toEqual(new Set([undefined, 'too-fast']));
  expect(seqsOf(accepted)).toEqual(range(1, accepted.length));
});

test('250 messages sent to someone offline come once and in order, by changes and by history', async () => {
  const { luca, annas, lucas, chat } = await pair();
  await Promise.all(range(1, 250).map((n) => (n <= 125 ? annas : lucas).send(chat, `${n}`)));
  const allPages = async (route, query) => {
    const pages = [];
    let cursor;
    do {
      const page = await luca.call(route, { params: chat, query: { ...query, limit: 100, cursor } });
      pages.push(seqsOf(page.items));
      cursor = page.nextCursor;
    } while (cursor);
    return pages;
  };

  expect((await allPages(messageRoutes.changes, { afterRev: 0 })).flat()).toEqual(range(1, 250));
  expect((await allPages(messageRoutes.list, { afterSeq: 20 })).flat()).toEqual(range(21, 250));
  expect(await allPages(messageRoutes.list, {})).toEqual([range(151, 250), range(51, 150), range(1, 50)]);
  const window = async (query) => seqsOf(await fetchMessages(luca, chat, { limit: 5, ...query }));
  expect(await window({ aroundSeq: 100 })).toEqual(range(98, 102));
  expect(await window({ aroundSeq: 1 })).toEqual(range(1, 5));
  expect(await window({ aroundSeq: 250 })).toEqual(range(246, 250));
  expect(await window({ beforeSeq: 3 })).toEqual([1, 2]);
  expect(await window({ afterSeq: 250 })).toEqual([]);
  expect((await fetchChat(luca, chat)).unreadCount).toBe(125);
});

test('admins and other companies find nothing of a chat', async () => {
  const { admin, anna, annas, lucas, chat } = await pair();
  const message = await annas.send(chat, 'privat');
  const { admin: foreigner } = await server.company();

  for (const outsider of [admin, foreigner]) {
    const device = await connectDevice(outsider);
    for (const route of [
      chatRoutes.get,
      chatRoutes.remove,
      messageRoutes.list,
      messageRoutes.changes,
      messageRoutes.info,
      messageRoutes.remove,
    ])
      expect(await refusalOf(outsider.call(route, { params: placeOf(message) }))).toBe('not-found');
    expect((await device.trySend(chat, { text: 'x' })).code).toBe('not-found');
    expect((await device.emit('chat:activity', { chatId: chat.id, activity: 'typing' })).code).toBe('not-found');
    await device.read(message);
  }
  expect(await refusalOf(startChat(foreigner, [anna]))).toBe('not-found');
  expect(await annas.got('message:delivered')).toEqual([]);
  expect(await lucas.got('message:new')).toEqual([message]);
});

test('a former colleague’s chat closes with the reason, and can be deleted for oneself', async () => {
  const { admin, anna, luca, annas, lucas, chat } = await pair();
  const tablet = await connectDevice(anna);
  await lucas.send(chat, 'Tschüss');
  expect(await refusalOf(anna.call(chatRoutes.remove, { params: chat }))).toBe('chat-not-deletable');

  const hints = (await annas.got('chat:changed')).length;
  await deactivate(admin, luca);
  expect(await annas.got('chat:changed')).toHaveLength(hints + 1);
  expect(await fetchChat(anna, chat)).toMatchObject({
    readOnlyReason: 'former-colleague',
    canDelete: true,
    unreadCount: 1,
  });
  expect(await annas.trySend(chat, { text: 'Bis bald' })).toMatchObject({ status: 403, code: 'former-colleague' });

  await anna.call(chatRoutes.remove, { params: chat });
  expect(await tablet.got('chat:removed')).toEqual([{ chatId: chat.id }]);
  expect((await anna.call(chatRoutes.list)).items).toEqual([]);
  expect(await refusalOf(startChat(anna, [luca]))).toBe('person-unreachable');

  const returned = await reactivate(admin, luca);
  expect(await fetchChat(returned, chat)).toMatchObject({ hiddenFor: [anna.id], lastMessage: { text: 'Tschüss' } });
  await (await connectDevice(returned)).send(chat, 'Wieder da');
  expect(await fetchMessages(anna, chat)).toMatchObject([{ text: 'Wieder da' }]);
});

test('reading clears the badge on every device, also in a former colleague’s chat', async () => {
  const { admin, anna, luca, annas, lucas, chat } = await pair();
  const tablet = await connectDevice(anna);
  const first = await lucas.send(chat, 'eins');
  const second = await lucas.send(chat, 'zwei');
  await deactivate(admin, luca);
  await annas.read(first);
  await annas.read(second);

  expect(await tablet.got('chat:seen')).toEqual([
    { chatId: chat.id, seenSeq: 1, lastSeq: 2, unreadCount: 1 },
    { chatId: chat.id, seenSeq: 2, lastSeq: 2, unreadCount: 0 },
  ]);
  expect(await fetchChat(anna, chat)).toMatchObject({ seenSeq: 2, unreadCount: 0 });
});

test('with the module off nothing passes, and everything is back with it', async () => {
  const { admin, anna, annas, chat } = await pair();
  const message = await annas.send(chat, 'Hallo');
  await switchChat(admin, { enabled: false });
  expect((await annas.trySend(chat, { text: 'x' })).code).toBe('module-off');

  await switchChat(admin, { enabled: true });
  expect(await fetchChat(anna, chat)).toMatchObject({ lastMessage: message, readOnlyReason: null, deliveredSeq: 0 });
  expect((await annas.send(chat, 'Wieder da')).seq).toBe(2);
});

test('pin and mute are private, and typing goes only to the others', async () => {
  const { anna, luca, annas, lucas, chat } = await pair();
  await anna.call(chatRoutes.setPreferences, { params: chat, body: { pinned: true } });
  expect(await anna.call(chatRoutes.setPreferences, { params: chat, body: { muted: true } })).toMatchObject({
    pinned: true,
    muted: true,
  });
  expect(await fetchChat(luca, chat)).toMatchObject({ pinned: false, muted: false });

  await annas.emit('chat:activity', { chatId: chat.id, activity: 'recording' });
  expect(await lucas.got('chat:activity')).toEqual([{ chatId: chat.id, userId: anna.id, activity: 'recording' }]);
  expect(await annas.got('chat:activity')).toEqual([]);
});

test('the chat list pages from the newest, also through chats of the same moment', async () => {
  const { anna, luca, annas, chat } = await pair();
  const groups = await Promise.all(range(1, 4).map((n) => startChat(anna, [luca], `Ward ${n}`)));
  const groupIds = groups.map(({ id }) => id);
  const sameMoment = { lastMessageAt: '2020-01-01T00:00:00.123Z' };
  await server.ctx.db.updateTable('chats').set(sameMoment).where('id', 'in', groupIds).execute();
  await annas.send(chat, 'Hallo');

  const ids = [];
  let cursor;
  do {
    const page = await anna.call(chatRoutes.list, { query: { limit: 2, cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(ids).toEqual([chat.id, ...groupIds.sort().reverse()]);
});
