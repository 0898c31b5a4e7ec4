import { queryOptions } from '@tanstack/react-query';
import { limits } from '@contract/limits';
import { cardRoutes } from '@contract/modules/cards/routes';
import type { AppreciationCard } from '@contract/modules/cards/schemas';
import type { MediaRef } from '@/services/media-cache';
import type { Workspace } from '@/services/workspace/workspace';

const queryKey = ['cards', 'received'];

export const pictureOf = (imageKey: string): MediaRef => ({ key: imageKey, owner: 'cards' });

/** If it fails, the next fetch sees that the server still has the card as unopened, and tries again. */
const reportOpened = ({ api }: Workspace, id: string) =>
  void api.call(cardRoutes.open, { params: { id } }).catch(() => undefined);

async function fetchAll(workspace: Workspace): Promise<AppreciationCard[]> {
  const { api, queries, media } = workspace;
  const cards: AppreciationCard[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.call(cardRoutes.list, { query: { box: 'received', limit: limits.pageSize, cursor } });
    cards.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  for (const imageKey of new Set(cards.flatMap(({ artwork }) => artwork?.imageKey ?? [])))
    void media.open(pictureOf(imageKey), { keep: true }).catch(() => undefined);

  const openedHere = new Map(queries.getQueryData<AppreciationCard[]>(queryKey)?.map(({ id, readAt }) => [id, readAt]));
  for (const card of cards.filter(({ id, readAt }) => !readAt && openedHere.get(id))) {
    card.readAt = openedHere.get(card.id)!;
    reportOpened(workspace, card.id);
  }
  return cards;
}

/** All of a person's cards, whole, kept on the device: each opens offline, even one that was never looked at. */
export const receivedCardsQuery = (workspace: Workspace) =>
  queryOptions<AppreciationCard[]>({ queryKey, queryFn: () => fetchAll(workspace), persister: workspace.persister });

/** Shows at once, also offline. */
export function replaceReceivedCard({ queries }: Workspace, card: AppreciationCard): void {
  queries.setQueryData<AppreciationCard[]>(queryKey, (cards) => cards?.map((old) => (old.id === card.id ? card : old)));
}

export function markOpened(workspace: Workspace, card: AppreciationCard): void {
  replaceReceivedCard(workspace, { ...card, readAt: new Date().toISOString() });
  reportOpened(workspace, card.id);
}
