import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { root } from '@/test/fake-file-system';
import { libraryCopies, removeCachedCopies } from './cached-copies';
import { shareFile } from './share-file';

jest.unmock('expo-file-system');
jest.mock(
  '../../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => jest.requireActual('@/test/fake-file-system').nativeModule,
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterAll(() => rmSync(root, { recursive: true }));

test('what was picked, taken, recorded or shared goes, and the app’s own assets stay', async () => {
  const copies = ['ImagePicker/1.heic', 'Camera/2.jpg', 'ExpoAudio/3.m4a', 'ReactNative-snapshot-image4.png'];
  for (const path of [...copies, 'ExponentAsset-5.ttf']) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), 'content');
  }
  await shareFile({ name: 'Payslip.pdf', mimeType: 'application/pdf', bytes: new Uint8Array(1) });

  removeCachedCopies();
  expect(readdirSync(root)).toEqual(['ExponentAsset-5.ttf']);
});

test.each(Object.entries(libraryCopies))('the native source of %s still uses %j', (library, names) => {
  const folder = join('../node_modules', library);
  const sources = readdirSync(folder, { recursive: true })
    .filter((file) => /\.(kt|java|swift)$/.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8'));
  expect(names.filter((name) => !sources.some((source) => source.includes(`"${name}"`)))).toEqual([]);
});
