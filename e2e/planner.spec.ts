import { bookingRoutes } from '@contract/modules/planner/routes';
import { expect, fill, seen, tap, test } from './fixtures';

async function bookRoom(page, title, time) {
  await tap(page, 'New booking');
  await fill(page, 'Title', title);
  await page.getByLabel('Start date').fill('2090-01-10');
  await page.getByLabel('Start time').fill(time);
  await tap(page, 'Resources: None');
  await tap(page, /Room 1/, 'checkbox');
}

test('acceptance check 10: a clash shows its message and saves nothing', async ({ company, phone }) => {
  const { admin, anna } = await company('Anna Keller');
  const desk = await phone(admin, '/admin/resources');
  await tap(desk, 'New resource');
  await fill(desk, 'Name', 'Room 1');
  await tap(desk, 'Save');
  await expect(seen(desk, 'Room 1')).toBeVisible();
  await desk.goto('/planner');
  await bookRoom(desk, 'Interview', '10:00');
  await tap(desk, 'Done');
  await tap(desk, 'Book');
  await expect(seen(desk, '10 Jan 2090, 10:00–11:00')).toBeVisible();

  // Her phone is abroad, and still shows the company's times.
  const page = await phone(anna, '/planner', { timezoneId: 'America/New_York' });
  await bookRoom(page, 'Handover', '10:30');
  await expect(seen(page, 'Busy 10:00–11:00')).toBeVisible();
  await tap(page, 'Done');
  await tap(page, 'Book');
  await expect(seen(page, 'Resource already booked 10:00–11:00')).toBeVisible();
  expect((await anna.call(bookingRoutes.list)).items).toEqual([]);

  await page.getByLabel('Start time').fill('11:00');
  await tap(page, 'Invitees: Nobody');
  await page.getByRole('checkbox').click();
  await tap(page, 'Done');
  await tap(page, 'Book');
  await tap(desk, 'Back');
  await tap(desk, /Invitations/);
  await tap(desk, /Handover.*Room 1/);
  await tap(desk, 'Accept');
  await expect(seen(page, 'Accepted', { exact: true })).toBeVisible();
  await tap(page, 'Call off booking');
  await tap(page.getByRole('dialog'), 'Call off booking');
  await expect(seen(page, 'Booking called off')).toBeVisible();
  expect((await admin.call(bookingRoutes.list)).items).toMatchObject([{ title: 'Interview' }]);
});
