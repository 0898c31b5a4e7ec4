import type { Generated, Selectable } from 'kysely';

interface TreeItemColumns {
  id: string;
  companyId: string;
  name: string;
  nameKey: string;
  targetGroupIds: Generated<string[]>;
  binId: string | null;
  binnedAt: string | null;
}

interface FoldersTable extends TreeItemColumns {
  parentId: string | null;
  path: string;
  lineage: string[];
  editorIds: Generated<string[]>;
}

export interface FileColumns {
  mediaKey: string;
  sizeBytes: number;
  mimeType: string;
}

interface DocumentsTable extends TreeItemColumns, FileColumns {
  folderId: string;
  searchName: string;
  versionId: string;
  version: number;
  versionNote: string;
  uploadedAt: string;
  validUntil: string | null;
  expiryTold: Generated<boolean>;
  alwaysOnDevice: Generated<boolean>;
  requiresReading: Generated<boolean>;
  confirmFromVersion: number | null;
  dueOn: string | null;
  isPurged: Generated<boolean>;
}

declare module '@server/platform/database/tables' {
  interface Tables {
    documentFolders: FoldersTable;
    documents: DocumentsTable;
    documentVersions: FileColumns & {
      id: string;
      companyId: string;
      documentId: string;
      version: number;
      note: string;
      restoredFrom: number | null;
      uploaderId: string;
      uploadedAt: string;
      clientId: string | null;
    };
    documentMarks: {
      companyId: string;
      userId: string;
      documentId: string;
      isFavourite: Generated<boolean>;
      openedVersion: number | null;
      openedAt: string | null;
    };
    documentConfirmations: {
      companyId: string;
      documentId: string;
      userId: string;
      version: number;
      documentName: string;
      confirmedAt: string;
    };
    documentPages: { companyId: string; versionId: string; page: number; text: string; searchText: string };
    documentTerms: { companyId: string; versionId: string; slice: number; words: string; firstPages: number[] };
    documentWords: { companyId: string; word: string; uses: number };
  }
}

export type FolderRow = Selectable<FoldersTable>;
export type DocumentRow = Selectable<DocumentsTable>;

/** The `kind` under which a version holds its file. */
export const versionMediaKind = 'document-version';
