/** The interface's languages, each by its own name. */
export const languageNames = { en: 'English', de: 'Deutsch', fr: 'Français', it: 'Italiano', pt: 'Português' } as const;

export type Language = keyof typeof languageNames;

export const isLanguage = (code: string | null | undefined): code is Language =>
  Object.keys(languageNames).includes(code ?? '');

export const languageChoices = Object.entries(languageNames).map(([value, label]) => ({
  value: value as Language,
  label,
}));
