import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { Chat } from '@contract/modules/chat/chat';
import { useWorkspace } from '@/lib/session/use-workspace';
import { loadMessages } from '../logic/history';
import { useThread } from './use-chats';

/** Where the list opens: at the newest message, or at this one. */
export interface Opening {
  seq?: number;
  /** Whether it was looked for, and so lights up. */
  isHit?: boolean;
}

const firstRows = 40;
const rowsPerStep = 100;

/**
 * The list has a row for each `seq` from `fromSeq` on. It grows upwards once older messages are loaded; rows that a
 * jump has skipped load as they come near the screen.
 */
export function useHistory({ id, startSeq, lastSeq }: Chat, opening: Opening) {
  const workspace = useWorkspace();
  const status = useStore(workspace.connection.status);
  const generation = useThread(id, (thread) => thread.generation);
  const [start] = useState(Math.min(opening.seq ?? lastSeq, lastSeq));
  const [loadedFrom, setLoadedFrom] = useState<number>();
  const [error, setError] = useState<unknown>();
  const wanted = useRef({ from: start - firstRows, to: start + firstRows });
  const isLoading = useRef(false);

  const load = useCallback(async () => {
    if (isLoading.current) return;
    isLoading.current = true;
    const lower = (seq: number) => setLoadedFrom((current) => Math.min(current ?? seq, seq));
    for (let span; span !== wanted.current;) {
      span = wanted.current;
      // One more, since a row's divider and corners depend on the message before it.
      const loaded = await loadMessages(workspace, id, span.from - 1, span.to, lower);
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

  const fromSeq = loadedFrom === undefined ? undefined : Math.max(startSeq, loadedFrom) + 1;
  return { fromSeq, error, retry, showNear };
}
