/**
 * A process that reads the text of one file after another. The reading happens on a second thread, so that
 * the first can end the process when a file, such as a zip bomb, takes too much memory outside the heap.
 */
import { fileURLToPath } from 'node:url';
import { parentPort, Worker } from 'node:worker_threads';
import type { ReadableFormat } from '@contract/modules/documents/formats';
import { decodeText } from '@contract/rules/decode-text';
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

if (parentPort) {
  const port = parentPort;
  port.on('message', async ({ format, bytes }: ExtractionRequest) => {
    const pages = await readers[format](bytes).catch(() => []);
    port.postMessage(toSearchableText(pages));
  });
} else {
  const reader = new Worker(fileURLToPath(import.meta.url));
  const end = () => process.kill(process.pid, 'SIGKILL');
  reader.on('message', (text) => process.send!(text)).on('error', end);
  process.on('message', (request) => reader.postMessage(request)).on('disconnect', end);
  setInterval(() => process.memoryUsage.rss() > extractionLimits.memoryMegabytes * 2 ** 20 && end(), 25);
}
