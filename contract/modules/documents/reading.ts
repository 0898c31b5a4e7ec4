import { z } from 'zod';
import { flagSchema, idSchema, pageQuerySchema, pageSchema, timeSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { daySchema } from './documents';

export const groupsInReport = 20;

const tally = { total: z.number(), confirmed: z.number() };

const reportSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  mimeType: z.string(),
  version: z.number(),
  dueOn: daySchema.nullable(),
  /** After `open`, the report lists those who confirmed and nobody is missing. */
  state: z.enum(['open', 'ended', 'deleted']),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

const reportSchema = reportSummarySchema.extend({
  ...tally,
  groups: z.array(z.object({ id: idSchema, name: z.string(), ...tally })),
});
export type ReadingReport = z.infer<typeof reportSchema>;

const readerSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  department: z.string(),
  photoKey: idSchema.nullable(),
  hasLeft: z.boolean(),
  /** Whether their latest confirmation is of a version that still counts. */
  hasConfirmed: z.boolean(),
  confirmedVersion: z.number().nullable(),
  confirmedAt: timeSchema.nullable(),
});
export type Reader = z.infer<typeof readerSchema>;

export const readingRoutes = defineRoutes('documents', {
  list: {
    method: 'GET',
    path: '/reading-reports',
    summary: 'The documents that are or were required reading, among those that the person edits',
    access: 'person-or-admin',
    query: pageQuerySchema,
    response: pageSchema(reportSummarySchema),
  },
  get: {
    method: 'GET',
    path: '/reading-reports/:id',
    summary: `How many have confirmed a document, also in the ${groupsInReport} groups furthest behind, or in \`allGroups\``,
    access: 'person-or-admin',
    query: z.object({ allGroups: flagSchema }),
    response: reportSchema,
  },
  readers: {
    method: 'GET',
    path: '/reading-reports/:id/readers',
    summary: 'Who has confirmed and who has not, by name',
    access: 'person-or-admin',
    query: pageQuerySchema.extend({
      status: z.enum(['confirmed', 'missing']).optional(),
      groupId: idSchema.optional(),
    }),
    response: pageSchema(readerSchema),
  },
  remind: {
    method: 'POST',
    path: '/reading-reports/:id/reminders',
    summary: 'Notify those who have not confirmed',
    access: 'person-or-admin',
    response: z.object({ reminded: z.number() }),
  },
  export: {
    method: 'GET',
    path: '/reading-reports/:id/csv',
    summary: 'Every confirmation of every version, and who is missing, for Excel',
    access: 'person-or-admin',
    download: true,
  },
});
