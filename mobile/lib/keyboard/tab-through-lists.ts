import { shown } from './shown';

/** A long list reuses its rows as it scrolls, and places each by its `top`. */
const rowOf = (control: Element) => control.closest<HTMLElement>('[style*="position: absolute"][style*="top:"]');

function byPlaceInList(one: Element, other: Element): number {
  const [a, b] = [rowOf(one), rowOf(other)];
  return a && b && a.parentElement === b.parentElement ? a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft : 0;
}

/** Tab follows the rows as they are seen. In the page's own order it would jump about, and leave a list early. */
export function tabThroughLists(event: KeyboardEvent): void {
  if (event.key !== 'Tab') return;
  const inPage = shown(':is(button, input, textarea, [tabindex]):not(:disabled, [tabindex="-1"])');
  const nextIn = (order: HTMLElement[]) =>
    order[order.indexOf(event.target as HTMLElement) + (event.shiftKey ? -1 : 1)];
  const asSeen = [...inPage].sort(byPlaceInList);
  if (nextIn(asSeen) === nextIn(inPage)) return;
  event.preventDefault();
  (nextIn(asSeen) ?? asSeen[0])?.focus();
}
