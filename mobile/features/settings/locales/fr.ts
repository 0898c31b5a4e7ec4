import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  signedInAs: 'Nom d’utilisateur : {{username}}',
  changePhoto: 'Changer la photo',
  removePhoto: 'Retirer la photo',
  appearance: 'Apparence',
  'theme.dark': 'Sombre',
  'theme.light': 'Clair',
  'theme.system': 'Système',
  appLanguage: 'Langue de l’application',
  likeDevice: 'Comme l’appareil',
  account: 'Compte',
  changePassword: 'Changer le mot de passe',
  changePasswordMessage: 'Vos autres appareils seront déconnectés.',
  currentPassword: 'Mot de passe actuel',
  newPassword: 'Nouveau mot de passe',
  passwordChanged: 'Mot de passe modifié',
  signOutOthers: 'Déconnecter tous les autres appareils',
  signOutOthersMessage:
    'Utile si vous avez perdu un téléphone : vos données en seront retirées à sa prochaine connexion.',
  signedOutOthers: 'Vos autres appareils sont déconnectés',
  version: 'Version {{version}}',
} satisfies Translation<typeof en>;
