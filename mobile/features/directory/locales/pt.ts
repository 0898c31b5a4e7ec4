import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  directory: 'Contactos',
  description: 'Colegas com função e telefone de trabalho',
  searchHint: 'Nome, função ou número',
  profile: 'Perfil',
  role: 'Função',
  department: 'Departamento',
  workPhone: 'Telefone de trabalho',
  location: 'Local',
  call: 'Ligar',
} satisfies Translation<typeof en>;
