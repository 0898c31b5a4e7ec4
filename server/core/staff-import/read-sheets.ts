import { strFromU8, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { importLimits, refuseImport } from '@contract/core/staff-import';
import { Refusal } from '@contract/kit/refusal';
import { unpackedXmlMegabytes } from '@server/platform/file-reader/unpacked-size';

const columnNumberOf = (letters: string) =>
  [...letters].reduce((sum, letter) => 26 * sum + parseInt(letter, 36) - 9, 0);

/** The library fills in every cell up to the farthest one that holds something. */
function cellsSpannedBy(sheet: Uint8Array): number {
  let [rows, columns] = [0, 0];
  for (const [, letters, row] of strFromU8(sheet).matchAll(/<c r="([A-Z]+)(\d+)"[^<>/]*>/g))
    [rows, columns] = [Math.max(rows, Number(row)), Math.max(columns, columnNumberOf(letters!))];
  return rows * columns;
}

function isTooBig(bytes: Buffer): boolean {
  if (unpackedXmlMegabytes(bytes) > importLimits.unpackedMegabytes) return true;
  const sheets = unzipSync(bytes, { filter: ({ name }) => /^xl\/.*\.xml$/.test(name) });
  return Object.values(sheets).some((sheet) => cellsSpannedBy(sheet) > importLimits.cells);
}

export async function readSheets(bytes: Buffer): Promise<{ sheet: string; data: unknown[][] }[]> {
  try {
    if (isTooBig(bytes)) throw refuseImport('import-too-big');
    return await readWorkbook(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : refuseImport('import-unreadable');
  }
}
