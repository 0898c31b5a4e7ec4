import { peopleRoutes, userAdminRoutes } from '@contract/core/people';
import { matchesWords } from '@server/platform/database/conditions';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { resetPassword } from '../accounts/accounts.service';
import type { Part } from '../part';
import { handle } from '../route-handler';
import {
  byName,
  getUser,
  lookUpPeople,
  personColumns,
  selectActivePeople,
  selectPeople,
  toUser,
  userColumns,
} from './people.queries';
import { createUser, setUserStatus, signOutUser, updateUser } from './people.service';

export const people: Part = {
  id: null,
  routes: [
    handle(peopleRoutes.list, ({ ctx, caller, query }) => {
      const colleagues = selectActivePeople(ctx, caller.companyId, query.module ?? null).select(personColumns);
      return paginate(colleagues.where(matchesWords('searchText', query.q ?? '')), byName, query);
    }),
    handle(peopleRoutes.lookUp, async ({ ctx, caller, body }) => ({
      items: await lookUpPeople(ctx, caller.companyId, body.ids),
    })),

    handle(userAdminRoutes.list, async ({ ctx, caller, query: { q = '', status, ...page } }) => {
      const users = selectPeople(ctx, caller.companyId)
        .select(userColumns)
        .where((eb) => eb.or([matchesWords('searchText', q), matchesWords('username', q)]))
        .$if(status !== undefined, (query) => query.where('status', '=', status!));
      return mapPage(await paginate(users, byName, page), toUser);
    }),
    handle(userAdminRoutes.get, ({ ctx, caller, params }) => getUser(ctx, caller.companyId, params.id)),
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
