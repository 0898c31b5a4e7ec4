import { defineTexts } from '../define-texts';
import en from './en';

/** Words that every feature needs. */
export const { t: commonT, useT: useCommonT } = defineTexts('common', en, {
  de: () => import('./de'),
  fr: () => import('./fr'),
  it: () => import('./it'),
  pt: () => import('./pt'),
});
