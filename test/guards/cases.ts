import { sampleOf, shapeOf, slotsOf } from './schema-values';

/** The record that `:id` stands for, by the path before it. */
const recordsByPath = (people, records) => ({
  '/admin/users': people.fatlinda,
  '/admin/groups': records.group,
  '/admin/modules': { id: 'news' },
  '/admin/history': records.undoable,
  '/directory': people.marc,
  '/news': records.news,
  '/admin/news': records.news,
  '/chats': records.chat,
  '/admin/team-chats': records.teamChat,
  '/documents': records.document,
  '/reading-reports': records.document,
  '/document-folders': records.folder,
  '/document-bin': records.binned,
  '/cards': records.card,
  '/cards/letters': records.letter,
  '/cards/wall': records.wallCard,
  '/admin/cards/wall': records.wallCard,
  '/admin/cards/designs': records.design,
  '/admin/cards/reports': records.reported,
  '/surveys': records.survey,
  '/admin/surveys': records.survey,
  '/forms/templates': records.template,
  '/admin/forms/templates': records.unusedTemplate,
  '/forms/submissions': records.submission,
  '/bookings': records.booking,
  '/admin/resources': records.resource,
});

/** What required fields and path parameters get, by name. The schema gives the rest. */
const valuesByName = ({ marc, fatlinda }, records, actor) => ({
  ...records.period,
  closesAt: records.period.end,
  userId: marc.id,
  userIds: [marc.id],
  memberIds: [marc.id],
  approverIds: [marc.id],
  toIds: [fatlinda.id],
  groupId: records.group.id,
  chatId: records.chat.id,
  seq: records.message.seq,
  key: records.message.mediaKey,
  mediaKey: records.uploads[actor],
  imageKey: records.uploads[actor],
  commentId: records.comment.id,
  versionId: records.version.id,
  folderPath: records.ward.path,
  templateId: records.template.id,
  questionId: records.closedSurvey.questions[0].id,
  textArea: records.textArea,
  questions: [{ type: 'text', label: 'Why?' }],
  design: 'bouquet',
  emoji: '👍',
  targetLang: 'pt',
  username: 'newcomer',
});

/** Where that is not enough. `as` names who calls; otherwise it is Anna, or on admin routes the admin. */
const overridesOf = ({ anna, marc, fatlinda }, records) => ({
  'POST /auth/sign-in': { body: anna.login },
  'POST /auth/password': { body: { currentPassword: anna.login.password } },
  'POST /people/look-up': { body: { ids: [marc.id] } },
  'DELETE /chats/:id': { params: { id: records.formerChat.id } },
  'POST /documents/for-device': { body: { documentIds: [records.document.id], folderIds: [records.ward.id] } },
  'GET /documents': { query: { folderId: records.ward.id } },
  'POST /document-folders': { body: { parentId: records.ward.id } },
  'POST /cards': { body: { toIds: [fatlinda.id] } },
  'PUT /cards/letters/:id': { body: { toIds: [fatlinda.id] } },
  'PUT /cards/letters/:id/signature': { as: 'marc' },
  'POST /surveys/:id/responses': { body: { answers: [{ questionId: records.survey.questions[0].id, value: 'Yes' }] } },
  'GET /surveys/:id/results': { params: { id: records.closedSurvey.id } },
  'GET /admin/surveys/:id/questions/:questionId/texts': { params: { id: records.closedSurvey.id } },
  'POST /forms/submissions': {
    body: { values: Object.fromEntries(records.template.fields.map(({ id, type }) => [id, typed[type]])) },
  },
  'POST /forms/submissions/:id/decision': { as: 'marc' },
  'PUT /bookings/:id/response': { as: 'marc' },
  'message:send': { body: { text: 'Hallo' } },
});

const typed = { text: 'Why', photo: [], amount: '4.50', number: 2, date: '2030-01-01', dateRange: null };

async function request(route, client, input) {
  const file = route.upload && new File(['username;name\nnewcomer;New Comer'], 'staff.csv');
  const response = await client.request(route, { file, ...input });
  const text = await response.text();
  return { status: response.status, text, code: response.ok ? undefined : JSON.parse(text).code };
}

async function emit(event, client, { body }) {
  const answer = await client.connect().then(
    (socket) => socket.emitWithAck(event.name, body).finally(() => socket.close()),
    (error) => error.data,
  );
  return { status: answer.status ?? 200, code: answer.code, text: JSON.stringify(answer) };
}

/** One valid call for each route and event, which `send(client, input)` makes as anyone and with any input. */
export function buildCases(parts, people, records) {
  const overrides = overridesOf(people, records);

  function caseOf(name, { access = 'person', module, method, path = '' }, schemas, send) {
    const { as = access === 'admin' ? 'admin' : 'anna', ...override } = overrides[name] ?? {};
    const known = {
      ...valuesByName(people, records, as),
      id: recordsByPath(people, records)[path.split('/:id')[0]]?.id,
    };
    const params = Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, key]) => [key, known[key]]));
    const input = { params: { ...params, ...override.params } };
    const slots = Object.keys(params).map((key) => ({ path: ['params', key], type: 'string' }));
    for (const [part, schema] of Object.entries(schemas).filter(([, schema]) => schema)) {
      input[part] = { ...sampleOf(shapeOf(schema), known), ...override[part] };
      slots.push(...slotsOf(shapeOf(schema), input[part], [part]).filter(({ path }) => path.join() !== 'query'));
    }
    const actor = people[as];
    return {
      ...{ name, access, module, actor, input, slots },
      isRead: method === 'GET',
      send: (client = actor, sent = input) => send(client, sent),
    };
  }

  return parts.flatMap(({ routes, events = [] }) => [
    ...routes.map(({ route }) =>
      caseOf(
        `${route.method} ${route.path}`,
        route,
        { query: route.query, body: route.body },
        request.bind(null, route),
      ),
    ),
    ...events.map(({ event }) => caseOf(event.name, event, { body: event.payload }, emit.bind(null, event))),
  ]);
}
