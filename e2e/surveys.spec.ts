import { surveyAdminRoutes, surveyRoutes } from '@contract/modules/surveys/routes';
import { expect, fill, seen, tap, test } from './fixtures';

test('acceptance check 7: an anonymous survey is answered once, and stored without a person', async ({
  company,
  phone,
}) => {
  const { admin, anna, luca } = await company('Anna Keller', 'Luca');
  const desk = await phone(admin, '/admin/surveys');
  await tap(desk, 'New survey');
  await fill(desk, 'Title', 'Pulse');
  await fill(desk, 'Question 1', 'Can you take your breaks?');
  await tap(desk, 'Publish');
  await expect(seen(desk, 'Write at least two different options')).toBeVisible();
  await fill(desk, 'Options', 'Yes\n\nNo\n');
  await tap(desk, 'Add a question');
  await fill(desk, 'Question 2', 'Anything else?');
  await desk.getByRole('button', { name: 'Type: Single choice' }).last().click();
  await tap(desk, 'Free text', 'radio');
  await tap(desk, 'Publish');
  await expect(seen(desk, '0 responses')).toBeVisible();

  const page = await phone(anna);
  await tap(page, /Waiting for your answer/);
  await tap(page, /Pulse/);
  await expect(seen(page, 'Anonymous', { exact: true })).toBeVisible();
  await fill(page, 'Anything else?', 'More coffee');
  await tap(page, 'Submit');
  await expect(seen(page, 'Required')).toBeVisible();
  await tap(page, 'No', 'radio');
  await tap(page, 'Submit');
  await tap(page, /Pulse.*Answered/);
  await expect(seen(page, 'Already answered')).toBeVisible();

  const [{ id, questions }] = (await luca.call(surveyRoutes.list)).items;
  for (const person of [admin, luca])
    await person.call(surveyRoutes.respond, {
      params: { id },
      body: { answers: [{ questionId: questions[0].id, value: 'Yes' }] },
    });
  await tap(desk, /Pulse/);
  await tap(desk, 'Close now');
  await tap(desk.getByRole('dialog'), 'Close now');
  await expect(page.getByRole('progressbar', { name: 'Yes' })).toHaveAttribute('aria-valuenow', '67');
  await tap(desk, 'Read the answers');
  await expect(seen(desk, 'More coffee')).toBeVisible();
  const texts = await admin.call(surveyAdminRoutes.texts, { params: { id, questionId: questions[1].id } });
  expect(texts.items).toEqual([{ position: 1, text: 'More coffee', userId: null }]);
});
