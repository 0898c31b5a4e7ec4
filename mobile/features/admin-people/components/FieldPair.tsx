import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui';

/** Side by side on a desktop, and one below the other on a phone. */
export function FieldPair({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="lg" align="flex-start">
      {Children.map(
        children,
        (field) => field && <View style={{ flexBasis: 260, flexGrow: 1, flexShrink: 1 }}>{field}</View>,
      )}
    </Row>
  );
}
