import { pickPeople } from '@/components/people/PeoplePicker';
import { PickerField } from '@/components/ui';
import type { FieldProps } from '@/components/ui/FieldFrame';
import { useWorkspace } from '@/lib/session/use-workspace';
import { usePickedPeople } from '../hooks/use-picked';
import { useT } from '../locales';
import { namesOf } from '../wording';

interface Props extends FieldProps {
  value: string[];
  onChange(ids: string[]): void;
  /** Besides oneself. */
  excludeIds: string[];
}

export function PeopleField({ value, onChange, excludeIds, ...frame }: Props) {
  const t = useT();
  const { people, userId } = useWorkspace();
  const chosen = usePickedPeople(value);

  async function choose() {
    const picked = await pickPeople({
      title: frame.label,
      module: 'cards',
      chosen,
      excludeIds: [userId, ...excludeIds],
    });
    if (!picked) return;
    void people.remember(picked);
    // A leaver is not in the picker's list, so there would be no other way to take them out.
    onChange(picked.flatMap(({ id, status }) => (status === 'active' ? id : [])));
  }

  return (
    <PickerField
      {...frame}
      value={namesOf(chosen)}
      placeholder={t('choosePeople')}
      icon="person-add-outline"
      onPress={choose}
    />
  );
}
