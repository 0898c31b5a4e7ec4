import { ScrollView } from 'react-native';
import { Glass, Tappable, Text } from '@/components/ui';
import { hasLargeText, radius, space } from '@/theme';
import { useT } from '../locales';

export function PhraseList({ phrases, onChoose }: { phrases: string[]; onChoose(phrase: string): void }) {
  const t = useT();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('readyPhrases')}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -space.lg }}
      contentContainerStyle={{ paddingHorizontal: space.lg, gap: space.sm }}
    >
      {phrases.map((phrase) => (
        <Tappable key={phrase} onPress={() => onChoose(phrase)} shrinks>
          <Glass
            strength="low"
            corner={radius.row}
            style={{ flexGrow: 1, width: hasLargeText ? 300 : 220, padding: space.md, justifyContent: 'center' }}
          >
            <Text>{phrase}</Text>
          </Glass>
        </Tappable>
      ))}
    </ScrollView>
  );
}
