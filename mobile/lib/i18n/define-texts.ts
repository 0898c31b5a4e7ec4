// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import { useTranslation } from 'react-i18next';
import type { Language } from './languages';

type Texts = Record<string, string>;

/** A translation has exactly the English keys. */
export type Translation<English extends Texts> = Record<keyof English, string>;

type Loaders<English extends Texts> = Record<Exclude<Language, 'en'>, () => Promise<{ default: Translation<English> }>>;
type KeyOf<English extends Texts> = keyof English extends infer Key
  ? Key extends `${infer Stem}_${'one' | 'other'}`
    ? Stem
    : Key
  : never;
type Translate<English extends Texts> = (
  key: KeyOf<English>,
  values?: Record<string, string | number | undefined>,
) => string;

const loaders = new Map<string, Loaders<Texts>>();

export const i18n = createInstance().use(
  resourcesToBackend((language: keyof Loaders<Texts>, namespace: string) => loaders.get(namespace)![language]()),
);

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  ns: [],
  resources: {},
  partialBundledLanguages: true,
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

// One object for all, since `useTranslation` redoes its work whenever it gets a new one.
const hookOptions = { i18n, useSuspense: false };

export const namespaces = (): string[] => [...loaders.keys()];

/**
 * Registers a feature's texts. English is bundled, and the other languages load when chosen. Keys are flat;
 * `key_one` and `key_other` are chosen by `count`. Use `useT` in components and `t` elsewhere.
 */
export function defineTexts<English extends Texts>(
  namespace: string,
  english: English,
  translations: Loaders<English>,
) {
  loaders.set(namespace, translations as Loaders<Texts>);
  i18n.addResourceBundle('en', namespace, english);
  void i18n.loadNamespaces(namespace);

  return {
    t: i18n.getFixedT(null, namespace) as unknown as Translate<English>,
    useT: () => useTranslation(namespace, hookOptions).t as unknown as Translate<English>,
  };
}

/** A contract's refusals as English texts, so that every translation must cover them. */
export function refusalTexts<Code extends string>({
  catalogue,
}: {
  catalogue: Record<Code, readonly [number, string]>;
}) {
  const entries = Object.entries<readonly [number, string]>(catalogue).map(([code, [, english]]) => [
    `refusal.${code}`,
    english,
  ]);
  return Object.fromEntries(entries) as Record<`refusal.${Code}`, string>;
}
