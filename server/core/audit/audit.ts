import type { Generated } from 'kysely';
import { timestamp } from '@server/platform/clock';
import type { Json } from '@server/platform/database/tables';
import type { Context } from '../context';

declare module '@server/platform/database/tables' {
  interface Tables {
    auditEntries: {
      id: Generated<string>;
      companyId: string;
      position: Generated<number>;
      actorId: string | null;
      action: string;
      subject: string;
      details: Json<Record<string, unknown>>;
      createdAt: string;
    };
  }
}

/** An admin, or with only the company, the operator at the command line. */
export interface Actor {
  companyId: string;
  id?: string;
  displayName?: string;
}

/**
 * Writes the company's change history. `action` is `<area>.<verb>`; `subject` names what was changed. Of the
 * `details`, the history shows `changes` (see `changesBetween`).
 */
export async function recordAction(
  ctx: Context,
  actor: Actor,
  action: string,
  subject: string,
  details: Record<string, unknown> = {},
): Promise<void> {
  await ctx.db
    .insertInto('auditEntries')
    .values({
      companyId: actor.companyId,
      actorId: actor.id ?? null,
      action,
      subject,
      details: JSON.stringify(details),
      createdAt: timestamp(ctx.clock),
    })
    .execute();
}
