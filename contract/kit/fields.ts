import { z } from 'zod';
import { limits } from '@contract/limits';

export const idSchema = z.guid().toLowerCase();

/** A set of ids: repeats are dropped. */
export const idListSchema = (max: number) =>
  z
    .array(idSchema)
    .max(max)
    .overwrite((ids) => [...new Set(ids)]);

/** Group ids. Empty means everyone. */
export const audienceSchema = idListSchema(limits.groupsPerAudience);

export const timeSchema = z.iso.datetime({ offset: true });

export const nameSchema = z.string().normalize('NFC').trim().min(1).max(limits.nameLength);

/** A bare language code such as `de` or `sq`. */
export const languageSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z]{2,3}$/);

export const searchTextSchema = z.string().trim().max(limits.searchLength);

/** A switch in a query, off unless given. */
export const flagSchema = z.stringbool().default(false);

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(limits.pageSize).default(50),
  cursor: z.string().max(2_000).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
