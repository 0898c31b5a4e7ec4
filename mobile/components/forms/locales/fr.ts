import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  checkFields: 'Vérifiez les champs signalés ci-dessus',
  wording: 'Libellé',
  type: 'Type',
  options: 'Options',
  onePerLine: 'Une par ligne',
  moveUp: 'Monter',
  'refusal.too-few-options': 'Saisissez au moins deux options différentes',
  'refusal.prompts-changed': 'Le contenu a changé pendant votre saisie. Vérifiez-le et renvoyez',
} satisfies Translation<typeof en>;
