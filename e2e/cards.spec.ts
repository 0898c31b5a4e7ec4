import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { userAdminRoutes } from '@contract/core/people';
import { cardAdminRoutes, cardRoutes, letterRoutes } from '@contract/modules/cards/routes';
import { cardFor, cardsOf, sendCard } from '@test/cards';
import { expect, fill, seen, tap, test } from './fixtures';

const team = ['Anna Keller', 'Luca Bernasconi', 'Marc Dubois'];
const cardSaying = (page, text) => page.getByRole('img', { name: text });
const inDialog = (page) => page.getByRole('dialog').last();

async function pickPerson(page, field, name) {
  await tap(page, new RegExp(`^${field}:`));
  await tap(inDialog(page), new RegExp(name), 'checkbox');
  await tap(inDialog(page), 'Done');
}

async function writeNote(page, label, text, button) {
  await fill(page, label, text);
  await tap(inDialog(page), button);
}

test('a card arrives live, opens from its envelope, is thanked for and can be kept', async ({ company, phone }) => {
  const { anna, luca } = await company(...team);
  const annas = await phone(anna);
  const lucas = await phone(luca, '/cards', { reducedMotion: 'no-preference', language: 'de' });
  await expect(seen(lucas, 'Noch keine Karten')).toBeVisible();

  await tap(annas, /^New card/);
  await tap(annas, /Luca Bernasconi/);
  await tap(annas, 'Well done: Summit', 'radio');
  await fill(annas, 'Message', '👨‍👩‍👧'.repeat(301));
  await expect(seen(annas, '301 of 300 characters')).toBeVisible();
  await fill(annas, 'Message', 'Grazie <b>& bravo</b> 👍🏽');
  await expect(cardSaying(annas, /Well done!\sGrazie <b>& bravo<\/b> 👍🏽/)).toBeVisible();
  await annas.getByRole('button', { name: 'Send card' }).first().dblclick();
  await expect(seen(annas, 'Your card is on its way')).toBeVisible();
  await expect(lucas.getByRole('tab', { name: /Erhalten\s*1/ })).toBeVisible();
  await annas.goto('/cards?tab=sent');
  await expect(seen(annas, 'Delivered')).toBeVisible();

  await tap(lucas, /^Von Anna Keller, Neu/);
  await expect(lucas.getByTestId('envelope-flap')).toBeAttached();
  await expect(lucas.getByTestId('envelope-flap')).not.toBeAttached();
  await expect(cardSaying(lucas, /Spitzenleistung!\sGrazie/)).toBeVisible();
  await tap(annas, /^For Luca Bernasconi, Opened/);
  await tap(lucas, 'Danke sagen');
  await expect(seen(annas, 'Says thanks')).toBeVisible();
  await tap(lucas, /Du hast dich bedankt/);
  await writeNote(lucas, 'Deine Antwort', 'Gern geschehen', 'Senden');
  await expect(seen(annas, 'Gern geschehen')).toBeVisible();

  const download = lucas.waitForEvent('download');
  await tap(lucas, 'Als Bild speichern oder teilen');
  const image = sharp(readFileSync(await (await download).path()));
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 1200, height: 1680 });
  expect((await image.stats()).entropy).toBeGreaterThan(4);
  expect(await cardsOf(luca)).toHaveLength(1);
});

test('a group card is signed in secret, delivered at its time and printed whole', async ({ company, phone }) => {
  const { anna, luca, marc } = await company(...team);
  const annas = await phone(anna, '/cards/new');
  const lucas = await phone(luca, '/cards');
  const marcs = await phone(marc, '/cards');

  await pickPerson(annas, 'To', 'Luca');
  await tap(annas, 'Birthday: Cake', 'radio');
  await tap(annas, 'Today we celebrate you.');
  await tap(annas, /Let colleagues sign/, 'switch');
  await pickPerson(annas, 'Invite to sign', 'Marc');
  await annas.getByRole('button', { name: 'Schedule card' }).last().click();
  await tap(annas, /^For Luca Bernasconi(?!, Waiting)/);
  await expect(seen(annas, 'Not signed yet: Marc Dubois')).toBeVisible();

  await tap(marcs, /For Luca Bernasconi\s*Sign by/);
  await tap(marcs, 'Sign the card');
  await writeNote(marcs, 'Your note (optional)', 'Joyeux anniversaire <3', 'Sign');
  await expect(seen(annas, '1 of 1 signed')).toBeVisible();

  await tap(annas, 'Edit card');
  await fill(annas, 'Message', 'From your ward');
  await annas.getByRole('button', { name: 'Save' }).last().click();
  await expect(cardSaying(marcs, /From your ward/)).toBeVisible();
  await expect(seen(lucas, 'No cards yet')).toBeVisible();

  // The form counts in minutes, so the time is brought forward through the API.
  const [{ id }] = (await anna.call(letterRoutes.list)).items;
  const soon = new Date(Date.now() + 1500).toISOString();
  await anna.call(letterRoutes.update, { params: { id }, body: cardFor([luca], { design: 'cake', deliverAt: soon }) });
  await tap(lucas, /^From Anna Keller and 1 other, New/);
  await expect(seen(lucas, 'Joyeux anniversaire <3')).toBeVisible();
  await expect(lucas.getByTestId('envelope-flap')).not.toBeAttached();

  await tap(lucas, 'Print or save as PDF');
  const sheet = lucas.frameLocator('#print-frame').locator('body');
  await expect(sheet).toContainText(/Happy birthday.*Merci vielmal.*Joyeux anniversaire <3\s*Marc Dubois/s);
});

