import { useFonts } from 'expo-font';
import { useMemo, type Ref } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { layOutWords } from '../designs/card';
import { cardSize } from '../designs/svg';
import { fontAssets } from '../fonts';
import { useT } from '../locales';
import { wordsOf, type Printable } from '../wording';
import { CardFrame } from './CardFrame';
import { Picture } from './Picture';

interface Props {
  card: Printable;
  /** The card without its rounded corners, for `renderImage`. */
  ref?: Ref<View>;
  localUri?: string;
  style?: ViewStyle;
}

/** A whole card at any size, from a thumbnail up. */
export function CardFace({ card, ref, localUri, style }: Props) {
  useT();
  const [hasFonts] = useFonts(fontAssets);
  const { design, artwork } = card;
  const { headline, message, byline, value } = wordsOf(card);
  const lettering = useMemo(
    () => layOutWords({ design, artwork }, { headline, message, byline, value }),
    [design, artwork, headline, message, byline, value],
  );

  return (
    <CardFrame
      accessible
      role="img"
      aria-label={[headline, message, byline, value].filter(Boolean).join('\n')}
      style={style}
    >
      <View ref={ref} collapsable={false} style={StyleSheet.absoluteFill}>
        <Picture look={card} localUri={localUri} />
        <Svg
          key={String(hasFonts)}
          width="100%"
          height="100%"
          viewBox={`0 0 ${cardSize.width} ${cardSize.height}`}
          style={StyleSheet.absoluteFill}
        >
          {lettering.map(({ text, fontFamily, ...place }, index) => (
            <Text key={index} {...place} fontFamily={`${fontFamily}, sans-serif`} textAnchor="middle">
              {text}
            </Text>
          ))}
        </Svg>
      </View>
    </CardFrame>
  );
}
