import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  notifications: 'Notificações',
  unread: 'Por ler',
  markAllRead: 'Marcar tudo como lido',
  none: 'Sem notificações',
  noneCaption: 'As novidades para si aparecem aqui. As mensagens estão nas suas conversas.',
  somethingNew: 'Há uma novidade para si',
  account: 'Conta',
  passwordReset: 'A sua palavra-passe foi reposta',
  resetByAdmin: 'Por {{name}}, {{when}}. Se não o pediu, avise a sua chefia.',
  resetByOperator: 'Pelo operador do servidor, {{when}}. Se não o pediu, avise a sua chefia.',
  understood: 'Compreendi',
  allow: 'Permitir',
  'permission.undecided': 'Receba notificações mesmo noutra aplicação',
  'permission.denied': 'As notificações estão bloqueadas nas definições deste dispositivo e só aparecem na aplicação',
  'permission.unavailable':
    'Aqui as notificações só aparecem na aplicação. Um navegador exige um endereço https:// e, no iPhone, a aplicação no ecrã principal',
  quietHours: 'Horas de silêncio',
  quietHoursHint: 'Sem notificações fora da aplicação',
  from: 'Das',
  until: 'Até',
  closedApp:
    'Uma aplicação fechada não pode ser acordada, porque as suas mensagens não passam por nenhum serviço externo. As notificações chegam então com atraso, ou só ao abri-la. Se for urgente, telefone.',
  'refusal.quiet-hours-empty': 'O início e o fim não podem coincidir',
} satisfies Translation<typeof en>;
