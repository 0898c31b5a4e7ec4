/** A phone's screen reader goes by the system's language. */
export function announceLanguage(_language: string): void {}
