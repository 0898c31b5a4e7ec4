import { expect, test } from 'vitest';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { newerMessage } from '@contract/modules/chat/rules';
import { minutes } from '@server/platform/clock';
import { connectDevices, fetchChat, fetchMessages, placeOf, refusalOf, startChat } from '@test/chat-devices';
import { useServer } from '@test/test-server';

const server = useServer();

async function group() {
  const people = await server.company('Anna', 'Luca', 'Marc');
  const [annas, lucas, marcs] = await connectDevices(people.anna, people.luca, people.marc);
  return { ...people, annas, lucas, marcs, chat: await startChat(people.anna, [people.luca], 'Ward 2') };
}

const edit = (person, message, text) => person.call(messageRoutes.edit, { params: placeOf(message), body: { text } });
const react = (person, message, emoji) =>
  person.call(messageRoutes.react, { params: placeOf(message), body: { emoji } });
const remove = (person, message) => person.call(messageRoutes.remove, { params: placeOf(message) });

function applied(messages) {
  const bySeq = new Map();
  for (const message of messages) bySeq.set(message.seq, newerMessage(bySeq.get(message.seq), message));
  return [...bySeq.values()]
    .sort((a, b) => a.seq - b.seq)
    .map((message) => ({ ...message, deliveredTo: [], readBy: [] }));
}

test('applying events, or the changes after any rev, equals fetching anew', async () => {
  const { anna, luca, marc, annas, lucas, chat } = await group();
  const watchers = await connectDevices(anna, luca, marc);
  const early = await annas.send(chat, 'vorher');
  const halfway = { rev: early.rev, messages: await fetchMessages(luca, chat) };
  await anna.call(chatRoutes.addMembers, { params: chat, body: { memberIds: [marc.id] } });
  const reply = await lucas.send(chat, '@Marc schau', { replyToSeq: early.seq, mentionIds: [marc.id] });
  const doomed = await annas.send(chat, 'falsch');
  await lucas.send(chat, 'wie bitte?', { replyToSeq: doomed.seq });
  await edit(anna, early, 'vorher, korrigiert');
  for (const [person, emoji] of [
    [anna, '👍'],
    [marc, '❤️'],
    [luca, '👍'],
    [marc, null],
  ])
    await react(person, reply, emoji);
  await remove(anna, doomed);

  for (const [index, person] of [anna, luca, marc].entries()) {
    const events = [...(await watchers[index].got('message:new')), ...(await watchers[index].got('message:changed'))];
    expect(applied(events)).toEqual(applied(await fetchMessages(person, chat, { afterSeq: 1 })));
  }
  const changes = await luca.call(messageRoutes.changes, { params: chat, query: { afterRev: halfway.rev } });
  expect(applied([...halfway.messages, ...changes.items])).toEqual(applied(await fetchMessages(luca, chat)));

  const heard = [...(await watchers[0].got('message:new')), ...(await watchers[0].got('message:changed'))];
  expect(new Set(heard.map(({ rev }) => rev)).size).toBe(changes.chat.rev - chat.rev);
});

test('a quote shows only to those who may see its source, and goes with it', async () => {
  const { anna, luca, marc, annas, lucas, marcs, chat } = await group();
  const source = await annas.send(chat, 'geheim');
  await anna.call(chatRoutes.addMembers, { params: chat, body: { memberIds: [marc.id] } });
  const reply = await lucas.send(chat, 'ok', { replyToSeq: source.seq });

  expect(reply.quote).toMatchObject({ senderId: anna.id, text: 'geheim' });
  expect(
    JSON.stringify([await marcs.got('message:new'), await marc.call(messageRoutes.changes, { params: chat })]),
  ).not.toContain('geheim');
  expect((await marcs.trySend(chat, { text: '?', replyToSeq: source.seq })).code).toBe('not-found');
  expect(await refusalOf(react(marc, source, '👍'))).toBe('not-found');

  await remove(anna, source);
  expect(JSON.stringify(await luca.call(messageRoutes.changes, { params: chat }))).not.toContain('geheim');
});

test('only its sender edits a text, for 15 minutes, and deletes it at any time', async () => {
  const { anna, luca, annas, lucas, chat } = await group();
  const message = await annas.send(chat, 'Halo');
  expect(await refusalOf(edit(luca, message, 'x'))).toBe('message-not-yours');
  expect(await refusalOf(remove(luca, message))).toBe('message-not-yours');

  server.advanceClock(minutes(14));
  expect(await edit(anna, message, 'Hallo')).toMatchObject({ text: 'Hallo', editedAt: expect.any(String) });
  server.advanceClock(minutes(2));
  expect(await refusalOf(edit(anna, message, 'zu spät'))).toBe('message-not-editable');

  const hints = (await lucas.got('chat:changed')).length;
  const deleted = await remove(anna, message);
  expect(deleted).toMatchObject({ deleted: true, text: null });
  expect(await remove(anna, message)).toEqual(deleted);
  expect(await lucas.got('chat:changed')).toHaveLength(hints + 1);
  expect(await fetchChat(luca, chat)).toMatchObject({ unreadCount: 0, lastMessage: deleted });
  expect(await refusalOf(react(luca, message, '👍'))).toBe('message-gone');
});

test('each person has one reaction, and mentions name only members', async () => {
  const { anna, luca, marc, annas, chat } = await group();
  const message = await annas.send(chat, '@Luca @Marc', { mentionIds: [luca.id, marc.id] });
  expect(message.mentionIds).toEqual([luca.id]);

  await react(anna, message, '👍🏽');
  await react(luca, message, '❤️');
  expect((await react(luca, message, '👍🏽')).reactions).toEqual([{ emoji: '👍🏽', count: 2, mine: true }]);
  expect((await react(luca, message, null)).reactions).toEqual([{ emoji: '👍🏽', count: 1, mine: false }]);
  expect((await luca.call(messageRoutes.info, { params: placeOf(message) })).reactions).toEqual([
    { userId: anna.id, emoji: '👍🏽' },
  ]);
  for (const text of ['ok', '12', '']) expect(await refusalOf(react(luca, message, text))).toBe('invalid');
});
