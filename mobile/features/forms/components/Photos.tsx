import { StyleSheet, View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { showPhoto } from '@/components/media/PhotoViewer';
import { IconButton, Row, Tappable } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { radius } from '@/theme';

export function Photos({ keys, onRemove }: { keys: string[]; onRemove?(key: string): void }) {
  const common = useCommonT();
  if (keys.length === 0) return null;
  return (
    <Row gap="sm" wrap>
      {keys.map((key, index) => (
        <View key={key}>
          <Tappable aria-label={`${common('photo')} ${index + 1}`} onPress={() => showPhoto({ key, owner: 'forms' })}>
            <MediaImage media={{ key, owner: 'forms', size: 'thumbnail' }} style={styles.photo} />
          </Tappable>
          {onRemove && (
            <View style={styles.remove}>
              <IconButton kind="glass" size={44} icon="close" label={common('remove')} onPress={() => onRemove(key)} />
            </View>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 104, height: 104, borderRadius: radius.row },
  remove: { position: 'absolute', top: 2, right: 2 },
});
