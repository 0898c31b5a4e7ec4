import type { ReactNode } from 'react';
import { space } from '@/theme';
import { Column, Row } from './Flex';
import { Text } from './Text';

interface Props {
  title: string;
  /** Beside the heading, such as a text button. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props) {
  return (
    <Column gap="sm" style={{ marginTop: space.sm }}>
      <Row>
        <Text variant="eyebrow" ink="secondary" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
