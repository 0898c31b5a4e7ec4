import { Image, type ImageProps } from 'expo-image';
import { useMediaUri } from '@/lib/hooks/use-media-uri';
import type { MediaRef } from '@/services/media-cache';
import { useTheme } from '@/theme';

interface Props extends Pick<ImageProps, 'style' | 'contentFit'> {
  media: MediaRef;
  /** Spoken. Leave it out for decoration. */
  label?: string;
}

/** A picture from the server, through the file cache. */
export function MediaImage({ media, label = '', style, contentFit }: Props) {
  const { data: uri } = useMediaUri(media);
  const backgroundColor = useTheme().colors.fill;
  // Memory only: expo-image's own disk cache would outlast signing out.
  return (
    <Image
      source={uri}
      accessibilityLabel={label}
      recyclingKey={media.key}
      cachePolicy="memory"
      contentFit={contentFit}
      style={[!uri && { backgroundColor }, style]}
    />
  );
}
