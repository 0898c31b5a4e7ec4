import { formatFrancs } from '@contract/modules/forms/numbers';
import type { Field, FieldValue } from '@contract/modules/forms/schemas';
import { formatDate, formatNumber } from '@/lib/i18n/format';

/** Photos and empty fields give no text. */
export function formatValue({ type }: Field, value: FieldValue | undefined): string {
  if (value === undefined || Array.isArray(value)) return '';
  if (typeof value === 'number') return formatNumber(value, { maximumFractionDigits: 10 });
  if (typeof value === 'string') return type === 'date' ? formatDate(value) : value;
  return 'rappen' in value ? formatFrancs(value.rappen) : `${formatDate(value.start)} – ${formatDate(value.end)}`;
}

export const readAlike = (field: Field, one: FieldValue | undefined, other: FieldValue | undefined): boolean =>
  field.type === 'photo'
    ? String(one ?? '') === String(other ?? '')
    : formatValue(field, one) === formatValue(field, other);
