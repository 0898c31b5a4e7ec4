import type { Drawing } from './svg';

/** A built-in design. Its picture ends at about y = 445, and below that leaves a calm ground for the words. */
export interface Scene {
  headlineInk: string;
  ink: string;
  /** Also the colour of the card's envelope. */
  accent: string;
  draw(): Drawing;
}
