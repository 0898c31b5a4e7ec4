import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { moduleRoutes } from '@contract/core/modules';
import { limits } from '@contract/limits';
import { chatRoutes } from '@contract/modules/chat/routes';
import { writePdf, writeWord } from '@server/modules/documents/sample/write-files';
import {
  addDocument,
  addFolder,
  addGroup,
  changeDocument,
  findDocuments,
  illustratedPdf,
  namesIn,
  replaceDocument,
  scannedPdf,
} from '@test/documents';
import { expect, fill, seen, signInOnScreen, tap, test } from './fixtures';

async function pickFiles(page, button, ...files) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  await (await chooser).setFiles(files.map(([name, buffer]) => ({ name, mimeType: '', buffer: Buffer.from(buffer) })));
}

/** A drawn page, by the text that a screen reader gets. */
const pdfPage = (page, text) => page.getByRole('img', { name: text }).locator('canvas');
const openRow = (page, name) => tap(page, new RegExp(`^${name}`));

async function downloadOf(page, button) {
  const download = page.waitForEvent('download');
  await tap(page, button);
  return download;
}

test('upload, find by a word inside, preview, restart offline, new version, confirm, report', async ({
  company,
  phone,
}) => {
  const { admin, anna } = await company('Anna Keller');
  const handbook = (rule) => writePdf('Haus', [['Willkommen'], ['Parkplatz'], ['Urlaub', rule], ['Ende']]);
  const office = await phone(admin, '/documents');
  await expect(seen(office, 'No documents')).toBeVisible();
  await tap(office, 'Add to this folder');
  await pickFiles(
    office,
    'Upload files',
    ['Handbuch.pdf', await handbook('Ferienantrag bis Mai')],
    ['Menu.txt', 'Suppe'],
  );
  await tap(office, 'Upload');
  await expect.poll(async () => (await findDocuments(anna, 'antrag')).length).toBe(1);

  const page = await phone(anna, '/documents', { serviceWorkers: 'allow' });
  await page.getByRole('searchbox').fill('Antrag');
  await expect(seen(page, 'Ferienantrag bis Mai')).toBeVisible();
  await openRow(page, 'Handbuch.pdf');
  await expect(pdfPage(page, 'Ferienantrag')).toBeInViewport();
  await expect(seen(page, '3 / 4')).toBeVisible();

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  page.network.set('cut');
  await page.goto('/documents');
  await openRow(page, 'Menu.txt');
  await expect(seen(page, 'This needs a connection')).toBeVisible();
  await tap(page, 'Back');
  await openRow(page, 'Handbuch.pdf');
  await expect(pdfPage(page, 'Willkommen')).toBeVisible();

  await tap(office, 'More for Handbuch.pdf');
  await pickFiles(office, 'Upload a new version', ['neu.pdf', await writePdf('Haus', [['Ferienantrag bis Juni']])]);
  await fill(office, 'What has changed?', 'Later deadline');
  await tap(office, 'Publish');
  await expect(seen(office, 'neu.pdf')).toBeHidden();
  await tap(office, 'More for Handbuch.pdf');
  await tap(office, 'Name, audience and duties');
  await tap(office, /^Required reading/, 'switch');
  await office.getByLabel('Due date').fill('2099-01-31');
  await tap(office, 'Save');
  await expect(seen(office, 'Saved')).toBeVisible();

  page.network.set('open');
  await page.goto('/');
  await tap(page, /Required reading/);
  await expect(pdfPage(page, 'bis Juni')).toBeVisible();
  await expect(seen(page, 'What changed: Later deadline')).toBeVisible();
  page.network.set('cut');
  await tap(page, 'I have read this');
  await expect(seen(page, 'Noted.')).toBeVisible();
  page.network.set('open');
  await expect(seen(page, 'You confirmed on')).toBeVisible();

  await tap(office, 'More for Handbuch.pdf');
  await tap(office, 'Reading report');
  await expect(seen(office, '1 of 2 confirmed')).toBeVisible();
  await tap(office, 'Confirmed (1)', 'tab');
  await expect(seen(office, 'Anna Keller')).toBeVisible();
  const csv = await readFile(await (await downloadOf(office, 'Export for Excel')).path(), 'utf8');
  expect(csv).toContain('Anna Keller;anna;;;Confirmed;Handbuch.pdf;2;');
});

