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
  /** Missing while there is only the first page. */
  version?: string;
  colleagues: Colleague[];
}

/** The whole directory, so that it can be searched offline. Unchanged, it costs one small request. */
export async function fetchDirectory(
  api: Api,
  known: DirectoryCopy | undefined,
  onFirstPage: (beginning: DirectoryCopy) => void,
): Promise<DirectoryCopy> {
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
    if (!known && !cursor && page.nextCursor) onFirstPage({ colleagues: [...colleagues] });
    cursor = page.nextCursor;
  }
  return { version, colleagues };
}

/** The matching colleagues, each letter's under a heading. */
export function sectionsOf(colleagues: Colleague[], query: string): (Colleague | string)[] {
  const matchesWords = createMatcher(query);
  const pattern = phonePattern(query);
  const phone = pattern === undefined ? undefined : new RegExp(pattern);

  const matches = ({ searchText, workPhone }: Colleague) => matchesWords(searchText) || phone?.test(workPhone ?? '');

  const sections: Record<string, (Colleague | string)[]> = {};
  let initial: number | undefined;
  let section: (Colleague | string)[] = [];
  for (const colleague of query ? colleagues.filter(matches) : colleagues) {
    if (colleague.searchText.codePointAt(0) !== initial) {
      initial = colleague.searchText.codePointAt(0);
      const letter = /^\p{L}/u.exec(colleague.searchText)?.[0].toUpperCase() ?? '#';
      section = sections[letter] ??= [letter];
    }
    section.push(colleague);
  }
  return Object.values(sections).flat();
}
