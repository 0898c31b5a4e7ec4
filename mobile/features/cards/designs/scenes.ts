import type { BuiltInDesignId } from '@contract/modules/cards/designs';
import type { Scene } from './scene';
import { balloons } from './scenes/balloons';
import { bear } from './scenes/bear';
import { bees } from './scenes/bees';
import { bouquet } from './scenes/bouquet';
import { cake } from './scenes/cake';
import { coffee } from './scenes/coffee';
import { doorway } from './scenes/doorway';
import { lanterns } from './scenes/lanterns';
import { rocket } from './scenes/rocket';
import { rowers } from './scenes/rowers';
import { summit } from './scenes/summit';
import { viaduct } from './scenes/viaduct';

export const scenes: Record<BuiltInDesignId, Scene> = {
  bouquet,
  coffee,
  summit,
  rocket,
  bees,
  rowers,
  doorway,
  cake,
  balloons,
  lanterns,
  bear,
  viaduct,
};
