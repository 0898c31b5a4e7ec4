import { documentRoutes } from '@contract/modules/documents/documents';
import { binRoutes, folderRoutes } from '@contract/modules/documents/folders';
import { readingRoutes } from '@contract/modules/documents/reading';
import { handle } from '@server/core/route-handler';
import { binDocument, binFolder, listBin, purgeFromBin, restoreFromBin } from './bin.service';
import { listDocuments, listForDevice, viewDocument } from './documents.queries';
import { createDocument, markOpened, setFavourite, updateDocument } from './documents.service';
import { createFolder, listFolders, updateFolder } from './folders.service';
import { exportReport } from './reading-export';
import { getReport, listReaders, listReports } from './reading.queries';
import { confirmReading, remindMissing } from './reading.service';
import { listVersions, replaceDocument, restoreVersion } from './versions.service';

export const routes = [
  handle(documentRoutes.list, ({ ctx, caller, query }) => listDocuments(ctx, caller, query)),
  handle(documentRoutes.get, ({ ctx, caller, params }) => viewDocument(ctx, caller, params.id)),
  handle(documentRoutes.create, ({ ctx, caller, body }) => createDocument(ctx, caller, body)),
  handle(documentRoutes.update, ({ ctx, caller, params, body }) => updateDocument(ctx, caller, params.id, body)),
  handle(documentRoutes.remove, ({ ctx, caller, params }) => binDocument(ctx, caller, params.id)),
  handle(documentRoutes.versions, ({ ctx, caller, params, query }) => listVersions(ctx, caller, params.id, query)),
  handle(documentRoutes.replace, ({ ctx, caller, params, body }) => replaceDocument(ctx, caller, params.id, body)),
  handle(documentRoutes.restoreVersion, ({ ctx, caller, params, body }) =>
    restoreVersion(ctx, caller, params.id, params.versionId, body),
  ),
  handle(documentRoutes.setFavourite, ({ ctx, caller, params, body }) =>
    setFavourite(ctx, caller, params.id, body.isFavourite),
  ),
  handle(documentRoutes.markOpened, ({ ctx, caller, params, body }) =>
    markOpened(ctx, caller, params.id, body.version),
  ),
  handle(documentRoutes.confirm, ({ ctx, caller, params, body }) =>
    confirmReading(ctx, caller, params.id, body.version),
  ),
  handle(documentRoutes.forDevice, ({ ctx, caller, query, body }) => listForDevice(ctx, caller, body, query)),

  handle(folderRoutes.list, ({ ctx, caller, query }) => listFolders(ctx, caller, query)),
  handle(folderRoutes.create, ({ ctx, caller, body }) => createFolder(ctx, caller, body)),
  handle(folderRoutes.update, ({ ctx, caller, params, body }) => updateFolder(ctx, caller, params.id, body)),
  handle(folderRoutes.remove, ({ ctx, caller, params }) => binFolder(ctx, caller, params.id)),

  handle(binRoutes.list, ({ ctx, caller, query }) => listBin(ctx, caller, query)),
  handle(binRoutes.restore, ({ ctx, caller, params }) => restoreFromBin(ctx, caller, params.id)),
  handle(binRoutes.purge, ({ ctx, caller, params }) => purgeFromBin(ctx, caller, params.id)),

  handle(readingRoutes.list, ({ ctx, caller, query }) => listReports(ctx, caller, query)),
  handle(readingRoutes.get, ({ ctx, caller, params, query }) => getReport(ctx, caller, params.id, query.allGroups)),
  handle(readingRoutes.readers, ({ ctx, caller, params, query }) => listReaders(ctx, caller, params.id, query)),
  handle(readingRoutes.remind, ({ ctx, caller, params }) => remindMissing(ctx, caller, params.id)),
  handle(readingRoutes.export, ({ ctx, caller, params }) => exportReport(ctx, caller, params.id)),
];
