import { useState, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useCommonT } from '@/lib/i18n/locales';
import { space, touchTarget, typeScale, useTheme } from '@/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A password, with a button to show it. */
  secret?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, secret, onFocus, onBlur, style, ...input }: TextFieldProps) {
  const t = useCommonT();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} focused={focused}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondary}
        {...(secret && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.tall, { color: colors.text }, style]}
      />
      {secret && (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(revealed ? 'hidePassword' : 'showPassword')}
          ink="secondary"
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontSize: typeScale.message.fontSize,
  },
  // A phone's field grows with its text by itself.
  tall: { minHeight: 96, textAlignVertical: 'top', ...Platform.select({ web: { fieldSizing: 'content' } }) },
});
