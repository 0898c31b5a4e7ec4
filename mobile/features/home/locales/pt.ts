import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  morning: 'Bom dia, {{name}}',
  afternoon: 'Boa tarde, {{name}}',
  evening: 'Boa noite, {{name}}',
  notSent: 'Não enviado',
  notSentBecause: '{{module}}: desativado antes do envio',
} satisfies Translation<typeof en>;
