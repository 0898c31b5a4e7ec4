import type { Signature } from '@contract/modules/cards/schemas';
import { Avatar } from '@/components/people/Avatar';
import { Column, Row, RowGroup, showActions, Tappable, Text, type MenuAction } from '@/components/ui';
import { personActionsFor, textActionsFor } from '@/lib/parts/use-parts';
import { useWorkspace } from '@/lib/session/use-workspace';
import { space } from '@/theme';

interface Props {
  /** People with a few words each: signatures, or recipients' answers. */
  notes: (Signature & { caption?: string })[];
  moreActions?(note: Signature): (MenuAction | false)[];
}

/** Shows each note whole. A tap offers what the modules can do with the note and the person. */
export function NoteList({ notes, moreActions }: Props) {
  const workspace = useWorkspace();
  if (notes.length === 0) return null;

  return (
    <RowGroup>
      {notes.map(({ person, note, caption }) => {
        const actions = [
          ...textActionsFor(workspace, note, person.id),
          ...personActionsFor(workspace, person),
          ...(moreActions?.({ person, note }) ?? []),
        ];
        const content = (
          <Row align={note ? 'flex-start' : 'center'} style={{ paddingVertical: space.md }}>
            <Avatar of={person} size={40} />
            <Column gap="xs" grow>
              <Text variant="button">{person.displayName}</Text>
              {note !== '' && <Text variant="message">{note}</Text>}
              {caption && (
                <Text variant="caption" ink="secondary">
                  {caption}
                </Text>
              )}
            </Column>
          </Row>
        );
        return actions.some(Boolean) ? (
          <Tappable key={person.id} onPress={() => showActions(person.displayName, actions)}>
            {content}
          </Tappable>
        ) : (
          <Column key={person.id}>{content}</Column>
        );
      })}
    </RowGroup>
  );
}
