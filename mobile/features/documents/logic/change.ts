import type { InputOf, Route } from '@contract/kit/route';
import type { InputArgument } from '@/api/create-api';
import type { Workspace } from '@/services/workspace/workspace';

/** Calls a route from a menu or a sheet, and refreshes what shows documents. */
export const change = <R extends Route>({ api, queries }: Workspace, route: R, input: InputOf<R>) =>
  api
    .call(route, ...([input] as InputArgument<R>))
    .finally(() => void queries.invalidateQueries({ queryKey: ['documents'] }));

/** Only what was edited, so that saving does not undo what a colleague changed meanwhile. */
export const changedFrom = <Values extends object>(before: Partial<Values>, values: Values): Partial<Values> =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key as keyof Values]),
    ),
  ) as Partial<Values>;
