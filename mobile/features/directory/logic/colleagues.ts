import type { User } from '@contract/core/people';
import { limits } from '@contract/limits';
import { phonePattern } from '@contract/modules/directory/phone-search';
import { directoryRoutes } from '@contract/modules/directory/routes';
import { createMatcher, foldText } from '@contract/rules/matcher';
import type { Api } from '@/api/create-api';

export type Colleague = Pick<
  User,
  'id' | 'displayName' | 'department' | 'role' | 'location' | 'workPhone' | 'photoKey' | 'status'
> & { searchText: string };

export interface DirectoryCopy {
  version: string;
  colleagues: Colleague[];
}

/** The whole directory, so that it can be searched offline. Unchanged, it costs one small request. */
export async function fetchDirectory(api: Api, known: DirectoryCopy | undefined): Promise<DirectoryCopy> {
  const { version } = await api.call(directoryRoutes.version);
  if (version === known?.version) return known;

  const colleagues: Colleague[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page = await api.call(directoryRoutes.list, { query: { limit: limits.pageSize, cursor } });
    for (const { id, displayName, department, role, location, workPhone, photoKey, status } of page.items) {
      colleagues.push({
        id,
        displayName,
        department,
        role,
        location,
        workPhone,
        photoKey,
        status,
        searchText: foldText([displayName, department, role].join('\n')),
      });
    }
    cursor = page.nextCursor;
  }
  return { version, colleagues };
}

/** The matching colleagues, each letter's under a heading. */
export function sectionsOf(colleagues: Colleague[], query: string): (Colleague | string)[] {
  const matchesWords = createMatcher(query);
  const pattern = phonePattern(query);
  const phone = pattern === undefined ? undefined : new RegExp(pattern);

  const sections = new Map<string, Colleague[]>();
  for (const colleague of colleagues) {
    if (!matchesWords(colleague.searchText) && !phone?.test(colleague.workPhone ?? '')) continue;
    const letter = /^\p{L}/u.exec(colleague.searchText)?.[0].toUpperCase() ?? '#';
    if (!sections.has(letter)) sections.set(letter, []);
    sections.get(letter)!.push(colleague);
  }
  return [...sections].flatMap(([letter, members]) => [letter, ...members]);
}

/** Swiss numbers in their usual groups; others as stored. */
export const formatPhone = (number: string): string =>
  number.replace(/^(\+41)(\d\d)(\d{3})(\d\d)(\d\d)$/, '$1 $2 $3 $4 $5');
