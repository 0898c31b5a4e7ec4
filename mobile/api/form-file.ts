import type { LocalFile } from './local-file';

/** React Native streams a form part from disk when it is described like this. */
export const formFileOf = async ({ uri, name, mimeType }: LocalFile): Promise<Blob> =>
  ({ uri, name, type: mimeType }) as unknown as Blob;
