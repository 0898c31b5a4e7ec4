/** A link inside a text is no `<a>`, so a browser does not follow it by itself. */
export function pressByKey(event: KeyboardEvent): void {
  const { key, target, repeat } = event;
  if (key !== 'Enter' || !(target instanceof HTMLElement) || !target.matches('span[role=link]')) return;
  event.preventDefault();
  if (!repeat) target.click();
}
