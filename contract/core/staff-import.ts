import { z } from 'zod';
import { defineServerEvents } from '@contract/kit/event';
import { flagSchema } from '@contract/kit/fields';
import { defineRefusals, refusalBodySchema } from '@contract/kit/refusal';
import { defineRoutes } from '@contract/kit/route';
import { fieldChangeSchema } from './history';
import { userSchema } from './people';

export const importLimits = {
  rows: 20_000,
  groups: 1_000,
  unpackedMegabytes: 200,
  cells: 50_000_000,
  seconds: 60,
  memoryMegabytes: 640,
} as const;

export const refuseImport = defineRefusals({
  'import-no-header': [400, 'No row names a column for the username or the staff number'],
  'import-no-rows': [400, 'The file has a header, but no people below it'],
  'import-column-twice': [400, 'Two columns are named {{name}}. Remove one'],
  'import-several-sheets': [400, 'Several sheets hold a staff list ({{names}}). Keep one'],
  'import-open-quote': [400, 'A quotation mark in row {{row}} is never closed'],
  'import-unreadable': [400, 'This file cannot be read. Save it as .xlsx or CSV, without a password'],
  'import-duplicate': [400, 'The same username is also in row {{row}}'],
  'import-extra-cells': [400, 'The row has more cells than the header. Is a separator inside a cell?'],
  'import-unknown-language': [400, 'This language is not known. Write it like "de" or "German"'],
  'import-same-number': [
    400,
    'The account {{username}} has the same number, written another way. Format the column as text',
  ],
  'import-garbled': [400, 'Some letters are garbled. Save the list as .xlsx or "CSV UTF-8"'],
  'import-formula-error': [400, 'The cell holds a formula’s error in place of a value'],
  'import-too-many-rows': [413, 'The file has more than {{max}} people. Split it'],
  'import-too-many-groups': [413, 'The file names more than {{max}} groups'],
  'import-too-big': [413, 'The file holds too much once unpacked. Copy the list into a new workbook'],
  'import-interrupted': [500, 'The import stopped here. Print the letters, then import the file again'],
});

const problemSchema = refusalBodySchema.extend({
  /** As a spreadsheet numbers it. */
  row: z.number(),
  /** The header and the content of the cell at fault. */
  column: z.string().optional(),
  value: z.string().optional(),
});
export type ImportProblem = z.infer<typeof problemSchema>;

const importResultSchema = z.object({
  /** False for a dry run, and for a file with problems unless `skipProblems` is set. */
  written: z.boolean(),
  /** A dry run has no ids and no passwords yet. */
  created: z.array(
    z.object({
      row: z.number(),
      user: userSchema.partial({ id: true }),
      groups: z.array(z.string()),
      password: z.string().nullable(),
    }),
  ),
  /** The change to `groups` lists names. */
  updated: z.array(z.object({ row: z.number(), user: userSchema, changes: z.array(fieldChangeSchema) })),
  problems: z.array(problemSchema),
  unchanged: z.number(),
  newGroups: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importRoutes = defineRoutes(null, {
  run: {
    method: 'POST',
    path: '/admin/users/import',
    summary: 'Create and update accounts from a CSV or .xlsx staff list; `skipProblems` leaves bad rows out',
    access: 'admin',
    upload: true,
    slow: true,
    query: z.object({ dryRun: flagSchema, skipProblems: flagSchema }),
    response: importResultSchema,
  },
});

export const importEvents = defineServerEvents({
  progress: {
    name: 'import:progress',
    summary: 'How many rows of the admin’s running import are written',
    payload: z.object({ done: z.number(), total: z.number() }),
  },
});
