import type { Context } from '@server/core/context';
import { createFileReader } from '@server/platform/file-reader/file-reader';
import type { ExtractionRequest } from './extract-text.worker';
import { extractionLimits, type SearchableText } from './searchable-text';

const noText: SearchableText = { pages: [], slices: [] };

export function createExtractor({ log }: Pick<Context, 'log'>) {
  const { read, stop } = createFileReader<ExtractionRequest, SearchableText>('extract-text', extractionLimits);
  return {
    /** A file that is scanned, encrypted, broken or past a limit has no text. */
    async extract(request: ExtractionRequest): Promise<SearchableText> {
      const text = await read(request);
      if (!text) log.warn({ format: request.format }, 'a file passed the limits of text extraction');
      return text ?? noText;
    },
    stop,
  };
}
