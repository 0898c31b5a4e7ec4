import { documentOptionsSchema } from '@contract/modules/documents/options';
import type { ServerModule } from '@server/core/part';
import { mayReadVersion, visibleDocumentIds } from './access';
import { purgeJob } from './bin.service';
import { routes } from './documents.routes';
import { groupUses, impactOfLosing } from './impact';
import { expiryJob } from './notices';
import { moveReaders } from './reader-counts';
import { addHandbook } from './sample/handbook';
import { createExtractor } from './search/extractor';
import { indexJob } from './search/index-job';
import { searchDocuments } from './search/search';
import { versionMediaKind } from './tables';

export const documents: ServerModule = {
  id: 'documents',
  routes,
  options: documentOptionsSchema,
  jobs: [indexJob, expiryJob, purgeJob],
  mediaRules: { [versionMediaKind]: mayReadVersion },
  preparedByAdmins: [versionMediaKind],
  onPeopleChanged: moveReaders,
  search: searchDocuments,
  visibleRecords: visibleDocumentIds,
  groupUses,
  impactOfLosing,
  addSample: addHandbook,
  stop: async (ctx) => ctx.instance(createExtractor).stop(),
};
