import type { PageViewport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { matchRanges } from '@contract/rules/matcher';

export interface TextRun {
  str: string;
  hasEOL: boolean;
  width: number;
  transform: [number, number, number, number, number, number];
}

export interface Marker {
  query: string;
  color: string;
}

/** Paints a search's words on a drawn page. A PDF gives only a run's width, so a word's place in it is estimated. */
export function markMatches(canvas: HTMLCanvasElement, viewport: PageViewport, runs: TextRun[], marker: Marker): void {
  const pen = canvas.getContext('2d')!;
  pen.font = '100px Helvetica, Arial, sans-serif';
  pen.fillStyle = marker.color;
  for (const { str, width, transform } of runs) {
    const widthUpTo = (end: number) => pen.measureText(str.slice(0, end)).width;
    for (const { start, end } of matchRanges(str, marker.query)) {
      pen.setTransform(...(viewport.transform as TextRun['transform']));
      pen.transform(...transform);
      // From here on, one unit is the font's size.
      const scale = width / Math.hypot(transform[0], transform[1]) / widthUpTo(str.length);
      pen.fillRect(widthUpTo(start) * scale - 0.1, -0.3, (widthUpTo(end) - widthUpTo(start)) * scale + 0.2, 1.25);
    }
  }
}
