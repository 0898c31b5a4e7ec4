import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { accountRoutes } from '@contract/core/accounts';
import { companyRoutes } from '@contract/core/companies';
import { groupRoutes } from '@contract/core/groups';
import { historyRoutes } from '@contract/core/history';
import { mediaRoutes } from '@contract/core/media';
import { moduleRoutes } from '@contract/core/modules';
import { userAdminRoutes } from '@contract/core/people';
import { nextEvent, useServer } from '@test/test-server';

const server = useServer();

const change = (admin, id, body) => admin.call(moduleRoutes.update, { params: { id }, body });
const historyOf = async (admin) => (await admin.call(historyRoutes.list)).items;
const undo = (admin, entry) => admin.call(historyRoutes.undo, { params: entry });
const groupOf = (admin, name, ...people) =>
  admin.call(groupRoutes.create, { body: { name, memberIds: people.map(({ id }) => id) } });

test('order, names and options reach an open device, and options are checked', async () => {
  const { admin, anna } = await server.company('Anna');
  const changed = nextEvent(await anna.connect(), 'modules:changed');
  await admin.call(moduleRoutes.order, { body: { ids: ['cards', 'chat'] } });
  expect((await changed).modules.slice(0, 3)).toEqual(['cards', 'chat', 'news']);

  await change(admin, 'chat', { labels: { en: ' Talk ', de: 'Schwatz' }, options: { photos: false } });
  await change(admin, 'chat', { labels: { de: '' } });
  const { chat } = (await anna.call(accountRoutes.me)).moduleViews;
  expect([chat.labels, chat.options.photos, chat.options.voice]).toEqual([{ en: 'Talk' }, false, true]);
  await expect(change(admin, 'chat', { options: { photos: 'no' } })).rejects.toMatchObject({ status: 400 });
  await expect(change(admin, 'chat', { options: { lasers: true } })).rejects.toMatchObject({ status: 400 });
});

test('the impact counts who loses a module, and asks the module about exactly them', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const module = server.ctx.modules.find(({ id }) => id === 'directory');
  const original = { impactOfLosing: module.impactOfLosing, missingSetup: module.missingSetup };
  onTestFinished(() => void Object.assign(module, original));
  module.impactOfLosing = async (_ctx, _companyId, ids) => [{ kind: 'editors', count: Number(ids.includes(luca.id)) }];
  module.missingSetup = async () => ({ code: 'no-key', message: 'Set a key' });

  const pilot = await groupOf(admin, 'Pilot', anna);
  const impact = (body) => admin.call(moduleRoutes.impact, { params: { id: 'directory' }, body });
  const figures = [{ kind: 'editors', count: 1 }];
  expect(await impact({ enabled: false })).toEqual({ people: 3, figures });
  expect(await impact({ targetGroupIds: [pilot.id] })).toEqual({ people: 2, figures });
  expect((await admin.call(moduleRoutes.impactOfLeaving, { params: luca })).items).toEqual([
    { id: 'directory', figures },
  ]);

  await change(admin, 'directory', { targetGroupIds: [pilot.id] });
  expect(await impact({ enabled: false })).toEqual({ people: 1, figures: [] });
  expect((await admin.call(moduleRoutes.list)).items).toContainEqual(
    expect.objectContaining({
      id: 'directory',
      peopleCount: 1,
      missingSetup: { code: 'no-key', message: 'Set a key' },
    }),
  );
  await change(admin, 'directory', { enabled: false });
  expect(await impact({ enabled: true })).toEqual({ people: 0, figures });
});

test('the preview gives a reason for each module', async () => {
  const [{ admin, anna }, other] = await Promise.all([server.company('Anna'), server.company()]);
  const [care, office] = [await groupOf(admin, 'Care', anna), await groupOf(admin, 'Office')];
  await change(admin, 'chat', { targetGroupIds: [care.id, office.id] });
  await change(admin, 'directory', { targetGroupIds: [office.id] });
  await change(admin, 'documents', { enabled: false });
  expect((await admin.call(moduleRoutes.preview, { params: anna })).items.slice(0, 4)).toEqual([
    { id: 'news', isOn: true, reason: 'everyone', groupIds: [] },
    { id: 'chat', isOn: true, reason: 'in-group', groupIds: [care.id] },
    { id: 'directory', isOn: false, reason: 'not-in-group', groupIds: [office.id] },
    { id: 'documents', isOn: false, reason: 'switched-off', groupIds: [] },
  ]);
  expect((await admin.call(groupRoutes.uses, { params: care })).items).toEqual([
    { module: 'chat', isAudience: true, titles: [] },
  ]);
  await expect(other.admin.call(moduleRoutes.preview, { params: anna })).rejects.toMatchObject({ status: 404 });
});