test('the wall shows a card only while both sides agree', async ({ company, phone }) => {
  const { anna, luca, marc } = await company(...team);
  const { id } = await sendCard(anna, [luca]);
  const annas = await phone(anna, `/cards/sent/${id}`);
  const lucas = await phone(luca, `/cards/${id}`);
  const marcs = await phone(marc, '/cards?tab=wall');
  const emptyWall = seen(marcs, 'Nothing on the wall yet');

  await tap(annas, /Offer for the wall/, 'switch');
  await expect(lucas.getByRole('switch', { name: /Show on the wall/ })).not.toBeChecked();
  await expect(emptyWall).toBeVisible();
  await tap(lucas, /Show on the wall/, 'switch');
  await tap(marcs, 'Applaud');
  await expect(marcs.getByRole('button', { name: 'Applauded · 1' })).toBeVisible();
  await tap(lucas, /Show on the wall/, 'switch');
  await expect(emptyWall).toBeVisible();

  await tap(lucas, /Show on the wall/, 'switch');
  await annas.goto('/');
  await tap(annas, 'For Luca Bernasconi, From Anna Keller');
  await expect(cardSaying(marcs, /Merci vielmal/)).toBeVisible();
  await tap(annas, 'More');
  await tap(annas, 'Take off the wall');
  await expect(emptyWall).toBeVisible();
  await expect(lucas.getByRole('switch')).toHaveCount(0);
});

test('offline, cards open and wait; a refused one can be written anew', async ({ company, phone }) => {
  const { admin, anna, luca, marc } = await company(...team);
  await sendCard(luca, [anna], { message: 'For the cellar' });
  const annas = await phone(anna, '/cards');
  await expect(seen(annas, 'From Luca Bernasconi')).toBeVisible();
  await tap(annas, 'New card');
  await pickPerson(annas, 'To', 'Luca');
  annas.network.set('cut');
  await expect(seen(annas, 'You are offline')).toBeVisible();

  const send = () => annas.getByRole('button', { name: 'Send card' }).first().click();
  await send();
  await tap(annas, 'New card');
  await pickPerson(annas, 'To', 'Marc');
  await fill(annas, 'Message', 'Too late');
  await send();
  await expect(seen(annas, 'Waiting to send')).toHaveCount(2);
  await tap(annas, /Received/, 'tab');
  await tap(annas, /^From Luca Bernasconi, New/);
  await expect(cardSaying(annas, /For the cellar/)).toBeVisible();
  await tap(annas, 'Back');
  await tap(annas, /Sent/, 'tab');

  await admin.call(userAdminRoutes.deactivate, { params: { id: marc.id } });
  annas.network.set('open');
  await tap(annas, /Not sent/);
  await expect(seen(annas, /Marc Dubois cannot be reached/)).toBeVisible();
  expect(await cardsOf(luca)).toMatchObject([{ message: 'Thank you for your help. It meant a lot to me.' }]);
  await expect.poll(async () => (await cardsOf(luca, 'sent'))[0].readAt).not.toBeNull();

  await tap(annas, 'Edit');
  await pickPerson(annas, 'To', 'Luca');
  await send();
  await expect(seen(annas, 'Delivered')).toHaveCount(2);
  await expect(seen(annas, 'Not sent')).toHaveCount(0);
  expect((await cardsOf(luca))[0].message).toBe('Too late');
});

test('an admin adds a design and a value, and handles a report', async ({ company, phone }) => {
  const { admin, anna, luca } = await company('Anna Keller', 'Luca Bernasconi');
  const admins = await phone(admin, '/admin/cards');
  await tap(admins, 'Designs');
  await tap(admins, /Bouquet/, 'switch');
  await tap(admins, 'Add a design');
  const chooser = admins.waitForEvent('filechooser');
  await tap(admins, 'Choose from library');
  const buffer = await sharp({ create: { width: 500, height: 700, channels: 3, background: '#ff0000' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'house.png', mimeType: 'image/png', buffer });
  await tap(admins, 'Light text', 'tab');
  await fill(admins, 'Name', 'Our house');
  await tap(admins, 'Save');
  await expect(admins.getByRole('switch', { name: /Our house/ })).toBeChecked();
  await tap(admins, 'Back');
  await tap(admins, 'Company values');
  await fill(admins, 'New value', 'Kindness');
  await tap(admins, 'Add');
  await expect(admins.getByRole('button', { name: 'Remove Kindness' })).toBeVisible();
  await tap(admins, 'Back');

  const { items } = await anna.call(cardRoutes.designs);
  expect(items.map(({ id }) => id)).not.toContain('bouquet');
  const { id } = await sendCard(anna, [luca], { design: items[0].id, value: 'Kindness' });
  const lucas = await phone(luca, `/cards/${id}`);
  const download = lucas.waitForEvent('download');
  await tap(lucas, 'Save or share as image');
  const [red, green] = await sharp(readFileSync(await (await download).path()))
    .raw()
    .toBuffer();
  expect(red - green).toBeGreaterThan(240);

  await tap(lucas, 'More');
  await tap(lucas, 'Report card');
  await writeNote(lucas, 'Reason (optional)', 'Sarcastic', 'Report');
  await tap(admins, /^Reported cards/);
  await expect(seen(admins, 'Sarcastic')).toBeVisible();
  await tap(admins, 'Remove card');
  await tap(inDialog(admins), 'Remove');
  await expect(seen(lucas, 'Not found')).toBeVisible();
  expect((await admin.call(cardAdminRoutes.reports)).items).toEqual([]);

  await admins.goto('/admin/cards');
  await tap(admins, 'By value', 'tab');
  await expect(seen(admins, 'Kindness')).toBeVisible();
});
