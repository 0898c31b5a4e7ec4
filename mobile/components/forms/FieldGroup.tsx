import type { ReactNode } from 'react';
import { Column, Text } from '../ui';
import type { FieldProps } from '../ui/FieldFrame';

/** A label and an error around several controls that make one field. */
export function FieldGroup({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="sm" role="group" aria-label={label}>
      <Column gap="none">
        <Text variant="rowTitle">{label}</Text>
        {hint && (
          <Text variant="caption" ink="secondary">
            {hint}
          </Text>
        )}
      </Column>
      {children}
      {error && (
        <Text variant="caption" ink="danger" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}
