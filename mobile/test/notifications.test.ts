// Chat and the notifications feature together, as the app runs them, against the real server.
import { beforeEach, expect, test, vi } from 'vitest';
import { notificationRoutes } from '@contract/core/notifications';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { notify } from '@server/core/notifications/notify';
import { connectDevice, placeOf, startChat, switchChat } from '@test/chat-devices';
import { addDocument, addGroup, changeDocument } from '@test/documents';
import { openDevice } from '@test/test-device';
import { useServer } from '@test/test-server';
import { chatLogic } from '@/features/chat/logic/chat-logic';
import { chatStoreOf } from '@/features/chat/logic/chat-store';
import { startChatNotifications } from '@/features/chat/notifications/part';
import { notificationLogic } from '@/features/notifications/logic';
import { catchUpInBackground } from '@/features/notifications/logic/background';
import { inboxOf } from '@/features/notifications/logic/inbox';
import { presenterOf } from '@/features/notifications/logic/presenter';
import { registerParts } from '@/lib/parts/registry';
import { systemTray, tray } from './fake-tray';

vi.mock('@/services/push/system-tray', () => import('./fake-tray'));

const server = useServer();

const describeNotification = ({ params }) => ({ title: 'New document', body: params.name, href: '/documents' });
registerParts({ coreParts: [], modules: [{ id: 'documents', title: () => 'Documents', describeNotification }] });

beforeEach(() => void Object.assign(tray, { shown: new Map(), history: [], badge: undefined }));

const inTray = () => [...tray.shown.values()].map(({ title, body }) => `${title}: ${body}`);
const poll = (read) => expect.poll(read, { interval: 10 });

/** Anna's phone, and Luca who writes to her. */
async function setUp({ inFront }) {
  const { admin, anna, luca } = await server.company('Anna', 'Luca');
  const [chat, sender] = [await startChat(luca, [anna]), await connectDevice(luca)];
  const banners = [];
  const phone = await openDevice(anna, [
    { id: null, start: (workspace) => workspace.inFront.setState(inFront) },
    notificationLogic((notification) => (banners.push(notification), () => {})),
    chatLogic,
    { id: 'chat', start: startChatNotifications },
  ]);
  await phone.workspace.catchUp();

  return {
    ...{ admin, anna, luca, chat, sender, phone, banners },
    /** Resolves when the phone has decided what to do about it. */
    async write(text, to = chat, fields = {}) {
      const message = await sender.send(to, text, fields);
      await poll(() => chatStoreOf(phone.workspace).threadOf(to.id)?.point?.lastSeq).toBe(message.seq);
      await presenterOf(phone.workspace).settled();
      return message;
    },
    async prefer(body) {
      const preferences = await anna.call(notificationRoutes.changePreferences, { body });
      await poll(() => inboxOf(phone.workspace).state.getState().preferences).toEqual(preferences);
    },
    tell: (name, recordId) =>
      notify(server.ctx, anna.user.companyId, [anna.id], {
        module: 'documents',
        kind: 'new',
        params: { name },
        recordId,
      }),
  };
}

test('in front, a message is a banner, but not for the open chat, a muted chat or a switch that is off', async () => {
  const { anna, chat, phone, banners, write, prefer } = await setUp({ inFront: true });
  const store = chatStoreOf(phone.workspace);
  await write('Hallo');
  expect(banners).toMatchObject([{ title: 'Luca', body: 'Hallo', href: `/chat/${chat.id}` }]);

  store.state.setState({ openChatId: chat.id });
  await write('Open');
  store.state.setState({ openChatId: undefined });

  await prefer({ modules: { chat: false } });
  await write('Switched off');
  await prefer({ modules: { chat: true } });

  await anna.call(chatRoutes.setPreferences, { params: { id: chat.id }, body: { muted: true } });
  await poll(() => store.threadOf(chat.id).chat.muted).toBe(true);
  await write('Muted');
  expect([banners.length, tray.history]).toEqual([1, []]);
});

test('in the background a chat has one system notification, also when it is on screen, until it is read', async () => {
  const { admin, anna, luca, chat, phone, banners, write } = await setUp({ inFront: false });
  chatStoreOf(phone.workspace).state.setState({ openChatId: chat.id });
  await write('One');
  const second = await write('Two');
  await write('@Anna come', await startChat(luca, [anna, admin]), { mentionIds: [anna.id] });
  await poll(inTray).toEqual(['Luca (2 new): Two', 'Ward 2: Luca mentioned you: @Anna come']);
  await poll(() => tray.badge).toBe(3);

  await (await connectDevice(anna)).read(second);
  await poll(inTray).toEqual(['Ward 2: Luca mentioned you: @Anna come']);
  await poll(() => tray.badge).toBe(1);
  expect(banners).toEqual([]);
});

