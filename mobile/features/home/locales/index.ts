import { defineTexts } from '@/lib/i18n/define-texts';
import en from './en';

export const { useT } = defineTexts('home', en, {
  de: () => import('./de'),
  fr: () => import('./fr'),
  it: () => import('./it'),
  pt: () => import('./pt'),
});
