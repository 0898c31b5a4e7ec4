const wordMimeType = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

export type ReadableFormat = 'pdf' | 'word' | 'text' | 'image';

/** What the app can show and, pictures aside, the server can search in. HTML and SVG are never among them. */
export function readableFormatOf(mimeType: string): ReadableFormat | null {
  if (mimeType === 'application/pdf') return 'pdf';
  if (mimeType === wordMimeType) return 'word';
  if (/^text\/(plain|csv|markdown)$/.test(mimeType)) return 'text';
  return /^image\/(jpeg|a?png|webp|gif|bmp|avif)$/.test(mimeType) ? 'image' : null;
}
