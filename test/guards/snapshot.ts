import { sql } from 'kysely';

/** Keeps a copy of every table, to tell what has changed since and to put it back. */
export async function takeSnapshot(db) {
  const run = async (statement) => (await sql.raw(statement).execute(db)).rows;
  const tables = await run(`
    select table_name::text as name, bool_or(column_name = 'company_id') as has_company
    from information_schema.columns where table_schema = 'public' group by 1`);
  const schema = `saved_${crypto.randomUUID().slice(0, 8)}`;
  const inOneGo = (statements) => run(`do $$ begin ${statements.join('; ')}; end $$`);
  const rowsOf = (table, where = 'true') =>
    `(select md5(string_agg(t::text, '' order by t::text collate "C")) from ${table} t where ${where})`;
  const differing = (among, where) =>
    among
      .map(
        ({ name }) =>
          `select '${name}' as name where ${rowsOf(`public.${name}`, where)} is distinct from ${rowsOf(`${schema}.${name}`, where)}`,
      )
      .join(' union all ');

  await inOneGo([
    `create schema ${schema}`,
    ...tables.map(({ name }) => `create table ${schema}.${name} as table public.${name}`),
    // As a function it is planned once for each connection.
    `create function ${schema}.changed() returns setof text language plpgsql
       as $f$ begin return query ${differing(tables)}; end $f$`,
  ]);
  const namesFrom = async (statement) => (await run(statement)).map(({ name }) => name);
  const changedTables = () => namesFrom(`select ${schema}.changed() as name`);
  const ofCompanies = tables.filter(({ hasCompany }) => hasCompany);

  return {
    changedTables,
    changedTablesOf: (companyId) => namesFrom(differing(ofCompanies, `company_id = '${companyId}'`)),
    /** The tables in which a row of this company holds the text. */
    tablesHolding: (companyId, text) =>
      namesFrom(
        ofCompanies
          .map(
            ({ name }) =>
              `select '${name}' as name from ${name} t where company_id = '${companyId}' and strpos(t::text, '${text}') > 0`,
          )
          .join(' union '),
      ),
    async restore() {
      const statements = (await changedTables()).flatMap((name) => [
        `delete from public.${name}`,
        `insert into public.${name} overriding system value table ${schema}.${name}`,
      ]);
      // As a replica, the database checks no foreign keys.
      if (statements.length > 0) await inOneGo(['set local session_replication_role = replica', ...statements]);
    },
  };
}
