import { randomUUID } from 'node:crypto';
import { moduleRoutes } from '@contract/core/modules';
import { searchRoutes } from '@contract/core/search';
import { cardRoutes } from '@contract/modules/cards/routes';

export const cardFor = (recipients, extra = {}) => ({
  clientId: randomUUID(),
  toIds: recipients.map(({ id }) => id),
  design: 'bouquet',
  message: 'Merci vielmal',
  ...extra,
});

export const sendCard = (sender, recipients, extra) =>
  sender.call(cardRoutes.send, { body: cardFor(recipients, extra) });

export const cardsOf = async (person, box = 'received') =>
  (await person.call(cardRoutes.list, { query: { box } })).items;

export const searchCards = async (person, q) =>
  (await person.call(searchRoutes.search, { query: { q, module: 'cards' } })).items;

export const setUpCards = (admin, settings) =>
  admin.call(moduleRoutes.update, { params: { id: 'cards' }, body: { enabled: true, ...settings } });

/** The kinds of a person's stored notifications, oldest first. */
export async function noticesOf(server, person) {
  const stored = server.ctx.db.selectFrom('notifications').select('kind').where('userId', '=', person.id);
  return (await stored.where('module', '=', 'cards').orderBy('createdAt').execute()).map(({ kind }) => kind);
}
