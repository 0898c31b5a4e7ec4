import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Folder } from '@contract/modules/documents/folders';
import { useWorkspace } from '@/lib/session/use-workspace';
import { folderTreeQuery } from '../logic/folder-tree';

export const useFolderTree = (): UseQueryResult<Folder[]> => useQuery(folderTreeQuery(useWorkspace()));
