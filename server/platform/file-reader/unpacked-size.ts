import { unzipSync } from 'fflate';

/** The XML in an Office file, as its zip directory claims. A false claim still meets the reader's memory limit. */
export function unpackedXmlMegabytes(bytes: Uint8Array): number {
  let size = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (name.endsWith('.xml')) size += originalSize;
      return false;
    },
  });
  return size / 2 ** 20;
}
