'use dom';

import purify from 'dompurify';
import { convertToHtml } from 'mammoth';
import { FlowingText } from './FlowingText';
import type { ViewerProps } from './viewer-props';

/** Only text, tables and embedded pictures remain, so that a file can neither run nor load anything. */
async function toBlocks(bytes: Uint8Array): Promise<Node> {
  const { value: html } = await convertToHtml({ arrayBuffer: bytes.slice().buffer });
  const blocks = purify.sanitize(html, {
    RETURN_DOM_FRAGMENT: true,
    ALLOWED_TAGS: 'h1 h2 h3 h4 h5 h6 p br strong em s sub sup ul ol li table thead tbody tr th td a img'.split(' '),
    ALLOWED_ATTR: ['href', 'src', 'alt', 'colspan', 'rowspan'],
  })!;
  for (const image of Array.from(blocks.querySelectorAll('img')))
    if (!image.src.startsWith('data:image/')) image.remove();
  for (const link of Array.from(blocks.querySelectorAll('a')))
    if (!/^(https?|mailto|tel):/i.test(link.getAttribute('href') ?? ''))
      link.replaceWith(...Array.from(link.childNodes));
  return blocks;
}

export default function WordViewer({ onLink, ...props }: ViewerProps & { onLink(url: string): Promise<void> }) {
  return (
    <div
      // The system opens a link; this view never leaves the document.
      onClick={(event) => {
        const link = (event.target as Element).closest('a');
        if (!link) return;
        event.preventDefault();
        void onLink(link.href);
      }}
    >
      <FlowingText {...props} toBlocks={toBlocks} />
    </div>
  );
}
