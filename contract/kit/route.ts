import type { z } from 'zod';
import type { ModuleId } from '@contract/module-ids';

export const apiPrefix = '/api/v1';

/**
 * Who may call a route.
 * - `public`: anyone.
 * - `session`: anyone signed in, even before the issued password is changed.
 * - `person`: anyone signed in for whom the route's module is on.
 * - `admin`: an admin, also while the module is off, so that content can be prepared.
 * - `person-or-admin`: either of the last two, for routes that admin screens share with everyone else.
 */
export const accessLevels = ['public', 'session', 'person', 'admin', 'person-or-admin'] as const;
type Access = (typeof accessLevels)[number];

interface RouteShape {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** Only for path parameters that are not UUIDs. */
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Strips unlisted fields. Without it the route answers 204. */
  response?: z.ZodType;
  /** Takes one multipart `file` in place of a JSON body. */
  upload?: true;
  /** Answers with a file in place of JSON. */
  download?: true;
  /** May take minutes, so a caller should wait longer than usual. */
  slow?: true;
}

export interface Route extends RouteShape {
  /** `null` for what is always on. */
  module: ModuleId | null;
}

export function defineRoutes<const Shapes extends Record<string, RouteShape>>(module: ModuleId | null, shapes: Shapes) {
  const routes = Object.entries(shapes).map(([name, shape]) => [name, { ...shape, module }]);
  return Object.fromEntries(routes) as { [Name in keyof Shapes]: Shapes[Name] & { module: ModuleId | null } };
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = R extends { params: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : Record<ParamNames<R['path']>, string>;

type SchemaAt<R, Key extends string> = R extends Record<Key, infer Schema extends z.ZodType> ? Schema : z.ZodVoid;

export type QueryOf<R extends Route> = z.output<SchemaAt<R, 'query'>>;
export type BodyOf<R extends Route> = z.output<SchemaAt<R, 'body'>>;
export type ResponseOf<R extends Route> = z.output<SchemaAt<R, 'response'>>;

/** What a caller passes: only the parts that the route has. */
export type InputOf<R extends Route> = ([ParamNames<R['path']>] extends [never] ? unknown : { params: ParamsOf<R> }) &
  (R extends { query: z.ZodType } ? { query?: Partial<QueryOf<R>> } : unknown) &
  (R extends { body: infer Schema extends z.ZodType } ? { body: z.input<Schema> } : unknown);

export function pathOf(route: Route, params: Record<string, unknown> = {}): string {
  return apiPrefix + route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
