import type { Field, TemplateDraft } from '@contract/modules/forms/schemas';
import { t } from '../locales';

const field = (type: Field['type'], label: string, required = true, options: string[] = []) => ({
  type,
  label,
  required,
  options,
});

export const blankField = field('text', '');

/** What a new template can start from, in the admin's language. */
export const startingPoints = (): Record<string, Omit<TemplateDraft, 'approverIds'>> => ({
  expenses: {
    title: t('start.expenses'),
    fields: [
      field('text', t('start.purpose')),
      field('amount', t('start.amount')),
      field('date', t('type.date')),
      field('photo', t('start.receipt'), false),
    ],
  },
  accident: {
    title: t('start.accident'),
    fields: [
      field('date', t('type.date')),
      field('choice', t('start.where'), true, [t('start.atWork'), t('start.onTheWay'), t('start.inFreeTime')]),
      field('text', t('start.whatHappened')),
      field('photo', t('type.photo'), false),
    ],
  },
  vacation: {
    title: t('start.vacation'),
    fields: [
      field('dateRange', t('start.period')),
      field('number', t('start.workingDays')),
      field('text', t('start.remarks'), false),
    ],
  },
});
