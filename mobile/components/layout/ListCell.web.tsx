import { useEffect, type CSSProperties, type ReactNode, type RefObject } from 'react';
import useLatestCallback from 'use-latest-callback';

interface Props {
  ref: RefObject<HTMLDivElement>;
  style: CSSProperties;
  onLayout(event: { nativeEvent: { layout: DOMRectReadOnly } }): void;
  children: ReactNode;
}

/** Holds one row. Scrolling moves all cells, and a `View` would compile its style and force a layout each time. */
export function ListCell({ ref, style, onLayout, children }: Props) {
  const report = useLatestCallback((layout: DOMRectReadOnly) => {
    const isCovered = layout.width === 0;
    if (!isCovered) onLayout({ nativeEvent: { layout } });
  });
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => report(entry!.contentRect));
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref, report]);

  return (
    <div ref={ref} style={{ display: 'flex', ...style }}>
      {children}
    </div>
  );
}
