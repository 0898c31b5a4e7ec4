import { z } from 'zod';
import { idListSchema } from '@contract/kit/fields';
import { because } from '@contract/kit/validation';
import { formLimits } from './limits';
import { readAmount, readDecimal } from './numbers';
import { refuseForm } from './refusals';
import type { Field, FieldValue, Submission } from './schemas';

const { attachments, largestNumber, textLength } = formLimits;

const typedNumber = z.union([z.string().max(40), z.number()]).transform(String);

const numberSchema = typedNumber
  .refine(readDecimal, because(refuseForm('not-a-number')))
  .transform((typed) => Number(readDecimal(typed)))
  .pipe(z.number().min(-largestNumber).max(largestNumber));

const amountSchema = typedNumber
  .refine(readAmount, because(refuseForm('not-an-amount')))
  .transform((typed) => readAmount(typed)!)
  .refine((decimal) => Number(decimal) > 0, because(refuseForm('amount-not-positive')))
  .refine((decimal) => !/\.\d{3}/.test(decimal), because(refuseForm('amount-too-precise')))
  .transform(Number)
  .pipe(z.number().max(largestNumber))
  .transform((francs) => ({ rappen: Math.round(francs * 100) }));

const dateSchema = z.iso.date().regex(/^[12]/);

const rangeSchema = z
  .object({ start: z.string(), end: z.string() })
  .refine(
    (range) => Object.values(range).every((date) => dateSchema.safeParse(date).success),
    because(refuseForm('range-incomplete')),
  )
  .refine(({ start, end }) => end >= start, because(refuseForm('range-reversed')));

function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  return value == null || (typeof value === 'object' && Object.values(value).every(isBlank));
}

function valueSchemaOf({ type, options, required }: Field) {
  const filled: z.ZodType<FieldValue> = {
    text: z.string().trim().max(textLength),
    number: numberSchema,
    amount: amountSchema,
    date: dateSchema,
    dateRange: rangeSchema,
    choice: z.enum(options),
    photo: idListSchema(attachments),
  }[type];
  return z
    .unknown()
    .optional()
    .transform((value): unknown => (isBlank(value) ? undefined : value))
    .pipe(required ? filled : filled.optional());
}

export const photoKeysOf = (fields: Field[], values: Record<string, unknown>): string[] =>
  fields.flatMap(({ id, type }) => (type === 'photo' ? ((values[id] as string[] | undefined) ?? []) : []));

/** From what was typed, by field id, to what is stored. */
export const valuesSchemaOf = (fields: Field[]) =>
  z
    .object(Object.fromEntries(fields.map((field) => [field.id, valueSchemaOf(field)])))
    .transform(
      (values) =>
        Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as Submission['values'],
    )
    .refine(
      (values) => photoKeysOf(fields, values).length <= attachments,
      because(refuseForm('too-many-attachments', { max: attachments }), [
        fields.find(({ type }) => type === 'photo')?.id ?? '',
      ]),
    );
