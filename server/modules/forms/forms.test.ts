import sharp from 'sharp';
import { expect, test } from 'vitest';
import { mediaRoutes } from '@contract/core/media';
import { userAdminRoutes } from '@contract/core/people';
import { searchRoutes } from '@contract/core/search';
import { submissionRoutes, templateRoutes } from '@contract/modules/forms/routes';
import { formSummaryRoutes } from '@contract/modules/forms/summary';
import { nextEvent, useServer } from '@test/test-server';
import { forms } from '.';

const server = useServer();

const fields = [
  { type: 'amount', label: 'Amount', required: true },
  { type: 'text', label: 'Purpose' },
  { type: 'photo', label: 'Receipt' },
  { type: 'photo', label: 'Goods' },
];
const draft = (approvers, extra) => ({
  title: 'Expenses',
  fields,
  approverIds: approvers.map(({ id }) => id),
  ...extra,
});
const build = (admin, approvers) => admin.call(templateRoutes.create, { body: draft(approvers) });
const staff = () =>
  server.company('Anna', { displayName: 'Marc', isApprover: true }, { displayName: 'Eva', isApprover: true });
const submit = (person, template, values = ['45.50', 'Taxi'], clientId) =>
  person.call(submissionRoutes.submit, {
    body: {
      templateId: template.id,
      clientId,
      values: Object.fromEntries(values.map((value, index) => [template.fields[index].id, value])),
    },
  });
const decide = (person, { id }, status, comment) =>
  person.call(submissionRoutes.decide, { params: { id }, body: { status, comment } });
const box = async (person, box) => (await person.call(submissionRoutes.list, { query: { box } })).items;
const refusedWith = (promise, code) => expect(promise).rejects.toMatchObject({ code });
const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

test('only the submitter and the listed approvers read a submission and its photos', async () => {
  const { admin, anna, marc, eva } = await staff();
  await refusedWith(build(admin, [anna]), 'not-an-approver');
  const template = await build(admin, [marc]);
  const key = await anna.upload(picture, 'receipt.png');
  const notice = nextEvent(await marc.connect(), 'notification:new');
  const submission = await submit(anna, template, ["1'250.–", 'Taxi', [key]]);
  expect(submission).toMatchObject({
    status: 'submitted',
    attachmentKeys: [key],
    values: { [template.fields[0].id]: { rappen: 125000 } },
  });
  expect(await notice).toMatchObject({ kind: 'submitted', params: { name: 'Anna' } });

  for (const [person, status] of [
    [anna, 200],
    [marc, 200],
    [eva, 404],
    [admin, 404],
  ]) {
    expect((await person.request(submissionRoutes.get, { params: submission })).status).toBe(status);
    expect((await person.request(mediaRoutes.read, { params: { key } })).status).toBe(status);
    expect((await person.call(searchRoutes.search, { query: { q: 'taxi' } })).items).toHaveLength(
      status === 200 ? 1 : 0,
    );
  }
  const first = await anna.call(searchRoutes.search, { query: { q: 'expenses', module: 'forms', limit: 1 } });
  const second = await anna.call(searchRoutes.search, {
    query: { q: 'expenses', module: 'forms', cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([template.id, submission.id]);
  await refusedWith(decide(eva, submission, 'approved'), 'not-found');
  await refusedWith(submit(eva, template, ['5', '', [key]]), 'upload-not-found');
  await refusedWith(submit((await server.company()).admin, template), 'not-found');
  await admin.call(userAdminRoutes.update, { params: marc, body: { isApprover: false } });
  await refusedWith(marc.call(submissionRoutes.get, { params: submission }), 'not-found');
});

test('bad values save nothing, and a retry saves once', async () => {
  const { admin, anna, marc } = await staff();
  const template = await build(admin, [marc]);
  const keys = await Promise.all(Array.from({ length: 6 }, () => anna.upload(picture, 'receipt.png')));
  await expect(submit(anna, template, ['0'])).rejects.toMatchObject({
    body: { fields: { [template.fields[0].id]: 'The amount must be above 0' } },
  });
  await expect(submit(anna, template, ['5', '', keys.slice(0, 3), keys.slice(3)])).rejects.toThrow('At most 5 photos');
  await refusedWith(submit(anna, template, ['5', '', [await anna.upload('no picture')]]), 'not-an-image');

  const clientId = crypto.randomUUID();
  const tries = await Promise.all([1, 2, 3].map(() => submit(anna, template, ['5', '', keys.slice(1)], clientId)));
  expect(new Set(tries.map(({ id }) => id)).size).toBe(1);
  expect(await box(anna, 'mine')).toHaveLength(1);
  expect(await marc.call(formSummaryRoutes.get)).toEqual({ waiting: 1 });
});

test('of two decisions at once the first stands, and nobody decides their own', async () => {
  const { admin, anna, marc, eva } = await staff();
  const template = await build(admin, [marc, eva]);
  for (let round = 0; round < 5; round++) {
    const submission = await submit(anna, template);
    const outcomes = await Promise.allSettled([
      decide(marc, submission, 'approved', 'Yes'),
      decide(eva, submission, 'rejected', 'No'),
    ]);
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['already-decided']);
    const { status, decidedBy, decisionComment } = outcomes.find(({ value }) => value).value;
    expect(await anna.call(submissionRoutes.get, { params: submission })).toMatchObject({
      status,
      decidedBy,
      decisionComment,
    });
    expect(await decide(decidedBy === marc.id ? marc : eva, submission, status, decisionComment)).toMatchObject({
      status,
      canDecide: false,
    });
  }
  expect(await box(eva, 'decided')).toHaveLength(5);
  await refusedWith(decide(marc, await submit(marc, template), 'approved'), 'own-request');
  expect(await box(marc, 'pending')).toEqual([]);
  await refusedWith(submit(marc, await build(admin, [marc])), 'nobody-to-decide');
});

test('when the approver leaves the admin is told, and a changed template leaves submissions as they were', async () => {
  const { admin, anna, marc, eva } = await staff();
  const template = await build(admin, [marc]);
  const [old, waiting] = [await submit(anna, template), await submit(anna, template)];
  await decide(marc, old, 'approved');
  expect(await forms.impactOfLosing(server.ctx, admin.user.companyId, [marc.id])).toEqual([
    { kind: 'waiting-requests', count: 1 },
    { kind: 'approvers', count: 1 },
  ]);
  const notice = nextEvent(await admin.connect(), 'notification:new');
  await admin.call(userAdminRoutes.deactivate, { params: marc });
  expect(await notice).toMatchObject({ kind: 'needs-approver', recordId: template.id });
  await refusedWith(submit(anna, template), 'nobody-to-decide');
  await refusedWith(admin.call(templateRoutes.remove, { params: template }), 'template-has-requests');

  const body = draft([eva], { title: 'Costs', fields: fields.slice(0, 1) });
  expect(await admin.call(templateRoutes.update, { params: template, body })).toMatchObject({ needsApprover: false });
  await refusedWith(submit(anna, template), 'prompts-changed');
  expect(await box(eva, 'pending')).toEqual([{ ...waiting, canDecide: true }]);
  expect(await box(eva, 'decided')).toEqual([]);
  await decide(eva, waiting, 'rejected');
  await admin.call(templateRoutes.remove, { params: template });
  expect(await box(anna, 'mine')).toMatchObject(
    [waiting, old].map(({ title, fields, values }) => ({ title, fields, values })),
  );
});
