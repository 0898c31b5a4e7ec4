// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import { useSyncExternalStore } from 'react';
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

const translators = new Map<string, Translate<Texts>>();
const readers = new Set<() => void>();

i18n.on('languageChanged loaded', () => {
  translators.clear();
  readers.forEach((reader) => reader());
});

function followTexts(reader: () => void): () => void {
  readers.add(reader);
  return () => readers.delete(reader);
}

/** Shared, and remembering its plain texts: `useTranslation` and a look-up in each row made lists stutter. */
function translatorOf(namespace: string): Translate<Texts> {
  if (!translators.has(namespace)) {
    const translate = i18n.getFixedT(null, namespace) as Translate<Texts>;
    const plain: Texts = Object.create(null);
    translators.set(namespace, (key, values) => (values ? translate(key, values) : (plain[key] ??= translate(key))));
  }
  return translators.get(namespace)!;
}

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

  const current = () => translatorOf(namespace) as Translate<English>;
  const t: Translate<English> = (key, values) => current()(key, values);
  return { t, useT: () => useSyncExternalStore(followTexts, current) };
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
