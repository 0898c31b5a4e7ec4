import { randomUUID } from 'node:crypto';
import { startChat } from '@test/chat-calls';
import { bubble, write } from './chat-helpers';
import { expect, seen, tap, test } from './fixtures';

async function sendAs(person, { id: chatId }, texts) {
  const socket = await person.connect();
  const answers = await Promise.all(
    texts.map((text) => socket.emitWithAck('message:send', { chatId, clientId: randomUUID(), kind: 'text', text })),
  );
  socket.close();
  expect(answers.filter(({ ok }) => !ok)).toEqual([]);
}

const lines = (from, count) =>
  Array.from({ length: count }, (_, n) => `Line ${from + n}. ${'Some more words. '.repeat((from + n) % 5)}`);

test('a long chat opens at the unread ones, does not jump while older ones load, and finds a hit', async ({
  company,
  phone,
}) => {
  const { anna, luca, marc } = await company('Anna Keller', 'Luca Rossi', 'Marc Dubois');
  const chat = await startChat(anna, [luca, marc]);
  await sendAs(luca, chat, [...lines(2, 30), 'The Schlüssel is at the front desk', ...lines(33, 150)]);
  await sendAs(anna, chat, lines(183, 190));
  const socket = await anna.connect();
  await socket.emitWithAck('message:read', { chatId: chat.id, seq: 372 });
  socket.close();
  await sendAs(marc, chat, lines(373, 30));

  const page = await phone(anna, `/chat/${chat.id}`);
  await expect(seen(page, '30 unread messages')).toBeInViewport();

  // Holds older pages back until the list rests at its top.
  const held = [];
  await page.route(/messages\?beforeSeq/, (route) => held.push(route));
  const list = page.getByTestId('messages');
  const row = page.getByTestId('message-337');
  await expect(async () => {
    await list.evaluate((scroller) => scroller.scrollBy(0, -600));
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await list.evaluate((scroller) => scroller.scrollTo({ y: 0, animated: false }));
  const placeOfRow = async () => (await row.boundingBox()).y;
  await row.hover({ trial: true });
  const place = await placeOfRow();
  const spinner = await page.getByRole('progressbar', { name: 'Loading' }).boundingBox();
  expect(place).toBeGreaterThan(spinner.y + spinner.height);
  await page.unrouteAll();
  await expect(page.getByTestId('message-330')).toBeAttached();

  await sendAs(luca, chat, ['While you read']);
  await expect(page.getByRole('button', { name: 'Jump to the newest message, 1' })).toBeVisible();
  expect(Math.abs((await placeOfRow()) - place)).toBeLessThan(2);

  await tap(page, 'Search in this chat');
  await page.getByRole('searchbox').fill('schluessel');
  await tap(page, /front desk/);
  await expect(bubble(page, 'front desk')).toBeInViewport();

  await tap(page, /^Jump to the newest/);
  await expect(bubble(page, 'While you read')).toBeInViewport();
  await list.evaluate((scroller) => scroller.scrollBy(0, -1500));
  await expect(bubble(page, 'While you read')).not.toBeInViewport();
  await write(page, 'Back at the end');
  await expect(bubble(page, 'Back at the end')).toBeInViewport();
});

test('rows are drawn while a scroll is still under way', async ({ company, phone }) => {
  const { anna, luca } = await company('Anna Keller', 'Luca Rossi');
  const chat = await startChat(anna, [luca]);
  await sendAs(anna, chat, lines(1, 40));
  const page = await phone(anna, `/chat/${chat.id}`);
  await expect(page.getByTestId('message-40')).toBeInViewport();
  await expect(page.getByTestId('message-3')).not.toBeAttached();

  await page.getByTestId('messages').evaluate(async (list) => {
    for (let frame = 0; !list.querySelector('[data-testid=message-3]'); frame++) {
      list.scrollTop = Math.max(list.scrollTop - 50, 5 * (frame % 4));
      await new Promise(requestAnimationFrame);
    }
  });
  await expect(page.getByTestId('message-3')).toBeAttached();
});

test('offline, the oldest stored message can be read, and stays in place when older ones arrive', async ({
  company,
  phone,
}) => {
  const { anna, luca, marc } = await company('Anna Keller', 'Luca Rossi', 'Marc Dubois');
  const chat = await startChat(anna, [luca, marc]);
  await sendAs(luca, chat, lines(2, 69));
  const page = await phone(anna, `/chat/${chat.id}?seq=70`);
  await expect(bubble(page, 'Line 70.')).toBeInViewport({ ratio: 1 });

  page.network.set('cut');
  const notice = page.getByRole('button', { name: /older messages/i });
  const oldest = seen(page, /^Line 21\./);
  await expect(async () => {
    await page.getByTestId('messages').evaluate((scroller) => scroller.scrollBy(0, -600));
    await expect(notice).toBeInViewport({ timeout: 200 });
    expect(await page.getByTestId('messages').evaluate(({ scrollTop }) => scrollTop)).toBe(0);
  }).toPass({ intervals: [50] });
  const [above, place] = [await notice.boundingBox(), await oldest.boundingBox()];
  expect(place.y).toBeGreaterThan(above.y + above.height);

  page.network.set('open');
  await expect(page.getByTestId('message-19')).toBeInViewport();
  expect(Math.abs((await oldest.boundingBox()).y - place.y)).toBeLessThan(2);
});
