import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  welcome: 'Benvenuti',
  welcomeCaption: 'Accedi con i dati del tuo datore di lavoro.',
  companyCode: 'Codice aziendale',
  username: 'Nome utente',
  password: 'Password',
  signIn: 'Accedi',
  forgotPassword: 'Password dimenticata?',
  askAnAdmin:
    'Rivolgiti a un admin della tua azienda, di solito alle risorse umane. Può darti subito una nuova password.',
  choosePassword: 'Scegli la tua password',
  choosePasswordCaption: 'Quella ricevuta valeva solo per il primo accesso.',
  newPassword: 'Nuova password',
  savePassword: 'Salva password',
  yourServer: 'Il server della tua azienda',
  yourServerCaption: 'L’indirizzo è sulla tua lettera di accesso.',
  serverAddress: 'Indirizzo del server',
  connect: 'Connetti',
  httpsOnly: 'Inserisci un indirizzo sicuro, ad esempio staff.example.ch',
  serverNotFound: 'Nessun server risponde a questo indirizzo',
  filledInCaption: 'I tuoi dati sono stati ripresi dalla lettera.',
  othersLetter: 'Questa lettera di accesso è per {{username}}, ma qui ha eseguito l’accesso {{name}}.',
  scanLetter: 'Scansiona la lettera di accesso',
  scanHint: 'Inquadra il codice QR della tua lettera.',
  notALetter: 'Questo non è il codice di una lettera di accesso.',
  otherServer: 'Questa lettera è per un server diverso da quello dell’app.',
  letterNotSecure: 'L’indirizzo di questa lettera non è sicuro (https). Chiedi a un admin.',
} satisfies Translation<typeof en>;
