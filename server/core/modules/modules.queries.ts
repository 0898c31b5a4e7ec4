import type { Generated } from 'kysely';
import { z } from 'zod';
import type { ModuleSettings } from '@contract/core/modules';
import type { ModuleId } from '@contract/module-ids';
import type { JsonWithDefault } from '@server/platform/database/tables';
import { found } from '../caller';
import type { Context } from '../context';

declare module '@server/platform/database/tables' {
  interface Tables {
    companyModules: {
      companyId: string;
      moduleId: ModuleId;
      enabled: boolean;
      targetGroupIds: Generated<string[]>;
      options: JsonWithDefault<ModuleSettings['options']>;
      labels: JsonWithDefault<ModuleSettings['labels']>;
      position: number;
      peopleCount: Generated<number>;
    };
  }
}

const noOptions = z.object({});

export const optionsSchemaOf = (ctx: Context, moduleId: ModuleId): z.ZodObject =>
  ctx.modules.find(({ id }) => id === moduleId)?.options ?? noOptions;

const selectSettings = (ctx: Context, companyId: string) =>
  ctx.db.selectFrom('companyModules').where('companyId', '=', companyId);

export async function listModuleSettings(ctx: Context, companyId: string): Promise<ModuleSettings[]> {
  const rows = await selectSettings(ctx, companyId)
    .select(['moduleId as id', 'enabled', 'targetGroupIds', 'options', 'labels'])
    .orderBy('position')
    .execute();
  return rows.map((row) => ({ ...row, options: optionsSchemaOf(ctx, row.id).parse(row.options) }));
}

export const getModuleSettings = async (ctx: Context, companyId: string, moduleId: ModuleId): Promise<ModuleSettings> =>
  found((await listModuleSettings(ctx, companyId)).find(({ id }) => id === moduleId));

/** A company's options for a module, with the schema's defaults filled in. */
export async function readOptions<Schema extends z.ZodObject>(
  ctx: Context,
  companyId: string,
  moduleId: ModuleId,
  schema: Schema,
): Promise<z.output<Schema>> {
  const { options } = await selectSettings(ctx, companyId)
    .select('options')
    .where('moduleId', '=', moduleId)
    .executeTakeFirstOrThrow();
  return schema.parse(options);
}
