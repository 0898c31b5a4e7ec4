import { useEffect, type RefObject } from 'react';
import useLatestCallback from 'use-latest-callback';

export interface Point {
  x: number;
  y: number;
}

/** Reports a pinch on a touch screen or a trackpad, step by step, around a point in the element. */
export function usePinch(
  element: RefObject<HTMLElement | null>,
  onPinch: (factor: number, centre: Point) => void,
): void {
  const pinch = useLatestCallback(onPinch);

  useEffect(() => {
    const target = element.current!;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    const spreadOf = ({ 0: a, 1: b }: TouchList) =>
      a && b ? Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY) : 0;
    let spread = 0;

    function report(event: Event, factor: number, x: number, y: number) {
      const { left, top } = target.getBoundingClientRect();
      if (event.cancelable) event.preventDefault();
      pinch(factor, { x: x - left, y: y - top });
    }

    target.addEventListener('touchstart', ({ touches }) => (spread = spreadOf(touches)), options);
    target.addEventListener(
      'touchmove',
      (event) => {
        const { 0: a, 1: b } = event.touches;
        const before = spread;
        spread = spreadOf(event.touches);
        if (a && b && before) report(event, spread / before, (a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2);
      },
      options,
    );
    target.addEventListener(
      'wheel',
      (event) => event.ctrlKey && report(event, Math.exp(-event.deltaY / 200), event.clientX, event.clientY),
      options,
    );
    return () => listening.abort();
  }, [element, pinch]);
}
