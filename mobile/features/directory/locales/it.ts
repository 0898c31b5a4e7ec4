import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  directory: 'Rubrica',
  description: 'Colleghi con ruolo e numero di lavoro',
  searchHint: 'Nome, ruolo o numero',
  profile: 'Profilo',
  role: 'Ruolo',
  department: 'Reparto',
  workPhone: 'Telefono di lavoro',
  location: 'Sede',
  call: 'Chiama',
} satisfies Translation<typeof en>;
