import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@contract/core/people';
import type { IconName } from '@/lib/icon-name';
import { useTheme } from '@/theme';
import { MediaImage } from '../media/MediaImage';
import { Icon, Text } from '../ui';

interface Props {
  /** A person, or anything with a name; its id fixes the colour. */
  of: (Pick<Person, 'id' | 'displayName'> & { photoKey?: string | null }) | undefined;
  size?: number;
  /** In place of initials, such as for a group. */
  icon?: IconName;
  /** The module that the photo belongs to. */
  owner?: string;
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return (letters.length > 1 ? letters[0]! + letters.at(-1)! : letters.join('')).toUpperCase();
}

export const Avatar = memo(function Avatar({ of, size = 44, icon, owner = 'core' }: Props) {
  const { avatars, strongFill } = useTheme().colors;
  const backgroundColor = of
    ? avatars[[...of.id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % avatars.length]
    : strongFill;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      {icon ? (
        <Icon name={icon} ink="onAccent" size={size * 0.46} />
      ) : (
        <Text
          ink="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5, fontWeight: '600' }}
        >
          {initialsOf(of?.displayName ?? '')}
        </Text>
      )}
      {of?.photoKey && (
        <MediaImage media={{ key: of.photoKey, owner, size: 'thumbnail' }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
