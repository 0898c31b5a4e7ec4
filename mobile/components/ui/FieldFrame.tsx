import type { ReactNode } from 'react';
import { space, touchTarget, useTheme } from '@/theme';
import { Column, Row } from './Flex';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label, the line and the help text that every field shares. */
export function FieldFrame({
  label,
  hint,
  error,
  focused,
  children,
}: FieldProps & { focused?: boolean; children: ReactNode }) {
  const { colors, tones } = useTheme();
  const line = error ? tones.danger.text : focused ? tones.accent.text : colors.inputBorder;
  return (
    <Column gap="none">
      <Text variant="caption" ink="secondary" style={{ fontWeight: '600' }}>
        {label}
      </Text>
      <Row gap="xs" style={{ minHeight: touchTarget, borderBottomWidth: 2, borderBottomColor: line }}>
        {children}
      </Row>
      {Boolean(error || hint) && (
        <Text
          variant="caption"
          ink={error ? 'danger' : 'secondary'}
          role={error ? 'alert' : undefined}
          style={{ marginTop: space.xs }}
        >
          {error || hint}
        </Text>
      )}
    </Column>
  );
}
