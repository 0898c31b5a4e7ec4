import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { refuse } from '@contract/core/refusals';
import { because } from '@contract/kit/validation';
import { cardLimits } from './limits';
import { refuseCard } from './refusals';

/** Characters as a person sees them, for the counter and the server alike. Hermes has no `Intl.Segmenter`. */
export const countCharacters = (text: string): number => countGraphemes(text.trim());

/** A message, a signature or a line of thanks. It may be empty. */
export const cardTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => countCharacters(text) <= cardLimits.characters,
    because(refuse('text-too-long', { max: cardLimits.characters })),
  )
  .refine(
    (text) => new TextEncoder().encode(text).length <= cardLimits.textBytes,
    because(refuseCard('card-text-too-heavy', { kilobytes: cardLimits.textBytes / 1024 })),
  );
