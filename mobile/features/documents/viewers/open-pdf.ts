import {
  fetchData,
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Registers itself to run on this thread: a phone's web view cannot start a worker from the app's files.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';
import { toBytes, type ViewerProps } from './viewer-props';

const decoders: Record<string, string> = { 'jbig2.wasm': jbig2, 'openjpeg.wasm': openjpeg };

/** The picture formats of office scanners need these decoders, which ship with the app. */
class BundledDecoders {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const url = decoders[filename];
    if (!url) throw new Error(`${filename} is not bundled`);
    return new Uint8Array(await fetchData(url, 'arraybuffer'));
  }
}

/** Reads only the parts of the file that the pages on screen need. */
export function openPdf(
  { size, read }: Pick<ViewerProps, 'size' | 'read'>,
  password: string | undefined,
  onUnreadable: () => void,
): PDFDocumentLoadingTask {
  const range = new PDFDataRangeTransport(size, null);
  range.requestDataRange = (start, end) =>
    void read(start, end).then((content) => range.onDataRange(start, toBytes(content)), onUnreadable);
  return getDocument({
    range,
    password,
    rangeChunkSize: 2 ** 20,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    useWorkerFetch: false,
    BinaryDataFactory: BundledDecoders,
    verbosity: 0,
  });
}
