import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { groupRoutes } from '@contract/core/groups';
import { searchRoutes } from '@contract/core/search';
import { surveyAdminRoutes, surveyRoutes } from '@contract/modules/surveys/routes';
import { surveySummaryRoutes } from '@contract/modules/surveys/summary';
import { callerColumns } from '@server/core/caller';
import { createUsers } from '@server/core/people/people.service';
import { days, timestamp } from '@server/platform/clock';
import { nextEvent, useServer } from '@test/test-server';
import { respond } from './responses.service';

const server = useServer();

const questions = [
  { type: 'single', label: 'Breaks?', options: ['Yes', '', ' No', 'Yes'] },
  { type: 'multi', label: 'Wishes?', options: ['Coffee', 'Tea'] },
  { type: 'scale', label: 'Mood?' },
  { type: 'text', label: 'Anything else?' },
];
const draft = (extra) => ({
  title: 'Pulse',
  anonymous: true,
  questions,
  closesAt: timestamp(server.clock, days(1)),
  ...extra,
});
const open = (admin, extra) => admin.call(surveyAdminRoutes.create, { body: draft(extra) });
const answersTo = (survey, values) => values.map((value, index) => ({ questionId: survey.questions[index].id, value }));
const answer = (person, survey, values = ['Yes', [], 3]) =>
  person.call(surveyRoutes.respond, { params: { id: survey.id }, body: { answers: answersTo(survey, values) } });
const textsOf = async (admin, { id, questions }) =>
  (await admin.call(surveyAdminRoutes.texts, { params: { id, questionId: questions[3].id } })).items;
const refusedWith = (promise, code) => expect(promise).rejects.toMatchObject({ code });

test('a survey reaches only its audience, in lists, search, badge and notifications', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const group = await admin.call(groupRoutes.create, { body: { name: 'Care', memberIds: [anna.id] } });
  const notice = nextEvent(await anna.connect(), 'notification:new');
  const input = { targetGroupIds: [group.id], clientId: crypto.randomUUID() };
  const [survey, again] = await Promise.all([open(admin, input), open(admin, input)]);
  expect(again.id).toBe(survey.id);
  expect(survey.questions[0].options).toEqual(['Yes', 'No']);
  expect(await notice).toMatchObject({ kind: 'opened', recordId: survey.id });

  for (const [person, count] of [
    [anna, 1],
    [luca, 0],
  ]) {
    expect((await person.call(surveyRoutes.list)).items).toHaveLength(count);
    expect((await person.call(searchRoutes.search, { query: { q: 'mood' } })).items).toHaveLength(count);
    expect(await person.call(surveySummaryRoutes.get)).toEqual({ waiting: count });
  }
  await refusedWith(answer(luca, survey), 'not-found');
  await refusedWith((await server.company()).admin.call(surveyRoutes.results, { params: survey }), 'not-found');
  await refusedWith(admin.call(groupRoutes.remove, { params: group }), 'group-in-use');
});

test('one response for each person, also when several arrive at once', async () => {
  const { admin, anna } = await server.company('Anna');
  const survey = await open(admin);
  for (const values of [['Maybe', [], 3], ['Yes', ['Beer'], 3], ['Yes', [], 6], ['Yes']])
    await refusedWith(answer(anna, survey, values), 'invalid');

  const outcomes = await Promise.allSettled(Array.from({ length: 8 }, () => answer(anna, survey)));
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual(Array(7).fill('Already answered'));
  expect(await anna.call(surveyRoutes.get, { params: survey })).toMatchObject({ hasAnswered: true, responseCount: 1 });
  expect(await anna.call(surveySummaryRoutes.get)).toEqual({ waiting: 0 });
});

