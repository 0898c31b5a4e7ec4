import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  morning: 'Bonjour, {{name}}',
  afternoon: 'Bonjour, {{name}}',
  evening: 'Bonsoir, {{name}}',
  notSent: 'Non envoyé',
  notSentBecause: '{{module}} : désactivé avant l’envoi',
} satisfies Translation<typeof en>;
