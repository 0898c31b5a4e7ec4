import { peopleRoutes, userAdminRoutes } from '@contract/core/people';
import { matchesWords } from '@server/platform/database/conditions';
import { paginate } from '@server/platform/database/paginate';
import { reissuePasswords, resetPassword } from '../accounts/accounts.service';
import type { Part } from '../part';
import { handle } from '../route-handler';
import { getAccount, listAccounts, listNeverSignedIn } from './accounts.queries';
import { byNameAmongHits, lookUpPeople, personColumns, selectActivePeople } from './people.queries';
import { createUser, setUserStatus, signOutUser, updateUser } from './people.service';

export const people: Part = {
  id: null,
  routes: [
    handle(peopleRoutes.list, ({ ctx, caller, query: { q = '', module = null, ...page } }) => {
      const colleagues = selectActivePeople(ctx, caller.companyId, module).select(personColumns);
      return paginate(colleagues.where(matchesWords('searchText', q)), byNameAmongHits(q), page);
    }),
    handle(peopleRoutes.lookUp, async ({ ctx, caller, body }) => ({
      items: await lookUpPeople(ctx, caller.companyId, body.ids),
    })),

    handle(userAdminRoutes.list, ({ ctx, caller, query }) => listAccounts(ctx, caller.companyId, query)),
    handle(userAdminRoutes.get, ({ ctx, caller, params }) => getAccount(ctx, caller.companyId, params.id)),
    handle(userAdminRoutes.neverSignedIn, async ({ ctx, caller }) => ({
      items: await listNeverSignedIn(ctx, caller.companyId),
    })),
    handle(userAdminRoutes.reissue, async ({ ctx, caller, body }) => ({
      items: await reissuePasswords(ctx, caller, body.userIds),
    })),
    handle(userAdminRoutes.create, ({ ctx, caller, body }) => createUser(ctx, caller, body)),
    handle(userAdminRoutes.update, ({ ctx, caller, params, body }) => updateUser(ctx, caller, params.id, body)),
    handle(userAdminRoutes.deactivate, ({ ctx, caller, params }) =>
      setUserStatus(ctx, caller, params.id, 'deactivated'),
    ),
    handle(userAdminRoutes.reactivate, ({ ctx, caller, params }) => setUserStatus(ctx, caller, params.id, 'active')),
    handle(userAdminRoutes.resetPassword, ({ ctx, caller, params }) => resetPassword(ctx, caller, params.id)),
    handle(userAdminRoutes.signOut, ({ ctx, caller, params }) => signOutUser(ctx, caller, params.id)),
  ],
};
