import { useState } from 'react';
import { touchTarget, typeScale, useTheme } from '@/theme';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './FieldFrame';

const inputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: touchTarget,
  border: 0,
  padding: 0,
  background: 'none',
  font: `${typeScale.message.fontSize}px Roboto, system-ui, sans-serif`,
};

export function DateField({ mode, value, onChange, ...frame }: DateFieldProps) {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame} focused={focused}>
      <input
        type={mode}
        aria-label={frame.label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...inputStyle, color: colors.text, colorScheme: scheme }}
      />
    </FieldFrame>
  );
}
