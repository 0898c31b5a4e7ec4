import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { encodeCursor } from '@server/platform/database/paginate';
import { withSlot } from '@test/guards/schema-values';
import { secret, useWorld } from '@test/guards/world';

const world = await useWorld();
const seed = Number(process.env.GUARD_SEED ?? 1);

const nested = (depth) => (depth === 0 ? 1 : [nested(depth - 1)]);
const unstorable = ['a\0b', 'a\ud800b', nested(100)];
const wrongTypes = [null, true, -1, 0.5, '', ' ', 'text', [], [null], {}, { constructor: 1 }];
const times = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2999-12-31T23:59:59+23:59',
  '2030-02-30T00:00:00Z',
];
const numbers = [2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, -1e308];
const texts = ['%_\\', "'); --", '(ae[*+?{', '\u0301', 'ﷺ'.repeat(120), 'x'.repeat(5_000)];
const id = '00000000-0000-0000-0000-000000000000';
const positions = [
  ...[1, 2, 3, 4].map((length) => Array(length).fill('x')),
  ...times.flatMap((time) => [
    [time, id],
    [time, id, 1],
  ]),
  ['9'.repeat(30)],
  { beforeSeq: 0, aroundSeq: 2 ** 31 - 1 },
  { stage: 'texts', cursor: 'x' },
  { chat: encodeCursor([times[0], id, 1]) },
];
const cursors = ['!', ...positions.map(encodeCursor)];

/** Values that pass for the slot's type, but lie at its edge. */
function edgesOf({ type, format, path }) {
  if (path.at(-1) === 'cursor') return cursors;
  if (format === 'date-time') return times;
  if (format === 'date') return ['0000-01-01', '1900-01-01', '9999-12-31'];
  if (format === 'uuid' || path[0] === 'params') return [id];
  if (path.at(-1) === 'limit') return [0, 1];
  if (type === 'integer' || type === 'number') return numbers;
  return type === 'string' ? texts : [];
}

const loggedErrors = () => world.log.filter((line) => JSON.parse(line).level >= 40);

test('malformed input is refused or taken, and never fails the server', { timeout: 300_000 }, async () => {
  const faults = [];
  let draws = seed;
  const draw = (values, count) =>
    fc.sample(fc.shuffledSubarray(values, { minLength: count, maxLength: count }), { seed: draws++, numRuns: 1 })[0];

  for (const { name, actor, input, slots, isRead, send } of world.cases)
    for (const slot of slots) {
      const isInBody = slot.path[0] === 'body';
      const invalid = isInBody ? draw(unstorable, 1) : [unstorable[0]];
      const edges = edgesOf(slot);
      // Most lists share one reader of cursors, and a write that is taken has to be undone.
      const someEdges = name.includes('search') || edges.length <= 5 ? edges : draw(edges, 3);
      for (const value of [...invalid, ...draw(wrongTypes, isInBody ? 2 : 1), ...someEdges]) {
        const { status, text } = await send(actor, withSlot(input, slot.path, value));
        if (status >= 500 || status === 429 || (status < 400 && invalid.includes(value)))
          faults.push(
            `${name} ${slot.path.join('.')} = ${JSON.stringify(value).slice(0, 90)}: ${status} ${text.slice(0, 90)}`,
          );
        if (status < 300 && !isRead) await world.restore();
      }
    }
  expect([faults, loggedErrors()]).toEqual([[], []]);
});

const part = (headers, content) => `--edge\r\nContent-Disposition: form-data; ${headers}\r\n\r\n${content}`;
const multipart = 'multipart/form-data; boundary=edge';
const staff = 'username;name\nnew;New';

test.each([
  ['/chats', 'application/json', '{"memberIds": ['],
  ['/chats', 'application/json', '{"__proto__": {"isAdmin": true}}'],
  ['/chats', 'application/json', '['.repeat(200_000) + ']'.repeat(200_000)],
  ['/chats', 'application/xml', '<a/>'],
  ['/chats', multipart, part('name="file"', 'x')],
  ['/chats/%E0%A4%A/leave', 'application/json', '{}'],
  ['/media', 'application/json', '{}'],
  ['/media', 'multipart/form-data', 'x'],
  ['/media', multipart, part('name="file"; filename="a.txt"', 'never ends')],
  ['/media', multipart, part('name="file"; filename*=utf-8\'\'a%00.txt', 'x\r\n--edge--\r\n')],
  ['/media', multipart, part('name="file"\r\nContent-Type: application/octet-stream', 'x\r\n--edge--\r\n')],
  ['/admin/users/import', multipart, part('name="file"; filename="a.xlsx"', 'PK\x03\x04\r\n--edge--\r\n')],
  ['/admin/users/import', multipart, part('name="other"; filename="a.csv"', `${staff}\r\n--edge--\r\n`)],
])('a request that cannot be read gets a 4xx (%#: %s)', async (path, type, body) => {
  const headers = { authorization: `Bearer ${world.people.admin.token}`, 'content-type': type };
  const response = await fetch(`${world.server.url}/api/v1${path}`, { method: 'POST', headers, body });
  expect([Math.floor(response.status / 100), await response.json(), loggedErrors()]).toEqual([
    4,
    expect.objectContaining({ code: expect.any(String) }),
    [],
  ]);
});

test('events without a payload, a callback or a known name leave the socket working', async () => {
  const before = await world.tables.fingerprint();
  const socket = await world.people.anna.connect();
  const names = world.server.ctx.parts.flatMap(({ events = [] }) => events.map(({ event }) => event.name));
  for (const name of [...names, 'error', 'constructor', '__proto__', 7]) {
    for (const args of [[], [null], [Buffer.from('x')], [nested(1_000)], [{}, {}, 1]]) socket.emit(name, ...args);
    expect(await socket.emitWithAck(name)).toMatchObject({ ok: false });
  }
  socket.close();
  expect([await world.tables.fingerprint(), loggedErrors()]).toEqual([before, []]);
});

test('the log holds no password, token or content, also where the database fails', async () => {
  const { db } = world.server.ctx;
  const { anna } = world.people;
  const { send, input } = world.cases.find(({ name }) => name === 'POST /news/:id/comments');
  for (const check of ['false', 'text::integer > 0']) {
    await sql.raw(`alter table news_comments add constraint failing check (${check}) not valid`).execute(db);
    expect((await send(anna, { ...input, body: { text: secret } })).status).toBe(500);
    await sql`alter table news_comments drop constraint failing`.execute(db);
  }
  await world.cases.find(({ name }) => name === 'GET /search').send(anna, { query: { q: secret } });

  expect(loggedErrors()).toHaveLength(2);
  const hidden = [secret, ...Object.values(world.people).flatMap(({ token, login }) => [token, login.password])];
  expect(world.log.filter((line) => hidden.some((text) => line.includes(text)))).toEqual([]);
});
