import sharp from 'sharp';
import { expect, test } from 'vitest';
import { builtInDesignIds } from '@contract/modules/cards/designs';
import { drawCardPicture, pictureFileOf } from '../../scripts/lib/card-pictures';

/** Small enough that compression leaves no trace. */
const pixelsOf = async (image) =>
  sharp(await image.png({ compressionLevel: 0 }).toBuffer())
    .resize(75)
    .removeAlpha()
    .raw()
    .toBuffer();

test.each(builtInDesignIds)(
  'the stored picture of %s shows its scene (else run `npm run draw-cards`)',
  async (design) => {
    const drawn = await pixelsOf(drawCardPicture(design));
    const stored = await pixelsOf(sharp(pictureFileOf(design)));
    expect(Math.max(...drawn.map((value, index) => Math.abs(value - stored[index])))).toBeLessThan(10);
  },
);
