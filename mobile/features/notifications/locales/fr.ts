import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  notifications: 'Notifications',
  unread: 'Non lu',
  markAllRead: 'Tout marquer comme lu',
  none: 'Aucune notification',
  noneCaption: 'Les nouveautés qui vous concernent s’affichent ici. Les messages sont dans vos discussions.',
  somethingNew: 'Il y a du nouveau pour vous',
  account: 'Compte',
  passwordReset: 'Votre mot de passe a été réinitialisé',
  resetByAdmin: 'Par {{name}}, {{when}}. Si vous ne l’avez pas demandé, prévenez votre responsable.',
  resetByOperator: 'Par l’exploitant du serveur, {{when}}. Si vous ne l’avez pas demandé, prévenez votre responsable.',
  understood: 'Compris',
  allow: 'Autoriser',
  'permission.undecided': 'Soyez averti même dans une autre app',
  'permission.denied':
    'Les notifications sont bloquées dans les réglages de cet appareil et ne s’affichent que dans l’app',
  'permission.unavailable':
    'Ici, les notifications ne s’affichent que dans l’app. Un navigateur exige une adresse https://, et sur iPhone l’app sur l’écran d’accueil',
  quietHours: 'Heures de repos',
  quietHoursHint: 'Aucune notification hors de l’app',
  from: 'De',
  until: 'À',
  closedApp:
    'Une app fermée ne peut pas être réveillée, car vos messages ne passent par aucun service externe. Les notifications arrivent alors en retard, ou seulement à l’ouverture. En cas d’urgence, téléphonez.',
  'refusal.quiet-hours-empty': 'Le début et la fin ne peuvent pas être identiques',
} satisfies Translation<typeof en>;
