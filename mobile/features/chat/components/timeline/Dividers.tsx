import { View } from 'react-native';
import { Text } from '@/components/ui';
import { formatDay } from '@/lib/i18n/format';
import { radius, space, textScale, themedStyles } from '@/theme';
import { useT } from '../../locales';

export function Pill({ text }: { text: string }) {
  return (
    <View style={useStyles().pill}>
      <Text variant="caption" ink="secondary" centered>
        {text}
      </Text>
    </View>
  );
}

export const dayDividerHeight = 22 + 16 * textScale;

export const DayDivider = ({ time }: { time: string }) => <Pill text={formatDay(time)} />;

export function UnreadDivider({ count }: { count: number }) {
  const t = useT();
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.line} />
      <Text variant="caption" ink="accent" bold>
        {t('unreadMessages', { count })}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '90%',
    marginTop: space.md,
    marginBottom: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.fill,
  },
  unread: { flexDirection: 'row', alignItems: 'center', gap: space.md, margin: space.md, marginBottom: space.xs },
  line: { flex: 1, height: 1, backgroundColor: tones.accent.border },
}));
