import type { ReadableFormat } from '@contract/modules/documents/formats';
import { decodeText } from '@contract/rules/decode-text';
import { serveReader } from '@server/platform/file-reader/serve-reader';
import { unpackedXmlMegabytes } from '@server/platform/file-reader/unpacked-size';
import { extractionLimits, splitIntoPages, toSearchableText } from './searchable-text';

export interface ExtractionRequest {
  format: Exclude<ReadableFormat, 'image'>;
  bytes: Uint8Array;
}

async function readPdf(bytes: Uint8Array): Promise<string[]> {
  const { extractText, getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { isEvalSupported: false, verbosity: 0 });
  try {
    return (await extractText(pdf)).text;
  } finally {
    await pdf.loadingTask.destroy();
  }
}

async function readWord(bytes: Uint8Array): Promise<string[]> {
  if (unpackedXmlMegabytes(bytes) > extractionLimits.wordXmlMegabytes) return [];
  const { default: mammoth } = await import('mammoth');
  // Plain extraction glues the words around a line break together.
  const { value: html } = await mammoth.convertToHtml(
    { buffer: Buffer.from(bytes) },
    { convertImage: mammoth.images.imgElement(async () => ({ src: '' })) },
  );
  const entities: Record<string, string> = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&amp;': '&' };
  const text = html
    .replace(/<br \/>|<\/(?:p|h\d|li|td|th)>|<[ou]l>/g, '\n\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&\w+;/g, (entity) => entities[entity] ?? entity);
  return splitIntoPages(text);
}

const readers = { pdf: readPdf, word: readWord, text: async (bytes: Uint8Array) => splitIntoPages(decodeText(bytes)) };

serveReader(import.meta.url, async ({ format, bytes }: ExtractionRequest) =>
  toSearchableText(await readers[format](bytes).catch(() => [])),
);
