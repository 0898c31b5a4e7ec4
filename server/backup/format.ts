import { z } from 'zod';

// After the manifest come `tables/<name>/<page>.json`, each a list of rows whose values are text or null,
// and then `media/<blob id>`.

export const manifestName = 'manifest.json';
export const archiveFormat = 1;

export const manifestSchema = z.object({
  format: z.number(),
  createdAt: z.string(),
  migrations: z.array(z.string()),
  /** The columns of each table, in the order of its rows' values. */
  tables: z.record(z.string(), z.array(z.string())),
  sequences: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const pageName = (table: string, page: number): string => `tables/${table}/${page}.json`;
export const tableOfPage = (name: string): string | undefined => /^tables\/([^/]+)\/\d+\.json$/.exec(name)?.[1];

export const blobName = (id: string): string => `media/${id}`;
export const blobIdOf = (name: string): string | undefined => /^media\/([0-9a-f-]{36})$/.exec(name)?.[1];

export interface Totals {
  rows: number;
  files: number;
}
