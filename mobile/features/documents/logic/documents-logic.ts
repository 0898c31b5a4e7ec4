import { moduleEvents } from '@contract/core/modules';
import { documentRoutes } from '@contract/modules/documents/documents';
import type { OutboxItem } from '@/services/outbox/outbox-item';
import type { OutboxKind, PartLogic } from '@/services/workspace/workspace';
import { createLibrary } from './library';

interface Confirmation {
  documentId: string;
  version: number;
  name: string;
}

export const confirmationKind: OutboxKind<Confirmation> = {
  module: 'documents',
  kind: 'confirmation',
  async send(workspace, { payload: { documentId, version } }) {
    await workspace.api.call(documentRoutes.confirm, { params: { id: documentId }, body: { version } });
    // Before the item leaves the outbox, so that the request to read does not show again in between.
    await Promise.allSettled([
      workspace.instance(createLibrary).refresh(),
      workspace.queries.invalidateQueries({ queryKey: ['documents'] }, { cancelRefetch: false }),
    ]);
  },
  describe: ({ name }) => name,
};

export const confirmationOf = (items: OutboxItem[], { id, version }: { id: string; version: number }) =>
  (items as OutboxItem<Confirmation>[]).find(
    ({ module, payload }) => module === 'documents' && payload.documentId === id && payload.version === version,
  );

const gatherChangesMs = 300;

export const documentsLogic = {
  id: 'documents',
  outboxKinds: [confirmationKind],
  catchUp: (workspace) => workspace.instance(createLibrary).sync(),
  start(workspace) {
    const library = workspace.instance(createLibrary);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopListening = workspace.connection.on(moduleEvents.dataChanged, ({ topic }) => {
      if (topic !== 'documents') return;
      timer ??= setTimeout(() => {
        timer = undefined;
        // What fails here is made up for by the next change or connect.
        library.sync().catch(() => undefined);
      }, gatherChangesMs);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
      library.forget();
    };
  },
} satisfies PartLogic;