test('results show once closed and from three responses, with names only where promised', async () => {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const [secret, named, small] = [await open(admin), await open(admin, { anonymous: false }), await open(admin)];
  for (const survey of [secret, named]) {
    await answer(anna, survey, ['Yes', ['Tea', 'Coffee', 'Tea'], 5, 'Zucchini']);
    await answer(luca, survey, ['No', ['Tea'], 5, 'Apples']);
    await answer(admin, survey, ['Yes', [], 1, ' ']);
  }
  for (const person of [anna, luca]) await answer(person, small);
  await refusedWith(admin.call(surveyRoutes.results, { params: secret }), 'no-results-yet');
  await refusedWith(textsOf(admin, secret), 'no-results-yet');

  const closing = nextEvent(await anna.connect(), 'data:changed');
  server.advanceClock(days(1));
  await server.runBackgroundWork();
  expect(await closing).toEqual({ topic: 'surveys' });
  expect((await anna.call(surveyRoutes.list, { query: { state: 'closed' } })).items).toHaveLength(3);
  expect((await anna.call(surveyRoutes.results, { params: secret })).tallies).toMatchObject([
    { answered: 3, counts: [2, 1] },
    { answered: 2, counts: [1, 2] },
    { answered: 3, counts: [1, 0, 0, 0, 2] },
    { answered: 2, counts: [] },
  ]);
  expect(await textsOf(admin, secret)).toMatchObject([
    { text: 'Apples', userId: null },
    { text: 'Zucchini', userId: null },
  ]);
  expect((await textsOf(admin, named)).map(({ userId }) => userId)).toEqual([luca.id, anna.id]);
  expect((await admin.call(searchRoutes.search, { query: { q: 'zucchini' } })).items).toEqual([]);
  await refusedWith(textsOf(anna, named), 'admins-only');
  await refusedWith(admin.call(surveyRoutes.results, { params: small }), 'no-results-yet');
  await refusedWith(answer(admin, small), 'survey-closed');
  await refusedWith(admin.call(surveyAdminRoutes.update, { params: small, body: draft() }), 'survey-closed');
});

test('questions and anonymity are fixed by the first answer, and an answer to an older version is refused', async () => {
  const { admin, anna } = await server.company('Anna');
  const first = await open(admin);
  const change = (extra) =>
    admin.call(surveyAdminRoutes.update, { params: first, body: draft({ anonymous: false, ...extra }) });
  const named = await change();
  await refusedWith(answer(anna, first), 'prompts-changed');
  await answer(anna, named);

  await refusedWith(change({ anonymous: true }), 'survey-fixed');
  await refusedWith(change({ questions: questions.slice(1) }), 'survey-fixed');
  await refusedWith(change({ closesAt: timestamp(server.clock, -1) }), 'closing-time-past');
  expect(await change({ title: 'Renamed' })).toMatchObject({ title: 'Renamed', questions: named.questions });
  await admin.call(surveyAdminRoutes.remove, { params: first });
  await refusedWith(anna.call(surveyRoutes.get, { params: first }), 'not-found');
});

test('anonymous answers cannot be joined to people by any column, by xmin or by order', async () => {
  const { admin } = await server.company();
  const { ctx } = server;
  const { companyId } = admin.user;
  const staff = Array.from({ length: 201 }, (_, index) => ({
    username: `p${index}`,
    displayName: 'P',
    passwordHash: '',
  }));
  await createUsers(ctx, companyId, staff);
  const everyone = ctx.db.selectFrom('users').select(callerColumns).where('companyId', '=', companyId);
  const people = await everyone.where('isAdmin', '=', false).execute();
  const survey = await open(admin);
  for (const [turn, person] of people.entries())
    await respond(ctx, person, survey.id, answersTo(survey, ['Yes', [], 3, `secret ${turn}`]));

  const tables = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(ctx.db);
  const holders = [];
  for (const { tablename } of tables.rows) {
    const found =
      await sql`select t::text as whole from ${sql.table(tablename)} t where t::text like '%secret %'`.execute(ctx.db);
    holders.push(...found.rows.map(({ whole }) => ({ tablename, whole })));
  }
  expect(holders.map(({ tablename }) => tablename)).toEqual(['survey_boxes', 'survey_boxes']);
  for (const { whole } of holders) {
    expect(people.filter(({ id }) => whole.includes(id))).toEqual([]);
    expect(whole).not.toMatch(/\d\d:\d\d/);
  }

  const { rows } = await sql`
    select response, b.xmin::text as written_by from survey_boxes b, jsonb_array_elements(responses) as response
    where survey_id = ${survey.id} order by b.ctid`.execute(ctx.db);
  expect(new Set(rows.map(({ response }) => JSON.stringify({ ...response, answers: undefined })))).toEqual(
    new Set(['{"userId":null}']),
  );
  // Whatever a transaction id leads to, it leads to a hundred answers at once.
  for (const { writtenBy } of rows)
    expect(rows.filter((row) => row.writtenBy === writtenBy).length).toBeGreaterThan(99);

  const turns = rows.map(({ response }) => Number(response.answers.at(-1).value.split(' ')[1]));
  expect([...turns].sort((a, b) => a - b)).toEqual([...people.keys()]);
  // By chance half of all neighbours rise, give or take four.
  const rising = turns.filter((turn, index) => turn > turns[index - 1]).length;
  expect(Math.abs(rising - 100)).toBeLessThan(30);
  const read = ctx.db
    .selectFrom('notifications')
    .selectAll()
    .where('recordId', '=', survey.id)
    .where('readAt', 'is not', null);
  expect(await read.execute()).toEqual([]);
});
