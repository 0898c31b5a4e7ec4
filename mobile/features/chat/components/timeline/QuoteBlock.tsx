import { View } from 'react-native';
import type { Message } from '@contract/modules/chat/message';
import { MediaImage } from '@/components/media/MediaImage';
import { Column, Text } from '@/components/ui';
import { usePerson, useWorkspace } from '@/lib/session/use-workspace';
import { radius, space, themedStyles } from '@/theme';
import { useT } from '../../locales';
import { contentPreviewOf } from '../../logic/preview';

export type Quoted = Pick<Message, 'senderId' | 'kind' | 'text' | 'mediaKey' | 'deleted'>;

/** Without `quoted`, the source is deleted or from before the viewer's time. */
export function QuoteBlock({ quoted, onAccent }: { quoted: Quoted | undefined; onAccent?: boolean }) {
  const t = useT();
  const styles = useStyles();
  const sender = usePerson(quoted?.senderId);
  const name = quoted?.senderId === useWorkspace().userId ? t('you') : (sender?.displayName ?? '…');
  const ink = onAccent ? 'onAccent' : 'text';
  return (
    <View style={[styles.block, onAccent && styles.onAccent]}>
      <Column gap="none" style={styles.words}>
        {quoted && (
          <Text variant="caption" ink={ink} bold numberOfLines={1}>
            {name}
          </Text>
        )}
        <Text ink={ink} numberOfLines={2}>
          {quoted ? contentPreviewOf(quoted) : t('quoteGone')}
        </Text>
      </Column>
      {quoted?.kind === 'image' && quoted.mediaKey && (
        <MediaImage media={{ key: quoted.mediaKey, owner: 'chat', size: 'thumbnail' }} style={styles.thumbnail} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  block: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderLeftWidth: 4,
    borderLeftColor: tones.accent.text,
    backgroundColor: colors.fill,
  },
  onAccent: { borderLeftColor: colors.onAccent, backgroundColor: colors.onAccentShade },
  words: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 5 },
  thumbnail: { width: 46, minHeight: 46 },
}));
