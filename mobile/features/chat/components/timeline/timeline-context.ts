import { createContext, use } from 'react';
import type { ComposerHandle } from '../sheets/message-menu';

/** The same for all rows of a chat. It never changes, so it makes none of them render again. */
export interface TimelineTools extends ComposerHandle {
  chatId: string;
  isGroup: boolean;
  jumpTo(seq: number): void;
}

export const TimelineContext = createContext<TimelineTools | null>(null);

export const useTimeline = (): TimelineTools => use(TimelineContext)!;
