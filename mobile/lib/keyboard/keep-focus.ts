import { isShown, shown } from './shown';

/** What has had the focus, the latest last. */
let trail: HTMLElement[] = [];

function screenTitle(): HTMLElement | undefined {
  const [title] = shown('h1');
  if (title) title.tabIndex = -1;
  return title;
}

function successorOf(lost: HTMLElement): HTMLElement | undefined {
  // Covered, so another screen has opened.
  if (lost.isConnected) return screenTitle();
  // A tab is drawn anew with the list that it opens.
  const sameTab = shown('[role=tab]').find(
    ({ role, textContent }) => role === lost.role && textContent === lost.textContent,
  );
  return sameTab ?? (lost.matches('h1') ? undefined : trail.findLast(isShown)) ?? screenTitle();
}

function recover(changes: MutationRecord[]): void {
  // The drawer is inert until it opens.
  const drawer = changes.find(({ attributeName }) => attributeName === 'inert')?.target;
  if (drawer) shown('[role=link]', drawer as Element)[0]?.focus({ preventScroll: true });
  const last = trail.at(-1);
  if (last && !isShown(last)) successorOf(last)?.focus();
}

/**
 * For those who move with Tab: when the focused element goes, the focus moves to the title of the new screen, or
 * back to what opened the screen or dialog that closed. A browser would drop it, and start again at the top.
 */
export function keepFocus(): void {
  const changes = new MutationObserver(recover);
  const watched = { subtree: true, childList: true, attributeFilter: ['aria-hidden', 'inert'] };
  addEventListener('keydown', ({ key }) => key === 'Tab' && changes.observe(document.body, watched), true);
  addEventListener('pointerdown', () => changes.disconnect(), true);
  addEventListener('focusin', ({ target }) => {
    trail = [...trail.filter((element) => element.isConnected && element !== target), target as HTMLElement];
  });
}
