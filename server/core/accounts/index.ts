import { accountRoutes } from '@contract/core/accounts';
import { minutes } from '@server/platform/clock';
import type { Part } from '../part';
import { handle } from '../route-handler';
import { changePassword, signIn } from './accounts.service';
import { queueAttempt } from './attempt-queue';
import { forgetOldFailures } from './lock';
import { describeMe } from './me';
import { revokeSessions } from './sessions';

export const accounts: Part = {
  id: null,
  routes: [
    handle(accountRoutes.signIn, ({ ctx, body }) => queueAttempt(ctx, () => signIn(ctx, body))),
    handle(accountRoutes.changePassword, ({ ctx, session, body }) =>
      queueAttempt(ctx, () => changePassword(ctx, session, body)),
    ),
    handle(accountRoutes.signOut, ({ ctx, caller, session }) => revokeSessions(ctx, caller.id, { only: session.id })),
    handle(accountRoutes.signOutOthers, ({ ctx, caller, session }) =>
      revokeSessions(ctx, caller.id, { except: session.id }),
    ),
    handle(accountRoutes.me, ({ ctx, session }) => describeMe(ctx, session)),
  ],
  chores: [{ name: 'forget-password-failures', everyMs: minutes(60), run: forgetOldFailures }],
};
