import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type Ref } from 'react';
import { ScrollView } from 'react-native';
import { beforePaint } from './before-paint';

const drawDistance = 500;
/** A fast scroll would leave hundreds behind, which slow down every later frame. */
const spareRows = 12;
const firstPaintMs = 300;
// Its default is two rows for each round of rendering and measuring.
const fillsAtOnce = { initialDrawBatchSize: 20 };

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  drawsAheadAtOnce?: boolean;
}

/** FlashList, which here draws the rows on screen first, and those around them a moment later. */
export function RecyclingList<Item>({ drawsAheadAtOnce = false, ...props }: Props<Item>) {
  const [isLoaded, setLoaded] = useState(false);
  const [hasMoved, setMoved] = useState(false);
  const [drawsAhead, setDrawsAhead] = useState(drawsAheadAtOnce);
  useEffect(() => {
    const timer = isLoaded ? setTimeout(() => setDrawsAhead(true), firstPaintMs) : undefined;
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <FlashList
      renderScrollComponent={ScrollView}
      // Without it, a browser's list hears only the start and the end of a scroll, and is blank in between.
      scrollEventThrottle={1}
      maxItemsInRecyclePool={spareRows}
      overrideProps={fillsAtOnce}
      drawDistance={drawsAhead ? drawDistance : 0}
      keyboardShouldPersistTaps="handled"
      {...props}
      onScroll={(event) => {
        props.onScroll?.(event);
        // A list that opens at its end has only its last row until it has scrolled there.
        if (!hasMoved) beforePaint(() => setMoved(true));
      }}
      onLoad={(info) => {
        setLoaded(true);
        props.onLoad?.(info);
      }}
    />
  );
}
