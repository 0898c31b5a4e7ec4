import { StyleSheet } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { linesFor, space, touchTarget } from '@/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends FieldProps {
  value: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress(): void;
}

/** A field whose value is chosen elsewhere, such as in a sheet. */
export function PickerField({ value, placeholder, icon = 'chevron-down', onPress, ...frame }: Props) {
  return (
    <FieldFrame {...frame}>
      <Tappable aria-label={`${frame.label}: ${value || placeholder}`} onPress={onPress} style={styles.value}>
        <Text variant="message" ink={value ? 'text' : 'secondary'} numberOfLines={linesFor(2)} grow>
          {value || placeholder}
        </Text>
        <Icon name={icon} size={18} ink="secondary" />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
