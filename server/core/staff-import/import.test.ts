import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { expect, test } from 'vitest';
import { accountRoutes } from '@contract/core/accounts';
import { groupRoutes } from '@contract/core/groups';
import { userAdminRoutes } from '@contract/core/people';
import { importRoutes } from '@contract/core/staff-import';
import { collect, useServer } from '@test/test-server';
import { signIn } from '../../../scripts/lib/api-client';

const server = useServer();

const run = (admin, content, query = {}) => admin.call(importRoutes.run, { query, file: new File([content], 'staff') });
const preview = (admin, content) => run(admin, content, { dryRun: true });
const usernames = async (admin) => (await admin.call(userAdminRoutes.list)).items.map(({ username }) => username);

function workbook(rows, padding = '') {
  const cellOf = (value, place) =>
    typeof value === 'number'
      ? `<c r="${place}"><v>${value}</v></c>`
      : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const rowOf = ([number, cells]) =>
    `<row r="${number}">${cells.map((value, index) => cellOf(value, 'ABCDEFG'[index] + number)).join('')}</row>`;
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return new JSZip()
    .file(
      'xl/workbook.xml',
      `<workbook xmlns:r="${relation}"><sheets><sheet name="Personal" sheetId="1" r:id="a"/></sheets></workbook>`,
    )
    .file(
      'xl/_rels/workbook.xml.rels',
      `<Relationships><Relationship Id="a" Type="${relation}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    )
    .file(
      'xl/worksheets/sheet1.xml',
      `<worksheet><sheetData>${Object.entries(rows).map(rowOf).join('')}${padding}</sheetData></worksheet>`,
    )
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

const german =
  'Personalliste 2027\r\n\r\nPers.-Nr.;Vorname;Name;Abteilung;Telefon;Sprache;Gruppen\r\n1042;Zoé;Müller;Küche;079 123 45 67;Französisch;"Nacht; Küche"\r\n;;;;;;\r\n';

test.each([
  ['Windows CSV', () => Buffer.from(german, 'latin1')],
  ['Macintosh CSV', () => iconv.encode(german.replaceAll('\n', ''), 'macintosh')],
  ['MS-DOS CSV', () => iconv.encode(german, 'cp850')],
  ['a formatted staff number', () => german.replace('1042', '1’042.00')],
  ['a staff number formatted in English', () => german.replace('1042', '1,042')],
  ['UTF-8 CSV', () => `\ufeffsep=;\n${german}`],
  ['Unicode text', () => Buffer.from(`\ufeff${german.replace(/;(?! )/g, '\t')}`, 'utf16le')],
  [
    'French headers',
    () =>
      'Matricule,Nom,Prénom,Service,Téléphone,Langue,Groupes\n1042,Müller,Zoé,Küche,0041 79 123 45 67,F,"Nacht, Küche"',
  ],
  [
    'Italian headers',
    () =>
      'NOME UTENTE;Nome;Cognome;Reparto;Telefono;Lingua;Gruppi\n1042;Zoé;Müller;Küche;+41 (0)79 123 45 67;fr-CH;Nacht|Küche',
  ],
  [
    'a workbook',
    () =>
      workbook({
        1: ['Personal'],
        3: ['username', 'Name', 'department', 'workPhone', 'language', 'groups'],
        4: [1042, 'Zoé Müller', 'Küche', 791234567, 'fr', 'Nacht, Küche'],
      }),
  ],
])('%s gives the same person', async (_, content) => {
  const { admin } = await server.company();
  expect(await preview(admin, await content())).toMatchObject({
    problems: [],
    newGroups: ['Nacht', 'Küche'],
    created: [
      {
        user: {
          username: '1042',
          displayName: 'Zoé Müller',
          department: 'Küche',
          workPhone: '+41791234567',
          language: 'fr',
        },
      },
    ],
  });
  expect(await usernames(admin)).toEqual(['admin']);
});

test('problems are named by row, and nothing is written unless they are left out', async () => {
  const { admin } = await server.company();
  const file =
    'username;name;Telefon;Sprache;Lohn\nanna;Anna\n\nbeat;Beat;4.17912E+10\nurs;Urs\nURS;Ursula\nno name;X\neva;\nida;Ida;;Klingonic\nmax;Max;;;1;2\nmia;MÃ¼ller\nleo;#NV\nben;Ben;-;–';
  const refused = await run(admin, file);
  expect(refused).toMatchObject({ written: false, created: [], ignoredColumns: ['Lohn'] });
  expect(refused.problems.map(({ row, code }) => `${row} ${code}`)).toEqual([
    '4 invalid-phone',
    '5 import-duplicate',
    '6 import-duplicate',
    '7 invalid-username',
    '8 required',
    '9 import-unknown-language',
    '10 import-extra-cells',
    '11 import-garbled',
    '12 import-formula-error',
  ]);
  expect(await usernames(admin)).toEqual(['admin']);
  await run(admin, file, { skipProblems: true });
  expect(await usernames(admin)).toEqual(['admin', 'anna', 'ben']);
});

test('importing again updates, keeps passwords and blank cells, and touches only the groups that it names', async () => {
  const { admin } = await server.company();
  const first = await run(
    admin,
    'username;Vorname;Nachname;role;groups\n007;Anna;Keller;Nurse;Day, Choir\nluca;Luca;Rossi;Driver;Day',
  );
  const [anna] = first.created;
  const second = 'username;Vorname;Nachname;role;location;groups\n007;;Keller;;Bern;night\nluca;Luca;Rossi;;;DAY';
  const changes = [
    { field: 'location', before: '', after: 'Bern' },
    { field: 'groups', before: ['Day'], after: ['night'] },
  ];
  expect(await preview(admin, second)).toMatchObject({ created: [], unchanged: 1, updated: [{ changes }] });
  expect(await run(admin, second)).toMatchObject({ created: [], unchanged: 1, updated: [{ changes }] });

  const { user } = await signIn(server.url, { ...admin.login, username: '007', password: anna.password });
  const groups = (await admin.call(groupRoutes.list)).items.filter(({ id }) => user.groupIds.includes(id));
  expect(user).toMatchObject({ displayName: 'Anna Keller', role: 'Nurse', location: 'Bern' });
  expect(groups.map(({ name }) => name)).toEqual(['Choir', 'night']);
  expect((await preview(admin, 'username;name\n7;Anna Keller')).problems).toMatchObject([
    { code: 'import-same-number' },
  ]);
});

test('a long list reports its progress and returns every password', async () => {
  const { admin } = await server.company();
  const progress = collect(await admin.connect(), 'import:progress');
  const { created } = await run(
    admin,
    `username,name\n${Array.from({ length: 120 }, (_, n) => `p${n},Person ${n}`).join('\n')}`,
  );
  expect(new Set(created.map(({ password }) => password)).size).toBe(120);
  await expect.poll(() => progress.map(({ done }) => done)).toEqual([50, 100, 120]);
  const { password } = created.at(-1);
  expect(
    await server.stranger.call(accountRoutes.signIn, { body: { ...admin.login, username: 'p119', password } }),
  ).toMatchObject({ mustChangePassword: true });
});

test.each([
  ['import-no-header', () => 'Name;Telefon\nAnna;079'],
  ['import-no-rows', () => 'username;name\n;\n'],
  ['import-column-twice', () => 'username;Name;name\na;b;c'],
  ['import-open-quote', () => 'username;name\na;"Anna\nb;Beat'],
  ['import-unreadable', () => Buffer.from('504b0304ffff', 'hex')],
  ['import-too-many-rows', () => `username;name\n${'a;b\n'.repeat(20_001)}`],
  ['import-too-big', () => workbook({ 1: ['username'] }, '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
])('a file that cannot be used is refused with %s', async (code, content) => {
  const { admin } = await server.company();
  await expect(preview(admin, await content())).rejects.toMatchObject({ code });
});

test('letters are reissued only to those who never signed in', async () => {
  const [{ admin, anna }, other] = await Promise.all([server.company('Anna'), server.company()]);
  const [luca] = (await run(admin, 'username;name\nluca;Luca')).created;
  await admin.call(userAdminRoutes.resetPassword, { params: { id: anna.id } });
  expect((await admin.call(userAdminRoutes.neverSignedIn)).items).toMatchObject([{ id: luca.user.id }]);

  const body = { userIds: [anna.id, luca.user.id] };
  expect((await other.admin.call(userAdminRoutes.reissue, { body })).items).toEqual([]);
  const { items } = await admin.call(userAdminRoutes.reissue, { body });
  expect(items).toMatchObject([{ user: { username: 'luca' } }]);
  const signInWith = (password) => signIn(server.url, { ...admin.login, username: 'luca', password });
  await expect(signInWith(luca.password)).rejects.toMatchObject({ code: 'wrong-credentials' });
  await signInWith(items[0].password);
  expect((await admin.call(userAdminRoutes.neverSignedIn)).items).toEqual([]);
});
