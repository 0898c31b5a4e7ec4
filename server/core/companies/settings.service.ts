import { sql } from 'kysely';
import { getCountries, isSupportedCountry } from 'libphonenumber-js';
import type { Company, CompanyChanges, companyRoutes } from '@contract/core/companies';
import { refuse } from '@contract/core/refusals';
import type { ResponseOf } from '@contract/kit/route';
import { announceAccess } from '../announce';
import { recordAction } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import type { Caller } from '../caller';
import { transact, type Context } from '../context';
import { attachMedia } from '../media/attachments';
import { prepareImage } from '../media/images';
import { getCompany, lockCompany } from './companies.queries';

/** Earlier logos stay attached, so that an undo can bring one back. */
export const logoKind = 'company-logo';

/** Times are worked out both here and in the database, so a zone must be known to both. */
async function readTimeZones(ctx: Context): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from pg_timezone_names`.execute(ctx.db);
  const known = new Set(rows.map(({ name }) => name));
  return [...Intl.supportedValuesOf('timeZone'), 'UTC'].filter((name) => known.has(name));
}

// The database reads a file for each zone, so a node asks only once.
const createZoneCache = (): { zones?: string[] } => ({});
const listTimeZones = async (ctx: Context) => (ctx.instance(createZoneCache).zones ??= await readTimeZones(ctx));

export async function listChoices(ctx: Context, language: string): Promise<ResponseOf<typeof companyRoutes.choices>> {
  const regions = new Intl.DisplayNames([language, 'en'], { type: 'region' });
  return {
    timeZones: (await listTimeZones(ctx)).map((value) => ({ value, label: value.replaceAll('_', ' ') })),
    countries: getCountries()
      .map((value) => ({ value, label: regions.of(value) ?? value }))
      .sort((a, b) => a.label.localeCompare(b.label, language)),
  };
}

/** For values that have been checked. */
export function writeCompanySettings(
  ctx: Context,
  admin: Caller,
  settings: CompanyChanges,
  details: Record<string, unknown> = {},
): Promise<Company> {
  const { companyId } = admin;
  return transact(ctx, async (ctx) => {
    await lockCompany(ctx, companyId);
    const before = await getCompany(ctx, companyId);
    const after = { ...before, ...settings };
    const changes = changesBetween(before, after);
    if (changes.length === 0) return before;
    await ctx.db.updateTable('companies').set(settings).where('id', '=', companyId).execute();
    await recordAction(ctx, admin, 'company.changed', after.name, { changes, ...details });
    announceAccess(ctx, { callers: [], wholeCompanyId: companyId });
    return after;
  });
}

export async function updateCompany(ctx: Context, admin: Caller, settings: CompanyChanges): Promise<Company> {
  const { timeZone, country, logoKey } = settings;
  if (timeZone !== undefined && !(await listTimeZones(ctx)).includes(timeZone))
    throw refuse('invalid-time-zone').onField('timeZone');
  if (country !== undefined && !isSupportedCountry(country)) throw refuse('invalid-country').onField('country');

  const isNewLogo = logoKey && logoKey !== (await getCompany(ctx, admin.companyId)).logoKey;
  const logo = isNewLogo ? await prepareImage(ctx, admin, logoKey) : undefined;
  return transact(ctx, async (ctx) => {
    if (logo) await attachMedia(ctx, logo, logoKind, admin.companyId);
    return writeCompanySettings(ctx, admin, settings);
  });
}
