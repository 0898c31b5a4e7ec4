import type { FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { showsError, type PagedList } from '@/lib/hooks/use-route';
import { space, useTheme } from '@/theme';
import { Column, EmptyState, type EmptyStateProps } from '../ui';
import { Loaded } from './Loaded';
import { RecyclingList } from './RecyclingList';

export interface DataListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'numColumns'> {
  list: PagedList<Item>;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem(item: Item, index: number): ReactElement;
  /** Needed only when the items have no `id`. */
  keyOf?(item: Item): string;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Between rows. */
  gap?: keyof typeof space;
  padding?: { paddingTop: number; paddingBottom: number; paddingHorizontal: number };
}

const idOf = (item: unknown) => (item as { id: string }).id;

/** A list of any length with its loading, empty, error and offline states, paging, and pull to refresh. */
export function DataList<Item>({
  list,
  renderItem,
  keyOf = idOf,
  empty,
  header,
  gap,
  padding,
  ...rest
}: DataListProps<Item>) {
  const { colors } = useTheme();
  const [isPulling, setPulling] = useState(false);

  function refresh() {
    setPulling(true);
    void list.refetch().finally(() => setPulling(false));
  }

  return (
    <RecyclingList
      data={showsError(list) ? [] : list.data}
      keyExtractor={keyOf}
      renderItem={({ item, index }) =>
        gap ? <View style={{ paddingBottom: space[gap] }}>{renderItem(item, index)}</View> : renderItem(item, index)
      }
      ListHeaderComponent={header ? <Column style={{ paddingBottom: space.md }}>{header}</Column> : null}
      ListEmptyComponent={<Loaded query={list}>{() => <EmptyState {...empty} />}</Loaded>}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      // New rows belong in view at the top, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isPulling}
          onRefresh={refresh}
          tintColor={colors.secondary}
          progressViewOffset={padding?.paddingTop}
        />
      }
      contentContainerStyle={padding}
      {...rest}
    />
  );
}
