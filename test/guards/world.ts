import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import pino from 'pino';
import sharp from 'sharp';
import { afterAll, beforeAll } from 'vitest';
import { ensureSampleCompany } from '@server/demo/sample-company';
import { days, timestamp } from '@server/platform/clock';
import { signIn } from '../../scripts/lib/api-client';
import { useServer } from '../test-server';
import { buildCases } from './cases';
import { watchTables } from './watch-tables';

/** The word in every private record, which no outsider's answer and no log line may hold. */
export const secret = 'Zirbelholz';

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

async function signInSample(server) {
  const logins = [...(await ensureSampleCompany(server.ctx)).matchAll(/^ {2}(\w+) +(\S+)/gm)];
  const people = {};
  for (const [, username, password] of logins)
    if (['admin', 'anna', 'marc', 'fatlinda'].includes(username))
      people[username] = await signIn(server.url, { companyCode: 'demo', username, password });
  return people;
}

/** Records that only Anna and her team may see, in the states that the routes need. */
async function addPrivateRecords(server, { admin, anna, marc, fatlinda }) {
  const ask = async (person, method, path, body) => {
    const response = await person.request({ method, path }, { body });
    if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  };
  const post = (person, path, body) => ask(person, 'POST', path, body);
  const first = async (person, path) => (await ask(person, 'GET', path)).items[0];
  const image = (person) => person.upload(picture, 'picture.png');
  const inDays = (count) => timestamp(server.clock, days(count));
  const targetGroupIds = anna.user.groupIds;

  const { user: leaver } = await post(admin, '/admin/users', { username: 'leaver', displayName: 'Leaver' });
  const formerChat = await post(anna, '/chats', { memberIds: [leaver.id] });
  await post(admin, `/admin/users/${leaver.id}/deactivate`);
  const chat = await post(anna, '/chats', { memberIds: [marc.id, fatlinda.id], name: secret });
  const socket = await anna.connect();
  const { message } = await socket.emitWithAck('message:send', {
    ...{ chatId: chat.id, clientId: randomUUID() },
    ...{ kind: 'image', text: secret, mediaKey: await image(anna) },
  });
  socket.close();

  const news = await post(admin, '/admin/news', {
    title: secret,
    body: secret,
    targetGroupIds,
    imageKeys: [await image(admin)],
  });

  const ward = await post(admin, '/document-folders', { name: secret, targetGroupIds });
  await ask(admin, 'PATCH', `/document-folders/${ward.id}`, { editorIds: [anna.id] });
  const addDocument = async (name) =>
    post(anna, '/documents', { folderPath: ward.path, name, mediaKey: await anna.upload(secret, name) });
  const document = await addDocument(`${secret}.txt`);
  await ask(anna, 'PATCH', `/documents/${document.id}`, { requiresReading: true });
  const binned = await addDocument('Old.txt');
  await ask(anna, 'DELETE', `/documents/${binned.id}`);

  const sendCard = (from, to, more) =>
    post(from, '/cards', { clientId: randomUUID(), toIds: [to.id], design: 'bouquet', message: secret, ...more });
  const reported = await sendCard(fatlinda, marc, { message: 'Rude' });
  await post(marc, `/cards/${reported.id}/report`, {});
  const textArea = { x: 0, y: 0, width: 1, height: 1 };
  const design = { name: 'Own', occasion: 'thanks', ink: 'dark', textArea, imageKey: await image(admin) };

  const questions = [{ type: 'text', label: secret }];
  const addSurvey = () =>
    post(admin, '/admin/surveys', { title: secret, anonymous: true, questions, targetGroupIds, closesAt: inDays(9) });
  const closedSurvey = await addSurvey();
  const answers = [{ questionId: closedSurvey.questions[0].id, value: secret }];
  for (const person of [anna, marc, fatlinda]) await post(person, `/surveys/${closedSurvey.id}/responses`, { answers });
  await post(admin, `/admin/surveys/${closedSurvey.id}/close`);

  const fields = ['text', 'photo', 'amount', 'number', 'date', 'dateRange'].map((type) => ({ type, label: type }));
  const addTemplate = () => post(admin, '/admin/forms/templates', { title: 'Request', fields, approverIds: [marc.id] });
  const template = await addTemplate();
  const values = { [template.fields[0].id]: secret, [template.fields[1].id]: [await image(anna)] };

  await ask(admin, 'PATCH', '/admin/company', { accentColor: '#0E7490' });
  return {
    ...{ formerChat, chat, message, news, ward, document, binned, reported, closedSurvey, template, textArea },
    undoable: await first(admin, '/admin/history'),
    group: await post(admin, '/admin/groups', { name: 'Spare', memberIds: [marc.id] }),
    emptyGroup: await post(admin, '/admin/groups', { name: 'Pilot' }),
    teamChat: await first(admin, '/admin/team-chats'),
    comment: await post(anna, `/news/${news.id}/comments`, { text: secret }),
    folder: await post(anna, '/document-folders', { name: 'Inner', parentId: ward.id }),
    version: await first(anna, `/documents/${document.id}/versions`),
    card: await sendCard(marc, anna, { offerToWall: true }),
    letter: await sendCard(anna, fatlinda, { deliverAt: inDays(3), signerIds: [marc.id] }),
    wallCard: await first(anna, '/cards/wall'),
    design: await post(admin, '/admin/cards/designs', design),
    survey: await addSurvey(),
    unusedTemplate: await addTemplate(),
    submission: await post(anna, '/forms/submissions', { templateId: template.id, values }),
    resource: await first(anna, '/resources'),
    booking: await post(anna, '/bookings', {
      title: secret,
      start: inDays(20),
      end: inDays(21),
      inviteeIds: [marc.id],
    }),
    uploads: { anna: await image(anna), admin: await image(admin) },
    period: { start: inDays(30), end: inDays(31) },
  };
}

async function addOtherCompany(server) {
  const { admin } = await server.company();
  const group = await admin.call({ method: 'POST', path: '/admin/groups' }, { body: { name: 'Theirs' } });
  return { admin, ids: [admin.id, admin.user.companyId, group.id, await admin.upload(picture, 'picture.png')] };
}

/** The demo company with private records and two outsiders, another company, and a valid call of each route and event. */
export async function useWorld() {
  const translator = createServer(({ method }, response) =>
    response.end(JSON.stringify(method === 'GET' ? [{ code: 'de' }] : { translatedText: 'Olá' })),
  );
  await once(translator.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => translator.close());
  const server = useServer({ LIBRETRANSLATE_URL: `http://127.0.0.1:${translator.address().port}`, LOG_LEVEL: 'debug' });

  const world = { server, log: [] };
  beforeAll(async () => {
    server.ctx.log[pino.symbols.streamSym] = { write: (line) => world.log.push(line) };
    const people = await signInSample(server);
    people.outsider = await people.admin.addPerson({ username: 'nora', displayName: 'Nora', isApprover: true });
    people.outsideAdmin = await people.admin.addPerson({ username: 'olga', displayName: 'Olga', isAdmin: true });
    const records = await addPrivateRecords(server, people);
    Object.assign(world, { people, records, companyId: people.admin.user.companyId });
    world.other = await addOtherCompany(server);
    world.cases = buildCases(server.ctx.parts, people, records);
    world.tables = await watchTables(server.ctx.db);
    world.restore = await world.tables.save();
  });
  return world;
}
