import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import { groupRoutes } from '@contract/core/groups';
import { userAdminRoutes } from '@contract/core/people';
import { chatRoutes } from '@contract/modules/chat/routes';
import { fetchMessages, startChat } from '@test/chat-calls';
import { bubble, chooseFromMenu, field, listRow, swipe, ticksOf, touch, write } from './chat-helpers';
import { expect, fill, seen, tap, test } from './fixtures';

const desktop = { viewport: { width: 1200, height: 800 }, isMobile: false, hasTouch: false };

async function choosePhoto(page, width, height) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose from library');
  await (await chooser).setFiles({ name: 'door.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance check 3: one tap sends one message, and its ticks change while the chat stays open', async ({
  company,
  phone,
}) => {
  const { anna, luca } = await company('Anna Keller', 'Luca Rossi');
  const annas = await phone(anna, '/chat');
  await expect(seen(annas, 'No chats yet')).toBeVisible();
  await tap(annas, 'New chat');
  await tap(annas, /Luca Rossi/, 'checkbox');
  await tap(annas, 'Next');
  await write(annas, 'Are you there?');
  await expect(ticksOf(annas, 'Are you there?', 'Sent')).toBeVisible();
  await expect(field(annas)).toBeFocused();

  const lucas = await phone(luca, '/chat');
  await expect(ticksOf(annas, 'Are you there?', 'Delivered')).toBeVisible();
  await expect(listRow(lucas, 'Anna Keller')).toHaveAccessibleName(/1 unread message/);
  await listRow(lucas, 'Anna Keller').click();
  await expect(seen(lucas, '1 unread message')).toBeVisible();

  await field(annas).fill('Hallo');
  await expect(seen(lucas, 'typing…')).toBeVisible();
  await annas.getByRole('button', { name: 'Send', exact: true }).tap();
  await expect(ticksOf(annas, 'Hallo', 'Read')).toBeVisible();
  for (const page of [annas, lucas]) await expect(bubble(page, 'Hallo')).toHaveCount(1);
  await expect(field(annas)).toHaveValue('');
  expect((await new AxeBuilder({ page: annas }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
});

test('acceptance check 12: offline a message waits with a clock, and is then sent once', async ({ company, phone }) => {
  const { anna, luca } = await company('Anna Keller', 'Luca Rossi');
  const chat = await startChat(anna, [luca]);
  const [annas, lucas] = await Promise.all([anna, luca].map((person) => phone(person, `/chat/${chat.id}`)));
  await expect(seen(annas, 'No messages yet')).toBeVisible();
  annas.network.set('cut');
  await expect(seen(annas, 'You are offline')).toBeVisible();
  await field(annas).fill('From the basement');
  await annas.getByRole('button', { name: 'Send', exact: true }).dblclick();
  await expect(ticksOf(annas, 'From the basement', 'Waiting to send')).toBeVisible();

  annas.network.set('open');
  await expect(ticksOf(annas, 'From the basement', 'Read')).toBeVisible();
  for (const page of [annas, lucas]) await expect(bubble(page, 'From the basement')).toHaveCount(1);
  expect(await fetchMessages(luca, chat)).toHaveLength(1);
});

test('acceptance check 5: only a former colleague’s chat can be swiped away, and only for oneself', async ({
  company,
  phone,
}) => {
  const { admin, anna, carla, luca } = await company('Anna Keller', 'Carla Frei', 'Luca Rossi');
  const [chat] = [await startChat(anna, [carla]), await startChat(luca, [carla]), await startChat(anna, [luca])];
  const [annas, lucas] = await Promise.all([phone(anna, `/chat/${chat.id}`), phone(luca, '/chat')]);
  await tap(lucas, 'New chat');
  await tap(lucas, /Carla Frei/, 'checkbox');
  await tap(lucas, 'Next');
  await write(lucas, 'All the best');
  await tap(lucas, 'Back');
  await write(annas, 'See you');
  await expect(ticksOf(annas, 'See you', 'Sent')).toBeVisible();
  await swipe(lucas, listRow(lucas, 'Carla Frei'), -200);
  await expect(lucas.getByRole('button', { name: 'Delete' })).toHaveCount(0);

  annas.network.set('cut');
  await write(annas, 'One more thing');
  await field(annas).fill('Still typ');
  await admin.call(userAdminRoutes.deactivate, { params: { id: carla.id } });
  annas.network.set('open');
  await expect(seen(annas, 'This person no longer works here', { exact: true })).toBeVisible();
  await expect(field(annas)).toHaveCount(0);
  await expect(seen(annas, 'Not sent: This person no longer works here')).toBeVisible();
  await tap(annas, 'Discard');
  await expect(bubble(annas, 'One more thing')).toHaveCount(0);

  await expect(listRow(lucas, 'Carla Frei')).toContainText('Former colleague');
  await swipe(lucas, listRow(lucas, 'Carla Frei'), -200);
  await tap(lucas, 'Delete');
  await tap(lucas.getByRole('dialog'), 'Delete');
  await expect(listRow(lucas, 'Carla Frei')).toHaveCount(0);
  await annas.reload();
  await expect(bubble(annas, 'See you')).toBeVisible();

  await tap(annas, 'Delete chat');
  await tap(annas.getByRole('dialog'), 'Delete');
  await expect(seen(annas, 'No chats yet')).toBeVisible();
});

test('messages are answered, reacted to, edited and deleted, by long press or right click', async ({
  company,
  phone,
}) => {
  const { anna, luca } = await company('Anna Keller', 'Luca Rossi');
  const chat = await startChat(anna, [luca]);
  const [annas, lucas] = await Promise.all([phone(anna, `/chat/${chat.id}`), phone(luca, `/chat/${chat.id}`, desktop)]);
  await field(lucas).fill('Ring 079 123 45 67');
  await field(lucas).press('Shift+Enter');
  await field(lucas).pressSequentially('at ten');
  await field(lucas).press('Enter');
  const question = annas.getByTestId('message-1');
  await expect(question.getByRole('link', { name: '079 123 45 67' })).toBeVisible();
  expect((await fetchMessages(anna, chat))[0].text).toBe('Ring 079 123 45 67\nat ten');

  const { x, y } = await seen(question, 'at ten').boundingBox();
  await touch(annas, [{ x: x + 8, y: y + 8 }], () => expect(annas.getByRole('dialog')).toBeVisible());
  await tap(annas, 'Reply');
  await tap(annas, 'Cancel');
  await expect(seen(annas, 'Replying to')).toHaveCount(0);
  await swipe(annas, question, 160);
  await expect(seen(annas, 'Replying to')).toBeVisible();
  await write(annas, 'Will do');
  await expect(bubble(annas, 'Will do')).toBeVisible();
  await expect(bubble(lucas, 'Will do')).toContainText('Ring 079');

  await seen(lucas, 'Will do').click({ button: 'right' });
  await tap(lucas, 'React with 👍');
  await expect(annas.getByRole('button', { name: 'Reactions: 👍 1' })).toBeVisible();

  await chooseFromMenu(annas, bubble(annas, 'Will do'), 'Edit');
  await field(annas).fill('Done');
  await tap(annas, 'Save');
  await expect(bubble(lucas, 'Done')).toContainText('edited');

  await chooseFromMenu(lucas, lucas.getByTestId('message-1'), 'Delete for everyone');
  await tap(lucas, 'Delete');
  await expect(question).toContainText('This message was deleted');
  await expect(seen(annas, 'Ring 079')).toHaveCount(0);

  await field(annas).fill('x'.repeat(10_001));
  await expect(seen(annas, 'A message holds at most 10000 characters')).toBeVisible();
  await field(annas).fill('For later');
  await annas.goto('/chat');
  await expect(listRow(annas, 'Luca Rossi')).toContainText('Draft: For later');
});

test('a quote jumps to its source, also to one that is not loaded', async ({ company, phone }) => {
  const { anna, luca } = await company('Anna Keller', 'Luca Rossi');
  const chat = await startChat(anna, [luca]);
  const socket = await anna.connect();
  const send = (text, replyToSeq) =>
    socket.emitWithAck('message:send', {
      chatId: chat.id,
      clientId: crypto.randomUUID(),
      kind: 'text',
      text,
      replyToSeq,
    });
  await Promise.all(Array.from({ length: 190 }, (_, n) => send(`Line ${n + 1}.`, n === 169 ? 5 : undefined)));
  await send('See above', 170);
  socket.close();

  const page = await phone(anna, `/chat/${chat.id}`);
  const row = (seq) => page.getByTestId(`message-${seq}`);
  await tap(row(191), /Line 170\./);
  await expect(row(170)).toBeInViewport();
  await expect(row(191)).not.toBeInViewport();
  await tap(row(170), /Line 5\./);
  await expect(row(5)).toBeInViewport();
});

test('a photo with a caption waits offline, shows its upload, and arrives shrunk', async ({ company, phone }) => {
  const { anna, luca } = await company('Anna Keller', 'Luca Rossi');
  const chat = await startChat(anna, [luca]);
  const [annas, lucas] = await Promise.all([anna, luca].map((person) => phone(person, `/chat/${chat.id}`)));
  await expect(seen(annas, 'No messages yet')).toBeVisible();
  annas.network.set('cut');
  await tap(annas, 'Add a photo');
  await choosePhoto(annas, 3000, 1500);
  await fill(annas, 'Caption', 'The broken door');
  await tap(annas.getByRole('dialog'), 'Send');
  await expect(ticksOf(annas, 'The broken door', 'Waiting to send')).toBeVisible();

  const finishUpload = annas.network.holdUploads();
  const progress = annas.getByRole('progressbar', { name: 'Uploading' });
  annas.network.set('open');
  await expect(progress).toHaveAttribute('aria-valuenow', '100');
  finishUpload();
  await expect(progress).toBeHidden();
  await tap(lucas, 'Open photo');
  await expect(lucas.getByRole('dialog').getByRole('img', { name: 'The broken door' }).last()).toHaveJSProperty(
    'naturalWidth',
    2048,
  );
});

test('a group is made, run and left, with mentions and live message info', async ({ company, phone }) => {
  const { anna, luca, marc } = await company('Anna Keller', 'Luca Rossi', 'Marc Dubois', 'Reto Meier');
  const [annas, lucas] = await Promise.all([anna, luca].map((person) => phone(person, '/chat')));
  await tap(annas, 'New chat');
  for (const name of [/Luca/, /Marc/]) await tap(annas, name, 'checkbox');
  await tap(annas, 'Next');
  await fill(annas, 'Group name', 'Ward 2');
  await tap(annas, 'Create group');
  await field(annas).fill('Over to now');
  for (const key of ['ArrowLeft', 'ArrowLeft', 'ArrowLeft', '@', 'l', 'u']) await annas.keyboard.press(key);
  await tap(annas, /^Luca Rossi/);
  await annas.keyboard.type('for ');
  await annas.getByRole('button', { name: 'Send', exact: true }).tap();
  await expect(listRow(lucas, 'Ward 2')).toHaveAccessibleName(/Over to @Luca Rossi for now.*Mentions you/);

  await chooseFromMenu(annas, bubble(annas, 'Over to'), 'Message info');
  await expect(seen(annas, 'Received by 1 of 2')).toBeVisible();
  const [chat] = (await marc.call(chatRoutes.list)).items;
  const socket = await marc.connect();
  await socket.emitWithAck('message:delivered', { chatId: chat.id, seq: chat.lastSeq });
  socket.close();
  await expect(seen(annas, 'Received by 2 of 2')).toBeVisible();
  await tap(annas, 'Close');
  await expect(ticksOf(annas, 'Over to', 'Delivered')).toBeVisible();

  await listRow(lucas, 'Ward 2').click();
  await tap(annas, 'Ward 2', 'heading');
  await tap(annas, 'Add people');
  await tap(annas, /Reto/, 'checkbox');
  await tap(annas, 'Add');
  await expect(seen(lucas, 'Anna Keller added Reto Meier')).toBeVisible();
  const groupPhoto = lucas.locator('img[src^="blob:"]').filter({ visible: true });
  await tap(annas, 'Change photo');
  await choosePhoto(annas, 200, 200);
  await expect(seen(lucas, 'Anna Keller changed the group’s photo')).toBeVisible();
  await expect(groupPhoto).toHaveJSProperty('naturalWidth', 200);
  await tap(annas, 'Remove photo');
  await expect(groupPhoto).toHaveCount(0);
  await tap(annas, 'Only admins write', 'switch');
  await expect(seen(lucas, 'Only this group’s admins can write here')).toBeVisible();

  await tap(lucas, 'Ward 2', 'heading');
  await tap(lucas, 'Leave group');
  await tap(lucas.getByRole('dialog'), 'Leave group');
  await expect(seen(lucas, 'No chats yet')).toBeVisible();
  await tap(annas, 'Back');
  await expect(seen(annas, 'Luca Rossi left')).toBeVisible();
});

test('an admin gives a group its team chat, which can be muted but not left', async ({ company, phone }) => {
  const { admin, anna } = await company('Anna Keller');
  await admin.call(groupRoutes.create, { body: { name: 'Kitchen', memberIds: [anna.id] } });
  const [admins, annas] = await Promise.all([phone(admin, '/admin/team-chats'), phone(anna, '/chat')]);
  await expect(seen(admins, 'No team chats yet')).toBeVisible();
  await tap(admins, 'New team chat');
  await tap(admins, 'Kitchen', 'radio');
  await tap(admins, /^Newcomers see/);
  await tap(admins, 'The last 3 days', 'radio');
  await tap(admins, 'Save');
  await expect(admins.getByRole('button', { name: /^Kitchen/ })).toContainText('The last 3 days');

  await listRow(annas, 'Kitchen').click({ button: 'right' });
  await expect(annas.getByRole('button', { name: 'Leave group' })).toHaveCount(0);
  await tap(annas, 'Mute');
  await expect(listRow(annas, 'Kitchen')).toHaveAccessibleName(/Muted/);
});

test('a link opens in a tab of its own', async ({ company, phone }) => {
  const { anna, luca } = await company('Anna Keller', 'Luca Rossi');
  const annas = await phone(anna, `/chat/${(await startChat(anna, [luca])).id}`);
  await annas.context().route('https://example.invalid/**', (route) => route.fulfill({ body: 'Rota' }));
  await write(annas, 'See https://example.invalid/rota.');

  const opened = annas.context().waitForEvent('page');
  await tap(annas, 'https://example.invalid/rota', 'link');
  await expect(await opened).toHaveURL('https://example.invalid/rota');
  await expect(field(annas)).toBeVisible();
});

test('markup in names and messages stays text, and no other host is contacted', async ({ company, phone }) => {
  const markup = '<img src="https://example.invalid/x" onerror="window.ran=1"> {{count}} $t(back)';
  const { anna, luca } = await company('Anna Keller', { username: 'luca', displayName: markup });
  const chat = await startChat(anna, [luca]);
  const annas = await phone(anna, '/chat');
  const hosts = new Set();
  annas.on('request', (request) => hosts.add(new URL(request.url()).origin));

  await write(await phone(luca, `/chat/${chat.id}`), markup);
  await listRow(annas, markup).click();
  await expect(bubble(annas, markup)).toBeVisible();
  await expect(annas.getByRole('heading', { level: 1 })).toHaveText(markup);
  expect([await annas.evaluate(() => window.ran), [...hosts]]).toEqual([undefined, [annas.network.url]]);
});
