import { createStore } from 'zustand/vanilla';
import { peopleRoutes, type Person } from '@contract/core/people';
import type { Api } from '@/api/create-api';
import { nextTurn } from './next-turn';
import type { PersonStorage } from './storage/person-storage';

/** Names and photos by id, fetched in batches and kept for offline use. */
export function createPeopleCache(api: Api, storage: PersonStorage) {
  const archive = storage.archive<Record<string, Person>>('data', 'core');
  const byId = createStore<Record<string, Person>>(() => ({}));
  const asked = new Set<string>();
  let batch: { ids: string[]; done: Promise<void> } | undefined;

  /** Keeps people who came with another answer, such as those picked while offline. */
  async function remember(people: readonly Person[]): Promise<void> {
    // An unchanged person keeps their identity, so that nothing renders again.
    const changed = people.filter((person) => JSON.stringify(person) !== JSON.stringify(byId.getState()[person.id]));
    if (changed.length === 0) return;
    byId.setState(Object.fromEntries(changed.map((person) => [person.id, person])));
    await archive.write('people', byId.getState());
  }

  const fetchPeople = async (ids: string[]) => remember((await api.call(peopleRoutes.lookUp, { body: { ids } })).items);

  /** Resolves when these people are known, or cannot be for now. `refresh` tries them again. */
  async function load(ids: readonly string[]): Promise<void> {
    for (const id of ids) {
      if (asked.has(id)) continue;
      asked.add(id);
      batch ??= {
        ids: [],
        done: nextTurn()
          .then(() => {
            const due = batch!.ids;
            batch = undefined;
            return fetchPeople(due);
          })
          .catch(() => undefined),
      };
      batch.ids.push(id);
    }
    await batch?.done;
  }

  return {
    byId,
    load,
    remember,
    restore: async () => byId.setState((await archive.read('people')) ?? {}),
    refresh(): Promise<void> {
      const ids = [...asked];
      asked.clear();
      return load(ids);
    },
  };
}

export type PeopleCache = ReturnType<typeof createPeopleCache>;
