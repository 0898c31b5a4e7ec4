import { refuse } from '@contract/core/refusals';
import type { BodyOf } from '@contract/kit/route';
import { builtInDesigns, type Design } from '@contract/modules/cards/designs';
import { cardLimits } from '@contract/modules/cards/limits';
import { refuseCard } from '@contract/modules/cards/refusals';
import type { cardAdminRoutes, Catalogue } from '@contract/modules/cards/routes';
import { announceChange } from '@server/core/announce';
import { recordAction } from '@server/core/audit/audit';
import { found, type Caller } from '@server/core/caller';
import { lockCompany } from '@server/core/companies/companies.queries';
import { transact, type Context } from '@server/core/context';
import { attachMedia, detachMedia } from '@server/core/media/attachments';
import { prepareImage } from '@server/core/media/images';
import { audienceIds } from '@server/core/people/people.queries';
import { timestamp } from '@server/platform/clock';

/** The media kind of a design's picture. The design holds it, and so does every letter written on it. */
export const artworkKind = 'card-artwork';

/** The company's own designs come first. */
export async function readCatalogue(ctx: Context, companyId: string): Promise<Catalogue> {
  const settings = await ctx.db
    .selectFrom('cardSettings')
    .selectAll()
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  const own = await ctx.db
    .selectFrom('cardDesigns')
    .select(['id', 'name', 'occasion', 'artwork'])
    .where('companyId', '=', companyId)
    .orderBy('createdAt', 'desc')
    .execute();
  const builtIn = Object.entries(builtInDesigns).map(([id, occasion]) => ({ id, occasion, name: null, artwork: null }));
  return {
    items: [...own, ...builtIn].map((design) => ({ ...design, enabled: !settings?.designsOff.includes(design.id) })),
    nextCursor: null,
    values: settings?.valueNames ?? [],
  };
}

const findDesign = ({ items }: Catalogue, id: string): Design => found(items.find((design) => design.id === id));

function changeCatalogue(
  ctx: Context,
  admin: Caller,
  write: (ctx: Context, before: Catalogue) => Promise<void>,
): Promise<Catalogue> {
  const { companyId } = admin;
  return transact(ctx, async (ctx) => {
    await lockCompany(ctx, companyId);
    await write(ctx, await readCatalogue(ctx, companyId));
    const after = await readCatalogue(ctx, companyId);
    if (!after.items.some(({ enabled }) => enabled)) throw refuseCard('card-last-design');
    announceChange(ctx, await audienceIds(ctx, companyId, 'cards', []), 'cards');
    return after;
  });
}

async function saveSettings(
  ctx: Context,
  companyId: string,
  changes: { designsOff: string[] } | { valueNames: string[] },
): Promise<void> {
  await ctx.db
    .insertInto('cardSettings')
    .values({ companyId, ...changes })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet(changes))
    .execute();
}

export async function addDesign(
  ctx: Context,
  admin: Caller,
  { name, occasion, ...artwork }: BodyOf<typeof cardAdminRoutes.addDesign>,
): Promise<Design> {
  const image = await prepareImage(ctx, admin, artwork.imageKey);
  const id = crypto.randomUUID();
  const catalogue = await changeCatalogue(ctx, admin, async (ctx, { items }) => {
    if (items.filter((design) => design.artwork).length >= cardLimits.companyDesigns)
      throw refuseCard('card-too-many-designs', { max: cardLimits.companyDesigns });
    await ctx.db
      .insertInto('cardDesigns')
      .values({
        id,
        companyId: admin.companyId,
        name,
        occasion,
        artwork: JSON.stringify(artwork),
        createdAt: timestamp(ctx.clock),
      })
      .execute();
    await attachMedia(ctx, image, artworkKind, id);
    await recordAction(ctx, admin, 'cards.design-added', name);
  });
  return findDesign(catalogue, id);
}

export async function switchDesign(ctx: Context, admin: Caller, id: string, enabled: boolean): Promise<Design> {
  const catalogue = await changeCatalogue(ctx, admin, async (ctx, before) => {
    const { name } = findDesign(before, id);
    const off = before.items.filter((design) => !(design.id === id ? enabled : design.enabled));
    await saveSettings(ctx, admin.companyId, { designsOff: off.map((design) => design.id) });
    await recordAction(ctx, admin, enabled ? 'cards.design-on' : 'cards.design-off', name ?? id);
  });
  return findDesign(catalogue, id);
}

export async function removeDesign(ctx: Context, admin: Caller, id: string): Promise<void> {
  await changeCatalogue(ctx, admin, async (ctx, before) => {
    const { name } = findDesign(before, id);
    if (name === null) throw refuse('not-allowed');
    await ctx.db.deleteFrom('cardDesigns').where('id', '=', id).execute();
    await detachMedia(ctx, artworkKind, [id]);
    await recordAction(ctx, admin, 'cards.design-removed', name);
  });
}

export function setValues(ctx: Context, admin: Caller, values: string[]): Promise<Catalogue> {
  const valueNames = values.filter(
    (value, index) => values.findIndex((other) => other.toLowerCase() === value.toLowerCase()) === index,
  );
  return changeCatalogue(ctx, admin, async (ctx) => {
    await saveSettings(ctx, admin.companyId, { valueNames });
    await recordAction(ctx, admin, 'cards.values-changed', valueNames.join(', '));
  });
}
