import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  welcome: 'Boas-vindas',
  welcomeCaption: 'Entre com os dados do seu empregador.',
  companyCode: 'Código da empresa',
  username: 'Nome de utilizador',
  password: 'Palavra-passe',
  signIn: 'Iniciar sessão',
  forgotPassword: 'Esqueceu-se da palavra-passe?',
  askAnAdmin: 'Peça a um administrador da sua empresa, normalmente nos RH. Pode dar-lhe logo uma nova palavra-passe.',
  choosePassword: 'Escolha a sua palavra-passe',
  choosePasswordCaption: 'A que recebeu era só para o primeiro acesso.',
  newPassword: 'Nova palavra-passe',
  savePassword: 'Guardar palavra-passe',
  yourServer: 'O servidor da sua empresa',
  yourServerCaption: 'O endereço está na sua carta de acesso.',
  serverAddress: 'Endereço do servidor',
  connect: 'Ligar',
  httpsOnly: 'Introduza um endereço seguro, como staff.example.ch',
  serverNotFound: 'Nenhum servidor responde neste endereço',
} satisfies Translation<typeof en>;
