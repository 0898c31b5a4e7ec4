import { afterEach, expect, test } from 'vitest';
import { mediaRoutes } from '@contract/core/media';
import { moduleRoutes } from '@contract/core/modules';
import { userAdminRoutes } from '@contract/core/people';
import { searchRoutes } from '@contract/core/search';
import { moduleIds } from '@contract/module-ids';
import { timestamp } from '@server/platform/clock';
import { withSlot } from '@test/guards/schema-values';
import { secret, useWorld } from '@test/guards/world';
import { ApiClient } from '../../scripts/lib/api-client';

const world = await useWorld();
afterEach(() => world.restore());

const guarded = () => world.cases.filter(({ access }) => access !== 'public');
const idsIn = (value) => JSON.stringify(value).match(/[0-9a-f]{8}-[0-9a-f-]{27}/g) ?? [];
const namesRecord = ({ input: { params, query, body } }) =>
  idsIn([params, query, { ...body, clientId: null }]).length > 0;

/** The calls whose answers `isRight` does not accept. */
async function faultsOf(cases, clientOf, isRight) {
  expect(cases.length).toBeGreaterThan(0);
  const faults = [];
  for (const one of cases) {
    const answer = await one.send(clientOf(one));
    if (!(await isRight(answer, one))) faults.push(`${one.name}: ${answer.status} ${answer.text.slice(0, 200)}`);
  }
  return faults;
}

const asActor = ({ actor }) => actor;

async function expectNoChange(work, companyId) {
  const before = await world.tables.fingerprint(companyId);
  await work();
  expect(await world.tables.fingerprint(companyId)).toEqual(before);
}

const expectRefused = (cases, code, clientOf = asActor) =>
  expectNoChange(async () => expect(await faultsOf(cases, clientOf, (answer) => answer.code === code)).toEqual([]));

async function expectAllowed(cases, clientOf = asActor) {
  const restore = await world.tables.save();
  const succeeded = async ({ status }, { isRead }) => (isRead || (await restore()), status < 300);
  expect(await faultsOf(cases, clientOf, succeeded)).toEqual([]);
}

test('every route and event has a call that succeeds (a new one may need a line in test/guards/cases.ts)', () =>
  expectAllowed(world.cases));

test.each([undefined, 'made-up'])('with the token %s, all that is not public is refused', async (token) => {
  await expectRefused(guarded(), 'no-session', () => new ApiClient(world.server.url, token));
  expect(world.cases.filter(({ access }) => access === 'public').map(({ name }) => name)).toEqual([
    'GET /health',
    'GET /health/live',
    'POST /auth/sign-in',
  ]);
});

test('a deactivated person is refused everything', async () => {
  for (const { id } of new Set(guarded().map(asActor)))
    await world.people.outsideAdmin.call(userAdminRoutes.deactivate, { params: { id } });
  await expectRefused(guarded(), 'session-revoked');
});

test('with an issued password, one can only change it or sign out', async () => {
  const { db, clock } = world.server.ctx;
  await db
    .updateTable('users')
    .set({ passwordIssuedAt: timestamp(clock) })
    .execute();
  const open = ['POST /auth/password', 'POST /auth/sign-out'];
  await expectRefused(
    guarded().filter(({ name }) => !open.includes(name)),
    'password-change-required',
  );
  await expectAllowed(guarded().filter(({ name }) => open.includes(name)));
});

test('admin routes refuse everyone else', () =>
  expectRefused(
    world.cases.filter(({ name, access }) => access === 'admin' || name.includes(' /admin/')),
    'admins-only',
    () => world.people.marc,
  ));

const privateFiles = ({ news, message, document, submission } = world.records) => [
  ...news.imageKeys,
  message.mediaKey,
  document.mediaKey,
  ...submission.attachmentKeys,
];

const readFiles = (person, keys = privateFiles()) =>
  Promise.all(
    keys.map(async (key) => {
      const response = await person.request(mediaRoutes.read, { params: { key } });
      await response.arrayBuffer();
      return response.status;
    }),
  );

const modulesWithHits = async (person, q) => [
  ...new Set((await person.call(searchRoutes.search, { query: { q, limit: 200 } })).items.map(({ module }) => module)),
];

