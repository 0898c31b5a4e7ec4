import { isDeepStrictEqual } from 'node:util';
import type { FieldChange } from '@contract/core/history';

type Fields = Record<string, FieldChange['after'] | undefined>;

/** `{options: {voice: true}}` becomes `{'options.voice': true}`. */
export function fieldsOf(record: object, prefix = ''): Fields {
  const fields: Fields = {};
  for (const [key, value] of Object.entries(record)) {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) fields[prefix + key] = value;
    else Object.assign(fields, fieldsOf(value, `${prefix}${key}.`));
  }
  return fields;
}

/** Lists of ids are sets, but for the drawer's `order`. */
export function isSameValue(field: string, ...values: [Fields[string], Fields[string]]): boolean {
  const [a, b] = values.map((value) => (Array.isArray(value) && field !== 'order' ? new Set(value) : (value ?? null)));
  return isDeepStrictEqual(a, b);
}

/** For the `changes` in an action's details, which the history shows one by one. */
export function changesBetween(before: object, after: object): FieldChange[] {
  const [old, fresh] = [fieldsOf(before), fieldsOf(after)];
  return Object.keys({ ...old, ...fresh })
    .filter((field) => !isSameValue(field, old[field], fresh[field]))
    .map((field) => ({ field, before: old[field] ?? null, after: fresh[field] ?? null }));
}
