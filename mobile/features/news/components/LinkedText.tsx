import { router } from 'expo-router';
import { Linking } from 'react-native';
import { Text } from '@/components/ui';
import { appPathOf } from '@/lib/parts/navigation-rules';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';

/** Without the punctuation of the sentence around it. */
const webAddress = /(https?:\/\/\S*[^\s.,;:!?)»”"'])/;

/** A post or a comment, whose web addresses open. */
export function LinkedText({ text }: { text: string }) {
  const { serverUrl } = useWorkspace().api;
  function open(address: string) {
    const path = appPathOf(address, serverUrl);
    if (path) router.push(path);
    else Linking.openURL(address).catch(showError);
  }
  return (
    <Text variant="message" selectable>
      {text.split(webAddress).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text
            key={index}
            variant="message"
            ink="accent"
            role="link"
            onPress={() => open(piece)}
            style={{ textDecorationLine: 'underline' }}
          >
            {piece}
          </Text>
        ),
      )}
    </Text>
  );
}
