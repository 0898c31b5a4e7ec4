import { z } from 'zod';
import { because } from '@contract/kit/validation';
import { limits } from '@contract/limits';
import { documentLimits } from './limits';
import { refuseDocument } from './refusals';

/** Names that look the same have the same key: case, composition, spacing and invisible characters aside. */
export const nameKeyOf = (name: string): string =>
  name
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

const isUsableName = (name: string) => !/[/\p{Cc}]/u.test(name) && !/^\.*$/.test(nameKeyOf(name));

const itemNameSchema = (max: number) =>
  z
    .string()
    // Direction overrides can make "fdp.exe" look like a PDF.
    .overwrite((name) => name.replace(/[\u202a-\u202e\u2066-\u2069]/g, ''))
    .normalize('NFC')
    .trim()
    .min(1, { abort: true })
    .max(max)
    .refine(isUsableName, because(refuseDocument('invalid-item-name')));

export const documentNameSchema = itemNameSchema(limits.fileNameLength);
export const folderNameSchema = itemNameSchema(limits.nameLength);

export const folderNamesOf = (path: string): string[] =>
  path
    .split('/')
    .map((name) => name.trim())
    .filter(Boolean);

/** Such as `/Handbook/Safety`; the top is `/`. */
export const folderPathSchema = z.string().max(2 * documentLimits.folderDepth * limits.nameLength);

export const joinPath = (folderPath: string, name: string): string => `${folderPath === '/' ? '' : folderPath}/${name}`;

export const extensionOf = (name: string): string => /(?<=.)\.[\p{L}\p{N}]{1,8}$/u.exec(name)?.[0] ?? '';

export const stemOf = (name: string): string => name.slice(0, name.length - extensionOf(name).length);

/** "Rota.pdf" as "Rota (2).pdf", shortened where it would pass `maxLength`. */
export function numberedName(name: string, number: number, maxLength: number): string {
  const ending = ` (${number})${extensionOf(name)}`;
  const stem = stemOf(name).slice(0, maxLength - ending.length);
  return stem.replace(/[\uD800-\uDBFF]$/, '') + ending;
}
