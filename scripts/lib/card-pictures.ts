import sharp, { type Sharp } from 'sharp';
import type { BuiltInDesignId } from '@contract/modules/cards/designs';
import { pictureSvg } from '@/features/cards/designs/card';

/** A card across a phone with three pixels to the point. */
const width = 1_050;

export const pictureFileOf = (design: BuiltInDesignId): string => `mobile/assets/cards/${design}.webp`;

export const drawCardPicture = (design: BuiltInDesignId): Sharp =>
  sharp(Buffer.from(pictureSvg({ design, artwork: null }))).resize(width);
