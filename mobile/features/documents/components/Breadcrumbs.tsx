import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Folder } from '@contract/modules/documents/folders';
import { Icon, Tappable, Text } from '@/components/ui';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { space, touchTarget } from '@/theme';

export function Breadcrumbs({ trail, onOpen }: { trail: Folder[]; onOpen(folder: Folder): void }) {
  const topName = useModuleTitle('documents');
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      style={styles.scroller}
      contentContainerStyle={styles.trail}
    >
      {trail.slice(0, -1).map((folder) => (
        <Fragment key={folder.id}>
          <Tappable role="link" onPress={() => onOpen(folder)} style={styles.crumb}>
            <Text ink="accent">{folder.name || topName}</Text>
          </Tappable>
          <Icon name="chevron-forward" size={14} ink="secondary" />
        </Fragment>
      ))}
      <Text bold>{trail.at(-1)?.name || topName}</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  trail: { alignItems: 'center', gap: space.xs, minHeight: touchTarget },
  crumb: { minHeight: touchTarget, minWidth: touchTarget, justifyContent: 'center', alignItems: 'center' },
});
