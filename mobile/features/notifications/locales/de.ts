import type { Translation } from '@/lib/i18n/define-texts';
import type en from './en';

export default {
  notifications: 'Mitteilungen',
  unread: 'Ungelesen',
  markAllRead: 'Alle als gelesen markieren',
  none: 'Keine Mitteilungen',
  noneCaption: 'Was für dich neu ist, erscheint hier. Nachrichten findest du in deinen Chats.',
  somethingNew: 'Es gibt etwas Neues für dich',
  account: 'Konto',
  passwordReset: 'Dein Passwort wurde zurückgesetzt',
  resetByAdmin: 'Von {{name}}, {{when}}. Hast du nicht darum gebeten, melde es deinen Vorgesetzten.',
  resetByOperator: 'Vom Betreiber des Servers, {{when}}. Hast du nicht darum gebeten, melde es deinen Vorgesetzten.',
  understood: 'Verstanden',
  allow: 'Erlauben',
  'permission.undecided': 'Erhalte Mitteilungen auch in anderen Apps',
  'permission.denied': 'Mitteilungen sind in den Einstellungen dieses Geräts blockiert und erscheinen nur in der App',
  'permission.unavailable':
    'Hier erscheinen Mitteilungen nur in der App. Ein Browser braucht eine https://-Adresse, auf dem iPhone zudem die App auf dem Home-Bildschirm',
  quietHours: 'Ruhezeit',
  quietHoursHint: 'Keine Mitteilungen ausserhalb der App',
  from: 'Von',
  until: 'Bis',
  closedApp:
    'Eine geschlossene App lässt sich nicht wecken, weil deine Nachrichten über keinen fremden Dienst laufen. Mitteilungen kommen dann später oder erst beim Öffnen. Wenn es eilt, ruf an.',
  'refusal.quiet-hours-empty': 'Die Ruhezeit kann nicht zur selben Zeit beginnen und enden',
} satisfies Translation<typeof en>;
