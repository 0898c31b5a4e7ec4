import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DataList } from '@/components/layout';
import type { DataListProps } from '@/components/layout/DataList';
import { Column } from '@/components/ui';
import { hasLargeText, readableWidth, textScale } from '@/theme';
import { tileInset } from './CardTile';

/** What the Cards screen hands to each of its tabs. */
export interface TabProps {
  header: ReactNode;
  padding: NonNullable<DataListProps<unknown>['padding']>;
}

const narrowestTile = 190;

/** Two columns on a phone, or one with large text, and more on a wide window. */
export function CardGrid<Item>({ header, padding, ...list }: TabProps & DataListProps<Item>) {
  const width = Math.min(readableWidth, useWindowDimensions().width);
  const inset = list.list.data?.length ? tileInset : 0;
  return (
    <DataList
      {...list}
      numColumns={Math.max(hasLargeText ? 1 : 2, Math.floor(width / (narrowestTile * textScale)))}
      header={<Column style={{ paddingHorizontal: inset }}>{header}</Column>}
      padding={{ ...padding, paddingHorizontal: padding.paddingHorizontal - inset }}
    />
  );
}
