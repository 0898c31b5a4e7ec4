import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import type { BodyOf, ResponseOf } from '@contract/kit/route';
import { refuseTranslation, translationLimits, type translationRoutes } from '@contract/modules/translation/routes';
import type { Caller } from '@server/core/caller';
import { getCompany } from '@server/core/companies/companies.queries';
import type { Context } from '@server/core/context';
import { selectPeople } from '@server/core/people/people.queries';
import { days, timestamp } from '@server/platform/clock';
import type { Engine, TranslationRequest } from './engine';
import { createLibreTranslate } from './libre-translate';
import { createModelEngine } from './model/model-engine';
import { seal, unseal } from './sealed-text';
import { translationSettings } from './settings';

declare module '@server/platform/database/tables' {
  interface Tables {
    translations: {
      companyId: string;
      engine: string;
      sourceHash: string;
      targetLang: string;
      sealedText: Uint8Array;
      createdAt: string;
    };
  }
}

export function chooseEngine({ config }: Context): Engine {
  const { libreTranslateUrl, libreTranslateKey, modelFolder } = translationSettings(config);
  return libreTranslateUrl
    ? createLibreTranslate(libreTranslateUrl, libreTranslateKey)
    : createModelEngine(modelFolder);
}

/** One text at a time. Only so many may wait, and no one person can take all the places. */
function createQueue(ctx: Context) {
  const oneAtATime = pLimit(1);
  const waiting: string[] = [];
  return async (userId: string, request: TranslationRequest): Promise<string> => {
    const isFull =
      waiting.length >= translationLimits.waitingTexts ||
      waiting.filter((id) => id === userId).length >= translationLimits.waitingTextsPerPerson;
    if (isFull) throw new Error('Too many texts are waiting');
    waiting.push(userId);
    return oneAtATime(() => ctx.instance(chooseEngine).translate(request)).finally(() =>
      waiting.splice(waiting.indexOf(userId), 1),
    );
  };
}

const unavailable = (ctx: Context) => (err: unknown) => {
  ctx.log.warn({ err }, 'translation failed');
  throw refuseTranslation('translation-unavailable');
};

async function likelyLanguage(ctx: Context, companyId: string, authorId: string | undefined): Promise<string> {
  const author = authorId
    ? await selectPeople(ctx, companyId).select('language').where('id', '=', authorId).executeTakeFirst()
    : undefined;
  return author?.language ?? (await getCompany(ctx, companyId)).defaultLanguage;
}

export async function translate(
  ctx: Context,
  caller: Caller,
  { text, targetLang, authorId }: BodyOf<typeof translationRoutes.translate>,
): Promise<{ text: string }> {
  const { companyId } = caller;
  const key = {
    companyId,
    engine: ctx.instance(chooseEngine).name,
    sourceHash: createHash('sha256').update(text).digest('hex'),
    targetLang,
  };
  const cached = await ctx.db
    .selectFrom('translations')
    .select('sealedText')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (cached) return { text: unseal(cached.sealedText, text) };

  const request = { text, targetLang, likelyLang: await likelyLanguage(ctx, companyId, authorId) };
  const translated = await ctx.instance(createQueue)(caller.id, request).catch(unavailable(ctx));
  await ctx.db
    .insertInto('translations')
    .values({ ...key, sealedText: seal(translated, text), createdAt: timestamp(ctx.clock) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { text: translated };
}

export async function forgetOldTranslations(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('translations')
    .where('createdAt', '<', timestamp(ctx.clock, -days(translationLimits.cacheDays)))
    .execute();
}

const names = new Map<string, string>();

/** Named here, because phones have no `Intl.DisplayNames`. */
function nameOf(code: string, inLanguage: string): string {
  const key = `${code} ${inLanguage}`;
  if (!names.has(key))
    names.set(
      key,
      new Intl.DisplayNames([inLanguage, 'en'], { type: 'language' })
        .of(code)!
        .replace(/^\p{Script=Latin}/u, (first) => first.toUpperCase()),
    );
  return names.get(key)!;
}

export async function listLanguages(ctx: Context): Promise<ResponseOf<typeof translationRoutes.languages>> {
  const codes = await ctx.instance(chooseEngine).languages().catch(unavailable(ctx));
  const items = codes
    .filter((code) => /^[a-z]{2,3}$/.test(code))
    .map((code) => ({ code, name: nameOf(code, code), englishName: nameOf(code, 'en') }));
  return { items: items.sort((a, b) => a.englishName.localeCompare(b.englishName)), nextCursor: null };
}
