import { cardAdminRoutes, cardRoutes, letterRoutes, wallRoutes } from '@contract/modules/cards/routes';
import { handle, type RouteHandler } from '@server/core/route-handler';
import { getReceivedCard, listCards } from './cards.queries';
import { consentToWall, openCard, removeCard, reportCard, thankForCard } from './cards.service';
import { addDesign, readCatalogue, removeDesign, setValues, switchDesign } from './designs.service';
import { getLetter, listCopies, listLetters } from './letters.queries';
import { cancelLetter, removeSignature, sendLetter, signLetter, updateLetter } from './letters.service';
import { closeReport, listReports } from './oversight.service';
import { readTotals } from './totals';
import { applaud, listWall, offerToWall, takeDown } from './wall.service';

export const routes: RouteHandler[] = [
  handle(cardRoutes.designs, async ({ ctx, caller }) => {
    const catalogue = await readCatalogue(ctx, caller.companyId);
    return { ...catalogue, items: catalogue.items.filter(({ enabled }) => enabled) };
  }),
  handle(cardRoutes.send, ({ ctx, caller, body }) => sendLetter(ctx, caller, body)),
  handle(cardRoutes.list, ({ ctx, caller, query }) => listCards(ctx, caller, query)),
  handle(cardRoutes.get, ({ ctx, caller, params }) => getReceivedCard(ctx, caller, params.id)),
  handle(cardRoutes.open, ({ ctx, caller, params }) => openCard(ctx, caller, params.id)),
  handle(cardRoutes.thank, ({ ctx, caller, params, body }) => thankForCard(ctx, caller, params.id, body.text)),
  handle(cardRoutes.consent, ({ ctx, caller, params, body }) => consentToWall(ctx, caller, params.id, body.agreed)),
  handle(cardRoutes.report, ({ ctx, caller, params, body }) => reportCard(ctx, caller, params.id, body.reason)),
  handle(cardRoutes.remove, ({ ctx, caller, params }) => removeCard(ctx, caller, params.id)),

  handle(letterRoutes.list, ({ ctx, caller, query }) => listLetters(ctx, caller, query)),
  handle(letterRoutes.get, ({ ctx, caller, params }) => getLetter(ctx, caller, params.id)),
  handle(letterRoutes.copies, ({ ctx, caller, params, query }) => listCopies(ctx, caller, params.id, query)),
  handle(letterRoutes.update, ({ ctx, caller, params, body }) => updateLetter(ctx, caller, params.id, body)),
  handle(letterRoutes.cancel, ({ ctx, caller, params }) => cancelLetter(ctx, caller, params.id)),
  handle(letterRoutes.sign, ({ ctx, caller, params, body }) => signLetter(ctx, caller, params.id, body.note)),
  handle(letterRoutes.unsign, ({ ctx, caller, params }) => removeSignature(ctx, caller, params.id, params.userId)),
  handle(letterRoutes.offer, ({ ctx, caller, params, body }) => offerToWall(ctx, caller, params.id, body.offered)),

  handle(wallRoutes.list, ({ ctx, caller, query }) => listWall(ctx, caller, query)),
  handle(wallRoutes.applaud, ({ ctx, caller, params, body }) => applaud(ctx, caller, params.id, body.applauded)),

  handle(cardAdminRoutes.designs, ({ ctx, caller }) => readCatalogue(ctx, caller.companyId)),
  handle(cardAdminRoutes.addDesign, ({ ctx, caller, body }) => addDesign(ctx, caller, body)),
  handle(cardAdminRoutes.switchDesign, ({ ctx, caller, params, body }) =>
    switchDesign(ctx, caller, params.id, body.enabled),
  ),
  handle(cardAdminRoutes.removeDesign, ({ ctx, caller, params }) => removeDesign(ctx, caller, params.id)),
  handle(cardAdminRoutes.setValues, ({ ctx, caller, body }) => setValues(ctx, caller, body.values)),
  handle(cardAdminRoutes.reports, ({ ctx, caller, query }) => listReports(ctx, caller, query)),
  handle(cardAdminRoutes.closeReport, ({ ctx, caller, params, body }) =>
    closeReport(ctx, caller, params.id, body.removeCard),
  ),
  handle(cardAdminRoutes.takeDown, ({ ctx, caller, params }) => takeDown(ctx, caller, params.id)),
  handle(cardAdminRoutes.totals, ({ ctx, caller }) => readTotals(ctx, caller.companyId)),
];
