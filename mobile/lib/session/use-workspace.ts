import { createContext, use, useEffect, useMemo } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import type { Me } from '@contract/core/accounts';
import type { Person } from '@contract/core/people';
import type { ModuleId } from '@contract/module-ids';
import type { Workspace } from '@/services/workspace/workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('This component needs a signed-in person');
  return workspace;
}

export const useMe = (): Me => useStore(useWorkspace().me);

export const useHasModule = (id: ModuleId): boolean => useStore(useWorkspace().me, (me) => me.modules.includes(id));

/** The company's options for a module. */
export function useModuleOptions<Schema extends z.ZodObject>(id: ModuleId, schema: Schema): z.output<Schema> {
  const options = useStore(useWorkspace().me, (me) => me.moduleViews[id]?.options);
  return useMemo(() => schema.parse(options ?? {}), [schema, options]);
}

export const useIsOffline = (): boolean => useStore(useWorkspace().connection.status, (status) => status === 'offline');

/** A colleague's name and photo, leavers included; `undefined` until known. */
export function usePerson(id: string | null | undefined): Person | undefined {
  const { people } = useWorkspace();
  useEffect(() => {
    if (id) void people.load([id]);
  }, [people, id]);
  return useStore(people.byId, (byId) => (id ? byId[id] : undefined));
}
