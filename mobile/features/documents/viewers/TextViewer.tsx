'use dom';

import { decodeText } from '@contract/rules/decode-text';
import { FlowingText } from './FlowingText';
import type { ViewerProps } from './viewer-props';

/** Up to 20 lines, so that the browser lays out only the blocks in view. */
const block = /(?:[^\n]{0,2000}\n){1,20}|[^\n]{1,2000}\S{0,80}/gu;

async function toBlocks(bytes: Uint8Array): Promise<Node> {
  const blocks = document.createDocumentFragment();
  for (const [textContent] of decodeText(bytes).replace(/\r\n?/g, '\n').matchAll(block))
    blocks.append(Object.assign(document.createElement('pre'), { textContent }));
  return blocks;
}

export default function TextViewer(props: ViewerProps) {
  return <FlowingText {...props} toBlocks={toBlocks} />;
}
