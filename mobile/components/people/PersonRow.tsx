import type { Person } from '@contract/core/people';
import { commonT } from '@/lib/i18n/locales';
import { personActionsFor } from '@/lib/parts/use-parts';
import { usePerson, useWorkspace } from '@/lib/session/use-workspace';
import type { Workspace } from '@/services/workspace/workspace';
import { ListRow, showActions } from '../ui';
import type { ListRowProps } from '../ui/ListRow';
import { Avatar } from './Avatar';

export const jobOf = ({ role, department, status }: Person): string =>
  status === 'active' ? [role, department].filter(Boolean).join(' · ') : commonT('formerColleague');

/** A colleague, with what the person's modules offer on them. */
export function showPerson(workspace: Workspace, person: Person): void {
  void showActions(person.displayName, personActionsFor(workspace, person), () => (
    <ListRow leading={<Avatar of={person} size={54} />} title={jobOf(person) || person.displayName} />
  ));
}

/** A colleague by id. A tap offers the actions on a person, unless `onPress` says otherwise. */
export function PersonRow({ id, ...row }: { id: string } & Partial<ListRowProps>) {
  const workspace = useWorkspace();
  const person = usePerson(id);
  return (
    <ListRow
      leading={<Avatar of={person} />}
      title={person?.displayName ?? '…'}
      subtitle={person && jobOf(person)}
      trailing={null}
      onPress={() => person && showPerson(workspace, person)}
      {...row}
    />
  );
}
