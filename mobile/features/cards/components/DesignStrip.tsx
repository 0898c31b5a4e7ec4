import { useRef } from 'react';
import { ScrollView } from 'react-native';
import type { Design } from '@contract/modules/cards/designs';
import { Column, Tappable, Text } from '@/components/ui';
import { radius, space, useTheme } from '@/theme';
import { useT } from '../locales';
import { nameOfDesign } from '../wording';
import { DesignSwatch } from './DesignSwatch';

interface Props {
  designs: Design[];
  value: string;
  onChange(id: string): void;
}

const ring = 3;
const swatchWidth = 88;

export function DesignStrip({ designs, value, onChange }: Props) {
  const t = useT();
  const { tones } = useTheme();
  const strip = useRef<ScrollView>(null);
  const showChosen = () => {
    const before = Math.max(0, designs.findIndex(({ id }) => id === value) - 1);
    strip.current?.scrollTo({ x: before * (swatchWidth + 4 * ring), animated: false });
  };
  return (
    <ScrollView
      ref={strip}
      onLayout={showChosen}
      horizontal
      role="radiogroup"
      aria-label={t('design')}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -space.lg }}
      contentContainerStyle={{ paddingHorizontal: space.lg - 2 * ring, paddingBottom: space.xs }}
    >
      {designs.map((design) => {
        const isChosen = design.id === value;
        const occasion = t(`occasion.${design.occasion}`);
        const borderColor = isChosen ? tones.accent.text : 'transparent';
        return (
          <Tappable
            key={design.id}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${occasion}: ${nameOfDesign(design)}`}
            onPress={() => onChange(design.id)}
            shrinks
          >
            <Column style={{ padding: ring, borderWidth: ring, borderRadius: radius.tile + 2 * ring, borderColor }}>
              <DesignSwatch look={{ design: design.id, artwork: design.artwork }} width={swatchWidth} />
            </Column>
            <Text
              variant="caption"
              ink={isChosen ? 'text' : 'secondary'}
              bold={isChosen}
              maxFontSizeMultiplier={1.2}
              centered
            >
              {occasion}
            </Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}
