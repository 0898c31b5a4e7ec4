import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { chardet } from 'jschardet';

// Among all encodings, a short text is often taken for one that nobody here uses.
const usualEncodings = ['utf-8', 'utf-16', 'windows-1252'];

export const detectEncoding = (bytes: Uint8Array, rarer: string[] = []): string | undefined =>
  chardet.detect(bytes, { includeEncodings: [...usualEncodings, ...rarer], maxBytes: bytes.length || 1 }).encoding ??
  undefined;

/** A text file's characters, in whichever encoding Notepad, Excel or a phone saved it. */
export const decodeText = (bytes: Uint8Array): string => legacyHookDecode(bytes, detectEncoding(bytes));
