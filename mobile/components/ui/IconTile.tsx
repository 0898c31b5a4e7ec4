import { View } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { radius, useTheme, type Tone } from '@/theme';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = 40, round }: Props) {
  const { fill, border } = useTheme().tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: round ? radius.pill : radius.tile,
        backgroundColor: fill,
        borderColor: border,
        borderWidth: 1,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} ink={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}
