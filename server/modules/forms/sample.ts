import type { z } from 'zod';
import { templateDraftSchema, type Template } from '@contract/modules/forms/schemas';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import type { SampleCompany } from '@server/core/part';
import { days, timestamp } from '@server/platform/clock';
import { decide, submit } from './submissions.service';
import { createTemplate } from './templates.service';

export async function addSample(ctx: Context, { people }: SampleCompany): Promise<void> {
  const { admin, anna, luca, marc } = people;
  const dateIn = (count: number) => timestamp(ctx.clock, days(count)).slice(0, 10);
  const build = (title: string, fields: z.input<typeof templateDraftSchema>['fields']) =>
    createTemplate(ctx, admin, templateDraftSchema.parse({ title, fields, approverIds: [marc.id, admin.id] }));
  const fillIn = (person: Caller, { id, fields }: Template, ...values: unknown[]) =>
    submit(ctx, person, {
      templateId: id,
      values: Object.fromEntries(fields.map((field, index) => [field.id, values[index]])),
    });

  const expenses = await build('Expenses', [
    { type: 'text', label: 'Purpose', required: true },
    { type: 'amount', label: 'Amount', required: true },
    { type: 'date', label: 'Date', required: true },
    { type: 'photo', label: 'Receipt' },
  ]);
  const vacation = await build('Vacation request', [
    { type: 'dateRange', label: 'Period', required: true },
    { type: 'number', label: 'Working days', required: true },
    { type: 'text', label: 'Remarks' },
  ]);
  await build('Accident report', [
    { type: 'date', label: 'Date', required: true },
    {
      type: 'choice',
      label: 'Where did it happen?',
      options: ['At work', 'On the way to or from work'],
      required: true,
    },
    { type: 'text', label: 'What happened?', required: true },
    { type: 'photo', label: 'Photos' },
  ]);

  const ticket = await fillIn(anna, expenses, 'Train to the wound care course in Bern', '54.80', dateIn(-6));
  await decide(ctx, marc, ticket.id, { status: 'approved', comment: 'It comes with your next salary.' });
  await fillIn(anna, vacation, { start: dateIn(40), end: dateIn(46) }, 5, 'Fatlinda takes my Sunday shift.');
  await fillIn(luca, expenses, 'Snow chains for the van', '129.–', dateIn(-1));
}