test('a 300-page PDF of nearly 10 MB draws only the pages reached, and a scan shows', async ({ company, phone }) => {
  const { admin } = await company();
  const large = await addDocument(
    admin,
    '/Large.pdf',
    await illustratedPdf(300, (number) => `Chapter ${number} begins`),
  );
  expect(large.sizeBytes).toBeGreaterThan(0.9 * limits.uploadBytes);
  const scan = await addDocument(admin, '/Scan.pdf', await scannedPdf());

  const page = await phone(admin, `/documents/${large.id}`);
  await expect(pdfPage(page, 'Chapter 1 begins')).toBeInViewport();
  await tap(page, 'Page 1 of 300');
  await fill(page, 'Page (1–300)', '250');
  await tap(page, 'Go');
  const reached = pdfPage(page, 'Chapter 250 begins');
  await expect(reached).toBeInViewport();
  expect(await page.locator('canvas').count()).toBeLessThan(7);

  const sharpness = () => reached.evaluate((canvas) => canvas.width);
  const before = await sharpness();
  await tap(page, 'Zoom in');
  await expect.poll(sharpness).toBeGreaterThan(before);
  await expect(reached).toBeInViewport();

  // Keeping it moves the file, and the pages that are not read yet must still come.
  await tap(page, 'More');
  await tap(page, 'Keep offline');
  await expect(seen(page, 'Available offline')).toBeVisible();
  await tap(page, /^Page \d+ of 300/);
  await fill(page, 'Page (1–300)', '120');
  await tap(page, 'Go');
  await expect(pdfPage(page, 'Chapter 120 begins')).toBeInViewport();

  await page.goto(`/documents/${scan.id}`);
  const brightness = await pdfPage(page, '1 / 1').evaluate((canvas) =>
    [0.05, 0.5].map((at) => canvas.getContext('2d').getImageData(canvas.width * at, canvas.height * at, 1, 1).data[0]),
  );
  expect(brightness).toEqual([255, 0]);
});

test('Word, text and pictures show; a page or an SVG never runs; sharing keeps the name', async ({
  company,
  phone,
}) => {
  const { admin } = await company();
  const script = '<script>document.title = "ran"</script>';
  const picture = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });
  await addDocument(admin, '/Spesen.docx', await writeWord([['Spesen', script]]));
  await addDocument(admin, '/Grüße 名.txt', Buffer.from(`Größe ${script}`, 'latin1'));
  await addDocument(admin, '/Plan.png', await picture.png().toBuffer());
  await addDocument(admin, '/Page.html', script);
  await addDocument(admin, '/Logo.svg', `<svg xmlns="http://www.w3.org/2000/svg">${script}</svg>`);
  await addDocument(admin, '/Broken.pdf', '%PDF-1.7 nothing');

  const page = await phone(admin, '/documents');
  for (const [name, content] of [
    ['Spesen.docx', seen(page, script)],
    ['Plan.png', page.getByRole('img', { name: 'Plan.png' })],
    ['Page.html', seen(page, 'This type of file has no preview')],
    ['Logo.svg', seen(page, 'This type of file has no preview')],
    ['Broken.pdf', seen(page, 'This file could not be read')],
  ]) {
    await openRow(page, name);
    await expect(content).toBeVisible();
    await tap(page, 'Back');
  }
  await openRow(page, 'Grüße');
  await expect(seen(page, `Größe ${script}`)).toBeVisible();
  expect(await page.title()).not.toBe('ran');
  expect((await downloadOf(page, 'Share')).suggestedFilename()).toBe('Grüße 名.txt');

  await admin.call(moduleRoutes.update, {
    params: { id: 'documents' },
    body: { enabled: true, options: { allowSharing: false } },
  });
  await expect(page.getByRole('button', { name: 'Share' })).toBeHidden();
});

