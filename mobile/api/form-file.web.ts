import type { LocalFile } from './local-file';

export const formFileOf = async ({ uri, name, mimeType }: LocalFile): Promise<Blob> =>
  new File([await (await fetch(uri)).blob()], name, { type: mimeType });
