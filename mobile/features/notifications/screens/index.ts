export { NotificationSettings } from '../components/NotificationSettings';
export { NotificationsScreen } from './NotificationsScreen';
