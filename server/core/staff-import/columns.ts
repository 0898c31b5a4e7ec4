import { refuseImport } from '@contract/core/staff-import';
import { foldText } from '@contract/rules/matcher';

/** Each column's headers in English, German, French and Italian. Where a file has two of them, the earlier counts. */
const headers = {
  username:
    'username, login, login name, user, user id, Benutzername, Benutzer, Nutzername, Anmeldename, nom d’utilisateur, identifiant, utilisateur, nome utente, utente, ' +
    'staff number, staff no, staff id, employee number, employee no, employee id, personnel number, Personalnummer, Personalnr, Pers-Nr, Mitarbeiternummer, Mitarbeiternr, MA-Nr, ' +
    'matricule, numéro personnel, numéro de personnel, no personnel, no de personnel, numéro d’employé, no d’employé, numéro de collaborateur, matricola, numero di matricola, numero personale, numero dipendente',
  displayName:
    'displayName, full name, Anzeigename, vollständiger Name, Vor- und Nachname, nom complet, nom affiché, nom d’affichage, nome completo, nome visualizzato, nome e cognome, nominativo',
  firstName: 'first name, given name, forename, Vorname, prénom',
  lastName: 'last name, surname, family name, Nachname, Familienname, nom de famille, cognome',
  /** The whole name when it stands alone, else the part that the other column lacks. */
  name: 'name, nom, nome',
  department: 'department, dept, Abteilung, Bereich, département, service, reparto, dipartimento, servizio, settore',
  role: 'role, job title, function, Funktion, Rolle, fonction, funzione, ruolo, position, Stelle, Beruf, poste, mansione, posizione',
  // No header for mobile numbers: in a staff list those are mostly private.
  workPhone:
    'workPhone, business phone, office phone, Geschäftstelefon, Telefon Geschäft, Tel Geschäft, Telefon geschäftlich, Arbeitstelefon, Diensttelefon, Geschäftsnummer, ' +
    'téléphone professionnel, tél professionnel, tél prof, telefono aziendale, telefono ufficio, telefono di lavoro, telefono lavoro, ' +
    'phone, phone number, telephone, Telefon, Telefonnummer, Tel, Tel-Nr, numéro de téléphone, telefono, numero di telefono',
  location:
    'location, site, Standort, Arbeitsort, Filiale, lieu de travail, lieu, emplacement, sede, luogo di lavoro, luogo, Ort',
  language: 'language, Sprache, Korrespondenzsprache, langue, lingua',
  groups: 'groups, group, Gruppen, Gruppe, groupes, groupe, gruppi, gruppo',
};

export type Column = keyof typeof headers;

/** Where each column stands. */
export type Positions = Partial<Record<Column, number>>;

/** Case, accents, spaces and punctuation do not count, and ä is ae. */
export const looseKey = (text: string): string =>
  foldText(text.replaceAll('°', 'o'))
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/([aou])e/g, '$1');

const keysByColumn = Object.entries(headers).map(
  ([column, list]) => [column as Column, list.split(', ').map(looseKey)] as const,
);

/** `undefined` for a row that is not a header. */
export function positionsIn(cells: string[]): Positions | undefined {
  const keys = cells.map(looseKey);
  const positions: Positions = {};
  for (const [column, candidates] of keysByColumn) {
    const key = candidates.find((candidate) => keys.includes(candidate));
    if (key === undefined) continue;
    positions[column] = keys.indexOf(key);
  }
  if (positions.username === undefined) return undefined;

  const twice = Object.values(positions).find((position) => keys.lastIndexOf(keys[position]!) !== position);
  if (twice !== undefined) throw refuseImport('import-column-twice', { name: cells[twice]! });

  const { name, ...named } = positions;
  if (name === undefined) return named;
  if (named.firstName !== undefined) return { lastName: name, ...named };
  return named.lastName === undefined ? { displayName: name, ...named } : { firstName: name, ...named };
}
