import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mediaRoutes } from '@contract/core/media';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { chromiumOptions } from '../scripts/lib/chromium';
import { missingSpeechPrograms } from '../scripts/lib/speech-programs';
import { expect, fill, seen, tap, test as base } from './fixtures';

const words = 'Guten Morgen. Frau Keller in Zimmer zwölf hat gut geschlafen. Bitte bringt ihr das Frühstück um acht.';

const test = base.extend({
  /** The browser's microphone hears real speech, in a loop. */
  launchOptions: [
    async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'speech-'));
      const speech = join(folder, 'speech.wav');
      execFileSync('espeak-ng', ['-v', 'de', '-w', speech, words]);
      await use({ ...chromiumOptions, args: [...chromiumOptions.args, `--use-file-for-fake-audio-capture=${speech}`] });
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  async people({ company }, use) {
    const { anna, luca } = await company('Anna Keller', 'Luca Rossi');
    const chat = await anna.call(chatRoutes.create, { body: { memberIds: [luca.id] } });
    const messages = async () => (await luca.call(messageRoutes.list, { params: { id: chat.id } })).items;
    await use({ anna, luca, chat, path: `/chat/${chat.id}`, messages });
  },
});

test.skip(missingSpeechPrograms().length > 0, 'Needs espeak-ng and ffmpeg');

const allowed = { permissions: ['microphone', 'screen-wake-lock'] };
const button = (page, name) => page.getByRole('button', { name });
const timer = (page) => page.getByRole('timer');
const secondsRecorded = async (page) => Number((await timer(page).innerText()).split(':')[1]);
const recordedAtLeast = (page, seconds) => expect.poll(() => secondsRecorded(page)).toBeGreaterThanOrEqual(seconds);

/** Puts a real finger on the microphone. */
async function holdMicrophone(page) {
  const microphone = button(page, 'Record a voice message');
  await microphone.waitFor();
  const { x, y } = await microphone.boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 22, y: y + 22 });
  return {
    async slide(right, down) {
      for (const part of [0.3, 0.6, 1]) await touch('touchMove', { x: x + 22 + right * part, y: y + 22 + down * part });
    },
    lift: () => touch('touchEnd'),
  };
}

/** Notes every wake lock and microphone track that the page takes. */
const watchDevices = (page) =>
  page.evaluate(() => {
    const [locks, tracks] = [[], []];
    const { wakeLock, mediaDevices } = navigator;
    const [request, getUserMedia] = [wakeLock.request.bind(wakeLock), mediaDevices.getUserMedia.bind(mediaDevices)];
    wakeLock.request = (type) => request(type).then((lock) => (locks.push(lock), lock));
    mediaDevices.getUserMedia = (wish) =>
      getUserMedia(wish).then((stream) => (tracks.push(...stream.getTracks()), stream));
    window.devices = () => ({
      awake: locks.map(({ released }) => !released),
      listening: tracks.map(({ readyState }) => readyState === 'live'),
    });
  });
const devicesOf = (page) => page.evaluate(() => window.devices());

/** What ffmpeg makes of a clip. `loudness` is the root mean square of each second. */
function examine(file) {
  const probed = execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', file], { encoding: 'utf8' });
  const decoded = execFileSync('ffmpeg', ['-v', 'error', '-i', file, '-ar', '8000', '-f', 'f32le', '-']);
  const samples = new Float32Array(Uint8Array.from(decoded).buffer);
  const seconds = Array.from({ length: samples.length / 8000 }, (_, at) => samples.slice(at * 8000, (at + 1) * 8000));
  return {
    streams: JSON.parse(probed).streams,
    loudness: seconds.map((second) => Math.hypot(...second) / Math.sqrt(8000)),
  };
}

