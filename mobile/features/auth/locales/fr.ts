import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  welcome: 'Bienvenue',
  welcomeCaption: 'Connectez-vous avec les accès de votre employeur.',
  companyCode: 'Code d’entreprise',
  username: 'Nom d’utilisateur',
  password: 'Mot de passe',
  signIn: 'Se connecter',
  forgotPassword: 'Mot de passe oublié ?',
  askAnAdmin:
    'Adressez-vous à un admin de votre entreprise, en général aux RH. Il peut vous remettre aussitôt un nouveau mot de passe.',
  choosePassword: 'Choisissez votre mot de passe',
  choosePasswordCaption: 'Celui que vous avez reçu ne servait qu’à la première connexion.',
  newPassword: 'Nouveau mot de passe',
  savePassword: 'Enregistrer le mot de passe',
  yourServer: 'Le serveur de votre entreprise',
  yourServerCaption: 'Son adresse figure sur votre lettre d’accès.',
  serverAddress: 'Adresse du serveur',
  connect: 'Continuer',
  httpsOnly: 'Saisissez une adresse sécurisée, par exemple staff.example.ch',
  serverNotFound: 'Aucun serveur ne répond à cette adresse',
  filledInCaption: 'Vos données sont reprises de votre lettre.',
  othersLetter: 'Cette lettre d’accès est pour {{username}}, mais la session de {{name}} est ouverte ici.',
  scanLetter: 'Scanner la lettre d’accès',
  scanHint: 'Visez le code QR de votre lettre.',
  notALetter: 'Ce n’est pas le code d’une lettre d’accès.',
  otherServer: 'Cette lettre concerne un autre serveur que cette app.',
  letterNotSecure: 'L’adresse de cette lettre n’est pas sécurisée (https). Demandez à un admin.',
} satisfies Translation<typeof en>;
