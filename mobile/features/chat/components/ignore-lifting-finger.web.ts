/** A browser turns the end of a long press into a click, which would land on the menu that has just opened. */
export function ignoreLiftingFinger(): void {
  const untilNextTouch = new AbortController();
  const options = { capture: true, passive: false, signal: untilNextTouch.signal };
  document.addEventListener('touchend', (event) => event.preventDefault(), options);
  document.addEventListener('touchstart', () => untilNextTouch.abort(), options);
}
