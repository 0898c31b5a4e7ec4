import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  morning: 'Buongiorno, {{name}}',
  afternoon: 'Buon pomeriggio, {{name}}',
  evening: 'Buonasera, {{name}}',
  notSent: 'Non inviato',
  notSentBecause: '{{module}}: disattivato prima dell’invio',
} satisfies Translation<typeof en>;
