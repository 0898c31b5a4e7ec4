import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { PDFDocument } from 'pdf-lib';
import { expect, test } from 'vitest';
import { searchRoutes } from '@contract/core/search';
import { addDocument, changeDocument, findDocuments, replaceDocument, scannedPdf } from '@test/documents';
import { useServer } from '@test/test-server';
import { writePdf, writeWord } from '../sample/write-files';
import { indexJob } from './index-job';

const server = useServer();
const titles = async (person, q) => (await findDocuments(person, q)).map(({ title }) => title);

test('words are found in PDF, Word and text files, in compounds, with a snippet and the page', async () => {
  const { admin, anna } = await server.company('Anna');
  const chapters = [['Willkommen'], ['Urlaub', 'Den Ferienantrag reichen Sie früh ein.'], ['Strasse', 'Parkieren']];
  await addDocument(admin, '/Handbuch.pdf', await writePdf('Haus', chapters));
  await addDocument(
    admin,
    '/Spesen.docx',
    await writeWord([['Spesen', 'Kosten für Bahn & Bus gehören in den Spesenantrag.']]),
  );
  await addDocument(admin, '/Antrag.bin');
  await addDocument(
    admin,
    '/Wege.txt',
    `${'Lang und breit. '.repeat(900)}Die Straße ist zu 100% ge-\nsperrt. ${'安全'.repeat(500)}出口`,
  );
  await server.runBackgroundWork();

  expect(await findDocuments(anna, 'antrag')).toMatchObject([
    { title: 'Antrag.bin' },
    { title: 'Spesen.docx', snippet: expect.stringContaining('Bahn & Bus gehören in den Spesenantrag') },
    { title: 'Handbuch.pdf', snippet: expect.stringContaining('Ferienantrag'), place: { page: 2 } },
  ]);
  expect(await findDocuments(anna, 'handbuch parkieren')).toMatchObject([{ place: { page: 3 } }]);
  expect(await titles(anna, 'STRASSE')).toEqual(['Wege.txt', 'Handbuch.pdf']);
  expect(await titles(anna, 'frueh willkommen')).toEqual(['Handbuch.pdf']);
  for (const q of ['100%', 'gesperrt', '全出口']) expect(await titles(anna, q)).toEqual(['Wege.txt']);
  for (const q of ['antrag gesperrt', '_', '\u00ad']) expect(await titles(anna, q)).toEqual([]);
});

test('the page is right for a word’s first use, and for words that first meet on a later page', async () => {
  const { admin } = await server.company();
  const rooms = (floor) => Array.from({ length: 90 }, (_, room) => `raum${floor}x${room}`).join(' ');
  const chapters = ['Lift', 'Keller', 'Dach', 'Küche', 'Warenlift Keller'].map((title, floor) => [title, rooms(floor)]);
  await addDocument(admin, '/Plan.pdf', await writePdf('Haus', chapters));
  await server.runBackgroundWork();

  const pages = { lift: 1, raum0x89: 1, keller: 2, raum2x0: 3, raum2x89: 3, kueche: 4, 'keller lift': 5, '4x89': 5 };
  for (const [q, page] of Object.entries(pages))
    expect(await findDocuments(admin, q), q).toMatchObject([{ place: { page } }]);
});

test('a text file is read however it was saved', async () => {
  const { admin } = await server.company();
  const text = 'Größe der Übersicht: 5 € für ein Œuvre';
  const encodings = ['utf8', 'win1252', 'utf16le', 'utf16be'];
  for (const encoding of encodings)
    await addDocument(
      admin,
      `/${encoding}.txt`,
      iconv.encode(text, encoding, { addBOM: encoding.startsWith('utf16') }),
    );
  await server.runBackgroundWork();
  expect((await findDocuments(admin, 'grösse')).map(({ snippet }) => snippet)).toEqual(encodings.map(() => text));
});

test('a scanned, encrypted, broken or exploding file is stored and found by name', async () => {
  const { admin } = await server.company();
  const locked = await PDFDocument.load(await writePdf('Geheim', [['Geheim']]));
  const key = `<${'ab'.repeat(32)}>`;
  const lock = `<< /Filter /Standard /V 1 /R 2 /P -1 /O ${key} /U ${key} >>`;
  const plain = Buffer.from(await locked.save({ useObjectStreams: false })).toString('latin1');
  const bomb = await JSZip.loadAsync(await writeWord([['Geheim']]));
  bomb.file('word/document.xml', `<a>${'<b/>'.repeat(6_000_000)}</a>`);

  await addDocument(admin, '/Akte scan.pdf', await scannedPdf());
  await addDocument(
    admin,
    '/Akte locked.pdf',
    Buffer.from(plain.replace('/Root', `/Encrypt ${lock} /ID [${key} ${key}] /Root`), 'latin1'),
  );
  await addDocument(admin, '/Akte broken.pdf', '%PDF-1.7 Geheim');
  await addDocument(admin, '/Akte bomb.docx', await bomb.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' }));
  await addDocument(admin, '/After.txt', 'Geheim');
  await server.runBackgroundWork();

  expect([(await titles(admin, 'akte')).length, await titles(admin, 'geheim')]).toEqual([4, ['After.txt']]);
  expect(await server.ctx.db.selectFrom('jobs').select('kind').execute()).toEqual([]);
});

test('search follows a new version and a new name, and a repeated job counts nothing twice', async () => {
  const { admin } = await server.company();
  const { db } = server.ctx;
  const { companyId } = admin.user;
  const document = await addDocument(admin, '/Plan.txt', 'alter Ausgang');
  await server.runBackgroundWork();
  await replaceDocument(admin, document, 'neuer Ausgang');
  await changeDocument(admin, document, { name: 'Fluchtweg.txt' });
  expect([await titles(admin, 'alter'), await titles(admin, 'plan')]).toEqual([[], []]);

  const { versionId } = await db
    .selectFrom('documents')
    .select('versionId')
    .where('id', '=', document.id)
    .executeTakeFirstOrThrow();
  await Promise.all([server.runBackgroundWork(), indexJob.run(server.ctx, companyId, versionId)]);
  expect(await titles(admin, 'neuer flucht')).toEqual(['Fluchtweg.txt']);
  expect(
    await db
      .selectFrom('documentWords')
      .select(['word', 'uses'])
      .where('companyId', '=', companyId)
      .orderBy('word')
      .execute(),
  ).toEqual([
    { word: 'ausgang', uses: 1 },
    { word: 'neuer', uses: 1 },
  ]);
});

test.each([1, 2, 3])('pages of %i hold every hit once, for rare and for common words', async (limit) => {
  const { admin } = await server.company();
  const numbers = Array.from({ length: 4_100 }, (_, index) => `zimmer${index}`).join(' ');
  const files = {
    'Zimmer A.txt': 'lift',
    'Zimmer B.txt': 'lift',
    'C.txt': `${numbers} lift`,
    'D.txt': 'Zimmer',
    'E.txt': 'lift',
  };
  for (const [name, text] of Object.entries(files)) await addDocument(admin, `/${name}`, text);
  await server.runBackgroundWork();

  async function all(q, cursor) {
    const { items, nextCursor } = await admin.call(searchRoutes.search, {
      query: { q, module: 'documents', limit, cursor },
    });
    return [...items.map(({ title }) => title.at(-5)), ...(nextCursor ? await all(q, nextCursor) : [])].join('');
  }
  expect([await all('zimmer'), await all('lift'), await all('lift zimmer')]).toEqual(['BADC', 'ECBA', 'CBA']);
});
