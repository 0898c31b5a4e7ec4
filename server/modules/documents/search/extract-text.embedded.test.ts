import JSZip from 'jszip';
import { expect, onTestFinished, test } from 'vitest';
import { createFileReader } from '@server/platform/file-reader/file-reader';
import { writeWord } from '../sample/write-files';

test('a file that takes too much memory ends only its reader, and the next one is read', async () => {
  const { read, stop } = createFileReader('extract-text', { seconds: 45, memoryMegabytes: 160 });
  onTestFinished(stop);
  const bomb = await JSZip.loadAsync(await writeWord([['Geheim']]));
  bomb.file('word/document.xml', `<a>${'<b/>'.repeat(2_000_000)}</a>`);

  expect(await read({ format: 'word', bytes: await bomb.generateAsync({ type: 'uint8array' }) })).toBeUndefined();
  expect(await read({ format: 'text', bytes: Buffer.from('Danach') })).toMatchObject({ pages: [{ text: 'Danach' }] });
});
