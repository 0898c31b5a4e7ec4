import { z } from 'zod';
import { idSchema, pageQuerySchema, pageSchema } from '@contract/kit/fields';
import { promptLimits } from '@contract/kit/prompts';
import { defineRoutes } from '@contract/kit/route';
import { answerSchema, surveyDraftSchema, surveySchema } from './schemas';

const listQuerySchema = pageQuerySchema.extend({ state: z.enum(['open', 'closed']).default('open') });
export type SurveyListQuery = z.infer<typeof listQuerySchema>;

const tallySchema = z.object({
  questionId: idSchema,
  /** How many people answered this question. */
  answered: z.number(),
  /** For each option or step of the scale. */
  counts: z.array(z.number()),
});
export type Tally = z.infer<typeof tallySchema>;

const textAnswerSchema = z.object({ position: z.number(), text: z.string(), userId: idSchema.nullable() });
export type TextAnswer = z.infer<typeof textAnswerSchema>;

export const surveyRoutes = defineRoutes('surveys', {
  list: {
    method: 'GET',
    path: '/surveys',
    summary: 'The person’s open surveys, the next to close first, or the closed ones, the latest first',
    access: 'person',
    query: listQuerySchema,
    response: pageSchema(surveySchema),
  },
  get: { method: 'GET', path: '/surveys/:id', summary: 'One survey', access: 'person', response: surveySchema },
  respond: {
    method: 'POST',
    path: '/surveys/:id/responses',
    summary: 'Answer a survey, once',
    access: 'person',
    body: z.object({ answers: z.array(answerSchema).max(promptLimits.count) }),
  },
  results: {
    method: 'GET',
    path: '/surveys/:id/results',
    summary: 'The counts for each question, once closed and from 3 responses',
    access: 'person-or-admin',
    response: z.object({ tallies: z.array(tallySchema) }),
  },
});

export const surveyAdminRoutes = defineRoutes('surveys', {
  list: {
    method: 'GET',
    path: '/admin/surveys',
    summary: 'The company’s open or closed surveys',
    access: 'admin',
    query: listQuerySchema,
    response: pageSchema(surveySchema),
  },
  get: {
    method: 'GET',
    path: '/admin/surveys/:id',
    summary: 'Any one survey',
    access: 'admin',
    response: surveySchema,
  },
  create: {
    method: 'POST',
    path: '/admin/surveys',
    summary: 'Open a survey; the same `clientId` again returns the first one',
    access: 'admin',
    body: surveyDraftSchema.extend({ clientId: idSchema.optional() }),
    response: surveySchema,
  },
  update: {
    method: 'PUT',
    path: '/admin/surveys/:id',
    summary: 'Change an open survey; questions and anonymity are fixed once someone has answered',
    access: 'admin',
    body: surveyDraftSchema,
    response: surveySchema,
  },
  close: { method: 'POST', path: '/admin/surveys/:id/close', summary: 'Close a survey now, for good', access: 'admin' },
  remove: {
    method: 'DELETE',
    path: '/admin/surveys/:id',
    summary: 'Delete a survey with its responses',
    access: 'admin',
  },
  texts: {
    method: 'GET',
    path: '/admin/surveys/:id/questions/:questionId/texts',
    summary: 'The free-text answers to a question, alphabetically; `userId` is null in an anonymous survey',
    access: 'admin',
    query: pageQuerySchema,
    response: pageSchema(textAnswerSchema),
  },
});
