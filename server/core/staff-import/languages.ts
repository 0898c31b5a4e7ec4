import { looseKey } from './columns';

const letters = [...'abcdefghijklmnopqrstuvwxyz'];
const namesIn = (language: string) => new Intl.DisplayNames([language], { type: 'language', fallback: 'none' });
const commonNames = ['en', 'de', 'fr', 'it', 'pt'].map(namesIn);

const codes = letters
  .flatMap((first) => letters.map((second) => first + second))
  .filter((code) => commonNames[0]!.of(code) && Intl.getCanonicalLocales(code)[0] === code);

const codesByName = new Map([
  ...codes.flatMap((code) =>
    [...commonNames, namesIn(code)].map((names) => [looseKey(names.of(code) ?? code), code] as const),
  ),
  ...codes.map((code) => [code, code] as const),
  // As Swiss payroll programs abbreviate them.
  ...Object.entries({ d: 'de', f: 'fr', i: 'it', e: 'en', p: 'pt' }),
]);

/** "de", "DE-CH", "D", "Deutsch" and "allemand" all give `de`. */
export const languageOf = (cell: string): string | undefined =>
  codesByName.get(cell.toLowerCase()) ?? codesByName.get(looseKey(cell.replace(/[-_][a-z]{2}$|\(.*\)$/i, '')));
