import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  signedInAs: 'Nome utente: {{username}}',
  changePhoto: 'Cambia foto',
  removePhoto: 'Rimuovi foto',
  appearance: 'Aspetto',
  'theme.dark': 'Scuro',
  'theme.light': 'Chiaro',
  'theme.system': 'Sistema',
  appLanguage: 'Lingua dell’app',
  likeDevice: 'Come il dispositivo',
  account: 'Account',
  changePassword: 'Cambia password',
  changePasswordMessage: 'Gli altri tuoi dispositivi verranno disconnessi.',
  currentPassword: 'Password attuale',
  newPassword: 'Nuova password',
  passwordChanged: 'Password cambiata',
  signOutOthers: 'Disconnetti tutti gli altri dispositivi',
  signOutOthersMessage: 'Utile se hai perso un telefono: i tuoi dati saranno rimossi alla prossima connessione.',
  signedOutOthers: 'Gli altri dispositivi sono disconnessi',
  version: 'Versione {{version}}',
} satisfies Translation<typeof en>;
