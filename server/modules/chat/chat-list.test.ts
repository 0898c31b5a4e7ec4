import { expect, test } from 'vitest';
import { chatRoutes } from '@contract/modules/chat/routes';
import { authenticate } from '@server/core/accounts/sessions';
import { connectDevices, fetchChat, startChat } from '@test/chat-devices';
import { useServer } from '@test/test-server';
import { listChats } from './chats.queries';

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
    wishes.map(([, limit], index) => listChats(server.ctx, sessions[index].caller, { limit })),
  );

  for (const [index, [person, , chats]] of wishes.entries()) {
    const alone = await Promise.all(chats.map((chat) => fetchChat(person, chat)));
    expect(chatRoutes.list.response.parse(pages[index]).items).toEqual(alone);
  }
  const rest = await luca.call(chatRoutes.list, { query: { cursor: pages[2].nextCursor } });
  expect(rest).toMatchObject({ items: [{ id: group.id, unreadCount: 1 }], nextCursor: null });
});
