import { pickPeople } from '@/components/people/PeoplePicker';
import { ActionTile } from '@/components/ui';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { writeCardTo } from '../navigation';

/** The tile, a colleague, Send: three taps. */
export function NewCardTile() {
  const t = useT();
  const workspace = useWorkspace();

  async function chooseRecipient() {
    const [person] =
      (await pickPeople({ title: t('sendACard'), module: 'cards', single: true, excludeIds: [workspace.userId] })) ??
      [];
    if (person) writeCardTo(workspace, person);
  }

  return (
    <ActionTile
      icon="heart-outline"
      tone="pink"
      title={t('newCard')}
      caption={t('tileCaption')}
      onPress={chooseRecipient}
    />
  );
}
