import { sql, type SqlBool } from 'kysely';
import { cardOptionsSchema, type CardOptions } from '@contract/modules/cards/options';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { readOptions } from '@server/core/modules/modules.queries';

// Who sees what. Lists, single records, search and notifications all start from these.

export const readCardOptions = (ctx: Context, companyId: string): Promise<CardOptions> =>
  readOptions(ctx, companyId, 'cards', cardOptionsSchema);

export const selectCompanyLetters = (ctx: Context, companyId: string) =>
  ctx.db.selectFrom('cardLetters as letters').where('letters.companyId', '=', companyId);

const selectCompanyCards = (ctx: Context, companyId: string) =>
  ctx.db
    .selectFrom('cards')
    .innerJoin('cardLetters as letters', 'letters.id', 'cards.letterId')
    .where('cards.companyId', '=', companyId);

export const selectReceived = (ctx: Context, caller: Caller) =>
  selectCompanyCards(ctx, caller.companyId).where('cards.toId', '=', caller.id).where('cards.isRemoved', '=', false);

/** A sender does not learn that a copy was removed or reported. */
export const selectSent = (ctx: Context, caller: Caller) =>
  selectCompanyCards(ctx, caller.companyId).where('cards.fromId', '=', caller.id);

/** Invitations that were not taken up are dropped at delivery, so afterwards this means "wrote or signed". */
const isAuthor = (caller: Caller) =>
  sql<SqlBool>`(letters.from_id = ${caller.id} or letters.id = any(array(select letter_id from card_signers where user_id = ${caller.id})))`;

export const selectAuthored = (ctx: Context, caller: Caller) =>
  selectCompanyLetters(ctx, caller.companyId).where('letters.status', '<>', 'cancelled').where(isAuthor(caller));

export const selectOnWall = (ctx: Context, caller: Caller) =>
  selectCompanyLetters(ctx, caller.companyId).where('letters.shownAt', 'is not', null);

/** The one way for an admin to a private card: its recipient reported it. Nobody judges their own. */
export const selectReported = (ctx: Context, caller: Caller) =>
  selectCompanyCards(ctx, caller.companyId)
    .where('cards.reportedAt', 'is not', null)
    .where(sql<SqlBool>`${caller.isAdmin}::boolean and not ${isAuthor(caller)}`);
