// The few things that SQLite and PostgreSQL say differently. Queries get one as `dialect`.
import {
  CamelCasePlugin,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresQueryCompiler,
  sql,
  SqliteAdapter,
  SqliteQueryCompiler,
} from 'kysely';

/** A Kysely that only writes SQL. Running it is up to the connections. */
const builderFor = (Adapter, Compiler) =>
  new Kysely({
    plugins: [new CamelCasePlugin()],
    dialect: {
      createAdapter: () => new Adapter(),
      createDriver: () => new DummyDriver(),
      createQueryCompiler: () => new Compiler(),
    },
  });

export const sqliteDialect = {
  name: 'sqlite',
  builder: builderFor(SqliteAdapter, SqliteQueryCompiler),
  idType: sql`text`,
  clustered: sql`without rowid`,

  /** The strings of an array placeholder, as a subquery with the one column `value`. */
  list: (array) => sql`(select value from json_each(${array}))`,

  /** Holds the selected rows of `table` until the commit. SQLite's one writer holds them all. */
  lock: () => (select) => select,

  /**
   * The first rows of `select` over several values of `column`, for an index on `(column, order)`.
   * SQLite seeks once per value, and leaves a value as soon as its rows stop making the cut.
   */
  firstAcross: ({ select, column, values, order, limit }) =>
    select.where(column, 'in', sqliteDialect.list(values)).orderBy(order, 'desc').limit(limit),
};

export const postgresDialect = {
  name: 'postgres',
  builder: builderFor(PostgresAdapter, PostgresQueryCompiler),
  // Ids sort by their bytes, as they do in SQLite and JavaScript.
  idType: sql`text collate "C"`,
  clustered: sql``,

  list: (array) => sql`(select value from json_array_elements_text(${array}::json))`,

  lock: (table) => (select) => select.forNoKeyUpdate(table),

  // Given `in`, PostgreSQL would read every row of every value before it sorts. So it finds each
  // value's first row, keeps the best `limit` of those, and reads on no further than the worst.
  firstAcross({ select, column, values, order, limit }) {
    const { builder, list } = postgresDialect;
    const seekEach = (from, rows, count) =>
      from
        .crossJoinLateral(
          rows.whereRef(column, '=', 'wanted.value').orderBy(order, 'desc').limit(count).as('head'),
        )
        .selectAll('head')
        .orderBy(`head.${order}`, 'desc')
        .limit(limit);
    const leaders = seekEach(builder.selectFrom(list(values).as('wanted')), select, sql.lit(1));
    const cutOff = sql`(
      select case when count(*) = ${limit} then min(${sql.ref(order)}) else '' end from leaders
    )`;
    return seekEach(
      builder.with('leaders', () => leaders.select('wanted.value')).selectFrom('leaders as wanted'),
      select.where(order, '>=', cutOff),
      limit,
    );
  },
};
