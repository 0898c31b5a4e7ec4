import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { colorsOf, pictureSvg, type Look } from '../designs/card';
import { envelopeLayers, type EnvelopeLayer } from '../designs/envelope';
import { toSvg } from '../designs/svg';
import { pictureOf } from '../logic/received-cards';

const drawn = new Map<string, string>();

/** As an image, which is drawn once and cached: a scene has up to two thousand shapes, too many for views. */
function Vector({ name, draw }: { name: string; draw(): string }) {
  if (!drawn.has(name)) drawn.set(name, `data:image/svg+xml;base64,${btoa(draw())}`);
  return (
    <Image
      source={drawn.get(name)}
      recyclingKey={name}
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
  return (
    <>
      {localUri ? (
        <Image source={localUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        artwork && <MediaImage media={pictureOf(artwork.imageKey)} style={StyleSheet.absoluteFill} />
      )}
      <Vector name={artwork ? JSON.stringify([artwork.textArea, artwork.ink]) : design} draw={() => pictureSvg(look)} />
    </>
  );
}

export function EnvelopePart({ look, layer }: { look: Look; layer: EnvelopeLayer }) {
  const { accent } = colorsOf(look);
  return <Vector name={layer + accent} draw={() => toSvg(envelopeLayers[layer](accent))} />;
}
