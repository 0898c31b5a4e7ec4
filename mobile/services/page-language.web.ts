/** Screen readers choose their voice by it. */
export function announceLanguage(language: string): void {
  document.documentElement.lang = language;
}
