import { moduleIds } from '@contract/module-ids';
import type { PartLogic, Workspace } from './workspace';

/** Starts and stops parts as the person's modules change. */
export function createRunningParts(workspace: Workspace, parts: PartLogic[]) {
  const stoppers = new Map<PartLogic, (() => void) | undefined>();

  function stop(part: PartLogic): void {
    stoppers.get(part)?.();
    stoppers.delete(part);
  }

  return {
    follow(): void {
      const { modules } = workspace.me.getState();
      for (const part of parts) {
        const isOn = part.id === null || modules.includes(part.id);
        if (isOn && !stoppers.has(part)) stoppers.set(part, part.start?.(workspace));
        if (!isOn && stoppers.has(part)) {
          stop(part);
          workspace.queries.removeQueries({ queryKey: [part.id] });
        }
      }
    },

    /** A hidden module's content leaves the device, also when the app was killed while that was under way. */
    async forgetHidden(): Promise<void> {
      const { modules } = workspace.me.getState();
      await Promise.all(
        moduleIds.filter((id) => !modules.includes(id)).map((id) => workspace.storage.forgetFetched(id)),
      );
    },

    catchUp: () => Promise.all([...stoppers.keys()].map((part) => part.catchUp?.(workspace))),

    stopAll: () => [...stoppers.keys()].forEach(stop),
  };
}
