import type { Ref } from 'react';
import type { View } from 'react-native';
import { Button, Column, Row } from '@/components/ui';
import { textActionsFor } from '@/lib/parts/use-parts';
import { useWorkspace } from '@/lib/session/use-workspace';
import type { Printable } from '../wording';
import { CardFace } from './CardFace';
import { EnlargedMessage } from './EnlargedMessage';
import { OpeningEnvelope } from './Envelope';

// Above what follows, since the envelope slides out over it.
const frame = { width: '100%', maxWidth: 420, alignSelf: 'center', zIndex: 1 } as const;

interface Props {
  card: Printable;
  authorId: string;
  isSealed?: boolean;
  ref?: Ref<View>;
}

/** A card at full size, with what other modules offer on its message. */
export function CardDisplay({ card, authorId, isSealed = false, ref }: Props) {
  const workspace = useWorkspace();
  const actions = authorId === workspace.userId ? [] : textActionsFor(workspace, card.message, authorId);

  return (
    <Column gap="xs" style={frame}>
      <OpeningEnvelope look={card} isSealed={isSealed}>
        <CardFace card={card} ref={ref} />
      </OpeningEnvelope>

      <EnlargedMessage message={card.message} />
      {actions.length > 0 && (
        <Row justify="center" wrap>
          {actions.map((action) => (
            <Button key={action.label} kind="text" {...action} />
          ))}
        </Row>
      )}
    </Column>
  );
}
