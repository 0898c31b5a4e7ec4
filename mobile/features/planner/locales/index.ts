import { defineTexts } from '@/lib/i18n/define-texts';
import en from './en';

export const { t, useT } = defineTexts('planner', en, {
  de: () => import('./de'),
  fr: () => import('./fr'),
  it: () => import('./it'),
  pt: () => import('./pt'),
});
