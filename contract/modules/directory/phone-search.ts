// No country's code is the start of another's, so its length follows from its first digits.
const countryCode =
  '(1|7|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|(2[^07]|3[578]|42|5[09]|6[789]|8[^1246]|9[679])[0-9])';

/**
 * A regular expression for stored E.164 numbers, valid in JavaScript and PostgreSQL, or `undefined` if the query
 * is no number. It finds the international and the national spelling: "079 123" matches "+4179123…".
 */
export function phonePattern(query: string): string | undefined {
  const typed = query.replace('(0)', '').replace(/[\s\p{Cf}\p{Pd}()./]/gu, '');
  if (!/^\+?\d+$/.test(typed)) return undefined;
  if (typed.startsWith('+')) return `^\\${typed}`;
  if (typed.startsWith('00')) return `^\\+${typed.slice(2)}|${typed}`;
  return typed.startsWith('0') ? `^\\+${countryCode}${typed.slice(1)}|${typed}` : typed;
}
