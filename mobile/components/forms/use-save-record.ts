import type { BodyOf, InputOf, Route } from '@contract/kit/route';
import { useRouteAction } from '@/lib/hooks/use-route';
import type { Attempt } from './use-online-form';

/** Changes the record with this `id`, or without one creates it. Resolves to its id. */
export function useSaveRecord<Create extends Route, Update extends Route>(
  routes: { create: Create; update: Update },
  id: string | undefined,
): (draft: BodyOf<Update> & Omit<BodyOf<Create>, 'clientId'>, attempt: Attempt) => Promise<string> {
  const create = useRouteAction(routes.create);
  const update = useRouteAction(routes.update);
  return async (draft, { clientId, mayBeStored }) => {
    const record = id
      ? { id }
      : ((await create.mutateAsync({ body: { ...(draft as object), clientId } } as InputOf<Create>)) as { id: string });
    if (id || mayBeStored) await update.mutateAsync({ params: { id: record.id }, body: draft } as InputOf<Update>);
    return record.id;
  };
}
