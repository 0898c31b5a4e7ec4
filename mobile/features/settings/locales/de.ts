import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  signedInAs: 'Benutzername: {{username}}',
  changePhoto: 'Foto ändern',
  removePhoto: 'Foto entfernen',
  appearance: 'Darstellung',
  'theme.dark': 'Dunkel',
  'theme.light': 'Hell',
  'theme.system': 'System',
  appLanguage: 'Sprache der App',
  likeDevice: 'Wie das Gerät',
  account: 'Konto',
  changePassword: 'Passwort ändern',
  changePasswordMessage: 'Deine anderen Geräte werden abgemeldet.',
  currentPassword: 'Aktuelles Passwort',
  newPassword: 'Neues Passwort',
  passwordChanged: 'Passwort geändert',
  signOutOthers: 'Alle anderen Geräte abmelden',
  signOutOthersMessage: 'Hilft bei einem verlorenen Handy: Deine Daten werden beim nächsten Kontakt davon entfernt.',
  signedOutOthers: 'Deine anderen Geräte sind abgemeldet',
  version: 'Version {{version}}',
} satisfies Translation<typeof en>;
