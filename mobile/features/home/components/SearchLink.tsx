import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Glass, Icon, Tappable, Text } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { space, touchTarget } from '@/theme';

/** Looks like the search pill, and opens the search screen. */
export function SearchLink() {
  const t = useCommonT();
  return (
    <Tappable onPress={() => router.push('/search')}>
      <Glass strength="low" style={styles.pill}>
        <Icon name="search-outline" size={18} ink="secondary" />
        <Text variant="message" ink="secondary">
          {t('search')}
        </Text>
      </Glass>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
});
