import { expect, test } from 'vitest';
import { chatRoutes } from '@contract/modules/chat/routes';
import { authenticate } from '@server/core/accounts/sessions';
import { connectDevices, fetchChat, startChat } from '@test/chat-devices';
import { useServer } from '@test/test-server';
import { getChat, listChats } from './chats.queries';

const server = useServer();

test('people who ask at once each get their own chats, as they see them', async () => {
  const { anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const { sara, timo, vera } = await server.company('Sara', 'Timo', 'Vera');
  const [annas, saras] = await connectDevices(anna, sara);
  const group = await startChat(anna, [luca, marc]);
  const [direct, elsewhere] = [await startChat(anna, [luca]), await startChat(sara, [timo])];
  await annas.send(group, 'an alle');
  await saras.send(elsewhere, 'anderswo');
  await annas.send(direct, 'nur für Luca');

  const wishes = [
    [anna, 50, [direct, group]],
    [timo, 50, [elsewhere]],
    [luca, 1, [direct]],
    [vera, 50, []],
    [marc, 50, [group]],
  ];
  const sessions = await Promise.all(wishes.map(([{ token }]) => authenticate(server.ctx, token)));
  const pages = await Promise.all(
    wishes.map(([, limit], index) => listChats(server.ctx, sessions[index].caller, { limit, members: true })),
  );

  for (const [index, [person, , chats]] of wishes.entries()) {
    const alone = await Promise.all(chats.map((chat) => fetchChat(person, chat)));
    expect(chatRoutes.list.response.parse(pages[index]).items).toEqual(alone);
  }
  const rest = await luca.call(chatRoutes.list, { query: { cursor: pages[2].nextCursor } });
  expect(rest).toMatchObject({ items: [{ id: group.id, unreadCount: 1 }], nextCursor: null });
});

test('a newcomer who shares a look-up with an earlier question sees no message from before joining', async () => {
  const { anna, luca, marc } = await server.company('Anna', 'Luca', 'Marc');
  const [annas] = await connectDevices(anna);
  const chat = await startChat(anna, [luca], 'Ward 2');
  await annas.send(chat, 'vorher');

  const releases = [];
  async function executeQuery(query) {
    const result = await server.ctx.db.executeQuery(query);
    await new Promise((resolve) => releases.unshift(resolve));
    return result;
  }
  const askAndWait = ({ user }) => getChat({ ...server.ctx, db: { executeQuery } }, user, chat.id);

  const lucas = askAndWait(luca);
  await expect.poll(() => releases.length).toBe(1);
  await anna.call(chatRoutes.addMembers, { params: chat, body: { memberIds: [marc.id] } });
  const marcs = askAndWait(marc);
  await expect.poll(() => releases.length).toBe(2);
  releases.forEach((release) => release());

  expect((await lucas).lastMessage).toMatchObject({ text: 'vorher' });
  expect((await marcs).lastMessage).toMatchObject({ text: null, system: { type: 'added' } });
});
