import { z } from 'zod';
import { idSchema } from '@contract/kit/fields';
import { because } from '@contract/kit/validation';
import { cardLimits } from './limits';
import { refuseCard } from './refusals';

export const occasions = [
  'thanks',
  'well-done',
  'teamwork',
  'welcome',
  'birthday',
  'anniversary',
  'get-well',
  'farewell',
] as const;
export const occasionSchema = z.enum(occasions);
export type Occasion = z.infer<typeof occasionSchema>;

/** The designs that the app draws. Sent cards name them, so none is ever removed. */
export const builtInDesigns = {
  bouquet: 'thanks',
  coffee: 'thanks',
  summit: 'well-done',
  rocket: 'well-done',
  bees: 'teamwork',
  rowers: 'teamwork',
  doorway: 'welcome',
  cake: 'birthday',
  balloons: 'birthday',
  lanterns: 'anniversary',
  bear: 'get-well',
  viaduct: 'farewell',
} as const satisfies Record<string, Occasion>;
export type BuiltInDesignId = keyof typeof builtInDesigns;
export const builtInDesignIds = Object.keys(builtInDesigns) as BuiltInDesignId[];

const share = z.number().min(0).max(1);
const roundingSlack = 1.001;

/** A company's own design: a picture, and where on it the text stands, in shares of the card's size. */
export const artworkSchema = z.object({
  imageKey: idSchema,
  textArea: z
    .object({
      x: share,
      y: share,
      width: share.min(cardLimits.textArea.width),
      height: share.min(cardLimits.textArea.height),
    })
    .refine(
      ({ x, y, width, height }) => Math.max(x + width, y + height) <= roundingSlack,
      because(refuseCard('card-text-area-outside')),
    ),
  ink: z.enum(['dark', 'light']),
});
export type Artwork = z.infer<typeof artworkSchema>;

export const designIdSchema = z.string().min(1).max(64);

export const designSchema = z.object({
  id: designIdSchema,
  occasion: occasionSchema,
  /** `name` and `artwork` are `null` for a built-in design. */
  name: z.string().nullable(),
  artwork: artworkSchema.nullable(),
  enabled: z.boolean(),
});
export type Design = z.infer<typeof designSchema>;
