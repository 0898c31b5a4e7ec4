import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  all: 'Tutto',
  start: 'Una ricerca per tutto',
  nothingFound: 'Nessun risultato',
} satisfies Translation<typeof en>;
