import { Text } from '@/components/ui';
import { textScale } from '@/theme';

/** The lettering on a card cannot follow the person's text size, so the message is repeated below it. */
export function EnlargedMessage({ message }: { message: string }) {
  return (
    textScale > 1.1 && (
      <Text variant="message" centered aria-hidden>
        {message}
      </Text>
    )
  );
}
