import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { mediaRoutes } from '@contract/core/media';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { catchUpOf } from '@contract/modules/chat/rules';
import {
  connectDevices,
  fetchChat,
  fetchMessages,
  placeOf,
  refusalOf,
  startChat,
  switchChat,
} from '@test/chat-devices';
import { useServer } from '@test/test-server';

const server = useServer();

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const sidewaysPhoto = () =>
  sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
const download = (person, key, headers) => person.request(mediaRoutes.read, { params: { key }, headers });

async function group() {
  const people = await server.company('Anna', 'Luca', 'Marc');
  const { anna, luca, marc } = people;
  const [annas, lucas, marcs] = await connectDevices(anna, luca, marc);
  const chat = await startChat(anna, [luca, marc]);
  const sendFile = async (kind, bytes, fields) =>
    annas.trySend(chat, { kind, mediaKey: await anna.upload(bytes), ...fields });
  return { ...people, annas, lucas, marcs, chat, sendFile };
}

test('a clip is measured, and served as audio with ranges, whichever recorder wrote it', async () => {
  const { luca, sendFile } = await group();
  for (const name of ['two-seconds.m4a', 'android.mp4', 'fragmented.mp4']) {
    const { message } = await sendFile('voice', fixture(name), { durationSec: 0, waveform: [0, 50, 100] });
    expect(message, name).toMatchObject({ durationSec: 2, waveform: [0, 50, 100], played: false });
    const response = await download(luca, message.mediaKey, { range: 'bytes=0-9' });
    expect([response.status, response.headers.get('content-type')]).toEqual([206, 'audio/mp4']);
  }
  expect((await sendFile('voice', fixture('at-limit.m4a'))).message.durationSec).toBe(300);
});

test('what is no clip within the limits is refused, whatever the client claims', async () => {
  const { sendFile } = await group();
  const codeFor = async (bytes) => (await sendFile('voice', bytes, { durationSec: 20 })).code;
  expect(await codeFor(fixture('too-long.m4a'))).toBe('voice-too-long');
  expect(await codeFor(fixture('too-short.m4a'))).toBe('voice-too-short');
  for (const name of ['opus.mp4', 'opus.webm', 'video.mp4'])
    expect(await codeFor(fixture(name)), name).toBe('not-a-voice-clip');
  expect(await codeFor(fixture('two-seconds.m4a').subarray(0, 2_000))).toBe('not-a-voice-clip');
  expect(await codeFor('just text')).toBe('not-a-voice-clip');
  expect((await sendFile('image', fixture('two-seconds.m4a'))).code).toBe('not-an-image');
});

test('text, voice and text keep their order although the clip takes longer', async () => {
  const { anna, annas, chat } = await group();
  const mediaKey = await anna.upload(fixture('two-seconds.m4a'));
  const sent = await Promise.all([
    annas.send(chat, 'eins'),
    annas.send(chat, null, { kind: 'voice', mediaKey }),
    annas.send(chat, 'drei'),
  ]);
  expect(sent.map(({ seq }) => seq)).toEqual([2, 3, 4]);
});

test('a played mark reaches only the listener and the sender, live and by catching up', async () => {
  const { anna, luca, marc, annas, lucas, marcs, chat, sendFile } = await group();
  const { message } = await sendFile('voice', fixture('two-seconds.m4a'));
  const mark = { chatId: chat.id, seq: message.seq };
  const points = await Promise.all([anna, luca, marc].map((person) => fetchChat(person, chat)));
  await lucas.emit('message:played', mark);
  await lucas.emit('message:played', mark);

  const seenBy = async (person, device, point) => {
    const changes = await person.call(messageRoutes.changes, { params: chat, query: { afterRev: point.rev } });
    return [await device.got('message:played'), catchUpOf(point, changes.chat), changes.items[0]?.played];
  };
  expect(await seenBy(anna, annas, points[0])).toEqual([[mark], 'changes', true]);
  expect(await seenBy(luca, lucas, points[1])).toEqual([[mark], 'changes', true]);
  expect(await seenBy(marc, marcs, points[2])).toEqual([[], 'none', undefined]);
  const { recipients } = await anna.call(messageRoutes.info, { params: placeOf(message) });
  expect(recipients.filter(({ listened }) => listened)).toMatchObject([{ userId: luca.id }]);
});

test('with read receipts off, the sender does not learn who listened', async () => {
  const { admin, anna, luca, annas, lucas, chat, sendFile } = await group();
  await switchChat(admin, { options: { readReceipts: false } });
  const { message } = await sendFile('voice', fixture('two-seconds.m4a'));
  await lucas.emit('message:played', { chatId: chat.id, seq: message.seq });

  expect(await annas.got('message:played')).toEqual([]);
  expect((await fetchMessages(anna, chat)).at(-1).played).toBe(false);
  expect((await fetchMessages(luca, chat)).at(-1).played).toBe(true);
  expect((await anna.call(messageRoutes.changes, { params: chat, query: { afterRev: message.rev } })).items).toEqual(
    [],
  );
});

test('a photo is for those who see its message, and really goes with it', async () => {
  const { admin, anna, luca, marc, lucas, chat, sendFile } = await group();
  const { message } = await sendFile('image', await sidewaysPhoto(), { text: 'Der Lift' });
  const { mediaKey, clientId } = message;
  expect(message).toMatchObject({ width: 40, height: 60, text: 'Der Lift' });
  expect((await lucas.trySend(chat, { kind: 'image', mediaKey })).code).toBe('upload-not-found');

  await marc.call(chatRoutes.leave, { params: chat });
  await anna.call(chatRoutes.addMembers, { params: chat, body: { memberIds: [admin.id] } });
  const statusFor = async (person) => (await download(person, mediaKey)).status;
  expect([await statusFor(luca), await statusFor(marc), await statusFor(admin)]).toEqual([200, 404, 404]);

  const { blobId } = await server.ctx.db.selectFrom('media').selectAll().where('key', '=', mediaKey).executeTakeFirst();
  await anna.call(messageRoutes.remove, { params: placeOf(message) });
  await server.runBackgroundWork();
  expect(await statusFor(anna)).toBe(404);
  await expect(server.ctx.blobs.read(blobId)).rejects.toThrow();
  expect((await sendFile('image', 'unread', { clientId })).message).toMatchObject({ id: message.id, deleted: true });
});

test('a group’s photo is for its members, and a company can switch photos and voice off', async () => {
  const { admin, anna, luca, chat, sendFile } = await group();
  const setPhoto = (photoKey) => anna.call(chatRoutes.update, { params: chat, body: { photoKey } });
  const { photoKey } = await setPhoto(await anna.upload(await sidewaysPhoto()));
  expect([(await download(luca, photoKey)).status, (await download(admin, photoKey)).status]).toEqual([200, 404]);
  await setPhoto(null);
  expect((await download(luca, photoKey)).status).toBe(404);

  await switchChat(admin, { options: { photos: false, voice: false } });
  expect((await sendFile('image', await sidewaysPhoto())).code).toBe('photos-off');
  expect((await sendFile('voice', fixture('two-seconds.m4a'))).code).toBe('voice-off');
  expect(await refusalOf(setPhoto(await anna.upload(await sidewaysPhoto())))).toBe('photos-off');
});
