import type { Message } from '@contract/modules/chat/message';

type Neighbour = Pick<Message, 'senderId' | 'createdAt'> | undefined;

const runGapMs = 2 * 60_000;

const dayOf = (time: string) => new Date(time).toDateString();

export const startsDay = (previous: Neighbour, { createdAt }: NonNullable<Neighbour>): boolean =>
  !previous || dayOf(previous.createdAt) !== dayOf(createdAt);

/** One sender's bubbles touch while they are under two minutes apart. */
export const areOneRun = (earlier: Neighbour, later: Neighbour): boolean =>
  Boolean(earlier?.senderId) &&
  earlier!.senderId === later?.senderId &&
  Math.abs(Date.parse(later.createdAt) - Date.parse(earlier!.createdAt)) < runGapMs &&
  !startsDay(earlier, later);
