import { cardOptionsSchema } from '@contract/modules/cards/options';
import type { ServerModule } from '@server/core/part';
import { routes } from './cards.routes';
import { deliveryJob, warnOfLeavers } from './delivery';
import { artworkKind } from './designs.service';
import { countScheduled } from './oversight.service';
import { addSampleCards } from './sample';
import { searchCards, visibleLetters } from './search';

export const cards: ServerModule = {
  id: 'cards',
  options: cardOptionsSchema,
  routes,
  jobs: [deliveryJob],
  // A design's picture is stationery: it is the same for everyone in the company who has cards.
  mediaRules: { [artworkKind]: async () => true },
  preparedByAdmins: [artworkKind],
  onPeopleChanged: warnOfLeavers,
  search: searchCards,
  visibleRecords: visibleLetters,
  impactOfLosing: countScheduled,
  addSample: addSampleCards,
};
