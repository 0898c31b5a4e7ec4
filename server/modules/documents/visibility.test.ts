import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mediaRoutes } from '@contract/core/media';
import { userAdminRoutes } from '@contract/core/people';
import { documentRoutes } from '@contract/modules/documents/documents';
import { folderRoutes } from '@contract/modules/documents/folders';
import { readingRoutes } from '@contract/modules/documents/reading';
import {
  addDocument,
  addFolder,
  addGroup,
  changeDocument,
  changeFolder,
  findDocuments,
  namesIn,
  replaceDocument,
} from '@test/documents';
import { useServer } from '@test/test-server';

const server = useServer();

const groupSets = [[0], [1], [2], [0, 1], [1, 2]];
const audience = fc.oneof(fc.constant([]), fc.constantFrom(...groupSets));
const item = fc.record({ parent: fc.nat(), audience });
const scenario = fc.record({
  memberships: fc.array(fc.subarray([0, 1, 2]), { minLength: 2, maxLength: 2 }),
  folders: fc.array(item, { minLength: 3, maxLength: 6 }),
  documents: fc.array(item, { minLength: 3, maxLength: 4 }),
  steps: fc.array(
    fc.record({
      kind: fc.constantFrom('move', 'move', 'move', 'audience', 'bin'),
      item: fc.nat(),
      target: fc.nat(),
      audience,
    }),
    { minLength: 2, maxLength: 6 },
  ),
});

// The rule, written a second time on a plain tree.
const chain = (node) => (node ? [node, ...chain(node.parent)] : []);
const isLive = (node) => chain(node).every(({ binned }) => !binned);
const sees = (groups, node) =>
  isLive(node) &&
  chain(node).every((link) => link.audience.length === 0 || link.audience.some((group) => groups.includes(group)));
const pathOf = (node) => (node.parent ? `${pathOf(node.parent)}/${node.name}` : '');
const everyMembership = [[], ...groupSets, [0, 2], [0, 1, 2]];

const succeeds = (request) =>
  request.then(
    () => true,
    ({ status }) => (status === 404 ? false : status),
  );

test('listing, search, preview, old versions, media keys, links and reports agree with one rule', async () => {
  const { admin, anna, marc } = await server.company('Anna', 'Marc');
  const { admin: stranger } = await server.company();
  const groupIds = await Promise.all(['A', 'B', 'C'].map(async (name) => (await addGroup(admin, name)).id));
  const idsOf = (groups) => groups.map((group) => groupIds[group]);
  let run = 0;

  async function build({ folders: folderPlans, documents: documentPlans }) {
    const top = { ...(await addFolder(admin, `run${++run}x`)), parent: { audience: [] }, audience: [] };
    await changeFolder(admin, top, { editorIds: [marc.id] });
    const folders = [top];
    for (const [index, { parent: pick, audience }] of folderPlans.entries()) {
      const parent = folders[pick % folders.length];
      const folder = await addFolder(admin, `f${index}`, { parentId: parent.id, targetGroupIds: idsOf(audience) });
      folders.push({ ...folder, parent, audience });
    }
    const documents = [];
    for (const [index, { parent: pick, audience }] of documentPlans.entries()) {
      const parent = folders[pick % folders.length];
      const first = await addDocument(admin, `${pathOf(parent)}/${top.name}${index}.txt`, 'old', {
        targetGroupIds: idsOf(audience),
      });
      await changeDocument(admin, first, { requiresReading: true });
      documents.push({
        ...(await replaceDocument(admin, first, `inside${run}x`)),
        oldKey: first.mediaKey,
        parent,
        audience,
      });
    }
    return { top, folders, documents };
  }

  async function apply({ kind, item, target, audience }, { folders, documents }) {
    const node = [...folders.slice(1), ...documents][item % (folders.length - 1 + documents.length)];
    const parent = folders[target % folders.length];
    const isFolder = folders.includes(node);
    const change = (body) => (isFolder ? changeFolder : changeDocument)(admin, node, body);
    if (!isLive(node)) return;
    if (kind === 'bin') {
      await admin.call((isFolder ? folderRoutes : documentRoutes).remove, { params: { id: node.id } });
      node.binned = true;
    } else if (kind === 'audience') {
      await change({ targetGroupIds: idsOf(audience) });
      node.audience = audience;
    } else if (isLive(parent) && !chain(parent).includes(node)) {
      const move = { [isFolder ? 'parentId' : 'folderId']: parent.id };
      const widens = everyMembership.some((groups) => sees(groups, { ...node, parent }) && !sees(groups, node));
      const answer = await change(move).catch((refusal) => refusal);
      expect(answer.code).toBe(widens ? 'move-widens-access' : undefined);
      if (widens) await change({ ...move, allowWidening: true });
      node.parent = parent;
    }
  }

  async function check(person, groups, { top, folders, documents }) {
    const visible = (nodes) =>
      nodes
        .filter((node) => groups && sees(groups, node))
        .map(({ id }) => id)
        .sort();
    const among = (nodes, items) =>
      items
        .map(({ id }) => id)
        .filter((id) => nodes.some((node) => node.id === id))
        .sort();
    const reads = async (key) => (await person.request(mediaRoutes.read, { params: { key } })).ok;

    expect(among(folders, (await person.call(folderRoutes.list)).items)).toEqual(visible(folders));
    for (const items of [
      await findDocuments(person, top.name),
      await findDocuments(person, `inside${run}x`),
      (await person.call(documentRoutes.list, { query: { shelf: 'to-read' } })).items,
      (
        await person.call(documentRoutes.forDevice, {
          body: { folderIds: [top.id], documentIds: documents.map(({ id }) => id) },
        })
      ).items,
    ])
      expect(among(documents, items)).toEqual(visible(documents));

    for (const document of documents) {
      const isVisible = visible([document]).length === 1;
      const isEditor = person === marc;
      const params = { id: document.id };
      const readers = await admin.call(readingRoutes.readers, { params });
      expect({
        listed: (await namesIn(person, pathOf(document.parent))).includes(document.name),
        link: await succeeds(person.call(documentRoutes.get, { params })),
        preview: await reads(document.mediaKey),
        oldFile: await reads(document.oldKey),
        history: await succeeds(person.call(documentRoutes.versions, { params })),
        asked: readers.items.some(({ id }) => id === person.id),
      }).toEqual({
        listed: isVisible,
        link: isVisible,
        preview: isVisible,
        oldFile: isVisible && isEditor,
        history: isVisible && (isEditor || 403),
        asked: isVisible,
      });
    }
  }

  await fc.assert(
    fc.asyncProperty(scenario, async ({ memberships, steps, ...plans }) => {
      const tree = await build(plans);
      for (const step of steps) await apply(step, tree);
      await server.runBackgroundWork();
      for (const [index, person] of [anna, marc].entries()) {
        await admin.call(userAdminRoutes.update, {
          params: { id: person.id },
          body: { groupIds: idsOf(memberships[index]) },
        });
        await check(person, memberships[index], tree);
      }
      await check(stranger, null, tree);
      await admin.call(folderRoutes.remove, { params: { id: tree.top.id } });
    }),
    { numRuns: 12, seed: 5, endOnFailure: true },
  );
});
