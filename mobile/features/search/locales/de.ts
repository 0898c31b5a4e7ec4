import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  all: 'Alle',
  start: 'Eine Suche für alles',
  nothingFound: 'Nichts gefunden',
} satisfies Translation<typeof en>;
