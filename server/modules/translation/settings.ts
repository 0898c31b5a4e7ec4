import { join, resolve } from 'node:path';
import { z } from 'zod';
import { readSettings, serviceUrl, type Config } from '@server/platform/config';

export const modelName = 'Xenova/m2m100_418M';

const variablesSchema = z.object({
  TRANSLATION_MODEL_DIR: z.string().optional(),
  LIBRETRANSLATE_URL: serviceUrl('https://HOST').optional(),
  LIBRETRANSLATE_API_KEY: z.string().optional(),
  HF_ENDPOINT: z.url().optional(),
});

export function translationSettings({ environment, dataDir }: Config) {
  const variables = readSettings(variablesSchema, environment);
  return {
    modelFolder: resolve(variables.TRANSLATION_MODEL_DIR ?? join(dataDir, 'translation-model')),
    libreTranslateUrl: variables.LIBRETRANSLATE_URL,
    libreTranslateKey: variables.LIBRETRANSLATE_API_KEY,
    modelHub: variables.HF_ENDPOINT,
  };
}
