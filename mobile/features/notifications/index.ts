import { lazyComponent } from '@/components/lazy-component';
import type { AppPart } from '@/lib/parts/app-part';
import { Bell } from './components/Bell';
import { NotificationStrip } from './components/NotificationStrip';
import { notificationLogic } from './logic';
import { showBanner } from './taps';

export const notifications: AppPart = {
  ...notificationLogic(showBanner),
  HeaderButton: Bell,
  HeaderStrip: NotificationStrip,
  SettingsSection: lazyComponent(async () => (await import('@/features/notifications/screens')).NotificationSettings),
};
