import type { Message } from '@contract/modules/chat/message';
import { Tappable, Text } from '@/components/ui';
import { radius, space, themedStyles } from '@/theme';
import { useT } from '../../locales';
import { showMessageInfo } from '../sheets/MessageInfoSheet';

const emojisShown = 4;

export function Reactions({ message }: { message: Message }) {
  const t = useT();
  const styles = useStyles();
  const { reactions = [] } = message;
  const total = reactions.reduce((sum, { count }) => sum + count, 0);
  const emojis = reactions
    .slice(0, emojisShown)
    .map(({ emoji }) => emoji)
    .join('');
  return (
    <Tappable
      aria-label={`${t('reactions')}: ${reactions.map(({ emoji, count }) => `${emoji} ${count}`).join(', ')}`}
      hitSlop={space.md}
      onPress={() => showMessageInfo(message)}
      style={[styles.pill, reactions.some(({ mine }) => mine) && styles.mine]}
    >
      <Text>{total > 1 ? `${emojis} ${total}` : emojis}</Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  pill: {
    marginTop: -5,
    marginBottom: 2,
    marginHorizontal: space.sm,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  mine: { borderColor: tones.accent.text },
}));
