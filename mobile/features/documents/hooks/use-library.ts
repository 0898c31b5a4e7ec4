import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { StoredDocument } from '@contract/modules/documents/documents';
import { useWorkspace } from '@/lib/session/use-workspace';
import { confirmationOf } from '../logic/documents-logic';
import { createLibrary, type LibraryState } from '../logic/library';

export const useLibrary = <Part>(pick: (state: LibraryState) => Part): Part =>
  useStore(useWorkspace().instance(createLibrary).state, pick);

const dueOrder = ({ dueOn }: StoredDocument) => dueOn ?? '9999';

/** What the person still has to confirm, the most urgent first. It holds offline. */
export function useToRead(): StoredDocument[] {
  const entries = useLibrary((state) => state.entries);
  const unsent = useStore(useWorkspace().outbox.items);
  return useMemo(() => {
    const isOnItsWay = (document: StoredDocument) => {
      const confirmation = confirmationOf(unsent, document);
      return confirmation && !confirmation.failure;
    };
    return Object.values(entries)
      .map(({ document }) => document)
      .filter((document) => document.mustConfirm && !isOnItsWay(document))
      .sort((a, b) => dueOrder(a).localeCompare(dueOrder(b)) || a.name.localeCompare(b.name));
  }, [entries, unsent]);
}
