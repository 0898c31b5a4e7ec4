import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  wrote: '{{name}}: {{text}}',
  mentioned: '{{name}} hat dich erwähnt: {{text}}',
  titleWithCount: '{{title}} ({{unreadCount}} neue)',
} satisfies Translation<typeof en>;
