import { refuseNotifications } from '@contract/core/notifications';
import { refusalTexts } from '@/lib/i18n/define-texts';

export default {
  ...refusalTexts(refuseNotifications),
  notifications: 'Notifications',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  none: 'No notifications',
  noneCaption: 'Whatever is new for you shows here. Messages are in your chats.',
  somethingNew: 'There is something new for you',
  account: 'Account',
  passwordReset: 'Your password was reset',
  resetByAdmin: 'By {{name}}, {{when}}. If you did not ask for this, tell your manager.',
  resetByOperator: 'By the server’s operator, {{when}}. If you did not ask for this, tell your manager.',
  understood: 'Understood',
  allow: 'Allow',
  'permission.undecided': 'Get notified while you are in another app',
  'permission.denied': 'Notifications are blocked in this device’s settings, so they show only inside the app',
  'permission.unavailable':
    'Here notifications show only inside the app. A browser needs an https:// address, and on an iPhone the app on the Home Screen',
  quietHours: 'Quiet hours',
  quietHoursHint: 'No notifications outside the app',
  from: 'From',
  until: 'Until',
  closedApp:
    'A closed app cannot be woken, because your messages pass through no outside service. Notifications then come late, or only when you open it. If it is urgent, call.',
};
