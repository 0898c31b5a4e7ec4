import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { describe, expect, test } from 'vitest';
import { sourceFiles } from '../../../scripts/lib/files';
import { languageNames } from './languages';

const sources = sourceFiles('mobile').filter((file) => /\.tsx?$/.test(file) && !/\.(test|stories)\./.test(file));
const folders = sources.filter((file) => file.endsWith('/locales/en.ts')).map(dirname);
const load = async (folder, language) => (await import(`${process.cwd()}/${folder}/${language}.ts`)).default;
const placeholders = (text) => [...new Set(text.match(/{{\w+}}/g))].sort();

describe.each(folders)('%s', (folder) => {
  test.each(Object.keys(languageNames))('%s has every key, with its placeholders', async (language) => {
    const [english, texts] = [await load(folder, 'en'), await load(folder, language)];
    expect(Object.keys(texts).sort()).toEqual(Object.keys(english).sort());
    for (const [key, text] of Object.entries(texts)) {
      expect(text, `${key} is Swiss and not empty`).toMatch(/^[^ß]+$/);
      // A refusal may leave out a detail that only exists in English, and a singular its number.
      const mayLeaveOut = key.startsWith('refusal.') || key.endsWith('_one');
      const allowed = placeholders(english[key] + (key.endsWith('_one') ? '{{count}}' : ''));
      if (mayLeaveOut) expect(allowed, key).toEqual(expect.arrayContaining(placeholders(text)));
      else expect(placeholders(text), key).toEqual(allowed);
    }
  });

  test('every key is used', async () => {
    const scope = /^mobile\/features\/[^/]+\//.exec(folder)?.[0] ?? 'mobile/';
    const code = sources
      .filter((file) => file.startsWith(scope) && !/\/locales\/\w\w\.ts$/.test(file))
      .map((file) => readFileSync(file, 'utf8'))
      .join();
    const isUsed = (key) => {
      const prefixes = [...key.matchAll(/\./g)].map(({ index }) => key.slice(0, index + 1));
      return (
        key.startsWith('refusal.') ||
        code.includes(`'${key}'`) ||
        code.includes(`"${key}"`) ||
        prefixes.some((prefix) => code.includes(`\`${prefix}\${`))
      );
    };
    const keys = Object.keys(await load(folder, 'en')).map((key) => key.replace(/_(one|other)$/, ''));
    expect(keys.filter((key) => !isUsed(key))).toEqual([]);
  });
});

test('every refusal that the server can give has a text', async () => {
  const declaring = sourceFiles('contract').filter((file) => /= defineRefusals\(/.test(readFileSync(file, 'utf8')));
  const exported = (await Promise.all(declaring.map((file) => import(`${process.cwd()}/${file}`)))).flatMap(
    Object.values,
  );
  const codes = exported.flatMap((value) => Object.keys(value.catalogue ?? {}));
  const keys = (await Promise.all(folders.map((folder) => load(folder, 'de')))).flatMap(Object.keys);
  expect(codes.filter((code) => !keys.includes(`refusal.${code}`))).toEqual([]);
  expect(
    codes.filter((code, index) => codes.indexOf(code) !== index),
    'a code means one thing',
  ).toEqual([]);
});
