import type { BodyOf, ParamsOf, QueryOf, ResponseOf, Route } from '@contract/kit/route';
import type { Download, UploadedFile } from '@server/platform/http/files';
import type { Session } from './accounts/sessions';
import type { Caller } from './caller';
import type { Context } from './context';

type RouteRequest<R extends Route> = {
  ctx: Context;
  params: ParamsOf<R>;
  query: QueryOf<R>;
  body: BodyOf<R>;
} & (R['access'] extends 'public' ? unknown : { caller: Caller; session: Session }) &
  (R extends { upload: true } ? { file: UploadedFile } : unknown);

type RouteResult<R extends Route> = R extends { download: true } ? Download : ResponseOf<R>;

export interface RouteHandler {
  route: Route;
  run(request: never): Promise<unknown>;
}

/** Binds a declared route to its code, which runs only after the gate and validation. */
export const handle = <R extends Route>(
  route: R,
  run: (request: RouteRequest<R>) => Promise<RouteResult<R>>,
): RouteHandler => ({ route, run });