test('acceptance check 4: a hold of 20 seconds keeps the screen on and sends 0:20', async ({ people, phone }, info) => {
  const { anna, luca, path, messages } = people;
  const [sender, listener] = [await phone(anna, path, allowed), await phone(luca, path)];
  await watchDevices(sender);
  await button(sender, 'Record a voice message').hover();
  // The page itself lets go, since a round trip to a busy browser could take longer than the clip's rounding.
  await sender.evaluate(() =>
    new MutationObserver((_changes, observer) => {
      if (document.querySelector('[role=timer]')?.textContent !== '0:20') return;
      observer.disconnect();
      window.devicesAtTheEnd = window.devices();
      document.body.dispatchEvent(new MouseEvent('mouseup', { bubbles: true }));
    }).observe(document.body, { subtree: true, characterData: true, childList: true }),
  );
  await sender.mouse.down();
  await expect(seen(listener, 'recording…')).toBeVisible();
  await expect(button(listener, 'Play voice message')).toBeVisible({ timeout: 60_000 });

  expect(await sender.evaluate(() => window.devicesAtTheEnd)).toEqual({ awake: [true], listening: [true] });
  expect(await devicesOf(sender)).toEqual({ awake: [false], listening: [false] });
  for (const page of [sender, listener]) await expect(seen(page, '0:20', { exact: true })).toBeVisible();

  const [message, ...others] = await messages();
  expect([message.durationSec, others]).toEqual([20, []]);
  expect(new Set(message.waveform).size).toBeGreaterThan(10);
  const copy = await luca.request(mediaRoutes.read, { params: { key: message.mediaKey } });
  expect(copy.headers.get('content-type')).toBe('audio/mp4');
  writeFileSync(info.outputPath('clip.m4a'), Buffer.from(await copy.arrayBuffer()));
  const { streams, loudness } = examine(info.outputPath('clip.m4a'));
  expect(streams).toMatchObject([{ codec_name: 'aac', channels: 1 }]);
  expect(loudness).toHaveLength(20);
  expect(loudness.filter((level) => level > 0.005).length).toBeGreaterThan(15);

  await expect(listener.getByRole('img', { name: 'Not played yet' })).toBeVisible();
  await tap(listener, 'Play voice message');
  await expect(listener.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await expect(listener.getByRole('img', { name: 'Not played yet' })).toBeHidden();
  await expect(sender.getByRole('img', { name: 'Listened to' })).toBeVisible();
  expect(await sender.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/unsent/')))).toEqual([]);
});

test('a running recording and a queued clip survive reloads, and keep their place', async ({ people, phone }) => {
  const { anna, path, messages } = people;
  const page = await phone(anna, path, { ...allowed, serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await expect(button(page, 'Record a voice message')).toBeVisible();
  page.network.set('cut');
  await page.reload();

  await fill(page, 'Message', 'Before');
  await tap(page, 'Send');
  const finger = await holdMicrophone(page);
  await finger.slide(0, -90);
  await finger.lift();
  await recordedAtLeast(page, 5);

  // As a killed page does, it gets no chance to tidy up.
  await page.evaluate(() => addEventListener('visibilitychange', (event) => event.stopImmediatePropagation(), true));
  await page.reload();
  await tap(page, 'Play voice message');
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await tap(page, 'Send voice message');
  await fill(page, 'Message', 'After');
  await tap(page, 'Send');
  await expect(button(page, /Waiting to send/)).toHaveCount(3);

  await page.reload();
  await tap(page, 'Play voice message');
  await expect(button(page, 'Speed: 1×')).toBeVisible();
  page.network.set('open');
  await expect
    .poll(async () => (await messages()).map(({ text, kind }) => text ?? kind))
    .toEqual(['Before', 'voice', 'After']);
  expect((await messages())[1].durationSec).toBeGreaterThanOrEqual(2);
});

test('a tap, a slide to the left and a refused microphone send nothing; taps alone do', async ({ people, phone }) => {
  const { anna, luca, path, messages } = people;
  const page = await phone(anna, path, allowed);
  await watchDevices(page);

  const finger = await holdMicrophone(page);
  await recordedAtLeast(page, 1);
  await finger.slide(-130, 0);
  await finger.lift();
  await expect(timer(page)).toBeHidden();

  await button(page, 'Record a voice message').tap();
  await tap(page, 'Hands-free');
  await recordedAtLeast(page, 1);
  await tap(page, 'Stop and listen');
  await tap(page, 'Send voice message');
  await expect(button(page, 'Play voice message')).toBeVisible();

  await button(page, 'Record a voice message').press('Enter');
  await recordedAtLeast(page, 1);
  await tap(page, 'Discard recording');
  await expect.poll(() => devicesOf(page)).toEqual({ awake: Array(4).fill(false), listening: Array(4).fill(false) });

  const refusing = await phone(luca, path, { permissions: [] });
  await holdMicrophone(refusing);
  await expect(seen(refusing, 'Allow microphone in settings to record')).toBeVisible();
  await expect.poll(messages).toHaveLength(1);
});

test('clips play on, across screens, and offline once heard', async ({ people, phone }) => {
  const { anna, luca, chat, path } = people;
  const socket = await anna.connect();
  for (const name of ['two-seconds', 'at-limit']) {
    const mediaKey = await anna.upload(readFileSync(`server/modules/chat/fixtures/${name}.m4a`), 'voice.m4a');
    await socket.emitWithAck('message:send', {
      chatId: chat.id,
      clientId: crypto.randomUUID(),
      kind: 'voice',
      mediaKey,
    });
  }
  socket.close();

  const page = await phone(luca, path);
  const long = page.getByTestId('message-2');
  const position = async () => Number(await long.getByRole('slider').getAttribute('aria-valuenow'));
  await button(page.getByTestId('message-1'), 'Play voice message').click();
  await button(long, 'Speed: 1×').click();
  await expect(button(long, 'Speed: 1.5×')).toBeVisible();

  await long.getByRole('slider').tap();
  await expect.poll(position).toBeGreaterThan(140);

  await tap(page, 'Back');
  await expect(page.getByRole('link', { name: /Anna Keller.*5:00/ })).toBeVisible();
  page.network.set('cut');
  await tap(page, /Anna Keller.*5:00/, 'link');
  await button(long, 'Pause voice message').click();
  await button(page.getByTestId('message-1'), 'Play voice message').click();
  await expect(button(long, 'Pause voice message')).toBeVisible();
  await expect.poll(position).toBeLessThan(100);
});
