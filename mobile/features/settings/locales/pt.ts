import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  signedInAs: 'Nome de utilizador: {{username}}',
  changePhoto: 'Alterar foto',
  removePhoto: 'Remover foto',
  appearance: 'Aspeto',
  'theme.dark': 'Escuro',
  'theme.light': 'Claro',
  'theme.system': 'Sistema',
  appLanguage: 'Idioma da aplicação',
  likeDevice: 'Igual ao dispositivo',
  account: 'Conta',
  changePassword: 'Alterar palavra-passe',
  changePasswordMessage: 'A sessão termina nos seus outros dispositivos.',
  currentPassword: 'Palavra-passe atual',
  newPassword: 'Nova palavra-passe',
  passwordChanged: 'Palavra-passe alterada',
  signOutOthers: 'Terminar sessão nos outros dispositivos',
  signOutOthersMessage: 'Útil se perdeu um telemóvel: os seus dados são removidos na próxima ligação.',
  signedOutOthers: 'Sessão terminada nos outros dispositivos',
  version: 'Versão {{version}}',
} satisfies Translation<typeof en>;
