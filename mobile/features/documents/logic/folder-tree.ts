import { folderRoutes, type Folder } from '@contract/modules/documents/folders';
import { limits } from '@contract/limits';
import { queryKeyOf } from '@/services/server-data';
import type { Workspace } from '@/services/workspace/workspace';

/** The whole tree as one stored query, so that any folder opens offline. */
export const folderTreeQuery = ({ api, persister }: Workspace) => ({
  queryKey: queryKeyOf(folderRoutes.list),
  persister,
  async queryFn(): Promise<Folder[]> {
    const folders: Folder[] = [];
    let cursor: string | null | undefined;
    do {
      const page = await api.call(folderRoutes.list, {
        query: { limit: limits.pageSize, cursor: cursor ?? undefined },
      });
      folders.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return folders;
  },
});

/** The folders from the top down to this one. */
export function trailTo(folders: Folder[], id: string | null): Folder[] {
  const folder = folders.find((candidate) => candidate.id === id);
  // A tree fetched in the middle of a move could hold a ring.
  const others = folders.filter((candidate) => candidate !== folder);
  return folder ? [...trailTo(others, folder.parentId), folder] : [];
}
