import { Text } from '@/components/ui';
import { openLink } from '@/lib/open-link';
import { useWorkspace } from '@/lib/session/use-workspace';
import { piecesOf } from '@/lib/text-pieces';

/** A post or a comment, whose links and phone numbers open. */
export function LinkedText({ text }: { text: string }) {
  const { serverUrl } = useWorkspace().api;
  return (
    <Text variant="message" selectable>
      {piecesOf(text).map(({ text, href }, index) =>
        href ? (
          <Text
            key={index}
            variant="message"
            ink="accent"
            role="link"
            onPress={() => openLink(href, serverUrl)}
            style={{ textDecorationLine: 'underline' }}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
