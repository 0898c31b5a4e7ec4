import type { Account, userAdminRoutes } from '@contract/core/people';
import type { Page } from '@contract/kit/fields';
import type { QueryOf } from '@contract/kit/route';
import { matchesWords, uuidArray } from '@server/platform/database/conditions';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { found } from '../caller';
import type { Context } from '../context';
import {
  byNameAmongHits,
  hasNeverSignedIn,
  selectActivePeople,
  selectPeople,
  toUser,
  userColumns,
} from './people.queries';

const selectAccounts = (ctx: Context, companyId: string) =>
  selectPeople(ctx, companyId).select([...userColumns, hasNeverSignedIn.as('neverSignedIn')]);

const toAccount = (row: Omit<Account, 'photoUrl'>): Account => ({ ...row, ...toUser(row) });

export async function listAccounts(
  ctx: Context,
  companyId: string,
  { q = '', status, only, groupId, ...page }: QueryOf<typeof userAdminRoutes.list>,
): Promise<Page<Account>> {
  const accounts = selectAccounts(ctx, companyId)
    .where((eb) => eb.or([matchesWords('searchText', q), matchesWords(eb.fn('lower', ['username']), q)]))
    .$if(status !== undefined, (query) => query.where('status', '=', status!))
    .$if(groupId !== undefined, (query) => query.where('groupIds', '@>', uuidArray([groupId!])))
    .$if(only === 'admins', (query) => query.where('isAdmin', '=', true))
    .$if(only === 'approvers', (query) => query.where('isApprover', '=', true))
    .$if(only === 'never-signed-in', (query) => query.where(hasNeverSignedIn));
  return mapPage(await paginate(accounts, byNameAmongHits(q), page), toAccount);
}

export const getAccount = async (ctx: Context, companyId: string, userId: string): Promise<Account> =>
  toAccount(found(await selectAccounts(ctx, companyId).where('id', '=', userId).executeTakeFirst()));

/** In the order in which letters are handed out. */
export const listNeverSignedIn = (ctx: Context, companyId: string) =>
  selectActivePeople(ctx, companyId, null)
    .select(['id', 'displayName', 'groupIds'])
    .where(hasNeverSignedIn)
    .orderBy('department')
    .orderBy('displayName')
    .execute();