test('an undo puts back only what its entry changed, and never overwrites a later change', async () => {
  const [{ admin }, other] = await Promise.all([server.company(), server.company()]);
  const before = await admin.call(accountRoutes.me);
  await change(admin, 'chat', { enabled: false, labels: { en: 'Talk' } });
  await change(admin, 'chat', { options: { voice: false } });
  await admin.call(moduleRoutes.order, { body: { ids: ['cards'] } });
  await admin.call(companyRoutes.update, { body: { accentColor: '0e7490' } });
  await admin.call(companyRoutes.update, { body: { accentColor: '#BE185D' } });
  const [pink, teal, order, voice, off] = await historyOf(admin);
  expect([pink.canUndo, teal.canUndo, off.canUndo, off.actorName]).toEqual([true, false, true, 'admin']);
  await expect(undo(admin, teal)).rejects.toMatchObject({ code: 'cannot-undo' });
  await expect(undo(other.admin, off)).rejects.toMatchObject({ status: 404 });

  await undo(admin, off);
  expect((await admin.call(accountRoutes.me)).moduleViews.chat).toMatchObject({
    labels: {},
    options: { voice: false },
  });
  for (const entry of [pink, teal, order, voice]) await undo(admin, entry);
  expect(await admin.call(accountRoutes.me)).toEqual(before);
  expect((await historyOf(admin))[0]).toMatchObject({
    isUndo: true,
    changes: [{ field: 'options.voice', after: true }],
  });
});

test('an undo does not widen an audience whose group is gone', async () => {
  const { admin } = await server.company();
  const pilot = await groupOf(admin, 'Pilot');
  await change(admin, 'cards', { targetGroupIds: [pilot.id] });
  await change(admin, 'cards', { targetGroupIds: [] });
  const [opened] = await historyOf(admin);
  await admin.call(groupRoutes.remove, { params: pilot });
  await expect(undo(admin, opened)).rejects.toMatchObject({ code: 'cannot-undo' });
});

test('changes to rights and members are recorded', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const care = await groupOf(admin, 'Care', anna, admin);
  await admin.call(userAdminRoutes.update, { params: anna, body: { isAdmin: true, displayName: 'Anna' } });
  const body = { addMemberIds: [luca.id], removeMemberIds: [anna.id] };
  expect((await admin.call(groupRoutes.update, { params: care, body })).memberIds).toEqual([admin.id, luca.id]);
  expect((await historyOf(admin)).slice(0, 2)).toMatchObject([
    { action: 'group.changed', canUndo: false, changes: [{ field: 'members', before: ['Anna'], after: ['Luca'] }] },
    { action: 'user.changed', subject: 'Anna', changes: [{ field: 'isAdmin', before: false, after: true }] },
  ]);
});

test('company settings are checked, and an earlier logo comes back with an undo', async () => {
  const { admin, anna } = await server.company('Anna');
  const update = (body) => admin.call(companyRoutes.update, { body });
  await expect(update({ timeZone: 'Europe/Bern' })).rejects.toMatchObject({ code: 'invalid-time-zone' });
  await expect(update({ country: 'XX' })).rejects.toMatchObject({ code: 'invalid-country' });
  await expect(update({ accentColor: 'red' })).rejects.toMatchObject({ status: 400 });
  expect(await update({ timeZone: 'Europe/Lisbon', country: 'pt' })).toMatchObject({ country: 'PT' });

  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const { logoKey } = await update({ logoKey: await admin.upload(picture, 'logo.png') });
  await update({ logoKey: null });
  await undo(admin, (await historyOf(admin))[0]);
  expect((await anna.call(accountRoutes.me)).company.logoKey).toBe(logoKey);
  expect((await anna.request(mediaRoutes.read, { params: { key: logoKey } })).status).toBe(200);
});
