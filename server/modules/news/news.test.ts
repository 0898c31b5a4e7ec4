import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { groupRoutes } from '@contract/core/groups';
import { mediaRoutes } from '@contract/core/media';
import { searchRoutes } from '@contract/core/search';
import { newsAdminRoutes, newsRoutes } from '@contract/modules/news/routes';
import { nextEvent, useServer } from '@test/test-server';

const server = useServer();
const draft = { title: 'Übergabe', body: 'Der Dienstplan ist da.', targetGroupIds: [] };
const publish = (admin, more) => admin.call(newsAdminRoutes.publish, { body: { ...draft, ...more } });

test('feed, detail, search, comments and files all follow the audience', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const care = await admin.call(groupRoutes.create, { body: { name: 'Care', memberIds: [anna.id] } });
  const key = await admin.upload('rota', 'rota.txt');
  const notified = nextEvent(await anna.connect(), 'notification:new');
  const params = await publish(admin, { targetGroupIds: [care.id], attachmentKeys: [key] });

  const reach = async (person) => [
    (await person.call(newsRoutes.feed)).items.length,
    (await person.call(searchRoutes.search, { query: { q: 'uebergabe plan' } })).items.length,
    (await person.request(newsRoutes.get, { params })).status,
    (await person.request(newsRoutes.like, { params, body: { liked: true } })).status,
    (await person.request(newsRoutes.comments, { params })).status,
    (await person.request(mediaRoutes.read, { params: { key } })).status,
  ];
  expect(await reach(anna)).toEqual([1, 1, 200, 200, 200, 200]);
  expect(await reach(luca)).toEqual([0, 0, 404, 404, 404, 404]);
  expect(await notified).toMatchObject({ module: 'news', recordId: params.id });
  await expect(admin.call(groupRoutes.remove, { params: care })).rejects.toMatchObject({
    message: expect.stringContaining('Übergabe'),
  });
});

test('a repeated post, like or comment counts once', async () => {
  const { admin, anna } = await server.company('Anna');
  const clientId = randomUUID();
  const twice = (act) => Promise.all([act(), act()]);
  const [params] = await twice(() => publish(admin, { clientId }));
  await twice(() => anna.call(newsRoutes.like, { params, body: { liked: true } }));
  await twice(() => anna.call(newsRoutes.comment, { params, body: { text: 'Danke', clientId } }));
  expect((await anna.call(newsRoutes.feed)).items).toMatchObject([{ likeCount: 1, liked: true, commentCount: 1 }]);
});

test('only its author or an admin deletes a comment, and switching comments off hides them', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const params = await publish(admin);
  const comment = () => anna.call(newsRoutes.comment, { params, body: { text: 'Danke' } });
  const remove = (person, { id }) => person.call(newsRoutes.removeComment, { params: { ...params, commentId: id } });
  const [first, second] = [await comment(), await comment()];

  await expect(remove(luca, first)).rejects.toMatchObject({ status: 403 });
  await remove(admin, first);
  expect((await luca.call(newsRoutes.comments, { params })).items).toMatchObject([{ id: second.id, canDelete: false }]);

  await admin.call(newsAdminRoutes.edit, { params, body: { ...draft, allowComments: false } });
  expect((await luca.call(newsRoutes.comments, { params })).items).toEqual([]);
  await expect(comment()).rejects.toMatchObject({ code: 'comments-off' });
});

test('another admin can keep a post’s files, and dropped ones go', async () => {
  const { admin, marc } = await server.company({ displayName: 'Marc', isAdmin: true });
  const [kept, dropped] = [await admin.upload('a'), await admin.upload('b')];
  const params = await publish(admin, { attachmentKeys: [kept, dropped] });
  const statuses = () =>
    Promise.all([kept, dropped].map(async (key) => (await marc.request(mediaRoutes.read, { params: { key } })).status));

  await marc.call(newsAdminRoutes.edit, { params, body: { ...draft, attachmentKeys: [kept] } });
  expect(await statuses()).toEqual([200, 404]);
  await marc.call(newsAdminRoutes.remove, { params });
  expect(await statuses()).toEqual([404, 404]);
});
