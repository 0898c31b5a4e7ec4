import { Refusal, type RefusalBody } from '@contract/kit/refusal';
import { serveReader } from '@server/platform/file-reader/serve-reader';
import { readEntries, type CompanyFacts, type StaffList } from './read-entries';
import { readTable } from './read-table';

export interface ListRequest extends CompanyFacts {
  bytes: Uint8Array;
}

export type ListAnswer = StaffList | { status: number; body: RefusalBody };

serveReader(import.meta.url, async ({ bytes, ...company }: ListRequest): Promise<ListAnswer> => {
  try {
    return readEntries(await readTable(Buffer.from(bytes)), company);
  } catch (error) {
    if (error instanceof Refusal) return { status: error.status, body: error.body };
    throw error;
  }
});
