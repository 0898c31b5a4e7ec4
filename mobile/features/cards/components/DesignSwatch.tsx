import type { Look } from '../designs/card';
import { CardFrame } from './CardFrame';
import { Picture } from './Picture';

/** The top of a design, where its picture is. */
export function DesignSwatch({ look, width }: { look: Look; width: number }) {
  return (
    <CardFrame aria-hidden style={{ width, aspectRatio: 4 / 3, boxShadow: undefined }}>
      <Picture look={look} />
    </CardFrame>
  );
}
