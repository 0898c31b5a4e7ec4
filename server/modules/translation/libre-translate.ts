import { z } from 'zod';
import type { Engine } from './engine';

const timeoutMs = 60_000;

/** The company's own LibreTranslate. */
export function createLibreTranslate(url: string, apiKey: string | undefined): Engine {
  async function ask<Schema extends z.ZodType>(path: string, schema: Schema, body?: object): Promise<z.output<Schema>> {
    const response = await fetch(`${url.replace(/\/$/, '')}${path}`, {
      ...(body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
      // Text must go to the named server and to no other.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`LibreTranslate answered ${response.status}`);
    // A parser's error would quote the answer, and so put content into the log.
    return schema.parse(await response.json().catch(() => undefined));
  }

  return {
    name: `libretranslate ${new URL(url).host}`,
    isInstalled: () => true,
    languages: async () => (await ask('/languages', z.array(z.object({ code: z.string() })))).map(({ code }) => code),
    async translate({ text, targetLang }) {
      const body = { q: text, source: 'auto', target: targetLang, format: 'text', api_key: apiKey };
      return (await ask('/translate', z.object({ translatedText: z.string().min(1) }), body)).translatedText;
    },
  };
}
