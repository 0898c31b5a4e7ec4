import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useRef, useState, type CSSProperties } from 'react';
import useLatestCallback from 'use-latest-callback';
import { markMatches, type Marker, type TextRun } from './mark-matches';

/** Phones refuse larger canvases, or run out of memory on a few of them. */
const maxPixels = 8_000_000;
/** Pages that only fly past, and the steps of a pinch, are not drawn. */
const restMs = 60;

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  marker: Marker;
  frame: CSSProperties & { width: number };
  onLoaded(page: { ratio: number; text: string }): void;
}

export function PdfPage({ pdf, number, frame, marker: { query, color }, onLoaded }: Props) {
  const holder = useRef<HTMLDivElement>(null);
  const [text, setText] = useState('');
  const report = useLatestCallback(onLoaded);

  useEffect(() => {
    let isWanted = true;
    let task: RenderTask | undefined;

    async function draw() {
      const page = await pdf.getPage(number);
      const { width, height } = page.getViewport({ scale: 1 });
      if (!isWanted) return;
      const scale = Math.min((frame.width * devicePixelRatio) / width, Math.sqrt(maxPixels / (width * height)));
      const viewport = page.getViewport({ scale });
      // A new canvas, so that the blurred one stays in view until the sharp one is ready.
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      canvas.style.cssText = 'display: block; width: 100%';
      task = page.render({ canvas, viewport });
      await task.promise;
      // Piece by piece, since Safari cannot iterate over a stream as `getTextContent` does.
      const reader = page.streamTextContent().getReader();
      const runs: TextRun[] = [];
      for (let piece = await reader.read(); !piece.done; piece = await reader.read()) runs.push(...piece.value.items);
      const content = runs.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
      markMatches(canvas, viewport, runs, { query, color });
      page.cleanup();
      if (!isWanted) return;
      holder.current?.replaceChildren(canvas);
      setText(content);
      report({ ratio: height / width, text: content });
    }

    // A page that cannot be drawn stays blank, and the others still show.
    const timer = setTimeout(() => void draw().catch(() => undefined), restMs);
    return () => {
      isWanted = false;
      clearTimeout(timer);
      task?.cancel();
    };
  }, [pdf, number, frame.width, query, color, report]);

  return <div ref={holder} role="img" aria-label={`${number} / ${pdf.numPages}. ${text}`} style={frame} />;
}
