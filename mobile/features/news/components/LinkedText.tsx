import { Text as Span } from 'react-native';
import { Text } from '@/components/ui';
import { openLink } from '@/lib/open-link';
import { useWorkspace } from '@/lib/session/use-workspace';
import { piecesOf } from '@/lib/text-pieces';
import { useTheme } from '@/theme';

/** A post or a comment, whose links and phone numbers open. */
export function LinkedText({ text }: { text: string }) {
  const { serverUrl } = useWorkspace().api;
  const color = useTheme().tones.accent.text;
  return (
    <Text variant="message" selectable>
      {piecesOf(text).map(({ text, href }, index) =>
        href ? (
          <Span
            key={index}
            role="link"
            onPress={() => openLink(href, serverUrl)}
            style={{ color, textDecorationLine: 'underline' }}
          >
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
