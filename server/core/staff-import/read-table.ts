import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { refuseImport } from '@contract/core/staff-import';
import { decodeText, detectEncoding } from '@contract/rules/decode-text';
import { positionsIn, type Positions } from './columns';
import { readSheets } from './read-sheets';

/** How far down the header may stand, below titles and empty rows. */
const headerSearchRows = 50;
const separators = [';', ',', '\t', '|'];

export interface Table {
  /** Empty rows are kept, so that numbers match the spreadsheet's. */
  rows: string[][];
  headerIndex: number;
  positions: Positions;
}

const tidy = (cell: unknown): string =>
  String(cell ?? '')
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff\u00ad]|\0+$/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    // A dash stands for "nothing".
    .replace(/^[-–—]+$/, '')
    // The two ways in which exports keep a spreadsheet from reading a cell as a number.
    .replace(/^="(.*)"$|^'(?=[+\d])/, '$1');

const columnCount = (table: Pick<Table, 'positions'>) => Object.keys(table.positions).length;
const fullest = <Found extends Pick<Table, 'positions'>>(found: Found[]): Found | undefined =>
  found.sort((a, b) => columnCount(b) - columnCount(a))[0];

function tableOf(cells: unknown[][]): Table | undefined {
  const rows = cells.map((row) => row.map(tidy));
  const headers = rows.slice(0, headerSearchRows).flatMap((row, headerIndex) => {
    const positions = positionsIn(row);
    return positions ? { rows, headerIndex, positions } : [];
  });
  return fullest(headers);
}

async function readExcel(bytes: Buffer): Promise<Table | undefined> {
  const lists = (await readSheets(bytes)).flatMap(({ sheet, data }) => {
    const table = tableOf(data);
    return table ? { sheet, table } : [];
  });
  if (lists.length > 1)
    throw refuseImport('import-several-sheets', { names: lists.map(({ sheet }) => sheet).join(', ') });
  return lists[0]?.table;
}

function readCsv(text: string): Table | undefined {
  const options = { relax_quotes: true, relax_column_count: true, ltrim: true, record_delimiter: ['\r\n', '\n', '\r'] };
  // The separator is the one under which the header has the most known columns.
  const best = fullest(
    separators.flatMap((delimiter) => {
      const top = tableOf(parse(text, { ...options, delimiter, to: headerSearchRows, skip_records_with_error: true }));
      return top ? { ...top, delimiter } : [];
    }),
  );
  try {
    return best && tableOf(parse(text, { ...options, delimiter: best.delimiter }));
  } catch (error) {
    throw error instanceof CsvError ? refuseImport('import-open-quote', { row: Number(error.records) + 1 }) : error;
  }
}

/** Excel also offers "CSV (Macintosh)" and "CSV (MS-DOS)". */
function decodeCsv(bytes: Buffer): string {
  const encoding = detectEncoding(bytes, ['mac-roman', 'cp850']);
  return encoding && iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : decodeText(bytes);
}

/** The content decides how a file is read, whatever its name says. */
export async function readTable(bytes: Buffer): Promise<Table> {
  const signature = bytes.toString('hex', 0, 4);
  // An .xls file, or a workbook with a password.
  if (signature === 'd0cf11e0') throw refuseImport('import-unreadable');
  const table = signature === '504b0304' ? await readExcel(bytes) : readCsv(decodeCsv(bytes));
  if (!table) throw refuseImport('import-no-header');
  return table;
}
