import type { FileToShare } from './share-file';

const downloadStartMs = 60_000;

/** A browser saves the file. It is typed as plain bytes, so that a page or an SVG can never run from here. */
export async function shareFile(file: FileToShare): Promise<void> {
  const content = 'uri' in file ? await (await fetch(file.uri)).blob() : file.bytes;
  const href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), downloadStartMs);
}
