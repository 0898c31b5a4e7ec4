import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  directory: 'Annuaire',
  description: 'Les collègues, leur fonction et leur numéro professionnel',
  searchHint: 'Nom, fonction ou numéro',
  profile: 'Profil',
  role: 'Fonction',
  department: 'Service',
  workPhone: 'Téléphone professionnel',
  location: 'Site',
  call: 'Appeler',
} satisfies Translation<typeof en>;
