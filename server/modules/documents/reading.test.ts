import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { groupRoutes } from '@contract/core/groups';
import { moduleRoutes } from '@contract/core/modules';
import { userAdminRoutes } from '@contract/core/people';
import { documentRoutes } from '@contract/modules/documents/documents';
import { binRoutes } from '@contract/modules/documents/folders';
import { readingRoutes } from '@contract/modules/documents/reading';
import { addDocument, addGroup, changeDocument, namesIn, replaceDocument } from '@test/documents';
import { useServer } from '@test/test-server';
import { impactOfLosing } from './impact';

const server = useServer();

async function requiredForCare(...people) {
  const company = await server.company('Anna', 'Marc', 'Luca', ...people);
  const { admin, luca, ...members } = company;
  const care = await addGroup(admin, 'Care', ...Object.values(members));
  const document = await addDocument(admin, '/Hygiene.txt', 'wash', { targetGroupIds: [care.id] });
  await changeDocument(admin, document, { requiresReading: true, dueOn: '2030-01-31' });
  const params = { id: document.id };
  return {
    ...company,
    care,
    document,
    params,
    confirm: (person, version) => person.call(documentRoutes.confirm, { params, body: { version } }),
    readers: async (status) =>
      (await admin.call(readingRoutes.readers, { params, query: { status } })).items.map(
        ({ displayName }) => displayName,
      ),
  };
}

const toRead = (person) => namesIn(person, '/', { shelf: 'to-read' });

test('the report follows confirmations and later joiners, and reminds those missing', async () => {
  const { admin, anna, luca, care, params, confirm, readers } = await requiredForCare();
  expect([await toRead(anna), await toRead(luca), await toRead(admin)]).toEqual([['Hygiene.txt'], [], []]);
  await Promise.all([confirm(anna, 1), confirm(anna, 1)]);
  await expect(confirm(luca, 1)).rejects.toMatchObject({ status: 404 });
  await expect(confirm(anna, 2)).rejects.toMatchObject({ status: 404 });
  await expect(anna.call(readingRoutes.get, { params })).rejects.toMatchObject({ status: 403 });
  expect(await toRead(anna)).toEqual([]);

  await admin.call(userAdminRoutes.update, { params: { id: luca.id }, body: { groupIds: [care.id] } });
  expect([await readers('confirmed'), await readers('missing')]).toEqual([['Anna'], ['Luca', 'Marc']]);
  expect((await admin.call(readingRoutes.get, { params })).groups).toEqual([
    { id: care.id, name: 'Care', total: 3, confirmed: 1 },
  ]);
  expect(await admin.call(readingRoutes.remind, { params })).toEqual({ reminded: 2 });
  expect(await impactOfLosing(server.ctx, care.companyId, [anna.id, luca.id])).toEqual([
    { kind: 'open-confirmations', count: 1 },
    { kind: 'folder-editors', count: 0 },
  ]);
});

test('a new version asks again only when told to, and a late confirmation of the old one does not count', async () => {
  const { admin, anna, marc, document, confirm, readers } = await requiredForCare();
  await confirm(anna, 1);
  await replaceDocument(admin, document, 'typo fixed');
  expect(await readers('confirmed')).toEqual(['Anna']);
  await replaceDocument(admin, document, 'new rule', { askAgain: true });
  await confirm(marc, 2);
  expect([await readers('confirmed'), await toRead(marc)]).toEqual([[], ['Hygiene.txt']]);
  await confirm(marc, 3);
  expect(await readers('confirmed')).toEqual(['Marc']);
});

test('confirmations outlast the version, the person’s leaving and the document', async () => {
  const { admin, anna, document, params, confirm } = await requiredForCare();
  await confirm(anna, 1);
  await replaceDocument(admin, document, 'new rule', { askAgain: true });
  await admin.call(userAdminRoutes.deactivate, { params: { id: anna.id } });
  await admin.call(documentRoutes.remove, { params });
  await admin.call(binRoutes.purge, { params });

  expect((await admin.call(binRoutes.list)).items).toEqual([]);
  expect((await admin.call(readingRoutes.list)).items).toMatchObject([{ name: 'Hygiene.txt', state: 'deleted' }]);
  expect((await admin.call(readingRoutes.readers, { params })).items).toMatchObject([
    { displayName: 'Anna', hasLeft: true, confirmedVersion: 1 },
  ]);
});

