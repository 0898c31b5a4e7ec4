import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { letterRoutes } from '@contract/modules/cards/routes';
import type { AppreciationCard, Letter } from '@contract/modules/cards/schemas';
import { useRouteList } from '@/lib/hooks/use-route';
import { useWorkspace } from '@/lib/session/use-workspace';
import { receivedCardsQuery } from '../logic/received-cards';
import { useQueuedCards } from './use-queued-cards';

export const useReceivedCards = (): UseQueryResult<AppreciationCard[]> => useQuery(receivedCardsQuery(useWorkspace()));

const useUnopenedCount = (): number => useReceivedCards().data?.filter(({ readAt }) => !readAt).length ?? 0;

export const useLettersToSign = (): Letter[] =>
  useRouteList(letterRoutes.list, { query: { box: 'to-sign' } }, { offline: true }).data ?? [];

export const useWaitingCount = (): number => useUnopenedCount() + useLettersToSign().length;

/** Cards that the server refused after they had waited in the outbox. */
export const useUnsentCount = (): number => useQueuedCards().filter(({ failure }) => failure).length;

export const useCardsBadge = (): number => useWaitingCount() + useUnsentCount();
