import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Marker } from './mark-matches';
import { PdfPage } from './PdfPage';
import { usePinch, type Point } from './use-pinch';
import { maxZoom, type ViewerProps } from './viewer-props';

export interface PdfPagesProps extends Pick<ViewerProps, 'label' | 'zoom' | 'onReading'> {
  paperColor: string;
  edgeColor: string;
  marker: Marker;
  /** The page to show. A new `jump` goes there again. */
  targetPage: number;
  jump: number;
  onZoom(zoom: number): Promise<void>;
}

/** In page widths, like every length in a layout, so that zooming scales all of it alike. */
const gap = 0.025;

function pageAt(tops: number[], position: number): number {
  const next = tops.findIndex((top) => top > position);
  return Math.max(0, Math.min(next < 0 ? Infinity : next, tops.length - 1) - 1);
}

/** Only the pages in view and their neighbours exist. Until a page is loaded it has the first one's shape. */
export function PdfPages({ pdf, firstRatio, ...props }: PdfPagesProps & { pdf: PDFDocumentProxy; firstRatio: number }) {
  const { label, paperColor, edgeColor, targetPage, jump } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const [view, setView] = useState({ width: 0, height: 0 });
  const [loaded, setLoaded] = useState<Record<number, { ratio: number; text: string }>>({});
  const [shown, setShown] = useState({ first: targetPage - 1, current: targetPage - 1, last: targetPage - 1 });
  const [pinched, setPinched] = useState<number>();
  const zoom = pinched ?? props.zoom;
  const width = view.width * zoom;

  const tops = useMemo(() => {
    const edges = [0];
    for (let index = 0; index < pdf.numPages; index++)
      edges.push(edges[index]! + (loaded[index]?.ratio ?? firstRatio) + gap);
    return edges;
  }, [pdf, loaded, firstRatio]);

  const last = useRef({ tops, width, left: 0, top: 0, jump: -1 });
  const focus = useRef<Point>(undefined);

  function follow() {
    const { scrollTop: top, scrollLeft: left, scrollHeight } = scroller.current!;
    const hasMoved = top !== last.current.top;
    last.current = { ...last.current, top, left };
    // The line that names the current page moves down the view, so that the first and the last can be it too.
    const line = view.height * (top / Math.max(1, scrollHeight - view.height));
    const at = (offset: number) => pageAt(tops, (top + offset - 1) / width);
    setShown((before) => {
      const now = { first: at(0), last: at(view.height), current: hasMoved ? at(line) : before.current };
      return now.first === before.first && now.last === before.last && now.current === before.current ? before : now;
    });
  }

  // Whatever changes the layout, the point being looked at stays where it is.
  const keepPlace = useLatestCallback(() => {
    const element = scroller.current!;
    const before = last.current;
    if (before.jump === jump) {
      const { x, y } = focus.current ?? { x: view.width / 2, y: before.width === width ? 1 : view.height / 3 };
      const index = pageAt(before.tops, (before.top + y) / before.width);
      const intoPage = (before.top + y) / before.width - before.tops[index]!;
      if (before.width !== width || before.tops[index] !== tops[index])
        element.scrollTo(((before.left + x) / before.width) * width - x, (tops[index]! + intoPage) * width - y);
    } else {
      const current = Math.min(targetPage, pdf.numPages) - 1;
      element.scrollTop = tops[current]! * width;
      setShown((now) => ({ ...now, current }));
    }
    focus.current = undefined;
    last.current = { tops, width, jump, left: element.scrollLeft, top: element.scrollTop };
    follow();
  });
  useLayoutEffect(() => {
    if (width > 0) keepPlace();
  }, [tops, width, jump, view.height, keepPlace]);

  useEffect(() => {
    const element = scroller.current!;
    // A screen that is covered has no size, and must keep its place.
    const observer = new ResizeObserver(
      () => element.clientWidth > 0 && setView({ width: element.clientWidth, height: element.clientHeight }),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  function zoomAround(centre: Point, change: (zoom: number) => number) {
    focus.current = centre;
    setPinched((now) => Math.min(maxZoom, Math.max(1, change(now ?? props.zoom))));
  }
  usePinch(scroller, (factor, centre) => zoomAround(centre, (now) => now * factor));

  // A pinch is drawn here at once; the app hears of it when it rests.
  const reportZoom = useLatestCallback((rested: number) => props.onZoom(rested).then(() => setPinched(undefined)));
  useEffect(() => {
    const timer = pinched && setTimeout(() => void reportZoom(pinched), 200);
    return () => clearTimeout(timer);
  }, [pinched, reportZoom]);

  const page = shown.current + 1;
  const text = loaded[shown.current]?.text ?? '';
  const reportReading = useLatestCallback(props.onReading);
  useEffect(() => {
    void reportReading({ page, pageCount: pdf.numPages, text });
  }, [pdf, page, text, reportReading]);

  const from = Math.max(0, shown.first - 1);
  const count = width > 0 ? Math.min(pdf.numPages, shown.last + 2) - from : 0;
  return (
    <div
      ref={scroller}
      role="document"
      aria-label={label}
      tabIndex={0}
      onScroll={follow}
      onDoubleClick={({ clientX, clientY, currentTarget }) => {
        const { left, top } = currentTarget.getBoundingClientRect();
        zoomAround({ x: clientX - left, y: clientY - top }, (now) => (now > 1 ? 1 : 2));
      }}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'auto',
        scrollbarGutter: 'stable',
        overflowAnchor: 'none',
        touchAction: 'pan-x pan-y',
      }}
    >
      <div style={{ position: 'relative', width, height: (tops.at(-1)! - gap) * width }}>
        {Array.from({ length: count }, (_, offset) => from + offset).map((index) => (
          <PdfPage
            key={index}
            pdf={pdf}
            marker={props.marker}
            number={index + 1}
            onLoaded={(page) => setLoaded((all) => (all[index] ? all : { ...all, [index]: page }))}
            frame={{
              position: 'absolute',
              top: tops[index]! * width,
              width,
              height: (loaded[index]?.ratio ?? firstRatio) * width,
              overflow: 'hidden',
              background: paperColor,
              boxShadow: `0 0 0 1px ${edgeColor}`,
            }}
          />
        ))}
      </div>
    </div>
  );
}
