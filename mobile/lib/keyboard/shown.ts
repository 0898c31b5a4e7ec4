export const isShown = (element: Element): boolean =>
  element.getClientRects().length > 0 && !element.closest('[inert]');

export const shown = (selector: string, within: ParentNode = document): HTMLElement[] =>
  Array.from(within.querySelectorAll<HTMLElement>(selector)).filter(isShown);
