import type { Me } from '@contract/core/accounts';
import { moduleIdSchema, type ModuleId } from '@contract/module-ids';

const firstSegment = (path: string) => path.replace(/^\//, '').split(/[/?#]/)[0];

/** The module that a path or a route's name belongs to. */
export const moduleOfPath = (path: string): ModuleId | undefined => moduleIdSchema.safeParse(firstSegment(path)).data;

export function mayOpen(
  path: string,
  { modules, user }: Pick<Me, 'modules'> & { user: { isAdmin: boolean } },
): boolean {
  if (firstSegment(path) === 'admin') return user.isAdmin;
  const module = moduleOfPath(path);
  return module === undefined || modules.includes(module);
}

/** The screen that a link to this company's server opens, or `undefined` for any other link. */
export const appPathOf = (link: string, serverUrl: string): string | undefined =>
  link.startsWith(`${serverUrl}/`) && !link.startsWith(`${serverUrl}//`) ? link.slice(serverUrl.length) : undefined;
