import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  morning: 'Guten Morgen, {{name}}',
  afternoon: 'Guten Tag, {{name}}',
  evening: 'Guten Abend, {{name}}',
  notSent: 'Nicht gesendet',
  notSentBecause: '{{module}}: vor dem Senden ausgeschaltet',
} satisfies Translation<typeof en>;
