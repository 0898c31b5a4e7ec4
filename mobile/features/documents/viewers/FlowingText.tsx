import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { toBytes, type ViewerProps } from './viewer-props';

const restMs = 200;

const styleSheet = `
  .flowing-text { position: absolute; inset: 0; overflow: auto; padding: 8px 20px 24px; overflow-wrap: anywhere; }
  .flowing-text :is(h1, h2, h3) { line-height: 1.25; margin: 1em 0 0.4em; }
  .flowing-text h1 { font-size: 1.45em; }
  .flowing-text h2 { font-size: 1.2em; }
  .flowing-text p { margin: 0 0 0.75em; }
  .flowing-text a { color: var(--link); }
  .flowing-text img { max-width: 100%; }
  .flowing-text pre { margin: 0; white-space: pre-wrap; font: 0.85em/1.6 ui-monospace, Menlo, monospace; content-visibility: auto; contain-intrinsic-height: auto 32em; }
  .flowing-text table { border-collapse: collapse; margin-bottom: 0.75em; overflow-wrap: normal; }
  .flowing-text :is(td, th) { border: 1px solid; padding: 0.4em; vertical-align: top; }
  .flowing-text :is(td, th) p { margin: 0; }`;

/** A file without pages, flowing to the screen's width. `toBlocks` turns its bytes into elements. */
export function FlowingText({ toBlocks, ...props }: ViewerProps & { toBlocks(bytes: Uint8Array): Promise<Node> }) {
  const scroller = useRef<HTMLDivElement>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function reportTextInView() {
    if (!scroller.current) return;
    const { top, bottom } = scroller.current.getBoundingClientRect();
    const inView = (Array.from(scroller.current.children) as HTMLElement[]).filter((block) => {
      const edges = block.getBoundingClientRect();
      return edges.bottom > top && edges.top < bottom;
    });
    void props.onReading({ text: inView.map((block) => block.innerText || block.textContent).join('\n') });
  }

  const load = useLatestCallback(async () => {
    try {
      const blocks = await toBlocks(toBytes(await props.read(0, props.size)));
      scroller.current?.replaceChildren(blocks);
      reportTextInView();
    } catch {
      await props.onFailed('unreadable');
    }
  });
  useEffect(() => void load(), [load]);

  return (
    <>
      <style>{styleSheet}</style>
      <div
        ref={scroller}
        role="document"
        aria-label={props.label}
        tabIndex={0}
        className="flowing-text"
        onScroll={() => {
          clearTimeout(timer.current);
          timer.current = setTimeout(reportTextInView, restMs);
        }}
        style={{
          color: props.textColor,
          font: `${props.fontSize * props.zoom}px/1.5 Roboto, system-ui, sans-serif`,
          ['--link' as string]: props.linkColor,
        }}
      />
    </>
  );
}
