import { z } from 'zod';
import { idSchema, languageSchema, pageSchema } from '@contract/kit/fields';
import { defineRefusals } from '@contract/kit/refusal';
import { defineRoutes } from '@contract/kit/route';

export const translationLimits = {
  textLength: 25_000,
  waitingTexts: 30,
  waitingTextsPerPerson: 5,
  cacheDays: 7,
} as const;

export const refuseTranslation = defineRefusals({ 'translation-unavailable': [503, 'Translation unavailable'] });

export const translationRoutes = defineRoutes('translation', {
  translate: {
    method: 'POST',
    path: '/translate',
    summary: 'Translate on this server. When the text’s language is unclear, that of `authorId` is assumed',
    access: 'person',
    slow: true,
    body: z.object({
      text: z.string().min(1).max(translationLimits.textLength),
      targetLang: languageSchema,
      authorId: idSchema.optional(),
    }),
    response: z.object({ text: z.string() }),
  },
  languages: {
    method: 'GET',
    path: '/translate/languages',
    summary: 'The engine’s languages, each named in itself and in English',
    access: 'person',
    response: pageSchema(z.object({ code: z.string(), name: z.string(), englishName: z.string() })),
  },
});
