import type { Me } from '@contract/core/accounts';
import { batched } from '@server/platform/batched';
import { isAnyOf } from '@server/platform/database/conditions';
import { getCompany } from '../companies/companies.queries';
import type { Context } from '../context';
import { listModuleSettings } from '../modules/modules.queries';
import { toUser, userColumns } from '../people/people.queries';
import type { Session } from './sessions';

// Everyone asks at once after a restart.
const createLookUps = (ctx: Context) => ({
  user: batched(async (ids: string[]) => {
    const rows = await ctx.db.selectFrom('users').select(userColumns).where(isAnyOf('id', ids)).execute();
    return new Map(rows.map((row) => [row.id, toUser(row)]));
  }),
  company: batched(async (ids: string[]) => {
    const describe = async (id: string) =>
      [id, await Promise.all([getCompany(ctx, id), listModuleSettings(ctx, id)])] as const;
    return new Map(await Promise.all(ids.map(describe)));
  }),
});

export async function describeMe(ctx: Context, { caller, dataEpoch }: Session): Promise<Me> {
  const lookUp = ctx.instance(createLookUps);
  const [user, described] = await Promise.all([lookUp.user(caller.id), lookUp.company(caller.companyId)]);
  const [company, settings] = described!;
  const visible = settings.filter(({ id }) => caller.isAdmin || caller.modules.includes(id));
  return {
    user: user!,
    company,
    modules: caller.modules,
    moduleViews: Object.fromEntries(visible.map((view) => [view.id, view])),
    dataEpoch,
  };
}