test('the totals agree with the list of readers through every change, also when changes meet', async () => {
  const { admin, anna, marc, luca, care, document, params, confirm, readers } = await requiredForCare();
  const edit = (person, body) => admin.call(userAdminRoutes.update, { params: { id: person.id }, body });
  const limitModule = (targetGroupIds) =>
    admin.call(moduleRoutes.update, { params: { id: 'documents' }, body: { targetGroupIds } });
  const night = await addGroup(admin, 'Night', anna);
  const steps = [
    [() => Promise.all([confirm(marc, 1), edit(marc, { groupIds: [night.id, care.id] })]), '1/2 Care 1/2 Night 1/2'],
    [() => edit(luca, { groupIds: [care.id] }), '1/3 Care 1/3 Night 1/2'],
    [() => replaceDocument(admin, document, 'typo fixed'), '1/3 Care 1/3 Night 1/2'],
    [() => Promise.all([confirm(luca, 2), confirm(luca, 1), confirm(marc, 1)]), '2/3 Care 2/3 Night 1/2'],
    [() => edit(marc, { groupIds: [] }), '2/3 Care 1/2 Night 0/1'],
    [() => replaceDocument(admin, document, 'new rule', { askAgain: true }), '0/2 Care 0/2 Night 0/1'],
    [() => confirm(anna, 3), '1/2 Care 1/2 Night 1/1'],
    [() => limitModule([night.id]), '1/1 Care 1/1 Night 1/1'],
    [() => limitModule([]), '1/2 Care 1/2 Night 1/1'],
    [() => admin.call(userAdminRoutes.deactivate, { params: { id: anna.id } }), '1/2 Care 1/2 Night 1/1'],
    [() => admin.call(groupRoutes.remove, { params: night }), '1/2 Care 1/2'],
    [() => changeDocument(admin, document, { requiresReading: false }), '3/3 Care 2/2'],
  ];
  for (const [step, expected] of steps) {
    await step();
    const { confirmed, total, groups } = await admin.call(readingRoutes.get, { params });
    const byGroup = groups.map((group) => `${group.name} ${group.confirmed}/${group.total}`);
    expect([`${confirmed}/${total}`, ...byGroup].join(' ')).toBe(expected);
    expect([(await readers('confirmed')).length, (await readers()).length]).toEqual([confirmed, total]);
  }
});

test('of many groups, a report names those furthest behind, and all on request', async () => {
  const { admin, anna, marc, params, confirm } = await requiredForCare();
  for (let ward = 10; ward < 30; ward++) await addGroup(admin, `Ward ${ward}`, anna);
  await addGroup(admin, 'Zone', marc);
  await confirm(anna, 1);

  const { groups } = await admin.call(readingRoutes.get, { params });
  expect([groups.length, groups[0].name, groups.at(-1).name]).toEqual([20, 'Care', 'Zone']);
  expect((await admin.call(readingRoutes.get, { params, query: { allGroups: true } })).groups).toHaveLength(22);
});

test('the export opens in Excel with names staying text', async () => {
  const { admin, anna, params, confirm } = await requiredForCare({ username: '007', displayName: '=1+1; "Zoë"' });
  await confirm(anna, 1);
  const bytes = Buffer.from(await (await admin.request(readingRoutes.export, { params })).arrayBuffer());
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(bytes, { bom: true, delimiter: ';', columns: true })).toMatchObject([
    {
      Name: 'Anna',
      Groups: 'Care',
      Status: 'Confirmed',
      Version: '1',
      'Confirmed at': expect.stringMatching(/^\d{4}-/),
    },
    { Name: `'=1+1; "Zoë"`, Username: "'007", Status: 'Missing' },
    { Name: 'Marc', Status: 'Missing' },
  ]);
});
