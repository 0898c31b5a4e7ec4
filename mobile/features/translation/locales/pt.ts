import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  translation: 'Tradução',
  description: 'Traduz a pedido, no servidor da empresa',
  translate: 'Traduzir',
  translateInto: 'Traduzir para',
  original: 'Original',
  machineTranslation: 'Tradução automática',
  noLanguage: 'Nenhum idioma encontrado',
  noModel:
    'O servidor ainda não tem um modelo de tradução. Peça ao operador que execute o comando «translation install».',
  'refusal.translation-unavailable': 'Tradução indisponível',
} satisfies Translation<typeof en>;
