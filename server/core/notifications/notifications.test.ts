import { expect, test } from 'vitest';
import { moduleRoutes } from '@contract/core/modules';
import { notificationLimits, notificationRoutes } from '@contract/core/notifications';
import { days } from '@server/platform/clock';
import { addDocument, addGroup, changeDocument } from '@test/documents';
import { nextEvent, useServer } from '@test/test-server';
import { createUsers } from '../people/people.service';
import { mailingJob, notify, withdrawNotifications } from './notify';

const server = useServer();

const tell = (person, kind, more = {}) =>
  notify(server.ctx, person.user.companyId, [person.id], { module: 'news', kind, params: {}, ...more });
const kindsOf = ({ items }) => items.map(({ kind }) => kind);
const listed = async (person, query) => kindsOf(await person.call(notificationRoutes.list, { query }));
const unread = async (person) => kindsOf(await person.call(notificationRoutes.unread));
const markRead = (person, body = {}) => person.call(notificationRoutes.markRead, { body });

test('notifications are listed in pages, and reading one shows on the person’s other devices', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  for (const kind of ['first', 'second', 'third']) {
    server.advanceClock(1_000);
    await tell(anna, kind);
  }
  const page = await anna.call(notificationRoutes.list, { query: { limit: 2 } });
  expect(kindsOf(page)).toEqual(['third', 'second']);
  expect(await listed(anna, { cursor: page.nextCursor })).toEqual(['first']);
  expect(await listed(luca)).toEqual([]);

  await markRead(luca, { ids: [page.items[1].id] });
  const changed = nextEvent(await anna.connect(), 'data:changed');
  await markRead(anna, { ids: [page.items[0].id] });
  expect(await changed).toEqual({ topic: 'notifications' });
  expect(await anna.call(notificationRoutes.unread)).toMatchObject({
    count: 2,
    items: [{ kind: 'second' }, { kind: 'first' }],
  });
});

test('a notice about the account comes first, and marking all as read leaves it', async () => {
  const { anna } = await server.company('Anna');
  await tell(anna, 'password-reset', { module: null });
  server.advanceClock(1_000);
  await tell(anna, 'post');
  expect(await unread(anna)).toEqual(['password-reset', 'post']);
  await markRead(anna);
  expect(await unread(anna)).toEqual(['password-reset']);
});

test('what the person may no longer see is hidden, and is back when they may', async () => {
  const { admin, anna } = await server.company('Anna');
  const document = await addDocument(admin, '/Salaries.txt');
  await tell(anna, 'document', { module: 'documents', recordId: document.id });
  server.advanceClock(1_000);
  await tell(anna, 'post');
  const switchNews = (enabled) => admin.call(moduleRoutes.update, { params: { id: 'news' }, body: { enabled } });
  const both = async () => [await listed(anna), await unread(anna)];

  await changeDocument(admin, document, { targetGroupIds: [(await addGroup(admin, 'Office')).id] });
  expect(await both()).toEqual([['post'], ['post']]);
  await switchNews(false);
  expect(await both()).toEqual([[], []]);

  await switchNews(true);
  await changeDocument(admin, document, { targetGroupIds: [] });
  expect(await both()).toEqual(Array(2).fill(['post', 'document']));
});

test('switches and quiet hours change one by one, also at the same moment', async () => {
  const { anna, luca } = await server.company('Anna', 'Luca');
  const change = (body) => anna.call(notificationRoutes.changePreferences, { body });
  const quietHours = { from: '22:00', until: '06:30' };

  await Promise.all([
    change({ modules: { news: false } }),
    change({ modules: { chat: false } }),
    change({ quietHours }),
  ]);
  expect(await change({ modules: { news: true, chat: false } })).toEqual({ mutedModules: ['chat'], quietHours });
  await change({ quietHours: null });
  expect(await anna.call(notificationRoutes.preferences)).toEqual({ mutedModules: ['chat'], quietHours: null });
  expect(await luca.call(notificationRoutes.preferences)).toEqual({ mutedModules: [], quietHours: null });

  await expect(change({ quietHours: { from: '22:00', until: '22:00' } })).rejects.toThrow(/same time/);
  await expect(change({ quietHours: { from: '25:00', until: '06:00' } })).rejects.toMatchObject({ status: 400 });
});

test('old and surplus notifications are removed, and notices about the account last', async () => {
  const { anna } = await server.company('Anna');
  const { keptPerPerson, keptDays, accountNoticeDays } = notificationLimits;
  const { db } = server.ctx;
  const stored = async () => {
    await server.runBackgroundWork();
    const rows = await db.selectFrom('notifications').select('kind').where('userId', '=', anna.id).execute();
    return rows.map(({ kind }) => kind).sort();
  };
  await tell(anna, 'password-reset', { module: null });
  await tell(anna, 'oldest');
  server.advanceClock(1_000);
  const row = { companyId: anna.user.companyId, userId: anna.id, module: 'news', kind: 'post', params: '{}' };
  await db
    .insertInto('notifications')
    .values(Array(keptPerPerson).fill({ ...row, createdAt: server.clock.now().toISOString() }))
    .execute();

  expect(await stored()).toEqual(['password-reset', ...Array(keptPerPerson).fill('post')]);
  server.advanceClock(days(keptDays + 1));
  expect(await stored()).toEqual(['password-reset']);
  server.advanceClock(days(accountNoticeDays - keptDays));
  expect(await stored()).toEqual([]);
});

test('a crowd is told in slices, each person once, and not about what was withdrawn meanwhile', async () => {
  const { ctx } = server;
  const { companyId } = (await server.company()).admin.user;
  const staff = Array.from({ length: 230 }, (_, index) => ({
    username: `p${index}`,
    displayName: 'P',
    passwordHash: '',
  }));
  const userIds = (await createUsers(ctx, companyId, staff)).map(({ id }) => id);
  const [kept, withdrawn] = [crypto.randomUUID(), crypto.randomUUID()];
  for (const recordId of [kept, withdrawn])
    await notify(ctx, companyId, userIds, { module: 'news', kind: 'published', params: {}, recordId });
  await withdrawNotifications(ctx, [withdrawn]);

  const jobs = await ctx.db.selectFrom('jobs').select('payload').where('companyId', '=', companyId).execute();
  await mailingJob.run(ctx, companyId, jobs[0].payload);
  await server.runBackgroundWork();
  const stored = await ctx.db.selectFrom('notifications').selectAll().where('companyId', '=', companyId).execute();
  expect(stored.map(({ userId }) => userId).sort()).toEqual(userIds.sort());
  expect(new Set(stored.map(({ recordId }) => recordId))).toEqual(new Set([kept]));
});
