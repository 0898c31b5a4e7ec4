import { useState } from 'react';
import { View } from 'react-native';
import { DragHandle } from '@/components/gestures';
import { Column, Glass, Icon, IconButton, IconTile, Text } from '@/components/ui';
import { radius, space, themedStyles } from '@/theme';
import type { ShownModule } from '../hooks/use-modules';
import { useT } from '../locales';

const rowHeight = 56;
const step = rowHeight + space.sm;

function moved<Item>(items: Item[], from: number, to: number): Item[] {
  const rest = items.filter((_, index) => index !== from);
  return [...rest.slice(0, to), items[from]!, ...rest.slice(to)];
}

/** Each row moves by its handle or by its buttons. */
export function SortableModules({
  modules,
  onChange,
}: {
  modules: ShownModule[];
  onChange(modules: ShownModule[]): void;
}) {
  const t = useT();
  const styles = useStyles();
  const [drag, setDrag] = useState<{ from: number; offset: number }>();
  const last = modules.length - 1;
  const bounded = (from: number, offset: number) => Math.max(-from * step, Math.min((last - from) * step, offset));
  const targetOf = (from: number, offset: number) => from + Math.round(bounded(from, offset) / step);
  const shown = drag ? moved(modules, drag.from, targetOf(drag.from, drag.offset)) : modules;

  return (
    <Column gap="sm" role="list">
      {modules.map((module, index) => {
        const { id, title, declaration, enabled } = module;
        const isHeld = drag?.from === index;
        const translateY = isHeld ? drag.offset : (shown.indexOf(module) - index) * step;
        return (
          <View key={id} role="listitem" style={{ zIndex: isHeld ? 1 : 0, transform: [{ translateY }] }}>
            <Glass strength={isHeld ? 'high' : 'low'} corner={radius.row} style={styles.row}>
              <View style={styles.handle}>
                <Icon name="reorder-three-outline" size={24} ink="secondary" />
                <IconTile icon={declaration.icon} tone={enabled ? declaration.tone : 'neutral'} size={34} />
                <DragHandle
                  testID={`drag-${id}`}
                  onDrag={(offset) => setDrag({ from: index, offset: bounded(index, offset) })}
                  onDrop={(offset) => onChange(moved(modules, index, targetOf(index, offset)))}
                  onEnd={() => setDrag(undefined)}
                  style={styles.grip}
                />
              </View>
              <Column gap="none" grow>
                <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {title}
                </Text>
                {(!enabled || !declaration.inMenu) && (
                  <Text variant="caption" ink="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                    {t(enabled ? 'noMenuEntry' : 'off')}
                  </Text>
                )}
              </Column>
              <IconButton
                icon="arrow-up"
                label={t('moveUp', { module: title })}
                disabled={index === 0}
                onPress={() => onChange(moved(modules, index, index - 1))}
              />
              <IconButton
                icon="arrow-down"
                label={t('moveDown', { module: title })}
                disabled={index === last}
                onPress={() => onChange(moved(modules, index, index + 1))}
              />
            </Glass>
          </View>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles(() => ({
  row: { height: rowHeight, flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  handle: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  // Apart from the icons, which so show while the gesture's code loads.
  grip: { position: 'absolute', inset: 0, cursor: 'pointer' },
}));
