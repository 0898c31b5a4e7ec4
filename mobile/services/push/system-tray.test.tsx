import * as Notifications from 'expo-notifications';
import { systemTray } from './system-tray';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: { PRIVATE: 'private' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test('it asks while it may, though Android calls that "denied", and not after a final refusal', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false, canAskAgain: true });
  expect(await systemTray.requestPermission()).toBe('granted');
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false, canAskAgain: false });
  expect(await systemTray.requestPermission()).toBe('denied');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a notification comes back whole from the tray, and from the tap that starts the app', async () => {
  const raised = { id: 'chat/1', module: 'chat', title: 'Luca', href: '/chat/1', subject: { chatId: '1', seq: 4 } };
  await systemTray.show(raised, 'Chats');
  const [request] = Notifications.scheduleNotificationAsync.mock.calls[0];
  expect(request).toMatchObject({ identifier: 'chat/1', trigger: { channelId: 'chat' } });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'chat',
    expect.objectContaining({ name: 'Chats', lockscreenVisibility: 'private' }),
  );

  const playerControls = { request: { content: {} } };
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request }, playerControls]);
  expect(await systemTray.list()).toEqual([raised]);

  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  systemTray.onTap(onTap);
  expect(onTap.mock.calls).toEqual([[raised]]);
});
