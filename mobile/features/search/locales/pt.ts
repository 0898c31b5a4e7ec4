import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  all: 'Tudo',
  start: 'Uma pesquisa para tudo',
  nothingFound: 'Nada encontrado',
} satisfies Translation<typeof en>;
