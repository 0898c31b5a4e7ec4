import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  wrote: '{{name}}: {{text}}',
  mentioned: '{{name}} fez-lhe uma menção: {{text}}',
  titleWithCount: '{{title}} ({{unreadCount}} novas)',
} satisfies Translation<typeof en>;
