import { sql } from 'kysely';

/** Tells what has changed in the database, and undoes it. Call it once for a database. */
export async function watchTables(db) {
  const run = async (statement) => (await sql.raw(statement).execute(db)).rows;
  const inOneGo = (statements) => run(`do $$ declare name text; begin ${statements.join('; ')}; end $$`);
  const tables = await run(`
    select table_name::text as name, bool_or(column_name = 'company_id') as has_company
    from information_schema.columns where table_schema = 'public' group by 1`);
  const ofCompanies = tables.filter(({ hasCompany }) => hasCompany);
  const overAll = (among, select) =>
    run(among.map(({ name }) => `select '${name}' as name, ${select(name)}`).join(' union all '));

  // Undoing only the tables that were written to is many times quicker than comparing them all.
  await inOneGo([
    'create schema watch',
    'create table watch.writes (turn serial, table_name text)',
    `create function watch.note() returns trigger language plpgsql
       as $f$ begin insert into watch.writes (table_name) values (tg_table_name); return null; end $f$`,
    ...tables.map(
      ({ name }) => `create trigger note after insert or update or delete on ${name} execute function watch.note()`,
    ),
  ]);

  return {
    /** A hash of each table, or of one company's rows in it. */
    async fingerprint(companyId) {
      const where = companyId ? `where company_id = '${companyId}'` : '';
      const rows = await overAll(
        companyId ? ofCompanies : tables,
        (name) => `md5(string_agg(t::text, '' order by t::text collate "C")) as hash from ${name} t ${where}`,
      );
      return Object.fromEntries(rows.map(({ name, hash }) => [name, hash]));
    },

    /** The tables that a company's rows with this text are in. */
    async holding(companyId, text) {
      const written = (await run('select distinct table_name from watch.writes')).map(({ tableName }) => tableName);
      const among = ofCompanies.filter(({ name }) => written.includes(name));
      if (among.length === 0) return [];
      const rows = await overAll(
        among,
        (name) => `1 from ${name} t where company_id = '${companyId}' and strpos(t::text, '${text}') > 0`,
      );
      return rows.map(({ name }) => name);
    },

    /** Returns a function that puts every table back as it is now. */
    async save() {
      const [{ turn }] = await run(`select nextval('watch.writes_turn_seq') as turn`);
      await inOneGo(tables.map(({ name }) => `create table watch.${name}_${turn} as table public.${name}`));
      return () =>
        inOneGo([
          // As a replica, the database runs no triggers and checks no foreign keys.
          'set local session_replication_role = replica',
          `for name in select distinct table_name from watch.writes where turn > ${turn} loop
             execute format('delete from %I', name);
             execute format('insert into %I overriding system value table watch.%I', name, name || '_${turn}');
           end loop`,
          `delete from watch.writes where turn > ${turn}`,
        ]);
    },
  };
}
