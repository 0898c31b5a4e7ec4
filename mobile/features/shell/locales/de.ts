import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  switchedOff: 'Diese Funktion steht dir nicht mehr zur Verfügung.',
  notAvailable: 'Nicht verfügbar',
  notAvailableTitle: 'Diese Seite steht dir nicht zur Verfügung',
  notAvailableCaption: 'Wenn du sie brauchst, frag eine Admin-Person deiner Firma.',
  goHome: 'Zum Start',
  company: 'Firma',
  content: 'Inhalte',
  crashTitle: 'Etwas ist schiefgelaufen',
  crashCaption: 'Nachrichten, die aufs Senden warten, bleiben erhalten.',
} satisfies Translation<typeof en>;
