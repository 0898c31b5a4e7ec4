import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  directory: 'Kontakte',
  description: 'Mitarbeitende mit Funktion und Geschäftsnummer',
  searchHint: 'Name, Funktion oder Nummer',
  profile: 'Profil',
  role: 'Funktion',
  department: 'Abteilung',
  workPhone: 'Geschäftstelefon',
  location: 'Standort',
  call: 'Anrufen',
} satisfies Translation<typeof en>;
