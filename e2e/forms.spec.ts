import sharp from 'sharp';
import { submissionRoutes, templateRoutes } from '@contract/modules/forms/routes';
import { expect, fill, loseNextAnswer, seen, tap, test } from './fixtures';

test('acceptance checks 8 and 9: an expense is validated, submitted once and rejected with a comment', async ({
  company,
  phone,
}) => {
  const { admin, anna, marc } = await company('Anna Keller', { displayName: 'Marc Dubois', isApprover: true });
  const desk = await phone(admin, '/admin/forms');
  await tap(desk, 'New form');
  await tap(desk, /Expenses/);
  await tap(desk, /Marc Dubois/, 'checkbox');
  await tap(desk, 'Save');
  await expect(seen(desk, 'Purpose · Amount')).toBeVisible();

  const page = await phone(anna, '/forms');
  await tap(page, /Expenses/);
  await fill(page, 'Purpose', 'Taxi');
  await fill(page, 'Amount (CHF)', '0');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-05');
  await tap(page, 'Add a photo');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, /Choose from library/);
  const buffer = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await tap(page, 'Submit');
  await expect(seen(page, 'The amount must be above 0')).toBeVisible();

  await fill(page, 'Amount (CHF)', '45.50');
  page.network.set('cut');
  await tap(page, 'Submit');
  await expect(page.getByRole('alert').filter({ hasText: 'You are offline' })).toBeVisible();
  page.network.set('open');
  await expect(page.getByRole('status').filter({ hasText: 'You are offline', visible: true })).toBeHidden();
  await page.getByRole('button', { name: 'Submit' }).dblclick();
  await expect(seen(page, 'CHF 45.50')).toBeVisible();
  await expect(seen(page, 'Submitted', { exact: true })).toBeVisible();
  expect((await anna.call(submissionRoutes.list)).items).toMatchObject([
    { status: 'submitted', attachmentKeys: [expect.any(String)] },
  ]);

  const approver = await phone(marc);
  await tap(approver, /Waiting for your decision/);
  await tap(approver, /Anna Keller: Expenses/);
  await fill(approver, 'Comment (optional)', 'Please take the tram');
  await tap(approver, 'Reject');
  await expect(seen(approver, 'Nothing to decide')).toBeVisible();
  await expect(seen(page, 'Rejected', { exact: true })).toBeVisible();
  await expect(seen(page, 'Please take the tram')).toBeVisible();

  await tap(approver, 'Decided', 'tab');
  await tap(approver, /Anna Keller: Expenses/);
  await expect(seen(approver, 'Please take the tram')).toBeVisible();
  await expect(approver.getByRole('button', { name: 'Approve', exact: true })).toBeHidden();
});

test('a correction after a lost answer is not passed off as sent', async ({ company, phone }) => {
  const { admin, anna, marc } = await company('Anna Keller', { displayName: 'Marc Dubois', isApprover: true });
  const fields = [{ type: 'amount', label: 'Amount', required: true, options: [] }];
  const { id } = await admin.call(templateRoutes.create, {
    body: { title: 'Expenses', fields, approverIds: [marc.id] },
  });
  const page = await phone(anna, `/forms/${id}`);
  await loseNextAnswer(page, submissionRoutes.submit);
  await fill(page, 'Amount (CHF)', '45');
  await tap(page, 'Submit');
  await expect(page.getByRole('alert')).toContainText('You are offline');
  await fill(page, 'Amount (CHF)', '54');
  await tap(page, 'Submit');
  await expect(seen(page, 'CHF 45.00')).toBeVisible();
  await expect(seen(page, /Your earlier try had already arrived/)).toBeVisible();
});
