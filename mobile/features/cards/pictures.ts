import type { BuiltInDesignId } from '@contract/modules/cards/designs';
import balloons from '@/assets/cards/balloons.webp';
import bear from '@/assets/cards/bear.webp';
import bees from '@/assets/cards/bees.webp';
import bouquet from '@/assets/cards/bouquet.webp';
import cake from '@/assets/cards/cake.webp';
import coffee from '@/assets/cards/coffee.webp';
import doorway from '@/assets/cards/doorway.webp';
import lanterns from '@/assets/cards/lanterns.webp';
import rocket from '@/assets/cards/rocket.webp';
import rowers from '@/assets/cards/rowers.webp';
import summit from '@/assets/cards/summit.webp';
import viaduct from '@/assets/cards/viaduct.webp';

/** The scenes as pixels, written by `npm run draw-cards`. Each has up to two thousand shapes, too many for a list. */
export const pictures: Record<BuiltInDesignId, number> = {
  balloons,
  bear,
  bees,
  bouquet,
  cake,
  coffee,
  doorway,
  lanterns,
  rocket,
  rowers,
  summit,
  viaduct,
};
