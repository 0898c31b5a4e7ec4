import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  switchedOff: 'Cette fonction n’est plus disponible pour vous.',
  notAvailable: 'Indisponible',
  notAvailableTitle: 'Cette page n’est pas disponible pour vous',
  notAvailableCaption: 'Si vous en avez besoin, adressez-vous à un admin.',
  goHome: 'Aller à l’accueil',
  company: 'Entreprise',
  content: 'Contenus',
  crashTitle: 'Une erreur est survenue',
  crashCaption: 'Les messages en attente d’envoi sont conservés.',
} satisfies Translation<typeof en>;
