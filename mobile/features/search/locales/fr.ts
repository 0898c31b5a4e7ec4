import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  all: 'Tout',
  start: 'Une recherche pour tout',
  nothingFound: 'Aucun résultat',
} satisfies Translation<typeof en>;
