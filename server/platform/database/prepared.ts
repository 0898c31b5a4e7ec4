import type { CompiledQuery } from 'kysely';
import type { Database } from './tables';

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

const namesBySql = new Map<string, string>();

/** A connection keeps the plan of a statement that has a name. */
export const statementNameOf = (sql: string): string | undefined => namesBySql.get(sql);

/**
 * For the few queries that run all the time, where building and planning cost more than running. `build` runs once,
 * on placeholders, so it may only hand `values` on as parameters. One plan must suit all values.
 */
export function prepared<Ctx extends { db: Database }, Values extends object, Row>(
  build: (ctx: Ctx, values: Values) => { compile(db: Database): CompiledQuery<Row> },
): (ctx: Ctx, values: Values) => Promise<Row[]> {
  let template: CompiledQuery<Row> | undefined;

  return async (ctx, values) => {
    if (!template) {
      const placeholders = Object.keys(values).map((name) => [name, new Placeholder<Values>(name as keyof Values)]);
      template = build(ctx, Object.fromEntries(placeholders) as Values).compile(ctx.db);
      if (!namesBySql.has(template.sql)) namesBySql.set(template.sql, `prepared_${namesBySql.size}`);
    }
    const parameters = template.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return (await ctx.db.executeQuery<Row>({ ...template, parameters })).rows;
  };
}