test('an admin prepares folders while the module is off: drop, keep both, move, versions and the bin', async ({
  company,
  phone,
}) => {
  const { admin } = await company();
  await admin.call(moduleRoutes.update, { params: { id: 'documents' }, body: { enabled: false } });
  await addFolder(admin, 'Pay', { targetGroupIds: [(await addGroup(admin, 'Office')).id] });
  await replaceDocument(admin, await addDocument(admin, '/Pay/List.txt', 'first draft'), 'second draft');
  const page = await phone(admin, '/admin/documents');
  await tap(page, 'Add to this folder');
  await tap(page, 'New folder');
  await fill(page, 'Name', 'Open');
  await tap(page, 'Save');
  await openRow(page, 'Pay');
  await expect(seen(page, 'List.txt')).toBeVisible();

  await page.evaluate((tooLarge) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['other'], 'List.txt'));
    dataTransfer.items.add(new File([new Uint8Array(tooLarge)], 'Big.bin'));
    document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
  }, limits.uploadBytes + 1);
  await tap(page, 'Upload');
  await expect(seen(page, 'The file is larger than 10 MB')).toBeVisible();
  await tap(page, 'Cancel the upload of Big.bin');
  await tap(page, 'Keep both');

  await tap(page, 'More for List (2).txt');
  await tap(page, 'Move');
  await page.getByRole('dialog').getByRole('link', { name: 'Documents' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Open' }).click();
  await tap(page, 'Move here');
  await tap(page, 'Move anyway');
  await expect.poll(() => namesIn(admin, '/Open')).toEqual(['List (2).txt']);

  await tap(page, 'More for List.txt');
  await tap(page, 'Version history');
  await openRow(page, 'Version 1');
  await expect(seen(page, 'first draft')).toBeVisible();
  await tap(page, 'Restore this version');
  await tap(page, 'Publish');
  await openRow(page, 'List.txt');
  await expect(seen(page, 'Version 3')).toBeVisible();
  await expect(seen(page, 'first draft')).toBeVisible();

  await tap(page, 'More');
  await tap(page, 'Delete');
  await page.getByRole('dialog', { name: 'Delete List.txt?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(seen(page, 'No documents')).toBeVisible();
  await tap(page, 'Documents', 'link');
  await tap(page, 'More for this folder');
  await tap(page, 'Bin');
  await openRow(page, 'List.txt');
  await tap(page, 'Restore');
  await expect(seen(page, 'The bin is empty')).toBeVisible();
  expect(await namesIn(admin, '/Pay')).toEqual(['List.txt']);
});

test('the emergency plan opens where it was never opened, and is gone for the next person on the phone', async ({
  company,
  phone,
}) => {
  const { admin, anna, luca } = await company('Anna', 'Luca');
  const care = await addGroup(admin, 'Care', anna);
  const plan = await addDocument(admin, '/Safety/Emergency.txt', 'Call 118', { targetGroupIds: [care.id] });
  await changeDocument(admin, plan, { alwaysOnDevice: true });

  const page = await phone(anna, '/settings', { serviceWorkers: 'allow' });
  await expect(seen(page, '1 KB · 1 document')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  page.network.set('swallow');
  await page.goto('/documents');
  await openRow(page, 'Safety');
  await openRow(page, 'Emergency.txt');
  await expect(seen(page, 'Call 118')).toBeVisible();

  page.network.set('cut');
  page.network.set('open');
  await page.goto('/');
  await tap(page, 'Open menu');
  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInOnScreen(page, luca.login);
  await expect(seen(page, 'Always to hand')).toBeVisible();
  await page.goto(`/documents/${plan.id}`);
  await expect(seen(page, 'Not available')).toBeVisible();
  await page.goto('/settings');
  await expect(seen(page, '0 KB · 0 documents')).toBeVisible();
});

test('a link in a chat opens for those with access, and tells the others nothing', async ({ company, phone }) => {
  const { admin, anna, luca } = await company('Anna', 'Luca');
  const rota = await addDocument(admin, '/Ward rota.txt', 'Early shift', {
    targetGroupIds: [(await addGroup(admin, 'Care', anna)).id],
  });
  const chat = await anna.call(chatRoutes.create, { body: { memberIds: [luca.id] } });

  const sender = await phone(anna, '/documents');
  await tap(sender, 'More for Ward rota.txt');
  await tap(sender, 'Send in a chat');
  await tap(sender, 'Another colleague');
  await tap(sender, /Luca/);
  await expect(seen(sender, 'Shared with Luca')).toBeVisible();
  await sender.goto(`/chat/${chat.id}`);
  await seen(sender, 'Ward rota.txt').click();
  await expect(seen(sender, 'Early shift')).toBeVisible();
  await expect(sender.getByRole('button', { name: 'Translate' })).toBeVisible();

  const outsider = await phone(luca, `/chat/${chat.id}`);
  // Each test phone reaches the server under an address of its own, and the link must name this one's.
  const socket = await anna.connect();
  const text = `${outsider.network.url}/documents/${rota.id}`;
  await socket.emitWithAck('message:send', { chatId: chat.id, clientId: randomUUID(), kind: 'text', text });
  socket.close();
  await expect(seen(outsider, 'Not available')).toBeVisible();
  expect(await outsider.content()).not.toContain('Ward rota');
});
