import { readAsStringAsync } from 'expo-file-system/legacy';

/** Part of a file on the device, for a viewer. On a phone that is a web view, which takes bytes only as Base64. */
export const readRange = (uri: string, start: number, end: number): Promise<string | Uint8Array> =>
  readAsStringAsync(uri, { encoding: 'base64', position: start, length: end - start });
