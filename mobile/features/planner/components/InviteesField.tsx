import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useField } from '@/components/forms';
import { pickPeople } from '@/components/people/PeoplePicker';
import { PickerField } from '@/components/ui';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';

export function InviteesField() {
  const t = useT();
  const { people, userId } = useWorkspace();
  const { value, onChange, error } = useField<string[]>('inviteeIds', []);
  const byId = useStore(people.byId);
  useEffect(() => void people.load(value), [people, value]);

  async function choose() {
    await people.load(value);
    const chosen = value.flatMap((id) => people.byId.getState()[id] ?? []);
    const picked = await pickPeople({ title: t('invitees'), module: 'planner', chosen, excludeIds: [userId] });
    if (picked) onChange(picked.map(({ id }) => id));
  }

  const names = value.map((id) => byId[id]?.displayName ?? '…').join(', ');
  return (
    <PickerField
      label={t('invitees')}
      value={names}
      placeholder={t('nobodyChosen')}
      icon="people-outline"
      error={error}
      onPress={choose}
    />
  );
}
