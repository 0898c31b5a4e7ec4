import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  wrote: '{{name}}: {{text}}',
  mentioned: '{{name}} ti ha menzionato: {{text}}',
  titleWithCount: '{{title}} ({{unreadCount}} nuovi)',
} satisfies Translation<typeof en>;
