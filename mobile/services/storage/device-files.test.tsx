import { readFileSync, rmSync } from 'node:fs';
import { shareAsync } from 'expo-sharing';
import { root } from '@/test/fake-file-system';
import { shareFile } from '../files/share-file';
import { deviceFiles } from './device-files';

jest.unmock('expo-file-system');
jest.mock(
  '../../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => jest.requireActual('@/test/fake-file-system').nativeModule,
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sizesBelow = async (folder) =>
  Object.fromEntries((await deviceFiles.list(folder)).map(({ path, size }) => [path, size]));

beforeEach(() => deviceFiles.remove('anna/'));
afterAll(() => rmSync(root, { recursive: true }));

test('files are written into new folders, replaced, copied, listed and removed', async () => {
  await deviceFiles.write('anna/data/chat/page', 'first');
  await deviceFiles.write('anna/data/chat/page', 'Grüezi');
  await deviceFiles.write('anna/cache/clip.m4a', new Uint8Array([1, 2, 3]));
  await deviceFiles.copyIn('anna/unsent/clip.m4a', await deviceFiles.uriOf('anna/cache/clip.m4a'));

  expect(await deviceFiles.readText('anna/data/chat/page')).toBe('Grüezi');
  expect(await sizesBelow('anna/')).toEqual({
    'anna/data/chat/page': 7,
    'anna/cache/clip.m4a': 3,
    'anna/unsent/clip.m4a': 3,
  });

  await Promise.all(['anna/data/', 'anna/cache/clip.m4a', 'anna/never/', 'anna/never'].map(deviceFiles.remove));
  expect(await sizesBelow('anna/')).toEqual({ 'anna/unsent/clip.m4a': 3 });
  expect(await deviceFiles.uriOf('anna/cache/clip.m4a')).toBeUndefined();
  expect(await deviceFiles.readText('anna/data/chat/page')).toBeUndefined();
});

test('a copy that fails, and the half file of a killed app, leave the stored file whole', async () => {
  await deviceFiles.write('anna/draft', 'kept');
  await deviceFiles.write('anna/draft.part', 'ha');
  await expect(deviceFiles.copyIn('anna/draft', `file://${root}/missing`)).rejects.toThrow();
  expect(await deviceFiles.readText('anna/draft')).toBe('kept');

  await deviceFiles.write('anna/draft.part', 'ha');
  await deviceFiles.write('anna/draft', 'newer');
  expect(await sizesBelow('anna/')).toEqual({ 'anna/draft': 5 });
});

test.each(['Plan [final] 100% | #2?.pdf', 'Οδηγίες.pdf'])('a file is shared under its name: %s', async (name) => {
  await deviceFiles.write('anna/document', 'content');
  await shareFile({ name, mimeType: 'application/pdf', uri: await deviceFiles.uriOf('anna/document') });

  const path = decodeURIComponent(new URL(shareAsync.mock.lastCall[0]).pathname);
  expect(path).toBe(`${root}/shared/${name}`);
  expect(readFileSync(path, 'utf8')).toBe('content');
});
