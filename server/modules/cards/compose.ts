import { cardLimits } from '@contract/modules/cards/limits';
import type { CardOptions } from '@contract/modules/cards/options';
import { refuseCard } from '@contract/modules/cards/refusals';
import type { GroupName, LetterInput } from '@contract/modules/cards/schemas';
import { foldText } from '@contract/rules/matcher';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { requireGroups } from '@server/core/groups/groups.queries';
import { audienceIds, requireReachable } from '@server/core/people/people.queries';
import { days } from '@server/platform/clock';
import { isAnyOf } from '@server/platform/database/conditions';
import { readCardOptions } from './access';
import { readCatalogue } from './designs.service';
import type { LetterRow } from './tables';

// Turns what a sender picked into a letter's columns. In an edit, what stays as it was is not judged again:
// a design that was switched off since, or a signer who left, must not block a corrected typo.

interface Writing {
  sender: Caller;
  input: LetterInput;
  options: CardOptions;
  before: LetterRow | undefined;
}

const idsOf = (groups: GroupName[] = []) => groups.map(({ id }) => id);
const sameSet = (a: string[], b: string[]) => [...a].sort().join() === [...b].sort().join();

/** A group stands for those of its members who have the module now. */
async function resolve(ctx: Context, companyId: string, ids: string[], groupIds: string[]) {
  await requireReachable(ctx, companyId, 'cards', ids);
  if (groupIds.length === 0) return { people: new Set(ids), groups: [] };
  await requireGroups(ctx, companyId, groupIds);
  return {
    people: new Set([...ids, ...(await audienceIds(ctx, companyId, 'cards', groupIds))]),
    groups: await ctx.db.selectFrom('groups').select(['id', 'name']).where(isAnyOf('id', groupIds)).execute(),
  };
}

async function chooseRecipients(ctx: Context, { sender, input: { toIds, toGroupIds }, options, before }: Writing) {
  if (before && sameSet(toIds, before.chosen.toIds) && sameSet(toGroupIds, idsOf(before.toGroups)))
    return { ids: before.recipientIds, groups: before.toGroups };
  if (before && before.chosen.signerIds.length + before.chosen.signerGroups.length > 0)
    throw refuseCard('card-recipients-fixed').onField('toIds');
  if (toIds.includes(sender.id)) throw refuseCard('card-to-self').onField('toIds');
  if (toGroupIds.length > 0 && !options.wholeGroups) throw refuseCard('card-whole-groups-off');

  const { people, groups } = await resolve(ctx, sender.companyId, toIds, toGroupIds);
  people.delete(sender.id);
  if (people.size === 0) throw refuseCard('card-group-empty').onField('toIds');
  if (people.size > cardLimits.recipients)
    throw refuseCard('card-too-many-recipients', { max: cardLimits.recipients }).onField('toIds');
  return { ids: [...people], groups };
}

/** Invitations are only ever added, so nobody's note is lost by an edit. */
async function chooseSigners(ctx: Context, { sender, input, options, before }: Writing, recipientIds: string[]) {
  const { signerIds = [], signerGroups = [] } = before?.chosen ?? {};
  const addedIds = input.signerIds.filter((id) => !signerIds.includes(id));
  const addedGroupIds = input.signerGroupIds.filter((id) => !idsOf(signerGroups).includes(id));
  if (addedIds.length + addedGroupIds.length === 0) return { invitedIds: [], signerIds, signerGroups };
  if (!options.groupCards) throw refuseCard('card-group-cards-off');
  if (!input.deliverAt || new Date(input.deliverAt) <= ctx.clock.now())
    throw refuseCard('card-needs-time').onField('deliverAt');

  const { people, groups } = await resolve(ctx, sender.companyId, addedIds, addedGroupIds);
  for (const id of [sender.id, ...recipientIds]) people.delete(id);
  if (addedIds.some((id) => id !== sender.id && !people.has(id)))
    throw refuseCard('card-recipient-as-signer').onField('signerIds');
  return {
    invitedIds: [...people],
    signerIds: [...signerIds, ...addedIds],
    signerGroups: [...signerGroups, ...groups],
  };
}

async function chooseLook(ctx: Context, { sender, input: { design, value }, before }: Writing) {
  const { items, values } = await readCatalogue(ctx, sender.companyId);
  if (value !== null && value !== before?.value && !values.includes(value))
    throw refuseCard('card-value-unavailable').onField('value');
  const look = design === before?.design ? before : items.find(({ id, enabled }) => id === design && enabled);
  if (!look) throw refuseCard('card-design-unavailable').onField('design');
  return look;
}

function chooseTime(ctx: Context, { deliverAt }: LetterInput): string {
  const now = ctx.clock.now().getTime();
  const wanted = Math.max(now, deliverAt ? Date.parse(deliverAt) : 0);
  if (wanted > now + days(cardLimits.daysAhead))
    throw refuseCard('card-too-far-ahead', { days: cardLimits.daysAhead }).onField('deliverAt');
  return new Date(wanted).toISOString();
}

export async function composeLetter(ctx: Context, sender: Caller, input: LetterInput, before?: LetterRow) {
  const options = await readCardOptions(ctx, sender.companyId);
  if (input.offerToWall && before?.wall !== 'offered' && !options.wall) throw refuseCard('card-wall-off');
  const writing = { sender, input, options, before };
  const { occasion, artwork } = await chooseLook(ctx, writing);
  const recipients = await chooseRecipients(ctx, writing);
  const { invitedIds, ...signers } = await chooseSigners(ctx, writing, recipients.ids);
  return {
    invitedIds,
    columns: {
      design: input.design,
      occasion,
      artwork: artwork && JSON.stringify(artwork),
      message: input.message,
      searchText: foldText(`${input.message} ${input.value ?? ''}`),
      value: input.value,
      chosen: JSON.stringify({ toIds: input.toIds, ...signers }),
      toGroups: JSON.stringify(recipients.groups),
      recipientIds: recipients.ids,
      wall: input.offerToWall ? ('offered' as const) : ('private' as const),
      deliverAt: chooseTime(ctx, input),
    },
  };
}
