import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  welcome: 'Willkommen',
  welcomeCaption: 'Melde dich mit den Angaben an, die du von deiner Firma hast.',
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
  filledInCaption: 'Deine Angaben sind aus deinem Brief übernommen.',
  othersLetter: 'Dieser Zugangsbrief ist für {{username}}, hier ist aber {{name}} angemeldet.',
  scanLetter: 'Zugangsbrief scannen',
  scanHint: 'Richte die Kamera auf den QR-Code in deinem Brief.',
  notALetter: 'Das ist nicht der Code eines Zugangsbriefs.',
  otherServer: 'Dieser Brief gehört zu einem anderen Server als diese App.',
  letterNotSecure: 'Die Adresse in diesem Brief ist nicht sicher (https). Frag einen Admin.',
} satisfies Translation<typeof en>;
