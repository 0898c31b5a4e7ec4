import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const nearEnd = 60;

/** Keeps the newest message in view while the list grows or the keyboard opens, until the person scrolls up. */
export function useStickToEnd<Item>(list: RefObject<FlashListRef<Item> | null>, startsAtEnd: boolean) {
  const [isAtEnd, setAtEnd] = useState(startsAtEnd);
  const known = useRef({ sticks: startsAtEnd, offset: 0, height: 0 });

  function stick(sticks: boolean): void {
    known.current.sticks = sticks;
    setAtEnd(sticks);
  }

  function follow(): void {
    if (known.current.sticks) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    isAtEnd,

    goToEnd(): void {
      stick(true);
      follow();
    },

    handlers: {
      onScroll({
        nativeEvent: { contentOffset, contentSize, layoutMeasurement },
      }: NativeSyntheticEvent<NativeScrollEvent>) {
        const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
        // Growing content also moves the end away, but only a person moves the offset back.
        if (distance < nearEnd) stick(true);
        else if (contentOffset.y < known.current.offset) stick(false);
        known.current.offset = contentOffset.y;
      },
      // Before the frame is painted, so that a new bubble shows at once.
      onCommitLayoutEffect() {
        const rows = list.current;
        const height = rows?.getChildContainerDimensions().height ?? 0;
        if (!rows || height === known.current.height) return;
        known.current.height = height;
        if (rows.getFirstItemOffset() + height <= rows.getWindowSize().height) stick(true);
        follow();
      },
      // A phone's scroll view learns its new size only later.
      onContentSizeChange: isAtEnd ? follow : undefined,
      onLayout: follow,
    },
  };
}
