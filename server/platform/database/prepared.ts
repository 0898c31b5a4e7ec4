import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './tables';

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

const namesBySql = new Map<string, string>();

/** A connection keeps the plan of a statement that has a name. */
export const statementNameOf = (text: string): string | undefined => namesBySql.get(text);

/** Hides a value from the planner, which plans each call anew while it expects to gain by knowing a list's length. */
export const opaque = <Value>(value: Value, type: string): RawBuilder<Value> =>
  sql<Value>`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;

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
