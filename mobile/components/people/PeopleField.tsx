import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ModuleId } from '@contract/module-ids';
import type { Person } from '@contract/core/people';
import { useWorkspace } from '@/lib/session/use-workspace';
import { PickerField } from '../ui';
import type { FieldProps } from '../ui/FieldFrame';
import { pickPeople } from './PeoplePicker';

/** Those of these people who are known on this device; the others follow. */
export function usePickedPeople(ids: string[]): Person[] {
  const { people } = useWorkspace();
  useEffect(() => void people.load(ids), [people, ids]);
  const byId = useStore(people.byId);
  return ids.flatMap((id) => byId[id] ?? []);
}

export interface PeopleFieldProps extends FieldProps {
  value: string[];
  onChange(ids: string[]): void;
  /** Besides oneself. */
  excludeIds?: string[];
}

interface Props extends PeopleFieldProps {
  module: ModuleId;
  placeholder: string;
  describe?(people: Person[]): string;
}

const allNames = (people: Person[]) => people.map(({ displayName }) => displayName).join(', ');

/** A field for colleagues who have a module. */
export function PeopleField({ value, onChange, excludeIds = [], module, describe = allNames, ...frame }: Props) {
  const { people, userId } = useWorkspace();

  async function choose() {
    // Whoever is not known yet would drop out of the choice.
    await people.load(value);
    const chosen = value.flatMap((id) => people.byId.getState()[id] ?? []);
    const picked = await pickPeople({ title: frame.label, module, chosen, excludeIds: [userId, ...excludeIds] });
    if (!picked) return;
    void people.remember(picked);
    // A leaver is not in the picker's list, so there would be no other way to take them out.
    onChange(picked.flatMap(({ id, status }) => (status === 'active' ? id : [])));
  }

  return <PickerField {...frame} value={describe(usePickedPeople(value))} icon="person-add-outline" onPress={choose} />;
}