test.each([
  ['the company', () => ({ enabled: false })],
  ['the person’s group', () => ({ enabled: true, targetGroupIds: [world.records.emptyGroup.id] })],
])('modules that are off for %s refuse all but their admin routes, and come back whole', async (_, off) => {
  const { admin, anna } = world.people;
  const switchAll = async (body) => {
    for (const id of moduleIds) await admin.call(moduleRoutes.update, { params: { id }, body });
  };
  const ofModules = world.cases.filter(({ module }) => module);
  // A chat's revision counts the switch too.
  const readAll = () =>
    Promise.all(
      ofModules
        .filter(({ isRead }) => isRead)
        .map(async ({ name, send }) => [
          name,
          (await send()).text.replace(/"(rev|version|membersVersion)":[^,}]+/g, ''),
        ]),
    );
  const before = await readAll();
  const searchable = world.server.ctx.modules.filter(({ search }) => search).map(({ id }) => id);
  expect(await modulesWithHits(anna, 'e')).toEqual(searchable);

  await switchAll(off());
  const forAdmins = ofModules.filter(({ access }) => access.endsWith('admin'));
  await expectRefused(
    ofModules.filter(({ access }) => access !== 'admin'),
    'module-off',
  );
  await expectRefused(
    ofModules.filter(({ access }) => access === 'person'),
    'module-off',
    () => admin,
  );
  await expectAllowed(
    forAdmins.filter(({ access, isRead }) => access === 'admin' || isRead),
    () => admin,
  );
  expect(await readFiles(anna)).toEqual([403, 403, 403, 403]);
  expect(await modulesWithHits(anna, 'e')).toEqual([]);

  await switchAll({ enabled: true, targetGroupIds: [] });
  expect(await readAll()).toEqual(before);
  expect(await readFiles(anna)).toEqual([200, 200, 200, 200]);
  expect(await modulesWithHits(anna, 'e')).toEqual(searchable);
});

/** These take a record that the caller may not see as one that is not there: an empty list, or nothing done. */
const ignoring = [
  'POST /people/look-up',
  'POST /admin/users/reissue',
  'GET /documents',
  'POST /documents/for-device',
  'message:delivered',
  'message:read',
];

test('another company’s admin reaches nothing, also with real ids', async () => {
  const ours = new Set([world.companyId, ...idsIn(world.records), ...Object.values(world.people).map(({ id }) => id)]);
  const isRight = ({ status, text }, one) =>
    !text.includes(secret) &&
    !idsIn(text).some((id) => ours.has(id)) &&
    (namesRecord(one) && !ignoring.includes(one.name) ? status === 404 : status < 500);
  const cases = guarded().filter(({ name }) => name !== 'POST /auth/sign-out');
  await expectNoChange(
    async () => expect(await faultsOf(cases, () => world.other.admin, isRight)).toEqual([]),
    world.companyId,
  );
});

test('no id of another company can be stored in a record', async () => {
  const faults = [];
  for (const { name, actor, input, slots, send } of guarded().filter(({ isRead }) => !isRead))
    for (const { path } of slots.filter(({ format, path }) => format === 'uuid' && !path.includes('clientId')))
      for (const id of world.other.ids) {
        const { status } = await send(actor, withSlot(input, path, id));
        if (status >= 500) faults.push(`${name} ${path}: ${status}`);
        if (status >= 300) continue;
        for (const table of await world.tables.holding(world.companyId, id)) faults.push(`${name} ${path}: ${table}`);
        await world.restore();
      }
  expect(faults).toEqual([]);
});

/** What these name is open to every colleague. */
const companyWide = [
  'GET /directory/:id',
  'POST /chats',
  'POST /cards',
  'PUT /cards/wall/:id/applause',
  'GET /forms/templates/:id',
  'POST /forms/submissions',
];

test.each([
  ['a colleague', 'outsider', () => true],
  ['an admin', 'outsideAdmin', ({ module, access }) => access === 'person' && !['news', 'documents'].includes(module)],
])('%s outside the audience or the members is refused, and reads nothing of it', async (_, who, applies) => {
  const person = world.people[who];
  const cases = guarded().filter((one) => one.access !== 'admin' && applies(one) && !companyWide.includes(one.name));
  const isRight = ({ status, text }, one) =>
    (!text.includes(secret) || (who === 'outsideAdmin' && !one.module)) &&
    (namesRecord(one) && !ignoring.includes(one.name) ? [403, 404].includes(status) : status < 300);
  const tried = cases.filter((one) => one.isRead || namesRecord(one));
  await expectNoChange(async () => expect(await faultsOf(tried, () => person, isRight)).toEqual([]));
});

test('files and search hits reach only those who see their record', async () => {
  const { anna, outsider, outsideAdmin } = world.people;
  expect(await modulesWithHits(anna, secret)).toEqual([
    'news',
    'chat',
    'documents',
    'cards',
    'surveys',
    'forms',
    'planner',
  ]);
  expect([await modulesWithHits(outsider, secret), await readFiles(outsider)]).toEqual([[], [404, 404, 404, 404]]);
  expect([await modulesWithHits(outsideAdmin, secret), await readFiles(outsideAdmin)]).toEqual([
    ['documents'],
    [200, 404, 200, 404],
  ]);
  expect(await readFiles(world.other.admin)).toEqual([404, 404, 404, 404]);
});
