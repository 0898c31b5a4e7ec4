import type { StoredDocument } from '@contract/modules/documents/documents';
import { documentOptionsSchema } from '@contract/modules/documents/options';
import { showError } from '@/lib/toast';
import { shareFile } from '@/services/files/share-file';
import type { Workspace } from '@/services/workspace/workspace';
import { createLibrary } from '../logic/library';

export const allowsSharing = ({ me }: Workspace): boolean =>
  documentOptionsSchema.parse(me.getState().moduleViews.documents?.options ?? {}).allowSharing;

export function shareDocument(workspace: Workspace, document: StoredDocument): void {
  const isOffline = workspace.connection.status.getState() === 'offline';
  workspace
    .instance(createLibrary)
    .open(document, { isOffline })
    .then(({ uri, document: { mimeType } }) => shareFile({ uri, name: document.name, mimeType }))
    .catch(showError);
}
