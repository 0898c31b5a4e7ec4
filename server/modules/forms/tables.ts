import type { Generated } from 'kysely';
import type { Field, Submission } from '@contract/modules/forms/schemas';
import type { Json } from '@server/platform/database/tables';

interface SharedColumns {
  id: Generated<string>;
  companyId: string;
  clientId: string | null;
  title: string;
  fields: Json<Field[]>;
  approverIds: string[];
  searchText: string;
}

declare module '@server/platform/database/tables' {
  interface Tables {
    formTemplates: SharedColumns;
    formSubmissions: SharedColumns & {
      templateId: string;
      userId: string;
      values: Json<Submission['values']>;
      attachmentKeys: string[];
      status: Generated<Submission['status']>;
      decidedBy: string | null;
      decisionComment: string | null;
      decidedAt: string | null;
      createdAt: string;
    };
  }
}
