import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { stemOf } from '@contract/modules/documents/names';
import type { Caller } from '@server/core/caller';
import { getCompany } from '@server/core/companies/companies.queries';
import type { Context } from '@server/core/context';
import { getUser, selectPeople } from '@server/core/people/people.queries';
import type { Download } from '@server/platform/http/files';
import { firstCountingVersion, getReportedDocument, readersOf } from './reading.queries';

interface Wording {
  header: string[];
  confirmed: string;
  outdated: string;
  missing: string;
  left: string;
}

const english: Wording = {
  header: ['Name', 'Username', 'Department', 'Groups', 'Status', 'Document', 'Version', 'Confirmed at', 'Account'],
  confirmed: 'Confirmed',
  outdated: 'Earlier version',
  missing: 'Missing',
  left: 'Deactivated',
};

const wordings: Record<string, Wording> = {
  de: {
    header: ['Name', 'Benutzername', 'Abteilung', 'Gruppen', 'Status', 'Dokument', 'Version', 'Bestätigt am', 'Konto'],
    confirmed: 'Bestätigt',
    outdated: 'Frühere Version',
    missing: 'Ausstehend',
    left: 'Deaktiviert',
  },
  fr: {
    header: ['Nom', 'Identifiant', 'Service', 'Groupes', 'Statut', 'Document', 'Version', 'Confirmé le', 'Compte'],
    confirmed: 'Confirmé',
    outdated: 'Version antérieure',
    missing: 'En attente',
    left: 'Désactivé',
  },
  it: {
    header: ['Nome', 'Nome utente', 'Reparto', 'Gruppi', 'Stato', 'Documento', 'Versione', 'Confermato il', 'Account'],
    confirmed: 'Confermato',
    outdated: 'Versione precedente',
    missing: 'In sospeso',
    left: 'Disattivato',
  },
  pt: {
    header: ['Nome', 'Utilizador', 'Departamento', 'Grupos', 'Estado', 'Documento', 'Versão', 'Confirmado em', 'Conta'],
    confirmed: 'Confirmado',
    outdated: 'Versão anterior',
    missing: 'Em falta',
    left: 'Desativada',
  },
};

const personColumns = [
  'users.displayName',
  'users.username',
  'users.department',
  'users.status',
  sql<string[]>`array(select name from groups where id = any(users.group_ids) order by name)`.as('groups'),
] as const;

/** Excel would turn a staff number such as 007, or a ward named 1-2, into a number or a date. */
const asText = (value: string) => (/^\d[\d\s.,:/eE+-]*$/.test(value) ? `'${value}` : value);

/** One row for each confirmation ever made, then one for each person who is missing. */
export async function exportReport(ctx: Context, caller: Caller, id: string): Promise<Download> {
  const document = await getReportedDocument(ctx, caller, id);
  const { timeZone } = await getCompany(ctx, caller.companyId);
  const wording = wordings[(await getUser(ctx, caller.companyId, caller.id)).language] ?? english;

  const confirmations = await selectPeople(ctx, caller.companyId)
    .innerJoin('documentConfirmations as confirmation', 'confirmation.userId', 'users.id')
    .select([...personColumns, 'version', 'documentName'])
    .select(sql<string>`to_char(confirmed_at at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI:SS')`.as('time'))
    .where('documentId', '=', id)
    .orderBy('users.displayName')
    .orderBy('version')
    .execute();
  const { missing } = await readersOf(ctx, document);
  const absent = await missing.select(personColumns).orderBy('users.displayName').execute();

  const countsFrom = firstCountingVersion(document);
  const who = (person: (typeof absent)[number]) =>
    [person.displayName, person.username, person.department, person.groups.join(', ')].map(asText);
  const rows = [
    wording.header,
    ...confirmations.map((row) => [
      ...who(row),
      row.version >= countsFrom ? wording.confirmed : wording.outdated,
      asText(row.documentName),
      row.version,
      row.time,
      row.status === 'active' ? '' : wording.left,
    ]),
    ...absent.map((row) => [...who(row), wording.missing, asText(document.name), document.version, '', '']),
  ];

  // Excel needs the byte order mark to read UTF-8, and in Switzerland it splits at semicolons.
  const csv = stringify(rows, {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n,]/,
    escape_formulas: true,
  });
  return { name: `${stemOf(document.name)}.csv`, mimeType: 'text/csv; charset=utf-8', bytes: Buffer.from(csv) };
}
