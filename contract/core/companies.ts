import { z } from 'zod';
import { idSchema, languageSchema, nameSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { because } from '@contract/kit/validation';
import { moduleIdSchema } from '@contract/module-ids';
import { refuse } from './refusals';

export const companySchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  enabledModules: z.array(moduleIdSchema),
  defaultLanguage: z.string(),
  timeZone: z.string(),
  country: z.string(),
  accentColor: z.string().nullable(),
  logoKey: idSchema.nullable(),
});
export type Company = z.infer<typeof companySchema>;

export const accentColorSchema = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite((typed) => typed.replace(/^#?/, '#'))
  .refine((color) => /^#[0-9A-F]{6}$/.test(color), because(refuse('invalid-color')));

export const companyChangesSchema = z
  .object({
    name: nameSchema,
    defaultLanguage: languageSchema,
    timeZone: z.string().trim().max(64),
    /** Numbers without a country code are read as this country's. */
    country: z.string().trim().toUpperCase().length(2),
    accentColor: accentColorSchema.nullable(),
    logoKey: idSchema.nullable(),
  })
  .partial();
export type CompanyChanges = z.infer<typeof companyChangesSchema>;

const choicesSchema = z.array(z.object({ value: z.string(), label: z.string() }));

export const companyRoutes = defineRoutes(null, {
  update: {
    method: 'PATCH',
    path: '/admin/company',
    summary: 'Change the company’s settings, accent colour or logo',
    access: 'admin',
    body: companyChangesSchema,
    response: companySchema,
  },
  choices: {
    method: 'GET',
    path: '/admin/company/choices',
    summary: 'The time zones and countries to choose from',
    access: 'admin',
    query: z.object({ language: languageSchema.default('en') }),
    response: z.object({ timeZones: choicesSchema, countries: choicesSchema }),
  },
});
