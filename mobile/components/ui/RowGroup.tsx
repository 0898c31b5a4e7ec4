import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '@/theme';
import { Glass } from './Glass';

/** Rows on one glass panel, with hairlines between. Around a single row, it is a list card. */
export function RowGroup({ children }: { children: ReactNode }) {
  const divider = { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: useTheme().colors.divider };
  return (
    <Glass strength="low" corner={radius.row} style={{ paddingHorizontal: space.md, paddingVertical: 2 }}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as { key?: string }).key ?? index} style={index > 0 && divider}>
          {row}
        </View>
      ))}
    </Glass>
  );
}
