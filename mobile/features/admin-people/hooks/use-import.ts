import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { importEvents, importRoutes } from '@contract/core/staff-import';
import type { LocalFile } from '@/api/local-file';
import { useWorkspace } from '@/lib/session/use-workspace';
import { pickFiles } from '@/services/files/pick-files';

/** A staff list's way from the picker through the preview to the import. */
export function useImport() {
  const { api, connection } = useWorkspace();
  const [fraction, setFraction] = useState(0);
  useEffect(() => connection.on(importEvents.progress, ({ done, total }) => setFraction(done / total)), [connection]);

  const preview = useMutation({
    mutationFn: (file: LocalFile) => api.upload(importRoutes.run, { query: { dryRun: true } }, file),
  });
  const run = useMutation({
    gcTime: 0,
    onMutate: () => setFraction(0),
    mutationFn: () => api.upload(importRoutes.run, { query: { skipProblems: true } }, preview.variables!),
  });

  async function choose() {
    const [file] = await pickFiles();
    if (!file) return;
    run.reset();
    preview.mutate(file);
  }

  return { preview, run, fraction, choose };
}