test('an edit corrects the notification without a sound, or takes it away where none may be raised', async () => {
  const { luca, phone, write } = await setUp({ inFront: false });
  const edit = (message, text) => luca.call(messageRoutes.edit, { params: placeOf(message), body: { text } });
  const [earlier, latest] = [await write('Earlier'), await write('Room 12')];
  await edit(earlier, 'Not the latest');
  await edit(latest, 'Room 21');
  await poll(() => [...tray.shown.values()]).toMatchObject([
    { title: 'Luca (2 new)', body: 'Room 21', isSilent: true },
  ]);

  phone.workspace.inFront.setState(true);
  await edit(latest, 'Room 22');
  await poll(inTray).toEqual([]);
  expect(tray.history).toEqual(['Earlier', 'Room 12', 'Room 21']);
});

test('nothing is left of a deleted message, of a hidden module, or after sign-out', async () => {
  const { admin, luca, phone, write, tell } = await setUp({ inFront: false });
  await write('Earlier');
  const secret = await write('Secret');
  expect(inTray()).toEqual(['Luca (2 new): Secret']);
  await luca.call(messageRoutes.remove, { params: placeOf(secret) });
  await poll(inTray).toEqual([]);

  await write('Later');
  await tell('Rota');
  await poll(() => inTray().length).toBe(2);
  await switchChat(admin, { enabled: false });
  await poll(() => [inTray(), tray.badge]).toEqual([['New document: Rota'], 1]);

  phone.workspace.close();
  await poll(() => [inTray(), tray.badge]).toEqual([[], 0]);
});

test('a stored notification goes when it is read elsewhere, or its record is out of sight', async () => {
  const { admin, anna, tell } = await setUp({ inFront: false });
  const document = await addDocument(admin, '/Salaries.txt');
  await tell('Salaries', document.id);
  await tell('Rota');
  await poll(inTray).toEqual(['New document: Salaries', 'New document: Rota']);

  await changeDocument(admin, document, { targetGroupIds: [(await addGroup(admin, 'Office')).id] });
  await poll(inTray).toEqual(['New document: Rota']);
  await anna.call(notificationRoutes.markRead, { body: {} });
  await poll(() => [inTray(), tray.badge]).toEqual([[], 0]);
});

test('quiet hours keep the tray empty, and the badge still counts', async () => {
  const { write, prefer } = await setUp({ inFront: false });
  const wallTime = (hoursFromNow) => new Date(Date.now() + hoursFromNow * 3_600_000).toTimeString().slice(0, 5);
  await prefer({ quietHours: { from: wallTime(-1), until: wallTime(1) } });
  await write('At night');
  await poll(() => tray.badge).toBe(1);

  await prefer({ quietHours: { from: wallTime(1), until: wallTime(-1) } });
  await write('By day');
  expect(tray.history).toEqual(['By day']);
});

test('a background start raises what was missed, once, and leaves what is in the tray already', async () => {
  const { chat, sender, phone, write, tell } = await setUp({ inFront: false });
  await write('Before');
  await chatStoreOf(phone.workspace).flush(chat.id);

  // A killed app gets no chance to tidy up.
  async function killAnd(happen) {
    const list = vi.spyOn(systemTray, 'list').mockResolvedValue([]);
    const setBadge = vi.spyOn(systemTray, 'setBadge').mockResolvedValue();
    phone.kill();
    await presenterOf(phone.workspace).settled();
    [list, setBadge].forEach((spy) => spy.mockRestore());
    await happen();
    await phone.start();
    await catchUpInBackground(phone.workspace);
  }

  await killAnd(() => tell('Rota'));
  expect(inTray()).toEqual(['Luca: Before', 'New document: Rota']);
  await killAnd(() => sender.send(chat, 'Missed'));
  expect(tray.history).toEqual(['Before', 'Rota', 'Missed']);
  expect(tray.badge).toBe(3);
});

test('what was missed raises no banner when the app is opened', async () => {
  const { chat, sender, phone, banners, tell } = await setUp({ inFront: true });
  phone.kill();
  await Promise.all([sender.send(chat, 'Missed'), tell('Rota')]);
  await phone.start();
  await poll(() => tray.badge).toBe(2);
  await phone.workspace.catchUp();
  await presenterOf(phone.workspace).settled();
  expect(banners).toEqual([]);
});
