import type { z } from 'zod';
import { newLoginNameSchema, userChangesSchema, type UserChanges } from '@contract/core/people';
import { refuse } from '@contract/core/refusals';
import { importLimits, refuseImport, type ImportProblem } from '@contract/core/staff-import';
import { nameSchema } from '@contract/kit/fields';
import { Refusal } from '@contract/kit/refusal';
import { refusalOfIssue } from '@contract/kit/validation';
import { toE164 } from '@contract/rules/phone';
import type { Column } from './columns';
import { languageOf } from './languages';
import type { Table } from './read-table';

/** One good row. A blank cell leaves no trace here, so it changes nothing. */
export interface StaffEntry {
  row: number;
  username: string;
  details: Pick<UserChanges, 'displayName' | 'department' | 'role' | 'location' | 'workPhone' | 'language'>;
  /** Only the first name or the surname is filled in: enough for a new account, but no reason to rename one. */
  hasPartialName: boolean;
  groups?: string[];
}

export interface StaffList {
  entries: StaffEntry[];
  problems: ImportProblem[];
  ignoredColumns: string[];
  nameHeader: string;
}

export interface CompanyFacts {
  country: string;
  /** In lower case. */
  groupNames: string[];
}

const shownLength = 80;

// What reading text in the wrong encoding leaves behind, as in "MÅller", "Zo‚" or "MÃ¼ller".
const garbled = /[\ufffd\p{Surrogate}]|[^\P{Cc}\s]|\p{Ll}[ÅÇÑŸŽ‚]|\p{L}[ÅÇÑŸŽ„]\p{Ll}|Ã[\u00a1-\u00bf]/u;
const formulaError = /^#(N\/A|NV|N\/D|\p{Lu}[\p{Lu}/0]+[!?])$/u;

/** A staff number that a spreadsheet has formatted, such as 1'042 or 1042.00, is still 1042. */
function plainNumber(cell: string): string {
  const digits = cell.normalize('NFKC');
  return /^(\d+|\d{1,3}(['’ ,]\d{3})+)([.,]00?)?$/.test(digits) ? digits.replace(/[.,]0+$|\D/g, '') : cell;
}

function check<Value>(schema: z.ZodType<Value>, cell: string): Value {
  if (garbled.test(cell)) throw refuseImport('import-garbled');
  if (formulaError.test(cell)) throw refuseImport('import-formula-error');
  const result = schema.safeParse(cell.replace(/\s+/g, ' '), { reportInput: true });
  if (!result.success) throw refusalOfIssue(result.error.issues[0] as z.core.$ZodRawIssue);
  return result.data;
}

function orRefuse(value: string | undefined, refusal: () => Refusal): string {
  if (value === undefined) throw refusal();
  return value;
}

function readRow(
  cells: string[],
  row: number,
  table: Table,
  company: CompanyFacts,
  problems: ImportProblem[],
): StaffEntry {
  const header = table.rows[table.headerIndex]!;

  function read<Value>(column: Column, convert: (cell: string) => Value, { required = false } = {}): Value | undefined {
    const position = table.positions[column];
    const cell = position === undefined ? '' : (cells[position] ?? '');
    try {
      return cell || required ? convert(cell) : undefined;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push({ ...error.body, row, column: header[position!], value: cell.slice(0, shownLength) });
      return undefined;
    }
  }
  const readText = (column: Column) => read(column, (cell) => check(userChangesSchema.shape.role, cell));

  if (cells.slice(header.length).some(Boolean)) problems.push({ ...refuseImport('import-extra-cells').body, row });
  const username = read('username', (cell) => check(newLoginNameSchema, plainNumber(cell)), { required: true }) ?? '';
  const wholeName = readText('displayName');
  const nameParts = (['firstName', 'lastName'] as const).filter((part) => part in table.positions).map(readText);
  const details = {
    displayName: wholeName ?? (nameParts.filter(Boolean).join(' ') || undefined),
    department: readText('department'),
    role: readText('role'),
    location: readText('location'),
    workPhone: read('workPhone', (cell) => orRefuse(toE164(cell, company.country), () => refuse('invalid-phone'))),
    language: read('language', (cell) => orRefuse(languageOf(cell), () => refuseImport('import-unknown-language'))),
  };
  const groups = read('groups', (cell) => {
    // A group's own name may hold a comma.
    const names = cell
      .split(/[;|\n]/)
      .flatMap((part) => (company.groupNames.includes(part.trim().toLowerCase()) ? part : part.split(',')));
    return names.filter((name) => name.trim()).map((name) => check(nameSchema, name));
  });

  return {
    row,
    username,
    details: Object.fromEntries(Object.entries(details).filter(([, value]) => value !== undefined)),
    hasPartialName: wholeName === undefined && nameParts.includes(undefined),
    groups: groups?.length ? groups : undefined,
  };
}

/** Nobody can tell which of two rows is meant, so both are problems. */
function duplicatesIn(entries: StaffEntry[], column: string | undefined): ImportProblem[] {
  const rowsByName = new Map<string, number[]>();
  for (const { username, row } of entries) {
    if (!rowsByName.get(username)?.push(row)) rowsByName.set(username, [row]);
  }
  return entries.flatMap(({ username, row }) => {
    const other = username && rowsByName.get(username)!.find((candidate) => candidate !== row);
    return other ? { ...refuseImport('import-duplicate', { row: other }).body, row, column, value: username } : [];
  });
}

export function readEntries(table: Table, company: CompanyFacts): StaffList {
  const { rows, headerIndex, positions } = table;
  const header = rows[headerIndex]!;
  const headerLine = header.join();
  const filled = rows.flatMap((cells, index) =>
    index > headerIndex && cells.some(Boolean) && cells.join() !== headerLine ? { cells, row: index + 1 } : [],
  );
  if (filled.length === 0) throw refuseImport('import-no-rows');
  if (filled.length > importLimits.rows) throw refuseImport('import-too-many-rows', { max: importLimits.rows });

  const cellProblems: ImportProblem[] = [];
  const entries = filled.map(({ cells, row }) => readRow(cells, row, table, company, cellProblems));
  const problems = [...cellProblems, ...duplicatesIn(entries, header[positions.username!])];
  const badRows = new Set(problems.map(({ row }) => row));
  const used = Object.values(positions);
  return {
    entries: entries.filter(({ row }) => !badRows.has(row)),
    problems,
    ignoredColumns: header.filter((name, position) => name && !used.includes(position)),
    nameHeader: header[positions.displayName ?? positions.lastName ?? positions.firstName ?? -1] ?? 'displayName',
  };
}
