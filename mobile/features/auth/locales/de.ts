import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  welcome: 'Willkommen',
  welcomeCaption: 'Melde dich mit den Angaben deiner Firma an.',
  companyCode: 'Firmencode',
  username: 'Benutzername',
  password: 'Passwort',
  signIn: 'Anmelden',
  forgotPassword: 'Passwort vergessen?',
  askAnAdmin:
    'Wende dich an eine Admin-Person deiner Firma, meist im Personalbüro. Sie kann dir sofort ein neues Passwort geben.',
  choosePassword: 'Wähle dein Passwort',
  choosePasswordCaption: 'Das erhaltene gilt nur für die erste Anmeldung.',
  newPassword: 'Neues Passwort',
  savePassword: 'Passwort speichern',
  yourServer: 'Der Server deiner Firma',
  yourServerCaption: 'Die Adresse steht auf deinem Zugangsbrief.',
  serverAddress: 'Serveradresse',
  connect: 'Verbinden',
  httpsOnly: 'Gib eine sichere Adresse ein, etwa staff.example.ch',
  serverNotFound: 'Unter dieser Adresse antwortet kein Server',
} satisfies Translation<typeof en>;
