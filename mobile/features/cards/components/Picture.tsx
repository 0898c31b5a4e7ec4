import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { colorsOf, knownDesign, pictureSvg, type Look } from '../designs/card';
import { envelopeLayers, type EnvelopeLayer } from '../designs/envelope';
import { toSvg } from '../designs/svg';
import { pictureOf } from '../logic/received-cards';
import { pictures } from '../pictures';

const sourceOf = (svg: string) => `data:image/svg+xml;base64,${btoa(svg)}`;

function Layer({ source }: { source: string | number }) {
  return (
    <Image
      source={source}
      recyclingKey={String(source)}
      accessibilityLabel=""
      cachePolicy="memory"
      contentPosition="top"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A card without its words, filling its parent. `localUri` is a company's picture that is not uploaded yet. */
export function Picture({ look, localUri }: { look: Look; localUri?: string }) {
  const { design, artwork } = look;
  if (!artwork) return <Layer source={pictures[knownDesign(design)]} />;
  return (
    <>
      {localUri ? (
        <Image source={localUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <MediaImage media={pictureOf(artwork.imageKey)} style={StyleSheet.absoluteFill} />
      )}
      <Layer source={sourceOf(pictureSvg(look))} />
    </>
  );
}

export function EnvelopePart({ look, layer }: { look: Look; layer: EnvelopeLayer }) {
  const { accent } = colorsOf(look);
  const source = useMemo(() => sourceOf(toSvg(envelopeLayers[layer](accent))), [layer, accent]);
  return <Layer source={source} />;
}
