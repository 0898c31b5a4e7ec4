import { Asset } from 'expo-asset';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { MediaCache } from '@/services/media-cache';
import type { Embedded, Look } from '../designs/card';
import { fontAssets } from '../fonts';
import { pictureOf } from '../logic/received-cards';
import type { Printable } from '../wording';

/** What either platform needs to make an image of a card. */
export interface ImageSource {
  view: RefObject<View | null>;
  card: Printable;
  media: MediaCache;
}

/** A card's fonts and picture, each under the address that `addressOf` makes of the file. */
export async function embed(
  { artwork }: Look,
  media: MediaCache,
  addressOf: (uri: string, mimeType: string) => Promise<string>,
): Promise<Embedded> {
  const fonts = await Promise.all(
    Object.entries(fontAssets).map(async ([family, asset]) => {
      const { localUri } = await Asset.fromModule(asset).downloadAsync();
      return [family, await addressOf(localUri!, 'font/ttf')] as const;
    }),
  );
  const image = artwork ? await addressOf(await media.open(pictureOf(artwork.imageKey)), 'image/jpeg') : undefined;
  return { fonts: Object.fromEntries(fonts), image };
}
