import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { textScale } from '@/theme';
import { Row } from './Flex';

const textFieldWidth = 260;

/** Side by side where each has its least width at the person's text size, and else one below the other. */
export function FieldRow({ leastWidths = [], children }: { leastWidths?: number[]; children: ReactNode }) {
  return (
    <Row wrap gap="lg" align="flex-start">
      {Children.map(children, (field, index) => {
        const width = leastWidths[index] ?? textFieldWidth;
        return field && <View style={{ flexBasis: width * textScale, flexGrow: width, flexShrink: 1 }}>{field}</View>;
      })}
    </Row>
  );
}
