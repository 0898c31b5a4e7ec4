import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { limits } from '@contract/limits';
import { useCommonT } from '@/lib/i18n/locales';
import { hasLargeText, space, touchTarget, typeScale, useTheme } from '@/theme';
import { Glass } from './Glass';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  value: string;
  onChange(value: string): void;
  /** The spoken label, and the placeholder unless large text would cut it off. */
  label?: string;
  autoFocus?: boolean;
}

export function SearchPill({ value, onChange, label, autoFocus }: Props) {
  const t = useCommonT();
  const { colors, tones, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Glass strength="low" style={[styles.pill, focused && { borderColor: tones.accent.text }]}>
      <Icon name="search-outline" size={18} ink="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('search')}
        placeholder={label && !hasLargeText ? label : t('search')}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={limits.searchLength}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance={scheme}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close-circle" ink="secondary" label={t('clear')} onPress={() => onChange('')} />
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.lg },
  input: { flex: 1, minWidth: 0, minHeight: touchTarget, fontSize: typeScale.message.fontSize },
});
