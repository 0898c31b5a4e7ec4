import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

/** A number as people type it (079 123 45 67, 0041 79…, +41 (0)79…) in E.164, or `undefined` if it is none. */
export function toE164(typed: string, country: string): string | undefined {
  const number = parsePhoneNumberFromString(typed, country as CountryCode);
  return number?.isPossible() ? number.number : undefined;
}
