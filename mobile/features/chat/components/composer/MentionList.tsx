import { createMatcher, foldText } from '@contract/rules/matcher';
import { PersonRow } from '@/components/people/PersonRow';
import { Column } from '@/components/ui';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useNames } from '../../hooks/use-chats';
import type { ChatOutline } from '../../logic/outline';

const namesShown = 3;

interface Props {
  chat: ChatOutline;
  typed: string;
  onPick(person: { id: string; displayName: string }): void;
}

export function MentionList({ chat, typed, onPick }: Props) {
  const { userId } = useWorkspace();
  const matches = createMatcher(typed);
  const isCompleted = (name: string) => typed.startsWith(`${name} `);
  const hits = Object.entries(useNames(chat.memberIds))
    .filter(([id, name]) => id !== userId && matches(foldText(name)) && !isCompleted(name))
    .sort(([, a], [, b]) => a.localeCompare(b))
    .slice(0, namesShown);
  return hits.length === 0 ? null : (
    <Column gap="none">
      {hits.map(([id, displayName]) => (
        <PersonRow key={id} id={id} onPress={() => onPick({ id, displayName })} />
      ))}
    </Column>
  );
}
