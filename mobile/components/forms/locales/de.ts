import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  checkFields: 'Prüfe die markierten Felder oben',
  wording: 'Wortlaut',
  type: 'Art',
  options: 'Optionen',
  onePerLine: 'Eine pro Zeile',
  moveUp: 'Nach oben',
  'refusal.too-few-options': 'Schreib mindestens zwei verschiedene Optionen',
  'refusal.prompts-changed': 'Während du ausgefüllt hast, wurde etwas geändert. Prüfe es und sende nochmals',
} satisfies Translation<typeof en>;
