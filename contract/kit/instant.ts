import { timeSchema } from './fields';

/** A time that someone chose, in UTC from here on, so that two of them compare as text. */
export const instantSchema = timeSchema
  .refine((time) => time.startsWith('2'))
  .transform((time) => new Date(time).toISOString());
