import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  wrote: '{{name}} : {{text}}',
  mentioned: '{{name}} vous mentionne : {{text}}',
  titleWithCount: '{{title}} ({{unreadCount}} nouveaux)',
} satisfies Translation<typeof en>;
