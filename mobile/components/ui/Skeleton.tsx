import { View } from 'react-native';
import { useCommonT } from '@/lib/i18n/locales';
import { radius, space, themedStyles } from '@/theme';
import { Column, Row } from './Flex';

export function Skeleton({ rows = 4 }: { rows?: number }) {
  const t = useCommonT();
  const styles = useStyles();
  return (
    <Column gap="lg" role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rows }, (_, index) => (
        <Row key={index} style={{ opacity: 1 - index / (rows + 1) }}>
          <View style={styles.disc} />
          <Column gap="sm" grow>
            <View style={[styles.bar, { width: '55%' }]} />
            <View style={[styles.bar, { width: '85%' }]} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { paddingVertical: space.sm },
  disc: { width: 44, height: 44, borderRadius: radius.pill, backgroundColor: colors.strongFill },
  bar: { height: 12, borderRadius: radius.pill, backgroundColor: colors.strongFill },
}));
