import * as Notifications from 'expo-notifications';
import type { PushNotification, PushPermission, SystemTray } from './push';

// As text, because Android and iOS hand nested data back in different shapes.
const unpack = ({ request }: Notifications.Notification): PushNotification[] =>
  typeof request.content.data?.packed === 'string' ? [JSON.parse(request.content.data.packed) as PushNotification] : [];

// Not by `status`, which on Android says "denied" before anyone was asked.
const permissionOf = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission =>
  granted ? 'granted' : canAskAgain ? 'undecided' : 'denied';

const permission = async () => permissionOf(await Notifications.getPermissionsAsync());

// iOS still counts the app as in front while it is only being switched away from.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const systemTray: SystemTray = {
  asksOnlyAfterTap: false,
  permission,

  async requestPermission() {
    const before = await permission();
    return before === 'undecided' ? permissionOf(await Notifications.requestPermissionsAsync()) : before;
  },

  async show(notification, channel) {
    const { id, module, title, body, isSilent } = notification;
    const channelId = module ?? 'account';
    // Does nothing on iOS, where a trigger with only a channel means "now" as well.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: channel,
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: !isSilent,
        interruptionLevel: isSilent ? 'passive' : 'active',
        data: { packed: JSON.stringify(notification) },
      },
      trigger: { channelId },
    });
  },

  list: async () => (await Notifications.getPresentedNotificationsAsync()).flatMap(unpack),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  setBadge: async (count) => void (await Notifications.setBadgeCountAsync(count)),

  onTap(listener) {
    function hand(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      unpack(response.notification).forEach((notification) => listener(notification));
    }
    hand(Notifications.getLastNotificationResponse());
    Notifications.addNotificationResponseReceivedListener(hand);
  },
};
