import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { Chat } from '@contract/modules/chat/chat';
import { useWorkspace } from '@/lib/session/use-workspace';
import { chatStoreOf } from '../logic/chat-store';
import { holeIn, loadMessages } from '../logic/history';
import { useThread } from './use-chats';

/** Where the list opens: at the newest message, or at this one. */
export interface Opening {
  seq?: number;
  /** Whether it was looked for, and so lights up. */
  isHit?: boolean;
}

export const firstRows = 40;
const rowsPerStep = 100;

interface Reach {
  oldestSeq?: number;
  /** Rows that were shown without the message before them. No run crosses one, so it keeps its height. */
  seams: number[];
}

const extendedTo = (seq: number, isSeam: boolean, reach: Reach): Reach =>
  seq >= (reach.oldestSeq ?? Infinity)
    ? reach
    : { oldestSeq: seq, seams: isSeam ? [...reach.seams, seq] : reach.seams };

const lingerMs = 150;

/** For a chat that stays in view in a list: its newest messages come into memory, so that opening it waits for no disk. */
export function useReadyToOpen({ id, lastSeq }: Chat): void {
  const store = chatStoreOf(useWorkspace());
  useEffect(() => {
    const timer = setTimeout(() => {
      const hole = holeIn(store.threadOf(id), lastSeq - firstRows - 1, lastSeq);
      // If the disk fails, the opened chat says so.
      if (hole) store.recall(id, hole.first, hole.last).catch(() => undefined);
    }, lingerMs);
    return () => clearTimeout(timer);
  }, [store, id, lastSeq]);
}

/**
 * The list has a row for each `seq` from `fromSeq` on. It grows upwards once older messages are loaded; rows that a
 * jump has skipped load as they come near the screen.
 */
export function useHistory({ id, startSeq, lastSeq }: Pick<Chat, 'id' | 'startSeq' | 'lastSeq'>, opening: Opening) {
  const workspace = useWorkspace();
  const status = useStore(workspace.connection.status);
  const generation = useThread(id, (thread) => thread.generation);
  const [start] = useState(Math.min(opening.seq ?? lastSeq, lastSeq));
  const [{ oldestSeq, seams }, setReach] = useState((): Reach => {
    const isInMemory = !holeIn(chatStoreOf(workspace).threadOf(id), start - firstRows - 1, start + firstRows);
    return { oldestSeq: isInMemory ? start - firstRows : undefined, seams: [] };
  });
  const [error, setError] = useState<unknown>();
  const wanted = useRef({ from: start - firstRows, to: start + firstRows });
  const isLoading = useRef(false);

  const load = useCallback(async () => {
    if (isLoading.current) return;
    isLoading.current = true;
    for (let span; span !== wanted.current;) {
      const { from, to } = (span = wanted.current);
      let reached = Infinity;
      // One more, since a row's name and corners depend on the message before it.
      const loaded = await loadMessages(workspace, id, from - 1, to, (seq) => {
        reached = seq;
        if (seq < from) setReach((reach) => extendedTo(from, false, reach));
        else setReach((reach) => (reach.oldestSeq === undefined ? extendedTo(seq, true, reach) : reach));
      });
      if (loaded.error) setReach((reach) => extendedTo(reached, true, reach));
      setError(loaded.error);
    }
    isLoading.current = false;
  }, [workspace, id]);

  const retry = useCallback(() => {
    wanted.current = { ...wanted.current };
    void load();
  }, [load]);
  useEffect(retry, [retry, status, generation]);

  const showNear = useCallback(
    (seq: number) => {
      const { from, to } = wanted.current;
      if (seq - firstRows / 2 > from && seq + firstRows / 2 < to) return;
      wanted.current = { from: seq - rowsPerStep, to: seq + rowsPerStep };
      void load();
    },
    [load],
  );

  const fromSeq = oldestSeq === undefined ? undefined : Math.max(startSeq + 1, oldestSeq);
  return { fromSeq, seams, error, retry, showNear };
}
